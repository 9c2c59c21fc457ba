"worklet";

import type { Corners, Size } from "@/domain/geometry";
import { connectPoints, getSineBetween, type Side } from "./lineGeometry";

/** Returns the side that starts at each corner. */
export function getSides(corners: Corners): Side[] {
	return corners.map((corner, index) => connectPoints(corner, corners[(index + 1) % 4]));
}

/** Returns the area, which is negative for anticlockwise corners. */
export function getSignedArea([first, second, third, fourth]: Corners): number {
	return ((third.x - first.x) * (fourth.y - second.y) - (third.y - first.y) * (fourth.x - second.x)) / 2;
}

export function isConvexAndClockwise(corners: Corners): boolean {
	return getSides(corners).every((side, index, sides) => getSineBetween(side, sides[(index + 1) % 4]) > 0);
}

/** Returns the squared distance from the centre of frame to the mean corner: 1 at the middle of a side of frame. */
export function getSquaredCenterOffset(corners: Corners, frame: Size): number {
	const offsetX = (corners[0].x + corners[1].x + corners[2].x + corners[3].x) / (2 * frame.width) - 1;
	const offsetY = (corners[0].y + corners[1].y + corners[2].y + corners[3].y) / (2 * frame.height) - 1;
	return offsetX * offsetX + offsetY * offsetY;
}

/** Returns the index of the corner whose side points most nearly to the right. corners must be clockwise. */
export function findTopLeftIndex(corners: Corners): number {
	const directions = getSides(corners).map((side) => side.directionX);
	return directions.indexOf(Math.max(...directions));
}

/** Converts from pixels, whose centres have integer coordinates, to fractions of frame. */
export function normalizeCorners(corners: Corners, frame: Size): Corners {
	return corners.map(({ x, y }) => ({ x: (x + 0.5) / frame.width, y: (y + 0.5) / frame.height })) as Corners;
}

export function denormalizeCorners(corners: Corners, frame: Size): Corners {
	return corners.map(({ x, y }) => ({ x: x * frame.width - 0.5, y: y * frame.height - 0.5 })) as Corners;
}
