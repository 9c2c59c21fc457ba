import { containsRange, getHorizontalOverlap, getWidth } from "./bounds";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { createSegment, type Segment } from "./Segment";
import { splitBetween } from "./sequences";

const COLUMN_START_TOLERANCE_EM = 0.15;

export interface ColumnGrid {
	/** The blank strips between columns, left to right. */
	gutters: HorizontalRange[];
	/** The narrowest gap between two words that can be a cell boundary. */
	minCellGap: number;
	/** The x at which the text of each left-aligned column starts. */
	columnStarts: number[];
}

export function startsAt(range: HorizontalRange, x: number, emWidth: number): boolean {
	return Math.abs(range.left - x) <= COLUMN_START_TOLERANCE_EM * emWidth;
}

/** Splits a segment that runs through a gutter where its words are set apart or resume at the next column's edge. */
export function splitAtGutters(segment: Segment, { gutters, minCellGap, columnStarts }: ColumnGrid): Segment[] {
	const wordRuns = splitBetween(segment.words, (previous, next) => {
		const gap = { left: previous.right, right: next.left };
		const isCellGap = getWidth(gap) >= minCellGap && gutters.some((gutter) => getHorizontalOverlap(gap, gutter) > 0);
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
	const segments = line.segments.filter(isSpanning);
	return line.segments.length === 1
		? segments
		: segments.flatMap((segment) => splitAtGutters(segment, grid)).filter(isSpanning);
}
