/** Returns a copy of items without item if it is present, and with item at the end otherwise. */
export function toggleItem<Item>(items: Iterable<Item>, item: Item): Set<Item> {
	const toggledItems = new Set(items);
	if (!toggledItems.delete(item)) toggledItems.add(item);
	return toggledItems;
}
