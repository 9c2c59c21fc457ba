const LOWERCASE_START = /^\p{Ll}/u;
const NON_CAPITAL_LETTER = /[\p{Ll}\p{Lo}]/u;
const CAPITAL_RUN = /(^| )\p{Lu}{3}/u;
const LETTER = /\p{L}/u;
/** Word processors draw bullets with private-use characters of symbol fonts. */
const LIST_MARKER =
	/^([•◦▪■□●○‣·❒➢✓*+–\ue000-\uf8ff-]|\(?(\d{1,2}|[a-zđ]|[ivx]{2,4}|[IVX]{1,4})[.)]|\d{1,2}(\.\d{1,2})+\.?)$/;
const NUMBER = /^[(+−–△▲$€£¥-]{0,2} ?\d([\d.,/: -]*[\d.,])?(%|đ|₫|€|VND|VNĐ|USD)?\)?$/;
const CAPTION_OR_SOURCE = /^((table|figure|exhibit|bảng|biểu|hình) (số )?[a-z]?-?\d+([.:–—-]|$)|(sources?|nguồn):)/i;

export function startsWithLowercase(text: string): boolean {
	return LOWERCASE_START.test(text);
}

export function hasLetter(text: string): boolean {
	return LETTER.test(text);
}

/** Matches a bullet, "1.", "a)", "(iv)" or a section number such as "2.1". */
export function isListMarker(text: string): boolean {
	return LIST_MARKER.test(text);
}

/** Matches a count, amount, percentage, date or time. */
export function isNumeric(text: string): boolean {
	return NUMBER.test(text);
}

/** Matches the start of a numbered caption above a table, or of the source note below it. */
export function isCaptionOrSource(text: string): boolean {
	return CAPTION_OR_SOURCE.test(text);
}

export function isAllCapitals(text: string): boolean {
	return !NON_CAPITAL_LETTER.test(text) && CAPITAL_RUN.test(text);
}
