import { PDFDict, type PDFPage } from "@cantoo/pdf-lib";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import { mapPageBoxToDisplay } from "@/domain/pageCoordinates";
import { containsPoint, getOverlapArea, getRectCenter } from "@/domain/rects";
import { getAnnotations, isWidget } from "@/pdf/forms/fieldTree";
import { getDictionary, getElements, getName, getText } from "@/pdf/objects/entries";
import { getBox, getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { isHiddenAnnotation } from "./textStrings";

/** An image cannot replace these. Others, such as stamps, can embed any content and become part of the image. */
const KEPT_SUBTYPES = ["Highlight", "Ink", "Link", "Squiggly", "StrikeOut", "Text", "Underline", "Widget"];

function getDisplayRect(page: PDFPage, annotation: PDFDict): Rect {
	return mapPageBoxToDisplay(getBox(annotation, "Rect") ?? [0, 0, 0, 0], getPageGeometry(page));
}

/** Returns the indexes in /Annots of the visible comments, links and form fields that no redaction touches. */
export function findKeptAnnotationIndexes(page: PDFPage, redactionRects: readonly Rect[]): number[] {
	return getElements(page.node, "Annots").flatMap((element, index) => {
		const annotation = page.doc.context.lookup(element);
		if (!(annotation instanceof PDFDict) || isHiddenAnnotation(annotation)) return [];
		const rect = getDisplayRect(page, annotation);
		const isTouched = redactionRects.some((redactionRect) => getOverlapArea(rect, redactionRect) > 0);
		return !isTouched && KEPT_SUBTYPES.includes(getName(annotation, "Subtype") ?? "") ? [index] : [];
	});
}

/** Returns blocks without the words that the form fields of page show, which would outlast a change of their values. */
export function omitFieldValues(page: PDFPage, blocks: readonly OcrBlock[]): OcrBlock[] {
	const fields = getAnnotations([page])
		.filter(isWidget)
		.map((widget) => ({
			rect: getDisplayRect(page, widget),
			value: (getText(widget, "V") ?? getText(getDictionary(widget, "Parent"), "V") ?? "").normalize("NFC"),
		}));
	return filterOcrWords(
		blocks,
		({ text, box }) =>
			!fields.some(({ rect, value }) => value.includes(text) && containsPoint(rect, getRectCenter(box))),
	);
}
