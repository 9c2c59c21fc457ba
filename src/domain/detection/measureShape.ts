"worklet";

import type { Corners, Size } from "@/domain/geometry";
import { getSquaredCenterOffset } from "./quadrilateral";
import { saturateValue } from "./saturateValue";

export type ShapeFeatures = {
	centerOffset: number;
	/** The deviation of the corners from right angles in the plane of the page. */
	skew: number;
	/** 0 when the page faces the camera and 1 when it is seen edge-on. */
	tilt: number;
	/** The deviation from typical proportions, on a broad scale. */
	aspectDeviation: number;
	/** The deviation from the proportions of the nearest standard format, on a narrow scale. */
	formatDeviation: number;
};

type Vector = { x: number; y: number; z: number };

const FOCAL_LENGTH_FRACTION = 0.9;
const HALF_SKEW_COSINE = 0.1;
const TYPICAL_ASPECT_RATIO = 1.46;
const HALF_LOG_ASPECT_DEVIATION = 0.3;
/** US Letter, A4 and an ID-1 card. */
const STANDARD_ASPECT_RATIOS = [11 / 8.5, 297 / 210, 85.6 / 54];
const HALF_LOG_FORMAT_DEVIATION = 0.04;

function getDotProduct(first: Vector, second: Vector): number {
	return first.x * second.x + first.y * second.y + first.z * second.z;
}

function getUnitNormal(first: Vector, second: Vector): Vector {
	const x = first.y * second.z - first.z * second.y;
	const y = first.z * second.x - first.x * second.z;
	const z = first.x * second.y - first.y * second.x;
	const length = Math.hypot(x, y, z);
	return { x: x / length, y: y / length, z: z / length };
}

/** Measures the parallelogram that a pinhole camera with a typical focal length would project onto corners. */
export function measureShape(corners: Corners, frame: Size): ShapeFeatures {
	const focalLength = FOCAL_LENGTH_FRACTION * Math.max(frame.width, frame.height);
	const rays = corners.map(({ x, y }) => ({ x: x - frame.width / 2, y: y - frame.height / 2, z: focalLength }));
	const [top, right, bottom, left] = rays.map((ray, index) => getUnitNormal(ray, rays[(index + 1) % 4]));
	// Each axis of the page points to the vanishing point of two opposite sides.
	const xAxis = getUnitNormal(top, bottom);
	const yAxis = getUnitNormal(left, right);
	const pageNormal = getUnitNormal(xAxis, yAxis);
	const [topLeft, topRight, bottomRight] = rays.map((ray) => {
		const depth = getDotProduct(ray, pageNormal);
		return { x: ray.x / depth, y: ray.y / depth, z: ray.z / depth };
	});
	const [width, height] = [topLeft, bottomRight].map(({ x, y, z }) =>
		Math.hypot(x - topRight.x, y - topRight.y, z - topRight.z),
	);
	const aspectRatio = Math.max(width / height, height / width);
	const getLogDeviation = (ratio: number): number => Math.abs(Math.log(aspectRatio / ratio));
	return {
		centerOffset: getSquaredCenterOffset(corners, frame),
		skew: saturateValue(Math.abs(getDotProduct(xAxis, yAxis)), HALF_SKEW_COSINE),
		tilt: 1 - Math.abs(pageNormal.z),
		aspectDeviation: saturateValue(getLogDeviation(TYPICAL_ASPECT_RATIO), HALF_LOG_ASPECT_DEVIATION),
		formatDeviation: saturateValue(Math.min(...STANDARD_ASPECT_RATIOS.map(getLogDeviation)), HALF_LOG_FORMAT_DEVIATION),
	};
}
