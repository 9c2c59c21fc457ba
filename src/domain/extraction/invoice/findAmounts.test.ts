import { createInvoiceText } from "@test/invoiceTexts";
import { readRows } from "@/domain/extraction/Row";
import { findAmounts } from "./findAmounts";

function parseAmounts(text) {
	return findAmounts(readRows([text]));
}

function listValues(text) {
	const { amount, vatAmount, total } = parseAmounts(text);
	return [amount.value, vatAmount.value, total.value];
}

test.each([
	["a subtotal glossed as Total", "Cộng tiền hàng (Total): 500.000\nTiền thuế: 40.000\nTổng cộng: 540.000"],
	["three figures on one row", "Thuế suất 8%:  100.000  8.000  108.000\nTổng cộng:  500.000  40.000  540.000"],
	["figures under their headings", "Tiền hàng  Tiền thuế GTGT  Tổng thanh toán\n500.000  40.000  540.000"],
	["commas and decimals", "Subtotal 500,000.00\nVAT 8% 40,000.00\nTotal 540,000.00"],
	["spaces between digit groups", "Tiền hàng  500 000\nVAT  40 000\nTổng cộng  540 000"],
	["VAT printed per rate", "Giá chưa thuế: 500.000\nVAT 5%: 10.000\nVAT 10%: 30.000\nTổng cộng: 540.000"],
	[
		"amounts printed per rate",
		"Tiền chịu thuế 5%: 200.000  Tiền thuế: 10.000\nTiền chịu thuế 10%: 300.000  Tiền thuế: 30.000\nTổng cộng: 540.000",
	],
	["VAT included in the total", "Tổng cộng: 540.000\nTrong đó đã gồm VAT: 40.000"],
	["labels without spaces", "Cộngtiềnhàng: 500.000\nTiềnthuế: 40.000\nTổngcộng: 540.000"],
	["a row with an exchange rate", "Tỷ giá: 25.000 Tiền hàng: 500.000\nTiền thuế: 40.000\nTổng cộng: 540.000"],
	["a discount before VAT", "Cộng tiền hàng: 600.000\nChiết khấu: 100.000\nTiền thuế: 40.000\nTổng cộng: 540.000"],
])("amount, VAT and total are read from %s", (_, text) => {
	expect(listValues(text)).toEqual(["500000", "40000", "540000"]);
});

test.each([
	["cash tendered", "Tổng cộng: 72,000\nTiền mặt: 100,000\nTiền thừa: 28,000"],
	["cash labelled as payment", "Tổng cộng: 72,000\nThanh toán: 100,000\nTiền thối: 28,000"],
	["the sum before a discount", "Tổng cộng: 80.000\nGiảm giá: 8.000\nThành tiền: 72.000"],
	["the sum before a fee", "Tổng cộng: 60.000\nPhí giao hàng: 12.000\nThành tiền: 72.000"],
	["a balance with an earlier debt", "Tổng cộng: 72.000\nNợ cũ: 500.000\nTổng thanh toán: 572.000"],
	["the balance after a deposit", "Total  72,000\nDeposit  -50,000\nBalance due  22,000"],
	["the sum of a VAT table", "Tổng cộng  72.000\nTiền mặt  72.000\nTổng  65.455  6.565"],
	["a hotline or an item count", "Total: 72.000\nTổng số lượng: 120\nTổng đài: 1900 6017"],
])("the total is not %s", (_, text) => {
	expect(parseAmounts(text).total.value).toBe("72000");
});

test("without a label the largest amount is offered for review", () => {
	expect(parseAmounts("Phở  55.000\nTrà  5.000\nSTK 0371004829\n60.000").total).toMatchObject({
		value: "60000",
		confidence: 0.45,
	});
});

test("two different totals that nothing explains need review", () => {
	expect(parseAmounts("Tổng cộng: 72.000\nThanh toán: 100.000").total.confidence).toBe(0.45);
});

