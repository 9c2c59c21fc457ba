import { type PDFDict, type PDFDocument, PDFHexString, type PDFPage, type PDFStream } from "@cantoo/pdf-lib";
import type { AnnotationOf } from "@/domain/annotation/Annotation";
import { getContentMatrix, getHighlightRects } from "@/domain/annotation/markGeometry";
import { NOTE_ICON } from "@/domain/annotation/markStyles";
import { getDisplayToPageMatrix, mapDisplayPointToPage, mapDisplayRectToPage } from "@/domain/pageCoordinates";
import { formatOperands } from "@/pdf/content/drawOnPage";
import { createMarkupAppearance } from "@/pdf/forms/createMarkupAppearance";
import { getAnnotations } from "@/pdf/forms/fieldTree";
import { getElements, getName, getText, setEntry } from "@/pdf/objects/entries";
import { getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { createPathOperators, createPenOperators, getColorComponents } from "./pathOperators";

const PRINT_FLAG = 4;
const COMMON_ENTRIES = { Type: "Annot", F: PRINT_FLAG };
/** Their /Contents is a description, or repeats text that is shown elsewhere. */
const NON_COMMENT_SUBTYPES = ["Link", "Widget", "Popup", "FreeText"];

export type PdfNote = { pageIndex: number; annotationIndex: number; text: string };

function attachAnnotation({ doc: { context }, node }: PDFPage, annotation: PDFDict, appearance?: PDFStream): void {
	if (appearance) {
		setEntry(appearance.dict, "Subtype", context.obj("Form"));
		setEntry(annotation, "AP", context.obj({ N: context.register(appearance) }));
	}
	// Pages can share one /Annots array, so it is replaced and not extended.
	setEntry(node, "Annots", [...getElements(node, "Annots"), context.register(annotation)]);
}

export function addHighlight(page: PDFPage, highlight: AnnotationOf<"highlight">): void {
	const geometry = getPageGeometry(page);
	const box = mapDisplayRectToPage(highlight.rect, geometry);
	// Viewers expect the top edge and then the bottom edge, each from left to right.
	const quadPoints = getHighlightRects(highlight)
		.flatMap(({ x, y, w, h }) => [y, y + h].flatMap((edgeY) => [x, x + w].map((edgeX) => ({ x: edgeX, y: edgeY }))))
		.map((corner) => mapDisplayPointToPage(corner, geometry))
		.flatMap(({ x, y }) => [x, y]);
	const annotation = page.doc.context.obj({
		...COMMON_ENTRIES,
		Subtype: "Highlight",
		Rect: box,
		QuadPoints: quadPoints,
		C: getColorComponents(highlight.payload.color),
	});
	attachAnnotation(page, annotation, createMarkupAppearance(annotation, box));
}

export function addNote(page: PDFPage, { rect, payload }: AnnotationOf<"note">): void {
	const { context } = page.doc;
	const { sideLength, bubblePath, linesPath, fillColor, strokeColor, strokeWidth } = NOTE_ICON;
	const geometry = getPageGeometry(page);
	const box = mapDisplayRectToPage(rect, geometry);
	const iconOperators = [
		`${formatOperands(getDisplayToPageMatrix(geometry))} cm`,
		`${formatOperands(getContentMatrix(rect, { width: sideLength, height: sideLength }))} cm`,
		`${formatOperands(getColorComponents(fillColor))} rg ${createPenOperators({ color: strokeColor, strokeWidth })}`,
		`${createPathOperators(bubblePath)}b ${createPathOperators(linesPath)}S`,
	];
	const annotation = context.obj({
		...COMMON_ENTRIES,
		Subtype: "Text",
		Name: "Comment",
		Rect: box,
		Contents: PDFHexString.fromText(payload.text),
		C: getColorComponents(fillColor),
	});
	attachAnnotation(page, annotation, context.flateStream(iconOperators.join("\n"), { BBox: box }));
}

/** Returns the notes and the comments on other markup, from any program, in page order. */
export function readNotes(pdf: PDFDocument): PdfNote[] {
	return pdf.getPages().flatMap((page, pageIndex) =>
		getAnnotations([page])
			.filter((annotation) => !NON_COMMENT_SUBTYPES.includes(getName(annotation, "Subtype") ?? ""))
			.map((annotation, annotationIndex) => ({
				pageIndex,
				annotationIndex,
				text: (getText(annotation, "Contents") ?? "").replace(/\r\n?/g, "\n").trim(),
			}))
			.filter((note) => note.text !== ""),
	);
}
