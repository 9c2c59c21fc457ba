import type { Point, Rect, Rotation } from "@/domain/geometry";
import { getWidth } from "@/domain/layout/bounds";
import { findPageLines } from "@/domain/layout/groupRows";
import { convertToOcrLine, estimateFontSize } from "@/domain/layout/Segment";
import type { OcrBlock, OcrLine } from "@/domain/ocr";
import { clampNumber, getMedian } from "@/lib/math";
import { type Font, matchFonts } from "@/office/fonts/matchFonts";
import { type FontFamily, measureTextWidthEm } from "@/office/fonts/measureText";

const MIN_LETTER_SPACING_EM = -0.06;
const MAX_LETTER_SPACING_EM = 0.06;

/** One line of a text column or table cell. Lengths are in page points. */
export type TextBox = {
	text: string;
	/** The printed text's bounds on the page. */
	box: Rect;
	center: Point;
	rotation: Rotation;
	/** Along the text. */
	width: number;
	font: Font;
	/** Makes text as wide in font as it was printed. */
	letterSpacing: number;
};

/** Across the text this is the median word's centre, because one tall bracket shifts the centre of box. */
function findCenter({ box, words }: OcrLine, rotation: Rotation): Point {
	return rotation % 180 === 0
		? { x: box.x + box.w / 2, y: getMedian(words.map((word) => word.box.y + word.box.h / 2)) }
		: { x: getMedian(words.map((word) => word.box.x + word.box.w / 2)), y: box.y + box.h / 2 };
}

export function layOutTextBoxes(blocks: readonly OcrBlock[], family: FontFamily): TextBox[] {
	const segments = findPageLines(blocks).flatMap((line) => line.segments);
	const samples = segments.map((segment) => ({ words: segment.words, fontSize: estimateFontSize([segment]) }));
	return matchFonts(samples, family).map((font, index) => {
		const segment = segments[index];
		const line = convertToOcrLine(segment);
		const { text, box } = line;
		const rotation = segment.words[0].textRotation;
		const width = getWidth(segment);
		const spacingEm = (width / font.size - measureTextWidthEm(text, font)) / text.length;
		const letterSpacing = font.size * clampNumber(spacingEm, MIN_LETTER_SPACING_EM, MAX_LETTER_SPACING_EM);
		return { text, box, center: findCenter(line, rotation), rotation, width, font, letterSpacing };
	});
}
