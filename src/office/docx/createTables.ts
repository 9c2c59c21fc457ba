import {
	AlignmentType,
	type ITableOptions,
	Paragraph,
	Table,
	TableBorders,
	TableCell,
	TableLayoutType,
	TableRow,
	TextRun,
	WidthType,
} from "docx";
import { isLabelledForm } from "@/domain/export/isLabelledForm";
import { getWidth } from "@/domain/layout/bounds";
import type { HorizontalRange, LayoutTable } from "@/domain/layout/LayoutElement";
import { parseNumber } from "@/domain/text/parseNumber";
import { clampNumber, sumNumbers } from "@/lib/math";
import type { FontFamily } from "@/office/fonts/measureText";
import { CELL_PADDING_EM, divideIntoColumns, type FittedCell, fitTable } from "./fitTable";
import { convertToHalfPoints, convertToTwips } from "./units";

const ROW_PADDING_EM = 0.1;

type Cell = Omit<FittedCell, "text"> & { paragraphs: Paragraph[] };

function createTable(rows: Cell[][], widths: readonly number[], options: Partial<ITableOptions>): Table {
	const columnWidths = widths.map(convertToTwips);
	const createCell = ({ paragraphs, columnIndex, columnSpan }: Cell): TableCell => {
		const size = sumNumbers(columnWidths.slice(columnIndex, columnIndex + columnSpan));
		return new TableCell({ children: paragraphs, columnSpan, width: { size, type: WidthType.DXA } });
	};
	return new Table({
		...options,
		columnWidths,
		width: { size: sumNumbers(columnWidths), type: WidthType.DXA },
		layout: TableLayoutType.FIXED,
		rows: rows.map((row) => new TableRow({ children: row.map(createCell) })),
	});
}

/** Returns a table that fits textArea. It has rules and right-aligned numbers unless it is a form. */
export function createTextTable(table: LayoutTable, family: FontFamily, textArea: HorizontalRange): Table {
	const { rows, widths, fontSize } = fitTable(table, family, getWidth(textArea));
	const isForm = isLabelledForm(table);
	const createCell = ({ text, ...position }: FittedCell): Cell => {
		const size = convertToHalfPoints(fontSize);
		const isNumber = !isForm && parseNumber(text.replace(/%$/, "")) !== null;
		const alignment = isNumber ? AlignmentType.RIGHT : AlignmentType.LEFT;
		// run sizes the paragraph mark, which sets the height of an empty cell.
		const paragraph = new Paragraph({ alignment, run: { size }, children: [new TextRun({ text, size })] });
		return { ...position, paragraphs: [paragraph] };
	};
	const sidePadding = convertToTwips(CELL_PADDING_EM * fontSize);
	const rowPadding = convertToTwips(ROW_PADDING_EM * fontSize);
	const cells = rows.map((row) => row.map(createCell));
	const indent = clampNumber(table.box.x - textArea.left, 0, getWidth(textArea) - sumNumbers(widths));
	return createTable(cells, widths, {
		indent: { size: convertToTwips(indent), type: WidthType.DXA },
		borders: isForm ? TableBorders.NONE : undefined,
		margins: { left: sidePadding, right: sidePadding, top: rowPadding, bottom: rowPadding },
	});
}

/** Returns a table without rules that holds blocks of paragraphs side by side. */
export function createLayoutTable(
	blocks: readonly (HorizontalRange & { paragraphs: Paragraph[] })[],
	textArea: HorizontalRange,
): Table {
	const cells = blocks.map(({ paragraphs }, columnIndex) => ({ paragraphs, columnIndex, columnSpan: 1 }));
	// Equal space on both sides keeps the first block's centred text where it was printed, clear of a logo beside it.
	const [first, second] = blocks;
	const left = Math.max(first.left - (second.left - first.right) / 2, textArea.left);
	return createTable([cells], divideIntoColumns(blocks, { left, right: textArea.right }), {
		indent: { size: convertToTwips(left - textArea.left), type: WidthType.DXA },
		borders: TableBorders.NONE,
		margins: { left: 0, right: 0 },
	});
}
