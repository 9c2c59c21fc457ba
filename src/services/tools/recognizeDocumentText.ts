import { AppError } from "@/domain/AppError";
import type { Page } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import type { OcrScript } from "@/platform/OcrEngine";
import type { AppServices } from "@/services/AppServices";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { recognizeDocumentPage } from "@/services/pdf/recognizeDocumentPage";

/** About 240 dpi for A4. */
const OCR_RENDER_OPTIONS = { format: "jpeg", quality: 0.9, maxSidePixels: 2800 } as const;

export type RecognitionOptions = {
	/** Defaults to "latin". */
	script?: OcrScript;
	/** "missing", the default, recognizes only the pages that have no text. */
	scope?: "missing" | "all";
};

/** Returns those of pages in which text was recognized, with that text. pages must not be empty. */
export async function recognizePages(
	services: AppServices,
	{ pages, script }: { pages: readonly Page[]; script?: OcrScript },
	{ signal, reportProgress }: JobContext,
): Promise<Page[]> {
	const recognizedPages: Page[] = [];
	for (const [completedCount, page] of pages.entries()) {
		reportProgress(completedCount, pages.length);
		const text = await recognizeDocumentPage(services, page, { ...OCR_RENDER_OPTIONS, script, signal });
		throwIfCancelled(signal);
		if (text.ocrText !== "") recognizedPages.push({ ...page, ...text });
	}
	// Blank pages are normal in a document whose other pages have text.
	if (recognizedPages.length === 0 && pages.length === services.documents.getDocument(pages[0].documentId).pageCount) {
		throw new AppError("noTextRecognized", `OCR found no text on any of ${pages.length} pages`);
	}
	return recognizedPages;
}

/**
 * Returns all pages of the document, with recognized text. The text is stored with the document unless it is protected.
 * The PDF is not changed; makeDocumentSearchable writes a copy that has a text layer.
 * pageIndexes limits recognition to those pages.
 */
export async function recognizeDocumentText(
	services: AppServices,
	{
		documentId,
		pageIndexes,
		script,
		scope,
	}: RecognitionOptions & { documentId: string; pageIndexes?: readonly number[] },
	context: JobContext,
): Promise<Page[]> {
	const currentPages = await readDocumentPages(services, documentId, { signal: context.signal });
	const candidatePages = pageIndexes?.map((pageIndex) => currentPages[pageIndex]) ?? currentPages;
	const selectedPages = candidatePages.filter((page) => scope === "all" || page.ocrText === "");
	if (selectedPages.length === 0) return currentPages;

	const recognizedPages = await recognizePages(services, { pages: selectedPages, script }, context);
	const pages = currentPages.map((page) => recognizedPages.find(({ index }) => index === page.index) ?? page);
	const { pdfPath, searchable, passwordProtected } = services.documents.getDocument(documentId);
	if (!passwordProtected) {
		await services.documents.replaceContent(documentId, async () => ({
			pdfPath,
			searchable,
			passwordProtected,
			pages,
		}));
	}
	return pages;
}
