import { createOcrBlocks } from "@test/createOcrBlocks";
import { listOcrWords } from "@/domain/ocr";
import { analyzeLayout } from "./analyzeLayout";

/** In drawing, a run of "-" is a horizontal rule, and "|" a vertical one that reaches the lines above and below. */
function getContents(drawing) {
	const listBoxes = (otherCharacters) =>
		listOcrWords(createOcrBlocks(drawing.replace(otherCharacters, " "))).map(({ box }) => box);
	const rules = [
		...listBoxes(/[^-\n]/g).map(({ x, y, w }) => ({ x, y: y + 6, w, h: 1 })),
		...mergeVerticalRules(listBoxes(/[^|\n]/g).map(({ x, y }) => ({ x: x + 3, y: y - 10, w: 1, h: 32 }))),
	];
	return analyzeLayout(createOcrBlocks(drawing.replace(/[-|]/g, " ")), { rules }).map(
		(element) => element.rows ?? element.text,
	);
}

function mergeVerticalRules(parts) {
	const rules = [];
	for (const part of parts) {
		const rule = rules.find(({ x, y, h }) => x === part.x && y + h >= part.y);
		if (rule) rule.h = part.y + part.h - rule.y;
		else rules.push(part);
	}
	return rules;
}

test("rules keep the capitalized lines of a cell together", () => {
	const drawing = `
Danh sách
----------------------
| Tên     | Nơi ở    |
----------------------
| Nguyễn  | Ba Đình  |
| Văn An  | Hà Nội   |
----------------------
Hết`;
	expect(getContents(drawing)).toEqual([
		"Danh sách",
		[
			["Tên", "Nơi ở"],
			["Nguyễn Văn An", "Ba Đình Hà Nội"],
		],
		"Hết",
	]);
});

test("a cell that spans two rows is in the first", () => {
	const drawing = `
------------------
|       | Giấy   |
| Kho A |---------
|       | Mực    |
------------------
| Kho B | Bút    |
------------------`;
	expect(getContents(drawing)[0].slice(0, 2)).toEqual([
		["Kho A", "Giấy"],
		["", "Mực"],
	]);
});

test("the amount of a merged totals row is in its own column", () => {
	const drawing = `
--------------------------
| 1 | Giấy in     | 90   |
--------------------------
| 2 | Mực         | 45   |
--------------------------
| Tổng cộng         135  |
--------------------------`;
	expect(getContents(drawing)[0][2]).toEqual(["Tổng cộng", "", "135"]);
});

test("rows without rules between them stay separate", () => {
	const drawing = `
----------------
| Hàng  | Giá  |
----------------
| Giấy  | 90   |
| Mực   | 45   |
----------------`;
	expect(getContents(drawing)[0].slice(1)).toEqual([
		["Giấy", "90"],
		["Mực", "45"],
	]);
});

test("one missing rule in a long table does not merge two rows", () => {
	const rule = "-".repeat(24);
	const rows = Array.from({ length: 16 }, (_, index) => `| ${10 + index} | Giấy  | ${100 + index}.000 |`);
	const drawing = [rule, ...rows.map((row, index) => (index === 5 ? row : `${row}\n${rule}`))].join("\n");
	expect(getContents(drawing)[0][5]).toEqual(["15", "Giấy", "105.000"]);
});
