import type { Page } from "@playwright/test";
import { SAMPLE_PIN } from "../../dev/samples/samplePin";
import { getButton, openTab } from "./app";

/** Types pin once the keypad is empty. */
export async function enterPin(page: Page, pin: string) {
	await page.getByRole("img", { name: "0 of 6 digits entered" }).waitFor();
	for (const digit of pin) await getButton(page, digit).click();
}

export async function unlockVault(page: Page, pin = SAMPLE_PIN) {
	await enterPin(page, pin);
	await page.getByText("Vault is locked").waitFor({ state: "detached" });
}

export async function createSampleVault(page: Page) {
	await page.evaluate(() => window.previewApi.createSampleVault());
}

export async function openSampleVault(page: Page) {
	await createSampleVault(page);
	await openTab(page, "Vault");
	await unlockVault(page);
}
