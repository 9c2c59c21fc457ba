import { hasErrorCode } from "@/domain/AppError";
import type { Page } from "@/domain/document";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import { listOcrWords, type OcrBlock } from "@/domain/ocr";
import { getOverlapSize } from "@/domain/rects";
import { isWordCovered } from "@/domain/redaction/coveredWords";
import { sumNumbers } from "@/lib/math";
import type { AppServices } from "@/services/AppServices";
import { recognizePages } from "@/services/tools/recognizeDocumentText";

/** Words fill more than this share of a box that was made by tapping or searching them. */
const MIN_WORD_AREA_SHARE = 0.5;

function isFilledWithWords(rect: Rect, wordBoxes: readonly Rect[]): boolean {
	const overlapAreas = wordBoxes.map((box) => getOverlapSize(box, rect)).map(({ width, height }) => width * height);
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

/**
 * Returns the page's blocks, completed by OCR if it has no text or one of redactionRects covers something else, such as
 * a picture. A title or a QR code may repeat the words in that picture.
 */
export async function readVisibleBlocks(
	services: AppServices,
	page: Page,
	redactionRects: readonly Rect[],
	signal: AbortSignal,
): Promise<OcrBlock[]> {
	if (page.ocrText === "") return recognizeBlocks(services, page, signal);
	const wordBoxes = listOcrWords(page.ocrBlocks).map(({ box }) => box);
	const isRecognizedScan = page.imagePath !== null;
	if (isRecognizedScan || redactionRects.every((rect) => isFilledWithWords(rect, wordBoxes))) return page.ocrBlocks;
	const recognizedBlocks = await recognizeBlocks(services, page, signal);
	return [...page.ocrBlocks, ...filterOcrWords(recognizedBlocks, (word) => !isWordCovered(word, wordBoxes))];
}
