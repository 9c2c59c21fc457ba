import type { Locator, Page } from "@playwright/test";
import type { Point } from "../../src/domain/geometry";
import { createIndexes } from "../../src/lib/math";
import { getButton } from "./app";

const TOUCH_STEP_COUNT = 8;

export function getImage(page: Page, name: string) {
	return page.getByRole("img", { name, exact: true });
}

export async function selectOption(page: Page, name: string) {
	await page.getByRole("radio", { name, exact: true }).click();
}

/** Returns the element's rectangle on the screen. */
export async function getScreenRect(locator: Locator) {
	const { x, y, width, height } = await locator.evaluate((element) => element.getBoundingClientRect().toJSON());
	return { x, y, w: width, h: height };
}

/** Returns the screen point at the given fractions of the element's width and height. */
export async function getScreenPoint(locator: Locator, xFraction: number, yFraction: number) {
	const { x, y, w, h } = await getScreenRect(locator);
	return { x: x + w * xFraction, y: y + h * yFraction };
}

export function createLinePath(start: Point, end: Point) {
	return createIndexes(TOUCH_STEP_COUNT + 1).map((step) => ({
		x: start.x + ((end.x - start.x) * step) / TOUCH_STEP_COUNT,
		y: start.y + ((end.y - start.y) * step) / TOUCH_STEP_COUNT,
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

/** Opens the pad and draws a row of loops on it. */
export async function drawSignature(page: Page) {
	await getButton(page, "Add signature").click();
	const { x, y } = await getScreenPoint(getImage(page, "Signature pad"), 0.2, 0.55);
	const loops = createIndexes(26).map((step) => ({
		x: x + 8 * step + 20 * Math.sin(step),
		y: y + (55 - 1.6 * step) * Math.cos(step),
	}));
	await moveFingers(page, loops);
}
