import { AlignmentType, HeadingLevel, type IIndentAttributesProperties, Paragraph, TextRun } from "docx";
import type { LayoutParagraph } from "@/domain/layout/LayoutElement";
import { clampNumber, getMedian } from "@/lib/math";
import { mapAdjacent } from "@/lib/sequences";
import type { Font } from "@/office/fonts/matchFonts";
import { convertToHalfPoints, convertToTwips } from "./units";

/** Single spacing in Arial and Times New Roman. */
const LINE_HEIGHT_EM = 1.15;
/** Word counts line spacing in 240ths of a line. */
const SINGLE_SPACING = 240;
const MIN_LINE_SPACING = 0.9;
const MAX_LINE_SPACING = 2;
const MIN_INDENT_POINTS = 6;
const MIN_TITLE_SIZE_POINTS = 16;

const ALIGNMENTS = {
	left: AlignmentType.LEFT,
	center: AlignmentType.CENTER,
	right: AlignmentType.RIGHT,
	justify: AlignmentType.JUSTIFIED,
};

/** In points. leftOffset is the distance from the left margin to the paragraph's box. */
type ParagraphPosition = { gapAbove: number; leftOffset: number };

function measureLineSpacing({ lines }: LayoutParagraph, font: Font): number {
	if (lines.length === 1) return 1;
	const pitch = getMedian(mapAdjacent(lines, (upper, lower) => lower.box.y + lower.box.h - upper.box.y - upper.box.h));
	return clampNumber(pitch / (LINE_HEIGHT_EM * font.size), MIN_LINE_SPACING, MAX_LINE_SPACING);
}

function measureIndent({ alignment, box, lines }: LayoutParagraph, leftOffset: number): IIndentAttributesProperties {
	if (alignment === "center" || alignment === "right") return {};
	const convertIndent = (points: number): number | undefined =>
		points >= MIN_INDENT_POINTS ? convertToTwips(points) : undefined;
	const firstLineX = lines[0].box.x;
	const bodyX = lines.length > 1 ? Math.min(...lines.slice(1).map((line) => line.box.x)) : firstLineX;
	return {
		left: convertIndent(leftOffset + bodyX - box.x),
		firstLine: convertIndent(firstLineX - bodyX),
		hanging: convertIndent(bodyX - firstLineX),
	};
}

export function createParagraph(paragraph: LayoutParagraph, font: Font, position: ParagraphPosition): Paragraph {
	const { text, alignment, isHeading, lines } = paragraph;
	const isTitle = alignment === "center" || font.size >= MIN_TITLE_SIZE_POINTS;
	const headingLevel = isTitle ? HeadingLevel.HEADING_1 : HeadingLevel.HEADING_2;
	const lineSpacing = measureLineSpacing(paragraph, font);
	// A line in Word is taller than its printed box, which already supplies part of the gap.
	const leading = lineSpacing * LINE_HEIGHT_EM * font.size - lines[0].box.h;
	return new Paragraph({
		heading: isHeading ? headingLevel : undefined,
		alignment: ALIGNMENTS[alignment],
		indent: measureIndent(paragraph, position.leftOffset),
		spacing: {
			before: convertToTwips(clampNumber(position.gapAbove - leading, 0, position.gapAbove)),
			line: Math.round(lineSpacing * SINGLE_SPACING),
			lineRule: "auto",
		},
		children: [new TextRun({ text, size: convertToHalfPoints(font.size), bold: font.isBold || undefined })],
	});
}
