import { foldPreservingOffsets } from "@/domain/search/textRanges";
import { foldText } from "@/domain/text/foldText";

const MASK = "•••";
const TOKEN = /[\p{L}\p{N}]+/gu;
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const MIN_TERM_LENGTH = 2;
/** A term of this length also matches inside a longer token, as in "NguyenVanAn2026". */
const MIN_EMBEDDED_TERM_LENGTH = 5;
const LONG_NUMBER = /\d{6,}/g;
/** A Vietnamese phone number with its trunk prefix or country code. The group is the national number. */
const PHONE_NUMBER = /^(?:0|84)(\d{9,10})$/;
const MAX_MISREAD_CHARACTER_SHARE = 0.25;

function listTokens(text: string): string[] {
	return foldText(text).match(TOKEN) ?? [];
}

/** Returns only the letters and digits of text, without case and diacritics. */
export function compactText(text: string): string {
	return listTokens(text).join("");
}

function listPhoneVariants(term: string): string[] {
	const nationalNumber = PHONE_NUMBER.exec(term)?.[1];
	return nationalNumber ? [nationalNumber, `0${nationalNumber}`] : [];
}

/**
 * Returns the compact strings that reveal phrases: each phrase, each pair of adjacent words, and each single word
 * that keptText lacks. A word that the pages still show, such as "the", reveals nothing alone.
 */
export function createRedactedTerms(phrases: readonly string[][], keptText: string): string[] {
	const keptTokens = new Set(listTokens(keptText));
	const terms = phrases.flatMap((phrase) => {
		const words = phrase.map(compactText).filter((word) => word !== "");
		const wordPairs = words.slice(1).map((word, previousIndex) => words[previousIndex] + word);
		const longTokens = phrase.flatMap(listTokens).filter((token) => token.length >= MIN_EMBEDDED_TERM_LENGTH);
		return [words.join(""), ...wordPairs, ...[...words, ...longTokens].filter((word) => !keptTokens.has(word))];
	});
	return [...new Set([...terms, ...terms.flatMap(listPhoneVariants)])].filter((term) => term.length >= MIN_TERM_LENGTH);
}

/** Returns the long numbers in text that differ from one of terms in a few characters, which OCR may have misread. */
function findSimilarNumbers(text: string, terms: readonly string[]): string[] {
	return (text.match(LONG_NUMBER) ?? []).filter((digits) =>
		terms.some((term) => {
			if (term.length !== digits.length) return false;
			const mismatchCount = [...digits].filter((digit, index) => digit !== term[index]).length;
			return mismatchCount <= digits.length * MAX_MISREAD_CHARACTER_SHARE;
		}),
	);
}

/** Returns the offsets of the characters of composedText that belong to a term, whatever separates them. */
function findTermOffsets(composedText: string, terms: readonly string[]): Set<number> {
	const tokens = [...foldPreservingOffsets(composedText).matchAll(TOKEN)];
	const joinedTokens = tokens.map(([token]) => token).join("");
	const characters = tokens.flatMap(({ 0: token, index: tokenStart }) =>
		token.split("").map((_, index) => ({ offset: tokenStart + index, tokenStart, isLast: index === token.length - 1 })),
	);
	const offsets = new Set<number>();
	for (const term of terms) {
		for (let index = joinedTokens.indexOf(term); index !== -1; index = joinedTokens.indexOf(term, index + 1)) {
			const [first, last] = [characters[index], characters[index + term.length - 1]];
			const isWholeTokens = first.offset === first.tokenStart && last.isLast;
			const isEmbedded = term.length >= MIN_EMBEDDED_TERM_LENGTH && first.tokenStart === last.tokenStart;
			if (!isWholeTokens && !isEmbedded && !UNSPACED_SCRIPT.test(term)) continue;
			for (let offset = first.offset; offset <= last.offset; offset++) offsets.add(offset);
		}
	}
	return offsets;
}

export function containsRedactedTerm(text: string, terms: readonly string[]): boolean {
	return findTermOffsets(text.normalize("NFC"), terms).size > 0;
}

/** Replaces each occurrence of terms, and each long number that is similar to one, with a mask of fixed length. */
export function maskRedactedTerms(text: string, terms: readonly string[]): string {
	const composedText = text.normalize("NFC");
	const offsets = findTermOffsets(composedText, [...terms, ...findSimilarNumbers(composedText, terms)]);
	if (offsets.size === 0) return text;
	const maskedCharacters = composedText.split("").map((character, offset) => {
		if (!offsets.has(offset)) return character;
		return offsets.has(offset - 1) ? "" : MASK;
	});
	// The words on both sides of a mask can form another term.
	return maskRedactedTerms(maskedCharacters.join(""), terms);
}
