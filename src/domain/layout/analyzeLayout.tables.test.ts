import { createOcrBlocks } from "@test/createOcrBlocks";
import { analyzeLayout } from "./analyzeLayout";

const getContents = (text, options) =>
	analyzeLayout(createOcrBlocks(text), options).map((element) => element.rows ?? element.text);

test("a table ends where body text begins", () => {
	const text = `
We ordered the following goods:
Item      Qty     Price
Paper     2       90
Delivery takes three working days.`;
	expect(getContents(text)).toEqual([
		"We ordered the following goods:",
		[
			["Item", "Qty", "Price"],
			["Paper", "2", "90"],
		],
		"Delivery takes three working days.",
	]);
});

test("a wrapped cell stays in its row", () => {
	const text = `
STT   Tên hàng        Giá
1     Giấy in khổ     90
      A4 loại một
2     Mực             45`;
	expect(getContents(text)).toEqual([
		[
			["STT", "Tên hàng", "Giá"],
			["1", "Giấy in khổ A4 loại một", "90"],
			["2", "Mực", "45"],
		],
	]);
});

test("a cell that wraps above and below vertically centred numbers stays in their row", () => {
	const text = `
1     Mực             45
      Giấy in khổ
2     lớn loại một    90
      nhập khẩu`;
	expect(getContents(text)).toEqual([
		[
			["1", "Mực", "45"],
			["2", "Giấy in khổ lớn loại một nhập khẩu", "90"],
		],
	]);
});

test("a bilingual header is one row", () => {
	const text = `
Tên hàng    Số lượng
(Item)      (Quantity)
Mực         3`;
	expect(getContents(text)).toEqual([
		[
			["Tên hàng (Item)", "Số lượng (Quantity)"],
			["Mực", "3"],
		],
	]);
});

test("a centred header shares a column with cells that it does not overlap", () => {
	const text = `
No         Item          Qty
1    Ink                       3
2    Pen                      12`;
	expect(getContents(text)).toEqual([
		[
			["No", "Item", "Qty"],
			["1", "Ink", "3"],
			["2", "Pen", "12"],
		],
	]);
});

test("a header over two columns gets its own row", () => {
	const text = `
          Sales by year
Region    First    Second
North     10       12
South     20       24`;
	expect(getContents(text)[0].slice(0, 2)).toEqual([
		["", "Sales by year", ""],
		["Region", "First", "Second"],
	]);
});

test("a section title across columns does not end the table", () => {
	const text = `
Item     Qty    Price
Ink      3      45
Goods to follow later
Pen      12     8`;
	expect(getContents(text)[0].slice(2)).toEqual([
		["Goods to follow later", "", ""],
		["Pen", "12", "8"],
	]);
});

test("a total below blank rows is in the amount column", () => {
	const text = `
No   Item    Qty    Amount
1    Ink     3         135




Total to pay           135`;
	expect(getContents(text)[0][2]).toEqual(["Total to pay", "", "", "135"]);
});

test("a repeated header below a caption starts a second table", () => {
	const text = `
Product   Qty
Ink       3

March
Product   Qty
Pen       12`;
	expect(getContents(text)).toEqual([
		[
			["Product", "Qty"],
			["Ink", "3"],
		],
		"March",
		[
			["Product", "Qty"],
			["Pen", "12"],
		],
	]);
});

test("columns report their x ranges", () => {
	expect(analyzeLayout(createOcrBlocks("Item    Qty\nPaper   2"))[0].columns).toEqual([
		{ left: 40, right: 70 },
		{ left: 88, right: 106 },
	]);
});

test("isTable reads prose side by side as cells", () => {
	const text = `
The printer does not start    Check that the power cable
after a power cut             is firmly plugged in

The pages come out blank or   Replace the toner cartridge
with pale stripes             and print a test page`;
	expect(getContents(text, { isTable: true })).toEqual([
		[
			["The printer does not start after a power cut", "Check that the power cable is firmly plugged in"],
			["The pages come out blank or with pale stripes", "Replace the toner cartridge and print a test page"],
		],
	]);
});

test("amounts that are one space apart are separate cells", () => {
	const text = `
Mực    2 45.000
Bút    3 12.000`;
	expect(getContents(text)).toEqual([
		[
			["Mực", "2", "45.000"],
			["Bút", "3", "12.000"],
		],
	]);
});

test("spaced dot leaders do not form columns", () => {
	const text = `
Scope . . . . . . 2
Prices  . . . . . 7`;
	expect(getContents(text)).toEqual([
		[
			["Scope . . . . . .", "2"],
			["Prices . . . . .", "7"],
		],
	]);
});

test("tables side by side with the same header are two tables", () => {
	const text = `
Item     Price        Item     Price
Paper    90           Tape     15
Ink      45           Glue     20
Pens     30           Clips    10`;
	expect(getContents(text).map((rows) => rows[1])).toEqual([
		["Paper", "90"],
		["Tape", "15"],
	]);
});

test("repeated number columns without their own labels are one table", () => {
	const text = `
Item     Qty    Price      Qty    Price
Paper    2      90         3      15
Ink      4      45         5      20
Pens     6      30         7      10`;
	expect(getContents(text)).toHaveLength(1);
});

test("each level of headers gets its own row", () => {
	const text = `
                 Sales in the year
          First half      Second half
Region    Qty    Sum      Qty     Sum
North     10     12       14      16`;
	expect(getContents(text)[0].slice(0, 2)).toEqual([
		["", "", "Sales in the year", "", ""],
		["", "First half", "", "Second half", ""],
	]);
});

test("a year on a header's second line stays in the header", () => {
	const text = `
          Sales    Costs
          2026     2027
North     10       12
South     20       24`;
	expect(getContents(text)[0][0]).toEqual(["", "Sales 2026", "Costs 2027"]);
});

test("a section title between blank strips does not end the table", () => {
	const text = `
Item      Qty    Price
Paper     3      45


Later


Pencils   12     8`;
	expect(getContents(text)[0].map(([label]) => label)).toEqual(["Item", "Paper", "Later", "Pencils"]);
});

test("a source note is not a row", () => {
	const text = `
Paper and card      90
Ink                 45
Source: Sales`;
	expect(getContents(text)[1]).toBe("Source: Sales");
});

test("prose with wide spaces is no table", () => {
	const lines = [
		"Bên bán giao đủ hàng cho bên mua tại kho",
		"của bên mua trong vòng mười ngày kể từ",
		"ngày hai bên ký kết hợp đồng mua bán",
	];
	expect(getContents(lines.join("\n").replaceAll(" ", "  "))).toEqual([lines.join(" ")]);
});
