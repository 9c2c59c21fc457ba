"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import { type EdgeSegment, findEdgeSegments } from "./findEdgeSegments";
import type { EdgeMap } from "./findEdges";
import {
	addMoments,
	fitLine,
	getSignedDistance,
	type Line,
	type Moments,
	projectOntoLine,
	type Side,
} from "./lineGeometry";
import { measureSalience } from "./measureSalience";

type SegmentGroup = { line: Line; moments: Moments; salience: number };

const SEGMENT_COUNT_PER_LINE = 14;
const MAX_MERGE_DISTANCE_PIXELS = 1.5;
/** The merge distance grows by this much for each pixel of extrapolation along the line. */
const MERGE_DISTANCE_SLOPE = 0.01;
const MAX_MERGE_ANGLE_SINE = 0.2;

function findCollinearGroup(groups: SegmentGroup[], segment: EdgeSegment): SegmentGroup | null {
	const { directionX, directionY } = segment.line;
	for (let index = 0; index < groups.length; index++) {
		const { line } = groups[index];
		const sine = line.directionX * directionY - line.directionY * directionX;
		if (sine > MAX_MERGE_ANGLE_SINE || sine < -MAX_MERGE_ANGLE_SINE) continue;
		const centerDistance = Math.abs(getSignedDistance(line, segment.line));
		const position = Math.abs(projectOntoLine(line, segment.line));
		const endDistance = centerDistance + (Math.abs(sine) * segment.length) / 2;
		if (endDistance <= MAX_MERGE_DISTANCE_PIXELS + MERGE_DISTANCE_SLOPE * position) return groups[index];
	}
	return null;
}

/** Merges collinear segments, across occlusions, and returns the maxLineCount most salient lines. */
export function findLines(image: RgbaImage, edges: EdgeMap, hintSides: Side[], maxLineCount: number): Line[] {
	const groups: SegmentGroup[] = [];
	for (const segment of findEdgeSegments(edges).slice(0, maxLineCount * SEGMENT_COUNT_PER_LINE)) {
		const salience = measureSalience(image, edges, segment, hintSides);
		const group = findCollinearGroup(groups, segment);
		if (group) {
			group.moments = addMoments(group.moments, segment.moments);
			group.line = fitLine(group.moments);
			group.salience += salience;
		} else {
			groups.push({ line: segment.line, moments: segment.moments, salience });
		}
	}
	groups.sort((first, second) => second.salience - first.salience);
	return groups.slice(0, maxLineCount).map((group) => group.line);
}
