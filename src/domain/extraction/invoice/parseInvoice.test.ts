import { createOcrBlocks } from "@test/createOcrBlocks";
import { createInvoiceText } from "@test/invoiceTexts";
import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import { readRows } from "@/domain/extraction/Row";
import { parseInvoice } from "./parseInvoice";

function parseLines(lines) {
	return parseInvoice(readRows([createInvoiceText(lines)]));
}

test("a tax code that fails its check digit is kept for review", () => {
	expect(parseLines({ sellerTaxCode: "MST: 0101234567" }).taxCode).toMatchObject({
		value: "0101234567",
		confidence: 0.45,
	});
});

test.each([
	["Mã số thuế (Tax code): 0 1 0 1 2 3 4 5 6 5", "0101234565"],
	["MST: 0101234565 - 001", "0101234565-001"],
	["Mã số thuế: 001090012345", "001090012345"],
	["MST: O1O1234565", "0101234565"],
	["MST: 0101234S65", "0101234565"],
])("the seller's tax code is read from %j", (sellerTaxCode, expected) => {
	expect(parseLines({ sellerTaxCode }).taxCode.value).toBe(expected);
});

test("the software provider's tax code above the seller is ignored", () => {
	const title = "Đơn vị cung cấp giải pháp hóa đơn: Công ty Mây,\nMST: 0317654322\nHÓA ĐƠN GTGT";
	expect(parseLines({ title }).taxCode.value).toBe("0101234565");
});

test("a software company that sells is still the seller", () => {
	expect(parseLines({ seller: "CÔNG TY TNHH GIẢI PHÁP PHẦN MỀM MÂY" }).taxCode.value).toBe("0101234565");
});

test("an illegible seller's tax code is not replaced by the buyer's", () => {
	expect(parseLines({ sellerTaxCode: "Mã số thuế: [e] [s]" }).taxCode).toMatchObject({ value: "", confidence: 0 });
});

test("a company named after the seller's address is the buyer", () => {
	const lines = { sellerTaxCode: "Địa chỉ: Hà Nội", buyer: "Tên đơn vị: Công ty Lam Giang" };
	expect(parseLines(lines).buyerTaxCode.value).toBe("0109876532");
});

test("a seller printed below the buyer is found by its heading", () => {
	const footer = "Đơn vị bán hàng: CÔNG TY TNHH GIẤY MẪU\nMã số thuế: 0101234565";
	expect(parseLines({ seller: "", sellerTaxCode: "", footer })).toMatchObject({
		taxCode: { value: "0101234565" },
		buyerTaxCode: { value: "0109876532" },
	});
});

test("parties in two columns are the seller and then the buyer", () => {
	const lines = { seller: "Đơn vị bán hàng    Đơn vị mua hàng", sellerTaxCode: "MST: 0101234565    MST: 0109876532" };
	expect(parseLines({ ...lines, buyer: "", buyerTaxCode: "" })).toMatchObject({
		taxCode: { value: "0101234565" },
		buyerTaxCode: { value: "0109876532" },
	});
});

test("the date of issue takes precedence over the signing date", () => {
	expect(parseLines({ footer: "Ký ngày: 06/01/2026" }).date.value).toBe("05/01/2026");
});

test("the details of a replaced invoice are ignored", () => {
	const title = "HÓA ĐƠN GTGT\nThay thế hóa đơn ký hiệu 1C25TAA số: 12 ngày 30 tháng 12 năm 2025";
	expect(parseLines({ title })).toMatchObject({
		date: { value: "05/01/2026" },
		series: { value: "1C26TGM" },
		invoiceNumber: { value: "00000313" },
	});
});

test("a year that differs from the series needs review", () => {
	expect(parseLines({ date: "Ngày 05 tháng 01 năm 2028" }).date.confidence).toBe(0.45);
});

test("the title has the seller without its legal form and the number without zeros", () => {
	expect(createExtractionTitle(parseLines({}))).toBe("Giấy Mẫu · HĐ 313");
});

test("a field's region is the box of its value", () => {
	const rows = readRows([{ ocrBlocks: createOcrBlocks("MST: 0101234565") }]);
	expect(parseInvoice(rows).taxCode.region).toEqual({ pageIndex: 0, box: { x: 70, y: 40, w: 60, h: 12 } });
});

