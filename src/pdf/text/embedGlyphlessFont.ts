import { type PDFDocument, type PDFRef, PDFString } from "@cantoo/pdf-lib";
import type { Glyph } from "./embedInterFont";

type GlyphlessFont = { ref: PDFRef; getGlyph(character: string): Glyph };

const FONT_NAME = "Glyphless";

function formatCode(value: number): string {
	return value.toString(16).padStart(4, "0");
}

function createUnicodeMap(characters: readonly string[]): string {
	const mappings = characters.map((character, index) => {
		const codeUnits = character.split("").map((codeUnit) => formatCode(codeUnit.charCodeAt(0)));
		return `1 beginbfchar <${formatCode(index + 1)}> <${codeUnits.join("")}> endbfchar`;
	});
	return [
		"/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
		"/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
		"/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
		"1 begincodespacerange <0000> <ffff> endcodespacerange",
		...mappings,
		"endcmap CMapName currentdict /CMap defineresource pop end end",
	].join("\n");
}

/** Adds a font without outlines that maps its codes to characters. Invisible text needs no more to be searchable. */
export function embedGlyphlessFont({ context }: PDFDocument, characters: readonly string[]): GlyphlessFont {
	const descriptor = context.obj({
		Type: "FontDescriptor",
		FontName: FONT_NAME,
		Flags: 4,
		FontBBox: [0, -200, 1000, 900],
		ItalicAngle: 0,
		Ascent: 900,
		Descent: -200,
		CapHeight: 700,
		StemV: 80,
	});
	const cidFont = context.obj({
		Type: "Font",
		Subtype: "CIDFontType2",
		BaseFont: FONT_NAME,
		CIDSystemInfo: { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Identity"), Supplement: 0 },
		FontDescriptor: context.register(descriptor),
		DW: 1000,
	});
	const font = context.obj({
		Type: "Font",
		Subtype: "Type0",
		BaseFont: FONT_NAME,
		Encoding: "Identity-H",
		DescendantFonts: [context.register(cidFont)],
		ToUnicode: context.register(context.flateStream(createUnicodeMap(characters))),
	});
	return {
		ref: context.register(font),
		getGlyph: (character) => ({ code: formatCode(characters.indexOf(character) + 1), width: 1 }),
	};
}
