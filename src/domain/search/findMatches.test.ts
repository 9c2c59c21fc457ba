import { createOcrBlocks } from "@test/createOcrBlocks";
import { findMatches } from "./findMatches";
import { createPageText, getRangeRects } from "./pageText";
import { parseSearchQuery } from "./searchQuery";

const TABLE = ["Tên       SL        Giá", "Giấy      50        10", "Bút       20        50"].join("\n");

function findRects(text: string, input: string) {
	const pageText = createPageText(createOcrBlocks(text));
	return findMatches([pageText], parseSearchQuery(input)).map((match) => getRangeRects(pageText, match));
}

test("matches are listed with their page, ignoring case and diacritics", () => {
	const pageTexts = ["HỢP ĐỒNG", "", "Ký hợp đồng"].map((text) => createPageText(createOcrBlocks(text)));
	expect(findMatches(pageTexts, parseSearchQuery("hop dong"))).toEqual([
		{ pageIndex: 0, start: 0, end: 8 },
		{ pageIndex: 2, start: 3, end: 11 },
	]);
});

test("a blank query has no matches", () => {
	expect(findRects("Ký hợp đồng", " ")).toEqual([]);
});

test("the words of a match on one line share a rectangle", () => {
	expect(findRects("Ký hợp đồng", "hop dong")).toEqual([[{ x: 58, y: 40, w: 48, h: 12 }]]);
});

test("a match that wraps has one rectangle per line", () => {
	expect(findRects("Hai bên cùng ký hợp\nđồng này", "hop dong")).toEqual([
		[
			{ x: 136, y: 40, w: 18, h: 12 },
			{ x: 40, y: 56, w: 24, h: 12 },
		],
	]);
});

test("equal table cells are each mapped to their own word box", () => {
	expect(findRects(TABLE, "50")).toEqual([[{ x: 100, y: 56, w: 12, h: 12 }], [{ x: 160, y: 72, w: 12, h: 12 }]]);
});

test("a table's text has tab-separated cells", () => {
	expect(createPageText(createOcrBlocks(TABLE)).text).toBe("Tên\tSL\tGiá\nGiấy\t50\t10\nBút\t20\t50");
});
