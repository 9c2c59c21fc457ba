import type { PDFDict, PDFDocument, PDFObject, PDFPage } from "@cantoo/pdf-lib";
import { getDictionaries, getDictionary, getEntry, getName, setEntry } from "@/pdf/objects/entries";
import { collectTreeNodes } from "@/pdf/objects/nameTrees";

/** The default appearance and the alignment, which a field inherits from its form. */
const INHERITED_KEYS = ["DA", "Q"];

export function getAcroForm(pdf: PDFDocument): PDFDict | undefined {
	return getDictionary(pdf.catalog, "AcroForm");
}

export function getAnnotations(pages: readonly PDFPage[]): PDFDict[] {
	return pages.flatMap((page) => getDictionaries(page.node, "Annots"));
}

export function isWidget(annotation: PDFDict): boolean {
	return getName(annotation, "Subtype") === "Widget";
}

/** Returns the widgets on pages and all their ancestors in the field tree. */
export function getFieldsOfPages(pages: readonly PDFPage[]): Set<PDFDict> {
	const fields = new Set(getAnnotations(pages).filter(isWidget));
	for (const field of fields) fields.add(getDictionary(field, "Parent") ?? field);
	return fields;
}

/** Includes the fields that are on a page but missing from /Fields, which viewers also show. */
export function getRootFields(pdf: PDFDocument): PDFDict[] {
	const fields = new Set([...getDictionaries(getAcroForm(pdf), "Fields"), ...getFieldsOfPages(pdf.getPages())]);
	return [...fields].filter((field) => !getDictionary(field, "Parent"));
}

/** Returns every field and widget. */
export function getAllFields(pdf: PDFDocument): PDFDict[] {
	return [...collectTreeNodes(getRootFields(pdf))];
}

/** Writes the defaults of their form into those of rootFields that have no value of their own. */
export function inheritFormDefaults(
	rootFields: readonly PDFDict[],
	getDefault: (key: string) => PDFObject | undefined,
): void {
	for (const key of INHERITED_KEYS) {
		const value = getDefault(key);
		for (const field of rootFields) if (value && !getEntry(field, key)) setEntry(field, key, value);
	}
}
