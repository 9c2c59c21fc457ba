import type { Page } from "@playwright/test";
import type { Point } from "../../src/domain/geometry";
import { createIndexes } from "../../src/lib/math";

const DEFAULT_STEP_COUNT = 8;

export function createLinePath(start: Point, end: Point, stepCount = DEFAULT_STEP_COUNT) {
	return createIndexes(stepCount + 1).map((step) => ({
		x: start.x + ((end.x - start.x) * step) / stepCount,
		y: start.y + ((end.y - start.y) * step) / stepCount,
	}));
}

/** Moves one finger along each of paths at the same time. */
export async function moveFingers(page: Page, ...paths: Point[][]) {
	const session = await page.context().newCDPSession(page);
	for (const step of paths[0].keys()) {
		const touchPoints = paths.map((path) => path[step]);
		await session.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

export function pinchOutward(page: Page, { x, y }: Point) {
	return moveFingers(page, ...[-1, 1].map((side) => createLinePath({ x: x + 25 * side, y }, { x: x + 110 * side, y })));
}
