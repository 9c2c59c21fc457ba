import type { DocumentRecord, Page } from "@/domain/document";
import { listPassages, type PagePassage } from "@/domain/retrieval/listPassages";
import { PassageIndex } from "@/domain/retrieval/PassageIndex";
import type { PageText } from "@/domain/search/pageText";
import { yieldToEventLoop } from "@/lib/cancellation";
import { analyzeDocumentText } from "./documentText";

export type DocumentPassage = PagePassage & { pageIndex: number; pageText: PageText };

export async function indexPassages(
	document: DocumentRecord,
	pages: Page[],
	signal?: AbortSignal,
): Promise<PassageIndex<DocumentPassage>> {
	const index = new PassageIndex<DocumentPassage>();
	for (const [pageIndex, pageText] of (await analyzeDocumentText(document, pages, signal)).entries()) {
		for (const passage of listPassages(pageText)) index.addPassage({ ...passage, pageIndex, pageText });
		await yieldToEventLoop(signal);
	}
	return index;
}
