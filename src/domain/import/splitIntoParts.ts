import { MAX_PAGE_COUNT } from "@/domain/limits";
import { createIndexes } from "@/lib/math";

/** Page numbers start at 1 and both are inclusive. */
export type DocumentPart = { firstPageNumber: number; lastPageNumber: number };

/** Returns the fewest consecutive parts that fit the page limit. */
export function splitIntoParts(pageCount: number): DocumentPart[] {
	return createIndexes(Math.ceil(pageCount / MAX_PAGE_COUNT)).map((partIndex) => ({
		firstPageNumber: partIndex * MAX_PAGE_COUNT + 1,
		lastPageNumber: Math.min((partIndex + 1) * MAX_PAGE_COUNT, pageCount),
	}));
}

export function formatPartRange({ firstPageNumber, lastPageNumber }: DocumentPart): string {
	return firstPageNumber === lastPageNumber ? `${firstPageNumber}` : `${firstPageNumber}–${lastPageNumber}`;
}
