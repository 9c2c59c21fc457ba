import { AppError } from "@/domain/AppError";
import type { Annotation } from "@/domain/annotation/Annotation";
import { type AnnotationDraftFile, annotationDraftFileSchema } from "@/domain/annotation/AnnotationDraftFile";
import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { getDocumentDirectory } from "@/services/documents/documentFiles";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import {
	commitMetadata,
	deleteCommittedDirectory,
	getMetadataPath,
	listRevisions,
} from "@/services/storage/metadataFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";
import { decryptAnnotations, encryptAnnotations } from "./annotationEncryption";

/** Inside the document's directory, so that the draft is deleted or moved to the vault with it. */
function getDraftDirectory(documentId: string): string {
	return `${getDocumentDirectory(documentId)}/annotations`;
}

/** Returns null if the document has no draft. */
export async function readAnnotationDraftFile(
	files: FileStorage,
	documentId: string,
): Promise<AnnotationDraftFile | null> {
	const directory = getDraftDirectory(documentId);
	const [revision] = await listRevisions(files, directory);
	if (revision === undefined) return null;
	return readJsonFile(files, getMetadataPath(directory, revision), annotationDraftFileSchema);
}

export async function commitAnnotationDraftFile(
	files: FileStorage,
	documentId: string,
	draftFile: AnnotationDraftFile,
): Promise<void> {
	const directory = getDraftDirectory(documentId);
	const [revision = 0] = await listRevisions(files, directory);
	try {
		await commitMetadata(files, directory, revision + 1, draftFile);
	} catch (error) {
		await assertFreeSpace(files);
		throw error;
	}
}

async function encodeDraftFile(
	services: AppServices,
	document: DocumentRecord,
	annotations: readonly Annotation[],
): Promise<AnnotationDraftFile> {
	if (!document.passwordProtected) return { formatVersion: 1, annotations: [...annotations] };
	return { formatVersion: 2, annotations: await encryptAnnotations(services, document, annotations) };
}

/** Rejects with the code "annotationDraftLocked" or "annotationDraftDamaged" if a draft exists and cannot be read. */
async function loadDraft(
	services: AppServices,
	document: DocumentRecord,
): Promise<{ annotations: Annotation[]; needsMigration?: boolean }> {
	const draftFile = await readAnnotationDraftFile(services.platform.files, document.id).catch((cause) => {
		throw new AppError("annotationDraftDamaged", `The draft of documentId ${document.id} is unreadable`, { cause });
	});
	if (!draftFile) return { annotations: [] };
	if (Array.isArray(draftFile.annotations)) return { annotations: draftFile.annotations };
	const annotations = await decryptAnnotations(services, document, draftFile.annotations);
	const hasPasswordKey = draftFile.formatVersion === 1;
	if (annotations) return { annotations, needsMigration: hasPasswordKey };
	throw new AppError(
		hasPasswordKey ? "annotationDraftLocked" : "annotationDraftDamaged",
		`The draft of documentId ${document.id}, formatVersion ${draftFile.formatVersion}, failed authentication`,
	);
}

/** Returns the unapplied annotations of an unlocked document, without those of pages that it no longer has. */
export function readAnnotationDraft(services: AppServices, documentId: string): Promise<Annotation[]> {
	const { documents, platform } = services;
	return documents.runExclusively(async () => {
		const document = documents.getDocument(documentId);
		const { annotations, needsMigration } = await loadDraft(services, document);
		if (needsMigration) {
			const draftFile = await encodeDraftFile(services, document, annotations);
			// The draft must also open on a full disk. The next read repeats the migration.
			await Promise.allSettled([commitAnnotationDraftFile(platform.files, documentId, draftFile)]);
		}
		return annotations.filter(({ page }) => page < document.pageCount);
	});
}

/** Writes run in call order. An empty list deletes the draft. Rejects instead of replacing a draft that cannot be read. */
export function writeAnnotationDraft(
	services: AppServices,
	documentId: string,
	annotations: readonly Annotation[],
): Promise<void> {
	const { documents, platform } = services;
	return documents.runExclusively(async () => {
		// getDocument rejects a late write, which would recreate the directory of a deleted document.
		const document = documents.getDocument(documentId);
		await loadDraft(services, document);
		if (annotations.length === 0) return deleteCommittedDirectory(platform.files, getDraftDirectory(documentId));
		await commitAnnotationDraftFile(platform.files, documentId, await encodeDraftFile(services, document, annotations));
	});
}

/** Deletes the draft even if it cannot be read. */
export function deleteAnnotationDraft({ documents, platform }: AppServices, documentId: string): Promise<void> {
	return documents.runExclusively(() => deleteCommittedDirectory(platform.files, getDraftDirectory(documentId)));
}
