import { normalizeTitle } from "@/domain/document";
import { areCapturesEqual, listCaptures } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import type { AppServices } from "@/services/AppServices";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";

async function hasUnsavedEdits(documents: DocumentRepository, draft: ScanDraft, documentId: string): Promise<boolean> {
	if (documents.getDocument(documentId).title !== normalizeTitle(draft.title)) return true;
	return !areCapturesEqual(listCaptures(await documents.readPages(documentId)), draft.captures);
}

/** False after a crash at the very end of saveScan, which gives each document the ID of one of its captures. */
async function hasUnsavedCaptures(documents: DocumentRepository, draft: ScanDraft): Promise<boolean> {
	const captureIds = draft.captures.map((capture) => capture.id);
	const documentIds = captureIds.filter((captureId) => documents.findDocument(captureId));
	const pagesByDocument = await Promise.all(documentIds.map((documentId) => documents.readPages(documentId)));
	const savedIds = listCaptures(pagesByDocument.flat()).map((capture) => capture.id);
	return captureIds.some((captureId) => !savedIds.includes(captureId));
}

/** Loads the drafts of earlier runs and deletes those with nothing left to save. The document index must be reconciled. */
export async function recoverDrafts({ documents, drafts }: AppServices): Promise<void> {
	const openDraftIds = drafts.store.getState().drafts.map((draft) => draft.id);
	await drafts.loadDrafts();
	const loadedDrafts = drafts.store.getState().drafts.filter((draft) => !openDraftIds.includes(draft.id));
	// A draft that cannot be compared or deleted is offered to the user again.
	await Promise.allSettled(
		loadedDrafts.map(async (draft) => {
			const isUnsaved = draft.editedDocumentId
				? await hasUnsavedEdits(documents, draft, draft.editedDocumentId)
				: await hasUnsavedCaptures(documents, draft);
			if (!isUnsaved) await drafts.deleteDraft(draft.id);
		}),
	);
}
