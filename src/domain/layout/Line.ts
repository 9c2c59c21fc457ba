import { getCenterY, getHeight, getHorizontalOverlap, sortLeftToRight, sortTopToBottom } from "./bounds";
import { createSegment, type Segment } from "./Segment";

/** Segments share a line when their centres are within this fraction of the taller one's height. */
const MAX_CENTER_OFFSET_RATIO = 0.42;
/** Segments that overlap by more than this are stacked, however close their centres are. */
const MAX_HORIZONTAL_OVERLAP_EM = 2;

/** Segments side by side, left to right. */
export interface Line extends Segment {
	segments: Segment[];
}

function createLine(segments: Segment[]): Line {
	if (segments.length === 1) return { ...segments[0], segments };

	const text = segments.map((segment) => segment.text).join(" ");
	return { ...createSegment(segments.flatMap((segment) => segment.words)), text, segments };
}

function belongsToLine(segment: Segment, lineSegments: readonly Segment[]): boolean {
	const reference = lineSegments[Math.floor(lineSegments.length / 2)];
	return (
		getCenterY(segment) - getCenterY(reference) <=
			MAX_CENTER_OFFSET_RATIO * Math.max(getHeight(reference), getHeight(segment)) &&
		lineSegments.every((other) => getHorizontalOverlap(other, segment) <= MAX_HORIZONTAL_OVERLAP_EM * segment.emWidth)
	);
}

/** Returns the lines that segments form, top to bottom. */
export function groupLines(segments: readonly Segment[]): Line[] {
	const groups: Segment[][] = [];
	for (const segment of sortTopToBottom(segments)) {
		const group = groups[groups.length - 1];
		if (group && belongsToLine(segment, group)) group.push(segment);
		else groups.push([segment]);
	}
	return groups.map(sortLeftToRight).map(createLine);
}
