import type { Page } from "@playwright/test";
import { getButton, openTab } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";

async function askQuestion(page: Page, question: string) {
	await page.getByRole("searchbox", { name: "Type a question" }).fill(question);
	await getButton(page, "Ask").click();
}

test.beforeEach(async ({ page }) => {
	await loadSampleDocuments(page, ["textbook"]);
	await openTab(page, "Tools");
	await getButton(page, /Q&A|Ask this document/).click();
	await getButton(page, /Giáo trình/).click();
	await getButton(page, "Ask").waitFor();
});

test("a question without diacritics finds its passage and page", async ({ page }) => {
	await captureScreen(page, "questions-empty");
	await askQuestion(page, "Gia can bang la gi?");
	await expect(getButton(page, /^Page \d/).first()).toContainText(/Page 2.*được gọi là giá cân bằng/s);
	await captureScreen(page, "questions-answers");
});

test("tapping a passage opens its page", async ({ page }) => {
	await askQuestion(page, "Vì sao được mùa mất giá?");
	await getButton(page, /^Page \d/)
		.first()
		.click();
	await expect(getButton(page, "Read page 2 full screen")).toBeInViewport({ ratio: 0.9 });
	await captureScreen(page, "document-markedPassage");
});

test("a question that shares only function words has no passage", async ({ page }) => {
	await askQuestion(page, "Con mèo của tôi ở đâu?");
	await expect(page.getByText("No matching passage")).toBeVisible();
	await captureScreen(page, "questions-noMatch");
});
