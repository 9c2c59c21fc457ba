type PagingRules = {
	getLength: (index: number) => number;
	/** The space on a page that starts at firstIndex. */
	getCapacity: (firstIndex: number) => number;
	mustBreakBefore?: (index: number) => boolean;
	/** Ignored where a page has no other break. */
	avoidsBreakBefore?: (index: number) => boolean;
};

/** Distributes the indexes of rows or columns over pages, with at least one on each. */
export function groupIntoPages(indexes: readonly number[], rules: PagingRules): number[][] {
	const pages: number[][] = [];
	for (let start = 0; start < indexes.length;) {
		let freeLength = rules.getCapacity(indexes[start]) - rules.getLength(indexes[start]);
		let end = start + 1;
		while (end < indexes.length && !rules.mustBreakBefore?.(indexes[end])) {
			freeLength -= rules.getLength(indexes[end]);
			if (freeLength < 0) break;
			end++;
		}
		const isPageFull = freeLength < 0;
		let preferredEnd = end;
		while (isPageFull && preferredEnd > start && rules.avoidsBreakBefore?.(indexes[preferredEnd])) preferredEnd--;
		if (preferredEnd > start) end = preferredEnd;
		pages.push(indexes.slice(start, end));
		start = end;
	}
	return pages;
}
