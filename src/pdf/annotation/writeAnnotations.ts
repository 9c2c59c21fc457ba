import type { PDFDocument, PDFPage } from "@cantoo/pdf-lib";
import type { Annotation, AnnotationOf } from "@/domain/annotation/Annotation";
import { getContentMatrix } from "@/domain/annotation/markGeometry";
import { layOutTextLines } from "@/domain/annotation/textLayout";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { drawInDisplaySpace, formatOperands } from "@/pdf/content/drawOnPage";
import { encodeVisibleText } from "@/pdf/content/encodeVisibleText";
import { embedInterFont, type InterFont } from "@/pdf/text/embedInterFont";
import { addHighlight, addNote } from "./commentAnnotations";
import { createPathOperators, createPenOperators, getColorComponents } from "./pathOperators";

function createDrawingOperators({ rect, payload }: AnnotationOf<"ink" | "signature">): string {
	const matrix = formatOperands(getContentMatrix(rect, payload.pathSize));
	return `q ${matrix} cm ${createPenOperators(payload)}\n${createPathOperators(payload.svgPath)}S Q`;
}

function createTextOperators(page: PDFPage, font: InterFont, annotation: AnnotationOf<"text">): string {
	const fontKey = page.node.newFontDictionary("Inter", font.pdfFont.ref);
	const lines = layOutTextLines(annotation).map(({ text, fontSize, baselineY, characterXs }) => {
		const matrix = formatOperands([fontSize, 0, 0, -fontSize, characterXs[0], baselineY]);
		return `${matrix} Tm ${encodeVisibleText(font, text).operand} Tj`;
	});
	const color = formatOperands(getColorComponents(annotation.payload.color));
	return [`BT ${color} rg ${fontKey} 1 Tf`, ...lines, "ET"].join("\n");
}

/**
 * Writes signatures, ink and text into the pages' content, and highlights and notes as PDF annotations.
 * Redactions are skipped: their pages must have been replaced already.
 */
export async function writeAnnotations(
	pdf: PDFDocument,
	annotations: readonly Annotation[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<void> {
	const yieldIfDue = createTimeSlicer(signal);
	let font: InterFont | undefined;
	for (const [pageIndex, page] of pdf.getPages().entries()) {
		const operators: string[] = [];
		for (const annotation of annotations.filter((candidate) => candidate.page === pageIndex)) {
			await yieldIfDue();
			switch (annotation.kind) {
				case "highlight":
					addHighlight(page, annotation);
					break;
				case "note":
					addNote(page, annotation);
					break;
				case "text":
					font ??= await embedInterFont(pdf, fontBytes);
					operators.push(createTextOperators(page, font, annotation));
					break;
				case "ink":
				case "signature":
					operators.push(createDrawingOperators(annotation));
			}
		}
		if (operators.length > 0) drawInDisplaySpace(page, operators.join("\n"));
	}
}
