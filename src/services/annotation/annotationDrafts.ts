import type { Annotation } from "@/domain/annotation/Annotation";
import {
	type AnnotationDraftFile,
	annotationDraftFileSchema,
	DRAFT_FORMAT_VERSION,
} from "@/domain/annotation/AnnotationDraftFile";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { getDocumentDirectory } from "@/services/documents/documentFiles";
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
	await commitMetadata(files, directory, revision + 1, draftFile);
}

/** Returns the unapplied annotations of an unlocked document, without those of pages that were deleted since. */
export function readAnnotationDraft(
	{ documents, passwords, platform }: AppServices,
	documentId: string,
): Promise<Annotation[]> {
	return documents.runExclusively(async () => {
		const draftFile = await readAnnotationDraftFile(platform.files, documentId);
		if (!draftFile) return [];
		const document = documents.getDocument(documentId);
		const annotations = Array.isArray(draftFile.annotations)
			? draftFile.annotations
			: await decryptAnnotations(platform, draftFile.annotations, passwords.getPassword(document) ?? "");
		return annotations?.filter(({ page }) => page < document.pageCount) ?? [];
	});
}

/** Writes run in call order. An empty list deletes the draft. A protected document's is encrypted with its password. */
export function writeAnnotationDraft(
	{ documents, passwords, platform }: AppServices,
	documentId: string,
	annotations: readonly Annotation[],
): Promise<void> {
	return documents.runExclusively(async () => {
		// getDocument rejects a late write, which would recreate the directory of a deleted document.
		const document = documents.getDocument(documentId);
		if (annotations.length === 0) return deleteCommittedDirectory(platform.files, getDraftDirectory(documentId));
		const password = passwords.getPassword(document);
		await commitAnnotationDraftFile(platform.files, documentId, {
			formatVersion: DRAFT_FORMAT_VERSION,
			annotations: password ? await encryptAnnotations(platform, annotations, password) : [...annotations],
		});
	});
}
