import type { AppServices } from "@/services/AppServices";

export async function deleteDocuments(services: AppServices, documentIds: readonly string[]): Promise<void> {
	for (const documentId of documentIds) {
		await services.jobs.cancelDocumentJobs(documentId);
		// An unfinished edit refers to the document's photos.
		const editDraft = services.drafts.findEditDraft(documentId);
		if (editDraft) await services.drafts.deleteDraft(editDraft.id);
	}
	await services.documents.removeDocuments(documentIds);
}

export function deleteDocument(services: AppServices, documentId: string): Promise<void> {
	return deleteDocuments(services, [documentId]);
}
