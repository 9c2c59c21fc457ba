import type { OcrWord } from "@/domain/ocr";

/** Han, kana and full-width forms. Hangul is excluded because Korean separates words with spaces. */
const UNSPACED_SCRIPT = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uff9f]/;
const SOFT_HYPHEN = "\u00ad";
const TRAILING_HYPHEN = /\S[-\u2010]$/;
const HYPHENATED_WORD_START = /(^|[\s(“"])\p{L}*\p{Ll}[-\u2010]$/u;
const LOWERCASE_START = /^\p{Ll}/u;

export function startsWithLowercase(text: string): boolean {
	return LOWERCASE_START.test(text);
}

function getSeparator(text: string, nextText: string): string {
	return UNSPACED_SCRIPT.test(nextText[0]) && UNSPACED_SCRIPT.test(text[text.length - 1]) ? "" : " ";
}

export function joinWords(words: readonly OcrWord[]): string {
	return words
		.map(({ text }, index) => (index === 0 ? text : getSeparator(words[index - 1].text, text) + text))
		.join("");
}

/** Returns line with the ending that it needs directly before nextLine. */
function removeLineBreak(line: string, nextLine: string): string {
	if (line.endsWith(SOFT_HYPHEN)) return line.slice(0, -1);
	if (!TRAILING_HYPHEN.test(line.slice(-2))) return line + getSeparator(line, nextLine);
	return HYPHENATED_WORD_START.test(line) && startsWithLowercase(nextLine) ? line.slice(0, -1) : line;
}

/** Joins wrapped lines. "docu-" and "ment" lose the hyphen; "COVID-" and "19" keep it. */
export function joinWrappedLines(lines: readonly string[]): string {
	return lines
		.map((line, index) => (index + 1 < lines.length ? removeLineBreak(line, lines[index + 1]) : line))
		.join("");
}
