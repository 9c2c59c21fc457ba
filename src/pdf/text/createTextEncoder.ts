import type { PDFName, PDFPage } from "@cantoo/pdf-lib";
import { embedGlyphlessFont } from "./embedGlyphlessFont";
import type { Glyph, InterFont } from "./embedInterFont";

/** operators shows the text at font size 1, where its advance is width. */
export type EncodeText = (text: string) => { operators: string; width: number };

type PageGlyph = Glyph & { fontKey: PDFName };

function registerGlyphs(page: PDFPage, font: InterFont, pageText: string): Record<string, PageGlyph> {
	const glyphs: Record<string, PageGlyph> = {};
	const missingCharacters: string[] = [];
	const interKey = page.node.newFontDictionary("Inter", font.pdfFont.ref);
	for (const character of new Set(pageText)) {
		const glyph = font.findGlyph(character);
		// A glyph without width cannot be stretched over a word's box.
		if (glyph && glyph.width > 0) glyphs[character] = { ...glyph, fontKey: interKey };
		else missingCharacters.push(character);
	}
	if (missingCharacters.length > 0) {
		const glyphlessFont = embedGlyphlessFont(page.doc, missingCharacters);
		const fontKey = page.node.newFontDictionary("Glyphless", glyphlessFont.ref);
		for (const character of missingCharacters) glyphs[character] = { ...glyphlessFont.getGlyph(character), fontKey };
	}
	return glyphs;
}

/** Adds fonts for every character of pageText to page, and returns an encoder of invisible text with those characters. */
export function createTextEncoder(page: PDFPage, font: InterFont, pageText: string): EncodeText {
	const glyphs = registerGlyphs(page, font, pageText);
	return (text) => {
		const runs: { fontKey: PDFName; codes: string }[] = [];
		let width = 0;
		for (const character of text) {
			const glyph = glyphs[character];
			const lastRun = runs.at(-1);
			if (lastRun?.fontKey === glyph.fontKey) lastRun.codes += glyph.code;
			else runs.push({ fontKey: glyph.fontKey, codes: glyph.code });
			width += glyph.width;
		}
		return { operators: runs.map((run) => `${run.fontKey} 1 Tf <${run.codes}> Tj`).join(" "), width };
	};
}
