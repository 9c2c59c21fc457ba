import type { LanguagePair } from "@/domain/translation/languages";
import { throwIfCancelled } from "@/lib/cancellation";
import type { TranslationOptions, Translator } from "@/services/translation/Translator";

/** Replaces the words that dictionary lists, one paragraph at a time. */
export class DictionaryTranslator implements Translator {
	readonly receivedParagraphs: string[] = [];

	constructor(private readonly dictionary: Record<string, string>) {}

	async translateText(paragraphs: readonly string[], _pair: LanguagePair, options: TranslationOptions = {}) {
		const translations: string[] = [];
		for (const paragraph of paragraphs) {
			throwIfCancelled(options.signal);
			this.receivedParagraphs.push(paragraph);
			translations.push(paragraph.replace(/\p{L}+/gu, (word) => this.dictionary[word] ?? word));
			await options.onProgress?.(translations);
		}
		return translations;
	}
}
