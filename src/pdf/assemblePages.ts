import { PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";
import type { PageRange } from "@/domain/pageRanges";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { copyForm } from "./assembly/copyForm";
import { copyLayers } from "./assembly/copyLayers";
import { copyNameTrees } from "./assembly/copyNameTrees";
import { copyOutlines } from "./assembly/copyOutlines";
import { PageCopier } from "./assembly/PageCopier";
import { SourceIndex } from "./assembly/SourceIndex";
import { pruneResources } from "./content/pruneResources";
import { setEntry } from "./objects/entries";
import { setPageTree } from "./pages/setPageTree";

const DOCUMENT_SETTING_KEYS = ["Lang", "OutputIntents", "PageLayout", "PageMode", "ViewerPreferences"];

/** Returns the group of each page. A group has distinct pages of one document, so a repeated page starts another. */
function assignGroups(pages: readonly PDFPage[]): PDFPage[][] {
	const groups: PDFPage[][] = [];
	return pages.map((page) => {
		const group = groups.find((candidate) => candidate[0].doc === page.doc && !candidate.includes(page)) ?? [];
		if (group.length === 0) groups.push(group);
		group.push(page);
		return group;
	});
}

function copyDocumentSettings(target: PDFDocument, copier: PageCopier): void {
	target.context.trailerInfo.Info = copier.copyValue(copier.source.context.trailerInfo.Info);
	target.context.header = copier.source.context.header;
	for (const key of DOCUMENT_SETTING_KEYS) {
		const value = copier.copyValue(copier.source.catalog.get(PDFName.of(key)));
		if (value) setEntry(target.catalog, key, value);
	}
}

async function copyPages(
	pages: readonly PDFPage[],
	{ hasRemovedContent, sourceIndex }: { hasRemovedContent: boolean; sourceIndex?: SourceIndex },
	signal: AbortSignal | undefined,
): Promise<PDFDocument> {
	if (pages.length === 0) throw new RangeError("pages must not be empty");
	const yieldIfDue = createTimeSlicer(signal);
	const target = await PDFDocument.create({ updateMetadata: false });
	const pageGroups = assignGroups(pages);
	const groups = [...new Set(pageGroups)];
	const copiers = groups.map(
		(group) => new PageCopier(sourceIndex ?? new SourceIndex(group[0].doc), group, target, hasRemovedContent),
	);
	const pageRefs = pages.map((page, index) => copiers[groups.indexOf(pageGroups[index])].copyIndirectObject(page.node));
	for (const copier of copiers) {
		await copier.source.flush();
		if (!copier.isComplete) await pruneResources(copier.pages, yieldIfDue);
		await copier.copyPendingObjects(yieldIfDue);
	}
	setPageTree(target, pageRefs);

	await copyForm(target, copiers, yieldIfDue);
	await copyNameTrees(target, copiers, yieldIfDue);
	await copyLayers(target, copiers, yieldIfDue);
	copyOutlines(target, copiers);
	copyDocumentSettings(target, copiers[0]);
	for (const copier of copiers) await copier.copyPendingObjects(yieldIfDue);
	return target;
}

/**
 * Returns a new document with pages in the given order, which may come from any documents: merge, split, extract,
 * delete, reorder and insert. It has the outline items, links, named destinations, form fields and layers of these
 * pages and nothing of the others. The title and viewer settings are those of the first page's document.
 */
export function assemblePages(pages: readonly PDFPage[], signal?: AbortSignal): Promise<PDFDocument> {
	return copyPages(pages, { hasRemovedContent: false }, signal);
}

/** Like assemblePages, for one of several parts of the document of sourceIndex. */
export function assemblePart(
	sourceIndex: SourceIndex,
	{ firstIndex, lastIndex }: PageRange,
	signal?: AbortSignal,
): Promise<PDFDocument> {
	const pages = sourceIndex.pdf.getPages().slice(firstIndex, lastIndex + 1);
	return copyPages(pages, { hasRemovedContent: false, sourceIndex }, signal);
}

/** Like assemblePages, for pages from which content was removed: it omits what they do not use even if none is dropped. */
export function assembleSanitizedPages(pages: readonly PDFPage[], signal?: AbortSignal): Promise<PDFDocument> {
	return copyPages(pages, { hasRemovedContent: true }, signal);
}
