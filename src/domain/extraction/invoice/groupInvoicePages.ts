import { needsReview } from "@/domain/extraction/Extraction";
import { hasMatch, readRows, type SourcePage } from "@/domain/extraction/Row";
import { filterByRole, listFigures } from "./figures";
import { findIssueDate } from "./findIssueDate";
import { findTaxCodes } from "./findTaxCodes";
import { findInvoiceNumber, findSeries, INVOICE_TITLE } from "./invoiceHeader";

type PageSummary = {
	/** The seller's tax code, the series and the number. A value that is absent or uncertain is null. */
	identifiers: (string | null)[];
	hasHeader: boolean;
	hasDate: boolean;
	hasTotal: boolean;
	/** The amount in words is the last line of an invoice's figures. */
	hasAmountInWords: boolean;
	isMarkedAsContinuation: boolean;
};

const CONTINUATION_MARK = /tiep theo trang|\b(trang|page)\W*([2-9]|\d{2}) ?(\/|of) ?\d+/;

function summarizePage(page: SourcePage): PageSummary {
	const rows = readRows([page]);
	const series = findSeries(rows);
	const hasHeader = series !== null || hasMatch(rows, INVOICE_TITLE);
	const fields = [findTaxCodes(rows).seller, series, findInvoiceNumber(rows, series !== null)];
	return {
		identifiers: fields.map((field) => (field && !needsReview(field) ? field.value : null)),
		hasHeader,
		hasDate: !needsReview(findIssueDate(rows, "")),
		hasTotal: filterByRole(listFigures(rows), "payable", "sum", "price").length > 0,
		hasAmountInWords: hasMatch(rows, /bang chu/),
		isMarkedAsContinuation: hasMatch(rows, CONTINUATION_MARK),
	};
}

function continuesInvoice(invoicePages: readonly PageSummary[], page: PageSummary): boolean {
	const { identifiers } = invoicePages[0];
	const hasConflict = page.identifiers.some(
		(value, index) => value && identifiers[index] && value !== identifiers[index],
	);
	if (hasConflict && page.hasHeader) return false;
	if (page.isMarkedAsContinuation) return true;
	const isSecondTotal = page.hasTotal && invoicePages.some(({ hasTotal }) => hasTotal);
	if (!page.hasHeader) return !(isSecondTotal && (page.hasDate || hasConflict));
	// Many invoices repeat their header on each page. If the closing lines repeat too, the page is a second copy.
	const isCopy = page.hasAmountInWords ? invoicePages.some(({ hasAmountInWords }) => hasAmountInWords) : isSecondTotal;
	const invoiceNumber = page.identifiers.at(-1);
	return Boolean(invoiceNumber) && invoiceNumber === identifiers.at(-1) && !isCopy;
}

/** Divides a stack of pages into invoices. A continuation page joins the invoice before it. */
export function groupInvoicePages<InvoicePage extends SourcePage>(pages: readonly InvoicePage[]): InvoicePage[][] {
	const invoices: { pages: InvoicePage[]; summaries: PageSummary[] }[] = [];
	for (const page of pages) {
		const summary = summarizePage(page);
		const invoice = invoices.at(-1);
		if (invoice && continuesInvoice(invoice.summaries, summary)) {
			invoice.pages.push(page);
			invoice.summaries.push(summary);
		} else {
			invoices.push({ pages: [page], summaries: [summary] });
		}
	}
	return invoices.map((invoice) => invoice.pages);
}
