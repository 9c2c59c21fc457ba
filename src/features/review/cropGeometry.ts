import { type Corners, FULL_FRAME_CORNERS, type Point, type Rotation, type Size } from "@/domain/geometry";
import { clampNumber } from "@/lib/math";

/** Fractions of the photo's side. */
const MIN_EDGE_LENGTH = 0.05;
/** The sine of 10 degrees. A flatter or sharper corner makes the perspective transform unstable. */
const MIN_CORNER_SINE = 0.17;

export const MAGNIFIER_RADIUS = 52;
/** The distance from the dragged point to the magnifier's centre. It leaves 40 dp for the finger. */
const MAGNIFIER_OFFSET = MAGNIFIER_RADIUS + 40;

/** Returns where the normalized corners of a photo are after the photo is rotated. Each corner keeps its index. */
export function rotateCorners(corners: Corners, rotation: Rotation): Corners {
	return corners.map(({ x, y }) => {
		const pointsByRotation = {
			0: { x, y },
			90: { x: 1 - y, y: x },
			180: { x: 1 - x, y: 1 - y },
			270: { x: y, y: 1 - x },
		};
		return pointsByRotation[rotation];
	}) as Corners;
}

export function isFullFrame(corners: Corners): boolean {
	return corners.every(({ x, y }, index) => x === FULL_FRAME_CORNERS[index].x && y === FULL_FRAME_CORNERS[index].y);
}

export function invertRotation(rotation: Rotation): Rotation {
	return ((360 - rotation) % 360) as Rotation;
}

/** A usable crop is convex and clockwise, and has no degenerate edge. */
function isUsableCrop(corners: Corners): boolean {
	"worklet";
	return corners.every((corner, index) => {
		const previous = corners[(index + 3) % 4];
		const next = corners[(index + 1) % 4];
		const incoming = { x: corner.x - previous.x, y: corner.y - previous.y };
		const outgoing = { x: next.x - corner.x, y: next.y - corner.y };
		const outgoingLength = Math.hypot(outgoing.x, outgoing.y);
		const crossProduct = incoming.x * outgoing.y - incoming.y * outgoing.x;
		const sine = crossProduct / (Math.hypot(incoming.x, incoming.y) * outgoingLength);
		return outgoingLength >= MIN_EDGE_LENGTH && sine >= MIN_CORNER_SINE;
	});
}

/**
 * Moves the corners at cornerIndexes by a normalized offset and keeps each inside the photo.
 * Returns null if the result is not a usable crop.
 */
export function moveCorners(corners: Corners, cornerIndexes: readonly number[], offset: Point): Corners | null {
	"worklet";
	const movedCorners = corners.map((corner, index) =>
		cornerIndexes.includes(index)
			? { x: clampNumber(corner.x + offset.x, 0, 1), y: clampNumber(corner.y + offset.y, 0, 1) }
			: corner,
	) as Corners;
	return isUsableCrop(movedCorners) ? movedCorners : null;
}

/** Returns the position of a corner, or the midpoint of an edge, in a photo displayed at photoSize. */
export function getHandlePosition(corners: Corners, cornerIndexes: readonly number[], photoSize: Size): Point {
	"worklet";
	const first = corners[cornerIndexes[0]];
	const last = corners[cornerIndexes[cornerIndexes.length - 1]];
	return { x: ((first.x + last.x) / 2) * photoSize.width, y: ((first.y + last.y) / 2) * photoSize.height };
}

/** Returns the direction of an edge in radians, or 0 for a corner. */
export function getHandleAngle(corners: Corners, cornerIndexes: readonly number[], photoSize: Size): number {
	"worklet";
	const first = corners[cornerIndexes[0]];
	const last = corners[cornerIndexes[cornerIndexes.length - 1]];
	return Math.atan2((last.y - first.y) * photoSize.height, (last.x - first.x) * photoSize.width);
}

/** Applies a drag of translation dp to a handle. An edge moves only along its normal, so the crop does not shear. */
export function dragHandle(
	corners: Corners,
	cornerIndexes: readonly number[],
	translation: Point,
	photoSize: Size,
): Corners | null {
	"worklet";
	const angle = getHandleAngle(corners, cornerIndexes, photoSize);
	const normal = { x: -Math.sin(angle), y: Math.cos(angle) };
	const normalDistance = translation.x * normal.x + translation.y * normal.y;
	const isEdge = cornerIndexes.length === 2;
	const { x, y } = isEdge ? { x: normal.x * normalDistance, y: normal.y * normalDistance } : translation;
	return moveCorners(corners, cornerIndexes, { x: x / photoSize.width, y: y / photoSize.height });
}

/** The magnifier is above the dragged point, or on its inner side where the photo has no room above it. */
export function getMagnifierCenter(point: Point, photoSize: Size): Point {
	"worklet";
	if (point.y >= MAGNIFIER_OFFSET + MAGNIFIER_RADIUS) {
		return {
			x: clampNumber(point.x, MAGNIFIER_RADIUS, photoSize.width - MAGNIFIER_RADIUS),
			y: point.y - MAGNIFIER_OFFSET,
		};
	}
	const direction = point.x < photoSize.width / 2 ? 1 : -1;
	return { x: point.x + direction * MAGNIFIER_OFFSET, y: MAGNIFIER_RADIUS };
}
