import type { Rect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import { createIndexes } from "@/lib/math";
import { type Bounds, mergeBounds } from "./bounds";
import { buildParagraphs, type TextColumn } from "./buildParagraphs";
import { buildTable } from "./buildTable";
import type { ColumnGrid } from "./ColumnGrid";
import { collectWords } from "./collectWords";
import { extractRuledTables } from "./extractRuledTables";
import { findSegments } from "./findSegments";
import { findSideBySideBlocks } from "./findSideBySideBlocks";
import { findTableExtent, type TableExtent } from "./findTableExtent";
import type { LayoutElement, LayoutOptions, LayoutTable } from "./LayoutElement";
import { groupLines, type Line } from "./Line";
import { estimateFontSize } from "./Segment";
import { splitAdjacentTables } from "./splitAdjacentTables";
import { splitTextColumns } from "./splitTextColumns";
import { getUprightBounds, type Word } from "./Word";

const MIN_FILLED_ROW_COUNT = 2;
const MIN_FILLED_ROW_SHARE = 0.3;
/** Footnotes can hold more than half of the characters of a full page, and a title a quarter of a short one. */
const FULL_PAGE_BODY_QUANTILE = 0.75;
const MIN_FULL_PAGE_WORD_COUNT = 200;

/** A form whose colons are aligned has no cells. */
function hasEnoughCells({ rows }: LayoutTable): boolean {
	const filledRowCount = rows.filter(
		(cells) => cells.filter((cell) => cell !== "" && !cell.startsWith(":")).length > 1,
	).length;
	return filledRowCount >= Math.max(MIN_FILLED_ROW_COUNT, MIN_FILLED_ROW_SHARE * rows.length);
}

/** Returns the elements that lines with shared columns form, or undefined when they are ordinary text. */
function analyzeGrid(
	lines: readonly Line[],
	grid: ColumnGrid,
	column: TextColumn,
	options: LayoutOptions,
): LayoutElement[] | undefined {
	const blocks = options.isTable ? undefined : findSideBySideBlocks(lines, grid);
	if (blocks) return blocks.flatMap((block) => buildParagraphs(block, { ...column, ...mergeBounds(block) }));
	const adjacentTables = options.isTable ? undefined : splitAdjacentTables(lines, grid);
	if (adjacentTables) return adjacentTables.flatMap((tableLines) => analyzeLines(tableLines, column, options));
	const table = buildTable(lines, grid);
	return hasEnoughCells(table) ? [table] : undefined;
}

/** Grows a table from the line with the most segments, then analyzes the lines above and below it in the same way. */
function analyzeLines(lines: readonly Line[], column: TextColumn, options: LayoutOptions): LayoutElement[] {
	const seedIndexes = createIndexes(lines.length)
		.filter((index) => lines[index].segments.length > 1)
		.sort((first, second) => lines[second].segments.length - lines[first].segments.length || first - second);
	const rejectedExtents: TableExtent[] = [];
	for (const seedIndex of seedIndexes) {
		if (rejectedExtents.some(({ startIndex, endIndex }) => seedIndex >= startIndex && seedIndex < endIndex)) continue;
		const extent = findTableExtent(lines, seedIndex);
		if (!extent) continue;
		const elements = analyzeGrid(lines.slice(extent.startIndex, extent.endIndex), extent.grid, column, options);
		if (!elements) {
			rejectedExtents.push(extent);
			continue;
		}
		return [
			...analyzeLines(lines.slice(0, extent.startIndex), column, options),
			...elements,
			...analyzeLines(lines.slice(extent.endIndex), column, options),
		];
	}
	return buildParagraphs(lines, column);
}

function analyzeWords(words: readonly Word[], options: LayoutOptions): LayoutElement[] {
	const segments = findSegments(words);
	const bodyFontSize = estimateFontSize(
		segments,
		words.length >= MIN_FULL_PAGE_WORD_COUNT ? FULL_PAGE_BODY_QUANTILE : 0.5,
	);
	const regions = options.isTable ? [segments] : splitTextColumns(segments);
	return regions.flatMap((region) =>
		analyzeLines(groupLines(region), { ...mergeBounds(region), bodyFontSize }, options),
	);
}

/** Returns the index after the last element that starts above table, in its text column if it shares the page's width. */
function findTableIndex(elements: readonly Bounds[], table: Bounds): number {
	const hasColumnBeside = elements.some((element) => element.top < table.bottom && element.bottom > table.top);
	const precedesTable = (element: Bounds): boolean =>
		element.top < table.top && (!hasColumnBeside || element.left < table.right);
	return elements.map(precedesTable).lastIndexOf(true) + 1;
}

/** Returns the paragraphs and tables of one page in reading order. docs/layout.md describes the stages. */
export function analyzeLayout(blocks: readonly OcrBlock[], options: LayoutOptions = {}): LayoutElement[] {
	return collectWords(blocks).flatMap((words) => {
		const getBounds = (box: Rect): Bounds => getUprightBounds(box, words[0].textRotation);
		const { tables, otherWords } = extractRuledTables(words, (options.rules ?? []).map(getBounds));
		const elements = analyzeWords(otherWords, options);
		for (const table of tables) {
			const index = findTableIndex(
				elements.map(({ box }) => getBounds(box)),
				getBounds(table.box),
			);
			elements.splice(index, 0, table);
		}
		return elements;
	});
}
