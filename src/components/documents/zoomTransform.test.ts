import { IDENTITY_TRANSFORM, panTransform, scaleTransform } from "./zoomTransform";

const BOUNDS = { contentSize: { width: 400, height: 600 }, viewportSize: { width: 400, height: 800 } };
const CENTER = { x: 200, y: 400 };

test("zooming keeps the focal point stationary", () => {
	expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 100, y: 450 }, BOUNDS)).toEqual({ x: 100, y: -50, scale: 2 });
});

test.each([
	[0.2, 1],
	[9, 5],
])("a factor of %d gives the scale %d", (factor, expectedScale) => {
	expect(scaleTransform(IDENTITY_TRANSFORM, factor, CENTER, BOUNDS).scale).toBe(expectedScale);
});

test("panning stops at the content's edges", () => {
	expect(panTransform({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, BOUNDS)).toEqual({ x: 200, y: -200, scale: 2 });
});
