"worklet";

import type { Point } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { createIndexes } from "@/lib/math";
import { getPointOnLine, type Line, type Side } from "./lineGeometry";

const STATION_COUNT = 32;
const TRACE_RADIUS_FRACTION = 0.02;
/** The distance between the two pixels whose difference is the edge response. */
const STEP_RADIUS_FRACTION = 0.0015;
const HALF_RESPONSE_LEVELS = 60;
/** Subtracted from the response at the full search radius, so that the nearer of two edges is chosen. */
const DISTANCE_PENALTY = 0.6;
/** Subtracted for each pixel by which the offset changes between two stations. */
const BEND_PENALTY = 0.04;
const MAX_BEND_PIXELS = 2;

/** Returns the edge response, at most 1, at each position from -radius to radius on normal. */
function measureResponses({ width, height, pixels }: RgbaImage, normal: Line, radius: number): Float32Array {
	const stepRadius = Math.ceil(STEP_RADIUS_FRACTION * Math.max(width, height));
	// A side that is out of view has no edge, and must not move to the text beside it.
	const isInView = normal.x > 0 && normal.y > 0 && normal.x < width - 1 && normal.y < height - 1;
	const byteOffsets: number[] = [];
	for (let position = -radius - stepRadius; position <= radius + stepRadius; position++) {
		const x = normal.x + normal.directionX * position + 0.5;
		const y = normal.y + normal.directionY * position + 0.5;
		byteOffsets.push(isInView && x >= 0 && y >= 0 && x < width && y < height ? 4 * ((y | 0) * width + (x | 0)) : -1);
	}
	const { abs } = Math;
	const responses = new Float32Array(2 * radius + 1);
	for (let index = 0; index < responses.length; index++) {
		let difference = 0;
		for (let step = 1; step <= stepRadius; step++) {
			const outer = byteOffsets[index + stepRadius - step];
			const inner = byteOffsets[index + stepRadius + step];
			if (outer < 0 || inner < 0) continue;
			for (let channel = 0; channel < 3; channel++) {
				difference += abs(pixels[inner + channel] - pixels[outer + channel]) / stepRadius;
			}
		}
		responses[index] =
			difference / (difference + HALF_RESPONSE_LEVELS) - (DISTANCE_PENALTY * abs(index - radius)) / radius;
	}
	return responses;
}

/** Returns one index for each row of responses: the smooth path with the highest sum, by the Viterbi algorithm. */
function findBestPath(responses: Float32Array[]): number[] {
	let scores = new Float32Array(responses[0].length);
	const predecessorRows: Uint8Array[] = [];
	for (const row of responses) {
		const nextScores = new Float32Array(row.length).fill(-Infinity);
		const predecessors = new Uint8Array(row.length);
		for (let bend = -MAX_BEND_PIXELS; bend <= MAX_BEND_PIXELS; bend++) {
			const penalty = BEND_PENALTY * Math.abs(bend);
			for (let index = Math.max(0, -bend), end = row.length - Math.max(0, bend); index < end; index++) {
				const score = scores[index + bend] + row[index] - penalty;
				if (score <= nextScores[index]) continue;
				nextScores[index] = score;
				predecessors[index] = index + bend;
			}
		}
		scores = nextScores;
		predecessorRows.push(predecessors);
	}
	const path = [scores.indexOf(Math.max(...scores))];
	for (let rowIndex = responses.length - 1; rowIndex > 0; rowIndex--) path.unshift(predecessorRows[rowIndex][path[0]]);
	return path;
}

/** Returns evenly spaced points of the edge near side, which may be curved. */
export function traceSide(image: RgbaImage, side: Side): Point[] {
	const radius = Math.ceil(TRACE_RADIUS_FRACTION * Math.max(image.width, image.height));
	const normals = createIndexes(STATION_COUNT).map((index) => ({
		...getPointOnLine(side, (side.length * (index + 1)) / (STATION_COUNT + 1)),
		directionX: -side.directionY,
		directionY: side.directionX,
	}));
	const path = findBestPath(normals.map((normal) => measureResponses(image, normal, radius)));
	return normals.map((normal, index) => getPointOnLine(normal, path[index] - radius));
}
