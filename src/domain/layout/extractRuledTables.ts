import { getBoundingRect } from "@/domain/geometry";
import { createIndexes, sumNumbers } from "@/lib/math";
import { mapAdjacent } from "@/lib/sequences";
import { type Bounds, getCenterX, getCenterY, getWidth } from "./bounds";
import { findRuledGrids, includesColumnEdge, type RuledGrid } from "./findRuledGrids";
import { findSegments } from "./findSegments";
import { joinCellLines } from "./joinText";
import type { LayoutTable } from "./LayoutElement";
import { groupLines, type Line } from "./Line";
import { estimateFontSize } from "./Segment";
import { isNumeric, startsWithLowercase } from "./textPatterns";
import type { Word } from "./Word";

/** The grid lines of a chart have emptier cells. */
const MIN_FILLED_CELL_SHARE = 0.25;
/** If more numbers share a cell with another, some rows or columns have no rule. */
const MAX_UNDIVIDED_NUMBER_SHARE = 0.15;
/** A first cell with more capitalized lines holds the labels of several rows. */
const MAX_CELL_ITEM_COUNT = 4;
const MAX_HEADER_ROW_COUNT = 4;
const MAX_BODY_DISTANCE_EM = 3;
/** A narrower empty column is the space between two rules. */
const MIN_EMPTY_COLUMN_EM = 2;
const CELL_PADDING_EM = 0.3;

function findColumnIndex(columnEdges: readonly number[], x: number): number {
	return columnEdges.slice(1, -1).filter((edge) => edge < x).length;
}

/** Moves each text that a wide gap sets apart in a one-line merged cell to its own column, as the amount of a total. */
function separateValues(row: readonly Word[][], columnEdges: readonly number[]): Word[][] {
	const cells = row.map((): Word[] => []);
	row.forEach((words, columnIndex) => {
		const lines = groupLines(findSegments(words));
		if (lines.length !== 1 || lines[0].segments.length === 1) cells[columnIndex].push(...words);
		else
			for (const segment of lines[0].segments)
				cells[findColumnIndex(columnEdges, getCenterX(segment.words[0]))].push(...segment.words);
	});
	return cells;
}

/** Returns the words of each row and column. A merged cell has them at its top left position. */
function distributeWords(words: readonly Word[], { bands, columnEdges }: RuledGrid): Word[][][] {
	const cells = bands.map(() => columnEdges.slice(1).map((): Word[] => []));
	for (const word of words) {
		const x = getCenterX(word);
		let rowIndex = bands.findIndex(({ bottom }) => getCenterY(word) <= bottom);
		while (rowIndex > 0 && !bands[rowIndex].topRules.some(({ left, right }) => left <= x && x <= right)) rowIndex--;
		let columnIndex = findColumnIndex(columnEdges, x);
		while (columnIndex > 0 && !includesColumnEdge(bands[rowIndex].dividers, columnEdges[columnIndex])) columnIndex--;
		cells[rowIndex][columnIndex].push(word);
	}
	return cells.map((row) => separateValues(row, columnEdges));
}

function countNumbers(cell: readonly Line[]): number {
	return cell.flatMap((line) => line.segments).filter(({ text }) => isNumeric(text)).length;
}

/** Numbers above one another show that the rule between two rows was not found, as on a faint scan. */
function hasStackedNumbers(row: readonly Line[][]): boolean {
	const numberCells = row.filter((cell) => cell.length > 0 && cell.every(({ text }) => isNumeric(text)));
	return numberCells.filter((cell) => cell.length > 1).length > numberCells.length / 2;
}

/** Returns false if rules surround only the header or groups of cells, or are no table at all. */
function isFullyRuled(rows: readonly Line[][][]): boolean {
	const cells = rows.flat();
	const numberCounts = cells.map(countNumbers);
	const isUndividedColumn = (cell: readonly Line[]): boolean =>
		cell.filter(({ text }) => !startsWithLowercase(text)).length > Math.max(MAX_CELL_ITEM_COUNT, rows.length / 2);
	return (
		!rows.some(([firstCell]) => isUndividedColumn(firstCell)) &&
		!rows.slice(1).some(hasStackedNumbers) &&
		rows.filter((row) => row.filter((cell) => cell.length > 0).length > 1).length > 1 &&
		cells.filter((cell) => cell.length > 0).length >= MIN_FILLED_CELL_SHARE * cells.length &&
		sumNumbers(numberCounts.filter((count) => count > 1)) <= MAX_UNDIVIDED_NUMBER_SHARE * sumNumbers(numberCounts)
	);
}

function listWordsIn(words: readonly Word[], { left, right, top, bottom }: Bounds): Word[] {
	return words.filter((word) => {
		const [x, y] = [getCenterX(word), getCenterY(word)];
		return x > left && x < right && y > top && y < bottom;
	});
}

/** Returns the table whose cells grid outlines, or undefined if it outlines only some. words must be inside grid. */
function buildRuledTable(words: readonly Word[], grid: RuledGrid): LayoutTable | undefined {
	const rows = distributeWords(words, grid)
		.map((row) => row.map((cellWords) => groupLines(findSegments(cellWords))))
		.filter((row) => row.some((cell) => cell.length > 0));
	if (!isFullyRuled(rows)) return undefined;
	const fontSize = estimateFontSize(rows.flat(2));
	const padding = CELL_PADDING_EM * fontSize;
	const columns = mapAdjacent(grid.columnEdges, (left, right) => ({ left: left + padding, right: right - padding }));
	const columnIndexes = createIndexes(columns.length).filter(
		(index) => getWidth(columns[index]) >= MIN_EMPTY_COLUMN_EM * fontSize || rows.some((row) => row[index].length > 0),
	);
	return {
		kind: "table",
		rows: rows.map((row) => columnIndexes.map((index) => joinCellLines(row[index]))),
		box: getBoundingRect(words.map((word) => word.source.box)),
		columns: columnIndexes.map((index) => columns[index]),
		fontSize,
	};
}

/** Matches a ruled header above a body without rules, which starts with a number for most columns. */
function isOnlyHeader({ rows, columns, fontSize }: LayoutTable, grid: Bounds, words: readonly Word[]): boolean {
	const wordsBelow = listWordsIn(words, {
		...grid,
		top: grid.bottom,
		bottom: grid.bottom + MAX_BODY_DISTANCE_EM * fontSize,
	});
	const numberCount = wordsBelow.filter(({ text }) => isNumeric(text)).length;
	return rows.length <= MAX_HEADER_ROW_COUNT && numberCount > Math.max(columns.length, wordsBelow.length) / 2;
}

/** Builds the tables whose every cell rules outline. Each word is in one table or in otherWords. */
export function extractRuledTables(
	words: readonly Word[],
	rules: readonly Bounds[],
): { tables: LayoutTable[]; otherWords: readonly Word[] } {
	const tables: LayoutTable[] = [];
	let otherWords = words;
	for (const grid of findRuledGrids(rules)) {
		const tableWords = new Set(listWordsIn(otherWords, grid));
		const table = buildRuledTable([...tableWords], grid);
		if (!table || isOnlyHeader(table, grid, words)) continue;
		tables.push(table);
		otherWords = otherWords.filter((word) => !tableWords.has(word));
	}
	return { tables, otherWords };
}
