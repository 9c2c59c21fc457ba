import { transformPoint } from "./matrices";
import { getDisplaySize, getPageToDisplayMatrix, mapDisplayPointToPage, mapDisplayRectToPage } from "./pageCoordinates";

const visibleBox = [10, 20, 210, 320];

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
