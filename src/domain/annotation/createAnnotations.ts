import type { Page } from "@/domain/document";
import { fitSize, getBoundingRect, type Point, type Rect } from "@/domain/geometry";
import { transformRect } from "@/domain/matrices";
import { constrainRect, createCenteredRect } from "@/domain/rects";
import { createId } from "@/lib/createId";
import type { AnnotationOf, Placement } from "./Annotation";
import { createDrawing, type Drawing, drawingSchema, type Pen } from "./Drawing";
import { getMarkScale, NOTE_ICON } from "./markStyles";
import { getTextSize, type MeasureText, wrapText } from "./textLayout";

// Lengths are in points on an A4 page.
const SIGNATURE_BOUNDS = { width: 170, height: 90 };
const FONT_SIZE = 14;
const MAX_TEXT_WIDTH_SHARE = 0.8;

type TargetPage = Pick<Page, "documentId" | "index" | "size">;

function createPlacement(page: TargetPage, rect: Rect): Placement {
	return { id: createId(), documentId: page.documentId, page: page.index, rect };
}

export function createRedaction(page: TargetPage, rect: Rect): AnnotationOf<"redact"> {
	return { ...createPlacement(page, rect), kind: "redact", payload: null };
}

export function createHighlight(page: TargetPage, rects: readonly Rect[], color: string): AnnotationOf<"highlight"> {
	const bounds = getBoundingRect(rects);
	const normalization = [1 / bounds.w, 0, 0, 1 / bounds.h, -bounds.x / bounds.w, -bounds.y / bounds.h];
	const lineRects = rects.map((rect) => transformRect(rect, normalization));
	return { ...createPlacement(page, bounds), kind: "highlight", payload: { color, lineRects } };
}

export function createInk(page: TargetPage, points: readonly Point[], pen: Pen): AnnotationOf<"ink"> {
	const { drawing, rect } = createDrawing([points], { ...pen, strokeWidth: pen.strokeWidth * getMarkScale(page.size) });
	return { ...createPlacement(page, rect), kind: "ink", payload: drawing };
}

/** The annotation has its own copy of the path, so deleting the signature does not affect it. */
export function createSignatureMark(page: TargetPage, center: Point, signature: Drawing): AnnotationOf<"signature"> {
	const scale = getMarkScale(page.size);
	const bounds = { width: SIGNATURE_BOUNDS.width * scale, height: SIGNATURE_BOUNDS.height * scale };
	const rect = constrainRect(createCenteredRect(center, fitSize(signature.pathSize, bounds)), page.size);
	return { ...createPlacement(page, rect), kind: "signature", payload: drawingSchema.parse(signature) };
}

export function createNote(page: TargetPage, center: Point, text: string): AnnotationOf<"note"> {
	const sideLength = NOTE_ICON.sideLength * getMarkScale(page.size);
	const rect = constrainRect(createCenteredRect(center, { width: sideLength, height: sideLength }), page.size);
	return { ...createPlacement(page, rect), kind: "note", payload: { text: text.normalize("NFC") } };
}

type TextMarkInput = {
	/** The middle of the mark's left side. */
	anchor: Point;
	text: string;
	color: string;
	fontSize?: number;
};

export function createTextMark(page: TargetPage, input: TextMarkInput, measureText: MeasureText): AnnotationOf<"text"> {
	const { anchor, text, color, fontSize = FONT_SIZE * getMarkScale(page.size) } = input;
	const lines = wrapText(text, (page.size.width * MAX_TEXT_WIDTH_SHARE) / fontSize, measureText);
	const { width, height } = getTextSize(lines, fontSize);
	const rect = constrainRect({ x: anchor.x, y: anchor.y - height / 2, w: width, h: height }, page.size);
	return { ...createPlacement(page, rect), kind: "text", payload: { text, color, lines } };
}
