"worklet";

import type { Point, Size } from "@/domain/geometry";
import type { EdgeMap } from "./findEdges";
import { getIntersectionPosition, getPointOnLine, getSineBetween, type Line } from "./lineGeometry";
import { createSupportProfile, getCumulativeSupport, type SupportProfile } from "./lineSupport";

type Crossing = { lineIndex: number; position: number; cumulativeSupport: number };

/** A line and its intersections with the other lines of the graph. */
export type LineNode = {
	line: Line;
	/** null for a border of the frame, which replaces a side that is out of view. */
	profile: SupportProfile | null;
	/** Indexed by the other line. Defined only where the two lines can form a corner. */
	corners: Point[];
	/** The score of the side between lines i and j is at i * lineCount + j. It is 0 for an implausible side. */
	sideScores: Float32Array;
};

const MIN_CORNER_ANGLE_SINE = 0.7;
const MAX_CORNER_OVERHANG_FRACTION = 0.15;
const MIN_SIDE_LENGTH_FRACTION = 0.08;
const MIN_SIDE_SUPPORT = 0.15;
const FRAME_SUPPORT = 0.4;
/** Favours a page over the smaller rectangles printed on it. */
const SIDE_LENGTH_WEIGHT = 0.3;

function createFrameLines({ width, height }: Size): Line[] {
	return [
		{ x: -0.5, y: -0.5, directionX: 1, directionY: 0 },
		{ x: -0.5, y: -0.5, directionX: 0, directionY: 1 },
		{ x: width - 0.5, y: height - 0.5, directionX: 1, directionY: 0 },
		{ x: width - 0.5, y: height - 0.5, directionX: 0, directionY: 1 },
	];
}

function scoreSides(crossings: Crossing[], lineCount: number, imageSide: number): Float32Array {
	const sideScores = new Float32Array(lineCount * lineCount);
	const minLength = MIN_SIDE_LENGTH_FRACTION * imageSide;
	for (const start of crossings) {
		for (const end of crossings) {
			const length = end.position - start.position;
			if (length < minLength) continue;
			const support = (end.cumulativeSupport - start.cumulativeSupport) / length;
			if (support < MIN_SIDE_SUPPORT) continue;
			const score = support * (1 + (SIDE_LENGTH_WEIGHT * length) / imageSide);
			sideScores[start.lineIndex * lineCount + end.lineIndex] = score;
			sideScores[end.lineIndex * lineCount + start.lineIndex] = score;
		}
	}
	return sideScores;
}

function createLineNode(line: Line, profile: SupportProfile | null, lines: Line[], { width, height }: Size): LineNode {
	const imageSide = Math.max(width, height);
	const overhang = MAX_CORNER_OVERHANG_FRACTION * imageSide;
	const corners = new Array<Point>(lines.length);
	const crossings: Crossing[] = [];
	for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
		if (Math.abs(getSineBetween(line, lines[lineIndex])) < MIN_CORNER_ANGLE_SINE) continue;
		const position = getIntersectionPosition(line, lines[lineIndex]);
		const { x, y } = getPointOnLine(line, position);
		if (x < -overhang || y < -overhang || x > width + overhang || y > height + overhang) continue;
		const cumulativeSupport = profile ? getCumulativeSupport(profile, position) : position * FRAME_SUPPORT;
		corners[lineIndex] = { x, y };
		crossings.push({ lineIndex, position, cumulativeSupport });
	}
	return { line, profile, corners, sideScores: scoreSides(crossings, lines.length, imageSide) };
}

/** Returns a node for each of edgeLines, followed by one for each border of the frame. */
export function createLineGraph(edges: EdgeMap, edgeLines: Line[]): LineNode[] {
	const lines = [...edgeLines, ...createFrameLines(edges)];
	return lines.map((line, index) =>
		createLineNode(line, index < edgeLines.length ? createSupportProfile(edges, line) : null, lines, edges),
	);
}
