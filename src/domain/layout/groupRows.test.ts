import { createOcrBlocks } from "@test/createOcrBlocks";
import { mapOcrBoxes } from "@/domain/ocr";
import { groupRows } from "./groupRows";

const getSegmentTexts = (blocks) => groupRows(blocks).map((row) => row.segments.map((segment) => segment.text));

test("a label and an amount from separate blocks form one row of two segments", () => {
	const blocks = [...createOcrBlocks("                1.250.000"), ...createOcrBlocks("Tổng cộng:")];
	expect(getSegmentTexts(blocks)).toEqual([["Tổng cộng:", "1.250.000"]]);
});

test("an amount that skew lowers by a whole line stays in its label's row", () => {
	const blocks = createOcrBlocks(`
Cộng tiền hàng trước thuế                                       900
Tiền thuế giá trị gia tăng                                       90`);
	expect(getSegmentTexts(mapOcrBoxes(blocks, (box) => ({ ...box, y: box.y + 0.06 * box.x })))).toEqual([
		["Cộng tiền hàng trước thuế", "900"],
		["Tiền thuế giá trị gia tăng", "90"],
	]);
});

test("punctuation with tight boxes stays between its words", () => {
	const words = [
		{ text: "Ngày", box: { x: 0, y: 6, w: 44, h: 18 } },
		{ text: "-", box: { x: 50, y: 14, w: 6, h: 2 } },
		{ text: "mua", box: { x: 62, y: 10, w: 34, h: 10 } },
		{ text: ",", box: { x: 100, y: 19, w: 3, h: 5 } },
		{ text: "bán", box: { x: 110, y: 6, w: 30, h: 14 } },
	];
	const box = { x: 0, y: 6, w: 140, h: 18 };
	expect(getSegmentTexts([{ box, lines: [{ text: "Ngày - mua , bán", box, words }] }])).toEqual([["Ngày - mua , bán"]]);
});

test("a row's box is in the input's coordinates", () => {
	expect(groupRows(createOcrBlocks("Số   12"))[0].box).toEqual({ x: 40, y: 40, w: 42, h: 12 });
});
