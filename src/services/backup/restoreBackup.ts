import { AppError } from "@/domain/AppError";
import { type DocumentCategory, findCategoryByName } from "@/domain/DocumentCategory";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { BYTES_PER_MEGABYTE, MIN_FREE_BYTES } from "@/domain/limits";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { commitAnnotationDraftFile } from "@/services/annotation/annotationDrafts";
import { commitDocumentRecord, getDocumentDirectory } from "@/services/documents/documentFiles";
import { getSignatureDirectory, insertSignature } from "@/services/signatures/signatureFiles";
import { listRevisions } from "@/services/storage/metadataFiles";
import { getStoredPath } from "@/services/vault/vaultPaths";
import { ByteProgress } from "./ByteProgress";
import { type BackupItem, sumSizes } from "./backupItems";
import type { ItemCounts } from "./createBackup";
import { type Backup, runWithBackup, verifyChecksums } from "./readBackup";

/** Counts what was added. existingCount is the number of the backup's documents that the device already had. */
export type RestoreResult = ItemCounts & { existingCount: number };

type FileExtractor = (item: BackupItem<DocumentRecord>) => Promise<void>;

/** Includes the vault's, so that an older backup cannot bring back a plaintext copy of a document that moved there. */
function listDocumentDirectories(documentId: string): string[] {
	return [getDocumentDirectory(documentId), getStoredPath(getDocumentDirectory(documentId))];
}

/** Returns the items that are committed in none of their directories. */
async function filterMissingItems<Item extends BackupItem<{ id: string }>>(
	files: FileStorage,
	items: readonly Item[],
	listDirectories: (id: string) => string[],
): Promise<Item[]> {
	const missingItems: Item[] = [];
	for (const item of items) {
		const revisions = await Promise.all(listDirectories(item.record.id).map((path) => listRevisions(files, path)));
		if (revisions.flat().length === 0) missingItems.push(item);
	}
	return missingItems;
}

async function assertSpaceFor(files: FileStorage, sizeBytes: number): Promise<void> {
	const freeBytes = (await files.getFreeBytes()) ?? Number.POSITIVE_INFINITY;
	const missingBytes = sizeBytes + MIN_FREE_BYTES - freeBytes;
	if (missingBytes <= 0) return;
	throw new AppError("restoreNeedsSpace", `sizeBytes ${sizeBytes} does not fit in freeBytes ${freeBytes}`, {
		values: { missingMegabytes: Math.ceil(missingBytes / BYTES_PER_MEGABYTE) },
	});
}

/** Adds the categories that match none by ID or name. Returns the device's ID for each ID in the backup. */
async function restoreCategories(
	{ categories }: AppServices,
	backupCategories: readonly DocumentCategory[],
): Promise<Map<string, string>> {
	const deviceIds = new Map<string, string>();
	for (const category of backupCategories) {
		const current = categories.store.getState();
		const match = current.find(({ id }) => id === category.id) ?? findCategoryByName(current, category.name);
		if (!match) await categories.saveCategory(category);
		deviceIds.set(category.id, (match ?? category).id);
	}
	return deviceIds;
}

/** Commits each document separately, so an interruption leaves only whole documents. */
async function restoreDocuments(
	{ documents, pageTexts, platform }: AppServices,
	items: readonly BackupItem<DocumentRecord>[],
	categoryIds: ReadonlyMap<string, string>,
	extractFiles: FileExtractor,
): Promise<void> {
	try {
		await documents.runExclusively(async () => {
			for (const item of items) {
				await extractFiles(item);
				const categoryId = item.record.categoryId && categoryIds.get(item.record.categoryId);
				await commitDocumentRecord(platform.files, { ...item.record, categoryId });
			}
		});
	} finally {
		// This writes the index once for all documents, and deletes the directory of one that was interrupted.
		await documents.reconcileIndex();
	}
	void pageTexts.storePendingTexts();
}

async function addMissingItems(services: AppServices, backup: Backup, context: JobContext): Promise<RestoreResult> {
	const { files } = services.platform;
	const documents = await filterMissingItems(files, backup.documents, listDocumentDirectories);
	const signatures = await filterMissingItems(files, backup.signatures, (id) => [getSignatureDirectory(id)]);
	const addedBytes = sumSizes([...documents, ...signatures]);
	await assertSpaceFor(files, addedBytes);
	const progress = new ByteProgress(sumSizes([...backup.archive.entriesByName.values()]) + addedBytes, context);
	await verifyChecksums(backup, progress);

	async function extractFiles({ paths }: BackupItem): Promise<void> {
		for (const path of paths) {
			await files.deletePath(path);
			await backup.archive.readChunks(path, async (chunk) => {
				await files.appendBytes(path, chunk);
				await progress.addBytes(chunk.length);
			});
		}
	}

	async function extractDocumentFiles(item: BackupItem<DocumentRecord>): Promise<void> {
		await extractFiles(item);
		const draftFile = backup.annotationDrafts[item.record.id];
		if (draftFile) await commitAnnotationDraftFile(files, item.record.id, draftFile);
	}

	const previousCategoryCount = services.categories.store.getState().length;
	const categoryIds = await restoreCategories(services, backup.categories);
	for (const item of signatures) await insertSignature(files, item.record, () => extractFiles(item));
	await restoreDocuments(services, documents, categoryIds, extractDocumentFiles);
	return {
		documentCount: documents.length,
		categoryCount: services.categories.store.getState().length - previousCategoryCount,
		signatureCount: signatures.length,
		existingCount: backup.documents.length - documents.length,
	};
}

/**
 * Adds what the device lacks from the backup at uri, and replaces nothing. The first write follows the validation of
 * every path and checksum. After an interruption, another call adds the rest.
 */
export async function restoreBackup(services: AppServices, uri: string, context: JobContext): Promise<RestoreResult> {
	const { externalStorage, fileTransfer } = services.platform;
	const result = await runWithBackup(externalStorage, { uri, signal: context.signal }, (backup) =>
		addMissingItems(services, backup, context),
	);
	// The iOS file picker returns a copy of the whole backup.
	await Promise.allSettled([fileTransfer.clearSystemCache()]);
	return result;
}
