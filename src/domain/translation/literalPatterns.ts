import type { Language } from "./languages";

// A literal is a part of a sentence that must reach the translation unchanged.

const EMAIL_ADDRESS = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/u;
const URL_WITH_PREFIX = /(?:[A-Za-z]+:\/\/|www\.|WWW\.)[!-~\p{Ll}\p{Lu}]*[\w\p{Ll}\p{Lu}/=#]/u;
const BARE_DOMAIN = /(?:[\w-]+\.)+(?:com|net|org|edu|gov|info|io|vn|cn|jp|kr|fr|es|de|uk)\b(?:\/[!-~]*[\w/=#])?/u;
/** Capitals mixed with digits, as in "1C26TSM" or "42/2026/HĐDV". */
const CODE = /(?=[\p{Lu}./-]*\d)(?=[\d./-]*\p{Lu})[\p{Lu}\d]+(?:[./-][\p{Lu}\d]+)*(?![\p{Ll}\p{Lu}\d])/u;
/** Emoji, fractions, operators and most currency signs are missing from the models' vocabularies. */
const SYMBOLS = /(?:(?!\$)[\p{S}\p{No}\p{Co}](?:\ufe0f|\u200d)*)+/u;
/** A word with a letter that only Vietnamese has, and the adjacent words of the same name. */
const VIETNAMESE_NAME =
	/(?:\p{Lu}[a-z]*[à-ý][a-z]* )*[\p{Lu}\p{Ll}]*[ĂăĐđĩũƠơƯưẠ-ỹ][\p{Lu}\p{Ll}]*(?: \p{Lu}\p{Ll}+)*/u;

/** Excludes a number before a scale word, because its digits can rightly change: "3 million" is "300万". */
export const NUMBER =
	/\d+(?:[.,:/-]\d+)*(?![.,:/-]?\d| ?(?:[千万萬亿億兆천만억]|[MmBb]illi[oa]|mill[oó]n|thousand|nghìn|ngàn|triệu|t[ỷỉ]))/gu;

const SYMBOLS_WITH_AMOUNT = new RegExp(`${SYMBOLS.source}(?:${NUMBER.source})?`, "u");

/** Matches the literals of a text in sourceLanguage. The pattern has no capturing group. */
export function createLiteralPattern(sourceLanguage: Language, options: { includesNumbers: boolean }): RegExp {
	const patterns = [URL_WITH_PREFIX, EMAIL_ADDRESS, BARE_DOMAIN, CODE, SYMBOLS_WITH_AMOUNT];
	if (sourceLanguage !== "vi") patterns.push(VIETNAMESE_NAME);
	if (options.includesNumbers) patterns.push(NUMBER);
	return new RegExp(patterns.map((pattern) => pattern.source).join("|"), "gu");
}
