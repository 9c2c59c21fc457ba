import { createOcrBlocks } from "@test/createOcrBlocks";
import { cropOcrBlocks } from "./filterOcrWords";

const BLOCKS = createOcrBlocks("Tổng cộng 500\nĐã ký");
const CROP_RECT = { x: 30, y: 35, w: 75, h: 20 };

test("a crop keeps only the words that it shows in full", () => {
	expect(cropOcrBlocks(BLOCKS, CROP_RECT).flatMap((block) => block.lines.map((line) => line.text))).toEqual([
		"Tổng cộng",
	]);
});

test("cropped boxes are relative to the crop", () => {
	expect(cropOcrBlocks(BLOCKS, CROP_RECT)[0].box).toEqual({ x: 10, y: 5, w: 54, h: 12 });
});
