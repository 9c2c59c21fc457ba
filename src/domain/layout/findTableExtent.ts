import { clampNumber, getMedian } from "@/lib/math";
import { mapAdjacent } from "@/lib/sequences";
import { getCenterX, getHeight, getPitch, mergeBounds } from "./bounds";
import { type ColumnGrid, findSpanningSegments, getColumnSpan } from "./ColumnGrid";
import { findColumnGrid } from "./findColumnGrid";
import { findHeaderStart } from "./findHeaderStart";
import type { Line } from "./Line";
import type { Segment } from "./Segment";
import { isCaptionOrSource, isNumeric } from "./textPatterns";

/** Lines this near to the seed, with more than half as many segments, define the first estimate of the columns. */
const SEED_WINDOW_LINE_COUNT = 4;
const ALIGNMENT_TOLERANCE_EM = 0.5;
const MIN_BLANK_STRIP_PITCH_LINES = 1.8;
const MAX_ROW_PITCH_LINES = 2.8;
const MAX_ALIGNED_ROW_PITCH_LINES = 6;
/** More consecutive lines that cover a gutter are body text; fewer can be a section title inside the table. */
const MAX_SPANNING_LINE_COUNT = 1;
const MAX_EDGE_PITCH_RATIO = 1.15;
const MAX_EDGE_PITCH_LINES = 2.2;
const MAX_WRAP_PITCH_LINES = 1.4;

export interface TableExtent {
	startIndex: number;
	/** Exclusive. */
	endIndex: number;
	grid: ColumnGrid;
}

function isAlignedWith(segment: Segment, tableLines: readonly Line[]): boolean {
	const tolerance = ALIGNMENT_TOLERANCE_EM * segment.emWidth;
	return tableLines.some((line) =>
		line.segments.some(
			(other) =>
				Math.abs(other.left - segment.left) <= tolerance ||
				Math.abs(other.right - segment.right) <= tolerance ||
				Math.abs(getCenterX(other) - getCenterX(segment)) <= tolerance,
		),
	);
}

/** A totals row ends with a number below the table's last number. Blank rows and merged cells may precede it. */
function isTotalsRow(line: Line, lastRow: Line): boolean {
	const [amount, amountAbove] = [line, lastRow].map(({ segments }) => segments[segments.length - 1]);
	return (
		line.segments.length > 1 &&
		isNumeric(amount.text) &&
		isNumeric(amountAbove.text) &&
		Math.abs(amount.right - amountAbove.right) <= ALIGNMENT_TOLERANCE_EM * amount.emWidth
	);
}

/** lines run from the table's last row to a candidate row. Matches a caption, and then a header that is new or repeated. */
function startsNextTable(lines: readonly Line[], seed: Line): boolean {
	const line = lines[lines.length - 1];
	if (lines.length <= 2 || line.segments.length === 1) return false;
	const blankStripFlags = mapAdjacent(
		lines,
		(upper, lower) => getPitch(upper, lower) > MIN_BLANK_STRIP_PITCH_LINES * getHeight(seed),
	);
	const hasNumber = ({ segments }: Line): boolean => segments.some((segment) => isNumeric(segment.text));
	const repeatsHeader = hasNumber(line)
		? line.text === seed.text
		: [0, 1].every((index) => line.segments[index].text === seed.segments[index].text);
	if (repeatsHeader) return blankStripFlags.includes(true);
	return (
		!blankStripFlags.slice(-2).includes(false) &&
		hasNumber(lines[0]) &&
		!hasNumber(line) &&
		line.left < seed.segments[0].right
	);
}

function countFilledColumns(line: Line, grid: ColumnGrid): number {
	return new Set(line.segments.map((segment) => getColumnSpan(segment, grid).firstColumn)).size;
}

