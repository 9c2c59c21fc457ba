import { createOcrBlocks } from "@test/createOcrBlocks";
import { mapOcrBoxes } from "@/domain/ocr";
import { inferTextRotation } from "./inferTextRotation";

const VIETNAMESE_BLOCKS = createOcrBlocks("Vui lòng nộp chứng từ\ntrước ngày 25 hằng tháng.");

test.each([
	"Vui lòng nộp chứng từ trước ngày 25 hằng tháng.",
	"Please sign the contract and return one copy.",
	"Bitte senden Sie uns den unterschriebenen Vertrag.",
])("upright text needs no rotation: %s", (text) => {
	expect(inferTextRotation(createOcrBlocks(text))).toBe(0);
});

test("words that run downward need 270 degrees", () => {
	expect(
		inferTextRotation(mapOcrBoxes(VIETNAMESE_BLOCKS, ({ x, y, w, h }) => ({ x: 500 - y, y: x, w: h, h: w }))),
	).toBe(270);
});

test("words that run upward need 90 degrees", () => {
	expect(
		inferTextRotation(mapOcrBoxes(VIETNAMESE_BLOCKS, ({ x, y, w, h }) => ({ x: y, y: 500 - x, w: h, h: w }))),
	).toBe(90);
});

test("the noise of an upside-down page is not readable", () => {
	expect(
		inferTextRotation(createOcrBlocks("uẹo1 9y Buoud\n:Bueu1 Bueu gz Aebu opniy\nm 6unuo dop Buoy INA")),
	).toBeNull();
});

test("two words are too few to decide", () => {
	expect(inferTextRotation(createOcrBlocks("Hóa đơn"))).toBeNull();
});
