import type { LanguagePair } from "@/domain/translation/languages";

export type TranslationOptions = {
	signal?: AbortSignal;
	/** Receives the translations of all paragraphs so far. Translation continues when it resolves. */
	onProgress?: (translations: readonly string[]) => Promise<void>;
};

export interface Translator {
	/**
	 * Returns one translation per paragraph, with the same tabs and line feeds.
	 * Rejects with the code "modelMissing" unless both languages of pair are downloaded.
	 */
	translateText(paragraphs: readonly string[], pair: LanguagePair, options?: TranslationOptions): Promise<string[]>;
}