test("a discount invoice keeps its negative amounts", () => {
	expect(listValues("Cộng tiền hàng: -500.000\nTiền thuế: -40.000\nTổng cộng: -540.000")).toEqual([
		"-500000",
		"-40000",
		"-540000",
	]);
});

test("positive figures need review if the words say that they are a reduction", () => {
	const words = "Bằng chữ: Giảm một triệu ba trăm năm mươi nghìn đồng";
	expect(parseAmounts(createInvoiceText({ words })).total.confidence).toBe(0.45);
});

test("a number in a sentence about VAT is not an amount", () => {
	expect(parseAmounts("Tổng cộng: 90.000\nXuất hóa đơn VAT trong 120 phút").vatAmount.value).toBe("");
});

test("a sales invoice has no VAT", () => {
	expect(listValues("HÓA ĐƠN BÁN HÀNG\nTổng cộng: 1.250.000")).toEqual(["1250000", "", "1250000"]);
});

test("the amount in words replaces a misread total", () => {
	expect(parseAmounts(createInvoiceText({ total: "Tổng thanh toán: 1.850.000" })).total.value).toBe("1350000");
});

test("an amount in words is read across two rows", () => {
	expect(parseAmounts("Bằng chữ: Hai tỷ không trăm linh tư triệu\nba trăm hai mươi mốt ngàn đồng").total.value).toBe(
		"2004321000",
	);
});

test("figures that do not add up need review", () => {
	const text = createInvoiceText({ total: "Tổng thanh toán: 1.850.000", words: "" });
	expect(parseAmounts(text).total.confidence).toBe(0.45);
});

test("a foreign invoice keeps its cents and currency", () => {
	expect(parseAmounts("Subtotal $45.50\nVAT 10% $4.55\nTotal $50.05")).toMatchObject({
		total: { value: "50.05" },
		currency: { value: "USD" },
	});
});

test("a foreign currency that only a column heading names is not taken for đồng", () => {
	expect(parseAmounts("Description  Amount (USD)\nTotal  1,200.00").currency.value).toBe("USD");
});

test("an untaxed fee is part of the total but not of the amount or the VAT", () => {
	const text = "Tổng cộng:  500.000  40.000  540.000\nPhí sân bay:  20.000\nTổng tiền thanh toán:  560.000";
	expect(listValues(text)).toEqual(["500000", "40000", "560000"]);
});

test.each(["Vật tư", "Tiền thuê kho"])("the price of %j is not VAT", (item) => {
	expect(listValues(`${item}  1  500.000\nTổng cộng: 500.000`)).toEqual(["500000", "", "500000"]);
});

test("a partial payment by card is not the total", () => {
	expect(parseAmounts("Tổng tiền: 108.000\nThanh toán thẻ: 58.000").total.value).toBe("108000");
});

test.each([
	["a discount", "Tổng cộng: 200.000\nGiảm giá: 20.000"],
	["another amount to pay", "Tiền hàng: 500.000\nVAT: 40.000\nTổng cộng: 540.000\nPhải trả: 490.000"],
])("a total that is followed by %s needs review", (_, text) => {
	expect(parseAmounts(text).total.confidence).toBe(0.45);
});

test("a total with a misread last digit needs review", () => {
	expect(parseAmounts("Tiền hàng: 500.000\nVAT: 40.000\nTổng cộng: 540.008").total.confidence).toBe(0.45);
});

test("a figure that is attached to its currency code is read", () => {
	expect(parseAmounts("TỔNG CỘNG: VND75,500").total.value).toBe("75500");
});

test.each([
	["60.000", 0.95],
	["80.000", 0.45],
])("a total of %s for items that add up to 60.000 has confidence %s", (total, expected) => {
	expect(parseAmounts(`Phở  55.000\nTrà  5.000\nTổng cộng: ${total}`).total.confidence).toBe(expected);
});

test.each(["Tổng KM  20.000", "Tổng km: 125,5"])("the promotion or distance in %j is not the total", (line) => {
	expect(parseAmounts(`Tổng tiền  200.000\n${line}`).total.value).toBe("200000");
});
