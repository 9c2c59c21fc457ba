"worklet";

import type { Corners, Point, Rect } from "@/domain/geometry";

/** A row-major 3 × 3 projective matrix. */
type Homography = [number, number, number, number, number, number, number, number, number];

/** Returns the matrix that maps the unit square onto corners, by Heckbert's closed form. */
export function createHomography([topLeft, topRight, bottomRight, bottomLeft]: Corners): Homography {
	const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
	const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
	const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
	const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
	const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
	const perspectiveX = (skewX * bottomEdge.y - bottomEdge.x * skewY) / determinant;
	const perspectiveY = (rightEdge.x * skewY - skewX * rightEdge.y) / determinant;
	return [
		topRight.x * (1 + perspectiveX) - topLeft.x,
		bottomLeft.x * (1 + perspectiveY) - topLeft.x,
		topLeft.x,
		topRight.y * (1 + perspectiveX) - topLeft.y,
		bottomLeft.y * (1 + perspectiveY) - topLeft.y,
		topLeft.y,
		perspectiveX,
		perspectiveY,
		1,
	];
}

function projectPoint(matrix: Homography, x: number, y: number): Point {
	const depth = matrix[6] * x + matrix[7] * y + matrix[8];
	return {
		x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
		y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
	};
}

/** Returns the part of corners at rect, which is in fractions of the rectified width and height. */
export function sliceCorners(corners: Corners, { x, y, w, h }: Rect): Corners {
	const matrix = createHomography(corners);
	return [
		projectPoint(matrix, x, y),
		projectPoint(matrix, x + w, y),
		projectPoint(matrix, x + w, y + h),
		projectPoint(matrix, x, y + h),
	];
}

export function invertHomography(matrix: Homography): Homography {
	const getEntry = (row: number, column: number): number => matrix[(row % 3) * 3 + (column % 3)];
	const getCofactor = (row: number, column: number): number =>
		getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
		getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1);
	const determinant = matrix[0] * getCofactor(0, 0) + matrix[1] * getCofactor(0, 1) + matrix[2] * getCofactor(0, 2);
	return matrix.map((_, index) => getCofactor(index % 3, Math.floor(index / 3)) / determinant) as Homography;
}
