import type { Corners, Size } from "@/domain/geometry";
import { createHomography } from "./homography";

/** The focal length of a phone's main camera (26 mm equivalent), as a fraction of the image diagonal. */
const TYPICAL_FOCAL_LENGTH = 0.62;
/** The standard deviation of log2(focal length) among cameras. */
const FOCAL_DEVIATION_OCTAVES = 0.35;
const FOCAL_RANGE_OCTAVES = 1.5;
const FOCAL_STEP_OCTAVES = 0.02;
/** The standard deviation of the cosine between the page's axes that inexact corners cause. */
const COSINE_DEVIATION = 0.015;

/**
 * Returns width / height of the rectangle that appears as corners in a photo of photoSize.
 * The pinhole model follows Zhang and He, "Whiteboard scanning and image enhancement". Their focal length is undefined
 * when two edges are parallel, so this searches for the most probable one given a prior for phone cameras.
 */
export function estimateAspectRatio(corners: Corners, photoSize: Size): number {
	const matrix = createHomography(corners);
	const diagonal = Math.hypot(photoSize.width, photoSize.height);
	const getPageAxis = (column: number, focalLength: number): number[] => [
		(matrix[column] - matrix[6 + column] / 2) * photoSize.width,
		(matrix[3 + column] - matrix[6 + column] / 2) * photoSize.height,
		matrix[6 + column] * focalLength,
	];
	let best = { cost: Number.POSITIVE_INFINITY, aspectRatio: 1 };
	for (let octaves = -FOCAL_RANGE_OCTAVES; octaves <= FOCAL_RANGE_OCTAVES; octaves += FOCAL_STEP_OCTAVES) {
		const focalLength = TYPICAL_FOCAL_LENGTH * diagonal * 2 ** octaves;
		const [xAxis, yAxis] = [getPageAxis(0, focalLength), getPageAxis(1, focalLength)];
		const [width, height] = [Math.hypot(...xAxis), Math.hypot(...yAxis)];
		const cosine = (xAxis[0] * yAxis[0] + xAxis[1] * yAxis[1] + xAxis[2] * yAxis[2]) / (width * height);
		const cost = (cosine / COSINE_DEVIATION) ** 2 + (octaves / FOCAL_DEVIATION_OCTAVES) ** 2;
		if (cost < best.cost) best = { cost, aspectRatio: width / height };
	}
	return best.aspectRatio;
}
