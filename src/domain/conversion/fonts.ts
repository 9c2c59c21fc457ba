const SERIF_FONT_NAME = /times|cambria|georgia|garamond|palatino|antiqua|bookman|constantia|vntime|(?<!sans.?)serif/i;
const MONOSPACE_FONT_NAME = /courier|consolas|menlo|mono\b/i;
const SYMBOL_FONT_NAME = /^(symbol|wingdings|webdings)/i;
const CALIBRI_X_HEIGHT_EM = 0.466;

/** Each character of codes, in the font's own encoding, stands for the character of symbols at the same index. */
const SYMBOL_ENCODING = {
	codes: "abcdefghijklmnopqrstuvwxyzDFGLPQSWXY\xa3\xa5\xac\xae\xb3\xb4\xb7\xb8\xb9\xbb\xbe\xd6\xde\xa8",
	symbols: "αβχδεφγηιϕκλμνοπθρστυϖωξψζΔΦΓΛΠΘΣΩΞΨ≤∞←→≥×•÷≠≈—√⇒♦",
};
const WINGDINGS_ENCODING = {
	codes: "lnopqruv(*\xa1\xa3\xa7\xa8\xab\xd8\xdf\xe0\xe8\xf0\xfb\xfc\xfd\xfex",
	symbols: "●■□□❑❒◆❖☎✉○☐▪☐★➢←→➔⇨✗✓☒☑☒",
};

/** Phones lack most Office fonts. Returns the CSS font families that replace fontName. */
export function getFallbackFonts(fontName: string): string {
	if (MONOSPACE_FONT_NAME.test(fontName)) return "monospace";
	return SERIF_FONT_NAME.test(fontName) ? '"Times New Roman", serif' : "Arial, sans-serif";
}

/** Returns a CSS font-size-adjust. At Calibri's x-height, its replacements are as narrow as it is, and wrap as it does. */
export function getFontSizeAdjust(fontName: string): string {
	return /calibri/i.test(fontName) ? String(CALIBRI_X_HEIGHT_EM) : "";
}

export function isSymbolFont(fontName: string): boolean {
	return SYMBOL_FONT_NAME.test(fontName);
}

/** Converts text in Symbol or a dingbat font to Unicode. An unknown dingbat becomes a bullet. */
export function decodeSymbols(text: string, fontName: string): string {
	const isDingbatFont = !/^symbol/i.test(fontName);
	const { codes, symbols } = isDingbatFont ? WINGDINGS_ENCODING : SYMBOL_ENCODING;
	// Word stores a code either directly or offset into the private use area.
	return text.replace(/[\x21-\xff\uf021-\uf0ff]/g, (character) => {
		const code = String.fromCharCode(character.charCodeAt(0) & 0xff);
		return symbols[codes.indexOf(code)] ?? (isDingbatFont ? "•" : code);
	});
}
