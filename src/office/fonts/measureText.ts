import { StandardFontEmbedder } from "@cantoo/pdf-lib";
import { estimateTextWidthEm } from "@/domain/layout/glyphMetrics";
import { createIndexes } from "@/lib/math";

/** Every Office suite has these two, with Vietnamese letters. */
export type FontFamily = "Arial" | "Times New Roman";
export type Typeface = { family: FontFamily; isBold: boolean };

type StandardFontName = Parameters<typeof StandardFontEmbedder.for>[0];

/** Latin, Vietnamese and punctuation, as first and last code points. */
const MEASURED_RANGES = [
	[0x20, 0x1b0],
	[0x1ea0, 0x1ef9],
	[0x2013, 0x2026],
];
const COMBINING_HORN = "\u031b";

/** Returns advances in ems by character. A diacritic adds no width, except the horn of "ơ" and "ư". */
function readAdvances(fontName: `${StandardFontName}`, hornWidthEm: number): Map<string, number> {
	const font = StandardFontEmbedder.for(fontName as StandardFontName);
	const advances = new Map<string, number>();
	for (const [firstCode, lastCode] of MEASURED_RANGES) {
		for (const offset of createIndexes(lastCode - firstCode + 1)) {
			const character = String.fromCharCode(firstCode + offset);
			const [base, ...marks] = character.replace("đ", "d").replace("Đ", "D").normalize("NFD");
			if (!font.encoding.canEncodeUnicodeCodePoint(base.charCodeAt(0))) continue;
			advances.set(character, font.widthOfTextAtSize(base, 1) + (marks.includes(COMBINING_HORN) ? hornWidthEm : 0));
		}
	}
	return advances;
}

/** Each family has the same advances as a standard PDF font. */
const ADVANCES = {
	Arial: { regular: readAdvances("Helvetica", 0.11), bold: readAdvances("Helvetica-Bold", 0.11) },
	"Times New Roman": { regular: readAdvances("Times-Roman", 0.04), bold: readAdvances("Times-Bold", 0.05) },
};

export function measureTextWidthEm(text: string, { family, isBold }: Typeface): number {
	const advances = ADVANCES[family][isBold ? "bold" : "regular"];
	let widthEm = 0;
	for (const character of text) widthEm += advances.get(character) ?? estimateTextWidthEm(character);
	return widthEm;
}
