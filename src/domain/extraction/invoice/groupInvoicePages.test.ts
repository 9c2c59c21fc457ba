import { createInvoiceText } from "@test/invoiceTexts";
import { groupInvoicePages } from "./groupInvoicePages";

const INVOICE = createInvoiceText();
const FIRST_PAGE = createInvoiceText({ amount: "", vat: "", total: "", words: "" });

test.each([
	["another number starts an invoice", [INVOICE, createInvoiceText({ number: "Số: 00000314" })], [1, 1]],
	["a page without a header continues the invoice", [FIRST_PAGE, "Tổng cộng: 1.350.000"], [2]],
	["a repeated header continues an invoice that has no total yet", [FIRST_PAGE, INVOICE], [2]],
	["a page of signatures continues a complete invoice", [INVOICE, "Người bán hàng\nKý ngày: 05/01/2026"], [2]],
	["a second copy is its own document", [INVOICE, INVOICE], [1, 1]],
	["an untitled receipt starts an invoice", [INVOICE, "QUÁN MÂY\nNgày: 06/01/2026\nTổng: 54.000"], [1, 1]],
	["an undated receipt of another seller starts an invoice", [INVOICE, "MST: 0317654322\nTổng: 54.000"], [1, 1]],
])("%s", (_, pages, expectedPageCounts) => {
	expect(groupInvoicePages(pages).map((invoicePages) => invoicePages.length)).toEqual(expectedPageCounts);
});
