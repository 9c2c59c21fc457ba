import { createExtraction } from "@test/createExtraction";
import { checkArithmetic, sumInvoiceTotals } from "./invoiceRegister";

const INVOICE = { taxCode: "0101234565", series: "1C26TGM", invoiceNumber: "00000313", total: "500", currency: "VND" };

function sumWithInvoice(changes) {
	return sumInvoiceTotals([createExtraction(INVOICE), createExtraction({ ...INVOICE, ...changes })]);
}

test("a duplicate counts once however its series and number are printed", () => {
	expect(sumWithInvoice({ series: "C26TGM", invoiceNumber: "313" })).toEqual([{ currency: "VND", sum: 500 }]);
});

test("the same number in another series is another invoice", () => {
	expect(sumWithInvoice({ series: "1C26MGM" })).toEqual([{ currency: "VND", sum: 1000 }]);
});

test("a negative total reduces the sum", () => {
	expect(sumWithInvoice({ invoiceNumber: "314", total: "-200" })).toEqual([{ currency: "VND", sum: 300 }]);
});

test("currencies are summed apart", () => {
	expect(sumWithInvoice({ invoiceNumber: "314", total: "20.5", currency: "USD" })).toEqual([
		{ currency: "VND", sum: 500 },
		{ currency: "USD", sum: 20.5 },
	]);
});

test("of two copies the reviewed one counts", () => {
	const misread = createExtraction({ ...INVOICE, total: "800" }, { status: "auto" });
	expect(sumInvoiceTotals([misread, createExtraction(INVOICE)])).toEqual([{ currency: "VND", sum: 500 }]);
});

test.each([
	["540001", true],
	["541000", false],
])("500000 plus 40000 against a total of %s gives %s", (total, expected) => {
	expect(checkArithmetic({ amount: "500000", vatAmount: "40000", total })).toBe(expected);
});
