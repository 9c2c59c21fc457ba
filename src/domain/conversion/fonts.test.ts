import { decodeSymbols, getFallbackFonts } from "./fonts";

test.each([
	["Symbol", "\uf0b7\uf02d\uf061\uf0a8", "•-α♦"],
	["Wingdings", "\uf0a7\uf0d8\uf0fc\xfe", "▪➢✓☑"],
])("%s characters become Unicode", (fontName, text, expected) => {
	expect(decodeSymbols(text, fontName)).toBe(expected);
});

test.each([
	["Cambria", '"Times New Roman", serif'],
	["Microsoft Sans Serif", "Arial, sans-serif"],
	["Consolas", "monospace"],
])("%s falls back to %s", (fontName, expected) => {
	expect(getFallbackFonts(fontName)).toBe(expected);
});
