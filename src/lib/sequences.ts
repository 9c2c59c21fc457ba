import { sumNumbers } from "./math";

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

/** Maps each pair of neighbours, so the result is one shorter than items. */
export function mapAdjacent<Item, Result>(
	items: readonly Item[],
	mapPair: (previous: Item, next: Item) => Result,
): Result[] {
	return items.slice(1).map((next, index) => mapPair(items[index], next));
}

/** Returns the first item with the highest score. items must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
	const scores = items.map(getScore);
	return items[scores.reduce((bestIndex, score, index) => (score > scores[bestIndex] ? index : bestIndex), 0)];
}

/** Returns the value that the fraction quantile of the total weight lies below, or 0 when items is empty. */
export function getWeightedQuantile<Item>(
	items: readonly Item[],
	quantile: number,
	getValue: (item: Item) => number,
	getWeight: (item: Item) => number,
): number {
	const samples = items.map((item) => ({ value: getValue(item), weight: getWeight(item) }));
	let remainingWeight = quantile * sumNumbers(samples.map((sample) => sample.weight));
	for (const { value, weight } of samples.sort((first, second) => first.value - second.value)) {
		remainingWeight -= weight;
		if (remainingWeight <= 0) return value;
	}
	return 0;
}
