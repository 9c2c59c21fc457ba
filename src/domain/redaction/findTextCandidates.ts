import type { Page } from "@/domain/document";
import { findMatches } from "@/domain/search/findMatches";
import { createPageText, getRangeRects } from "@/domain/search/pageText";
import { parseSearchQuery } from "@/domain/search/searchQuery";
import type { TextRange } from "@/domain/search/textRanges";
import { padWordRect } from "./coveredWords";
import type { RedactionCandidate } from "./RedactionCandidate";
import { compactText } from "./redactedTerms";

const LONG_NUMBER = /^\d{6,}$/;

/** A long number matches however its digits are grouped. */
function findNumberRanges(foldedText: string, digits: string): TextRange[] {
	const pattern = new RegExp([...digits].join("[ .,()/-]{0,2}"), "g");
	return [...foldedText.matchAll(pattern)].map(({ 0: text, index }) => ({ start: index, end: index + text.length }));
}

/** Returns every match of each of phrases on page, ignoring case and diacritics. A match covers whole words. */
export function findTextCandidates(
	page: Pick<Page, "index" | "ocrBlocks">,
	phrases: readonly string[],
): RedactionCandidate[] {
	const pageText = createPageText(page.ocrBlocks);
	const ranges = phrases.flatMap((phrase) =>
		LONG_NUMBER.test(compactText(phrase))
			? findNumberRanges(pageText.foldedText, compactText(phrase))
			: findMatches([pageText], parseSearchQuery(phrase)),
	);
	return ranges.flatMap((range) => {
		const words = pageText.words.filter((word) => word.start < range.end && word.end > range.start);
		if (words.length === 0) return [];
		const text = pageText.text.slice(words[0].start, words[words.length - 1].end).replace(/\s+/g, " ");
		return [{ kind: "match", text, pageIndex: page.index, rects: getRangeRects(pageText, range).map(padWordRect) }];
	});
}
