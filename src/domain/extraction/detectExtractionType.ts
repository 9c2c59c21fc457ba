import type { ExtractionType } from "./Extraction";
import { filterByRole, listFigures } from "./invoice/figures";
import { findSeries, INVOICE_TITLE, VAT_INVOICE_TITLE } from "./invoice/invoiceHeader";
import { hasMatch, readRows, type SourcePage } from "./Row";

const ID_CARD_TEXT =
	/can cuoc|chung minh nhan dan|identity card|idvnm|(thuong|cu) tru|que quan|dac diem nhan dang|date of birth/;
const TAX_AUTHORITY_CODE = /ma (cua )?(cqt|co quan thue)|mccqt/;
/** A title is followed by nothing but a gloss or another column, unlike the same words in a sentence. */
const TITLE_ROW = /hoa don (gia tri gia tang|gtgt)\W*($|\t|\()/;

export function detectCardType(pages: readonly SourcePage[]): "idcard" | "bizcard" {
	return hasMatch(readRows(pages), ID_CARD_TEXT) ? "idcard" : "bizcard";
}

/** Returns the type that best fits a page of unknown kind. */
export function detectExtractionType(page: SourcePage): ExtractionType {
	const rows = readRows([page]);
	if (hasMatch(rows, INVOICE_TITLE) || filterByRole(listFigures(rows), "payable", "sum").length > 0) return "invoice";
	if (hasMatch(rows, ID_CARD_TEXT)) return "idcard";
	return hasMatch(rows, /@|www\.|\b(web|website|mobile|di dong|zalo)\b/) ? "bizcard" : "invoice";
}

/** True for the first page of a Vietnamese invoice, and false for a contract or letter that mentions one. */
export function isInvoicePage(page: SourcePage): boolean {
	const rows = readRows([page]);
	if (!hasMatch(rows, /so thue|\bmst\b/)) return false;
	return findSeries(rows)
		? hasMatch(rows, INVOICE_TITLE) || hasMatch(rows, TAX_AUTHORITY_CODE)
		: hasMatch(rows, VAT_INVOICE_TITLE) && hasMatch(rows, TITLE_ROW);
}
