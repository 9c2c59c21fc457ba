import { hasErrorCode } from "@/domain/AppError";
import type { Page } from "@/domain/document";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import { listOcrWords, type OcrBlock } from "@/domain/ocr";
import { getOverlapArea } from "@/domain/rects";
import { dropUnreliableWords, isWordCovered } from "@/domain/redaction/coveredWords";
import type { PdfPageText } from "@/domain/sandbox/pdfMethods";
import { sumNumbers } from "@/lib/math";
import type { AppServices } from "@/services/AppServices";
import { recognizePages } from "@/services/tools/recognizeDocumentText";

/** Words fill more than this share of a box that was made by tapping or searching them. */
const MIN_WORD_AREA_SHARE = 0.5;

function isFilledWithWords(rect: Rect, blocks: readonly OcrBlock[]): boolean {
	const overlapAreas = listOcrWords(blocks).map(({ box }) => getOverlapArea(box, rect));
	return sumNumbers(overlapAreas) >= rect.w * rect.h * MIN_WORD_AREA_SHARE;
}

async function recognizeBlocks(services: AppServices, page: Page, signal: AbortSignal): Promise<OcrBlock[]> {
	try {
		const recognizedPages = await recognizePages(services, { pages: [page] }, { signal, reportProgress: () => {} });
		return recognizedPages.flatMap(({ ocrBlocks }) => ocrBlocks);
	} catch (error) {
		if (hasErrorCode(error, "noTextRecognized")) return [];
		throw error;
	}
}

/** Returns the text in the PDF itself. The stored text of page may come from OCR and differ from it. */
export function readOwnText(
	{ documents, openPdfs }: AppServices,
	page: Page,
	signal: AbortSignal,
): Promise<PdfPageText> {
	return openPdfs.readPdf(documents.getDocument(page.documentId), (pdf) => pdf.readPageText(page.index, signal));
}

/**
 * Returns the page's blocks, completed by OCR unless they reliably tell what redactionRects cover. They do not if the
 * page has no text, if its text is an invisible layer, or if a box covers something else, such as a picture.
 */
export async function readVisibleBlocks(
	services: AppServices,
	page: Page,
	redactionRects: readonly Rect[],
	signal: AbortSignal,
): Promise<OcrBlock[]> {
	if (page.ocrText === "") return recognizeBlocks(services, page, signal);
	const isRecognizedScan = page.imagePath !== null;
	if (isRecognizedScan || redactionRects.length === 0) return page.ocrBlocks;
	const { hasInvisibleText } = await readOwnText(services, page, signal);
	if (!hasInvisibleText && redactionRects.every((rect) => isFilledWithWords(rect, page.ocrBlocks)))
		return page.ocrBlocks;
	const recognizedBlocks = await recognizeBlocks(services, page, signal);
	const blocks = hasInvisibleText
		? dropUnreliableWords(page.ocrBlocks, recognizedBlocks, redactionRects)
		: page.ocrBlocks;
	const wordBoxes = listOcrWords(blocks).map(({ box }) => box);
	return [...blocks, ...filterOcrWords(recognizedBlocks, (word) => !isWordCovered(word, wordBoxes))];
}
