import type { PdfPageText } from "@/domain/sandbox/pdfMethods";
import { isLegacyEncoded } from "./isLegacyEncoded";

const MAX_UNMAPPED_CHARACTER_SHARE = 0.3;
/** A page that images cover to this share is a scan, unless it also has a text layer. */
const MIN_SCAN_IMAGE_COVERAGE = 0.6;
/** A scanner's watermark, a page number and a digital signature's caption together have fewer distinct words. */
const MIN_TEXT_LAYER_WORD_COUNT = 30;

/** Returns false if a page's own text does not represent what the page shows, so that only OCR can read the page. */
export function hasUsableText({ blocks, imageCoverage, unmappedCharacterShare }: PdfPageText): boolean {
	const words = blocks.flatMap((block) => block.lines.flatMap((line) => line.words.map((word) => word.text)));
	if (unmappedCharacterShare > MAX_UNMAPPED_CHARACTER_SHARE || isLegacyEncoded(words)) return false;
	return imageCoverage < MIN_SCAN_IMAGE_COVERAGE || new Set(words).size >= MIN_TEXT_LAYER_WORD_COUNT;
}
