import { clampNumber } from "@/lib/math";
import type { Point, Rect, Size } from "./geometry";

/** Moves every side outward by margin, or inward if it is negative. */
export function inflateRect({ x, y, w, h }: Rect, margin: number): Rect {
	"worklet";
	return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
	"worklet";
	return x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h;
}

export function getArea({ w, h }: Rect): number {
	return w * h;
}

export function getRectCenter({ x, y, w, h }: Rect): Point {
	return { x: x + w / 2, y: y + h / 2 };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
	return { x: center.x - width / 2, y: center.y - height / 2, w: width, h: height };
}

export function createRectFromCorners(first: Point, second: Point): Rect {
	const [x, y] = [Math.min(first.x, second.x), Math.min(first.y, second.y)];
	return { x, y, w: Math.abs(first.x - second.x), h: Math.abs(first.y - second.y) };
}

/** Returns the extent that both rectangles share on each axis, which is 0 where they are disjoint. */
export function getOverlapSize(first: Rect, second: Rect): Size {
	return {
		width: Math.max(Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x), 0),
		height: Math.max(Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y), 0),
	};
}

export function getOverlapArea(first: Rect, second: Rect): number {
	const { width, height } = getOverlapSize(first, second);
	return width * height;
}

/** Moves rect onto the page, and shrinks it proportionally if it is larger than pageSize. */
export function constrainRect(rect: Rect, pageSize: Size): Rect {
	const scale = Math.min(1, pageSize.width / rect.w, pageSize.height / rect.h);
	const [w, h] = [rect.w * scale, rect.h * scale];
	return { x: clampNumber(rect.x, 0, pageSize.width - w), y: clampNumber(rect.y, 0, pageSize.height - h), w, h };
}

/** Returns SVG path data with one closed subpath for each of rects. */
export function createRectsPath(rects: readonly Rect[]): string {
	return rects.map(({ x, y, w, h }) => `M${x} ${y}h${w}v${h}h${-w}Z`).join("");
}
