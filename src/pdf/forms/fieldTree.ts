import type { PDFDict, PDFDocument, PDFPage } from "@cantoo/pdf-lib";
import { getDictionaries, getDictionary, getName } from "@/pdf/objects/entries";
import { collectTreeNodes } from "@/pdf/objects/nameTrees";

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
