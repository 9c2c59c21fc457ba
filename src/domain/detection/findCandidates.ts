"worklet";

import type { Corners, Size } from "@/domain/geometry";
import { getSineBetween } from "./lineGeometry";
import type { LineNode } from "./lineGraph";
import { findTopLeftIndex, getSignedArea, getSquaredCenterOffset, isConvexAndClockwise } from "./quadrilateral";

/** corners run clockwise from the top left, and nodes[i] is the line of the side that starts at corners[i]. */
export type Candidate = { corners: Corners; nodes: LineNode[] };

/** Four lines, each of which crosses the next. */
type Cycle = { lineIndexes: number[]; score: number };

const MAX_OPPOSITE_ANGLE_SINE = 0.7;
const MIN_CYCLE_SCORE = 0.25;
const CENTER_OFFSET_PENALTY = 0.6;
/** Most cycles are dropped as duplicates. */
const CYCLE_COUNT_PER_CANDIDATE = 5;
const MIN_AREA_FRACTION = 0.03;
const MAX_FRAME_SIDE_COUNT = 2;
const DUPLICATE_DISTANCE_FRACTION = 0.012;

function getCycleCorners(graph: LineNode[], lineIndexes: number[]): Corners {
	return lineIndexes.map((lineIndex, index) => graph[lineIndex].corners[lineIndexes[(index + 3) % 4]]) as Corners;
}

/** Returns the cycles in which the lines first and third are opposite and first has the lowest index. */
function findCyclesBetween(graph: LineNode[], first: number, third: number, frame: Size, minScore: number): Cycle[] {
	const lineCount = graph.length;
	const connectors: { lineIndex: number; score: number }[] = [];
	for (let lineIndex = first + 1; lineIndex < lineCount; lineIndex++) {
		const score = graph[lineIndex].sideScores[first * lineCount + third];
		if (score > 0) connectors.push({ lineIndex, score });
	}
	const firstScores = graph[first].sideScores;
	const thirdScores = graph[third].sideScores;
	const cycles: Cycle[] = [];
	for (const second of connectors) {
		for (const fourth of connectors) {
			if (fourth === second) break;
			const firstScore = firstScores[second.lineIndex * lineCount + fourth.lineIndex];
			const thirdScore = thirdScores[second.lineIndex * lineCount + fourth.lineIndex];
			const meanSideScore = (firstScore + second.score + thirdScore + fourth.score) / 4;
			if (firstScore === 0 || thirdScore === 0 || meanSideScore < minScore) continue;
			const lineIndexes = [first, second.lineIndex, third, fourth.lineIndex];
			const centerOffset = getSquaredCenterOffset(getCycleCorners(graph, lineIndexes), frame);
			const score = meanSideScore - CENTER_OFFSET_PENALTY * centerOffset;
			if (score >= minScore) cycles.push({ lineIndexes, score });
		}
	}
	return cycles;
}

function selectBestCycles(cycles: Cycle[], maxCount: number): Cycle[] {
	return cycles.sort((first, second) => second.score - first.score).slice(0, maxCount);
}

function findCycles(graph: LineNode[], frame: Size, maxCount: number): Cycle[] {
	let cycles: Cycle[] = [];
	let minScore = MIN_CYCLE_SCORE;
	for (let third = 1; third < graph.length; third++) {
		for (let first = 0; first < third; first++) {
			if (Math.abs(getSineBetween(graph[first].line, graph[third].line)) > MAX_OPPOSITE_ANGLE_SINE) continue;
			cycles.push(...findCyclesBetween(graph, first, third, frame, minScore));
		}
		// A ruled table has tens of thousands of cycles. Raising minScore avoids building most of them.
		if (cycles.length > 2 * maxCount) {
			cycles = selectBestCycles(cycles, maxCount);
			minScore = cycles[maxCount - 1].score;
		}
	}
	return selectBestCycles(cycles, maxCount);
}

function createCandidate(graph: LineNode[], { lineIndexes }: Cycle): Candidate {
	const isClockwise = getSignedArea(getCycleCorners(graph, lineIndexes)) > 0;
	const clockwiseIndexes = isClockwise ? lineIndexes : [...lineIndexes].reverse();
	const topLeftIndex = findTopLeftIndex(getCycleCorners(graph, clockwiseIndexes));
	const orderedIndexes = clockwiseIndexes.map((_, index) => clockwiseIndexes[(topLeftIndex + index) % 4]);
	return { corners: getCycleCorners(graph, orderedIndexes), nodes: orderedIndexes.map((index) => graph[index]) };
}

function isPlausiblePage({ corners, nodes }: Candidate, frame: Size): boolean {
	return (
		getSignedArea(corners) >= MIN_AREA_FRACTION * frame.width * frame.height &&
		nodes.filter((node) => !node.profile).length <= MAX_FRAME_SIDE_COUNT &&
		isConvexAndClockwise(corners)
	);
}

function areCornersWithin(first: Corners, second: Corners, maxDistance: number): boolean {
	for (let index = 0; index < 4; index++) {
		const offsetX = first[index].x - second[index].x;
		const offsetY = first[index].y - second[index].y;
		if (offsetX * offsetX + offsetY * offsetY > maxDistance * maxDistance) return false;
	}
	return true;
}

/** Returns up to maxCount distinct quadrilaterals whose sides have the most edge support. */
export function findCandidates(graph: LineNode[], frame: Size, maxCount: number): Candidate[] {
	const duplicateDistance = DUPLICATE_DISTANCE_FRACTION * Math.max(frame.width, frame.height);
	const candidates: Candidate[] = [];
	for (const cycle of findCycles(graph, frame, maxCount * CYCLE_COUNT_PER_CANDIDATE)) {
		const candidate = createCandidate(graph, cycle);
		if (candidates.some(({ corners }) => areCornersWithin(corners, candidate.corners, duplicateDistance))) continue;
		if (isPlausiblePage(candidate, frame)) candidates.push(candidate);
		if (candidates.length === maxCount) break;
	}
	return candidates;
}
