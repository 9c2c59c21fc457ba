import { createDrawing } from "./Drawing";

const PEN = { color: "#000000", strokeWidth: 2 };

test("a drawing's rect fits the smoothed curve and not its control points", () => {
	const stroke = [
		{ x: 0, y: 0 },
		{ x: 20, y: 40 },
		{ x: 40, y: 0 },
	];
	expect(createDrawing([stroke], PEN).rect).toEqual({ x: -1, y: -1, w: 42, h: 32 });
});

test("a single point is a dot", () => {
	expect(createDrawing([[{ x: 9, y: 9 }]], PEN).drawing.svgPath).toBe("M1 1L1 1L1 1");
});
