import type { PDFDocument } from "@cantoo/pdf-lib";
import { AppError } from "@/domain/AppError";
import type { Annotation } from "@/domain/annotation/Annotation";
import type { Page } from "@/domain/document";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { getRedactionRects, isWordCovered, listCoveredPhrases } from "@/domain/redaction/coveredWords";
import { createRedactedTerms } from "@/domain/redaction/redactedTerms";
import type { RasterOptions, RenderedPage } from "@/domain/sandbox/pdfMethods";
import { POINTS_PER_INCH } from "@/domain/scan/paperSizes";
import { findKeptAnnotationIndexes } from "@/pdf/redaction/keptAnnotations";
import type { PageReplacement } from "@/pdf/replacePagesWithImages";
import type { AppServices } from "@/services/AppServices";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { renderDocumentPage } from "@/services/pdf/renderDocumentPage";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import { readOwnText, readVisibleBlocks } from "./readVisibleBlocks";

/** 240 dpi for A4. A larger page keeps that resolution up to the renderer's limit. */
const MIN_SIDE_PIXELS = 2800;
const PIXELS_PER_POINT = 240 / POINTS_PER_INCH;
const JPEG_QUALITY = 0.8;

/** source is the PDF of documentId. */
type RedactionInput = { documentId: string; source: PDFDocument; annotations: readonly Annotation[] };

type RedactedPages = {
	replacements: PageReplacement[];
	/** The remaining text of every page of the document. */
	pageTexts: StoredPageText[];
	terms: string[];
};

async function renderRedactedPage(
	services: AppServices,
	page: Page,
	omissions: Pick<RasterOptions, "hiddenAnnotationIndexes" | "redactionRects">,
	signal: AbortSignal,
): Promise<RenderedPage> {
	const maxSidePixels = Math.max(
		MIN_SIDE_PIXELS,
		Math.round(Math.max(page.size.width, page.size.height) * PIXELS_PER_POINT),
	);
	const options = { format: "jpeg", quality: JPEG_QUALITY, maxSidePixels, findsRules: true, signal } as const;
	const image = await renderDocumentPage(services, page.documentId, page.index, { ...options, ...omissions });
	if (!image.hasMissingGlyphs) return image;
	throw new AppError("redactionFontMissing", `The render of pageIndex ${page.index} lacks glyphs`, {
		values: { pageNumber: page.index + 1 },
	});
}

/** Renders each page that has a redaction with its boxes painted in, and separates its kept words from the removed ones. */
export async function redactPages(
	services: AppServices,
	{ documentId, source, annotations }: RedactionInput,
	{ signal, reportProgress }: JobContext,
): Promise<RedactedPages> {
	const pages = await readDocumentPages(services, documentId, { signal });
	const affectedPages = pages.filter((page) => getRedactionRects(annotations, page.index).length > 0);
	const pageTexts: StoredPageText[] = [...pages];
	const replacements: PageReplacement[] = [];
	const phrases: string[][] = [];
	for (const [completedCount, page] of affectedPages.entries()) {
		reportProgress(completedCount, affectedPages.length);
		const rects = getRedactionRects(annotations, page.index);
		const visibleBlocks = await readVisibleBlocks(services, page, rects, signal);
		const ownText = await readOwnText(services, page, signal);
		phrases.push(...listCoveredPhrases([...visibleBlocks, ...ownText.blocks], rects));
		const ocrBlocks = filterOcrWords(visibleBlocks, (word) => !isWordCovered(word, rects));
		pageTexts[page.index] = { ocrBlocks, ocrText: getReadingOrderText(ocrBlocks) };
		const hiddenAnnotationIndexes = findKeptAnnotationIndexes(source.getPage(page.index), rects, ocrBlocks);
		const image = await renderRedactedPage(services, page, { hiddenAnnotationIndexes, redactionRects: rects }, signal);
		replacements.push({
			pageIndex: page.index,
			size: page.size,
			jpegBytes: image.bytes,
			ocrBlocks,
			rules: image.rules,
			redactionRects: rects,
		});
	}
	const keptText = pageTexts.map(({ ocrText }) => ocrText).join("\n");
	return { replacements, pageTexts, terms: createRedactedTerms(phrases, keptText) };
}
