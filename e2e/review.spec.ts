import type { Locator, Page } from "@playwright/test";
import { getButton, setDeviceControls } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { openReview, readDraftCaptures, saveReview, scanPhotos, takePhotos } from "./support/scan";
import { expect, test } from "./support/test";

const LONG_PRESS_MS = 600;

async function getCenter(locator: Locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/** Presses locator, holds it and moves by offset. The caller releases the mouse. */
async function startDrag(locator: Locator, offset: { x: number; y: number }) {
	const page = locator.page();
	await locator.hover();
	const { x, y } = await getCenter(locator);
	await page.mouse.down();
	await page.waitForTimeout(LONG_PRESS_MS);
	await page.mouse.move(x + offset.x, y + offset.y, { steps: 20 });
}

async function readCaptureIds(page: Page) {
	return (await readDraftCaptures(page)).map((capture) => capture.id);
}

test("dragging an edge handle moves its two corners only", async ({ page }) => {
	await scanPhotos(page, ["invoice", "invoice-2", "receipt"]);
	await expect(page.getByRole("radiogroup", { name: "Filter" }).locator("img")).toHaveCount(4);
	await captureScreen(page, "review-crop");
	const [before] = await readDraftCaptures(page);
	await startDrag(getButton(page, "Top edge"), { x: 0, y: 60 });
	await page.mouse.up();
	await expect
		.poll(async () => (await readDraftCaptures(page))[0].corners.map(({ y }, index) => y > before.corners[index].y))
		.toEqual([true, true, false, false]);
});

test("a corner handle follows the pointer on a rotated page", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await getButton(page, "Full page").click();
	await getButton(page, "Rotate").click();
	await startDrag(getButton(page, "Top left corner"), { x: 62, y: 0 });
	await captureScreen(page, "review-magnifier");
	await page.mouse.up();
	await expect
		.poll(async () => (await readDraftCaptures(page))[0].corners[3])
		.toEqual({ x: 0, y: expect.closeTo(0.8, 1) });
});

test("a photo without a page gets the whole frame, with handles clear of the screen's edge", async ({ page }) => {
	await scanPhotos(page, ["empty-desk"]);
	await expect(page.getByText("No edges found")).toBeVisible();
	await expect(getButton(page, "Full page")).toBeDisabled();
	expect((await getCenter(getButton(page, "Top left corner"))).x).toBeGreaterThanOrEqual(40);
	await captureScreen(page, "review-undetected");
});

test("choosing a filter shows the result", async ({ page }) => {
	await scanPhotos(page, ["invoice"]);
	await page.getByRole("radio", { name: "B/W" }).click();
	await expect(page.getByRole("img", { name: "Scanned page" })).toBeVisible();
	await captureScreen(page, "review-result");
});

test("a page size overrides the measured proportions", async ({ page }) => {
	await scanPhotos(page, ["receipt"]);
	await getButton(page, "More").click();
	await captureScreen(page, "review-menu");
	await getButton(page, /Page size/).click();
	await captureScreen(page, "review-pageSize");
	await page.getByRole("radio", { name: "A4" }).click();
	const { width, height } = await page.getByRole("img", { name: "Scanned page" }).boundingBox();
	expect(height / width).toBeCloseTo(297 / 210);
});

test("a book spread's gutter can be dragged", async ({ page }) => {
	await scanPhotos(page, ["book"], "Book");
	await getButton(page, "Split").click();
	await startDrag(page.getByRole("slider", { name: "Split between the pages" }), { x: 50, y: 0 });
	await page.mouse.up();
	await expect.poll(async () => (await readDraftCaptures(page))[0].gutterPosition).toBeGreaterThan(0.58);
	await captureScreen(page, "review-gutter");
});

test("Retake replaces a blurred page at its index", async ({ page }) => {
	await scanPhotos(page, ["blurred", "letter"]);
	const [blurredId, secondId] = await readCaptureIds(page);
	await expect(page.getByText("This page looks blurred")).toBeVisible();
	await captureScreen(page, "review-blurred");
	await getButton(page, "Retake").click();
	await captureScreen(page, "capture-retake");
	await takePhotos(page, ["notice"]);
	await getButton(page, "Save 2 pages").waitFor();
	expect(await readCaptureIds(page)).toEqual([expect.not.stringContaining(blurredId), secondId]);
});

