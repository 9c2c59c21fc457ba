import { type PDFDict, type PDFDocument, PDFName, PDFNumber, type PDFPage } from "@cantoo/pdf-lib";
import type { Rect, Size } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import type { PageGeometry } from "@/domain/pageCoordinates";
import type { Rule } from "@/domain/sandbox/pdfMethods";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { assemblePages, assembleSanitizedPages } from "./assemblePages";
import { drawInDisplaySpace, formatOperands } from "./content/drawOnPage";
import { getAnnotations } from "./forms/fieldTree";
import { deleteEntries, getDictionary, getElements, getName, setEntry } from "./objects/entries";
import { getPageGeometry } from "./pages/getPageGeometry";
import { findKeptAnnotationIndexes, omitFieldValues, removeInvisibleEntries } from "./redaction/keptAnnotations";
import { addPageText } from "./searchable/addPageText";
import { embedInterFont } from "./text/embedInterFont";

export type PageReplacement = {
	pageIndex: number;
	/** The new page as displayed, which jpegBytes fills. */
	size: Size;
	jpegBytes: Uint8Array;
	/** The words to keep, in the new page's display space. */
	ocrBlocks: readonly OcrBlock[];
	/** Drawn over the image, in which they would fade when a viewer reduces it. */
	rules?: readonly Rule[];
	/** If present, the page keeps its geometry and the annotations of findKeptAnnotationIndexes, which the image lacks. */
	redactionRects?: readonly Rect[];
};

const KEPT_PAGE_KEYS = [PDFName.Type, PDFName.Parent, PDFName.of("UserUnit")];
const MAX_CHANNEL_VALUE = 255;

function clearDictionary(dictionary: PDFDict, keptKeys: readonly PDFName[] = []): void {
	for (const key of dictionary.keys()) if (!keptKeys.includes(key)) dictionary.delete(key);
}

function clearPage(page: PDFPage, { size, ocrBlocks, redactionRects }: PageReplacement): void {
	const annotations = getElements(page.node, "Annots");
	const keptIndexes = redactionRects ? findKeptAnnotationIndexes(page, redactionRects, ocrBlocks) : [];
	const keptAnnotations = keptIndexes.map((index) => annotations[index]);
	const { visibleBox, rotation }: PageGeometry = redactionRects
		? getPageGeometry(page)
		: { visibleBox: [0, 0, size.width, size.height], rotation: 0 };
	clearDictionary(page.node, KEPT_PAGE_KEYS);
	setEntry(page.node, "MediaBox", visibleBox);
	setEntry(page.node, "Rotate", PDFNumber.of(rotation));
	setEntry(page.node, "Annots", keptAnnotations);
	removeInvisibleEntries(page);
}

/** An action or another annotation can refer to an annotation, so removing it from its page is not enough. */
function clearRemovedAnnotations(pdf: PDFDocument, sourceAnnotations: readonly PDFDict[]): void {
	const keptAnnotations = new Set(getAnnotations(pdf.getPages()));
	for (const annotation of sourceAnnotations.filter((candidate) => !keptAnnotations.has(candidate))) {
		const parent = getDictionary(annotation, "Parent");
		// The value of a radio group tells whether its removed button was selected.
		if (getName(parent, "V")) deleteEntries(parent, ["V", "DV"]);
		deleteEntries(parent, ["Popup"]);
		clearDictionary(annotation);
	}
}

/** Viewers thicken strokes and fills differently, so a rule is painted as it was in the source. */
function createRuleOperators({ rect: { x, y, w, h }, color, isStroked }: Rule): string {
	const colorOperands = formatOperands(color.map((value) => value / MAX_CHANNEL_VALUE));
	if (!isStroked) return `${colorOperands} rg ${formatOperands([x, y, w, h])} re f`;
	const start = w >= h ? [x, y + h / 2] : [x + w / 2, y];
	const end = w >= h ? [x + w, y + h / 2] : [x + w / 2, y + h];
	return `${colorOperands} RG ${formatOperands([Math.min(w, h)])} w ${formatOperands(start)} m ${formatOperands(end)} l S`;
}

async function drawPageImage(page: PDFPage, { size, jpegBytes, rules = [] }: PageReplacement): Promise<void> {
	const image = await page.doc.embedJpg(jpegBytes);
	const imageName = page.node.newXObject("Image", image.ref);
	const operators = [
		`q ${formatOperands([size.width, 0, 0, -size.height, 0, size.height])} cm ${imageName} Do Q`,
		`${formatOperands([size.width / image.width, 0, 0, size.height / image.height, 0, 0])} cm`,
		...rules.map(createRuleOperators),
	];
	drawInDisplaySpace(page, operators.join("\n"));
}

/**
 * Returns a copy of source in which each replaced page has only what its replacement lists. The copy has none of their
 * streams, resources, other annotations or thumbnails, and no structure tree, XMP, XFA, script or attachment.
 * It keeps the document information, and the outline items, named destinations and links that point to those pages.
 */
export async function replacePagesWithImages(
	source: PDFDocument,
	replacements: readonly PageReplacement[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<PDFDocument> {
	const pdf = await assemblePages(source.getPages(), signal);
	const yieldIfDue = createTimeSlicer(signal);
	const font = await embedInterFont(pdf, fontBytes);
	const sourceAnnotations = getAnnotations(pdf.getPages());
	for (const replacement of replacements) {
		await yieldIfDue();
		const page = pdf.getPage(replacement.pageIndex);
		clearPage(page, replacement);
		await drawPageImage(page, replacement);
		addPageText(page, font, omitFieldValues(page, replacement.ocrBlocks));
	}
	clearRemovedAnnotations(pdf, sourceAnnotations);
	return assembleSanitizedPages(pdf.getPages(), signal);
}
