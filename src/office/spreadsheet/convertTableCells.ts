import { inferDecimalSeparators } from "@/domain/export/inferDecimalSeparators";
import { type DecimalSeparator, parseNumber } from "@/domain/text/parseNumber";
import type { CellValue, SpreadsheetCell } from "./SpreadsheetCell";

/** A tax or tariff code, account or phone number: a leading zero or plus sign, or ten digits without separators. */
const IDENTIFIER = /^(0\d[\d. ]*|\+\d[\d ]{7,}|\d{10,})$/;
/** Any other unit would be lost in a number. */
const NUMBER = /^[-−–(]?\d[\d., ]*\)?( ?(%|₫|đ|vn[dđ]|đồng))?$/i;
/** A column number, footnote mark or year, and no negative amount. */
const REFERENCE = /^\((\d{1,2}|\d{4})\)$/;
const OUTLINE_NUMBER = /^([1-9]\d?)\.[1-9]\d?$/;

/** As numbers, the items 1.1 and 1.10 would be equal. */
function isOutlineNumber(text: string, firstColumn: ReadonlySet<string>): boolean {
	const match = OUTLINE_NUMBER.exec(text);
	return match !== null && firstColumn.has(`${match[1]}.1`);
}

/** The cell's format keeps the printed grouping and number of decimals. */
function parseNumberCell(text: string, decimalSeparator: DecimalSeparator): CellValue | null {
	const value = parseNumber(text.replace("%", ""), decimalSeparator);
	if (value === null) return null;
	const [integerText, fractionText = ""] = text.split(decimalSeparator);
	const integerFormat = /\d[., ]\d/.test(integerText) ? "#,##0" : "0";
	const fractionFormat = "0".repeat(fractionText.replace(/\D/g, "").length);
	const format = fractionFormat ? `${integerFormat}.${fractionFormat}` : integerFormat;
	return text.endsWith("%") ? { type: "percent", value, format: `${format}%` } : { type: "number", value, format };
}

function convertCell(text: string, decimalSeparator: DecimalSeparator): SpreadsheetCell {
	if (text === "") return null;
	if (IDENTIFIER.test(text)) return { type: "digits", value: text };
	const textCell: CellValue = { type: "text", value: text };
	if (!NUMBER.test(text) || REFERENCE.test(text)) return textCell;
	const otherSeparator = decimalSeparator === "." ? "," : ".";
	return parseNumberCell(text, decimalSeparator) ?? parseNumberCell(text, otherSeparator) ?? textCell;
}

/** Types the printed cells of one table. */
export function convertTableCells(rows: readonly string[][], isVietnamese: boolean): SpreadsheetCell[][] {
	const decimalSeparators = inferDecimalSeparators(rows, isVietnamese);
	const firstColumn = new Set(rows.map((row) => row[0]));
	return rows.map((row) =>
		row.map((text, columnIndex) =>
			columnIndex === 0 && isOutlineNumber(text, firstColumn)
				? { type: "digits", value: text }
				: convertCell(text, decimalSeparators[columnIndex]),
		),
	);
}
