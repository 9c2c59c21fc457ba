import type { TFunction } from "i18next";
import { type Extraction, FIELD_NAMES, type FieldName } from "@/domain/extraction/Extraction";
import { FIELD_FORMATS } from "@/domain/extraction/fieldFormats";
import { findDuplicateIds, listWarnings } from "@/domain/extraction/invoice/invoiceRegister";
import { parseDate } from "@/domain/text/parseDate";
import type { SpreadsheetCell } from "@/office/spreadsheet/SpreadsheetCell";

function createFieldCell(name: FieldName, value: string | undefined): SpreadsheetCell {
	if (!value) return null;
	switch (FIELD_FORMATS[name]) {
		case "money":
			return { type: "number", value: Number(value) };
		case "date":
			return { type: "date", value: parseDate(value) ?? value };
		case "taxCode":
		case "idNumber":
		case "phone":
		case "reference":
			return { type: "digits", value };
		default:
			return { type: "text", value };
	}
}

/** Returns a header row and one row per extraction. extractions must be of one type and not empty. */
export function createExtractionRows(extractions: readonly Extraction[], t: TFunction): SpreadsheetCell[][] {
	const names = FIELD_NAMES[extractions[0].type];
	const headings = [...names.map((name) => t(`extraction.fields.${name}`)), t("extractedData.statusColumn")];
	const duplicateIds = findDuplicateIds(extractions);
	const dataRows = extractions.map((extraction): SpreadsheetCell[] => {
		const warnings = listWarnings(extraction, duplicateIds.has(extraction.id));
		const remarks = [
			t(`extractedData.statuses.${extraction.status}`),
			...warnings.map((warning) => t(`extractedData.warnings.${warning}`)),
		];
		const fieldCells = names.map((name) => createFieldCell(name, extraction.fields[name]?.value));
		return [...fieldCells, { type: "text", value: remarks.join(", ") }];
	});
	return [headings.map((value) => ({ type: "text", value, isBold: true })), ...dataRows];
}
