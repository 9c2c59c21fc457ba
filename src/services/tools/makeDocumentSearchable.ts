import type { DocumentRecord, Page } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { makeSearchable } from "@/pdf/makeSearchable";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { readPdfPageText } from "@/services/pdf/readPdfPageText";
import { readKnownTexts } from "./readKnownTexts";
import { type RecognitionOptions, recognizePages } from "./recognizeDocumentText";
import type { ToolInput } from "./ToolInput";

/** Stored text does not prove that the PDF has it, because recognizeDocumentText leaves the PDF unchanged. */
async function findPagesWithoutText(
	services: AppServices,
	pages: readonly Page[],
	signal: AbortSignal,
): Promise<Page[]> {
	const document = services.documents.getDocument(pages[0].documentId);
	const pagesWithoutText: Page[] = [];
	for (const page of pages) {
		const { ocrText } = await services.openPdfs.readPdf(document, (pdf) => readPdfPageText(pdf, page.index, signal));
		if (ocrText === "") pagesWithoutText.push(page);
	}
	return pagesWithoutText;
}

/** Stores a copy whose pages look the same and have recognized text as an invisible layer. */
export async function makeDocumentSearchable(
	services: AppServices,
	{ documentId, title, script, scope }: ToolInput & RecognitionOptions,
	context: JobContext,
): Promise<DocumentRecord> {
	const { signal } = context;
	const allPages = await services.pageTexts.readStoredPages(documentId);
	const pages = scope === "all" ? allPages : await findPagesWithoutText(services, allPages, signal);
	const recognizedPages = pages.length > 0 ? await recognizePages(services, { pages, script }, context) : [];

	const pdf = await loadDocumentPdf(services, documentId, signal);
	const textLayers = recognizedPages.map(({ index, ocrBlocks }) => ({ pageIndex: index, ocrBlocks }));
	await makeSearchable(pdf, textLayers, await services.platform.assets.readPdfFont(), signal);
	const pageTexts = await readKnownTexts(services, documentId);
	for (const page of recognizedPages) pageTexts[page.index] = page;
	return createDerivedDocument(services, { title, sourceDocumentIds: [documentId], pdf, pageTexts }, context);
}
