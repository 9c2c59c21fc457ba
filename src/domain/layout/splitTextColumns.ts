import { sumNumbers } from "@/lib/math";
import { getCenterY, getWidth, mergeBounds } from "./bounds";
import type { Segment } from "./Segment";
import { splitBetween } from "./splitBetween";

const MIN_PROSE_WIDTH_EM = 10;
const MIN_PROSE_LINE_COUNT = 3;
/** A full line of a text column spans at least this fraction of the column's width. */
const FULL_LINE_WIDTH_RATIO = 0.75;
const MIN_FULL_LINE_SHARE = 0.55;

function isProse(segment: Segment): boolean {
	return getWidth(segment) >= MIN_PROSE_WIDTH_EM * segment.emWidth;
}

/** Returns an x just left of every left edge that several prose lines share. */
function findGutterCandidates(segments: readonly Segment[]): number[] {
	const proseLines = segments.filter(isProse).sort((first, second) => first.left - second.left);
	return splitBetween(proseLines, (previous, next) => next.left - previous.left > next.emWidth)
		.filter((group) => group.length >= MIN_PROSE_LINE_COUNT)
		.map(([leftmost]) => leftmost.left - leftmost.emWidth / 2);
}

function isTextColumn(segments: readonly Segment[]): boolean {
	const minWidth = FULL_LINE_WIDTH_RATIO * getWidth(mergeBounds(segments));
	const fullLines = segments.filter((segment) => isProse(segment) && getWidth(segment) >= minWidth);
	return (
		fullLines.length >= MIN_PROSE_LINE_COUNT &&
		sumNumbers(fullLines.map(getWidth)) >= MIN_FULL_LINE_SHARE * sumNumbers(segments.map(getWidth))
	);
}

/** Splits a page into single-column regions in reading order. */
export function splitTextColumns(unorderedSegments: readonly Segment[]): Segment[][] {
	const segments = [...unorderedSegments].sort((first, second) => getCenterY(first) - getCenterY(second));
	for (const gutterX of findGutterCandidates(segments)) {
		const crossesGutter = (segment: Segment): boolean => segment.left < gutterX && segment.right > gutterX;
		for (const band of splitBetween(segments, (previous, next) => crossesGutter(previous) || crossesGutter(next))) {
			const left = band.filter((segment) => segment.left < gutterX);
			const right = band.filter((segment) => segment.left >= gutterX);
			if (!isTextColumn(left) || right.filter(isProse).length < MIN_PROSE_LINE_COUNT) continue;
			const startIndex = segments.indexOf(band[0]);
			return [segments.slice(0, startIndex), left, right, segments.slice(startIndex + band.length)].flatMap(
				splitTextColumns,
			);
		}
	}
	return segments.length > 0 ? [segments] : [];
}
