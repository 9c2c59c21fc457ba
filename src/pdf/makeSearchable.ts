import type { PDFDict, PDFDocument, PDFPage, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import { filterOcrWords, isWordInRect } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import { mapPageBoxToDisplay } from "@/domain/pageCoordinates";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { balanceGraphicsState } from "./content/drawOnPage";
import { getAnnotations, isWidget } from "./forms/fieldTree";
import { getDictionary, getEntry, getName, getText } from "./objects/entries";
import { getBox, getPageGeometry } from "./pages/getPageGeometry";
import { addPageText } from "./searchable/addPageText";
import { removeExtractableText } from "./searchable/removeExtractableText";
import { embedInterFont } from "./text/embedInterFont";

/** ocrBlocks is the text recognized in a render of the whole page, in display space. */
export type RecognizedPage = { pageIndex: number; ocrBlocks: readonly OcrBlock[] };

/** Filled fields, buttons, lists and text boxes appear in a render, but keep their own text. */
function hasOwnText(annotation: PDFDict): boolean {
	if (!isWidget(annotation)) return getName(annotation, "Subtype") === "FreeText";
	if (getText(getDictionary(annotation, "MK"), "CA")) return true;
	return [annotation, getDictionary(annotation, "Parent")].some(
		(field) => getText(field, "V") || getEntry(field, "Opt"),
	);
}

function getTextAnnotationRects(page: PDFPage): Rect[] {
	return getAnnotations([page]).flatMap((annotation) => {
		const box = hasOwnText(annotation) ? getBox(annotation, "Rect") : undefined;
		return box ? [mapPageBoxToDisplay(box, getPageGeometry(page))] : [];
	});
}

/**
 * Makes ocrBlocks the text of each of pages, in place of an earlier text layer or garbled text. The pages look the same.
 * A page without recognized words keeps its text. fontBytes come from BundledAssets.readPdfFont.
 */
export async function makeSearchable(
	pdf: PDFDocument,
	pages: readonly RecognizedPage[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<void> {
	const yieldIfDue = createTimeSlicer(signal);
	const font = await embedInterFont(pdf, fontBytes);
	const rewrittenForms = new Map<PDFStream, PDFRef>();
	for (const { pageIndex, ocrBlocks } of pages) {
		if (ocrBlocks.length === 0) continue;
		await yieldIfDue();
		const page = pdf.getPage(pageIndex);
		removeExtractableText(page, rewrittenForms);
		balanceGraphicsState(page);
		const annotationRects = getTextAnnotationRects(page);
		const blocks = filterOcrWords(ocrBlocks, (word) => !annotationRects.some((rect) => isWordInRect(word, rect)));
		addPageText(page, font, blocks);
	}
}
