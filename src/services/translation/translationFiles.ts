import { z } from "zod";
import type { DocumentRecord } from "@/domain/document";
import type { LanguagePair } from "@/domain/translation/languages";
import { type TranslationPage, translationPageSchema } from "@/domain/translation/TranslationPage";
import type { FileStorage } from "@/platform/FileStorage";
import { getTextCacheDirectory } from "@/services/documents/documentFiles";
import { readJsonFile } from "@/services/storage/readJsonFile";

const FORMAT_VERSION = 1;

const pageFileSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), page: translationPageSchema });

/** Identifies one translation of one revision of a document's text. */
export type TranslationKey = { document: DocumentRecord; pair: LanguagePair };

function getTranslationDirectory({ document, pair }: TranslationKey): string {
	return `${getTextCacheDirectory(document)}/translation-${pair.from}-${pair.to}`;
}

/** Stores nothing of a protected document. */
export async function storeTranslationPage(
	files: FileStorage,
	key: TranslationKey,
	page: TranslationPage,
): Promise<void> {
	if (key.document.passwordProtected) return;
	const path = `${getTranslationDirectory(key)}/${page.pageIndex}.json`;
	await files.writeText(path, JSON.stringify({ formatVersion: FORMAT_VERSION, page }));
}

/** Returns sourcePages with the stored pages in their place. A page whose write was interrupted is translated again. */
export async function restoreTranslationPages(
	files: FileStorage,
	key: TranslationKey,
	sourcePages: readonly TranslationPage[],
): Promise<TranslationPage[]> {
	const directory = getTranslationDirectory(key);
	const entries = await files.listDirectory(directory);
	const results = await Promise.allSettled(
		entries.map(({ name }) => readJsonFile(files, `${directory}/${name}`, pageFileSchema)),
	);
	const storedPages = results.flatMap((result) => (result.status === "fulfilled" ? result.value.page : []));
	return sourcePages.map((page) => storedPages.find(({ pageIndex }) => pageIndex === page.pageIndex) ?? page);
}
