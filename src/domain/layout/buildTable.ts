import { getBoundingRect } from "@/domain/geometry";
import { splitBetween } from "@/lib/sequences";
import { mergeBounds } from "./bounds";
import { createCellLines, groupByColumn } from "./CellLine";
import type { ColumnGrid } from "./ColumnGrid";
import { findRowStarts } from "./findRowStarts";
import { joinCellLines } from "./joinText";
import type { HorizontalRange, LayoutTable } from "./LayoutElement";
import type { Line } from "./Line";
import { convertToOcrLine, estimateFontSize } from "./Segment";
import { splitGroupHeaders } from "./splitGroupHeaders";

function getColumnRanges(lines: readonly Line[], { gutters }: ColumnGrid): HorizontalRange[] {
	const bounds = mergeBounds(lines);
	return [bounds.left, ...gutters.map((gutter) => gutter.right)].map((left, index) => ({
		left,
		right: gutters[index]?.left ?? bounds.right,
	}));
}

export function buildTable(lines: readonly Line[], grid: ColumnGrid): LayoutTable {
	const columns = getColumnRanges(lines, grid);
	const { headerRows, otherCellLines: cellLines } = splitGroupHeaders(createCellLines(lines, grid));
	const rowStarts = [...findRowStarts(lines, cellLines, columns)];
	const rows = splitBetween(
		cellLines,
		(previous, next) =>
			previous.lineIndex < next.lineIndex &&
			rowStarts.some((index) => index > previous.lineIndex && index <= next.lineIndex),
	);
	return {
		kind: "table",
		rows: [...headerRows, ...rows].map((row) => groupByColumn(row, columns.length).map(joinCellLines)),
		box: getBoundingRect(lines.map((line) => convertToOcrLine(line).box)),
		columns,
		fontSize: estimateFontSize(lines),
	};
}
