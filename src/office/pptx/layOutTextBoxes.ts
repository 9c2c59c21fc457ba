import type { Rect, Rotation } from "@/domain/geometry";
import { getWidth } from "@/domain/layout/bounds";
import { findPageLines } from "@/domain/layout/groupRows";
import { convertToOcrLine, estimateFontSize } from "@/domain/layout/Segment";
import type { OcrBlock } from "@/domain/ocr";
import { clampNumber } from "@/lib/math";
import { type Font, matchFonts } from "@/office/fonts/matchFonts";
import { type FontFamily, measureTextWidthEm } from "@/office/fonts/measureText";

const MIN_LETTER_SPACING_EM = -0.06;
const MAX_LETTER_SPACING_EM = 0.06;

/** One line of a text column or table cell. Lengths are in page points. */
export type TextBox = {
	text: string;
	/** The printed text's bounds on the page. */
	box: Rect;
	rotation: Rotation;
	/** Along the text. */
	width: number;
	font: Font;
	/** Makes text as wide in font as it was printed. */
	letterSpacing: number;
};

export function layOutTextBoxes(blocks: readonly OcrBlock[], family: FontFamily): TextBox[] {
	const segments = findPageLines(blocks).flatMap((line) => line.segments);
	const samples = segments.map((segment) => ({ words: segment.words, fontSize: estimateFontSize([segment]) }));
	return matchFonts(samples, family).map((font, index) => {
		const segment = segments[index];
		const { text, box } = convertToOcrLine(segment);
		const width = getWidth(segment);
		const spacingEm = (width / font.size - measureTextWidthEm(text, font)) / text.length;
		const letterSpacing = font.size * clampNumber(spacingEm, MIN_LETTER_SPACING_EM, MAX_LETTER_SPACING_EM);
		return { text, box, rotation: segment.words[0].textRotation, width, font, letterSpacing };
	});
}
