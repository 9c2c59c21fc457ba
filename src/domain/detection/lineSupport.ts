"worklet";

import type { EdgeMap } from "./findEdges";
import type { Line } from "./lineGeometry";

/**
 * Prefix sums of a line's support, which is the length that follows a parallel edge, discounted where the edge is weak.
 * The middle element is at position 0.
 */
export type SupportProfile = Float32Array;

const SAMPLE_SPACING_PIXELS = 2;
const MAX_SUPPORT_DEVIATION_RADIANS = (15 * Math.PI) / 180;
const SEARCH_RADIUS_FRACTION = 0.005;
/** An edge of this strength gives half of the full support. */
const HALF_SUPPORT_STRENGTH_LEVELS = 3;

export function createSupportProfile(edges: EdgeMap, line: Line): SupportProfile {
	const { width, height, strengths, edgeMask, doubleCosines, doubleSines } = edges;
	const { directionX, directionY } = line;
	const middleIndex = Math.ceil(Math.hypot(width, height) / SAMPLE_SPACING_PIXELS);
	const profile = new Float32Array(2 * middleIndex + 1);
	const normalCosine = directionY * directionY - directionX * directionX;
	const normalSine = -2 * directionX * directionY;
	const normalStride = Math.abs(directionX) > Math.abs(directionY) ? width : 1;
	const searchStride = Math.ceil(SEARCH_RADIUS_FRACTION * Math.max(width, height)) * normalStride;
	const minAlignment = Math.cos(2 * MAX_SUPPORT_DEVIATION_RADIANS);
	let support = 0;
	for (let sampleIndex = 0; sampleIndex <= 2 * middleIndex; sampleIndex++) {
		const position = (sampleIndex - middleIndex) * SAMPLE_SPACING_PIXELS;
		const x = (line.x + directionX * position + 0.5) | 0;
		const y = (line.y + directionY * position + 0.5) | 0;
		if (x > 0 && y > 0 && x < width && y < height) {
			const centerIndex = y * width + x;
			let strength = 0;
			for (let index = centerIndex - searchStride; index <= centerIndex + searchStride; index += normalStride) {
				if (edgeMask[index] !== 1 || strengths[index] < strength) continue;
				const alignment = doubleCosines[index] * normalCosine + doubleSines[index] * normalSine;
				if (alignment >= minAlignment) strength = strengths[index];
			}
			support += (SAMPLE_SPACING_PIXELS * strength) / (strength + HALF_SUPPORT_STRENGTH_LEVELS);
		}
		profile[sampleIndex] = support;
	}
	return profile;
}

/** Returns the support of the line up to position. */
export function getCumulativeSupport(profile: SupportProfile, position: number): number {
	const lastIndex = profile.length - 1;
	const index = (position / SAMPLE_SPACING_PIXELS + lastIndex / 2) | 0;
	return index < 0 ? 0 : profile[Math.min(index, lastIndex)];
}