/** Returns the index of the farthest line, in the direction of step, that has several cells on grid. */
function findOutermostRow(lines: readonly Line[], seedIndex: number, step: 1 | -1, grid: ColumnGrid): number {
	let rowIndex = seedIndex;
	let spanningLineCount = 0;
	let isInterrupted = false;
	let maxPitchLines = MAX_ROW_PITCH_LINES;
	for (let index = seedIndex + step; index >= 0 && index < lines.length; index += step) {
		const line = lines[index];
		if (isCaptionOrSource(line.text)) break;
		const followsRow = index === rowIndex + 1;
		if (followsRow && isTotalsRow(line, lines[rowIndex])) {
			rowIndex = index;
			continue;
		}
		if (startsNextTable(lines.slice(rowIndex, index + 1), lines[seedIndex])) break;
		const spanningCount = findSpanningSegments(line, grid).length;
		const alignedSegments = line.segments.filter((segment) =>
			isAlignedWith(segment, [lines[rowIndex], lines[seedIndex]]),
		);
		const alignedCount = alignedSegments.length;
		const isAligned =
			spanningCount === 0 && 2 * alignedCount > line.segments.length && line.right > grid.gutters[0].right;
		const pitchLines = Math.abs(getPitch(lines[index - step], line)) / getHeight(lines[seedIndex]);
		const isSectionTitle = line.segments.length === 1 && line.right <= grid.gutters[0].right;
		if (pitchLines > (isAligned || isSectionTitle ? MAX_ALIGNED_ROW_PITCH_LINES : maxPitchLines)) break;
		if (pitchLines > maxPitchLines && isSectionTitle) isInterrupted = true;
		else maxPitchLines = Math.max(maxPitchLines, pitchLines);
		const alignedNumberCount = alignedSegments.filter((segment) => isNumeric(segment.text)).length;
		const isRow =
			spanningCount === 0
				? countFilledColumns(line, grid) > 1
				: Math.max(alignedCount - spanningCount, alignedNumberCount) > 1;
		if (isRow && (!isInterrupted || (alignedCount > 1 && isAligned))) {
			rowIndex = index;
			spanningLineCount = 0;
			isInterrupted = false;
		} else if (spanningCount > 0) {
			isInterrupted = true;
			spanningLineCount += spanningCount;
			if (spanningLineCount > MAX_SPANNING_LINE_COUNT) break;
		}
	}
	return rowIndex;
}

/** Returns how far from rowLines a line with one cell may be. A single row may be the top of a letterhead. */
function getMaxEdgePitch(rowLines: readonly Line[]): number {
	const lineHeight = getMedian(rowLines.map(getHeight));
	if (rowLines.length === 1) return MAX_ROW_PITCH_LINES * lineHeight;
	const pitch = MAX_EDGE_PITCH_RATIO * getMedian(mapAdjacent(rowLines, getPitch));
	return clampNumber(pitch, MAX_WRAP_PITCH_LINES * lineHeight, MAX_EDGE_PITCH_LINES * lineHeight);
}

/** Grows a table up and down from lines[seedIndex]. Returns undefined when nearby lines cover all its gaps. */
export function findTableExtent(lines: readonly Line[], seedIndex: number): TableExtent | undefined {
	const seedGrid = findColumnGrid(
		lines
			.slice(Math.max(0, seedIndex - SEED_WINDOW_LINE_COUNT), seedIndex + SEED_WINDOW_LINE_COUNT + 1)
			.filter((line) => 2 * line.segments.length > lines[seedIndex].segments.length),
	);
	if (seedGrid.gutters.length === 0) return undefined;
	const firstRowIndex = findOutermostRow(lines, seedIndex, -1, seedGrid);
	let endIndex = findOutermostRow(lines, seedIndex, 1, seedGrid) + 1;
	const rowLines = lines.slice(firstRowIndex, endIndex);

	const fitsGrid = (line: Line): boolean => findSpanningSegments(line, seedGrid).length === 0;
	const maxPitch = getMaxEdgePitch(rowLines);
	const extendsLastRow = (line: Line, bottomLine: Line): boolean =>
		getPitch(bottomLine, line) <= maxPitch &&
		fitsGrid(line) &&
		!isCaptionOrSource(line.text) &&
		isAlignedWith(line.segments[0], rowLines);
	const startIndex = findHeaderStart(lines, firstRowIndex, { ...mergeBounds(rowLines), grid: seedGrid, maxPitch });
	while (endIndex < lines.length && extendsLastRow(lines[endIndex], lines[endIndex - 1])) endIndex++;
	// A number that covers a gutter of seedGrid is evidence against that gutter, and not a merged cell.
	const unmergedLines = lines
		.slice(startIndex, endIndex)
		.filter((line) =>
			findSpanningSegments(line, seedGrid).every(({ text }) => isNumeric(text) && rowLines.includes(line)),
		);
	return { startIndex, endIndex, grid: findColumnGrid(unmergedLines) };
}
