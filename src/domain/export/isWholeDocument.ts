/** Returns whether pageIndexes names every page in its original order. */
export function isWholeDocument(pageIndexes: readonly number[], pageCount: number): boolean {
	return pageIndexes.length === pageCount && pageIndexes.every((pageIndex, position) => pageIndex === position);
}
