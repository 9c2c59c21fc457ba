import { isLabelledForm } from "@/domain/export/isLabelledForm";
import { isVietnamese } from "@/domain/export/isVietnamese";
import { joinContinuedTables } from "@/domain/export/joinContinuedTables";
import type { JobContext } from "@/domain/job";
import { analyzeLayout } from "@/domain/layout/analyzeLayout";
import type { LayoutElement, LayoutTable } from "@/domain/layout/LayoutElement";
import { convertTableCells } from "@/office/spreadsheet/convertTableCells";
import type { SpreadsheetCell, Worksheet } from "@/office/spreadsheet/SpreadsheetCell";
import { writeCsv } from "@/office/spreadsheet/writeCsv";
import { writeXlsx } from "@/office/spreadsheet/writeXlsx";
import type { AppServices } from "@/services/AppServices";
import type { TextSource } from "./ExportInput";
import { mapPages } from "./mapPages";

type Rows = SpreadsheetCell[][];

function isDataTable(element: LayoutElement): element is LayoutTable {
	return element.kind === "table" && !isLabelledForm(element);
}

/** textRows has one row for each paragraph or form line outside the tables. */
async function collectRows(
	{ documents, openPdfs }: AppServices,
	{ pages, layoutOptions }: TextSource,
	context: JobContext,
): Promise<{ tables: Rows[]; textRows: Rows }> {
	const layouts = await mapPages(pages, context, async ({ documentId, index, ocrBlocks }) => {
		if (ocrBlocks.length === 0) return [];
		const rules = await openPdfs.readPdf(documents.getDocument(documentId), (pdf) =>
			pdf.readPageRules(index, ocrBlocks, context.signal),
		);
		return analyzeLayout(ocrBlocks, { ...layoutOptions, rules });
	});
	const tablesByPage = layouts.map((elements) => elements.filter(isDataTable));
	const otherElements: LayoutElement[] = layouts.flat().filter((element) => !isDataTable(element));
	const hasVietnameseText = isVietnamese(pages);
	return {
		tables: joinContinuedTables(tablesByPage).map((rows) => convertTableCells(rows, hasVietnameseText)),
		textRows: otherElements.flatMap(
			(element): Rows =>
				element.kind === "table"
					? convertTableCells(element.rows, hasVietnameseText)
					: [[{ type: "text", value: element.text }]],
		),
	};
}

/** Returns a workbook with one sheet per table, and a last sheet with the remaining text. */
export async function createXlsxFile(
	services: AppServices,
	source: TextSource,
	context: JobContext,
): Promise<Uint8Array> {
	const { tables, textRows } = await collectRows(services, source, context);
	const sheets: Worksheet[] = tables.map((rows, index) => ({ name: `${source.sheetNames.table} ${index + 1}`, rows }));
	if (textRows.length > 0) sheets.push({ name: source.sheetNames.text, rows: textRows });
	return writeXlsx(sheets);
}

/** Returns the tables with an empty row between them, or the text if there is no table. */
export async function createCsvFile(
	services: AppServices,
	source: TextSource,
	context: JobContext,
): Promise<Uint8Array> {
	const { tables, textRows } = await collectRows(services, source, context);
	return writeCsv(tables.length > 0 ? tables.flatMap((rows, index) => (index > 0 ? [[], ...rows] : rows)) : textRows);
}
