import { isAllCapitals, startsWithLowercase } from "@/domain/layout/textPatterns";
import { findMaximum } from "@/lib/sequences";
import { HEADING_PHRASES } from "./headingPhrases";
import { isAbbreviation } from "./isAbbreviation";

const WORD = /[\p{L}\d]+/gu;
const SENTENCE_BOUNDARY = /[.:;!?)\t\n]/;

/** matchLength is the number of consecutive words around the spelled one that the heading and a sentence share. */
type Spelling = { text: string; matchLength: number };

function listWords(text: string): string[] {
	return text.match(WORD) ?? [];
}

function countMatchingWords(capitalWords: readonly string[], sentenceWords: readonly string[]): number {
	const mismatchIndex = capitalWords.findIndex((word, index) => word !== sentenceWords[index]?.toUpperCase());
	return mismatchIndex === -1 ? capitalWords.length : mismatchIndex;
}

function listSpellings(capitalWords: readonly string[], wordIndex: number, sentence: readonly string[]): Spelling[] {
	return sentence.flatMap((text, index) => {
		if (text.toUpperCase() !== capitalWords[wordIndex]) return [];
		// A capital that starts a sentence shows a name only if the next word has one too.
		const isAmbiguous = index === 0 && !startsWithLowercase(text) && startsWithLowercase(sentence[1] ?? "");
		if (isAmbiguous && wordIndex > 0) return [];
		const precedingCount = countMatchingWords(
			capitalWords.slice(0, wordIndex).reverse(),
			sentence.slice(0, index).reverse(),
		);
		return {
			text,
			matchLength: precedingCount + countMatchingWords(capitalWords.slice(wordIndex), sentence.slice(index)),
		};
	});
}

/** Returns the spelling of each word in its longest shared phrase, or null where sentences give no reliable one. */
function findSpellings(capitalWords: readonly string[], sentences: readonly string[][]): (string | null)[] {
	const bestSpellings = capitalWords.map((_, wordIndex) => {
		const spellings = sentences.flatMap((sentence) => listSpellings(capitalWords, wordIndex, sentence));
		return spellings.length > 0 ? findMaximum(spellings, ({ matchLength }) => matchLength) : null;
	});
	const certainTexts = bestSpellings.map((spelling, index) => {
		if (spelling && spelling.matchLength > 1) return spelling.text;
		return isAbbreviation(capitalWords[index]) ? capitalWords[index] : null;
	});
	// Vietnamese names consist of ordinary syllables, so two adjacent words that match only separately may be a name.
	return certainTexts.map((text, index) => {
		const isIsolated = certainTexts[index - 1] !== null && certainTexts[index + 1] !== null;
		return text ?? (isIsolated ? (bestSpellings[index]?.text ?? null) : null);
	});
}

/**
 * Spells an all-capital heading as bodyText and HEADING_PHRASES spell its words. Returns the heading unchanged if the
 * case of any word is unknown, so that no name or abbreviation loses its capitals.
 */
export function restoreLetterCase(capitalHeading: string, bodyText: string): string {
	const bodySentences = bodyText.split(SENTENCE_BOUNDARY).filter((sentence) => !isAllCapitals(sentence));
	const spellings = findSpellings(listWords(capitalHeading), [...HEADING_PHRASES, ...bodySentences].map(listWords));
	if (spellings.includes(null)) return capitalHeading;
	return capitalHeading
		.replace(WORD, (word) => spellings.shift() ?? word)
		.replace(/(^\P{L}*|[.:] )\p{L}/gu, (sentenceStart) => sentenceStart.toUpperCase());
}
