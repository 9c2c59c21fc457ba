import { type PDFContext, type PDFDict, PDFHexString, type PDFObject, typedArrayFor } from "@cantoo/pdf-lib";
import { getDictionaries, getElements, isPdfString } from "./entries";
import { decodeLatin1 } from "./streams";

/** Keys have one character per byte, so that they sort as a name tree requires. */
export type NameTreeEntries = Map<string, PDFObject>;

/** Returns roots and their descendants through /Kids, each once. */
export function collectTreeNodes(roots: readonly PDFDict[]): Set<PDFDict> {
	const nodes = new Set(roots);
	for (const node of nodes) for (const child of getDictionaries(node, "Kids")) nodes.add(child);
	return nodes;
}

export function readNameTree(root: PDFDict | undefined): NameTreeEntries {
	const entries: NameTreeEntries = new Map();
	for (const node of collectTreeNodes(root ? [root] : [])) {
		const elements = getElements(node, "Names");
		for (let index = 0; index + 1 < elements.length; index += 2) {
			const key = node.context.lookup(elements[index]);
			if (isPdfString(key)) entries.set(decodeLatin1(key.asBytes()), elements[index + 1]);
		}
	}
	return entries;
}

export function createNameTree(context: PDFContext, entries: NameTreeEntries): PDFDict {
	const sortedKeys = [...entries.keys()].sort();
	return context.obj({
		Names: sortedKeys.flatMap((key) => [PDFHexString.fromBytes(typedArrayFor(key)), entries.get(key)]),
	});
}
