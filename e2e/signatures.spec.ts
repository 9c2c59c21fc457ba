import { findInkRect, getMaxSideDistance } from "@test/findInkRect";
import { renderPdfPage } from "@test/inspectPdf";
import { scaleRect } from "@/domain/geometry";
import { getButton, openTab } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { drawSignature, getImage, getScreenPoint, getScreenRect } from "./support/editor";
import { expect, test } from "./support/test";
import { createLabeledPdf, openToolWithPdf, runTool } from "./support/tools";
import { createLinePath, moveFingers, pinchOutward } from "./support/touch";

const A4_WIDTH_POINTS = 595.28;

test("a signature dragged to page 2 and pinched larger is at that spot in the new PDF", async ({ page }) => {
	await openToolWithPdf(page, "Sign", await createLabeledPdf(["Cover", ""]));
	await drawSignature(page);
	await getButton(page, "Save").click();
	await getButton(page, "Next page").click();
	const [paper, signature] = [getImage(page, "Page 2"), getImage(page, "Signature")];
	const initialRect = await getScreenRect(signature);
	const target = await getScreenPoint(paper, 0.6, 0.75);
	await moveFingers(page, createLinePath(await getScreenPoint(signature, 0.5, 0.5), target));
	await pinchOutward(page, target);
	await expect.poll(async () => (await getScreenRect(signature)).w).toBeGreaterThan(1.4 * initialRect.w);
	expect(await getScreenPoint(signature, 0.5, 0.5)).toEqual({
		x: expect.closeTo(target.x, 0),
		y: expect.closeTo(target.y, 0),
	});
	const [paperRect, markRect] = [await getScreenRect(paper), await getScreenRect(signature)];
	const expectedRect = scaleRect(
		{ ...markRect, x: markRect.x - paperRect.x, y: markRect.y - paperRect.y },
		A4_WIDTH_POINTS / paperRect.w,
	);
	await captureScreen(page, "annotate-sign");

	const inkRect = findInkRect(await renderPdfPage(await runTool(page, "Confirm"), 1));
	expect(getMaxSideDistance(inkRect, expectedRect)).toBeLessThan(1);
});

test("a tap signs the page that a swipe turned to", async ({ page }) => {
	await openToolWithPdf(page, "Sign", await createLabeledPdf(["Cover", ""]));
	await drawSignature(page);
	await getButton(page, "Save").click();
	await getButton(page, "Delete").click();
	await moveFingers(page, createLinePath({ x: 300, y: 300 }, { x: 100, y: 310 }));
	const { x, y } = await getScreenPoint(getImage(page, "Page 2"), 0.7, 0.8);
	await page.touchscreen.tap(x, y);
	const center = await getScreenPoint(getImage(page, "Signature"), 0.5, 0.5);
	expect(Math.hypot(center.x - x, center.y - y)).toBeLessThan(1.5);
});

test("a saved signature can be renamed and deleted", async ({ page }) => {
	await openTab(page, "Settings");
	await getButton(page, "Signatures").click();
	await captureScreen(page, "signatures-empty");
	await drawSignature(page);
	await captureScreen(page, "signatures-pad");
	await getButton(page, "Save").click();
	await getButton(page, "Rename Signature 1").click();
	await page.getByRole("textbox", { name: "Name" }).fill("Ký nháy");
	await getButton(page, "Save").click();
	await getButton(page, "Delete Ký nháy").waitFor();
	await captureScreen(page, "signatures-list");
	await getButton(page, "Delete Ký nháy").click();
	await getButton(page, "Delete").click();
	await expect(page.getByText("No signatures yet")).toBeVisible();
});
