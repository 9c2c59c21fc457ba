import { sumNumbers } from "@/lib/math";
import { findMaximum, splitBetween } from "@/lib/sequences";
import { containsRange, getHeight, getPitch, getWidth, mergeBounds, sortLeftToRight, sortTopToBottom } from "./bounds";
import { groupLines } from "./Line";
import type { Segment } from "./Segment";

const MIN_PROSE_WIDTH_EM = 9;
const MIN_PROSE_LINE_COUNT = 2;
/** A full line spans at least this fraction of its column's width. */
const FULL_LINE_WIDTH_RATIO = 0.75;
/** The share of a column's text that is in full lines. Lists and formulas lower it; in table cells it is near 0. */
const MIN_FULL_LINE_SHARE = 0.25;
/** A left column narrower than this fraction of the lines on its right holds labels. */
const MIN_COLUMN_WIDTH_RATIO = 0.45;
/** A blank strip of this height across all columns separates them from a running head, a footer or a table. */
const MIN_SECTION_GAP_LINES = 1.2;
const MIN_SIDE_TABLE_ROW_COUNT = 5;
/** Vertically centred rows beside cells of two or more lines have at most 0.5. */
const MIN_ROWS_PER_PROSE_LINE = 0.6;
const MIN_PROSE_SHARE = 0.75;
const BASELINE_TOLERANCE_LINES = 0.15;
/** Only a wrapped line starts with a lowercase letter; a script without case gives no evidence against it. */
const MID_SENTENCE_START = /^[\p{Ll}\p{Lo}]/u;

interface ColumnBand {
	startIndex: number;
	left: Segment[];
	right: Segment[];
}

function isProse(segment: Segment): boolean {
	const isLabel = segment.text.endsWith(":") && !MID_SENTENCE_START.test(segment.text);
	return !isLabel && getWidth(segment) >= MIN_PROSE_WIDTH_EM * segment.emWidth;
}

/** Returns an x left of every left edge that several prose lines share, halfway to the prose before it. */
function findGutterCandidates(segments: readonly Segment[]): number[] {
	const proseLines = sortLeftToRight(segments.filter(isProse));
	return splitBetween(proseLines, (previous, next) => next.left - previous.left > next.emWidth)
		.filter((group) => group.length >= MIN_PROSE_LINE_COUNT)
		.flatMap(([{ left }]) => {
			const rightEdges = proseLines.map((line) => line.right).filter((right) => right < left);
			return rightEdges.length >= MIN_PROSE_LINE_COUNT ? [(Math.max(...rightEdges) + left) / 2] : [];
		});
}

function hasWrappedProse(segments: readonly Segment[]): boolean {
	const proseLines = segments.filter(isProse);
	return proseLines.length >= MIN_PROSE_LINE_COUNT && proseLines.some((line) => MID_SENTENCE_START.test(line.text));
}

/** Short segments between two columns of prose are a third column, which makes all three a table. */
function hasCellsInGutter(left: readonly Segment[], right: readonly Segment[]): boolean {
	const gutter = { left: mergeBounds(left.filter(isProse)).right, right: mergeBounds(right.filter(isProse)).left };
	return (
		[...left, ...right].filter((segment) => containsRange(gutter, segment) && getWidth(segment) > getHeight(segment))
			.length > 1
	);
}

/** right may hold several more columns, so only left is measured against its own width. */
function areTextColumns(left: readonly Segment[], right: readonly Segment[]): boolean {
	if (!hasWrappedProse(left) || !hasWrappedProse(right) || hasCellsInGutter(left, right)) return false;
	const leftBounds = mergeBounds(left);
	const rightBounds = mergeBounds(right);
	const fullLines = left.filter(
		(segment) => isProse(segment) && getWidth(segment) >= FULL_LINE_WIDTH_RATIO * getWidth(leftBounds),
	);
	return (
		leftBounds.top < rightBounds.bottom &&
		rightBounds.top < leftBounds.bottom &&
		fullLines.length >= MIN_PROSE_LINE_COUNT &&
		sumNumbers(fullLines.map(getWidth)) >= MIN_FULL_LINE_SHARE * sumNumbers(left.map(getWidth)) &&
		right.every((segment) => getWidth(leftBounds) >= MIN_COLUMN_WIDTH_RATIO * getWidth(segment))
	);
}

