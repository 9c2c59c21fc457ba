import { getBoundingRect } from "@/domain/geometry";
import { getHorizontalOverlap } from "./bounds";
import { joinWrappedLines } from "./joinText";
import type { HorizontalRange, LayoutTable } from "./LayoutElement";
import { estimateFontSize, type Line } from "./Line";
import { splitBetween } from "./splitBetween";

function findColumnIndex(range: HorizontalRange, columns: readonly HorizontalRange[]): number {
	const overlaps = columns.map((column) => getHorizontalOverlap(column, range));
	return overlaps.indexOf(Math.max(...overlaps));
}

export function buildTable(lines: readonly Line[]): LayoutTable {
	const fullestLine = lines.reduce((fullest, line) =>
		line.segments.length > fullest.segments.length ? line : fullest,
	);
	const columns = fullestLine.segments.map(({ left, right }) => ({ left, right }));
	const rows = splitBetween(lines, (_, next) => next.segments.length > 1).map((rowLines) => {
		const cells = columns.map((): string[] => []);
		for (const segment of rowLines.flatMap((line) => line.segments))
			cells[findColumnIndex(segment, columns)].push(segment.text);
		return cells.map(joinWrappedLines);
	});
	const box = getBoundingRect(lines.flatMap((line) => line.words).map((word) => word.box));
	return { kind: "table", rows, box, columns, fontSize: estimateFontSize(lines) };
}
