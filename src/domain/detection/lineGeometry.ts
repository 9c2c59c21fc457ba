"worklet";

import type { Point } from "@/domain/geometry";

/** The infinite line through (x, y) with a unit direction. A position on it is the signed distance from (x, y). */
export type Line = { x: number; y: number; directionX: number; directionY: number };

/** The part of a line between the positions 0 and length. */
export type Side = Line & { length: number };

/** The raw moments of a point set, up to the second order. */
export type Moments = { count: number; sumX: number; sumY: number; sumXX: number; sumXY: number; sumYY: number };

export function addMoments(first: Moments, second: Moments): Moments {
	return {
		count: first.count + second.count,
		sumX: first.sumX + second.sumX,
		sumY: first.sumY + second.sumY,
		sumXX: first.sumXX + second.sumXX,
		sumXY: first.sumXY + second.sumXY,
		sumYY: first.sumYY + second.sumYY,
	};
}

/** Returns the total least squares line through the centroid, and the length of a segment with the same variance. */
export function fitLine({ count, sumX, sumY, sumXX, sumXY, sumYY }: Moments): Line & { length: number } {
	const x = sumX / count;
	const y = sumY / count;
	const varianceX = sumXX / count - x * x;
	const varianceY = sumYY / count - y * y;
	const angle = Math.atan2(2 * (sumXY / count - x * y), varianceX - varianceY) / 2;
	const length = Math.sqrt(12 * (varianceX + varianceY));
	return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle), length };
}

export function getPointOnLine(line: Line, position: number): Point {
	return { x: line.x + line.directionX * position, y: line.y + line.directionY * position };
}

/** Returns the sine of the clockwise angle from first to second. */
export function getSineBetween(first: Line, second: Line): number {
	return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** Returns the position on line at which otherLine crosses it. The lines must not be parallel. */
export function getIntersectionPosition(line: Line, otherLine: Line): number {
	const crossProduct = (otherLine.x - line.x) * otherLine.directionY - (otherLine.y - line.y) * otherLine.directionX;
	return crossProduct / getSineBetween(line, otherLine);
}

export function intersectLines(first: Line, second: Line): Point {
	return getPointOnLine(first, getIntersectionPosition(first, second));
}

/** Returns the position on line that is nearest to point. */
export function projectOntoLine(line: Line, point: Point): number {
	return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

/** Returns the distance from line to point, positive on the right of its direction: inside a clockwise polygon. */
export function getSignedDistance(line: Line, point: Point): number {
	return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

export function connectPoints(start: Point, end: Point): Side {
	const length = Math.hypot(end.x - start.x, end.y - start.y);
	return {
		x: start.x,
		y: start.y,
		directionX: (end.x - start.x) / length,
		directionY: (end.y - start.y) / length,
		length,
	};
}
