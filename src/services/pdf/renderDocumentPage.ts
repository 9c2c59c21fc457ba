import type { RenderedPage, RenderOptions } from "@/domain/sandbox/pdfMethods";
import type { AppServices } from "@/services/AppServices";

/** Renders a page of the document's PDF into memory. The PDF stays open between calls. */
export async function renderDocumentPage(
	{ documents, openPdfs }: AppServices,
	documentId: string,
	pageIndex: number,
	{ signal, ...options }: RenderOptions & { signal?: AbortSignal },
): Promise<RenderedPage> {
	return openPdfs.readPdf(documents.getDocument(documentId), (pdf) => pdf.renderPage(pageIndex, options, signal));
}
