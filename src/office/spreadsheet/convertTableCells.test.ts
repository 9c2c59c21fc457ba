import { convertTableCells } from "./convertTableCells";

function convertColumn(texts, { isVietnamese = true } = {}) {
	return convertTableCells(
		texts.map((text) => ["Item", text]),
		isVietnamese,
	).map((row) => row[1].value);
}

test.each([
	["1.250.000", { type: "number", value: 1_250_000, format: "#,##0" }],
	["1,250,000.50", { type: "number", value: 1_250_000.5, format: "#,##0.00" }],
	["90.000 đ", { type: "number", value: 90_000, format: "#,##0" }],
	["(20.000)", { type: "number", value: -20_000, format: "#,##0" }],
	["2027", { type: "number", value: 2027, format: "0" }],
	["8,5%", { type: "percent", value: 8.5, format: "0.0%" }],
	["0101234567", { type: "digits", value: "0101234567" }],
	["3700123456", { type: "digits", value: "3700123456" }],
	["0101.21", { type: "digits", value: "0101.21" }],
	["(1)", { type: "text", value: "(1)" }],
	["3D", { type: "text", value: "3D" }],
	["$5", { type: "text", value: "$5" }],
	["", null],
])("the cell %j becomes %j", (text, expectedCell) => {
	expect(convertTableCells([[text]], true)).toEqual([[expectedCell]]);
});

describe("an ambiguous separator", () => {
	test("groups thousands in a Vietnamese document", () => {
		expect(convertColumn(["1.250"])).toEqual([1250]);
	});

	test("is a decimal point in an English document", () => {
		expect(convertColumn(["1.250"], { isVietnamese: false })).toEqual([1.25]);
	});

	test("follows a number with several groups in the same table", () => {
		expect(convertColumn(["1.250", "2.000.000"], { isVietnamese: false })).toEqual([1250, 2_000_000]);
	});

	test("follows the decimals in its column", () => {
		expect(convertColumn(["1.250", "0.125", "2.5"])).toEqual([1.25, 0.125, 2.5]);
	});

	test("does not follow one amount that lost a digit", () => {
		expect(convertColumn(["250.00", "300.000"])[1]).toBe(300_000);
	});

	test("marks decimals in litres beside amounts in đồng", () => {
		expect(convertColumn(["12,345", "20.250", "249.986"])).toEqual([12.345, 20_250, 249_986]);
	});
});

test("the item numbers 1.1 and 1.10 stay distinct", () => {
	expect(convertTableCells([["1.1"], ["1.10"]], true).map(([cell]) => cell.value)).toEqual(["1.1", "1.10"]);
});