test("the order of the recognized lines does not matter", () => {
	const ocrBlocks = createOcrBlocks(createInvoiceText()).reverse();
	expect(parseInvoice(readRows([{ ocrBlocks }])).taxCode.value).toBe("0101234565");
});

test("the seller's tax code is read from the column below the seller's heading", () => {
	const rows = readRows(["Bên mua    Bên bán\nMST: 0109876532    MST: 0101234565"]);
	expect(parseInvoice(rows).taxCode.value).toBe("0101234565");
});

test("a second tax code before the buyer's makes the seller's uncertain", () => {
	expect(parseLines({ sellerTaxCode: "MST: 0101234565\nMST chi nhánh: 0101234565-001" }).taxCode.confidence).toBe(0.45);
});

test("an issue date after the signing date needs review", () => {
	expect(parseLines({ footer: "Ký ngày: 03/01/2026" }).date.confidence).toBe(0.45);
});

test("a date that may have its month first needs review", () => {
	expect(parseInvoice(readRows(["11/07/2026 1:15 PM"])).date.confidence).toBe(0.45);
});

test("the number of a shop is not the invoice number", () => {
	expect(parseLines({ title: "Cửa hàng xăng dầu số: 14" }).invoiceNumber.value).toBe("00000313");
});

test.each(["Ngày 0l tháng l2 năm 2025", "Ngày....1....tháng....12....năm 20..25..", "1 tháng 12, 2025"])(
	"the date is read from %j",
	(date) => {
		expect(parseLines({ date }).date.value).toBe("01/12/2025");
	},
);

test("the date of a cited document is ignored", () => {
	expect(parseLines({ title: "Báo giá số 15/BG ngày 02 tháng 01 năm 2026" }).date.value).toBe("05/01/2026");
});

test("a date in a future year needs review", () => {
	expect(parseInvoice(readRows(["Ngày: 05/01/2086"])).date.confidence).toBe(0.45);
});

test("a provider's tax code is ignored although the start of its notice is illegible", () => {
	const title = "ơi vi cng cáq: Trung tâm Kinh doanh Mây - Chi nhánh Tổng Công ty Mây Trắng, MST: 0317654322";
	expect(parseLines({ title }).taxCode.value).toBe("0101234565");
});

test("a provider's notice along the margin does not hide the seller's tax code", () => {
	const box = { x: 10, y: 0, w: 12, h: 92 };
	const marginBlock = { box, lines: [{ text: "Giải pháp hóa đơn Mây, MST: 0317654322", box, words: [] }] };
	const rows = readRows([{ ocrBlocks: [...createOcrBlocks("MST: 0101234565"), marginBlock] }]);
	expect(parseInvoice(rows).taxCode.value).toBe("0101234565");
});

test("the only tax code needs review if it follows two company names", () => {
	expect(parseLines({ sellerTaxCode: "", buyer: "Công ty Lam Giang" }).taxCode.confidence).toBe(0.45);
});

test("the common words of a seller's name get their diacritics back", () => {
	expect(parseLines({ seller: "CÔNG TY CÓ PHÀN GIẤY MẪU" }).sellerName.value).toBe("CÔNG TY CỔ PHẦN GIẤY MẪU");
});

test("a seller's name with an impossible syllable needs review", () => {
	expect(parseLines({ seller: "CÔNG TY TNHH GIẤY BẢC" }).sellerName.confidence).toBe(0.45);
});

test("a seller's name continues after a gap that follows its legal form", () => {
	expect(parseLines({ seller: "CÔNG TY TNHH    GIẤY MẪU" }).sellerName.value).toBe("CÔNG TY TNHH GIẤY MẪU");
});

test.each(["THÔNG TIN NGƯỜI BÁN", "CÔNG TY TNHH GIẤY MẪU"])("the unit named below %j is the seller", (heading) => {
	const seller = `${heading}\nTên đơn vị: Công ty TNHH Giấy Mẫu`;
	expect(parseLines({ seller }).taxCode.value).toBe("0101234565");
});

test("a unit named after the seller is the buyer if no buyer's heading follows", () => {
	const lines = { sellerTaxCode: "", buyer: "Tên đơn vị: Công ty Lam Giang" };
	expect(parseLines(lines).buyerTaxCode.value).toBe("0109876532");
});

test("a person in a seller's name keeps their diacritics", () => {
	const seller = "HỘ KINH DOANH NGUYỄN VĂN TÀI";
	expect(parseLines({ seller }).sellerName.value).toBe(seller);
});
