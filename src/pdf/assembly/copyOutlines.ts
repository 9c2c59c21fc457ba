import { type PDFDict, type PDFDocument, PDFName, type PDFRef } from "@cantoo/pdf-lib";
import { sumNumbers } from "@/lib/math";
import { getDictionary, getNumber, setEntry } from "@/pdf/objects/entries";
import { getLinkDestination } from "./linkDestinations";
import type { PageCopier } from "./PageCopier";

type OutlineItem = { dictionary: PDFDict; isOpen: boolean; children: OutlineItem[] };

/** The kept children of an omitted item move up to its level. */
function copyChildItems(
	target: PDFDocument,
	copier: PageCopier,
	parent: PDFDict | undefined,
	visitedItems: Set<PDFDict>,
): OutlineItem[] {
	const items: OutlineItem[] = [];
	for (let item = getDictionary(parent, "First"); item && !visitedItems.has(item); item = getDictionary(item, "Next")) {
		visitedItems.add(item);
		const children = copyChildItems(target, copier, item, visitedItems);
		const sourceDestination = getLinkDestination(item);
		const destination = copier.resolveDestination(sourceDestination);
		const action = sourceDestination ? undefined : getDictionary(item, "A");
		const isGroup = !sourceDestination && children.length > 0;
		if (copier.isComplete || destination || action || isGroup) {
			const dictionary = target.context.obj({
				Title: copier.copyValue(item.get(PDFName.Title)),
				C: copier.copyValue(item.get(PDFName.of("C"))),
				F: getNumber(item, "F"),
				Dest: copier.copyValue(destination),
				A: copier.copyValue(action),
			});
			items.push({ dictionary, isOpen: (getNumber(item, "Count") ?? 0) > 0, children });
		} else {
			items.push(...children);
		}
	}
	return items;
}

function countVisibleItems(items: readonly OutlineItem[]): number {
	return sumNumbers(items.map((item) => 1 + (item.isOpen ? countVisibleItems(item.children) : 0)));
}

function linkChildItems({ dictionary, isOpen, children }: OutlineItem, parentRef: PDFRef): void {
	if (children.length === 0) return;
	const { context } = dictionary;
	const childRefs = children.map((child) => context.register(child.dictionary));
	setEntry(dictionary, "First", childRefs[0]);
	setEntry(dictionary, "Last", childRefs[childRefs.length - 1]);
	setEntry(dictionary, "Count", context.obj((isOpen ? 1 : -1) * countVisibleItems(children)));
	for (const [index, child] of children.entries()) {
		setEntry(child.dictionary, "Parent", parentRef);
		if (index > 0) setEntry(child.dictionary, "Prev", childRefs[index - 1]);
		if (index < children.length - 1) setEntry(child.dictionary, "Next", childRefs[index + 1]);
		linkChildItems(child, childRefs[index]);
	}
}

export function copyOutlines(target: PDFDocument, copiers: readonly PageCopier[]): void {
	const children = copiers.flatMap((copier) =>
		copyChildItems(target, copier, getDictionary(copier.source.catalog, "Outlines"), new Set()),
	);
	if (children.length === 0) return;
	const dictionary = target.context.obj({ Type: "Outlines" });
	const rootRef = target.context.register(dictionary);
	linkChildItems({ dictionary, isOpen: true, children }, rootRef);
	setEntry(target.catalog, "Outlines", rootRef);
}
