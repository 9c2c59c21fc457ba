import type { Corners, Point, Size } from "@/domain/geometry";

const BRACKET_ARM_LENGTH = 22;

function scalePoints(corners: Corners, size: Size): Point[] {
	"worklet";
	return corners.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
}

function createPolylinePath(points: readonly Point[]): string {
	"worklet";
	return `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
}

function getArmEnd(corner: Point, neighbor: Point): Point {
	"worklet";
	const fraction = Math.min(0.5, BRACKET_ARM_LENGTH / Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y));
	return { x: corner.x + (neighbor.x - corner.x) * fraction, y: corner.y + (neighbor.y - corner.y) * fraction };
}

/** Returns SVG path data for normalized corners in a view of size. */
export function createPolygonPath(corners: Corners, size: Size): string {
	"worklet";
	return `${createPolylinePath(scalePoints(corners, size))}Z`;
}

/** Returns SVG path data for a bracket on each of the normalized corners in a view of size. */
export function createBracketsPath(corners: Corners, size: Size): string {
	"worklet";
	const points = scalePoints(corners, size);
	const brackets = points.map((point, index) =>
		createPolylinePath([getArmEnd(point, points[(index + 3) % 4]), point, getArmEnd(point, points[(index + 1) % 4])]),
	);
	return brackets.join("");
}
