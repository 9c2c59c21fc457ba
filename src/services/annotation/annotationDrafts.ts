import { z } from "zod";
import { type Annotation, annotationSchema } from "@/domain/annotation/Annotation";
import type { AppServices } from "@/services/AppServices";
import { getDocumentDirectory } from "@/services/documents/documentFiles";
import {
	commitMetadata,
	deleteCommittedDirectory,
	getMetadataPath,
	listRevisions,
} from "@/services/storage/metadataFiles";

const FORMAT_VERSION = 1;

const draftFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), annotations: z.array(annotationSchema) });

/** Inside the document's directory, so that the draft is deleted or moved to the vault with it. */
function getDraftDirectory(documentId: string): string {
	return `${getDocumentDirectory(documentId)}/annotations`;
}

/** Returns the document's unapplied annotations, without those of pages that were deleted since. */
export function readAnnotationDraft(
	{ documents, platform: { files } }: AppServices,
	documentId: string,
): Promise<Annotation[]> {
	return documents.runExclusively(async () => {
		const directory = getDraftDirectory(documentId);
		const [revision] = await listRevisions(files, directory);
		if (revision === undefined) return [];
		const draft = draftFileSchema.parse(JSON.parse(await files.readText(getMetadataPath(directory, revision))));
		return draft.annotations.filter(({ page }) => page < documents.getDocument(documentId).pageCount);
	});
}

/** Writes run in call order. An empty list deletes the draft. */
export function writeAnnotationDraft(
	{ documents, platform: { files } }: AppServices,
	documentId: string,
	annotations: readonly Annotation[],
): Promise<void> {
	return documents.runExclusively(async () => {
		// getDocument rejects a late write, which would recreate the directory of a deleted document.
		const directory = getDraftDirectory(documents.getDocument(documentId).id);
		if (annotations.length === 0) return deleteCommittedDirectory(files, directory);
		const [revision = 0] = await listRevisions(files, directory);
		const draft = { formatVersion: FORMAT_VERSION, annotations };
		await commitMetadata(files, directory, revision + 1, draft);
	});
}
