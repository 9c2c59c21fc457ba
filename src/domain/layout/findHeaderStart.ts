import { containsRange, getCenterX, getHeight, getPitch } from "./bounds";
import { type ColumnGrid, findSpanningSegments } from "./ColumnGrid";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { isCaptionOrSource } from "./textPatterns";

const MAX_UPPER_ROW_PITCH_LINES = 2.8;
const MAX_GROUP_HEADER_PITCH_LINES = 1.9;
/** Vertically centred cells with different line counts put their lines about half a line apart. */
const MAX_STAGGERED_PITCH_LINES = 0.8;
const MAX_HALF_ROW_PITCH_RATIO = 0.55;
const MAX_HEADER_SIZE_RATIO = 1.25;
/** A form's field, or a note on the table's unit. */
const FIELD_OR_NOTE = /:|^[([].*[)\]]$/;

/** maxPitch is how far from the rows a line with one cell may be. */
type TableBody = HorizontalRange & { grid: ColumnGrid; maxPitch: number };

/** Matches the upper line of a wrapped header, or a header over a group of columns. A caption starts further left. */
function extendsHeader(line: Line, topLine: Line, { grid, maxPitch, ...body }: TableBody): boolean {
	const pitch = getPitch(line, topLine);
	const [firstGutter] = grid.gutters;
	const fillsEmptyCorner = topLine.left > firstGutter.left && line.segments[0].right < firstGutter.right;
	const isUpperHeaderRow =
		line.segments.length > 1 &&
		!line.text.includes(":") &&
		findSpanningSegments(line, grid).every((segment) => containsRange(topLine, segment));
	if (fillsEmptyCorner && isUpperHeaderRow) {
		return pitch <= MAX_UPPER_ROW_PITCH_LINES * getHeight(topLine);
	}
	// A heading that is centred over two header rows is half a row above the lower one.
	if (fillsEmptyCorner && pitch <= MAX_HALF_ROW_PITCH_RATIO * maxPitch) return true;
	if (line.left < firstGutter.left) {
		return pitch < MAX_STAGGERED_PITCH_LINES * getHeight(topLine) && findSpanningSegments(line, grid).length === 0;
	}
	const isTitle = line.segments.length === 1 && getCenterX(line) < getCenterX(body) + line.emWidth;
	const isGroupHeader =
		!isTitle && !FIELD_OR_NOTE.test(line.text) && pitch <= MAX_GROUP_HEADER_PITCH_LINES * getHeight(topLine);
	return (pitch <= maxPitch || isGroupHeader) && getHeight(line) <= MAX_HEADER_SIZE_RATIO * getHeight(topLine);
}

/** Returns the index of a table's first line, given that of its first full row. */
export function findHeaderStart(lines: readonly Line[], rowIndex: number, body: TableBody): number {
	const { grid, maxPitch } = body;
	let startIndex = rowIndex;
	for (let index = rowIndex - 1; index >= 0; index--) {
		const [line, lineBelow] = [lines[index], lines[index + 1]];
		if (isCaptionOrSource(line.text)) break;
		// A line of the first column's header looks like a caption, unless headers of other columns are above it.
		const isInCorner =
			index === startIndex - 1 && line.right < grid.gutters[0].right && getPitch(line, lineBelow) <= maxPitch;
		if (extendsHeader(line, lineBelow, body)) startIndex = index;
		else if (!isInCorner) break;
	}
	return startIndex;
}
