import { getBoundingRect } from "@/domain/geometry";
import { getCenterX, getHeight } from "./bounds";
import { joinWrappedLines } from "./joinText";
import type { HorizontalRange, LayoutParagraph, TextAlignment } from "./LayoutElement";
import { convertToOcrLine, estimateFontSize, type Line } from "./Line";
import { splitBetween } from "./splitBetween";

const MIN_HEADING_SIZE_RATIO = 1.2;

function isParagraphBreak(previous: Line, next: Line, column: HorizontalRange): boolean {
	const hasRoomForNextWord = column.right - previous.right > next.words[0].box.w + 3 * previous.emWidth;
	return next.top - previous.bottom > getHeight(next) || hasRoomForNextWord;
}

function getAlignment([line]: readonly Line[], column: HorizontalRange): TextAlignment {
	if (line.left - column.left < 4 * line.emWidth) return "left";
	if (Math.abs(getCenterX(line) - getCenterX(column)) < line.emWidth) return "center";
	return column.right - line.right < line.emWidth ? "right" : "left";
}

export function buildParagraphs(
	lines: readonly Line[],
	column: HorizontalRange,
	bodyFontSize: number,
): LayoutParagraph[] {
	return splitBetween(lines, (previous, next) => isParagraphBreak(previous, next, column)).map((paragraphLines) => {
		const ocrLines = paragraphLines.map(convertToOcrLine);
		const fontSize = estimateFontSize(paragraphLines);
		return {
			kind: "paragraph",
			text: joinWrappedLines(ocrLines.map((line) => line.text)),
			lines: ocrLines,
			box: getBoundingRect(ocrLines.map((line) => line.box)),
			alignment: getAlignment(paragraphLines, column),
			fontSize,
			isHeading: fontSize >= MIN_HEADING_SIZE_RATIO * bodyFontSize,
		};
	});
}
