import { isAllCapitals } from "@/domain/layout/textPatterns";
import { convertToSentenceCase } from "./convertToSentenceCase";
import type { Language } from "./languages";
import type { Sentence } from "./splitSentences";
import { type SentenceTranslator, translateKeepingLiterals } from "./translateKeepingLiterals";

/** Passes paragraphs through one model as a single batch. An all-capital sentence stays in capitals. */
export async function translateParagraphs(
	paragraphs: readonly Sentence[][],
	sourceLanguage: Language,
	translateSentences: SentenceTranslator,
): Promise<Sentence[][]> {
	const inputs = paragraphs.flat().map(({ text }) => (isAllCapitals(text) ? convertToSentenceCase(text) : text));
	const outputs = await translateKeepingLiterals(inputs, sourceLanguage, translateSentences);
	return paragraphs.map((sentences) =>
		outputs.splice(0, sentences.length).map((output, index) => {
			const { prefix, text } = sentences[index];
			return { prefix, text: isAllCapitals(text) ? output.toUpperCase() : output };
		}),
	);
}
