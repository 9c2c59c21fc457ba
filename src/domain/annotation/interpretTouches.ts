import type { Page } from "@/domain/document";
import type { Point, Rect } from "@/domain/geometry";
import { containsPoint, createCenteredRect, createRectFromCorners, getRectCenter, inflateRect } from "@/domain/rects";
import { padWordRect } from "@/domain/redaction/coveredWords";
import type { Annotation, AnnotationTool } from "./Annotation";
import { createHighlight, createInk, createRedaction } from "./createAnnotations";
import type { Pen } from "./Drawing";
import { isResizable, moveAnnotation, resizeAnnotation } from "./markGeometry";
import { getMarkScale } from "./markStyles";
import { findNearestWord, getWordRangeRects } from "./selectWords";

const HANDLE_RADIUS_DP = 28;
const MARK_MARGIN_DP = 14;
const WORD_MARGIN_DP = 6;
/** A highlight that started on a word still snaps when the finger is this far beyond the text. */
const END_WORD_MARGIN_DP = 48;
const MIN_DRAG_DISTANCE_DP = 6;
const MIN_SWIPE_DISTANCE_DP = 72;
/** A free box is at least as thick as a line of text on an A4 page, unless zooming has made that more than the dp value. */
const MIN_BOX_SIDE = { points: 16, dp: 20 };

export type TouchContext = {
	page: Page;
	/** Those of page, from bottom to top. */
	annotations: readonly Annotation[];
	selection: Annotation | undefined;
	tool: AnnotationTool;
	pen: Pen;
	highlightColor: string;
	/** The length in page points of one dp at the current zoom. */
	pointsPerDp: number;
};

function isDrawingTool(tool: AnnotationTool): boolean {
	return tool === "draw" || tool === "highlight" || tool === "redact";
}

/** Returns the smallest annotation that a touch at point selects. A drawing tool selects only the kind of box that it draws. */
export function findAnnotationAt(
	point: Point,
	{ annotations, tool, pointsPerDp }: TouchContext,
): Annotation | undefined {
	const margin = isDrawingTool(tool) ? 0 : MARK_MARGIN_DP * pointsPerDp;
	return annotations
		.filter(
			({ kind, rect }) => (!isDrawingTool(tool) || kind === tool) && containsPoint(inflateRect(rect, margin), point),
		)
		.sort((left, right) => right.rect.w * right.rect.h - left.rect.w * left.rect.h)
		.at(-1);
}

/** The middle of a small mark is within the handle's radius, and must still move it. */
function isOnHandle(point: Point, { rect }: Annotation, pointsPerDp: number): boolean {
	const center = getRectCenter(rect);
	const distance = Math.hypot(point.x - rect.x - rect.w, point.y - rect.y - rect.h);
	return distance < Math.min(HANDLE_RADIUS_DP * pointsPerDp, Math.hypot(point.x - center.x, point.y - center.y));
}

/** Returns null for a tap. A stroke along a line of an unrecognized scan covers that line's height. */
function getFreeBox(box: Rect, { page, pointsPerDp }: TouchContext): Rect | null {
	if (Math.max(box.w, box.h) < MIN_DRAG_DISTANCE_DP * pointsPerDp) return null;
	const minSide = Math.min(MIN_BOX_SIDE.points * getMarkScale(page.size), MIN_BOX_SIDE.dp * pointsPerDp);
	return createCenteredRect(getRectCenter(box), { width: Math.max(box.w, minSide), height: Math.max(box.h, minSide) });
}

function drawBox(start: Point, end: Point, context: TouchContext): Annotation | null {
	const { page, tool, highlightColor, pointsPerDp } = context;
	const box = createRectFromCorners(start, end);
	const freeBox = getFreeBox(box, context);
	const startWord = findNearestWord(page.ocrBlocks, start, WORD_MARGIN_DP * pointsPerDp);
	const endWord = findNearestWord(page.ocrBlocks, end, END_WORD_MARGIN_DP * pointsPerDp);
	const wordRects = startWord && endWord ? getWordRangeRects(page.ocrBlocks, startWord, endWord) : [];
	if (tool === "highlight") {
		if (wordRects.length > 0) return createHighlight(page, wordRects, highlightColor);
		return freeBox && createHighlight(page, [freeBox], highlightColor);
	}
	// A stroke along a line would otherwise only strike its words through.
	if (wordRects.length === 1 && box.h < wordRects[0].h) return createRedaction(page, padWordRect(wordRects[0]));
	return freeBox && createRedaction(page, freeBox);
}

/** Returns the annotation that a one-finger drag through points creates or changes, or null if it affects none. */
export function interpretDrag(points: readonly Point[], context: TouchContext): Annotation | null {
	const { page, selection, tool, pointsPerDp } = context;
	const [start, end] = [points[0], points[points.length - 1]];
	const offset = { x: end.x - start.x, y: end.y - start.y };
	if (selection && isResizable(selection) && isOnHandle(start, selection, pointsPerDp)) {
		return resizeAnnotation(selection, offset, page.size);
	}
	if (selection && containsPoint(inflateRect(selection.rect, MARK_MARGIN_DP * pointsPerDp), start)) {
		return moveAnnotation(selection, offset, page.size);
	}
	if (tool === "draw") return createInk(page, points, context.pen);
	if (isDrawingTool(tool)) return drawBox(start, end, context);
	const touchedAnnotation = findAnnotationAt(start, context);
	return touchedAnnotation ? moveAnnotation(touchedAnnotation, offset, page.size) : null;
}

/** Returns true if a drag through points scrolls the zoomed page. */
export function isScrollDrag(points: readonly Point[], context: TouchContext): boolean {
	return !isDrawingTool(context.tool) && interpretDrag(points, context) === null;
}

/** Returns 1 for a swipe to the next page, -1 for one to the previous page, and 0 for any other drag. */
export function getSwipeDirection(points: readonly Point[], context: TouchContext): number {
	const [start, end] = [points[0], points[points.length - 1]];
	const { w, h } = createRectFromCorners(start, end);
	const isSwipe = w >= MIN_SWIPE_DISTANCE_DP * context.pointsPerDp && w > 2 * h && isScrollDrag(points, context);
	return isSwipe ? Math.sign(start.x - end.x) : 0;
}

/** Returns the highlight or redaction of the word at point, or null if there is none or another tool is active. */
export function markWordAt(point: Point, context: TouchContext): Annotation | null {
	return context.tool === "highlight" || context.tool === "redact" ? drawBox(point, point, context) : null;
}
