import { type Point, type Rect, type Rotation, rotateSize, type Size } from "./geometry";
import { type Matrix, transformPoint, transformRect } from "./matrices";

// Display space has its origin at the top left of the page as shown, with y downward. Its unit is that of PDF user
// space: PDFium, which measures Page.size, ignores /UserUnit, so that entry scales both spaces alike.

/** A rectangle in PDF user space, where y increases upward. */
export type PdfBox = [left: number, bottom: number, right: number, top: number];

/** visibleBox is the intersection of /CropBox and /MediaBox. rotation is /Rotate. */
export type PageGeometry = { visibleBox: PdfBox; rotation: Rotation };

type PageMatrix = [number, number, number, number, number, number];

export function getDisplaySize({ visibleBox: [left, bottom, right, top], rotation }: PageGeometry): Size {
	return rotateSize({ width: right - left, height: top - bottom }, rotation);
}

/** Returns the matrix from display space to user space. It mirrors, so text and images under it need a negative y scale. */
export function getDisplayToPageMatrix({ visibleBox: [left, bottom, right, top], rotation }: PageGeometry): PageMatrix {
	const matrices: Record<Rotation, PageMatrix> = {
		0: [1, 0, 0, -1, left, top],
		90: [0, 1, 1, 0, left, bottom],
		180: [-1, 0, 0, 1, right, bottom],
		270: [0, -1, -1, 0, right, top],
	};
	return matrices[rotation];
}

export function getPageToDisplayMatrix(geometry: PageGeometry): PageMatrix {
	// The linear part is a reflection, which is its own inverse.
	const [a, b, c, d, e, f] = getDisplayToPageMatrix(geometry);
	return [a, b, c, d, -(a * e + c * f), -(b * e + d * f)];
}

export function mapDisplayPointToPage(point: Point, geometry: PageGeometry): Point {
	return transformPoint(point, getDisplayToPageMatrix(geometry));
}

/** Returns the bounding rectangle of box under matrix. */
export function transformBox([left, bottom, right, top]: PdfBox, matrix: Matrix): Rect {
	return transformRect({ x: left, y: bottom, w: right - left, h: top - bottom }, matrix);
}

export function mapPageBoxToDisplay(box: PdfBox, geometry: PageGeometry): Rect {
	return transformBox(box, getPageToDisplayMatrix(geometry));
}

export function mapDisplayRectToPage(rect: Rect, geometry: PageGeometry): PdfBox {
	const { x, y, w, h } = transformRect(rect, getDisplayToPageMatrix(geometry));
	return [x, y, x + w, y + h];
}