test("a page is reordered by a long press and a drag", async ({ page }) => {
	await scanPhotos(page, ["invoice", "blurred", "receipt"]);
	const [firstId, secondId, thirdId] = await readCaptureIds(page);
	await getButton(page, "All pages").click();
	await expect(page.getByRole("list").locator("img")).toHaveCount(3);
	await captureScreen(page, "review-grid");
	await startDrag(getButton(page, "Page 1"), { x: 0, y: 260 });
	await page.mouse.up();
	await expect.poll(() => readCaptureIds(page)).toEqual([secondId, thirdId, firstId]);
	await expect(page.getByRole("list")).toBeVisible();
});

test("dragging a page to the bottom edge scrolls a 200-page grid", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await page.evaluate(() => {
		const { drafts } = window.previewApi.instance.services;
		const [{ id, captures }] = drafts.store.getState().drafts;
		const copies = Array.from({ length: 200 }, () => ({ ...captures[0], id: crypto.randomUUID() }));
		return drafts.updateDraft(id, () => ({ captures: copies }));
	});
	const [firstId] = await readCaptureIds(page);
	await getButton(page, "All pages").click();
	await expect(page.getByRole("list").locator("img")).toHaveCount(12);
	await startDrag(getButton(page, "Page 1"), { x: 0, y: 500 });
	await expect(getButton(page, "Page 2")).toHaveCount(0);
	await page.mouse.up();
	await expect.poll(async () => (await readCaptureIds(page)).indexOf(firstId)).toBeGreaterThanOrEqual(8);
});

test("Delete removes the shown page after confirmation", async ({ page }) => {
	await scanPhotos(page, ["notice", "letter"]);
	const [firstId] = await readCaptureIds(page);
	await getButton(page, "Next page").click();
	await getButton(page, "Delete").click();
	await captureScreen(page, "review-delete");
	await getButton(page.getByRole("dialog"), "Delete").click();
	await expect.poll(() => readCaptureIds(page)).toEqual([firstId]);
});

test("swiping the photo shows the next page", async ({ page }) => {
	await scanPhotos(page, ["notice", "letter"]);
	await startDrag(page.getByRole("img", { name: "Photo with the crop outline" }), { x: -150, y: 0 });
	await page.mouse.up();
	await expect(getButton(page, "Page 2 of 2")).toBeVisible();
});

test("a cancelled save keeps the scan", async ({ page }) => {
	await scanPhotos(page, ["notice", "letter"]);
	await setDeviceControls(page, { isStoragePaused: true });
	await getButton(page, "Save 2 pages").click();
	await expect(page.getByRole("dialog")).toContainText("Page 1 of 2");
	await captureScreen(page, "review-saving");
	await getButton(page, "Cancel").click();
	await setDeviceControls(page, { isStoragePaused: false });
	await expect(page.getByRole("dialog")).toBeHidden();
	expect(await readCaptureIds(page)).toHaveLength(2);
});

test("saving on a full disk explains the failure", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await setDeviceControls(page, { isDiskFull: true });
	await getButton(page, "Save 1 page").click();
	await expect(page.getByRole("dialog")).toContainText("less than 20 MB free");
	await captureScreen(page, "review-lowStorage");
});

test("Edit scan adds a page to the saved document", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await getButton(page, /^Rename/).click();
	await page.getByRole("textbox", { name: "Title" }).fill("Thông báo");
	await captureScreen(page, "review-title");
	await getButton(page, "Save").click();
	await saveReview(page);
	await getButton(page, "More").click();
	await getButton(page, "Edit scan").click();
	await getButton(page, "Add").click();
	await takePhotos(page, ["letter"]);
	await captureScreen(page, "capture-add");
	await openReview(page);
	await saveReview(page);
	await getButton(page, "Back").click();
	await expect(getButton(page, /^Thông báo/)).toHaveText([/2 pages/]);
});
