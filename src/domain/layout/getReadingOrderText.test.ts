import { createOcrBlocks } from "@test/createOcrBlocks";
import * as fc from "fast-check";
import { listOcrLines, mapOcrBoxes } from "@/domain/ocr";
import { getReadingOrderText } from "./getReadingOrderText";

const TABLE = `
Item name    Qty   Price
Paper A4     2     90
Black ink          45`;
const TABLE_TEXT = "Item name\tQty\tPrice\nPaper A4\t2\t90\nBlack ink\t\t45";

test("a page without words has no text", () => {
	expect(getReadingOrderText([])).toBe("");
});

test("blocks are read top to bottom whatever their order", () => {
	const blocks = createOcrBlocks("Hóa đơn giá trị\ngia tăng\n\nBản sao").reverse();
	expect(getReadingOrderText(blocks)).toBe("Hóa đơn giá trị\ngia tăng\n\nBản sao");
});

test("table cells are separated by tabs", () => {
	expect(getReadingOrderText(createOcrBlocks(TABLE))).toBe(TABLE_TEXT);
});

test("a line without word boxes keeps its text", () => {
	const box = { x: 0, y: 0, w: 90, h: 12 };
	expect(getReadingOrderText([{ box, lines: [{ text: "Bản sao y", box, words: [] }] }])).toBe("Bản sao y");
});

test("two text columns are read one after the other, between a title and a footer", () => {
	const blocks = createOcrBlocks(`
                    Notes on the delta
The river rises in the late    Farmers then plant the rice
summer and covers the fields   that they harvest before the
for about two months.          dry season begins.


Field guide                                         Page 12`);
	expect(getReadingOrderText(blocks).split("\n\n")).toEqual([
		"Notes on the delta",
		"The river rises in the late\nsummer and covers the fields\nfor about two months.",
		"Farmers then plant the rice\nthat they harvest before the\ndry season begins.",
		"Field guide Page 12",
	]);
});

test.each([
	["scaled to a unit square", ({ x, y, w, h }) => ({ x: x / 500, y: y / 500, w: w / 500, h: h / 500 })],
	["skewed by 5 degrees", (box) => ({ ...box, x: box.x - 0.087 * box.y, y: box.y + 0.087 * box.x })],
	["rotated by 90 degrees", ({ x, y, w, h }) => ({ x: 500 - y - h, y: x, w: h, h: w })],
	["rotated by 180 degrees", ({ x, y, w, h }) => ({ x: 500 - x - w, y: 500 - y - h, w, h })],
	["rotated by 270 degrees", ({ x, y, w, h }) => ({ x: y, y: 500 - x - w, w: h, h: w })],
])("a page %s has the same text", (_, mapBox) => {
	expect(getReadingOrderText(mapOcrBoxes(createOcrBlocks(TABLE), mapBox))).toBe(TABLE_TEXT);
});

describe("every word appears exactly once", () => {
	const wordText = fc.constantFrom(
		"Tổng",
		"cộng",
		"STT",
		"1.250",
		"7",
		"1.",
		"•",
		".",
		"(kg)",
		"Tên:",
		"docu-",
		"incomprehensibilities",
	);
	// A cell that wraps after a hyphen is joined without a space.
	const getSortedWords = (text) => (text.match(/[^\s-]+-?/g) ?? []).sort();
	const expectSameWords = (blocks, isTable) => {
		const inputText = listOcrLines(blocks)
			.map((line) => line.text)
			.join(" ");
		expect(getSortedWords(getReadingOrderText(blocks, { isTable }))).toEqual(getSortedWords(inputText));
	};

	test("on pages with aligned columns", async () => {
		const cell = fc.array(wordText, { maxLength: 3 }).map((words) => `${words.join(" ")} `.padEnd(28));
		const line = fc.array(cell, { maxLength: 4 }).map((cells) => cells.join(""));
		const page = fc.array(line, { maxLength: 14 }).map((lines) => createOcrBlocks(lines.join("\n")));
		await fc.assert(fc.property(page, fc.boolean(), expectSameWords), { numRuns: 400 });
	});

	test("on pages with overlapping and empty boxes", async () => {
		const box = fc.record({ x: fc.nat(400), y: fc.nat(90), w: fc.nat(50), h: fc.nat(20) });
		const block = fc.array(fc.record({ text: wordText, box }), { minLength: 1, maxLength: 3 }).map((words) => ({
			box: words[0].box,
			lines: [{ text: words.map((word) => word.text).join(" "), box: words[0].box, words }],
		}));
		await fc.assert(fc.property(fc.array(block, { maxLength: 40, size: "max" }), fc.boolean(), expectSameWords), {
			numRuns: 400,
		});
	});
});
