"worklet";

import type { EdgeMap } from "./findEdges";
import { fitLine, type Line, type Moments } from "./lineGeometry";

/** A straight run of edge pixels, centred on the origin of line. */
export type EdgeSegment = { line: Line; length: number; moments: Moments; meanStrength: number };

const MIN_SEGMENT_PIXEL_COUNT = 5;
const MAX_ORIENTATION_DEVIATION_RADIANS = (18 * Math.PI) / 180;

function createSegment(pixelIndexes: Int32Array, width: number, strengths: Float32Array): EdgeSegment {
	const count = pixelIndexes.length;
	const moments = { count, sumX: 0, sumY: 0, sumXX: 0, sumXY: 0, sumYY: 0 };
	let strengthSum = 0;
	for (let index = 0; index < count; index++) {
		const pixelIndex = pixelIndexes[index];
		const x = pixelIndex % width;
		const y = (pixelIndex - x) / width;
		moments.sumX += x;
		moments.sumY += y;
		moments.sumXX += x * x;
		moments.sumXY += x * y;
		moments.sumYY += y * y;
		strengthSum += strengths[pixelIndex];
	}
	const line = fitLine(moments);
	return { line, length: line.length, moments, meanStrength: strengthSum / count };
}

/** Groups connected edge pixels of similar orientation by region growing. Returns the longest segment first. */
export function findEdgeSegments({ width, strengths, edgeMask, doubleCosines, doubleSines }: EdgeMap): EdgeSegment[] {
	const minAlignment = Math.cos(2 * MAX_ORIENTATION_DEVIATION_RADIANS);
	const neighborStrides = [1, width - 1, width, width + 1, -1, -width - 1, -width, -width + 1];
	const unassignedMask = new Uint8Array(edgeMask);
	const queue = new Int32Array(edgeMask.length);
	const segments: EdgeSegment[] = [];
	for (let seedIndex = 0, pixelCount = edgeMask.length; seedIndex < pixelCount; seedIndex++) {
		if (unassignedMask[seedIndex] === 0) continue;
		unassignedMask[seedIndex] = 0;
		queue[0] = seedIndex;
		let count = 1;
		let cosineSum = doubleCosines[seedIndex];
		let sineSum = doubleSines[seedIndex];
		for (let queueIndex = 0; queueIndex < count; queueIndex++) {
			const index = queue[queueIndex];
			const minDotProduct = minAlignment * Math.sqrt(cosineSum * cosineSum + sineSum * sineSum);
			for (let strideIndex = 0; strideIndex < 8; strideIndex++) {
				const neighborIndex = index + neighborStrides[strideIndex];
				if (unassignedMask[neighborIndex] === 0) continue;
				const cosine = doubleCosines[neighborIndex];
				const sine = doubleSines[neighborIndex];
				if (cosine * cosineSum + sine * sineSum < minDotProduct) continue;
				unassignedMask[neighborIndex] = 0;
				queue[count++] = neighborIndex;
				cosineSum += cosine;
				sineSum += sine;
			}
		}
		if (count >= MIN_SEGMENT_PIXEL_COUNT) segments.push(createSegment(queue.subarray(0, count), width, strengths));
	}
	return segments.sort((first, second) => second.length - first.length);
}
