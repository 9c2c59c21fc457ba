import { createIndexes } from "@/lib/math";
import { getAutoScrollVelocity, getCellIndex, getCellPosition, isCellNearViewport } from "./SortableGridLayout";

const LAYOUT = {
	viewportSize: { width: 390, height: 600 },
	cellSize: { width: 173, height: 238 },
	columnCount: 2,
	itemCount: 200,
};

test("the fourth of two-column cells is in the second row and column", () => {
	expect(getCellPosition(LAYOUT, 3)).toEqual({ x: 201, y: 258 });
});

test("a point inside a cell gives that cell's index", () => {
	expect(getCellIndex(LAYOUT, { x: 250, y: 300 })).toBe(3);
});

test("a point beyond the left edge stays in its row", () => {
	expect(getCellIndex(LAYOUT, { x: -50, y: 300 })).toBe(2);
});

test("16 of 200 cells are mounted in the middle of the list", () => {
	expect(createIndexes(200).filter((index) => isCellNearViewport(LAYOUT, index, 50))).toHaveLength(16);
});

test.each([
	[0, -1.5],
	[300, 0],
	[560, 0.75],
	[900, 1.5],
])("a pointer at y %d scrolls at %d dp per millisecond", (pointerY, expectedVelocity) => {
	expect(getAutoScrollVelocity(LAYOUT, pointerY)).toBe(expectedVelocity);
});
