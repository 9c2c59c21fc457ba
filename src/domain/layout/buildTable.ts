import { getBoundingRect } from "@/domain/geometry";
import { splitBetween } from "@/lib/sequences";
import { getHorizontalOverlap, mergeBounds } from "./bounds";
import { type CellLine, createCellLines, groupByColumn } from "./CellLine";
import type { ColumnGrid } from "./ColumnGrid";
import { findRowStarts } from "./findRowStarts";
import { joinCellLines } from "./joinText";
import type { HorizontalRange, LayoutTable } from "./LayoutElement";
import type { Line } from "./Line";
import { convertToOcrLine, estimateFontSize } from "./Segment";
import { startsWithLowercase } from "./textPatterns";

const MAX_GROUP_HEADER_LINE_INDEX = 3;

function getColumnRanges(lines: readonly Line[], { gutters }: ColumnGrid): HorizontalRange[] {
	const bounds = mergeBounds(lines);
	return [bounds.left, ...gutters.map((gutter) => gutter.right)].map((left, index) => ({
		left,
		right: gutters[index]?.left ?? bounds.right,
	}));
}

/** Returns the headers over several columns. They get their own row, while the headers beside them stay whole. */
function findGroupHeaders(cellLines: readonly CellLine[]): CellLine[] {
	const isMerged = (cellLine: CellLine): boolean => cellLine.firstColumn < cellLine.lastColumn;
	const topCellLines = cellLines.filter((cellLine) => cellLine.lineIndex <= MAX_GROUP_HEADER_LINE_INDEX);
	const mergedHeaders = topCellLines.filter(
		(header, index) =>
			isMerged(header) &&
			topCellLines.slice(0, index).every((earlier) => isMerged(earlier) || getHorizontalOverlap(earlier, header) <= 0),
	);
	const isWrapped = (header: CellLine): boolean => {
		const next = topCellLines.find(
			(other) => other.lineIndex > header.lineIndex && other.firstColumn === header.firstColumn,
		);
		return next !== undefined && startsWithLowercase(next.text);
	};
	// A short header over an odd number of columns fits inside the middle one, with an empty column on each side.
	const isShortHeader = (header: CellLine): boolean =>
		header.firstColumn > 0 &&
		header.lineIndex === mergedHeaders[0]?.lineIndex &&
		!isWrapped(header) &&
		!topCellLines.some(
			(other) =>
				other.lineIndex === header.lineIndex &&
				(other.firstColumn === header.lastColumn + 1 || other.lastColumn === header.firstColumn - 1),
		);
	return topCellLines.filter((header) => mergedHeaders.includes(header) || isShortHeader(header));
}

export function buildTable(lines: readonly Line[], grid: ColumnGrid): LayoutTable {
	const columns = getColumnRanges(lines, grid);
	const allCellLines = createCellLines(lines, grid);
	const groupHeaders = findGroupHeaders(allCellLines);
	const cellLines = allCellLines.filter((cellLine) => !groupHeaders.includes(cellLine));
	const rowStarts = [...findRowStarts(lines, cellLines, columns)];
	const rows = splitBetween(
		cellLines,
		(previous, next) =>
			previous.lineIndex < next.lineIndex &&
			rowStarts.some((index) => index > previous.lineIndex && index <= next.lineIndex),
	);
	return {
		kind: "table",
		rows: (groupHeaders.length > 0 ? [groupHeaders, ...rows] : rows).map((row) =>
			groupByColumn(row, columns.length).map(joinCellLines),
		),
		box: getBoundingRect(lines.map((line) => convertToOcrLine(line).box)),
		columns,
		fontSize: estimateFontSize(lines),
	};
}
