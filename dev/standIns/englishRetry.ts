import type { Word, Worker } from "tesseract.js";

/** Figures, codes, e-mail addresses and URLs, which the English model reads better than the Vietnamese one. */
const ASCII_WORD_PATTERN = /\d.*\d.*\d|@|www|\.(com|vn)/;
/** An ASCII word below this confidence is recognized again with the English model. */
const RETRY_CONFIDENCE = 90;
/** Each retry decodes the whole image again. */
const MAX_RETRY_COUNT = 6;
const RETRY_MARGIN_PIXELS = 4;
/** In Vietnamese text, even with English labels, more words than this have a diacritic. */
const MAX_ENGLISH_DIACRITIC_RATIO = 0.15;

export function isEnglishText(words: Word[]): boolean {
	const alphabeticWords = words.filter((word) => /\p{L}{2}/u.test(word.text));
	const diacriticWordCount = alphabeticWords.filter((word) => /\p{M}/u.test(word.text.normalize("NFD"))).length;
	return diacriticWordCount < alphabeticWords.length * MAX_ENGLISH_DIACRITIC_RATIO;
}

export function findUncertainAsciiWords(words: Word[]): Word[] {
	return words
		.filter((word) => word.confidence < RETRY_CONFIDENCE && ASCII_WORD_PATTERN.test(word.text))
		.sort((left, right) => left.confidence - right.confidence)
		.slice(0, MAX_RETRY_COUNT);
}

/** Replaces the text of word if worker reads its box with a higher confidence. */
export async function retryWord(worker: Worker, image: Buffer, word: Word): Promise<void> {
	const left = Math.max(0, word.bbox.x0 - RETRY_MARGIN_PIXELS);
	const top = Math.max(0, word.bbox.y0 - RETRY_MARGIN_PIXELS);
	const rectangle = {
		left,
		top,
		width: word.bbox.x1 + RETRY_MARGIN_PIXELS - left,
		height: word.bbox.y1 + RETRY_MARGIN_PIXELS - top,
	};
	const { data } = await worker.recognize(image, { rectangle });
	if (data.confidence <= word.confidence) return;
	word.text = data.text.replace(/\s/g, "");
	word.confidence = data.confidence;
}
