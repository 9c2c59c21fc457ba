import { createOcrBlocks } from "@test/createOcrBlocks";
import { getSwipeDirection, interpretDrag, markWordAt } from "./interpretTouches";
import { getHighlightRects } from "./markGeometry";

const PAGE = {
	index: 0,
	size: { width: 595, height: 842 },
	ocrBlocks: createOcrBlocks("one two three\nfour five six"),
};
const CONTEXT = { page: PAGE, annotations: [], highlightColor: "#FFE066", pointsPerDp: 1 };
const SIGNATURE = { kind: "signature", rect: { x: 100, y: 300, w: 200, h: 100 } };
const SIGNING = { tool: "sign", annotations: [SIGNATURE], selection: SIGNATURE };

function dragBetween([startX, startY], [endX, endY], context) {
	return interpretDrag(
		[
			{ x: startX, y: startY },
			{ x: endX, y: endY },
		],
		{ ...CONTEXT, ...context },
	);
}

test("a highlight snaps to the words between its ends", () => {
	const rects = getHighlightRects(dragBetween([70, 45], [75, 60], { tool: "highlight" }));
	expect(rects.map(({ x, w }) => [x, w].map(Math.round))).toEqual([
		[64, 54],
		[40, 54],
	]);
});

test("a highlight away from text is a free rectangle", () => {
	expect(dragBetween([300, 400], [200, 450], { tool: "highlight" }).rect).toEqual({ x: 200, y: 400, w: 100, h: 50 });
});

test("a redaction stroke along a line covers the full height of its words", () => {
	expect(dragBetween([42, 46], [75, 47], { tool: "redact" }).rect.h).toBeGreaterThan(12);
});

test.each(["highlight", "redact"])("a flat %s stroke where there is no text is one line high", (tool) => {
	expect(dragBetween([100, 400], [300, 400], { tool }).rect).toEqual({ x: 100, y: 392, w: 200, h: 16 });
});

test("a tap where there is no text redacts nothing", () => {
	expect(markWordAt({ x: 300, y: 400 }, { ...CONTEXT, tool: "redact" })).toBeNull();
});

test.each([
	["on the page shows the next page", 600, SIGNING, 1],
	["on a mark turns no page", 350, SIGNING, 0],
	["with the highlighter turns no page", 600, { tool: "highlight" }, 0],
])("a leftward swipe %s", (_, y, context, expectedDirection) => {
	const points = [200, 50].map((x) => ({ x, y }));
	expect(getSwipeDirection(points, { ...CONTEXT, ...context })).toBe(expectedDirection);
});

test("a tap redacts one word", () => {
	expect(markWordAt({ x: 70, y: 45 }, { ...CONTEXT, tool: "redact" }).rect).toMatchObject({ x: 62.56, w: 20.88 });
});

test("the handle keeps a signature's proportions", () => {
	expect(dragBetween([300, 400], [425, 400], SIGNING).rect).toEqual({ x: 100, y: 300, w: 300, h: 150 });
});

test("a dragged mark stays on the page", () => {
	expect(dragBetween([200, 350], [595, 350], SIGNING).rect.x).toBe(395);
});
