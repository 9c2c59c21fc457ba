import type { Extraction, ExtractionType } from "./Extraction";

/** The month of an invoice without a date. */
export const UNDATED = "";

/** month is yyyy-mm or UNDATED. A null month or status matches every extraction. */
export type ExtractionFilter = { type: ExtractionType; month: string | null; status: Extraction["status"] | null };

/** Returns yyyy-mm-dd, or an empty string. */
function getIssueDate({ fields }: Extraction): string {
	return (fields.date?.value ?? "").split("/").reverse().join("-");
}

function getIssueMonth(extraction: Extraction): string {
	return getIssueDate(extraction).slice(0, "yyyy-mm".length);
}

/** Undated extractions count as the earliest. The sort is stable. */
export function sortByIssueDate(extractions: readonly Extraction[], order: "ascending" | "descending"): Extraction[] {
	const sign = order === "ascending" ? 1 : -1;
	return extractions
		.map((extraction) => ({ extraction, dateNumber: Number(getIssueDate(extraction).replaceAll("-", "")) }))
		.sort((first, second) => sign * (first.dateNumber - second.dateNumber))
		.map(({ extraction }) => extraction);
}

/** Returns the matching extractions, the latest issued first and undated ones last. */
export function filterExtractions(
	extractions: readonly Extraction[],
	{ type, month, status }: ExtractionFilter,
): Extraction[] {
	const matches = extractions
		.filter((extraction) => extraction.type === type)
		.filter((extraction) => month === null || getIssueMonth(extraction) === month)
		.filter((extraction) => status === null || extraction.status === status);
	return sortByIssueDate(matches, "descending");
}

/** Returns the months in which the invoices among extractions were issued, the latest first and UNDATED last. */
export function listIssueMonths(extractions: readonly Extraction[]): string[] {
	const invoices = extractions.filter((extraction) => extraction.type === "invoice");
	return [...new Set(invoices.map(getIssueMonth))].sort().reverse();
}
