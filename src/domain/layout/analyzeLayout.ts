import type { OcrBlock } from "@/domain/ocr";
import { mergeBounds } from "./bounds";
import { buildParagraphs } from "./buildParagraphs";
import { buildTable } from "./buildTable";
import { findSegments } from "./findSegments";
import { findTables } from "./findTables";
import type { LayoutElement, LayoutOptions } from "./LayoutElement";
import { estimateFontSize, groupLines } from "./Line";
import { splitTextColumns } from "./splitTextColumns";

/** Returns the paragraphs and tables of one page in reading order. docs/layout.md describes the stages. */
export function analyzeLayout(blocks: readonly OcrBlock[], options: LayoutOptions = {}): LayoutElement[] {
	const segments = findSegments(blocks);
	const bodyFontSize = estimateFontSize(segments);
	const regions = options.isTable ? [segments] : splitTextColumns(segments);
	return regions.flatMap((region) =>
		findTables(groupLines(region)).flatMap(({ lines, isTable }): LayoutElement[] =>
			isTable ? [buildTable(lines)] : buildParagraphs(lines, mergeBounds(region), bodyFontSize),
		),
	);
}
