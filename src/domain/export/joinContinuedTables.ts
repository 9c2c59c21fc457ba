import { getHorizontalOverlap } from "@/domain/layout/bounds";
import type { LayoutTable } from "@/domain/layout/LayoutElement";

type Table = Pick<LayoutTable, "rows" | "columns">;

function hasSameColumns(first: Table, second: Table): boolean {
	return (
		first.columns.length === second.columns.length &&
		first.columns.every((column, index) => getHorizontalOverlap(column, second.columns[index]) > 0)
	);
}

/** Returns the rows of each table. A table that continues on the next page becomes one, with its header row once. */
export function joinContinuedTables(tablesByPage: readonly (readonly Table[])[]): string[][][] {
	const joinedTables: string[][][] = [];
	for (const [pageIndex, tables] of tablesByPage.entries()) {
		const precedingTable = tablesByPage[pageIndex - 1]?.at(-1);
		for (const table of tables) {
			if (table === tables[0] && precedingTable && hasSameColumns(precedingTable, table)) {
				const rows = joinedTables[joinedTables.length - 1];
				const repeatsHeader = table.rows[0].every((cell, columnIndex) => cell === rows[0][columnIndex]);
				rows.push(...table.rows.slice(repeatsHeader ? 1 : 0));
			} else {
				joinedTables.push([...table.rows]);
			}
		}
	}
	return joinedTables;
}
