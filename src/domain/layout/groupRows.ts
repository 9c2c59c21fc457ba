import type { OcrBlock, OcrLine } from "@/domain/ocr";
import { collectWords } from "./collectWords";
import { findSegments } from "./findSegments";
import { groupLines, type Line } from "./Line";
import { convertToOcrLine } from "./Segment";

/** Everything at one height across the whole page. Words and segments are ordered left to right. */
interface TextRow extends OcrLine {
	/** The row split at gaps wider than about two characters. */
	segments: OcrLine[];
}

/** Like groupRows, but with upright bounds and the measurements of each segment. */
export function findPageLines(blocks: readonly OcrBlock[]): Line[] {
	return collectWords(blocks).flatMap((words) => groupLines(findSegments(words)));
}

/** Returns the visual rows of a page, top to bottom, ignoring text columns. Boxes keep the input's coordinates. */
export function groupRows(blocks: readonly OcrBlock[]): TextRow[] {
	return findPageLines(blocks).map((line) => ({
		...convertToOcrLine(line),
		segments: line.segments.map(convertToOcrLine),
	}));
}
