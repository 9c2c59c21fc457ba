import { listCaptures } from "@/domain/scan/captures";
import type { AppServices } from "@/services/AppServices";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { getDraftDirectory } from "@/services/scan/draftFiles";

/** A batch whose save was interrupted still holds the photos of the documents that it did save. */
async function deleteDraftPhotos({ documents, drafts, platform }: AppServices, documentId: string): Promise<void> {
	// A scanned document has the ID of its first capture.
	const draft = drafts.store.getState().drafts.find(({ captures }) => captures.some(({ id }) => id === documentId));
	if (!draft || draft.editedDocumentId) return;
	const savedIds = new Set(listCaptures(await documents.readPages(documentId)).map(({ id }) => id));
	const captures = draft.captures.filter(({ id }) => !savedIds.has(id));
	if (captures.length === 0) return drafts.deleteDraft(draft.id);

	// The files go before the update, so that an interrupted call still finds the draft when it is repeated.
	const directory = getDraftDirectory(draft.id);
	const checkpoints = (await platform.files.listDirectory(directory)).filter((entry) => entry.isDirectory);
	for (const { name } of checkpoints) await platform.files.deletePath(`${directory}/${name}`);
	for (const { id, photoPath } of draft.captures) {
		if (savedIds.has(id)) await platform.files.deletePath(photoPath);
	}
	await drafts.updateDraft(draft.id, () => ({ captures }));
}

/** Deletes a library document and every copy of it. The document goes last: while it exists, recoverMoves retries. */
export async function deleteUnencryptedCopies(library: AppServices, documentId: string): Promise<void> {
	await deleteDraftPhotos(library, documentId);
	await library.platform.fileTransfer.clearSystemCache();
	await deleteDocument(library, documentId);
}
