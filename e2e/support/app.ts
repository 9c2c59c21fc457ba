import type { Locator, Page } from "@playwright/test";
import type { DeviceControls } from "../../dev/deviceControls";
import type { LifecycleState } from "../../src/platform/system";

export function getButton(scope: Page | Locator, name: string | RegExp) {
	return scope.getByRole("button", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
	await page.getByRole("tab", { name, exact: true }).click();
}

export async function setDeviceControls(page: Page, controls: Partial<DeviceControls>) {
	await page.evaluate((changes) => void window.previewApi.controls.setState(changes), controls);
}

export async function setLifecycleState(page: Page, state: LifecycleState) {
	await page.evaluate((newState) => window.previewApi.lifecycle.setState(newState), state);
}

/** Presses button and answers the picker that it opens with files. */
export async function pickFiles(button: Locator, files: Parameters<Locator["setInputFiles"]>[0]) {
	const fileChooser = button.page().waitForEvent("filechooser");
	await button.click();
	await (await fileChooser).setFiles(files);
}

/** Presses button and returns the file that the app shares. */
export async function receiveSharedFile(button: Locator, options?: { timeout: number }) {
	const downloadEvent = button.page().waitForEvent("download", options);
	await button.click();
	const download = await downloadEvent;
	return { name: download.suggestedFilename(), path: await download.path() };
}
