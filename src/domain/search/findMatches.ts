import type { PageText } from "./pageText";
import type { SearchQuery } from "./searchQuery";
import { listTermRanges, type TextRange } from "./textRanges";

/** start and end are offsets in the PageText of pageIndex. */
export type TextMatch = TextRange & { pageIndex: number };

/** Returns every occurrence of the query's phrase, in reading order. */
export function findMatches(pageTexts: readonly PageText[], query: SearchQuery): TextMatch[] {
	return pageTexts.flatMap(({ foldedText }, pageIndex) =>
		listTermRanges(foldedText, query.phrase).map(({ start, end }) => ({ start, end, pageIndex })),
	);
}
