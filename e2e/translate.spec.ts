import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import type { Language } from "../src/domain/translation/languages";
import { getButton, openTab, receiveSharedFile, setDeviceControls } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";
import { createLabeledPdf, openToolWithPdf, openToolWithSample } from "./support/tools";

/** Starting the engine and loading a real model take longer than the default timeout. */
const ENGINE_TIMEOUT = { timeout: 180_000 };

function downloadModels(page: Page, languages: Language[]) {
	return page.evaluate(
		(names) => window.previewApi.instance.services.translationModels.downloadModels(names),
		languages,
	);
}

async function chooseTarget(page: Page, languageName: string) {
	await getButton(page, /^Translate to/).click();
	await captureScreen(page, "translate-languages");
	await page.getByRole("radio", { name: languageName }).click();
}

test("offline, translating prompts for the missing model, and succeeds once both models are ready", async ({
	page,
}) => {
	await setDeviceControls(page, { isOffline: true });
	await openToolWithSample(page, "Translate", "contract");
	await expect(getButton(page, "Translate from Vietnamese, Not downloaded")).toBeVisible();
	await captureScreen(page, "translate-untranslated");
	await getButton(page, "Translate").click();
	await expect(page.getByText("Connect to download the model once")).toBeVisible();
	await captureScreen(page, "translate-offline");

	await getButton(page, "Close").click();
	await setDeviceControls(page, { isOffline: false });
	await downloadModels(page, ["vi", "en"]);
	await setDeviceControls(page, { isOffline: true });
	await page.route("**/models/**", (route) => route.abort());
	await getButton(page, "Translate").click();
	await expect(page.getByText("SERVICE CONTRACT")).toBeVisible(ENGINE_TIMEOUT);
	await expect(getButton(page, "Save translation")).toBeVisible();
	await captureScreen(page, "translate-done");
});

test("an imported English PDF is translated to Spanish offline and saved as text", async ({ page }) => {
	await openTab(page, "Settings");
	await getButton(page, /^Download a language/).click();
	await captureScreen(page, "settings-add-language");
	await getButton(page, /^Spanish/).click();
	await expect(getButton(page, "Delete Spanish")).toBeVisible(ENGINE_TIMEOUT);
	await setDeviceControls(page, { isOffline: true });

	const pdfBytes = await createLabeledPdf([], (pdf) =>
		pdf.addPage().drawText("Please sign the contract.", { x: 60, y: 700, size: 12 }),
	);
	await openToolWithPdf(page, "Translate", pdfBytes);
	await chooseTarget(page, "Spanish");
	await page.route("**/models/**", (route) => route.abort());
	await getButton(page, "Translate").click();
	await getButton(page, "Save translation").click(ENGINE_TIMEOUT);
	await captureScreen(page, "translate-save");
	const file = await receiveSharedFile(getButton(page, /^Save as text/));
	expect(readFileSync(file.path, "utf8")).toBe("Por favor, firme el contrato.\n");
});

test("one prompt downloads a pair, and its translation is saved as a PDF", async ({ page }) => {
	await openToolWithSample(page, "Translate", "contract");
	await chooseTarget(page, "Japanese");
	await getButton(page, "Translate").click();
	await setDeviceControls(page, { isStoragePaused: true });
	await getButton(page, /^Download \d/).click();
	await expect(getButton(page, "Cancel download")).toBeVisible();
	await captureScreen(page, "translate-downloading");
	await setDeviceControls(page, { isStoragePaused: false, isOffline: true });
	await expect(getButton(page, "Try again")).toBeVisible(ENGINE_TIMEOUT);
	await captureScreen(page, "translate-download-failed");
	await setDeviceControls(page, { isOffline: false });
	await getButton(page, "Try again").click();

	await expect(page.getByText("業務委託契約書")).toBeVisible(ENGINE_TIMEOUT);
	await getButton(page, "Save translation").click();
	await getButton(page, /^Save as PDF/).click();
	await expect(page.getByText("Translation saved")).toBeVisible(ENGINE_TIMEOUT);
	await captureScreen(page, "translate-saved");
});

test("a cancelled translation resumes from the last finished page", async ({ page }) => {
	await downloadModels(page, ["vi"]);
	await openToolWithSample(page, "Translate", "textbook");
	await page.evaluate(() => {
		const { controls, instance } = window.previewApi;
		const unsubscribe = instance.services.jobs.store.subscribe((states) => {
			if (!Object.values(states).some((job) => job?.status === "running" && job.progress?.completedCount === 1)) return;
			controls.setState({ isStoragePaused: true });
			unsubscribe();
		});
	});
	await getButton(page, "Translate").click();
	await expect(page.getByText("Translating page 2 of 3")).toBeVisible(ENGINE_TIMEOUT);
	await expect(page.getByText("2.1. The law of demand")).toBeVisible();
	await captureScreen(page, "translate-running");
	await getButton(page, "Cancel").click();
	await setDeviceControls(page, { isStoragePaused: false });
	await expect(getButton(page, /^Resume from page [23]$/)).toBeVisible();
	await captureScreen(page, "translate-paused");

	await getButton(page, /^Resume/).click();
	await expect(getButton(page, "Save translation")).toBeVisible(ENGINE_TIMEOUT);
	await getButton(page, "Copy the translation").click();
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Chapter 2.*Opportunity cost/s);
});

test("a translation starts at the page that was being read", async ({ page }) => {
	await downloadModels(page, ["vi"]);
	const [document] = await loadSampleDocuments(page, ["textbook"]);
	await page.getByText(document.title).click();
	await getButton(page, "Next page").click();
	await getButton(page, "Translate").click();
	await getButton(page, "Translate from page 2").waitFor();
	await captureScreen(page, "translate-laterPage");
	await getButton(page, "Translate from page 2").click();
	await expect(getButton(page, "Resume from page 1")).toBeVisible(ENGINE_TIMEOUT);
});

test("Settings lists a model with its size and deletes it", async ({ page }) => {
	await downloadModels(page, ["vi"]);
	await openTab(page, "Settings");
	await getButton(page, /^Download a language/).scrollIntoViewIfNeeded();
	await expect(page.getByText(/^Ready · \d+ KB$/)).toHaveCount(2);
	await captureScreen(page, "settings-languages");
	await getButton(page, "Delete Vietnamese").click();
	await getButton(page, "Delete").click();
	await expect(getButton(page, "Delete Vietnamese")).toBeHidden();
});
