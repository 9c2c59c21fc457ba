import { createIndexes, getMedian } from "@/lib/math";
import { containsRange, getWidth, sortLeftToRight } from "./bounds";
import { type ColumnGrid, startsAt } from "./ColumnGrid";
import type { HorizontalRange } from "./LayoutElement";
import type { Line } from "./Line";
import { findMaximum, mapAdjacent, splitBetween } from "./sequences";
import { hasLetter } from "./textPatterns";

/** A gap inside a segment may separate two cells when it is this many times as wide as a space. */
const MIN_CELL_GAP_SPACES = 1.45;
const MIN_SPACE_WIDTH_EM = 0.25;
const MAX_SPACE_WIDTH_EM = 0.6;
/** A gap between segments has weight 1. One narrow gap alone does not make a column. */
const NARROW_GAP_WEIGHT = 0.5;
const MIN_GUTTER_SCORE = 1;
/** A header, a body and a totals row can alternate between the sides of one column; more runs are two columns. */
const MIN_STAGGERED_RUN_COUNT = 5;

/** A stretch of one line. The weight is positive for a gap between cells and negative for text. */
interface Vote extends HorizontalRange {
	weight: number;
}

function estimateSpaceWidth(lines: readonly Line[]): number {
	const emWidth = getMedian(lines.map((line) => line.emWidth));
	const spaces = lines
		.flatMap((line) => mapAdjacent(line.words, (previous, next) => next.left - previous.right))
		.filter((space) => space <= MAX_SPACE_WIDTH_EM * emWidth);
	return Math.max(getMedian(spaces), MIN_SPACE_WIDTH_EM * emWidth);
}

function collectVotes(line: Line, minCellGap: number): Vote[] {
	const votes = mapAdjacent(line.segments, (previous, next) => ({ left: previous.right, right: next.left, weight: 1 }));
	for (const { words } of line.segments) {
		let textLeft = words[0].left;
		words.forEach(({ right }, index) => {
			const next = words[index + 1];
			if (next && next.left - right < minCellGap) return;
			votes.push({ left: textLeft, right, weight: -1 });
			if (!next) return;
			votes.push({ left: right, right: next.left, weight: NARROW_GAP_WEIGHT });
			textLeft = next.left;
		});
	}
	return votes;
}

/** Returns the strips between the ends of votes, each with the total weight of the votes that cover it. */
function sumVotes(edges: readonly { x: number; weightChange: number }[]): Vote[] {
	let weight = 0;
	return mapAdjacent(edges, (edge, nextEdge) => {
		weight += edge.weightChange;
		return { left: edge.x, right: nextEdge.x, weight };
	});
}

/**
 * Finds the fewest gutters that explain the gaps in lines (a greedy hitting set). A gap votes only until a gutter
 * passes through it, so a centred header and the right-aligned numbers below it stay in one column.
 */
function findGutters(votes: readonly Vote[]): HorizontalRange[] {
	let edges = votes
		.flatMap((vote) => [
			{ x: vote.left, weightChange: vote.weight, vote },
			{ x: vote.right, weightChange: -vote.weight, vote },
		])
		.sort((first, second) => first.x - second.x);
	const gutters: HorizontalRange[] = [];
	while (true) {
		const strips = sumVotes(edges).filter((strip) => strip.weight >= MIN_GUTTER_SCORE && getWidth(strip) > 0);
		if (strips.length === 0) return gutters;
		const gutter = findMaximum(strips, (strip) => strip.weight);
		gutters.push(gutter);
		edges = edges.filter(({ vote }) => vote.weight < 0 || !containsRange(vote, gutter));
	}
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
	const minCellGap = MIN_CELL_GAP_SPACES * estimateSpaceWidth(lines);
	const votes = lines.flatMap((line) => collectVotes(line, minCellGap)).filter((vote) => getWidth(vote) > 0);
	const sharedGutters = sortLeftToRight(findGutters(votes));
	const texts = votes.filter((vote) => vote.weight < 0);
	const gutters = sortLeftToRight([...sharedGutters, ...findStaggeredGutters(texts, sharedGutters)]);
	const segments = lines.flatMap((line) => line.segments);
	const columnStarts = gutters
		.map((gutter) => gutter.right)
		.filter(
			(x) => segments.filter((segment) => startsAt(segment, x, segment.emWidth) && hasLetter(segment.text)).length > 1,
		);
	return { gutters, minCellGap, columnStarts };
}
