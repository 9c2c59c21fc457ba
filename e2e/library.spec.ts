import type { Page } from "@playwright/test";
import { getDocumentDirectory } from "@/services/documents/documentFiles";
import { getMetadataPath } from "@/services/storage/metadataFiles";
import { getButton, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";

function getRows(page: Page) {
	return page.getByRole("button", { name: /\d pages? ·/ });
}

test("a fresh install shows No documents yet and a Scan button", async ({ page }) => {
	await expect(page.getByText("No documents yet")).toBeVisible();
	await captureScreen(page, "library-empty");
	await getButton(page, "Scan").click();
	await expect(page.getByRole("tab", { name: "Scan", selected: true })).toBeVisible();
});

test("the add sheet opens Scan", async ({ page }) => {
	await getButton(page, "Add a document").click();
	await captureScreen(page, "library-addSheet");
	await getButton(page.getByRole("dialog"), /^Scan/).click();
	await expect(page.getByRole("tab", { name: "Scan", selected: true })).toBeVisible();
});

test("the sort order survives a restart", async ({ page }) => {
	await loadSampleDocuments(page);
	await expect(getRows(page).first()).toContainText("Hóa đơn Sao Mai");
	await captureScreen(page, "library-default");
	await getButton(page, "Sort").click();
	await captureScreen(page, "library-sortSheet");
	await page.getByRole("radio", { name: "Title, A to Z" }).click();
	await page.reload();
	await expect(getRows(page).first()).toContainText("Bảng chi phí quý 4");
});

test("a search without diacritics shows the original spelling and opens the matching page", async ({ page }) => {
	await loadSampleDocuments(page, ["contract", "textbook"]);
	await page.getByRole("searchbox").fill("gia tri");
	await expect(page.getByText("2 results")).toBeVisible();
	await captureScreen(page, "library-search");
	await page.getByRole("searchbox").fill("tranh chap");
	await expect(getRows(page)).toHaveCount(1);
	await page.getByText("Tranh chấp", { exact: true }).click();
	await expect(getButton(page, "Page 2 of 2")).toBeVisible();
	await captureScreen(page, "document-searchResult");
});

test("a search without results can be cleared", async ({ page }) => {
	await loadSampleDocuments(page, ["contract"]);
	await page.getByRole("searchbox").fill("xyz");
	await expect(page.getByText("No results")).toBeVisible();
	await captureScreen(page, "library-noResults");
	await getButton(page, "Clear search").click();
	await expect(getRows(page)).toHaveCount(1);
});

test("a renamed document is shared under its new title", async ({ page }) => {
	await loadSampleDocuments(page, ["contract"]);
	await getRows(page).click({ delay: 900 });
	await captureScreen(page, "library-menu");
	await getButton(page, "Rename").click();
	await page.getByRole("textbox", { name: "Title" }).fill("Phụ lục fax 7");
	await captureScreen(page, "library-rename");
	await getButton(page, "Save").click();
	await getButton(page, "More for Phụ lục fax 7").click();
	expect((await receiveSharedFile(getButton(page, "Share"))).name).toBe("Phụ lục fax 7.pdf");
});

test("a document is deleted after confirmation", async ({ page }) => {
	await loadSampleDocuments(page, ["contract"]);
	await getButton(page, /^More for/).click();
	await getButton(page, "Delete").click();
	await captureScreen(page, "library-deleteConfirmation");
	await getButton(page.getByRole("dialog", { name: "Delete this document?" }), "Delete").click();
	await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a document with damaged metadata is reported", async ({ page }) => {
	const [damaged] = await loadSampleDocuments(page, ["invoice", "contract"]);
	const path = getMetadataPath(getDocumentDirectory(damaged.id), damaged.revision + 1);
	await page.evaluate(
		(metadataPath) => window.previewApi.instance.services.platform.files.writeText(metadataPath, "{"),
		path,
	);
	await page.reload();
	await expect(page.getByText("1 document could not be read")).toBeVisible();
	await captureScreen(page, "library-unreadable");
});

test("a new search returns a scrolled list to its first row", async ({ page }) => {
	await loadSampleDocuments(page, ["contract"]);
	await page.evaluate(() => {
		const { store } = window.previewApi.instance.services.documents;
		const [document] = store.getState().documents;
		store.setState({ documents: Array.from({ length: 300 }, () => ({ ...document, id: crypto.randomUUID() })) });
	});
	await getRows(page).first().hover();
	await page.mouse.wheel(0, 20_000);
	await expect(page.getByRole("heading", { name: /20\d\d/ })).not.toBeInViewport();
	await page.getByRole("searchbox").fill("t");
	await expect(page.getByText("300 results")).toBeInViewport();
});
