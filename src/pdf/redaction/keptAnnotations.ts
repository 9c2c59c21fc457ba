import { PDFDict, PDFName, type PDFPage } from "@cantoo/pdf-lib";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import { listOcrWords, type OcrBlock, type OcrWord } from "@/domain/ocr";
import { getDisplaySize, mapPageBoxToDisplay } from "@/domain/pageCoordinates";
import { containsPoint, getOverlapArea, getRectCenter } from "@/domain/rects";
import { compactText } from "@/domain/redaction/redactedTerms";
import { getAnnotations, getFieldsOfPages, isWidget } from "@/pdf/forms/fieldTree";
import { deleteEntries, getDictionary, getElements, getEntry, getName, getText } from "@/pdf/objects/entries";
import { getBox, getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { isHiddenAnnotation } from "./textStrings";

/** An image cannot replace these. Others, such as stamps, can embed any content and become part of the image. */
const KEPT_SUBTYPES = ["Highlight", "Ink", "Link", "Squiggly", "StrikeOut", "Text", "Underline"];
/** The part of a URI that a page usually does not print. */
const URI_PREFIX = /^[a-z]+:(\/\/)?(www\.)?/i;

function getDisplayRect(page: PDFPage, annotation: PDFDict): Rect {
	return mapPageBoxToDisplay(getBox(annotation, "Rect") ?? [0, 0, 0, 0], getPageGeometry(page));
}

function listWordsInRect(blocks: readonly OcrBlock[], rect: Rect): OcrWord[] {
	return listOcrWords(blocks).filter(({ box }) => containsPoint(rect, getRectCenter(box)));
}

function containsText(words: readonly OcrWord[], text: string): boolean {
	return compactText(words.map((word) => word.text).join("")).includes(compactText(text));
}

/** Returns widget, or its parent if widget inherits key. */
function findEntryOwner(widget: PDFDict, key: string): PDFDict | undefined {
	return getEntry(widget, key) ? widget : getDictionary(widget, "Parent");
}

/** Returns false for a value that the user could not see to redact: a password, overflowing text or a certificate. */
function isValueVisible(widget: PDFDict, words: readonly OcrWord[]): boolean {
	const field = findEntryOwner(widget, "V");
	const value = getEntry(field, "V");
	if (value === undefined || value instanceof PDFName) return true;
	const text = getText(field, "V");
	return text !== undefined && containsText(words, text);
}

/** An address that the page does not print, such as a profile's, can identify what was redacted without repeating it. */
function isUriVisible(annotation: PDFDict, blocks: readonly OcrBlock[]): boolean {
	const uri = getText(getDictionary(annotation, "A"), "URI");
	return uri === undefined || containsText(listOcrWords(blocks), uri.replace(URI_PREFIX, ""));
}

/** Returns the indexes in /Annots of the comments, links and form fields that stay live. blocks is the page's kept text. */
export function findKeptAnnotationIndexes(
	page: PDFPage,
	redactionRects: readonly Rect[],
	blocks: readonly OcrBlock[],
): number[] {
	const { width, height } = getDisplaySize(getPageGeometry(page));
	function isKept(annotation: PDFDict): boolean {
		const rect = getDisplayRect(page, annotation);
		const isTouched = redactionRects.some((redactionRect) => getOverlapArea(rect, redactionRect) > 0);
		const isOffPage = getOverlapArea(rect, { x: 0, y: 0, w: width, h: height }) === 0;
		if (isTouched || isOffPage || isHiddenAnnotation(annotation) || !isUriVisible(annotation, blocks)) return false;
		if (isWidget(annotation)) return isValueVisible(annotation, listWordsInRect(blocks, rect));
		return KEPT_SUBTYPES.includes(getName(annotation, "Subtype") ?? "");
	}
	return getElements(page.node, "Annots")
		.map((element) => page.doc.context.lookup(element))
		.flatMap((annotation, index) => (annotation instanceof PDFDict && isKept(annotation) ? [index] : []));
}

/** Removes what the annotations of page hold but do not show: default values, and rollover and down appearances. */
export function removeInvisibleEntries(page: PDFPage): void {
	for (const annotation of getAnnotations([page])) deleteEntries(getDictionary(annotation, "AP"), ["R", "D"]);
	for (const field of getFieldsOfPages([page])) deleteEntries(field, ["DV"]);
}

/** A text or signature field can lie over the page's own words. Buttons and choices show captions and options. */
function listFieldWords(page: PDFPage, widget: PDFDict, blocks: readonly OcrBlock[]): OcrWord[] {
	const words = listWordsInRect(blocks, getDisplayRect(page, widget));
	const fieldType = getName(findEntryOwner(widget, "FT"), "FT");
	const value = (getText(findEntryOwner(widget, "V"), "V") ?? "").normalize("NFC");
	return fieldType === "Btn" || fieldType === "Ch" ? words : words.filter(({ text }) => value.includes(text));
}

/** Returns blocks without the words that the form fields of page show, which would outlast a change of their values. */
export function omitFieldValues(page: PDFPage, blocks: readonly OcrBlock[]): OcrBlock[] {
	const widgets = getAnnotations([page]).filter(isWidget);
	const fieldWords = new Set(widgets.flatMap((widget) => listFieldWords(page, widget, blocks)));
	return filterOcrWords(blocks, (word) => !fieldWords.has(word));
}
