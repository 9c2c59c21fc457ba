import * as fc from "fast-check";
import { transformPoint } from "./matrices";
import {
	getDisplaySize,
	getPageToDisplayMatrix,
	mapDisplayPointToPage,
	mapDisplayRectToPage,
	mapPageBoxToDisplay,
} from "./pageCoordinates";

const visibleBox = [10, 20, 210, 320];
const SEEDED = { seed: 4 };

const anyOffset = fc.integer({ min: -2000, max: 2000 });
const anyLength = fc.integer({ min: 1, max: 2000 });
const anyRect = fc.record({ x: anyOffset, y: anyOffset, w: anyLength, h: anyLength });
const anyGeometry = fc.record({
	visibleBox: anyRect.map(({ x, y, w, h }) => [x, y, x + w, y + h]),
	rotation: fc.constantFrom(0, 90, 180, 270),
});

test.each([
	[0, { x: 11, y: 318 }],
	[90, { x: 12, y: 21 }],
	[180, { x: 209, y: 22 }],
	[270, { x: 208, y: 319 }],
])("a display point includes the box offset at rotation %i", (rotation, expected) => {
	expect(mapDisplayPointToPage({ x: 1, y: 2 }, { visibleBox, rotation })).toEqual(expected);
});

test.each([0, 90, 180, 270])("the two matrices are inverses at rotation %i", (rotation) => {
	const pagePoint = mapDisplayPointToPage({ x: 1, y: 2 }, { visibleBox, rotation });
	expect(transformPoint(pagePoint, getPageToDisplayMatrix({ visibleBox, rotation }))).toEqual({ x: 1, y: 2 });
});

test("a quarter turn swaps the displayed width and height", () => {
	expect(getDisplaySize({ visibleBox, rotation: 90 })).toEqual({ width: 300, height: 200 });
});

test("a display rectangle becomes a box with ordered corners", () => {
	expect(mapDisplayRectToPage({ x: 0, y: 0, w: 40, h: 10 }, { visibleBox, rotation: 270 })).toEqual([
		200, 280, 210, 320,
	]);
});

test("any rectangle returns to its display position on any page", async () => {
	const property = fc.property(anyRect, anyGeometry, (rect, geometry) => {
		const expected = { ...rect, x: expect.closeTo(rect.x), y: expect.closeTo(rect.y) };
		expect(mapPageBoxToDisplay(mapDisplayRectToPage(rect, geometry), geometry)).toEqual(expected);
	});
	await fc.assert(property, SEEDED);
});

test("the visible box of any page fills its display size", async () => {
	const property = fc.property(anyGeometry, (geometry) => {
		const { width, height } = getDisplaySize(geometry);
		const expected = { x: expect.closeTo(0), y: expect.closeTo(0), w: width, h: height };
		expect(mapPageBoxToDisplay(geometry.visibleBox, geometry)).toEqual(expected);
	});
	await fc.assert(property, SEEDED);
});
