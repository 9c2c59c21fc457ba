import type { SpreadsheetCell } from "./SpreadsheetCell";

export const CSV_MIME_TYPE = "text/csv";

const BYTE_ORDER_MARK = "\ufeff";
/** Spreadsheets skip leading white space, and East Asian editions of Excel accept the full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
const DIGIT_STRING = /^\+?\d[\d ./-]{0,63}$/;
/** Text that a spreadsheet would convert: "(1)" to -1, "3/4" to a date, "1:500" to a time and "12E3" to 12000. */
const NUMBER_LIKE_TEXT = /^\(?\d[\d ,./:-]{0,63}(e[+-]?\d{1,3})?\)?$/i;
/** Includes the delimiters that spreadsheets use under other regional settings. */
const SPECIAL_CHARACTER = /[",;\t\r\n]/;

/** Returns RFC 4180 CSV in UTF-8 with a byte-order mark. Dates are ISO, and no text can run as a formula. */
export function writeCsv(rows: readonly (readonly SpreadsheetCell[])[]): Uint8Array {
	const lines = rows.map((row) => `${row.map((cell) => quoteField(formatCell(cell))).join(",")}\r\n`);
	return new TextEncoder().encode(BYTE_ORDER_MARK + lines.join(""));
}

function formatCell(cell: SpreadsheetCell): string {
	if (cell === null) return "";
	if (cell.type === "number") return String(cell.value);
	if (cell.type === "percent") return `${cell.value}%`;
	if (cell.type === "date") return cell.value;
	const isConvertible = NUMBER_LIKE_TEXT.test(cell.value) || (cell.type === "digits" && DIGIT_STRING.test(cell.value));
	// Spreadsheets convert even a quoted field, but not a string formula.
	if (isConvertible) return `="${cell.value}"`;
	// A lone dash stands for zero in financial tables, and is no formula.
	return FORMULA_START.test(cell.value) && cell.value !== "-" ? `'${cell.value}` : cell.value;
}

function quoteField(field: string): string {
	return SPECIAL_CHARACTER.test(field) ? `"${field.replaceAll('"', '""')}"` : field;
}
