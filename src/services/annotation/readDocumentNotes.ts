import { type PdfNote, readNotes } from "@/pdf/annotation/commentAnnotations";
import type { AppServices } from "@/services/AppServices";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";

export async function readDocumentNotes(
	services: AppServices,
	documentId: string,
	signal?: AbortSignal,
): Promise<PdfNote[]> {
	return readNotes(await loadDocumentPdf(services, documentId, signal));
}
