import type { Point, Rect } from "@/domain/geometry";
import { clampNumber } from "@/lib/math";

// A crop area is a Rect that is normalized to the range 0 to 1 of the displayed page.

const MIN_SIDE = 0.1;

/** A handle's position along a side of the area: its start, middle or end. */
export type HandleAnchor = { x: 0 | 0.5 | 1; y: 0 | 0.5 | 1 };

function resizeSpan(start: number, length: number, anchor: number, offset: number): [start: number, length: number] {
	const end = start + length;
	const newStart = anchor === 0 ? clampNumber(start + offset, 0, end - MIN_SIDE) : start;
	const newEnd = anchor === 1 ? clampNumber(end + offset, start + MIN_SIDE, 1) : end;
	return [newStart, newEnd - newStart];
}

/** Moves the edges that meet at anchor by offset, within the page. */
export function moveAreaHandle(area: Rect, anchor: HandleAnchor, offset: Point): Rect {
	const [x, w] = resizeSpan(area.x, area.w, anchor.x, offset.x);
	const [y, h] = resizeSpan(area.y, area.h, anchor.y, offset.y);
	return { x, y, w, h };
}

/** Moves every edge inward by inset, or outward if it is negative. */
export function insetArea(area: Rect, inset: number): Rect {
	const movedArea = moveAreaHandle(area, { x: 0, y: 0 }, { x: inset, y: inset });
	return moveAreaHandle(movedArea, { x: 1, y: 1 }, { x: -inset, y: -inset });
}

export function isWholePage({ w, h }: Rect): boolean {
	const roundingTolerance = 0.001;
	return Math.min(w, h) > 1 - roundingTolerance;
}
