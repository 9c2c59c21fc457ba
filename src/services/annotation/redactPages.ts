import { AppError } from "@/domain/AppError";
import type { Annotation } from "@/domain/annotation/Annotation";
import type { Page } from "@/domain/document";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { getRedactionRects, isWordCovered, listCoveredPhrases } from "@/domain/redaction/coveredWords";
import { createRedactedTerms } from "@/domain/redaction/redactedTerms";
import { POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import type { PageReplacement } from "@/pdf/replacePagesWithImages";
import type { AppServices } from "@/services/AppServices";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { renderDocumentPage } from "@/services/pdf/renderDocumentPage";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import { readVisibleBlocks } from "./readVisibleBlocks";

/** 240 dpi for A4. A larger page keeps that resolution up to the renderer's limit. */
const MIN_SIDE_PIXELS = 2800;
const PIXELS_PER_POINT = 240 / POINTS_PER_INCH;
const JPEG_QUALITY = 0.8;

type RedactedPages = {
	replacements: PageReplacement[];
	/** The remaining text of every page of the document. */
	pageTexts: StoredPageText[];
	terms: string[];
};

async function renderRedactedPage(
	services: AppServices,
	page: Page,
	redactionRects: Rect[],
	signal: AbortSignal,
): Promise<Uint8Array> {
	const maxSidePixels = Math.max(
		MIN_SIDE_PIXELS,
		Math.round(Math.max(page.size.width, page.size.height) * PIXELS_PER_POINT),
	);
	const options = { format: "jpeg", quality: JPEG_QUALITY, maxSidePixels, redactionRects, signal } as const;
	const { bytes, hasMissingGlyphs } = await renderDocumentPage(services, page.documentId, page.index, options);
	if (!hasMissingGlyphs) return bytes;
	throw new AppError("redactionFontMissing", `The render of pageIndex ${page.index} lacks glyphs`, {
		values: { pageNumber: page.index + 1 },
	});
}

/** Renders each page that has a redaction with its boxes painted in, and separates its kept words from the removed ones. */
export async function redactPages(
	services: AppServices,
	documentId: string,
	annotations: readonly Annotation[],
	{ signal, reportProgress }: JobContext,
): Promise<RedactedPages> {
	const document = services.documents.getDocument(documentId);
	const pages = await readDocumentPages(services, documentId, { signal });
	const affectedPages = pages.filter((page) => getRedactionRects(annotations, page.index).length > 0);
	const pageTexts: StoredPageText[] = [...pages];
	const replacements: PageReplacement[] = [];
	const phrases: string[][] = [];
	for (const [completedCount, page] of affectedPages.entries()) {
		reportProgress(completedCount, affectedPages.length);
		const rects = getRedactionRects(annotations, page.index);
		const jpegBytes = await renderRedactedPage(services, page, rects, signal);
		const visibleBlocks = await readVisibleBlocks(services, page, rects, signal);
		// The stored text may come from OCR and differ from the PDF's own.
		const ownText = await services.openPdfs.readPdf(document, (pdf) => pdf.readPageText(page.index, signal));
		phrases.push(...listCoveredPhrases([...visibleBlocks, ...ownText.blocks], rects));
		const ocrBlocks = filterOcrWords(visibleBlocks, (word) => !isWordCovered(word, rects));
		pageTexts[page.index] = { ocrBlocks, ocrText: getReadingOrderText(ocrBlocks) };
		replacements.push({ pageIndex: page.index, size: page.size, jpegBytes, ocrBlocks });
	}
	const keptText = pageTexts.map(({ ocrText }) => ocrText).join("\n");
	return { replacements, pageTexts, terms: createRedactedTerms(phrases, keptText) };
}
