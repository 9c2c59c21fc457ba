import { PDFDict, type PDFDocument, PDFPageTree, type PDFRef } from "@cantoo/pdf-lib";
import { setEntry } from "@/pdf/objects/entries";

/** Makes pageRefs the pages of pdf. Call it before pdf.getPages, which caches its result. */
export function setPageTree({ context, catalog }: PDFDocument, pageRefs: PDFRef[]): void {
	const pageTree = PDFPageTree.withContext(context);
	const pageTreeRef = context.register(pageTree);
	setEntry(pageTree, "Kids", pageRefs);
	setEntry(pageTree, "Count", context.obj(pageRefs.length));
	for (const pageRef of pageRefs) setEntry(context.lookup(pageRef, PDFDict), "Parent", pageTreeRef);
	setEntry(catalog, "Pages", pageTreeRef);
}
