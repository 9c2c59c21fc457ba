import { type CellLine, createCellLines, groupByColumn } from "./CellLine";
import type { ColumnGrid } from "./ColumnGrid";
import { groupLines, type Line } from "./Line";
import { hasLetter } from "./textPatterns";

const MIN_ROW_COUNT = 3;
/** In one table, the numbers of a row share a line in more than this share of the rows. */
const MAX_SHARED_LINE_SHARE = 0.6;

type Columns = readonly CellLine[][];

function listNumberLineIndexes(columns: Columns): number[] {
	const numbers = columns.flat().filter((cellLine) => cellLine.isNumber);
	return [...new Set(numbers.map((cellLine) => cellLine.lineIndex))];
}

/** A complete table starts with a label for each row, possibly after a row number, and ends with numbers. */
function isCompleteTable(columns: Columns): boolean {
	if (listNumberLineIndexes(columns.slice(-1)).length < MIN_ROW_COUNT) return false;
	const rowCount = listNumberLineIndexes(columns).length;
	const hasRowNumbers = columns[0].find((cellLine) => cellLine.isNumber)?.text === "1";
	const labels = columns[hasRowNumbers ? 1 : 0].filter((cellLine) => hasLetter(cellLine.text));
	return labels.length >= rowCount;
}

function getLastHeading(columns: Columns): string {
	const cellLines = columns[columns.length - 1].filter((cellLine) => !cellLine.isNumber);
	return cellLines.map((cellLine) => cellLine.text).join(" ");
}

function haveIndependentRows(left: Columns, right: Columns): boolean {
	const [leftIndexes, rightIndexes] = [left, right].map(listNumberLineIndexes);
	const sharedCount = leftIndexes.filter((index) => rightIndexes.includes(index)).length;
	return sharedCount <= MAX_SHARED_LINE_SHARE * Math.min(leftIndexes.length, rightIndexes.length);
}

function areSeparateTables(left: Columns, right: Columns): boolean {
	if (!isCompleteTable(right) || !isCompleteTable(left)) return false;
	const heading = getLastHeading(left);
	const repeatsHeader =
		right.length % left.length === 0 && heading !== "" && heading === getLastHeading(right.slice(0, left.length));
	return repeatsHeader || haveIndependentRows(left, right);
}

/** Returns the lines of two tables that stand side by side, or undefined when lines are one table. */
export function splitAdjacentTables(lines: readonly Line[], grid: ColumnGrid): Line[][] | undefined {
	const columns = groupByColumn(createCellLines(lines, grid), grid.gutters.length + 1);
	for (let index = 2; index + 2 <= columns.length; index++) {
		const [left, right] = [columns.slice(0, index), columns.slice(index)];
		if (areSeparateTables(left, right)) return [groupLines(left.flat()), groupLines(right.flat())];
	}
	return undefined;
}
