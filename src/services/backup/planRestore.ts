import { ZodError } from "zod";
import type { Signature } from "@/domain/annotation/Signature";
import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { getDocumentDirectory, readDocumentRecord } from "@/services/documents/documentFiles";
import { listSignatures } from "@/services/signatures/signatureFiles";
import { listRevisions } from "@/services/storage/metadataFiles";
import { getStoredPath } from "@/services/vault/vaultPaths";
import type { BackupItem } from "./backupItems";
import type { Backup } from "./readBackup";

/** A missing item is added, and a stored one is checked for damage. */
export type RestorePlan = {
	missingDocuments: BackupItem<DocumentRecord>[];
	missingSignatures: BackupItem<Signature>[];
	storedDocuments: BackupItem<DocumentRecord>[];
	storedSignatures: BackupItem<Signature>[];
};

/** Returns the revision to commit for a document that the library does not list, or null if it must not be added. */
async function findRestoreRevision(files: FileStorage, { id, revision }: DocumentRecord): Promise<number | null> {
	// An older backup must not bring back a plaintext copy of a document that moved to the vault.
	if ((await listRevisions(files, getStoredPath(getDocumentDirectory(id)))).length > 0) return null;
	const [storedRevision] = await listRevisions(files, getDocumentDirectory(id));
	if (storedRevision === undefined) return revision;
	try {
		await readDocumentRecord(files, id, storedRevision);
		return null;
	} catch (error) {
		// Valid JSON that the schema rejects is not damaged: it has a later format.
		return error instanceof ZodError ? null : Math.max(revision, storedRevision + 1);
	}
}

export async function planRestore(services: AppServices, backup: Backup): Promise<RestorePlan> {
	await services.documents.verifyDocuments();
	const storedRecords = [...services.documents.store.getState().documents, ...(await listSignatures(services))];
	const storedIds = new Set(storedRecords.map(({ id }) => id));
	const isStored = ({ record }: BackupItem<{ id: string }>): boolean => storedIds.has(record.id);

	const missingDocuments: BackupItem<DocumentRecord>[] = [];
	for (const item of backup.documents) {
		const revision = isStored(item) ? null : await findRestoreRevision(services.platform.files, item.record);
		if (revision !== null) missingDocuments.push({ ...item, record: { ...item.record, revision } });
	}
	return {
		missingDocuments,
		missingSignatures: backup.signatures.filter((item) => !isStored(item)),
		storedDocuments: backup.documents.filter(isStored),
		storedSignatures: backup.signatures.filter(isStored),
	};
}
