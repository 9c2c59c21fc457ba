import type { PDFDocument, PDFObject } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getDictionary, setEntry } from "@/pdf/objects/entries";
import { createNameTree, type NameTreeEntries, readNameTree } from "@/pdf/objects/nameTrees";
import type { PageCopier } from "./PageCopier";
import { createUniqueName } from "./uniqueNames";

const TREE_NAMES = ["Dests", "EmbeddedFiles", "JavaScript"];

function getKeptEntries(copier: PageCopier, treeName: string): Iterable<[string, PDFObject]> {
	const { sourceIndex, source, pages, isComplete } = copier;
	if (treeName === "Dests") return sourceIndex.listNamedDestinations(pages);
	// An attachment or a script belongs to no page, and can repeat the content of a dropped one.
	return isComplete ? readNameTree(getDictionary(getDictionary(source.catalog, "Names"), treeName)) : [];
}

/** Copies named destinations, attachments, and the scripts that form fields call. */
export async function copyNameTrees(
	target: PDFDocument,
	copiers: readonly PageCopier[],
	yieldIfDue: YieldIfDue,
): Promise<void> {
	const { context, catalog } = target;
	const trees = context.obj({});
	for (const treeName of TREE_NAMES) {
		const entries: NameTreeEntries = new Map();
		for (const copier of copiers) {
			for (const [name, value] of getKeptEntries(copier, treeName)) {
				const copiedValue = copier.copyValue(value);
				if (copiedValue) entries.set(createUniqueName(name, entries), copiedValue);
				await yieldIfDue();
			}
		}
		if (entries.size > 0) setEntry(trees, treeName, context.register(createNameTree(context, entries)));
	}
	if (trees.keys().length > 0) setEntry(catalog, "Names", trees);
}
