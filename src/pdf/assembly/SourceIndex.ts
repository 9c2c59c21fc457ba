import { PDFArray, PDFDict, type PDFDocument, PDFName, PDFNumber, type PDFObject, type PDFPage } from "@cantoo/pdf-lib";
import { getAllFields, getAnnotations, getRootFields } from "@/pdf/forms/fieldTree";
import { getDictionary, getEntry, isPdfString } from "@/pdf/objects/entries";
import { type NameTreeEntries, readNameTree } from "@/pdf/objects/nameTrees";
import { decodeLatin1 } from "@/pdf/objects/streams";

/** The document-wide structures of a source. The parts of a split share one, so that their total cost stays linear. */
export class SourceIndex {
	readonly rootFields: PDFDict[];
	readonly annotationsAndFields: Set<PDFDict>;
	private readonly namedDestinations: NameTreeEntries;
	private readonly destinationsByPageRef = new Map<PDFObject, [name: string, destination: PDFArray][]>();

	constructor(readonly pdf: PDFDocument) {
		this.rootFields = getRootFields(pdf);
		this.annotationsAndFields = new Set([...getAnnotations(pdf.getPages()), ...getAllFields(pdf)]);
		this.namedDestinations = readNameTree(getDictionary(getDictionary(pdf.catalog, "Names"), "Dests"));
		for (const [name, destination] of getDictionary(pdf.catalog, "Dests")?.entries() ?? []) {
			this.namedDestinations.set(name.decodeText(), destination);
		}
		for (const page of pdf.getPages()) this.destinationsByPageRef.set(page.ref, []);
		for (const [name, value] of this.namedDestinations) {
			const destination = this.resolveDestination(value);
			if (destination) this.destinationsByPageRef.get(destination.get(0))?.push([name, destination]);
		}
	}

	listNamedDestinations(pages: readonly PDFPage[]): [name: string, destination: PDFArray][] {
		return pages.flatMap((page) => this.destinationsByPageRef.get(page.ref) ?? []);
	}

	/** Returns the explicit form of destination, which starts with a page reference, or undefined if it has none. */
	resolveDestination(destination: PDFObject | undefined): PDFArray | undefined {
		const { context } = this.pdf;
		let value = context.lookup(destination);
		if (isPdfString(value) || value instanceof PDFName) {
			value = context.lookup(this.namedDestinations.get(decodeLatin1(value.asBytes())));
		}
		if (value instanceof PDFDict) value = getEntry(value, "D");
		if (!(value instanceof PDFArray)) return undefined;
		const [page, ...view] = value.asArray();
		// Some writers give a page index, which the standard allows only in a link to another file.
		const pageRef = page instanceof PDFNumber ? this.pdf.getPages()[page.asNumber()]?.ref : page;
		return pageRef && context.obj([pageRef, ...view]);
	}
}
