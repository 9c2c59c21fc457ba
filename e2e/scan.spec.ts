import { getButton, openTab, setDeviceControls, setLifecycleState } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { openReview, saveReview, scanPhotos, takePhotos } from "./support/scan";
import { expect, test } from "./support/test";

const CAMERA_PREVIEW_SELECTOR = 'img[src^="/photos/"]';

test("a denied camera shows the explanation, Open Settings and Import", async ({ page }) => {
	await setDeviceControls(page, { isCameraDenied: true });
	await openTab(page, "Scan");
	await expect(page.getByText("Trang needs the camera to photograph your pages")).toBeVisible();
	await expect(getButton(page, "Import")).toBeVisible();
	await captureScreen(page, "scan-denied");
	await getButton(page, "Open Settings").click();
	await expect(getButton(page, "Take photo")).toBeEnabled();
});

test("the camera starts after the user grants the permission", async ({ page }) => {
	await page.evaluate(() => {
		window.previewApi.instance.services.platform.camera.getPermissionStatus = async () => "undetermined";
	});
	await openTab(page, "Scan");
	await captureScreen(page, "scan-permissionRequest");
	await getButton(page, "Turn on camera").click();
	await expect(getButton(page, "Take photo")).toBeEnabled();
});

test("a camera that fails to start can be tried again", async ({ page }) => {
	await openTab(page, "Scan");
	await page.locator(CAMERA_PREVIEW_SELECTOR).dispatchEvent("error", { bubbles: false });
	await captureScreen(page, "scan-cameraFailed");
	await getButton(page, "Try again").click();
	await expect(getButton(page, "Take photo")).toBeEnabled();
});

test("three captured pages become one three-page document, named after its heading", async ({ page }) => {
	await scanPhotos(page, ["notice", "contract-2", "letter"]);
	await saveReview(page);
	await getButton(page, "Back").click();
	await expect(getButton(page, /^Thông báo/)).toHaveText([/3 pages/]);
});

test("a scanned page's text keeps its Vietnamese diacritics", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await saveReview(page);
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText(/Hóa đơn giá trị gia tăng/)).toBeVisible();
});

test("the shutter takes more photos while the first is still being stored", async ({ page }) => {
	await openTab(page, "Scan");
	await setDeviceControls(page, { isStoragePaused: true });
	await takePhotos(page, ["receipt", "invoice-2", "invoice"]);
	await setDeviceControls(page, { isStoragePaused: false });
	await expect(getButton(page, "Review 3 pages")).toHaveAttribute("aria-busy", "false");
	await expect(page.getByRole("status")).toHaveText("Ready to scan");
	await captureScreen(page, "scan-pages");
});

test("the camera is released in the background and on another tab", async ({ page }) => {
	const cameraPreview = page.locator(CAMERA_PREVIEW_SELECTOR);
	await openTab(page, "Scan");
	await expect(cameraPreview).toHaveCount(1);
	await setLifecycleState(page, "background");
	await expect(cameraPreview).toHaveCount(0);
	await setLifecycleState(page, "active");
	await expect(cameraPreview).toHaveCount(1);
	await openTab(page, "Settings");
	await expect(cameraPreview).toHaveCount(0);
});

test("a scan that a restart interrupted is offered again", async ({ page }) => {
	await scanPhotos(page, ["notice", "letter"]);
	await page.reload();
	await openTab(page, "Scan");
	await expect(page.getByRole("status")).toHaveText("Ready to scan");
	await captureScreen(page, "scan-resume");
	await getButton(page, /Unfinished scan/).click();
	await expect(getButton(page, "Save 2 pages")).toBeVisible();
});

test("a full disk refuses a photo and keeps the earlier pages", async ({ page }) => {
	await scanPhotos(page, ["notice"]);
	await getButton(page, "Back").click();
	await setDeviceControls(page, { isDiskFull: true });
	await takePhotos(page, ["letter"]);
	await expect(page.getByRole("alert")).toContainText("less than 20 MB free");
	await expect(getButton(page, "Review 1 page")).toBeVisible();
});

test("switching the mode after a photo can keep that photo", async ({ page }) => {
	await openTab(page, "Scan");
	await takePhotos(page, ["business-card"]);
	await page.getByRole("radio", { name: "Card" }).click();
	await captureScreen(page, "scan-switchMode");
	await getButton(page, /Change this scan/).click();
	await openReview(page);
	await expect(getButton(page, "Save 1 card")).toBeVisible();
});

test("Back side adds to the same card and Next card starts another", async ({ page }) => {
	await setDeviceControls(page, { cameraPhoto: "empty-desk" });
	await openTab(page, "Scan");
	await page.getByRole("radio", { name: "Card" }).click();
	await captureScreen(page, "scan-cardGuide");
	await takePhotos(page, ["business-card"]);
	await page.getByRole("radio", { name: "Next card" }).click();
	await takePhotos(page, ["id-card-front"]);
	await expect(getButton(page, "Review 2 pages")).toHaveAttribute("aria-busy", "false");
	await expect(page.getByRole("status")).toHaveText("Choose what to scan next");
	await captureScreen(page, "scan-cardChoice");
	await page.getByRole("radio", { name: "Back side" }).click();
	await takePhotos(page, ["id-card-back"]);
	await openReview(page);
	await expect(getButton(page, "Save 2 cards")).toBeVisible();
});

test("auto-capture takes each of two similar invoices once", async ({ page }) => {
	const status = page.getByRole("status");
	await openTab(page, "Scan");
	await page.getByRole("radio", { name: "Invoice" }).click();
	await page.getByRole("switch", { name: "Auto-capture" }).click();
	await expect(status).toHaveText("Scanned. Next invoice");
	await captureScreen(page, "scan-autoCaptured");

	await setDeviceControls(page, { cameraPhoto: "empty-desk" });
	await expect(status).toHaveText("Looking for an invoice");
	await captureScreen(page, "scan-searching");
	await setDeviceControls(page, { cameraPhoto: "invoice" });
	await expect(status).toContainText("Same as the last page?");
	await expect(getButton(page, "Review 1 page")).toBeVisible();

	await setDeviceControls(page, { cameraPhoto: "invoice-2" });
	await expect(getButton(page, "Review 2 pages")).toBeVisible();
});
