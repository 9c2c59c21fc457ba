import { AppError } from "@/domain/AppError";
import type { DocumentRecord, Page } from "@/domain/document";
import { isCjkText } from "@/domain/translation/detectLanguage";
import type { Language } from "@/domain/translation/languages";
import { createTranslationBlocks, type TranslationPage } from "@/domain/translation/TranslationPage";
import type { OcrScript } from "@/platform/OcrEngine";
import type { AppServices } from "@/services/AppServices";
import { analyzeDocumentText, analyzePageText } from "@/services/search/documentText";
import { recognizePages } from "@/services/tools/recognizeDocumentText";
import type { TranslationKey } from "./translationFiles";

const CJK_SCRIPTS: Partial<Record<Language, OcrScript>> = { zh: "chinese", ja: "japanese", ko: "korean" };

/** Returns the untranslated paragraphs and tables of pages. The layout analysis joins wrapped lines. */
export async function listSourcePages(
	document: DocumentRecord,
	pages: readonly Page[],
	signal?: AbortSignal,
): Promise<TranslationPage[]> {
	const pageTexts = await analyzeDocumentText(document, pages, signal);
	return pageTexts.map((text, pageIndex) => ({ pageIndex, status: "pending", blocks: createTranslationBlocks(text) }));
}

/** Scanning uses the Latin recognizer, which returns nothing or stray letters for Chinese, Japanese and Korean. */
export function hasSourceText({ blocks }: TranslationPage, language: Language): boolean {
	return CJK_SCRIPTS[language] ? blocks.some((block) => isCjkText(block.original)) : blocks.length > 0;
}

export function assertSourceText(pages: readonly TranslationPage[], language: Language): void {
	if (pages.some((page) => hasSourceText(page, language))) return;
	throw new AppError("sourceTextMissing", `None of ${pages.length} pages has text in the script of ${language}`);
}

/**
 * Returns page with text from the recognizer of the source language, or with its current text if that finds none.
 * The document's own text is never replaced, so choosing the wrong language loses nothing.
 */
export async function recognizeSourcePage(
	services: AppServices,
	{ document, pair, page, documentPage }: TranslationKey & { page: TranslationPage; documentPage: Page },
	signal: AbortSignal,
): Promise<TranslationPage> {
	const input = { pages: [documentPage], script: CJK_SCRIPTS[pair.from] };
	const results = await recognizePages(services, input, { signal, reportProgress: () => {} });
	const blocks = results.flatMap((result) => createTranslationBlocks(analyzePageText(document, result)));
	const recognizedPage: TranslationPage = { ...page, status: "recognized", blocks };
	return hasSourceText(recognizedPage, pair.from) ? recognizedPage : { ...recognizedPage, blocks: page.blocks };
}
