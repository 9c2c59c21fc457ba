const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/**
 * Removes case and Latin diacritics: "Hóa Đơn" becomes "hoa don".
 * The final NFC pass recomposes Hangul and kana, so precomposed text keeps its length and offsets.
 */
export function foldText(text: string): string {
	return text.normalize("NFD").replace(COMBINING_DIACRITICS, "").toLowerCase().replace(/[đð]/g, "d").normalize("NFC");
}