/** Running text beside a table has its own baselines, whereas a column of long cells shares those of its rows. */
function isProseBesideTable(prose: readonly Segment[], table: readonly Segment[]): boolean {
	const proseLines = prose.filter(isProse);
	if (proseLines.filter(({ text }) => MID_SENTENCE_START.test(text)).length < MIN_SIDE_TABLE_ROW_COUNT) return false;
	const rows = groupLines(table).filter((line) => line.segments.length > 1);
	const sharedRows = rows.filter((row) =>
		prose.some((segment) => Math.abs(getPitch(segment, row)) <= BASELINE_TOLERANCE_LINES * getHeight(row)),
	);
	return (
		rows.length >= Math.max(MIN_SIDE_TABLE_ROW_COUNT, MIN_ROWS_PER_PROSE_LINE * proseLines.length) &&
		proseLines.length >= MIN_PROSE_SHARE * prose.length &&
		sharedRows.length < rows.length / 2
	);
}

/** Matches a running head or a footer, and a table whose rows continue on the other side of the gutter. */
function isFullWidthSection(section: readonly Segment[], gutterX: number, isOutermost: boolean): boolean {
	if (hasWrappedProse(section)) return false;
	const lines = groupLines(section);
	const crossingLines = lines.filter((line) => line.left < gutterX && line.right > gutterX);
	return (isOutermost && lines.length === 1) || 2 * crossingLines.length > lines.length;
}

function trimFullWidthSections(band: readonly Segment[], gutterX: number): Segment[] {
	const sections = splitBetween(
		band,
		(previous, next) => next.top - previous.bottom > MIN_SECTION_GAP_LINES * getHeight(next),
	);
	const fullWidthFlags = sections.map((section, index) =>
		isFullWidthSection(section, gutterX, index === 0 || index === sections.length - 1),
	);
	return sections.slice(fullWidthFlags.indexOf(false), fullWidthFlags.lastIndexOf(false) + 1).flat();
}

/** Returns the runs of consecutive segments that gutterX divides into text columns. */
function findColumnBands(segments: readonly Segment[], gutterX: number): ColumnBand[] {
	const crossesGutter = (segment: Segment): boolean => segment.left < gutterX && segment.right > gutterX;
	return splitBetween(segments, (previous, next) => crossesGutter(previous) || crossesGutter(next))
		.filter((run) => run.length >= 2 * MIN_PROSE_LINE_COUNT)
		.map((run) => trimFullWidthSections(run, gutterX))
		.map((run) => ({
			startIndex: segments.indexOf(run[0]),
			left: run.filter((segment) => segment.left < gutterX),
			right: run.filter((segment) => segment.left >= gutterX),
		}))
		.filter(
			({ left, right }) =>
				areTextColumns(left, right) || isProseBesideTable(left, right) || isProseBesideTable(right, left),
		);
}

function splitSortedSegments(segments: Segment[]): Segment[][] {
	const bands = findGutterCandidates(segments).flatMap((gutterX) => findColumnBands(segments, gutterX));
	if (bands.length === 0) return segments.length > 0 ? [segments] : [];
	const { startIndex, left, right } = findMaximum(bands, (band) => band.left.length + band.right.length);
	return [segments.slice(0, startIndex), left, right, segments.slice(startIndex + left.length + right.length)].flatMap(
		splitSortedSegments,
	);
}

/** Splits a page into single-column regions in reading order, by recursive cuts along gutters between prose. */
export function splitTextColumns(segments: readonly Segment[]): Segment[][] {
	return splitSortedSegments(sortTopToBottom(segments));
}
