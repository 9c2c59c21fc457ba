import { format as formatDate } from "date-fns/format";
import type { TFunction } from "i18next";
import type { Extraction } from "@/domain/extraction/Extraction";
import { createFileName } from "@/domain/text/createFileName";
import { CSV_MIME_TYPE, writeCsv } from "@/office/spreadsheet/writeCsv";
import { writeXlsx, XLSX_MIME_TYPE } from "@/office/spreadsheet/writeXlsx";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createCombinedTemporaryPath } from "@/services/storage/temporaryFiles";
import { createExtractionRows } from "./createExtractionRows";

export type SpreadsheetFormat = "csv" | "xlsx";

/** extractions must be of one type and not empty. */
export type ExtractionExport = { extractions: readonly Extraction[]; format: SpreadsheetFormat };

/** Opens the share sheet with a spreadsheet whose headings are in the language of t. */
export async function exportExtractions(
	{ platform: { files, share } }: AppServices,
	{ extractions, format }: ExtractionExport,
	t: TFunction,
): Promise<void> {
	await assertFreeSpace(files);
	const name = t(`extractedData.types.${extractions[0].type}`);
	const rows = createExtractionRows(extractions, t);
	const bytes = format === "csv" ? writeCsv(rows) : await writeXlsx([{ name, rows, frozenRowCount: 1 }]);
	const path = createCombinedTemporaryPath(createFileName(`${name} ${formatDate(new Date(), "yyyy-MM-dd")}`, format));
	await files.writeBytes(path, bytes);
	await share.shareFile({ path, mimeType: format === "csv" ? CSV_MIME_TYPE : XLSX_MIME_TYPE });
}
