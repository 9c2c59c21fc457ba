/** Splits items into consecutive groups, starting a group wherever isBoundary is true. index is that of next. */
export function splitBetween<Item>(
	items: readonly Item[],
	isBoundary: (previous: Item, next: Item, index: number) => boolean,
): Item[][] {
	const groups: Item[][] = [];
	items.forEach((item, index) => {
		if (index === 0 || isBoundary(items[index - 1], item, index)) groups.push([item]);
		else groups[groups.length - 1].push(item);
	});
	return groups;
}
