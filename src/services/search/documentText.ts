import type { DocumentRecord, Page } from "@/domain/document";
import { createPageText, type PageText } from "@/domain/search/pageText";
import { yieldToEventLoop } from "@/lib/cancellation";

const PAGES_PER_TASK = 4;

export function analyzePageText(document: DocumentRecord, page: Page): PageText {
	return createPageText(page.ocrBlocks, { isTable: document.scanMode === "table" });
}

/** Analyzes every page, yielding between batches so that a long document does not block input. */
export async function analyzeDocumentText(
	document: DocumentRecord,
	pages: readonly Page[],
	signal?: AbortSignal,
): Promise<PageText[]> {
	const pageTexts: PageText[] = [];
	for (const page of pages) {
		pageTexts.push(analyzePageText(document, page));
		if (pageTexts.length % PAGES_PER_TASK === 0) await yieldToEventLoop(signal);
	}
	return pageTexts;
}

/** Returns the text as the text view shows it, with a blank line between pages. */
export async function getDocumentText(document: DocumentRecord, pages: readonly Page[]): Promise<string> {
	const pageTexts = await analyzeDocumentText(document, pages);
	return pageTexts
		.map(({ text }) => text)
		.filter((text) => text !== "")
		.join("\n\n");
}
