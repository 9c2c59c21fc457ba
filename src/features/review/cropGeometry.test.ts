import * as fc from "fast-check";
import { FULL_FRAME_CORNERS } from "@/domain/geometry";
import {
	dragHandle,
	getMagnifierCenter,
	invertRotation,
	MAGNIFIER_RADIUS,
	moveCorners,
	rotateCorners,
} from "./cropGeometry";

const CORNERS = [
	{ x: 0.25, y: 0.125 },
	{ x: 0.75, y: 0.25 },
	{ x: 0.75, y: 0.75 },
	{ x: 0.25, y: 0.75 },
];

test("a corner handle moves one corner", () => {
	expect(moveCorners(CORNERS, [0], { x: -0.125, y: 0 })).toEqual([{ x: 0.125, y: 0.125 }, ...CORNERS.slice(1)]);
});

test("an edge handle moves both of its corners", () => {
	expect(moveCorners(CORNERS, [0, 1], { x: 0, y: 0.125 })).toEqual([
		{ x: 0.25, y: 0.25 },
		{ x: 0.75, y: 0.375 },
		...CORNERS.slice(2),
	]);
});

test("dragging along an edge does not move it", () => {
	expect(dragHandle(FULL_FRAME_CORNERS, [0, 1], { x: 30, y: 0 }, { width: 300, height: 400 })).toEqual(
		FULL_FRAME_CORNERS,
	);
});

test("a corner stops at the photo's edge", () => {
	expect(moveCorners(CORNERS, [2], { x: 3, y: 3 })[2]).toEqual({ x: 1, y: 1 });
});

test("a move that makes the crop concave is refused", () => {
	expect(moveCorners(CORNERS, [0], { x: 0.4, y: 0.5 })).toBeNull();
});

test("an edge cannot cross the opposite edge", () => {
	expect(moveCorners(CORNERS, [3, 0], { x: 0.7, y: 0 })).toBeNull();
});

test("an edge cannot coincide with the opposite edge", () => {
	expect(moveCorners(FULL_FRAME_CORNERS, [3, 0], { x: 1, y: 0 })).toBeNull();
});

test("a quarter turn moves the top left corner to the top right", () => {
	expect(rotateCorners(CORNERS, 90)[0]).toEqual({ x: 0.875, y: 0.25 });
});

test.each([0, 90, 180, 270])("the inverse of rotation %d restores the corners", (rotation) => {
	expect(rotateCorners(rotateCorners(CORNERS, rotation), invertRotation(rotation))).toEqual(CORNERS);
});

test("the magnifier is always at least 40 dp from the finger", () => {
	fc.assert(
		fc.property(fc.integer({ min: 0, max: 300 }), fc.integer({ min: 0, max: 400 }), (x, y) => {
			const center = getMagnifierCenter({ x, y }, { width: 300, height: 400 });
			expect(Math.hypot(center.x - x, center.y - y) - MAGNIFIER_RADIUS).toBeGreaterThanOrEqual(40);
		}),
	);
});
