"worklet";

import type { EdgeMap } from "./findEdges";
import { findSegments, type Segment } from "./findSegments";
import { addMoments, fitLine, type Line, type Moments } from "./lineGeometry";

type SegmentGroup = { line: Line; moments: Moments; salience: number };

const SEGMENT_COUNT_PER_LINE = 10;
const MAX_MERGE_DISTANCE_PIXELS = 1.5;
/** The merge distance grows by this much for each pixel of extrapolation along the line. */
const MERGE_DISTANCE_SLOPE = 0.01;
const MAX_MERGE_ANGLE_SINE = 0.12;
const FLANK_DISTANCES_PIXELS = [3, 5, 7];
const FLANK_SAMPLE_SPACING_PIXELS = 5;
const NOISE_STRENGTH_LEVELS = 2;
const FLANK_STRENGTH_WEIGHT = 3;

/** Returns the mean gradient strength beside segment. sign, 1 or -1, selects the side. */
function measureFlankStrength({ width, strengths }: EdgeMap, { line, length }: Segment, sign: number): number {
	const { x, y, directionX, directionY } = line;
	let strengthSum = 0;
	let sampleCount = 0;
	for (const distance of FLANK_DISTANCES_PIXELS) {
		const originX = x - directionY * distance * sign + 0.5;
		const originY = y + directionX * distance * sign + 0.5;
		for (let position = -length / 2; position < length / 2; position += FLANK_SAMPLE_SPACING_PIXELS) {
			const index = ((originY + directionY * position) | 0) * width + ((originX + directionX * position) | 0);
			strengthSum += strengths[index] ?? 0;
			sampleCount++;
		}
	}
	return strengthSum / sampleCount;
}

/** A page's side has a blank margin next to it, whereas a text line or a texture has gradients on both flanks. */
function measureSalience(edges: EdgeMap, segment: Segment): number {
	const flankStrength = Math.min(measureFlankStrength(edges, segment, 1), measureFlankStrength(edges, segment, -1));
	const clutterStrength = FLANK_STRENGTH_WEIGHT * (flankStrength + NOISE_STRENGTH_LEVELS);
	return (segment.length * segment.meanStrength) / (segment.meanStrength + clutterStrength);
}

function findCollinearGroup(groups: SegmentGroup[], segment: Segment): SegmentGroup | null {
	const { x, y, directionX, directionY } = segment.line;
	for (let index = 0; index < groups.length; index++) {
		const { line } = groups[index];
		const sine = line.directionX * directionY - line.directionY * directionX;
		if (sine > MAX_MERGE_ANGLE_SINE || sine < -MAX_MERGE_ANGLE_SINE) continue;
		const centerDistance = Math.abs((y - line.y) * line.directionX - (x - line.x) * line.directionY);
		const position = Math.abs((x - line.x) * line.directionX + (y - line.y) * line.directionY);
		const endDistance = centerDistance + (Math.abs(sine) * segment.length) / 2;
		if (endDistance <= MAX_MERGE_DISTANCE_PIXELS + MERGE_DISTANCE_SLOPE * position) return groups[index];
	}
	return null;
}

/** Merges collinear segments, across occlusions, and returns the maxLineCount most salient lines. */
export function findLines(edges: EdgeMap, maxLineCount: number): Line[] {
	const groups: SegmentGroup[] = [];
	for (const segment of findSegments(edges).slice(0, maxLineCount * SEGMENT_COUNT_PER_LINE)) {
		const salience = measureSalience(edges, segment);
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
