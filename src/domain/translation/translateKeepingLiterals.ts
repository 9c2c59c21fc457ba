import { hasLetter } from "@/domain/layout/textPatterns";
import type { Language } from "./languages";
import { createLiteralPattern, NUMBER } from "./literalPatterns";

/** The models copy a short unknown code and place it like a noun. */
const PLACEHOLDER_PREFIX = "ZX";
const PLACEHOLDER_OR_NUMBER = new RegExp(`${PLACEHOLDER_PREFIX}\\d*|${NUMBER}`, "gu");
/** A count or month up to 12 may be translated as a word. */
const SPELLABLE_NUMBER = /^(?:0?\d|1[0-2])$/;

export type SentenceTranslator = (sentences: readonly string[]) => Promise<string[]>;

type MaskedSentence = { text: string; literalsByPlaceholder: Map<string, string> };

function maskLiterals(sentence: string, pattern: RegExp): MaskedSentence {
	const literalsByPlaceholder = new Map<string, string>();
	const text = sentence.replace(pattern, (literal, offset: number) => {
		const placeholder = `${PLACEHOLDER_PREFIX}${literalsByPlaceholder.size + 1}`;
		literalsByPlaceholder.set(placeholder, literal);
		// An adjacent digit would become part of the placeholder.
		return /\d/.test(sentence.charAt(offset + literal.length)) ? `${placeholder} ` : placeholder;
	});
	return { text, literalsByPlaceholder };
}

function removeNumberFormatting(token: string): string {
	return token.replace(/^0+|[.,:/–-]/g, "");
}

/** Restores the literals and the source's number formats. Returns null if the model lost or changed one of them. */
function restoreLiterals({ text, literalsByPlaceholder }: MaskedSentence, translation: string): string | null {
	const missingTokens: string[] = text.match(PLACEHOLDER_OR_NUMBER) ?? [];
	const addedTokens: string[] = [];
	const restoredText = translation.replace(PLACEHOLDER_OR_NUMBER, (token) => {
		const candidates = missingTokens.filter((other) => removeNumberFormatting(other) === removeNumberFormatting(token));
		if (candidates.length === 0) {
			addedTokens.push(token);
			return token;
		}
		const sourceToken = candidates.includes(token) ? token : candidates[0];
		missingTokens.splice(missingTokens.indexOf(sourceToken), 1);
		return literalsByPlaceholder.get(sourceToken) ?? sourceToken;
	});
	const areLiteralsPreserved =
		missingTokens.length === 0
			? !addedTokens.some((token) => token.startsWith(PLACEHOLDER_PREFIX))
			: addedTokens.length === 0 && missingTokens.every((token) => SPELLABLE_NUMBER.test(token));
	return areLiteralsPreserved ? restoredText : null;
}

/** Cannot lose a literal, but the model sees each fragment without its context. */
async function translateBetweenLiterals(
	sentence: string,
	pattern: RegExp,
	translateSentences: SentenceTranslator,
): Promise<string> {
	const literals = sentence.match(pattern) ?? [];
	let translation = "";
	for (const [index, fragment] of sentence.split(pattern).entries()) {
		const words = fragment.trim();
		const [translatedWords] = hasLetter(words) ? await translateSentences([words]) : [words];
		translation += fragment.replace(words, () => translatedWords) + (literals[index] ?? "");
	}
	return translation;
}

/**
 * Translates sentences so that their numbers, addresses, codes and symbols are unchanged. The model first sees the real
 * numbers, which it needs for plurals and dates. A sentence that fails the check is repeated with its numbers masked too.
 */
export async function translateKeepingLiterals(
	sentences: readonly string[],
	sourceLanguage: Language,
	translateSentences: SentenceTranslator,
): Promise<string[]> {
	const pattern = createLiteralPattern(sourceLanguage, { includesNumbers: false });
	const strictPattern = createLiteralPattern(sourceLanguage, { includesNumbers: true });

	async function retrySentence(sentence: string): Promise<string> {
		const maskedSentence = maskLiterals(sentence, strictPattern);
		const [output] = await translateSentences([maskedSentence.text]);
		return (
			restoreLiterals(maskedSentence, output) ?? translateBetweenLiterals(sentence, strictPattern, translateSentences)
		);
	}

	const inputs = [...new Set(sentences)].filter((sentence) => hasLetter(sentence.replace(pattern, "")));
	const maskedInputs = inputs.map((sentence) => maskLiterals(sentence, pattern));
	const outputs = await translateSentences(maskedInputs.map(({ text }) => text));
	const translations = new Map<string, string>();
	for (const [index, sentence] of inputs.entries()) {
		translations.set(sentence, restoreLiterals(maskedInputs[index], outputs[index]) ?? (await retrySentence(sentence)));
	}
	return sentences.map((sentence) => translations.get(sentence) || sentence);
}
