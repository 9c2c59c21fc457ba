import type { Page } from "@/domain/document";
import { analyzeLayout } from "@/domain/layout/analyzeLayout";
import type { LayoutParagraph } from "@/domain/layout/LayoutElement";
import { foldText } from "@/domain/text/foldText";
import { restoreLetterCase } from "@/domain/text/restoreLetterCase";

/** A heading that starts below this fraction of the page's height names a section. */
const MAX_TOP_FRACTION = 0.45;
/** Size estimates are noisy, so the first heading within this ratio of the largest is taken. */
const MIN_SIZE_RATIO = 0.9;
const MIN_LETTER_COUNT = 4;
/** Rejects amounts, codes and most OCR noise. */
const MIN_LETTER_FRACTION = 0.6;
const MAX_SUGGESTION_LENGTH = 80;
/** The folded national name and motto, which head every Vietnamese official document. */
const NATIONAL_HEADER = /xa hoi chu nghia viet nam|doc lap\W+tu do|socialist republic of/;
/** A lowercase start or a stray symbol, as in the large "words" that OCR finds in a drawing. */
const OCR_NOISE = /^\p{Ll}|[~|\\^{}©]/u;

function isTitleText(text: string): boolean {
	const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
	return (
		letterCount >= MIN_LETTER_COUNT &&
		letterCount >= text.replace(/\s/g, "").length * MIN_LETTER_FRACTION &&
		text.length <= MAX_SUGGESTION_LENGTH &&
		!OCR_NOISE.test(text) &&
		!NATIONAL_HEADER.test(foldText(text))
	);
}

/** Returns the most prominent heading in the upper part of page, or null if it has none. */
export function suggestTitle(page: Pick<Page, "ocrBlocks" | "size">): string | null {
	const elements = analyzeLayout(page.ocrBlocks);
	const headings = elements
		.filter((element): element is LayoutParagraph => element.kind === "paragraph" && element.isHeading)
		.filter(({ box, text }) => box.y < page.size.height * MAX_TOP_FRACTION && isTitleText(text));
	const maxFontSize = Math.max(...headings.map(({ fontSize }) => fontSize));
	const text = headings.find(({ fontSize }) => fontSize >= maxFontSize * MIN_SIZE_RATIO)?.text;
	if (!text) return null;
	if (text !== text.toUpperCase()) return text;
	const bodyTexts = elements.flatMap((element) => (element.kind === "table" ? element.rows.flat() : element.text));
	return restoreLetterCase(text, bodyTexts.join("\n"));
}
