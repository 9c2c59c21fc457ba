import {
	type PDFArray,
	type PDFDict,
	type PDFDocument,
	type PDFObject,
	type PDFPage,
	PDFPageLeaf,
} from "@cantoo/pdf-lib";
import { getAnnotations, getFieldsOfPages } from "@/pdf/forms/fieldTree";
import { deleteEntries, getEntry, getName, setEntry } from "@/pdf/objects/entries";
import { getActionDestination } from "./linkDestinations";
import { ObjectCopier } from "./ObjectCopier";
import type { SourceIndex } from "./SourceIndex";

/** Objects of these types refer to the whole source document. */
const DOCUMENT_LEVEL_TYPES = new Set(["Catalog", "Pages", "Page", "StructTreeRoot", "StructElem"]);
/** Article beads, document parts and an editor's private data can describe other pages. */
const CROSS_PAGE_KEYS = ["Parent", "B", "DPart", "PieceInfo"];

/** Copies some pages of one document, and omits every object that belongs only to its other pages. */
export class PageCopier extends ObjectCopier {
	readonly source: PDFDocument;
	/** True if all content of source is kept, so that nothing has to be withheld. */
	readonly isComplete: boolean;
	private readonly keptPageNodes: Set<PDFDict>;
	private readonly keptPageRefs: Set<PDFObject>;
	private readonly keptAnnotationsAndFields: Set<PDFDict>;
	private readonly omittedDictionaries = new Set<PDFDict>();

	constructor(
		readonly sourceIndex: SourceIndex,
		readonly pages: readonly PDFPage[],
		target: PDFDocument,
		hasRemovedContent: boolean,
	) {
		super(sourceIndex.pdf.context, target.context);
		this.source = sourceIndex.pdf;
		this.isComplete = !hasRemovedContent && pages.length === this.source.getPageCount();
		this.keptPageNodes = new Set(pages.map((page) => page.node));
		this.keptPageRefs = new Set(pages.map((page) => page.ref));
		this.keptAnnotationsAndFields = this.isComplete
			? sourceIndex.annotationsAndFields
			: new Set([...getAnnotations(pages), ...getFieldsOfPages(pages)]);
	}

	/** Returns the explicit form of destination, or undefined if it is not on a kept page. */
	resolveDestination(destination: PDFObject | undefined): PDFArray | undefined {
		const explicitDestination = this.sourceIndex.resolveDestination(destination);
		return explicitDestination && this.keptPageRefs.has(explicitDestination.get(0)) ? explicitDestination : undefined;
	}

	/** Omits those of dictionaries that nothing copied so far refers to. */
	omitUnusedDictionaries(dictionaries: readonly PDFDict[]): void {
		for (const dictionary of dictionaries)
			if (!this.targetRefs.has(dictionary)) this.omittedDictionaries.add(dictionary);
	}

	override isOmitted(dictionary: PDFDict): boolean {
		if (this.keptPageNodes.has(dictionary)) return false;
		if (this.omittedDictionaries.has(dictionary)) return true;
		const isAnnotationOrField = this.sourceIndex.annotationsAndFields.has(dictionary);
		if (isAnnotationOrField && !this.keptAnnotationsAndFields.has(dictionary)) return true;
		if (DOCUMENT_LEVEL_TYPES.has(getName(dictionary, "Type") ?? "")) return true;
		const destination = getActionDestination(dictionary);
		return destination !== undefined && !this.resolveDestination(destination);
	}

	protected override copyDictionary(dictionary: PDFDict): PDFDict {
		if (this.keptPageNodes.has(dictionary)) {
			const page = dictionary.clone();
			deleteEntries(page, CROSS_PAGE_KEYS);
			return PDFPageLeaf.fromMapWithContext(super.copyDictionary(page).asMap(), this.targetContext);
		}
		// Explicit destinations stay correct when two sources use the same name.
		const destinationKey = getActionDestination(dictionary) ? "D" : "Dest";
		const sourceDestination = getEntry(dictionary, destinationKey);
		if (!sourceDestination) return super.copyDictionary(dictionary);
		// A link to a dropped page loses its destination but keeps its border, so the page looks the same.
		const link = dictionary.clone();
		deleteEntries(link, [destinationKey, "SD"]);
		const destination = this.resolveDestination(sourceDestination);
		if (destination) setEntry(link, destinationKey, destination);
		return super.copyDictionary(link);
	}
}
