import type { Page } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { AppServices } from "@/services/AppServices";

/**
 * Returns a document's pages with their text, which documents.readPages lacks for a protected document and
 * for a long one that was just imported. Rejects with the code "pdfPasswordRequired" for a locked document.
 */
export function readDocumentPages(
	services: AppServices,
	documentId: string,
	context?: Partial<JobContext>,
): Promise<Page[]> {
	return services.pageTexts.loadPages(documentId, context);
}
