import type { Locator } from "@playwright/test";
import { getButton, openTab, pickFiles } from "./support/app";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

async function dragMouse(start: Locator, { deltaX = 0, deltaY = 0 }) {
	const { mouse } = start.page();
	await start.hover();
	const { x, y, width, height } = await start.evaluate((element) => element.getBoundingClientRect().toJSON());
	await mouse.down();
	await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
	await mouse.up();
}

test("the camera shows the photo that was chosen last in the panel", async ({ page }) => {
	await pickFiles(getButton(page, "Your photo…"), "dev/public/photos/empty-desk.jpg");
	await openTab(page, "Scan");
	await expect(page.locator('img[src^="blob:"]')).toBeVisible();
	await getButton(page, "receipt").click();
	await expect(page.locator('img[src="/photos/receipt.jpg"]')).toBeVisible();
});

test("the panel loads the sample library", async ({ page }) => {
	await getButton(page, "Load sample library").click();
	await expect(getButton(page, /^More for/)).toHaveCount(8);
});

test("the panel erases all data after confirmation", async ({ page }) => {
	await loadSampleDocuments(page, ["letter"]);
	page.once("dialog", (dialog) => dialog.accept());
	await getButton(page, "Erase all data").click();
	await expect(page.getByText("No documents yet")).toBeVisible();
});

test("the back button closes a sheet before it leaves the screen", async ({ page }) => {
	const [letter] = await loadSampleDocuments(page, ["letter"]);
	await page.getByText(letter.title).click();
	await getButton(page, "More").click();
	await getButton(page, "Rename").hover();
	await getButton(page, "Press Android's back button").click();
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(getButton(page, "Read page 1 full screen")).toBeVisible();
	await getButton(page, "Press Android's back button").click();
	await expect(page.getByRole("tab", { name: "Library", selected: true })).toBeVisible();
});

test("a mouse drag scrolls a list without pressing the row under it", async ({ page }) => {
	await openTab(page, "Settings");
	const row = page.getByRole("switch", { name: "Dynamic colour" });
	await page.setViewportSize({ width: 1280, height: 640 });
	await expect(getButton(page, "Signatures")).not.toBeInViewport();
	await dragMouse(row, { deltaY: -320 });
	await expect(getButton(page, "Signatures")).toBeInViewport();
	await expect(row).not.toBeChecked();
});

test("a mouse drag turns the page of a carousel", async ({ page }) => {
	const [textbook] = await loadSampleDocuments(page, ["textbook"]);
	await page.getByText(textbook.title).click();
	await dragMouse(getButton(page, "Read page 1 full screen"), { deltaX: -300 });
	await expect(getButton(page, "Page 2 of 3")).toBeVisible();
});

test("holding the mouse button opens a document's menu", async ({ page }) => {
	const [letter] = await loadSampleDocuments(page, ["letter"]);
	await page.getByText(letter.title).hover();
	await page.mouse.down();
	await expect(getButton(page, "Rename")).toBeVisible();
});
