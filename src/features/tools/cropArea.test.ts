import { insetArea, isWholePage, moveAreaHandle } from "./cropArea";

const AREA = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

test("an edge handle moves only its edge", () => {
	expect(moveAreaHandle(AREA, { x: 0.5, y: 0 }, { x: 0.2, y: 0.25 })).toEqual({ x: 0.25, y: 0.5, w: 0.5, h: 0.25 });
});

test("a handle stops at the edge of the page", () => {
	expect(moveAreaHandle(AREA, { x: 1, y: 1 }, { x: 2, y: 2 })).toEqual({ x: 0.25, y: 0.25, w: 0.75, h: 0.75 });
});

test("a handle cannot cross the opposite edge", () => {
	expect(moveAreaHandle(AREA, { x: 0, y: 0.5 }, { x: 2, y: 0 }).w).toBeCloseTo(0.1);
});

test("a negative inset restores the whole page", () => {
	expect(isWholePage(insetArea(AREA, -0.25))).toBe(true);
});
