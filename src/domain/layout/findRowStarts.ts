import { createIndexes, getMedian } from "@/lib/math";
import { findMaximum, mapAdjacent } from "@/lib/sequences";
import { getCenterX, getHeight, getPitch, getWidth } from "./bounds";
import { type CellLine, groupByColumn } from "./CellLine";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { startsWithLowercase } from "./textPatterns";

const MAX_WRAP_PITCH_LINES = 1.9;
/** These two apply when no cell of the table is known to wrap. */
const DEFAULT_WRAP_PITCH_LINES = 1.2;
const DEFAULT_MAX_WRAP_PITCH_LINES = 1.5;
/** Lines closer than this fraction of the smallest known row pitch belong to one cell. */
const WRAP_TO_ROW_PITCH_RATIO = 0.88;
/** How far a pitch may exceed the wrap pitch. A PDF's exact boxes reveal even the thickness of a rule. */
const EXACT_PITCH_TOLERANCE = 0.025;
const NOISY_PITCH_TOLERANCE = 0.2;
/** A space and the cell's padding. */
const WRAP_MARGIN_EM = 0.6;
/** Favours top-aligned cells when the spacing does not show where a row starts. */
const TOP_ALIGNMENT_BONUS_LINES = 0.1;
const CONTINUATION_PENALTY_LINES = 0.5;
const MAX_WORD_LIST_EXCEPTION_SHARE = 0.2;
/** Of all lines of a number column, its header included. A column of text can wrap just before a number. */
const MIN_NUMBER_SHARE = 0.15;
const MAX_HEADER_LINE_COUNT = 7;
const MIN_TITLE_PITCH_RATIO = 1.1;
const YEAR = /^(19|20)\d\d([/-]\d+)?$/;
const MIN_INDENT_EM = 0.3;
const UNFINISHED_ENDING = /.[,&/(–-]$/;

/** Two consecutive cell lines of one column. */
interface StackedPair {
	upper: CellLine;
	lower: CellLine;
	pitch: number;
	isDistant: boolean;
	/** The first word of lower would have fitted after upper, so the text did not wrap. */
	fitsInColumn: boolean;
	/** lower is a value in a column of numbers, which never wrap. */
	startsNumber: boolean;
	/** Case or punctuation shows that lower continues the text of upper. */
	continuesText: boolean;
}

/** Returns false for a column of lowercase one-line cells, such as a word list. */
function usesSentenceCase(column: readonly CellLine[], lines: readonly Line[]): boolean {
	const maxCellCount = Math.max(...lines.map((line) => line.segments.length));
	const partialLineCount = lines.filter((line) => line.segments.length < maxCellCount).length;
	const capitalizedCount = column.slice(1).filter((cellLine) => !startsWithLowercase(cellLine.text)).length;
	return Math.max(partialLineCount, capitalizedCount) > MAX_WORD_LIST_EXCEPTION_SHARE * lines.length;
}

function collectPairs(column: readonly CellLine[], columnWidth: number, lines: readonly Line[]): StackedPair[] {
	const isCaseSignificant = usesSentenceCase(column, lines);
	const body = column.slice(column.findIndex((cellLine) => cellLine.isNumber));
	const numberCount = body.filter((cellLine) => cellLine.isNumber).length;
	const isNumberColumn = 2 * numberCount > body.length && numberCount >= MIN_NUMBER_SHARE * column.length;
	return mapAdjacent(column, (upper, lower): StackedPair => {
		const pitch = getPitch(upper, lower);
		const isDistant = pitch > MAX_WRAP_PITCH_LINES * Math.max(getHeight(upper), getHeight(lower));
		const fitsInColumn = getWidth(upper) + getWidth(lower.words[0]) + WRAP_MARGIN_EM * upper.emWidth < columnWidth;
		const isUnfinished = !upper.isNumber && UNFINISHED_ENDING.test(upper.text.slice(-2));
		const hasFewerCells = lines[lower.lineIndex].segments.length < Math.max(2, lines[upper.lineIndex].segments.length);
		const startsNumber = lower.isNumber && (upper.isNumber || (isNumberColumn && !isUnfinished));
		const continuesText =
			!isDistant &&
			!startsNumber &&
			(isUnfinished ||
				lower.text.startsWith("(") ||
				(startsWithLowercase(lower.text) &&
					lower.text !== upper.text &&
					(hasFewerCells || (isCaseSignificant && !fitsInColumn))));
		return { upper, lower, pitch, isDistant, fitsInColumn, startsNumber, continuesText };
	}).filter(({ upper, lower }) => upper.lineIndex < lower.lineIndex);
}

/** Returns the pitches across row boundaries. If every row wraps, these are the largest between two numbers. */
function listRowPitches(pairs: readonly StackedPair[], lines: readonly Line[]): number[] {
	const lineRuns = pairs
		.filter((pair) => pair.startsNumber && pair.upper.isNumber)
		.map(({ upper, lower, pitch }) => ({ pitch, run: lines.slice(upper.lineIndex, lower.lineIndex + 1) }));
	const adjacentPitches = lineRuns.filter(({ run }) => run.length === 2).map(({ pitch }) => pitch);
	return adjacentPitches.length > 0
		? adjacentPitches
		: lineRuns.map(({ run }) => Math.max(...mapAdjacent(run, getPitch)));
}

/** A pair is certainly wrapped below tightPitch, usually has wrapPitch if it is, and certainly is not above loosePitch. */
function measureSpacing(
	pairs: readonly StackedPair[],
	lines: readonly Line[],
): { tightPitch: number; wrapPitch: number; loosePitch: number } {
	const numberPairs = pairs.filter((pair) => pair.startsNumber && pair.lower.lineIndex === pair.upper.lineIndex + 1);
	const rowPitches = listRowPitches(pairs, lines);
	const medianRowPitch = getMedian(rowPitches);
	const tightPitch = WRAP_TO_ROW_PITCH_RATIO * getMedian(rowPitches.filter((pitch) => pitch <= medianRowPitch));
	const numberLineIndexes = new Set(numberPairs.map((pair) => pair.lower.lineIndex));
	const wrapPitches = pairs
		.filter((pair) => !numberLineIndexes.has(pair.lower.lineIndex) && !pair.isDistant)
		.filter((pair) => pair.pitch < tightPitch || pair.continuesText)
		.map((pair) => pair.pitch);
	if (wrapPitches.length === 0) {
		const lineHeight = getMedian(pairs.map((pair) => getHeight(pair.lower)));
		return {
			tightPitch,
			wrapPitch: DEFAULT_WRAP_PITCH_LINES * lineHeight,
			loosePitch: DEFAULT_MAX_WRAP_PITCH_LINES * lineHeight,
		};
	}
	const wrapPitch = getMedian(wrapPitches);
	const isExact =
		wrapPitches.length > 2 &&
		getMedian(wrapPitches.map((pitch) => Math.abs(pitch / wrapPitch - 1))) < EXACT_PITCH_TOLERANCE / 4;
	return {
		tightPitch,
		wrapPitch,
		loosePitch: wrapPitch * (1 + (isExact ? EXACT_PITCH_TOLERANCE : NOISY_PITCH_TOLERANCE)),
	};
}

/** Returns the index of the first line of values, or -1 if the table does not start with a header above numbers. */
function findBodyStart(pairs: readonly StackedPair[], lines: readonly Line[]): number {
	const endsHeaderWithYear = ({ upper, lower }: StackedPair): boolean =>
		!upper.isNumber && lower.firstColumn > 0 && YEAR.test(lower.text);
	return lines.slice(0, MAX_HEADER_LINE_COUNT + 1).findIndex((_, lineIndex) => {
		const linePairs = pairs.filter((pair) => pair.lower.lineIndex === lineIndex);
		const numberCount = linePairs.filter((pair) => pair.startsNumber && !endsHeaderWithYear(pair)).length;
		return numberCount > 0 && numberCount >= linePairs.filter((pair) => pair.continuesText).length;
	});
}

/** Matches a line with only a first cell, which either has extra space above it or indents the next row. */
function isSectionTitle({ upper, lower, pitch }: StackedPair, lines: readonly Line[], wrapPitch: number): boolean {
	const nextLine = lines[lower.lineIndex + 1];
	if (lower.firstColumn > 0 || lines[lower.lineIndex].segments.length > 1 || !nextLine) return false;
	const minIndent = MIN_INDENT_EM * lower.emWidth;
	const isCentered = Math.abs(getCenterX(upper) - getCenterX(lower)) < Math.abs(upper.left - lower.left) / 2;
	const indentsNextRow = !isCentered && lower.left < upper.left + minIndent && nextLine.left > lower.left + minIndent;
	return indentsNextRow || pitch > MIN_TITLE_PITCH_RATIO * wrapPitch;
}

/** Returns the pairs whose two lines are in different rows. The rules run from the strongest evidence to the weakest. */
function findSeparatedPairs(pairs: readonly StackedPair[], lines: readonly Line[]): StackedPair[] {
	const { tightPitch, wrapPitch, loosePitch } = measureSpacing(pairs, lines);
	const bodyStartIndex = findBodyStart(pairs, lines);
	const continuedLineIndexes = new Set(pairs.filter((pair) => pair.continuesText).map((pair) => pair.lower.lineIndex));
	return pairs.filter((pair) => {
		const { upper, lower, pitch } = pair;
		const isInHeader = lower.lineIndex < bodyStartIndex && lines[lower.lineIndex].segments.length > 1;
		if (pair.isDistant || (pair.startsNumber && !isInHeader)) return true;
		if (pair.continuesText) return false;
		if (upper.lastColumn !== lower.lastColumn || upper.text.endsWith(":")) return true;
		if (pitch < tightPitch) return false;
		if (Math.min(pitch, lower.top - upper.top) > loosePitch) return true;
		if (isInHeader || continuedLineIndexes.has(lower.lineIndex)) return false;
		if (isSectionTitle(pair, lines, wrapPitch)) return true;
		const cellCount = lines[lower.lineIndex].segments.length;
		return pair.fitsInColumn || (lower.firstColumn === 0 && cellCount > 1);
	});
}

/** Returns the indexes of the lines that start a table row, apart from line 0. Other lines continue wrapped cells. */
export function findRowStarts(
	lines: readonly Line[],
	cellLines: readonly CellLine[],
	columns: readonly HorizontalRange[],
): Set<number> {
	const pairs = groupByColumn(cellLines, columns.length).flatMap((column, index) =>
		collectPairs(column, getWidth(columns[index]), lines),
	);
	const getLineDistance = ({ upper, lower }: StackedPair): number => lower.lineIndex - upper.lineIndex;
	// A line with nothing above it in any of its columns, such as a section title below an empty corner cell, is in no pair.
	const pairedLineIndexes = new Set(pairs.map((pair) => pair.lower.lineIndex));
	const rowStarts = new Set(
		createIndexes(lines.length).filter(
			(index) =>
				index > 0 &&
				!pairedLineIndexes.has(index) &&
				getPitch(lines[index - 1], lines[index]) > DEFAULT_MAX_WRAP_PITCH_LINES * getHeight(lines[index]),
		),
	);
	for (const pair of findSeparatedPairs(pairs, lines).sort(
		(first, second) => getLineDistance(first) - getLineDistance(second),
	)) {
		const candidates = createIndexes(getLineDistance(pair)).map((offset) => pair.lower.lineIndex - offset);
		if (candidates.some((index) => rowStarts.has(index))) continue;
		const scoreRowStart = (index: number): number => {
			const isContinuation = pairs.some((other) => other.lower.lineIndex === index && other.continuesText);
			return (
				getPitch(lines[index - 1], lines[index]) / getHeight(pair.lower) +
				(index === pair.lower.lineIndex ? TOP_ALIGNMENT_BONUS_LINES : 0) -
				(isContinuation ? CONTINUATION_PENALTY_LINES : 0)
			);
		};
		rowStarts.add(findMaximum(candidates, scoreRowStart));
	}
	return rowStarts;
}
