import { type PDFDict, type PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";
import type { Size } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { assemblePages, assembleSanitizedPages } from "./assemblePages";
import { getAnnotations } from "./forms/fieldTree";
import { setEntry } from "./objects/entries";
import { addPageText } from "./searchable/addPageText";
import { embedInterFont } from "./text/embedInterFont";

/** jpegBytes fills a page of the given size. ocrBlocks are the words to keep, in the new page's display space. */
export type PageReplacement = { pageIndex: number; size: Size; jpegBytes: Uint8Array; ocrBlocks: readonly OcrBlock[] };

const KEPT_PAGE_KEYS = [PDFName.Type, PDFName.Parent, PDFName.of("UserUnit")];

function clearDictionary(dictionary: PDFDict, keptKeys: readonly PDFName[] = []): void {
	for (const key of dictionary.keys()) if (!keptKeys.includes(key)) dictionary.delete(key);
}

function clearPages(pdf: PDFDocument, pages: readonly PDFPage[]): void {
	// An action on another page can refer to an annotation, so removing it from its page is not enough.
	const keptAnnotations = new Set(getAnnotations(pdf.getPages().filter((page) => !pages.includes(page))));
	for (const annotation of getAnnotations(pages)) if (!keptAnnotations.has(annotation)) clearDictionary(annotation);
	for (const page of pages) clearDictionary(page.node, KEPT_PAGE_KEYS);
}

/**
 * Returns a copy of source in which each replaced page has only its image and words. The copy has none of their streams,
 * resources, annotations, fields or thumbnails, and no structure tree, XMP, XFA, script or attachment of the document.
 * It keeps the document information, and the outline items, named destinations and links that point to those pages.
 */
export async function replacePagesWithImages(
	source: PDFDocument,
	replacements: readonly PageReplacement[],
	fontBytes: Uint8Array,
	signal?: AbortSignal,
): Promise<PDFDocument> {
	const pdf = await assemblePages(source.getPages(), signal);
	const yieldIfDue = createTimeSlicer(signal);
	const font = await embedInterFont(pdf, fontBytes);
	const replacedPages = replacements.map(({ pageIndex }) => pdf.getPage(pageIndex));
	clearPages(pdf, replacedPages);
	for (const { pageIndex, size, jpegBytes, ocrBlocks } of replacements) {
		await yieldIfDue();
		const page = pdf.getPage(pageIndex);
		setEntry(page.node, "MediaBox", [0, 0, size.width, size.height]);
		page.drawImage(await pdf.embedJpg(jpegBytes), { width: size.width, height: size.height });
		addPageText(page, font, ocrBlocks);
	}
	return assembleSanitizedPages(pdf.getPages(), signal);
}
