import { normalizeTitle } from "@/domain/document";
import { areCapturesEqual, listCaptures } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import type { AppServices } from "@/services/AppServices";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";

/** Returns whether the library already holds everything in draft, as it does after a crash at the end of saveScan. */
async function isDraftSaved(documents: DocumentRepository, draft: ScanDraft): Promise<boolean> {
	const { editedDocumentId, captures, title } = draft;
	if (editedDocumentId && documents.findDocument(editedDocumentId)?.title !== normalizeTitle(title)) return false;
	const documentIds = editedDocumentId
		? [editedDocumentId]
		: captures.map((capture) => capture.id).filter((captureId) => documents.findDocument(captureId));
	const pagesByDocument = await Promise.all(documentIds.map((documentId) => documents.readPages(documentId)));
	return documentIds.length > 0 && areCapturesEqual(listCaptures(pagesByDocument.flat()), captures);
}

/** Loads the drafts of earlier runs and deletes those with nothing left to save. The document index must be reconciled. */
export async function recoverDrafts({ documents, drafts }: AppServices): Promise<void> {
	const openDraftIds = drafts.store.getState().drafts.map((draft) => draft.id);
	await drafts.loadDrafts();
	const loadedDrafts = drafts.store.getState().drafts.filter((draft) => !openDraftIds.includes(draft.id));
	// A draft that cannot be compared or deleted is offered to the user again.
	await Promise.allSettled(
		loadedDrafts.map(async (draft) => {
			if (await isDraftSaved(documents, draft)) await drafts.deleteDraft(draft.id);
		}),
	);
}
