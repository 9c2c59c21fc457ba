import { getHeight, getHorizontalOverlap } from "./bounds";
import type { Line } from "./Line";

const MAX_ROW_GAP_LINES = 3;

export interface LineRun {
	lines: Line[];
	isTable: boolean;
}

function fitsColumns(line: Line, seed: Line): boolean {
	return line.segments.every(
		(segment) => seed.segments.filter((column) => getHorizontalOverlap(column, segment) > 0).length <= 1,
	);
}

function findTableEdge(lines: readonly Line[], seedIndex: number, step: 1 | -1): number {
	let edgeIndex = seedIndex;
	for (let index = seedIndex + step; lines[index] && fitsColumns(lines[index], lines[seedIndex]); index += step) {
		if (Math.abs(lines[index].top - lines[index - step].top) > (MAX_ROW_GAP_LINES + 1) * getHeight(lines[index])) break;
		if (lines[index].segments.length > 1) edgeIndex = index;
	}
	return edgeIndex;
}

/** Splits the lines of one region into tables and the text between them, top to bottom. */
export function findTables(lines: Line[]): LineRun[] {
	const seeds = lines
		.filter((line) => line.segments.length > 1)
		.sort((first, second) => second.segments.length - first.segments.length);
	for (const seed of seeds) {
		const startIndex = findTableEdge(lines, lines.indexOf(seed), -1);
		const endIndex = findTableEdge(lines, lines.indexOf(seed), 1) + 1;
		if (endIndex - startIndex < 2) continue;
		return [
			...findTables(lines.slice(0, startIndex)),
			{ lines: lines.slice(startIndex, endIndex), isTable: true },
			...findTables(lines.slice(endIndex)),
		];
	}
	return lines.length > 0 ? [{ lines, isTable: false }] : [];
}
