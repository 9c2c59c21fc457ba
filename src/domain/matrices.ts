import type { Point, Rect } from "./geometry";

/** A PDF transformation matrix: [a, b, c, d, e, f]. */
export type Matrix = readonly number[];

export function createRotationMatrix(angleDegrees: number): Matrix {
	const angleRadians = (angleDegrees * Math.PI) / 180;
	return [Math.cos(angleRadians), Math.sin(angleRadians), -Math.sin(angleRadians), Math.cos(angleRadians), 0, 0];
}

export function transformPoint({ x, y }: Point, [a, b, c, d, e, f]: Matrix): Point {
	return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Returns the bounding box of the transformed corners of rect. */
export function transformRect({ x, y, w, h }: Rect, matrix: Matrix): Rect {
	const [a, b, c, d] = matrix;
	const center = transformPoint({ x: x + w / 2, y: y + h / 2 }, matrix);
	const width = Math.abs(a * w) + Math.abs(c * h);
	const height = Math.abs(b * w) + Math.abs(d * h);
	return { x: center.x - width / 2, y: center.y - height / 2, w: width, h: height };
}
