import { eraseText } from "./eraseText";

const PAPER = [250, 240, 220, 255];
const INK = [0, 0, 160, 255];
const SCAN = { width: 4, height: 1, pixels: Uint8Array.from([PAPER, INK, PAPER, PAPER].flat()) };
const TEXT_RECT = { x: 0, y: 0, w: 4, h: 1 };

test("text in a scan is painted over in the colour of the paper", () => {
	expect([...eraseText(SCAN, SCAN, [TEXT_RECT]).pixels]).toEqual([PAPER, PAPER, PAPER, PAPER].flat());
});

test("the colour of text in a scan is that of its ink", () => {
	expect(eraseText(SCAN, SCAN, [TEXT_RECT]).textColors).toEqual(["0000a0"]);
});
