import type { Point, Rect, Size } from "@/domain/geometry";
import { type Matrix, transformPoint, transformRect } from "@/domain/matrices";
import { constrainRect, containsPoint, createCenteredRect, getRectCenter } from "@/domain/rects";
import type { Annotation, AnnotationOf } from "./Annotation";
import { getMarkScale } from "./markStyles";

// Lengths are in points on an A4 page.
const MIN_SIDE_LENGTH = 4;
const MIN_LONG_SIDE_LENGTH = 12;
const INSERTION_GAP = 24;

const PLACED_KINDS: Annotation["kind"][] = ["signature", "text", "note"];

/** Returns the matrix that stretches content of contentSize over rect. */
export function getContentMatrix(rect: Rect, contentSize: Size): Matrix {
	return [rect.w / contentSize.width, 0, 0, rect.h / contentSize.height, rect.x, rect.y];
}

export function getHighlightRects({ rect, payload }: AnnotationOf<"highlight">): Rect[] {
	return payload.lineRects.map((lineRect) => transformRect(lineRect, getContentMatrix(rect, { width: 1, height: 1 })));
}

/** Returns the end points and control points of the path, in display space. */
export function listPathPoints({ rect, payload }: AnnotationOf<"ink" | "signature">): Point[] {
	const matrix = getContentMatrix(rect, payload.pathSize);
	return [...payload.svgPath.matchAll(/([\d.-]+) ([\d.-]+)/g)].map(([, x, y]) =>
		transformPoint({ x: Number(x), y: Number(y) }, matrix),
	);
}

export function isResizable({ kind }: Annotation): boolean {
	return kind !== "note";
}

export function moveAnnotation(annotation: Annotation, offset: Point, pageSize: Size): Annotation {
	const { rect } = annotation;
	return { ...annotation, rect: constrainRect({ ...rect, x: rect.x + offset.x, y: rect.y + offset.y }, pageSize) };
}

function getScaledSize({ w, h }: Rect, factor: number, pageSize: Size): Size {
	const limitedFactor = Math.max(factor, (MIN_LONG_SIDE_LENGTH * getMarkScale(pageSize)) / Math.max(w, h));
	return { width: w * limitedFactor, height: h * limitedFactor };
}

/** Scales annotation about its centre. */
export function scaleAnnotation(annotation: Annotation, factor: number, pageSize: Size): Annotation {
	const rect = createCenteredRect(getRectCenter(annotation.rect), getScaledSize(annotation.rect, factor, pageSize));
	return { ...annotation, rect: constrainRect(rect, pageSize) };
}

/** Moves the bottom right corner by offset. Only highlights and redactions change their proportions. */
export function resizeAnnotation(annotation: Annotation, offset: Point, pageSize: Size): Annotation {
	const { rect, kind } = annotation;
	const minSideLength = MIN_SIDE_LENGTH * getMarkScale(pageSize);
	const diagonalFactor = 1 + (offset.x * rect.w + offset.y * rect.h) / (rect.w ** 2 + rect.h ** 2);
	const { width, height } =
		kind === "highlight" || kind === "redact"
			? { width: Math.max(rect.w + offset.x, minSideLength), height: Math.max(rect.h + offset.y, minSideLength) }
			: getScaledSize(rect, diagonalFactor, pageSize);
	return { ...annotation, rect: constrainRect({ ...rect, w: width, h: height }, pageSize) };
}

/** Returns point, or the first point below it that is on no signature, text or note, so a new mark does not hide one. */
export function findUnoccupiedPoint(point: Point, annotations: readonly Annotation[], pageSize: Size): Point {
	const overlappingMark = annotations.find(
		({ kind, rect }) => PLACED_KINDS.includes(kind) && containsPoint(rect, point),
	);
	if (!overlappingMark) return point;
	const y = overlappingMark.rect.y + overlappingMark.rect.h + INSERTION_GAP * getMarkScale(pageSize);
	return findUnoccupiedPoint({ x: point.x, y }, annotations, pageSize);
}
