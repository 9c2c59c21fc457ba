import type { PDFPage } from "@cantoo/pdf-lib";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assemblePages } from "@/pdf/assemblePages";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import { readKnownTexts } from "./readKnownTexts";

/** text is null if it has to be read from pdfPage. */
export type SourcePage = { pdfPage: PDFPage; text: StoredPageText | null };

type AssemblyInput = { title: string; sourceDocumentIds: readonly string[]; pages: readonly SourcePage[] };

export async function loadSourcePages(
	services: AppServices,
	documentId: string,
	signal: AbortSignal,
): Promise<SourcePage[]> {
	const pdf = await loadDocumentPdf(services, documentId, signal);
	const texts = await readKnownTexts(services, documentId);
	return pdf.getPages().map((pdfPage, pageIndex) => ({ pdfPage, text: texts[pageIndex] }));
}

/** Stores pages, in order and with their text, as a new document. */
export async function assembleDocument(
	services: AppServices,
	{ pages, ...input }: AssemblyInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const pdfPages = pages.map((page) => page.pdfPage);
	const pdf = await assemblePages(pdfPages, context.signal);
	return createDerivedDocument(services, { ...input, pdf, pageTexts: pages.map((page) => page.text) }, context);
}
