import { AppError } from "@/domain/AppError";
import { sumNumbers } from "@/lib/math";
import type { InterFont } from "@/pdf/text/embedInterFont";

const MAX_LISTED_CHARACTER_COUNT = 10;

/** Returns the operand of Tj and its width at font size 1. Throws "pdfCharactersUnsupported" if font lacks a character. */
export function encodeVisibleText(font: InterFont, text: string): { operand: string; width: number } {
	const characters = [...text.normalize("NFC")];
	const glyphs = characters.map((character) => font.findGlyph(character)).filter((glyph) => glyph !== null);
	if (glyphs.length < characters.length) {
		const missingCharacters = [...new Set(characters)].filter((character) => !font.findGlyph(character));
		throw new AppError("pdfCharactersUnsupported", `font lacks ${missingCharacters.length} characters of text`, {
			values: { characters: missingCharacters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(" ") },
		});
	}
	return {
		operand: `<${glyphs.map((glyph) => glyph.code).join("")}>`,
		width: sumNumbers(glyphs.map((glyph) => glyph.width)),
	};
}
