import { splitBetween } from "@/lib/sequences";
import { type Bounds, containsRange, getHeight, getHorizontalOverlap } from "./bounds";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { createSegment, type Segment } from "./Segment";

const COLUMN_START_TOLERANCE_EM = 0.15;
const EXACT_SPACE_TOLERANCE = 0.03;

export interface ColumnGrid {
	/** The blank strips between columns, left to right. */
	gutters: HorizontalRange[];
	/** In line heights. */
	spaceWidth: number;
	/** The narrowest gap between two words that can be a cell boundary, in line heights. */
	minCellGap: number;
	/** The x at which the text of each left-aligned column starts. */
	columnStarts: number[];
}

/** Returns the gap in line heights, so that the spaces of a larger font are not taken for cell boundaries. */
export function measureWordGap(previous: Bounds, next: Bounds): number {
	return (next.left - previous.right) / Math.min(getHeight(previous), getHeight(next));
}

export function isExactSpace(gapWidth: number, spaceWidth: number): boolean {
	return Math.abs(gapWidth - spaceWidth) < EXACT_SPACE_TOLERANCE * spaceWidth;
}

export function startsAt(range: HorizontalRange, x: number, emWidth: number): boolean {
	return Math.abs(range.left - x) <= COLUMN_START_TOLERANCE_EM * emWidth;
}

/** Splits a segment that runs through a gutter where its words are set apart or resume at the next column's edge. */
export function splitAtGutters(segment: Segment, grid: ColumnGrid): Segment[] {
	if (segment.words.length === 1) return [segment];
	const { gutters, spaceWidth, minCellGap, columnStarts } = grid;
	const wordRuns = splitBetween(segment.words, (previous, next) => {
		const gap = { left: previous.right, right: next.left };
		const gapWidth = measureWordGap(previous, next);
		if (isExactSpace(gapWidth, spaceWidth)) return false;
		const isCellGap = gapWidth >= minCellGap && gutters.some((gutter) => getHorizontalOverlap(gap, gutter) > 0);
		return isCellGap || columnStarts.some((x) => startsAt(next, x, segment.emWidth));
	});
	return wordRuns.length === 1 ? [segment] : wordRuns.map(createSegment);
}

/** Returns the indexes of the first and last column that range reaches into. */
export function getColumnSpan(
	range: HorizontalRange,
	{ gutters }: ColumnGrid,
): { firstColumn: number; lastColumn: number } {
	const firstColumn = gutters.filter((gutter) => gutter.left <= range.left).length;
	const lastColumn = gutters.filter((gutter) => gutter.right < range.right).length;
	// A range that lies inside a gutter reaches neither column and goes to the left one.
	return { firstColumn: Math.min(firstColumn, lastColumn), lastColumn };
}

/** Returns the parts of line that cover a gutter: merged cells, or text that is not part of the table. */
export function findSpanningSegments(line: Line, grid: ColumnGrid): Segment[] {
	const isSpanning = (segment: Segment): boolean => grid.gutters.some((gutter) => containsRange(segment, gutter));
	return line.segments.filter(isSpanning).flatMap((segment) => {
		const parts = splitAtGutters(segment, grid);
		const resumesAtColumnStart = (part: Segment, index: number): boolean =>
			index === 0 ||
			(measureWordGap(parts[index - 1], part) >= grid.minCellGap &&
				grid.gutters.some((gutter) => startsAt(part, gutter.right, part.emWidth)));
		// Justified text has wide spaces too, so a line of one segment needs both signs of a cell boundary.
		return line.segments.length > 1 || parts.every(resumesAtColumnStart) ? parts.filter(isSpanning) : [segment];
	});
}
