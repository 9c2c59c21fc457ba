import { foldText } from "@/domain/text/foldText";
import type { SearchQuery } from "./searchQuery";

/** UTF-16 offsets. end is exclusive. */
export type TextRange = { start: number; end: number };

const LONG_NUMBER = /\d{4}/;
const DIGIT_BEFORE_GROUP = /\d(?=(\d{3})+(?!\d))/g;

/** Returns term and, if it has a long number, its forms with Vietnamese and English thousands separators. */
function listSpellings(term: string): string[] {
	if (!LONG_NUMBER.test(term)) return [term];
	return [term, term.replace(DIGIT_BEFORE_GROUP, "$&."), term.replace(DIGIT_BEFORE_GROUP, "$&,")];
}

function isLatinLetter(character: string): boolean {
	return character >= "a" && character <= "z";
}

/**
 * Returns the offset of the next occurrence of term, or -1. A term that starts with a Latin letter must start a word,
 * so "an" does not match "toan". Digits and scripts without word spacing match anywhere.
 */
function findTermOffset(foldedText: string, term: string, startOffset = 0): number {
	let offset = foldedText.indexOf(term, startOffset);
	if (!isLatinLetter(term[0])) return offset;
	while (offset > 0 && isLatinLetter(foldedText[offset - 1])) offset = foldedText.indexOf(term, offset + 1);
	return offset;
}

/** Returns a predicate that is true for folded text that contains any spelling of term. */
export function createTermMatcher(term: string): (foldedText: string) => boolean {
	const spellings = listSpellings(term);
	return (foldedText) => spellings.some((spelling) => findTermOffset(foldedText, spelling) !== -1);
}

/** Folds text without changing any offset. A character whose folded form has another length stays as it is. */
export function foldPreservingOffsets(text: string): string {
	const spacedText = text.replace(/[^\S ]/g, " ");
	const foldedText = foldText(spacedText);
	if (foldedText.length === text.length) return foldedText;
	return spacedText.replace(/./g, (character) => (foldText(character).length === 1 ? foldText(character) : character));
}

function listSpellingRanges(foldedText: string, spelling: string): TextRange[] {
	const ranges: TextRange[] = [];
	let start = findTermOffset(foldedText, spelling);
	while (start !== -1) {
		const end = start + spelling.length;
		ranges.push({ start, end });
		start = findTermOffset(foldedText, spelling, end);
	}
	return ranges;
}

/** Returns the ordered, disjoint ranges of every spelling of term. */
export function listTermRanges(foldedText: string, term: string): TextRange[] {
	if (term === "") return [];
	return listSpellings(term)
		.flatMap((spelling) => listSpellingRanges(foldedText, spelling))
		.sort((left, right) => left.start - right.start)
		.filter((range, index, ranges) => index === 0 || range.start >= ranges[index - 1].end);
}

/** Returns the ordered, disjoint ranges of the query's phrase in text or, if it has none, those of the single terms. */
export function findQueryRanges(text: string, query: SearchQuery): TextRange[] {
	const foldedText = foldPreservingOffsets(text);
	const phraseRanges = listTermRanges(foldedText, query.phrase);
	if (phraseRanges.length > 0) return phraseRanges;
	const termRanges = query.terms.flatMap((term) => listTermRanges(foldedText, term));
	const mergedRanges: TextRange[] = [];
	for (const range of termRanges.sort((left, right) => left.start - right.start)) {
		const previous = mergedRanges.at(-1);
		if (previous && range.start <= previous.end + 1) previous.end = Math.max(previous.end, range.end);
		else mergedRanges.push(range);
	}
	return mergedRanges;
}

/** Returns the parts of ranges that lie in the substring at offset start, with offsets relative to that substring. */
export function sliceRanges<Range extends TextRange>(ranges: readonly Range[], start: number, length: number): Range[] {
	return ranges
		.map((range) => ({ ...range, start: Math.max(range.start - start, 0), end: Math.min(range.end - start, length) }))
		.filter((range) => range.start < range.end);
}
