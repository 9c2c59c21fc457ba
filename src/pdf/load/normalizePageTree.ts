import { PDFDict, type PDFDocument, PDFName, type PDFObject, PDFPageLeaf, PDFRef } from "@cantoo/pdf-lib";
import { deleteEntries, getDictionary, getElements, getEntry, getName, setEntry } from "@/pdf/objects/entries";
import { setPageTree } from "@/pdf/pages/setPageTree";

type Attribute = [PDFName, PDFObject];

const INHERITABLE_KEYS = PDFPageLeaf.InheritableEntries.map((key) => PDFName.of(key));
/** The resources to which pdf-lib adds when it draws on a page. */
const DRAWING_RESOURCE_KEYS = ["ExtGState", "Font", "XObject"];

/** Viewers ignore an entry of another type, such as an empty array for an empty dictionary. pdf-lib throws on it. */
function deleteNonDictionaries(dictionary: PDFDict | undefined, keys: readonly string[]): void {
	const invalidKeys = keys.filter((key) => !getDictionary(dictionary, key));
	deleteEntries(dictionary, invalidKeys);
}

function createPage(node: PDFDict, attributes: readonly Attribute[]): PDFPageLeaf {
	const page = PDFPageLeaf.fromMapWithContext(new Map([...node.entries(), ...attributes]), node.context);
	page.set(PDFName.Type, PDFName.Page);
	deleteNonDictionaries(page, ["Resources"]);
	deleteNonDictionaries(getDictionary(page, "Resources"), DRAWING_RESOURCE_KEYS);
	// Pages can share these arrays, and pdf-lib appends to them in place.
	for (const key of ["Contents", "Annots"]) if (getEntry(page, key)) setEntry(page, key, getElements(page, key));
	return page;
}

/** Replaces the page tree with a flat one whose pages inherit nothing. Throws if a page is missing. */
export function normalizePageTree(pdf: PDFDocument): void {
	const { context } = pdf;
	const pageRefs = new Set<PDFRef>();
	const visitedBranches = new Set<PDFDict>();

	function visitNode(reference: PDFObject | undefined, inheritedAttributes: readonly Attribute[]): void {
		const node = context.lookup(reference);
		if (!(node instanceof PDFDict)) throw new Error(`Page tree node ${reference} is not a dictionary`);
		const ownAttributes = node.entries().filter(([key]) => INHERITABLE_KEYS.includes(key) && node.lookup(key));
		const attributes = [...inheritedAttributes, ...ownAttributes];
		if (getName(node, "Type") === "Pages" || getEntry(node, "Kids")) {
			if (visitedBranches.has(node)) throw new Error(`Page tree node ${reference} occurs twice`);
			visitedBranches.add(node);
			for (const child of getElements(node, "Kids")) visitNode(child, attributes);
			// Deleting the branch keeps a stray reference to it from retaining its resources.
			if (reference instanceof PDFRef) context.delete(reference);
		} else {
			const pageRef = reference instanceof PDFRef && !pageRefs.has(reference) ? reference : context.nextRef();
			context.assign(pageRef, createPage(node, attributes));
			pageRefs.add(pageRef);
		}
	}

	visitNode(pdf.catalog.get(PDFName.of("Pages")), []);
	if (pageRefs.size === 0) throw new Error("The page tree has no pages");
	setPageTree(pdf, [...pageRefs]);
}
