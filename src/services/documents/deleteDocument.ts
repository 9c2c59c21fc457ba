import type { AppServices } from "@/services/AppServices";

export async function deleteDocument(services: AppServices, documentId: string): Promise<void> {
	await services.jobs.cancelDocumentJobs(documentId);
	// An unfinished edit refers to the document's photos.
	const editDraft = services.drafts.findEditDraft(documentId);
	if (editDraft) await services.drafts.deleteDraft(editDraft.id);
	await services.documents.removeDocument(documentId);
}
