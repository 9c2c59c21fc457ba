import { PDFArray, PDFDict, type PDFDocument, PDFName, PDFNumber, type PDFObject, type PDFPage } from "@cantoo/pdf-lib";
import { getDictionary, getEntry, getName, isPdfString } from "@/pdf/objects/entries";
import { type NameTreeEntries, readNameTree } from "@/pdf/objects/nameTrees";
import { decodeLatin1 } from "@/pdf/objects/streams";

/** Returns the destination of a go-to action, or undefined for any other dictionary. */
export function getActionDestination(action: PDFDict | undefined): PDFObject | undefined {
	return getName(action, "S") === "GoTo" ? getEntry(action, "D") : undefined;
}

/** Returns the destination of a link annotation or outline item, or undefined if it does not point into its document. */
export function getLinkDestination(link: PDFDict): PDFObject | undefined {
	return getEntry(link, "Dest") ?? getActionDestination(getDictionary(link, "A"));
}

/** Resolves the destinations of a document of which only keptPages remain. */
export class Destinations {
	readonly namedDestinations: NameTreeEntries;
	private readonly keptPageRefs: Set<PDFObject | undefined>;

	constructor(
		private readonly pdf: PDFDocument,
		keptPages: readonly PDFPage[],
	) {
		this.keptPageRefs = new Set(keptPages.map((page) => page.ref));
		this.namedDestinations = readNameTree(getDictionary(getDictionary(pdf.catalog, "Names"), "Dests"));
		for (const [name, destination] of getDictionary(pdf.catalog, "Dests")?.entries() ?? []) {
			this.namedDestinations.set(name.decodeText(), destination);
		}
	}

	/** Returns the explicit form of destination, or undefined if it is not on a kept page. */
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
		return this.keptPageRefs.has(pageRef) ? context.obj([pageRef, ...view]) : undefined;
	}
}
