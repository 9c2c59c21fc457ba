import { foldPreservingOffsets, type TextRange } from "@/domain/search/textRanges";

/** One kana, Han or Hangul character, a number with its separators, or a word in an alphabetic script. */
const TOKEN_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]|\d+(?:[.,]\d+)+|[a-z0-9\u00df-\u00f6\u00f8-\u052f]+/g;
const NUMBER_SEPARATORS = /[.,]/g;

/** term is folded and has no separators, so "1.250.000" and "1250000" are equal. */
export type Token = TextRange & { term: string };

export function tokenizeText(text: string): Token[] {
	return Array.from(foldPreservingOffsets(text).matchAll(TOKEN_PATTERN), (match) => ({
		term: match[0].replace(NUMBER_SEPARATORS, ""),
		start: match.index,
		end: match.index + match[0].length,
	}));
}

/** Returns the bigram that ends at each token after the first. Most Vietnamese and Chinese words have two syllables. */
export function listBigrams(tokens: readonly Token[]): string[] {
	return tokens.slice(1).map((token, previousIndex) => `${tokens[previousIndex].term} ${token.term}`);
}

/** Returns the unigrams and bigrams of tokens, with repetitions. */
export function listTerms(tokens: readonly Token[]): string[] {
	return tokens.map((token) => token.term).concat(listBigrams(tokens));
}
