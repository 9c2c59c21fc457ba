import { getBoundingRect } from "@/domain/geometry";
import { getCenterX } from "./bounds";
import { joinParagraphLines } from "./joinText";
import type { HorizontalRange, LayoutParagraph, TextAlignment } from "./LayoutElement";
import type { Line } from "./Line";
import { convertToOcrLine, estimateFontSize } from "./Segment";
import { splitParagraphs } from "./splitParagraphs";
import { hasLetter, isAllCapitals } from "./textPatterns";

const FLUSH_TOLERANCE_EM = 0.4;
const ALIGNMENT_TOLERANCE_EM = 1.5;
const MIN_ALIGNED_INSET_EM = 2;
const MIN_JUSTIFIED_LINE_COUNT = 3;
const MIN_HEADING_SIZE_RATIO = 1.18;
const MIN_CAPITALS_HEADING_SIZE_RATIO = 0.92;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_HEADING_LENGTH = 160;
/** A clause, a full sentence, or an entry in a table of contents. */
const BODY_TEXT_ENDING = /[,;]$|^.{40,}[.:]$|\. ?\. ?\. ?\d+$/;
const SECTION_NUMBER =
	/^(\d{1,2}(\.\d{1,2})+\.? \p{Lu}|(Điều|Chương|Mục|Phần|Article|Chapter|Section|Part) [\dIVX]+([.:]|$))/u;

/** The horizontal range of a single-column region, and the font size of the page's body text. */
export interface TextColumn extends HorizontalRange {
	bodyFontSize: number;
}

function getSpread(values: readonly number[]): number {
	return Math.max(...values) - Math.min(...values);
}

function detectAlignment(lines: readonly Line[], column: TextColumn): TextAlignment {
	const { emWidth } = lines[0];
	const isFlush = (edges: number[]): boolean => getSpread(edges) <= FLUSH_TOLERANCE_EM * emWidth;
	const isNear = (first: number, second: number): boolean =>
		Math.abs(first - second) <= ALIGNMENT_TOLERANCE_EM * emWidth;
	const leftEdges = lines.map((line) => line.left);
	if (lines.length >= MIN_JUSTIFIED_LINE_COUNT && isFlush(leftEdges.slice(1))) {
		return isFlush(lines.slice(0, -1).map((line) => line.right)) ? "justify" : "left";
	}
	// An indented sentence that nearly fills its line can be centred by chance.
	if (lines.length === 1 && BODY_TEXT_ENDING.test(lines[0].text) && lines[0].left < getCenterX(column)) return "left";
	const inset = leftEdges[lines.length - 1] - column.left;
	if (Math.max(...leftEdges) - column.left < MIN_ALIGNED_INSET_EM * emWidth) return "left";
	if (
		lines.every((line) => isNear(getCenterX(line), getCenterX(column))) &&
		lines.some((line) => !isNear(line.right, column.right))
	)
		return "center";
	return inset > (column.right - column.left) / 4 && lines.every((line) => isNear(line.right, column.right))
		? "right"
		: "left";
}

/** Word boxes do not show bold type, so a heading at body size is known only by its capitals or its number. */
function isHeadingText(text: string, lineCount: number, sizeRatio: number): boolean {
	if (lineCount > MAX_HEADING_LINE_COUNT || text.length > MAX_HEADING_LENGTH) return false;
	if (!hasLetter(text) || BODY_TEXT_ENDING.test(text)) return false;
	if (sizeRatio >= MIN_HEADING_SIZE_RATIO) return true;
	return (
		sizeRatio >= MIN_CAPITALS_HEADING_SIZE_RATIO &&
		((isAllCapitals(text) && !text.includes(": ")) || SECTION_NUMBER.test(text))
	);
}

export function buildParagraphs(lines: readonly Line[], column: TextColumn): LayoutParagraph[] {
	return splitParagraphs(lines, column).map((paragraphLines) => {
		const ocrLines = paragraphLines.map(convertToOcrLine);
		const text = joinParagraphLines(ocrLines);
		const fontSize = estimateFontSize(paragraphLines);
		return {
			kind: "paragraph",
			text,
			lines: ocrLines,
			box: getBoundingRect(ocrLines.map((line) => line.box)),
			alignment: detectAlignment(paragraphLines, column),
			fontSize,
			isHeading: isHeadingText(text, ocrLines.length, fontSize / column.bodyFontSize),
		};
	});
}
