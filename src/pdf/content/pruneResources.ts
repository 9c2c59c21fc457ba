import { PDFArray, PDFDict, PDFName, type PDFObject, type PDFPage, PDFStream } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getAnnotations, getFieldsOfPages } from "@/pdf/forms/fieldTree";
import { getDictionary, getElements, getName, setEntry } from "@/pdf/objects/entries";
import { findNames, readContent } from "./readContent";

/** These colour spaces apply without being named in the content. */
const IMPLICIT_NAMES = ["DefaultGray", "DefaultRGB", "DefaultCMYK"].map((name) => PDFName.of(name));

/** Returns the content streams of a page, form XObject, tiling pattern or Type 3 font. */
function getContentStreams(owner: PDFObject | undefined): PDFObject[] {
	if (owner instanceof PDFStream) {
		return getName(owner.dict, "Subtype") === "Image" ? [] : [owner];
	}
	if (!(owner instanceof PDFDict)) return [];
	return getDictionary(owner, "CharProcs")?.values() ?? getElements(owner, "Contents");
}

function getOwnDictionary(object: PDFObject | undefined): PDFDict | undefined {
	if (object instanceof PDFStream) return object.dict;
	return object instanceof PDFDict ? object : undefined;
}

function findUsedNames(owner: PDFObject, resources: PDFDict): Set<PDFName> {
	const { context } = resources;
	const categories = resources.values().map((category) => getOwnDictionary(context.lookup(category)));
	const names = new Set(IMPLICIT_NAMES);
	const owners = new Set([owner]);
	for (const currentOwner of owners) {
		for (const name of findNames(readContent(context, getContentStreams(currentOwner)))) {
			names.add(name);
			for (const resource of categories.map((category) => category?.lookup(name))) {
				// A form or font without resources of its own uses those of the page.
				if (resource && !getDictionary(getOwnDictionary(resource), "Resources")) owners.add(resource);
			}
		}
	}
	return names;
}

function pruneOwnResources(owner: PDFObject): void {
	const dictionary = getOwnDictionary(owner);
	const resources = getDictionary(dictionary, "Resources");
	if (!dictionary || !resources) return;
	const usedNames = findUsedNames(owner, resources);
	const prunedResources = resources.clone();
	for (const categoryName of resources.keys()) {
		const category = resources.lookup(categoryName);
		if (!(category instanceof PDFDict)) continue;
		const usedEntries = category.entries().filter(([name]) => usedNames.has(name));
		prunedResources.set(categoryName, PDFDict.fromMapWithContext(new Map(usedEntries), resources.context));
	}
	setEntry(dictionary, "Resources", prunedResources);
}

/**
 * Gives pages, and every form, pattern, font and appearance that they use, resources limited to the names in their own
 * content. Many writers share one resource dictionary, through which each page retains the images of all others.
 */
export async function pruneResources(pages: readonly PDFPage[], yieldIfDue: YieldIfDue): Promise<void> {
	const objects = new Set<PDFObject | undefined>();
	for (const page of pages) {
		await yieldIfDue();
		pruneOwnResources(page.node);
		objects.add(getDictionary(page.node, "Resources"));
	}
	for (const field of getFieldsOfPages(pages)) {
		const defaultResources = getDictionary(field, "DR");
		if (defaultResources) setEntry(field, "DR", field.context.obj({ Font: defaultResources.get(PDFName.Font) }));
	}
	for (const annotation of getAnnotations(pages)) {
		objects.add(getDictionary(annotation, "AP")).add(getDictionary(annotation, "MK"));
	}
	for (const object of objects) {
		const dictionary = getOwnDictionary(object);
		if (!object || getName(dictionary, "Type") === "Page") continue;
		pruneOwnResources(object);
		const children = object instanceof PDFArray ? object.asArray() : (dictionary?.values() ?? []);
		for (const child of children) objects.add(pages[0].doc.context.lookup(child));
		if (dictionary) await yieldIfDue();
	}
}
