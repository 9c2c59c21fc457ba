import type { Locator, Page } from "@playwright/test";
import { createIndexes } from "../../src/lib/math";
import { getButton } from "./app";
import { moveFingers } from "./touch";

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
