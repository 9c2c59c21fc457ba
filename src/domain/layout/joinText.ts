import { startsWithLowercase } from "./textPatterns";

/** Han, kana and full-width forms. Hangul is excluded because Korean separates words with spaces. */
const UNSPACED_SCRIPT = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]/;
const TRAILING_HYPHEN = /\S[-\u00ad\u2010–]$/;
/** Letters only, so that a compound or URL with an earlier hyphen or slash keeps its last hyphen too. */
const HYPHENATED_FRAGMENT = /^[(“‘"]*\p{L}+\p{Ll}[-\u2010]$/u;
const SOFT_HYPHEN = "\u00ad";

function appendSpace(text: string, nextText: string): string {
	return UNSPACED_SCRIPT.test(nextText[0]) && UNSPACED_SCRIPT.test(text[text.length - 1]) ? text : `${text} `;
}

function appendSpaceUnlessHyphenated(line: string, nextLine: string): string {
	return TRAILING_HYPHEN.test(line.slice(-2)) ? line : appendSpace(line, nextLine);
}

function undoLineBreak(line: string, nextLine: string): string {
	const lastWord = line.slice(line.lastIndexOf(" ") + 1);
	const isHyphenated =
		line.endsWith(SOFT_HYPHEN) || (HYPHENATED_FRAGMENT.test(lastWord) && startsWithLowercase(nextLine));
	return isHyphenated ? line.slice(0, -1) : appendSpaceUnlessHyphenated(line, nextLine);
}

function joinTexts(
	items: readonly { text: string }[],
	terminateText: (text: string, nextText: string) => string,
): string {
	return items
		.map(({ text }, index) => (index + 1 < items.length ? terminateText(text, items[index + 1].text) : text))
		.join("");
}

export function joinWords(words: readonly { text: string }[]): string {
	return joinTexts(words, appendSpace);
}

/** Keeps every hyphen: a cell that wraps at one usually holds a code or a range. */
export function joinCellLines(lines: readonly { text: string }[]): string {
	return joinTexts(lines, appendSpaceUnlessHyphenated);
}

/** "docu-" and "ment" lose the hyphen; "COVID-" and "19" keep it. */
export function joinParagraphLines(lines: readonly { text: string }[]): string {
	return joinTexts(lines, undoLineBreak);
}
