import { getHorizontalOverlap } from "./bounds";
import type { CellLine } from "./CellLine";
import { startsWithLowercase } from "./textPatterns";

/** Each level of headers is within this many lines of the level above it. */
const MAX_LEVEL_LINE_COUNT = 4;
/** A short header fits inside the middle one of at least this many columns. */
const MIN_SHORT_HEADER_SPAN = 3;

function isMerged({ firstColumn, lastColumn }: CellLine): boolean {
	return firstColumn < lastColumn;
}

function listLineCells(cellLines: readonly CellLine[], lineIndex: number): CellLine[] {
	return cellLines.filter((cellLine) => cellLine.lineIndex === lineIndex);
}

/** Matches a header that has an empty column on each side, and does not continue on the next line. */
function isShortHeader(header: CellLine, cellLines: readonly CellLine[]): boolean {
	const next = cellLines.find(
		(other) => other.lineIndex > header.lineIndex && other.firstColumn === header.firstColumn,
	);
	const hasNeighbor = listLineCells(cellLines, header.lineIndex).some(
		(other) => other.firstColumn === header.lastColumn + 1 || other.lastColumn === header.firstColumn - 1,
	);
	return header.firstColumn > 0 && !hasNeighbor && !startsWithLowercase(next?.text ?? "");
}

/** Returns the merged cells with nothing above them, and their wrapped lines. A line with more of them is a new level. */
function findMergedHeaders(cellLines: readonly CellLine[]): CellLine[] {
	const countMergedCells = ({ lineIndex }: CellLine): number =>
		listLineCells(cellLines, lineIndex).filter(isMerged).length;
	return cellLines.filter(
		(header, index) =>
			isMerged(header) &&
			cellLines
				.slice(0, index)
				.filter(
					(upper) => getHorizontalOverlap(upper, header) > 0 || (isMerged(upper) && upper.lineIndex < header.lineIndex),
				)
				.every((upper) => isMerged(upper) && countMergedCells(header) <= countMergedCells(upper)),
	);
}

function findTopGroupHeaders(allCellLines: readonly CellLine[]): CellLine[] {
	const topIndex = allCellLines[0].lineIndex;
	const cellLines = allCellLines.filter(({ lineIndex }) => lineIndex < topIndex + MAX_LEVEL_LINE_COUNT);
	const topCells = listLineCells(cellLines, topIndex);
	const nextCells = listLineCells(cellLines, topIndex + 1);
	const hasOnlyShortHeaders =
		topCells.every((cell) => !isMerged(cell) && isShortHeader(cell, cellLines)) &&
		(nextCells.some(isMerged) || (topCells.length > 1 && nextCells.length >= MIN_SHORT_HEADER_SPAN * topCells.length));
	if (hasOnlyShortHeaders) return topCells;
	const mergedHeaders = findMergedHeaders(cellLines);
	return cellLines.filter(
		(cell) =>
			mergedHeaders.includes(cell) ||
			(cell.lineIndex === mergedHeaders[0]?.lineIndex && isShortHeader(cell, cellLines)),
	);
}

/** Gives each level of headers over several columns its own row, while the headers beside them stay whole. */
export function splitGroupHeaders(cellLines: readonly CellLine[]): {
	headerRows: CellLine[][];
	otherCellLines: CellLine[];
} {
	const headerRows: CellLine[][] = [];
	let otherCellLines = [...cellLines];
	while (otherCellLines.length > 0) {
		const headers = findTopGroupHeaders(otherCellLines);
		if (headers.length === 0) break;
		headerRows.push(headers);
		otherCellLines = otherCellLines.filter((cellLine) => !headers.includes(cellLine));
	}
	headerRows.sort(([first], [second]) => first.lineIndex - second.lineIndex);
	return { headerRows, otherCellLines };
}
