import { createIndexes, getMedian } from "@/lib/math";
import { mapAdjacent, splitBetween } from "@/lib/sequences";
import { getWidth, sortLeftToRight } from "./bounds";
import { type ColumnGrid, isExactSpace, measureWordGap, startsAt } from "./ColumnGrid";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { hasLetter, isNumeric, startsWithLowercase } from "./textPatterns";
import type { Word } from "./Word";

/** A gap may separate two cells when it exceeds a space by this ratio, plus a multiple of the spaces' deviation. */
const MIN_CELL_GAP_SPACES = 1.13;
const CELL_GAP_DEVIATION_COUNT = 3;
const MIN_SPACE_WIDTH_LINES = 0.17;
const MONOSPACE_WIDTH_LINES = 0.5;
/** A gap between segments has weight 1. One narrow gap alone does not make a column. */
const NARROW_GAP_WEIGHT = 0.5;
/** Other text has weight -1. A header often covers a gutter, but a number seldom does. */
const NUMBER_WEIGHT = -2;
const MIN_GUTTER_SCORE = 1;
/** A header, a body and a totals row can alternate between the sides of one column; more runs are two columns. */
const MIN_STAGGERED_RUN_COUNT = 5;

/** A stretch of one line. The weight is positive for a gap between cells and negative for text. */
interface Vote extends HorizontalRange {
	weight: number;
}

interface VoteEdge {
	x: number;
	weightChange: number;
	vote: Vote;
}

/** Cells seldom start in lowercase, so the gaps before lowercase words are the best sample of spaces. */
function measureSpaces(lines: readonly Line[]): Pick<ColumnGrid, "spaceWidth" | "minCellGap"> {
	const gaps = lines
		.flatMap((line) => line.segments)
		.flatMap(({ words }) =>
			mapAdjacent(words, (previous, next) => ({ width: measureWordGap(previous, next), text: next.text })),
		);
	const lowercaseGaps = gaps.filter((gap) => startsWithLowercase(gap.text));
	const widths = (lowercaseGaps.length > 0 ? lowercaseGaps : gaps).map((gap) => gap.width);
	const spaceWidth = widths.length > 0 ? Math.max(getMedian(widths), MIN_SPACE_WIDTH_LINES) : MONOSPACE_WIDTH_LINES;
	const deviation = getMedian(widths.map((width) => Math.abs(width - spaceWidth)));
	return { spaceWidth, minCellGap: MIN_CELL_GAP_SPACES * spaceWidth + CELL_GAP_DEVIATION_COUNT * deviation };
}

function collectVotes(line: Line, isNarrowGap: (previous: Word, next: Word) => boolean): Vote[] {
	const getGaps = (ranges: readonly HorizontalRange[], weight: number): Vote[] =>
		mapAdjacent(ranges, (previous, next) => ({ left: previous.right, right: next.left, weight }));
	const votes = getGaps(line.segments, 1);
	for (const segment of line.segments) {
		const texts = splitBetween(segment.words, isNarrowGap).map((words) => ({
			left: words[0].left,
			right: words[words.length - 1].right,
			weight: words.length === 1 && isNumeric(words[0].text) ? NUMBER_WEIGHT : -1,
		}));
		votes.push(...texts, ...getGaps(texts, NARROW_GAP_WEIGHT));
	}
	return votes;
}

/** Returns the strip with the highest total weight of votes, or undefined when none reaches MIN_GUTTER_SCORE. */
function findBestStrip(edges: readonly VoteEdge[]): HorizontalRange | undefined {
	let bestStrip: HorizontalRange | undefined;
	let bestScore = 0;
	let score = 0;
	for (let index = 0; index + 1 < edges.length; index++) {
		score += edges[index].weightChange;
		if (score <= bestScore || edges[index].x === edges[index + 1].x) continue;
		bestScore = score;
		bestStrip = { left: edges[index].x, right: edges[index + 1].x };
	}
	return bestScore >= MIN_GUTTER_SCORE ? bestStrip : undefined;
}

function sortVoteEdges(votes: readonly Vote[]): VoteEdge[] {
	const leftEdges = votes.map((vote) => ({ x: vote.left, weightChange: vote.weight, vote }));
	const rightEdges = votes.map((vote) => ({ x: vote.right, weightChange: -vote.weight, vote }));
	return leftEdges.concat(rightEdges).sort((first, second) => first.x - second.x);
}

/**
 * Finds the fewest gutters that explain the gaps in lines (a greedy hitting set). A gap votes only until a gutter
 * passes through it, so a centred header and the right-aligned numbers below it stay in one column.
 */
function findGutters(edges: readonly VoteEdge[]): HorizontalRange[] {
	const gutter = findBestStrip(edges);
	if (!gutter) return [];
	const leftEdges = edges.filter(({ vote }) => (vote.weight > 0 ? vote.right : vote.left) <= gutter.left);
	const rightEdges = edges.filter(({ vote }) => (vote.weight > 0 ? vote.left : vote.right) >= gutter.right);
	return [...findGutters(leftEdges), gutter, ...findGutters(rightEdges)];
}

/** Finds gutters between columns that never share a line, as when one is aligned to the top and one to the bottom. */
function findStaggeredGutters(texts: readonly Vote[], gutters: readonly HorizontalRange[]): HorizontalRange[] {
	return createIndexes(gutters.length + 1).flatMap((columnIndex) => {
		const columnLeft = gutters[columnIndex - 1]?.left ?? -Infinity;
		const columnRight = gutters[columnIndex]?.right ?? Infinity;
		const column = texts.filter((text) => text.left >= columnLeft && text.right <= columnRight);
		const firstEnd = Math.min(...column.map((text) => text.right));
		const isOnRight = (text: Vote): boolean => text.left > firstEnd;
		const runs = splitBetween(column, (previous, next) => isOnRight(previous) !== isOnRight(next));
		if (runs.length < MIN_STAGGERED_RUN_COUNT) return [];
		const left = Math.max(...column.filter((text) => !isOnRight(text)).map((text) => text.right));
		const right = Math.min(...column.filter(isOnRight).map((text) => text.left));
		return left < right ? [{ left, right }] : [];
	});
}

export function findColumnGrid(lines: readonly Line[]): ColumnGrid {
	const { spaceWidth, minCellGap } = measureSpaces(lines);
	const textSegments = lines.flatMap((line) => line.segments).filter((segment) => hasLetter(segment.text));
	const isColumnStart = (x: number): boolean =>
		textSegments.filter((segment) => startsAt(segment, x, segment.emWidth)).length > 1;
	const isNarrowGap = (previous: Word, next: Word): boolean => {
		// The spaced dots of leaders line up from row to row.
		if (previous.text === "." || next.text === ".") return false;
		const gapWidth = measureWordGap(previous, next);
		return gapWidth >= minCellGap || (!isExactSpace(gapWidth, spaceWidth) && isColumnStart(next.left));
	};
	const votes = lines.flatMap((line) => collectVotes(line, isNarrowGap)).filter((vote) => getWidth(vote) > 0);
	const sharedGutters = findGutters(sortVoteEdges(votes));
	const texts = votes.filter((vote) => vote.weight < 0);
	const gutters = sortLeftToRight([...sharedGutters, ...findStaggeredGutters(texts, sharedGutters)]);
	return { gutters, spaceWidth, minCellGap, columnStarts: gutters.map((gutter) => gutter.right).filter(isColumnStart) };
}
