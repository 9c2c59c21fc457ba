import type { AppServices } from "@/services/AppServices";

export async function deleteDocument(services: AppServices, documentId: string): Promise<void> {
	await services.jobs.cancelDocumentJobs(documentId);
	await services.documents.removeDocument(documentId);
}
