import { type ColumnGrid, getColumnSpan, splitAtGutters } from "./ColumnGrid";
import type { Line } from "./Line";
import type { Segment } from "./Segment";
import { isNumeric } from "./textPatterns";

/** One line of one table cell. */
export interface CellLine extends Segment {
	/** The index of the table line that it is part of. */
	lineIndex: number;
	firstColumn: number;
	lastColumn: number;
	isNumber: boolean;
}

/** Returns the cell lines of a table, top to bottom and then left to right. */
export function createCellLines(lines: readonly Line[], grid: ColumnGrid): CellLine[] {
	return lines.flatMap((line, lineIndex) =>
		line.segments
			.flatMap((segment) => splitAtGutters(segment, grid))
			.map((segment) => ({
				...segment,
				...getColumnSpan(segment, grid),
				lineIndex,
				isNumber: isNumeric(segment.text),
			})),
	);
}

/** Returns columnCount arrays. A merged cell is in its first column. */
export function groupByColumn(cellLines: readonly CellLine[], columnCount: number): CellLine[][] {
	const columns = Array.from({ length: columnCount }, (): CellLine[] => []);
	for (const cellLine of cellLines) columns[cellLine.firstColumn].push(cellLine);
	return columns;
}
