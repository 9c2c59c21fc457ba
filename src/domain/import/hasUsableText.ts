import type { Size } from "@/domain/geometry";
import { listOcrWords } from "@/domain/ocr";
import type { PdfPageText } from "@/domain/sandbox/pdfMethods";
import { isLegacyEncoded } from "./isLegacyEncoded";

const MAX_UNMAPPED_CHARACTER_SHARE = 0.3;
const MIN_SCAN_IMAGE_COVERAGE = 0.6;
/** A scanner's watermark, a page number and a digital signature's caption together have fewer distinct words. */
const MIN_BODY_WORD_COUNT = 40;
/** No paper format has these proportions. */
const SLIDE_ASPECT_RATIOS = [16 / 9, 16 / 10, 4 / 3];
const ASPECT_RATIO_TOLERANCE = 0.01;

/** A slide often has a few words on a background picture, and is no scan. */
function isSlideSize({ width, height }: Size): boolean {
	return SLIDE_ASPECT_RATIOS.some((aspectRatio) => Math.abs(width / height - aspectRatio) < ASPECT_RATIO_TOLERANCE);
}

/** Returns false if a page's own text does not represent what the page shows, so that only OCR can read the page. */
export function hasUsableText(page: PdfPageText): boolean {
	const words = listOcrWords(page.blocks).map((word) => word.text);
	if (page.unmappedCharacterShare > MAX_UNMAPPED_CHARACTER_SHARE || isLegacyEncoded(words)) return false;
	const isScan = page.imageCoverage >= MIN_SCAN_IMAGE_COVERAGE && !isSlideSize(page.size);
	return !isScan || page.hasInvisibleText || new Set(words).size >= MIN_BODY_WORD_COUNT;
}
