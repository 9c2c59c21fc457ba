import type { Corners } from "@/domain/geometry";
import { extendSidesPastText } from "./extendSidesPastText";

const SIDE_PIXELS = 400;
const CORNERS: Corners = [
	{ x: 50, y: 50 },
	{ x: 250, y: 50 },
	{ x: 250, y: 350 },
	{ x: 50, y: 350 },
];

/** Returns a white image with black lines from left to right. */
function createLinedImage(left: number, right: number) {
	const pixels = new Uint8Array(SIDE_PIXELS * SIDE_PIXELS * 4).fill(255);
	for (let y = 80; y < 320; y += 10) pixels.fill(0, (y * SIDE_PIXELS + left) * 4, (y * SIDE_PIXELS + right) * 4);
	return { width: SIDE_PIXELS, height: SIDE_PIXELS, pixels };
}

test("a side that cuts lines of text moves past their ends", () => {
	const corners = extendSidesPastText(createLinedImage(80, 290), CORNERS);
	expect(corners.map(({ x }) => Math.round(x))).toEqual([50, 294, 294, 50]);
});

test("text beside the page does not move a side", () => {
	expect(extendSidesPastText(createLinedImage(250, 290), CORNERS)).toEqual(CORNERS);
});
