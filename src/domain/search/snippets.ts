import { PAGE_SEPARATOR } from "@/domain/document";
import type { FoldedDocument } from "./rankDocuments";
import type { SearchQuery } from "./searchQuery";
import { createTermMatcher, findQueryRanges, type TextRange } from "./textRanges";

const LEADING_CHARACTER_COUNT = 20;
const TRAILING_CHARACTER_COUNT = 100;

type Snippet = { text: string; ranges: TextRange[] };

/** Returns the first page with the query's phrase, else the first with the most terms that the title lacks, else null. */
export function findMatchingPageIndex({ foldedTitle, foldedText }: FoldedDocument, query: SearchQuery): number | null {
	const pageTexts = foldedText.split(PAGE_SEPARATOR);
	const phrasePageIndex = pageTexts.findIndex(createTermMatcher(query.phrase));
	if (phrasePageIndex !== -1) return phrasePageIndex;
	const termMatchers = query.terms.map(createTermMatcher).filter((hasTerm) => !hasTerm(foldedTitle));
	const termCounts = pageTexts.map((pageText) => termMatchers.filter((hasTerm) => hasTerm(pageText)).length);
	const maxTermCount = Math.max(...termCounts);
	return maxTermCount > 0 ? termCounts.indexOf(maxTermCount) : null;
}

/** Returns one line of pageText, in its original spelling, around the longest match. */
export function createSnippet(pageText: string, query: SearchQuery): Snippet {
	const line = pageText.replace(/\s+/g, " ").trim();
	const match = findQueryRanges(line, query).reduce(
		(longest, range) => (range.end - range.start > longest.end - longest.start ? range : longest),
		{ start: 0, end: 0 },
	);
	const contextStart = match.start - LEADING_CHARACTER_COUNT;
	const leadingText =
		contextStart > 0 ? `…${line.slice(contextStart, match.start).replace(/^\S* /, "")}` : line.slice(0, match.start);
	const text = leadingText + line.slice(match.start, match.end + TRAILING_CHARACTER_COUNT);
	return { text, ranges: findQueryRanges(text, query) };
}
