import { getBoundingRect } from "@/domain/geometry";
import type { OcrLine } from "@/domain/ocr";
import { getMedian } from "@/lib/math";
import { getCenterY, getHeight, getHorizontalOverlap, getWidth, mergeBounds } from "./bounds";
import type { Segment } from "./Segment";

/** Segments share a line when their centres are within this fraction of their mean height. */
const MAX_CENTER_OFFSET_RATIO = 0.45;
const LINE_HEIGHT_EM = 1.1;

/** Segments side by side, left to right. top, bottom and emWidth are those of the widest segment. */
export interface Line extends Segment {
	segments: Segment[];
}

export function createLine(unorderedSegments: readonly Segment[]): Line {
	const segments = [...unorderedSegments].sort((first, second) => first.left - second.left);
	const { left, right } = mergeBounds(segments);
	const { top, bottom, emWidth } = segments.reduce((widest, segment) =>
		getWidth(segment) > getWidth(widest) ? segment : widest,
	);
	const text = segments.map((segment) => segment.text).join(" ");
	return { text, words: segments.flatMap((segment) => segment.words), emWidth, left, right, top, bottom, segments };
}

function belongsToLine(segment: Segment, lineSegments: readonly Segment[]): boolean {
	const reference = lineSegments[Math.floor(lineSegments.length / 2)];
	const maxOffset = (MAX_CENTER_OFFSET_RATIO * (getHeight(reference) + getHeight(segment))) / 2;
	return (
		getCenterY(segment) - getCenterY(reference) <= maxOffset &&
		lineSegments.every((other) => getHorizontalOverlap(other, segment) <= 2 * segment.emWidth)
	);
}

/** Returns the lines that segments form, top to bottom. */
export function groupLines(segments: readonly Segment[]): Line[] {
	const groups: Segment[][] = [];
	for (const segment of [...segments].sort((first, second) => getCenterY(first) - getCenterY(second))) {
		const group = groups[groups.length - 1];
		if (group && belongsToLine(segment, group)) group.push(segment);
		else groups.push([segment]);
	}
	return groups.map(createLine);
}

export function estimateFontSize(lines: readonly Segment[]): number {
	return getMedian(lines.map(getHeight)) / LINE_HEIGHT_EM;
}

/** The result's box is in the input's coordinates, with the skew still in it. */
export function convertToOcrLine({ text, words }: Segment): OcrLine {
	return { text, words, box: getBoundingRect(words.map((word) => word.box)) };
}
