import writeXlsxFile, { type Cell, type CellObject } from "write-excel-file/universal-single-thread";
import type { CellValue, SpreadsheetCell, Worksheet } from "./SpreadsheetCell";

export const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const MIN_COLUMN_CHARACTERS = 8;
const MAX_COLUMN_CHARACTERS = 60;
/** Leaves room for bold capitals and thousands separators. */
const COLUMN_WIDTH_FACTOR = 1.35;
/** Leaves room for the unused end of each line. */
const WRAPPED_WIDTH_FACTOR = 1.1;
const LINE_HEIGHT_POINTS = 15;
/** Excel's limit. */
const MAX_ROW_HEIGHT_POINTS = 409;

/** Returns a workbook with typed cells. sheets must not be empty. */
export async function writeXlsx(sheets: readonly Worksheet[]): Promise<Uint8Array> {
	const workbook = writeXlsxFile(
		sheets.map(({ name, rows, frozenRowCount }) => {
			const widths = measureColumns(rows);
			return {
				sheet: name,
				data: rows.map((row) => row.map((cell, columnIndex) => convertCell(cell, widths[columnIndex]))),
				columns: widths.map((width) => ({ width })),
				stickyRowsCount: frozenRowCount,
			};
		}),
	);
	// toBlob fails on the phone, where a Blob cannot be built from bytes.
	return new Uint8Array(await workbook.toArrayBuffer());
}

/** Returns the height of text that wraps, in points. Not every reader fits a row to its content. */
function measureHeight(cell: NonNullable<SpreadsheetCell>, columnWidth: number): number | undefined {
	const textWidth = String(cell.value).length * WRAPPED_WIDTH_FACTOR;
	const lineCount = Math.ceil(textWidth / (columnWidth * (cell.columnSpan ?? 1)));
	return lineCount > 1 ? Math.min(lineCount * LINE_HEIGHT_POINTS, MAX_ROW_HEIGHT_POINTS) : undefined;
}

function convertCell(cell: SpreadsheetCell, columnWidth: number): Cell {
	if (cell === null) return null;
	const { isBold, columnSpan, rowSpan } = cell;
	return {
		...convertValue(cell),
		fontWeight: isBold ? "bold" : undefined,
		alignVertical: "top",
		height: measureHeight(cell, columnWidth),
		columnSpan,
		rowSpan,
	};
}

function convertValue(cell: CellValue): CellObject {
	switch (cell.type) {
		case "text":
			return { type: String, value: cell.value, wrap: true };
		case "digits":
			return { type: String, value: cell.value, format: "@" };
		case "number":
			return {
				type: Number,
				value: cell.value,
				format: cell.format ?? (Number.isInteger(cell.value) ? "#,##0" : "#,##0.0#####"),
			};
		case "percent":
			return { type: Number, value: cell.value / 100, format: cell.format };
		case "date":
			return { type: Date, value: new Date(`${cell.value}T00:00:00Z`), format: "dd/mm/yyyy" };
	}
}

/** Returns each column's width in characters. */
function measureColumns(rows: readonly SpreadsheetCell[][]): number[] {
	const widths: number[] = [];
	for (const row of rows) {
		row.forEach((cell, columnIndex) => {
			const characterCount = cell === null || (cell.columnSpan ?? 1) > 1 ? 0 : String(cell.value).length;
			const width = Math.min(Math.ceil(characterCount * COLUMN_WIDTH_FACTOR), MAX_COLUMN_CHARACTERS);
			widths[columnIndex] = Math.max(widths[columnIndex] ?? MIN_COLUMN_CHARACTERS, width);
		});
	}
	return widths;
}
