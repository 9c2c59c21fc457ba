import { type FieldsOf, MISSING_FIELD, OMITTED_FIELD } from "@/domain/extraction/Extraction";
import { hasMatch, type Row } from "@/domain/extraction/Row";
import { findAmounts } from "./findAmounts";
import { findIssueDate } from "./findIssueDate";
import { findSellerName } from "./findSellerName";
import { findTaxCodes } from "./findTaxCodes";
import { findInvoiceNumber, findSeries, VAT_INVOICE_TITLE } from "./invoiceHeader";

/** Reads one invoice or receipt. */
export function parseInvoice(rows: readonly Row[]): FieldsOf<"invoice"> {
	const series = findSeries(rows);
	const taxCodes = findTaxCodes(rows);
	// The law requires a tax code, series and number on an invoice, but not on a shop's receipt.
	const absentField = series || hasMatch(rows, VAT_INVOICE_TITLE) ? MISSING_FIELD : OMITTED_FIELD;
	return {
		...findAmounts(rows),
		taxCode: taxCodes.seller ?? absentField,
		date: findIssueDate(rows, series?.value ?? ""),
		invoiceNumber: findInvoiceNumber(rows, series !== null) ?? absentField,
		series: series ?? absentField,
		sellerName: findSellerName(rows),
		buyerTaxCode: taxCodes.buyer ?? OMITTED_FIELD,
	};
}
