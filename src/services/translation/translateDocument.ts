import type { JobContext } from "@/domain/job";
import { isTranslated, type TranslationPage } from "@/domain/translation/TranslationPage";
import { throwIfCancelled } from "@/lib/cancellation";
import { createSerialQueue } from "@/lib/createSerialQueue";
import type { AppServices } from "@/services/AppServices";
import { assertSourceText, hasSourceText, recognizeSourcePage } from "./sourcePages";
import { storeTranslationPage, type TranslationKey } from "./translationFiles";

export type TranslationStage = "recognizing" | "translating";

type TranslationInput = TranslationKey & {
	/** Every page of the document. Translated pages are skipped, which resumes an earlier job. */
	pages: readonly TranslationPage[];
	/** Earlier pages are left as they are. Defaults to 0. */
	startPageIndex?: number;
	onPagesChange?: (pages: TranslationPage[]) => void;
	onStageChange?: (stage: TranslationStage) => void;
};

/** translations belongs to the first blocks of page. */
function applyTranslations(page: TranslationPage, translations: readonly string[]): TranslationPage {
	const blocks = page.blocks.map((block, index) => ({
		...block,
		translation: translations[index] ?? block.translation,
	}));
	return { ...page, blocks, status: translations.length === blocks.length ? "translated" : page.status };
}

/** Recognizes the pages that lack source text, then translates and stores page by page. Each stage reports pages. */
export async function translateDocument(
	services: AppServices,
	{ pages: initialPages, startPageIndex = 0, onPagesChange, onStageChange, ...key }: TranslationInput,
	{ signal, reportProgress }: JobContext,
): Promise<TranslationPage[]> {
	const pages = [...initialPages];

	async function updatePage(page: TranslationPage): Promise<void> {
		throwIfCancelled(signal);
		if (page.status !== pages[page.pageIndex].status) await storeTranslationPage(services.platform.files, key, page);
		pages[page.pageIndex] = page;
		onPagesChange?.([...pages]);
	}

	async function recognizeUnreadPages(): Promise<void> {
		const unreadPages = pages
			.slice(startPageIndex)
			.filter((page) => page.status === "pending" && !hasSourceText(page, key.pair.from));
		if (unreadPages.length === 0) return;
		onStageChange?.("recognizing");
		const documentPages = await services.documents.readPages(key.document.id);
		for (const page of unreadPages) {
			reportProgress(page.pageIndex, pages.length);
			const documentPage = documentPages[page.pageIndex];
			await updatePage(await recognizeSourcePage(services, { ...key, page, documentPage }, signal));
		}
	}

	await recognizeUnreadPages();
	assertSourceText(pages, key.pair.from);
	const remainingPages = pages.slice(startPageIndex).filter((page) => !isTranslated(page));

	async function distributeTranslations(translations: readonly string[]): Promise<void> {
		let offset = 0;
		for (const page of remainingPages) {
			const pageTranslations = translations.slice(offset, offset + page.blocks.length);
			offset += page.blocks.length;
			if (isTranslated(pages[page.pageIndex])) continue;
			await updatePage(applyTranslations(page, pageTranslations));
			reportProgress(page.pageIndex + pageTranslations.length / Math.max(page.blocks.length, 1), pages.length);
			if (offset > translations.length) return;
		}
	}

	onStageChange?.("translating");
	await distributeTranslations([]);
	const paragraphs = remainingPages.flatMap((page) => page.blocks.map((block) => block.original));
	const enqueueTask = createSerialQueue();
	try {
		await services.translator.translateText(paragraphs, key.pair, {
			signal,
			onProgress: (translations) => enqueueTask(() => distributeTranslations(translations)),
		});
	} finally {
		// A cancelled translator rejects at once. A write that outlived the job could recreate a deleted document's files.
		await enqueueTask(async () => {});
	}
	return pages;
}
