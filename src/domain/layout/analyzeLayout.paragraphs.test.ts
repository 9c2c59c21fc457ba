import { createOcrBlocks } from "@test/createOcrBlocks";
import { scaleRect } from "@/domain/geometry";
import { mapOcrBoxes } from "@/domain/ocr";
import { analyzeLayout } from "./analyzeLayout";

const BODY = `
The tenant pays the rent on the first day
of each month by bank transfer.`;

const analyzeText = (text) => analyzeLayout(createOcrBlocks(text));
const getParagraphTexts = (text) => analyzeText(text).map((element) => element.text);

test.each([
	["with a space", "Hợp đồng có hiệu lực từ\nngày ký.", "Hợp đồng có hiệu lực từ ngày ký."],
	["without the hyphen of a split word", "Please sign the docu-\nment today.", "Please sign the document today."],
	["with the hyphen of a code", "Reports about the COVID-\n19 outbreak.", "Reports about the COVID-19 outbreak."],
	[
		"without a space in Japanese",
		"この契約は双方が署名した日から効力を生じるもの\nとします。",
		"この契約は双方が署名した日から効力を生じるものとします。",
	],
])("wrapped lines are joined %s", (_, text, expectedText) => {
	expect(getParagraphTexts(text)).toEqual([expectedText]);
});

test("a short line ends its paragraph", () => {
	expect(getParagraphTexts(`${BODY}\nLate payment incurs a fee.`)).toEqual([
		"The tenant pays the rent on the first day of each month by bank transfer.",
		"Late payment incurs a fee.",
	]);
});

test("an indented line after a full sentence starts a paragraph", () => {
	expect(getParagraphTexts("The lease lasts for two years.\n   It may then be renewed.")).toEqual([
		"The lease lasts for two years.",
		"It may then be renewed.",
	]);
});

test("list items with hanging indents are paragraphs", () => {
	const text = `
1.   Read every page of the
     contract.
2.   Sign the last page.`;
	expect(getParagraphTexts(text)).toEqual(["1. Read every page of the contract.", "2. Sign the last page."]);
});

test("form fields with aligned colons are one paragraph each", () => {
	expect(getParagraphTexts("Đơn vị    : Công ty Sao Mai\nĐịa chỉ   : 12 Lê Lợi")).toEqual([
		"Đơn vị : Công ty Sao Mai",
		"Địa chỉ : 12 Lê Lợi",
	]);
});

test("the two halves of a letterhead are read one after the other", () => {
	const text = `
CÔNG TY SAO MAI      CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM
   Số: 12/TB            Độc lập - Tự do - Hạnh phúc`;
	expect(getParagraphTexts(text)).toEqual([
		"CÔNG TY SAO MAI",
		"Số: 12/TB",
		"CỘNG HÒA XÃ HỘI CHỦ NGHĨA VIỆT NAM",
		"Độc lập - Tự do - Hạnh phúc",
	]);
});

test.each([
	["left", "Lease"],
	["center", "                  Lease"],
	["right", "                                    Lease"],
	["justify", "Both parties have read all of these terms\nand accept them without any reserve as of\ntoday."],
])("%s alignment is detected", (alignment, text) => {
	expect(analyzeText(`${text}\n${BODY}`)[0].alignment).toBe(alignment);
});

test("a line in larger type is a heading", () => {
	const title = mapOcrBoxes(createOcrBlocks("Rent"), (box) => scaleRect(box, 1.5));
	const elements = analyzeLayout([...title, ...createOcrBlocks(`\n\n${BODY}`)]);
	expect(elements.map((element) => element.isHeading)).toEqual([true, false]);
});

test.each(["HỢP ĐỒNG THUÊ NHÀ", "Điều 2. Giá thuê", "2.1 Rent"])("%s is a heading at body size", (title) => {
	expect(analyzeText(`${title}${BODY}`).map((element) => element.isHeading)).toEqual([true, false]);
});
