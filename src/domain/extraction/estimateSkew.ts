import type { Rect } from "@/domain/geometry";
import { createIndexes, getMedian, sumNumbers } from "@/lib/math";
import { findMaximum, mapAdjacent } from "@/lib/sequences";

const SLOPE_STEP = 0.004;
/** Slopes of up to about 5 degrees, the smallest first. */
const SLOPES = createIndexes(45).map((index) => Math.ceil(index / 2) * SLOPE_STEP * (index % 2 === 0 ? -1 : 1));
const ALIGNMENT_TOLERANCE_LINES = 0.3;

/**
 * Returns the slope that aligns the most line centres (a projection profile). Unlike the slope within a line, it is
 * measurable on a receipt, where a short label and its amount are at opposite edges.
 */
export function estimateSkew(lineBoxes: readonly Rect[]): number {
	const tolerance = ALIGNMENT_TOLERANCE_LINES * getMedian(lineBoxes.map((box) => box.h));
	return findMaximum(SLOPES, (slope) => {
		const centers = lineBoxes.map(({ x, y, w, h }) => y + h / 2 - slope * (x + w / 2));
		centers.sort((first, second) => first - second);
		return sumNumbers(mapAdjacent(centers, (previous, next) => Math.max(0, 1 - (next - previous) / tolerance)));
	});
}
