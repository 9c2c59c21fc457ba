import type { Language } from "./languages";

// A literal is a part of a sentence that must reach the translation unchanged.
// The patterns are strings because Babel may rewrite the source of a Unicode regular expression literal.

const EMAIL_ADDRESS = String.raw`[\w.+-]+@[\w-]+(?:\.[\w-]+)+`;
const URL_WITH_PREFIX = String.raw`(?:[A-Za-z]+:\/\/|www\.|WWW\.)[!-~\p{Ll}\p{Lu}]*[\w\p{Ll}\p{Lu}/=#]`;
const BARE_DOMAIN = String.raw`(?:[\w-]+\.)+(?:com|net|org|edu|gov|info|io|vn|cn|jp|kr|fr|es|de|uk)\b(?:\/[!-~]*[\w/=#])?`;
/** Capitals mixed with digits, as in "1C26TSM" or "42/2026/HĐDV". */
const CODE = String.raw`(?=[\p{Lu}./–-]*\d)(?=[\d./–-]*\p{Lu})[\p{Lu}\d]+(?:[./–-][\p{Lu}\d]+)*(?![\p{Ll}\p{Lu}\d])`;
/** Emoji, fractions, operators and most currency signs are missing from the models' vocabularies. */
const SYMBOLS = String.raw`(?:(?!\$)[\p{S}\p{No}](?:\ufe0f|\u200d)*)+`;
/** A word with a letter that only Vietnamese has, and the adjacent words of the same name. */
const VIETNAMESE_NAME = String.raw`(?:\p{Lu}[a-z]*[à-ý][a-z]* )*[\p{Lu}\p{Ll}]*[ĂăĐđĩũƠơƯưẠ-ỹ][\p{Lu}\p{Ll}]*(?: \p{Lu}\p{Ll}+)*`;

/** Excludes a number before a scale word, because its digits can rightly change: "3 million" is "300万". */
export const NUMBER = String.raw`\d+(?:[.,:/–-]\d+)*(?![.,:/–-]?\d| ?(?:[千万萬亿億兆천만억]|[MmBb]illi[oa]|mill[oó]n|thousand|nghìn|ngàn|triệu|t[ỷỉ]))`;

const SYMBOLS_WITH_AMOUNT = `${SYMBOLS}(?:${NUMBER})?`;

/** Matches the literals of a text in sourceLanguage. The pattern has no capturing group. */
export function createLiteralPattern(sourceLanguage: Language, options: { includesNumbers: boolean }): RegExp {
	const patterns = [URL_WITH_PREFIX, EMAIL_ADDRESS, BARE_DOMAIN, CODE, SYMBOLS_WITH_AMOUNT];
	if (sourceLanguage !== "vi") patterns.push(VIETNAMESE_NAME);
	if (options.includesNumbers) patterns.push(NUMBER);
	return new RegExp(patterns.join("|"), "gu");
}
