import type { HorizontalRange } from "./LayoutElement";

export interface Bounds extends HorizontalRange {
	top: number;
	bottom: number;
}

export function getWidth(range: HorizontalRange): number {
	return range.right - range.left;
}

export function getHeight(bounds: Bounds): number {
	return bounds.bottom - bounds.top;
}

export function getCenterX(range: HorizontalRange): number {
	return (range.left + range.right) / 2;
}

export function getCenterY(bounds: Bounds): number {
	return (bounds.top + bounds.bottom) / 2;
}

/** Returns the shared width, or the negated gap when the ranges are disjoint. */
export function getHorizontalOverlap(first: HorizontalRange, second: HorizontalRange): number {
	return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function mergeBounds(items: readonly Bounds[]): Bounds {
	const merged = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
	for (const { left, right, top, bottom } of items) {
		if (left < merged.left) merged.left = left;
		if (right > merged.right) merged.right = right;
		if (top < merged.top) merged.top = top;
		if (bottom > merged.bottom) merged.bottom = bottom;
	}
	return merged;
}

/** Returns the vertical distance from one line to the next. Bottoms are steadier than tops, which accents raise. */
export function getPitch(upper: Bounds, lower: Bounds): number {
	return lower.bottom - upper.bottom;
}

export function containsRange(outer: HorizontalRange, inner: HorizontalRange): boolean {
	return outer.left <= inner.left && outer.right >= inner.right;
}

export function sortLeftToRight<Item extends HorizontalRange>(items: readonly Item[]): Item[] {
	return [...items].sort((first, second) => first.left - second.left);
}

export function sortTopToBottom<Item extends Bounds>(items: readonly Item[]): Item[] {
	return [...items].sort((first, second) => getCenterY(first) - getCenterY(second));
}
