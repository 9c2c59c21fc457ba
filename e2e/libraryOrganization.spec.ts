import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { unzipSync } from "fflate";
import { getButton, openTab, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { createTextPdfFile, listDocuments } from "./support/documents";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";

async function pressSheetButton(page: Page, name: string | RegExp) {
	await getButton(page.getByRole("dialog"), name).click();
}

async function selectDocuments(page: Page, firstTitle: string, secondTitle: string) {
	await getButton(page, new RegExp(`for ${firstTitle}`)).click();
	await pressSheetButton(page, "Select");
	await page.getByRole("checkbox", { name: secondTitle }).click();
}

async function shareWithApp(page: Page, files: Parameters<Page["setInputFiles"]>[1]) {
	const fileChooser = page.waitForEvent("filechooser");
	await page.evaluate(() => void window.previewApi.shareFilesWithApp());
	await (await fileChooser).setFiles(files);
}

test("a folder filters the list, and deleting it keeps its documents", async ({ page }) => {
	await loadSampleDocuments(page, ["invoice", "invoice-2", "contract", "letter"]);
	await getButton(page, "New folder").click();
	await pressSheetButton(page, "Save");
	await expect(page.getByText("This cannot be empty.")).toBeVisible();
	await page.getByLabel("Folder name").fill("Thuế");
	await page.getByRole("radio", { name: "Green" }).click();
	await captureScreen(page, "library-newFolder");
	await pressSheetButton(page, "Save");
	await page.getByRole("radio", { name: "Thuế" }).click();
	await captureScreen(page, "library-emptyFolder");
	await getButton(page, "Select documents").click();
	await page.getByRole("checkbox", { name: "Sao Mai" }).click();
	await page.getByRole("checkbox", { name: "Tre Xanh" }).click();
	await captureScreen(page, "library-selection");
	await getButton(page, "Move").click();
	await captureScreen(page, "library-moveToFolder");
	await page.getByRole("dialog").getByRole("radio", { name: "Thuế" }).click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await page.getByRole("radio", { name: "Thuế" }).click();
	await expect(getButton(page, /\d pages? ·/)).toHaveCount(2);

	await getButton(page, "Edit folders").click();
	await captureScreen(page, "library-folders");
	await pressSheetButton(page, /^Thuế/);
	await captureScreen(page, "library-editFolder");
	await pressSheetButton(page, "Delete folder");
	await pressSheetButton(page, "Delete");
	await expect(page.getByRole("radio", { name: "All 4", checked: true })).toBeVisible();
});

test("a pinned document is listed first after a restart", async ({ page }) => {
	await loadSampleDocuments(page, ["invoice", "contract", "letter"]);
	await getButton(page, /for Letter/).click();
	await pressSheetButton(page, "Move to folder");
	await page.getByLabel("Folder name").fill("Khách hàng");
	await pressSheetButton(page, "Save");
	await getButton(page, /for Letter/).click();
	await captureScreen(page, "library-rowActions");
	await pressSheetButton(page, "Pin to top");
	await expect(page.getByRole("heading", { name: "Pinned" })).toBeVisible();
	await page.reload();
	await expect(getButton(page, /\d pages? ·/).first()).toContainText("Letter from Lam Giang");
	await captureScreen(page, "library-pinned");
});

test("selected documents are shared as a zip file", async ({ page }) => {
	await loadSampleDocuments(page, ["contract", "letter"]);
	await selectDocuments(page, "Letter", "Hợp đồng");
	const archive = await receiveSharedFile(getButton(page.getByRole("toolbar"), "Share"));
	expect(Object.keys(unzipSync(readFileSync(archive.path)))).toEqual([
		"1 - Letter from Lam Giang.pdf",
		"2 - Hợp đồng dịch vụ.pdf",
	]);
});

test("selected documents are merged in the order of selection", async ({ page }) => {
	await loadSampleDocuments(page, ["contract", "letter"]);
	await selectDocuments(page, "Letter", "Hợp đồng");
	await getButton(page, "Merge").click();
	await getButton(page, /^Merge 2/).click();
	await expect
		.poll(async () => (await listDocuments(page))[0])
		.toMatchObject({ pageCount: 3, title: expect.stringContaining("Letter") });
});

test("only the selected documents are deleted", async ({ page }) => {
	await loadSampleDocuments(page, ["invoice", "contract", "letter"]);
	await selectDocuments(page, "Letter", "Hợp đồng");
	await getButton(page.getByRole("toolbar"), "Delete").click();
	await captureScreen(page, "library-deleteSelection");
	await pressSheetButton(page, "Delete");
	await expect.poll(() => listDocuments(page)).toMatchObject([{ title: "Hóa đơn Sao Mai" }]);
});

test("files from another app open above the current screen", async ({ page }) => {
	await openTab(page, "Settings");
	for (const title of ["Báo giá", "Phụ lục"]) {
		await shareWithApp(page, await createTextPdfFile(`${title}.pdf`));
		await expect(page.getByRole("heading", { name: title, exact: true })).toBeVisible();
	}
	await shareWithApp(page, "dev/public/photos/letter.jpg");
	await expect(getButton(page, /^Save 1 page/)).toBeVisible();
});
