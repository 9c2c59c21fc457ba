"worklet";

import type { EdgeMap } from "./findEdges";
import type { Line } from "./lineGeometry";

/** Prefix sums, by position on a line, of the pixels that have a parallel edge. Position 0 is the middle element. */
export type SupportProfile = Float32Array;

const MAX_ORIENTATION_DEVIATION_RADIANS = (15 * Math.PI) / 180;
/** Searched in this order, so that the nearest edge counts. */
const EDGE_OFFSETS_PIXELS = [0, 1, -1, 2, -2];
const FRAME_MARGIN_PIXELS = 1;

export function createSupportProfile(edges: EdgeMap, line: Line): SupportProfile {
	const { width, height, edgeMask, doubleCosines, doubleSines } = edges;
	const { directionX, directionY } = line;
	const radius = Math.ceil(Math.hypot(width, height));
	const profile = new Float32Array(2 * radius + 1);
	const normalCosine = directionY * directionY - directionX * directionX;
	const normalSine = -2 * directionX * directionY;
	const normalStride = Math.abs(directionX) > Math.abs(directionY) ? width : 1;
	const minAlignment = Math.cos(2 * MAX_ORIENTATION_DEVIATION_RADIANS);
	let support = 0;
	for (let position = -radius; position <= radius; position++) {
		const x = (line.x + directionX * position + 0.5) | 0;
		const y = (line.y + directionY * position + 0.5) | 0;
		if (x >= FRAME_MARGIN_PIXELS && y >= FRAME_MARGIN_PIXELS && x < width && y < height) {
			for (let offsetIndex = 0; offsetIndex < EDGE_OFFSETS_PIXELS.length; offsetIndex++) {
				const index = y * width + x + EDGE_OFFSETS_PIXELS[offsetIndex] * normalStride;
				if (edgeMask[index] !== 1) continue;
				if (doubleCosines[index] * normalCosine + doubleSines[index] * normalSine < minAlignment) continue;
				support++;
				break;
			}
		}
		profile[position + radius] = support;
	}
	return profile;
}

/** Returns the support of the line up to position. */
export function getCumulativeSupport(profile: SupportProfile, position: number): number {
	const lastIndex = profile.length - 1;
	const index = (position + lastIndex / 2 + 0.5) | 0;
	return index < 0 ? 0 : profile[Math.min(index, lastIndex)];
}
