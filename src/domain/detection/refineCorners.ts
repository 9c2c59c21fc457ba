"worklet";

import type { Corners, Point } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { getMedian } from "@/lib/math";
import { connectPoints, getSignedDistance, intersectLines, type Line, projectOntoLine } from "./lineGeometry";
import { getSides, isConvexAndClockwise } from "./quadrilateral";
import { traceSide } from "./traceSide";

/** Paper curls, so a corner is located from only this fraction of each adjacent side. */
const CORNER_FIT_FRACTION = 0.4;
const MAX_CORNER_SHIFT_FRACTION = 0.04;

/** Fits a line to points, which lie along side, with the Theil-Sen estimator. It ignores a finger or a rounded corner. */
function fitRobustLine(side: Line, points: Point[]): Line {
	const positions = points.map((point) => projectOntoLine(side, point));
	const offsets = points.map((point) => getSignedDistance(side, point));
	const slopes: number[] = [];
	for (let end = 1; end < points.length; end++) {
		for (let start = 0; start < end; start++) {
			slopes.push((offsets[end] - offsets[start]) / (positions[end] - positions[start]));
		}
	}
	const slope = getMedian(slopes);
	const intercept = getMedian(offsets.map((offset, index) => offset - slope * positions[index]));
	const x = side.x - side.directionY * intercept;
	const y = side.y + side.directionX * intercept;
	return connectPoints(
		{ x, y },
		{ x: x + side.directionX - side.directionY * slope, y: y + side.directionY + side.directionX * slope },
	);
}

/** Moves corners, in pixels of image, to the intersections of the edges nearest to their sides. */
export function refineCorners(image: RgbaImage, corners: Corners): Corners {
	const sides = getSides(corners);
	const traces = sides.map((side) => traceSide(image, side));
	const pointCount = Math.round(CORNER_FIT_FRACTION * traces[0].length);
	const maxShift = MAX_CORNER_SHIFT_FRACTION * Math.max(image.width, image.height);
	const refinedCorners = corners.map((corner, index) => {
		const previousIndex = (index + 3) % 4;
		const refinedCorner = intersectLines(
			fitRobustLine(sides[previousIndex], traces[previousIndex].slice(-pointCount)),
			fitRobustLine(sides[index], traces[index].slice(0, pointCount)),
		);
		return connectPoints(corner, refinedCorner).length <= maxShift ? refinedCorner : corner;
	}) as Corners;
	return isConvexAndClockwise(refinedCorners) ? refinedCorners : corners;
}
