import {
	PDFDict,
	type PDFDocument,
	PDFName,
	type PDFObject,
	type PDFPage,
	PDFRawStream,
	type PDFStream,
} from "@cantoo/pdf-lib";
import { type PdfBox, transformBox } from "@/domain/pageCoordinates";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { drawInUserSpace, formatOperands } from "./content/drawOnPage";
import { createMarkupAppearance } from "./forms/createMarkupAppearance";
import { getAnnotations, isWidget } from "./forms/fieldTree";
import { updateFieldAppearances } from "./forms/updateFieldAppearances";
import { deleteEntries, getDictionary, getElements, getName, getNumber, getNumbers, setEntry } from "./objects/entries";
import { getStream } from "./objects/streams";
import { getBox } from "./pages/getPageGeometry";

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
/** The annotation flags Hidden and NoView. */
const INVISIBLE_FLAGS = 0b10_0010;
/** A drawing of these would lose their target, note or file, or would make a pending redaction look applied. */
const INTERACTIVE_SUBTYPES = new Set(["Link", "Text", "FileAttachment", "Sound", "Redact"]);

function isInteractive(annotation: PDFDict): boolean {
	const owner = getName(annotation, "Subtype") === "Popup" ? getDictionary(annotation, "Parent") : annotation;
	return INTERACTIVE_SUBTYPES.has(getName(owner, "Subtype") ?? "");
}

/** Returns the fields and marks that flattenPdf turns into page content. */
export function getFlattenableAnnotations(pdf: PDFDocument): PDFDict[] {
	return getAnnotations(pdf.getPages()).filter(
		(annotation) => !isInteractive(annotation) && getName(annotation, "Subtype") !== "Popup",
	);
}

function getAppearance(annotation: PDFDict): PDFStream | undefined {
	const appearances = getDictionary(annotation, "AP");
	const state = getName(annotation, "AS") ?? getName(annotation, "V") ?? "Off";
	return getStream(appearances, "N") ?? getStream(getDictionary(appearances, "N"), state);
}

/** Returns operators that fit appearance to the annotation's rectangle: ISO 32000-2, 12.5.5. */
function createAppearanceOperators(
	page: PDFPage,
	annotation: PDFDict,
	appearance: PDFStream,
	[left, bottom, right, top]: PdfBox,
): string {
	const formBox = getBox(appearance.dict, "BBox");
	if (!formBox) return "";
	const matrix = getNumbers(appearance.dict, "Matrix");
	const { x, y, w, h } = transformBox(formBox, matrix.length === IDENTITY_MATRIX.length ? matrix : IDENTITY_MATRIX);
	if (w === 0 || h === 0) return "";

	const form = PDFRawStream.of(appearance.dict.clone(), appearance.getContents());
	setEntry(form.dict, "Subtype", PDFName.of("Form"));
	const layer = annotation.get(PDFName.of("OC"));
	if (layer) setEntry(form.dict, "OC", layer);
	const formKey = page.node.newXObject("Flattened", page.doc.context.register(form));
	const [scaleX, scaleY] = [(right - left) / w, (top - bottom) / h];
	return `q ${formatOperands([scaleX, 0, 0, scaleY, left - x * scaleX, bottom - y * scaleY])} cm ${formKey} Do Q\n`;
}

/** Returns the operators that replace annotation, or null if it has to remain an annotation. */
function flattenAnnotation(page: PDFPage, annotation: PDFDict): string | null {
	if (isInteractive(annotation)) return null;
	const box = getBox(annotation, "Rect");
	if (!box || (getNumber(annotation, "F") ?? 0) & INVISIBLE_FLAGS) return "";
	const appearance = getAppearance(annotation) ?? createMarkupAppearance(annotation, box);
	if (appearance) return createAppearanceOperators(page, annotation, appearance, box);
	return isWidget(annotation) || getName(annotation, "Subtype") === "Popup" ? "" : null;
}

function flattenPage(page: PDFPage): void {
	const keptAnnotations: PDFObject[] = [];
	let operators = "";
	for (const reference of getElements(page.node, "Annots")) {
		const annotation = page.doc.context.lookup(reference);
		const replacement = annotation instanceof PDFDict ? flattenAnnotation(page, annotation) : "";
		if (replacement === null) keptAnnotations.push(reference);
		else operators += replacement;
	}
	setEntry(page.node, "Annots", keptAnnotations);
	if (operators !== "") drawInUserSpace(page, operators);
}

/** Turns form fields, stamps, highlights and drawings into page content. Links, notes and attachments stay usable. */
export async function flattenPdf(pdf: PDFDocument, fontBytes: Uint8Array, signal?: AbortSignal): Promise<void> {
	const yieldIfDue = createTimeSlicer(signal);
	await updateFieldAppearances(pdf, fontBytes, yieldIfDue);
	for (const page of pdf.getPages()) {
		await yieldIfDue();
		flattenPage(page);
	}
	deleteEntries(pdf.catalog, ["AcroForm", "Perms"]);
}
