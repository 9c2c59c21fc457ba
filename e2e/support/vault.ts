import type { Page } from "@playwright/test";
import type { SampleName } from "../../dev/samples/sampleDocuments";
import { SAMPLE_PIN } from "../../dev/samples/samplePin";
import { getButton, openTab } from "./app";
import { loadSampleDocuments } from "./samples";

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

export async function openVaultWithSamples(page: Page, names: SampleName[]) {
	const documents = await loadSampleDocuments(page, names);
	await openSampleVault(page);
	await page.evaluate(
		(documentIds) => window.previewApi.instance.vault.setPendingMove({ target: "vault", documentIds }),
		documents.map(({ id }) => id),
	);
	await getButton(page, /^Move \d documents?$/).click();
	await page.getByText("Moved to the vault").waitFor();
}
