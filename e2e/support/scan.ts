import type { Page } from "@playwright/test";
import { getButton, openTab, setDeviceControls } from "./app";
import { expect } from "./test";

/** Presses the shutter once for each sample photo. A camera must be on screen. */
export async function takePhotos(page: Page, photoNames: string[]) {
	for (const cameraPhoto of photoNames) {
		await setDeviceControls(page, { cameraPhoto });
		await getButton(page, "Take photo").click();
	}
}

export async function openReview(page: Page) {
	await getButton(page, /^Review \d+ pages?$/).click();
	await getButton(page, "All pages").waitFor();
}

/** Captures the sample photos on the Scan tab and opens Review. */
export async function scanPhotos(page: Page, photoNames: string[], modeLabel = "Document") {
	await openTab(page, "Scan");
	await page.getByRole("radio", { name: modeLabel, exact: true }).click();
	await takePhotos(page, photoNames);
	await openReview(page);
}

/** Presses Review's Save button and waits until the next screen opens. */
export async function saveReview(page: Page) {
	await getButton(page, /^Save \d+ /).click();
	await expect(getButton(page, /^Save \d+ /)).toBeHidden({ timeout: 240_000 });
}

export function readDraftCaptures(page: Page) {
	return page.evaluate(() => window.previewApi.instance.services.drafts.store.getState().drafts[0].captures);
}
