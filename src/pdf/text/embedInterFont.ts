import fontkit from "@cantoo/fontkit";
import type { PDFDocument, PDFFont } from "@cantoo/pdf-lib";

/** code is the hexadecimal character code in a content stream. width is a fraction of the font size. */
export type Glyph = { code: string; width: number };

export type InterFont = {
	pdfFont: PDFFont;
	/** Returns null if Inter lacks character, which is one code point. Cached, because shaping is slow on Hermes. */
	findGlyph(character: string): Glyph | null;
};

// With contextual alternates, "x" and "×" share a glyph and are extracted as the same character.
// pdf-lib ignores kerning and mark positions, and decoding their tables is most of fontkit's time on Hermes.
const FONT_FEATURES = { calt: false, kern: false, mark: false, mkmk: false };

/** Embeds the used subset of fontBytes, which come from BundledAssets.readPdfFont. Call it once per PDF. */
export async function embedInterFont(pdf: PDFDocument, fontBytes: Uint8Array): Promise<InterFont> {
	pdf.registerFontkit(fontkit);
	const pdfFont = await pdf.embedFont(fontBytes, { subset: true, features: FONT_FEATURES });
	const supportedCodePoints = new Set<number | undefined>(pdfFont.getCharacterSet());
	const glyphs = new Map<string, Glyph>();
	return {
		pdfFont,
		findGlyph: (character) => {
			if (!supportedCodePoints.has(character.codePointAt(0))) return null;
			const glyph = glyphs.get(character) ?? {
				code: pdfFont.encodeText(character).asString(),
				width: pdfFont.widthOfTextAtSize(character, 1),
			};
			glyphs.set(character, glyph);
			return glyph;
		},
	};
}
