import { getWidth } from "@/domain/layout/bounds";
import type { HorizontalRange, LayoutTable } from "@/domain/layout/LayoutElement";
import { sumNumbers } from "@/lib/math";
import { mapAdjacent } from "@/lib/sequences";
import { type FontFamily, measureTextWidthEm } from "@/office/fonts/measureText";

export const CELL_PADDING_EM = 0.3;
/** Absorbs the rounding of the font size to half points. */
const WORD_WIDTH_FACTOR = 1.06;
/** A cell that would wrap to more lines was printed across the empty cells beside it. */
const MAX_UNMERGED_LINE_COUNT = 1.5;

export type FittedCell = { text: string; columnIndex: number; columnSpan: number };

/** Returns the widths of columns after each has taken half of the gaps beside it, and the outer ones the rest of area. */
export function divideIntoColumns(columns: readonly HorizontalRange[], area: HorizontalRange): number[] {
	const edges = [area.left, ...mapAdjacent(columns, (previous, next) => (previous.right + next.left) / 2), area.right];
	return mapAdjacent(edges, (leftEdge, rightEdge) => Math.max(rightEdge - leftEdge, 1));
}

function mergeCells(
	row: readonly string[],
	widths: readonly number[],
	measureText: (text: string) => number,
): FittedCell[] {
	const cells: FittedCell[] = [];
	for (const [columnIndex, text] of row.entries()) {
		const previous = cells.at(-1);
		const textWidth = previous ? measureText(previous.text) : 0;
		const isMerged =
			previous &&
			text === "" &&
			textWidth > MAX_UNMERGED_LINE_COUNT * widths[previous.columnIndex] &&
			textWidth > sumNumbers(widths.slice(previous.columnIndex, columnIndex)) &&
			// Long text in the widest column is a wrapped description, and the empty cell beside it is real.
			widths[previous.columnIndex] < Math.max(...widths);
		if (isMerged) previous.columnSpan++;
		else cells.push({ text, columnIndex, columnSpan: 1 });
	}
	return cells;
}

/** Sizes table to at most maxWidth points, so that no word or number has to break. */
export function fitTable(
	{ rows, columns, fontSize }: LayoutTable,
	family: FontFamily,
	maxWidth: number,
): { rows: FittedCell[][]; widths: number[]; fontSize: number } {
	const measureText = (text: string): number => fontSize * measureTextWidthEm(text, { family, isBold: false });
	const printedArea = { left: columns[0].left, right: columns[columns.length - 1].right };
	const widths = divideIntoColumns(columns, printedArea).map((printedWidth, columnIndex) => {
		const words = rows.flatMap((row) => row[columnIndex].split(" "));
		// Chinese and Japanese text wraps without spaces, so its words can be much wider than the column.
		const wordWidth = Math.min(WORD_WIDTH_FACTOR * Math.max(...words.map(measureText)), 2 * printedWidth);
		const textWidth = Math.max(wordWidth, getWidth(columns[columnIndex]));
		return Math.max(printedWidth, textWidth + 2 * CELL_PADDING_EM * fontSize);
	});
	const scale = Math.min(maxWidth / sumNumbers(widths), 1);
	return {
		rows: rows.map((row) => mergeCells(row, widths, measureText)),
		widths: widths.map((width) => scale * width),
		fontSize: scale * fontSize,
	};
}
