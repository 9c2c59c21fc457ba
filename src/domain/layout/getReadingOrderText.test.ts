import { createOcrBlocks } from "@test/createOcrBlocks";
import { getReadingOrderText } from "./getReadingOrderText";

test("a page without words has no text", () => {
	expect(getReadingOrderText([])).toBe("");
});

test("blocks are read top to bottom whatever their order", () => {
	expect(getReadingOrderText(createOcrBlocks("Hóa đơn giá trị\ngia tăng\n\nBản sao").reverse())).toBe(
		"Hóa đơn giá trị\ngia tăng\n\nBản sao",
	);
});

test("table cells are separated by tabs", () => {
	expect(getReadingOrderText(createOcrBlocks("Item    Qty   Price\nPaper   2     90\nInk           45"))).toBe(
		"Item\tQty\tPrice\nPaper\t2\t90\nInk\t\t45",
	);
});
