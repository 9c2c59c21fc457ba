import { format as formatDate } from "date-fns/format";
import type { TFunction } from "i18next";
import type { Extraction } from "@/domain/extraction/Extraction";
import { listIssueMonths, sortByIssueDate, UNDATED } from "@/domain/extraction/filterExtractions";
import { createFileName } from "@/domain/text/createFileName";
import { CSV_MIME_TYPE, writeCsv } from "@/office/spreadsheet/writeCsv";
import { writeXlsx, XLSX_MIME_TYPE } from "@/office/spreadsheet/writeXlsx";
import type { AppServices } from "@/services/AppServices";
import { scheduleFileDeletion } from "@/services/export/scheduleFileDeletion";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createCombinedTemporaryPath } from "@/services/storage/temporaryFiles";
import { createExtractionRows } from "./createExtractionRows";

export type SpreadsheetFormat = "csv" | "xlsx";

/** extractions must be of one type and not empty. */
export type ExtractionExport = { extractions: readonly Extraction[]; format: SpreadsheetFormat };

/** Returns the month of issue that all of extractions share, or else today's date. */
function getFileNameSuffix(extractions: readonly Extraction[]): string {
	const months = listIssueMonths(extractions);
	return months.length === 1 && months[0] !== UNDATED ? months[0] : formatDate(new Date(), "yyyy-MM-dd");
}

/** Opens the share sheet with a spreadsheet in order of issue, whose headings are in the language of t. */
export async function exportExtractions(
	{ documents, platform }: AppServices,
	{ extractions, format }: ExtractionExport,
	t: TFunction,
): Promise<void> {
	await assertFreeSpace(platform.files);
	const name = t(`extractedData.types.${extractions[0].type}`);
	const rows = createExtractionRows(sortByIssueDate(extractions, "ascending"), t);
	const bytes = format === "csv" ? writeCsv(rows) : await writeXlsx([{ name, rows, frozenRowCount: 1 }]);
	const path = createCombinedTemporaryPath(createFileName(`${name} ${getFileNameSuffix(extractions)}`, format));
	const hasProtectedSource = extractions.some(
		({ documentId }) => documents.findDocument(documentId)?.passwordProtected,
	);
	try {
		await platform.files.writeBytes(path, bytes);
		await platform.share.shareFile({ path, mimeType: format === "csv" ? CSV_MIME_TYPE : XLSX_MIME_TYPE });
	} finally {
		if (hasProtectedSource) scheduleFileDeletion(platform, path);
	}
}
