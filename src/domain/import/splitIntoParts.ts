import { MAX_PAGE_COUNT } from "@/domain/limits";
import { createEqualRanges } from "@/domain/pageRanges";

/** Page numbers start at 1 and both are inclusive. */
export type DocumentPart = { firstPageNumber: number; lastPageNumber: number };

/** Returns the fewest consecutive parts that fit the page limit. */
export function splitIntoParts(pageCount: number): DocumentPart[] {
	return createEqualRanges(pageCount, MAX_PAGE_COUNT).map(({ firstIndex, lastIndex }) => ({
		firstPageNumber: firstIndex + 1,
		lastPageNumber: lastIndex + 1,
	}));
}

export function formatPartRange({ firstPageNumber, lastPageNumber }: DocumentPart): string {
	return firstPageNumber === lastPageNumber ? `${firstPageNumber}` : `${firstPageNumber}–${lastPageNumber}`;
}
