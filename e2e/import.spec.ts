import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";
import { createNumberedTexts } from "../test/importTestPdf";
import { getButton, pickFiles, setDeviceControls, setLifecycleState } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { createPdfFile, createTextPdfFile, enterPassword, importFiles, listDocuments } from "./support/documents";
import { expect, test } from "./support/test";

const OCR_TIMEOUT_MS = 120_000;

async function importScannedPdf(page: Page) {
	const pdf = await PDFDocument.create();
	const image = await pdf.embedJpg(new Uint8Array(readFileSync("dev/public/pages/letter.jpg")));
	pdf.addPage([595, 842]).drawImage(image, { width: 595, height: 842 });
	await importFiles(page, [createPdfFile("Bản quét.pdf", await pdf.save())]);
	await getRenderedPage(page, 1).waitFor();
}

function getRenderedPage(page: Page, pageNumber: number) {
	return page.getByLabel(new RegExp(`^Read page ${pageNumber}\\b`)).locator('img[src^="data:image/jpeg"]');
}

test("an imported PDF opens with its pages and its text", async ({ page }) => {
	const file = await createTextPdfFile("Hợp đồng thuê nhà.pdf", {
		pageTexts: ["Điều 1. Giá thuê", "Điều 2. Thời hạn"],
	});
	await pickFiles(getButton(page, "Import a file"), [file]);
	await expect(getRenderedPage(page, 1)).toBeVisible();
	await captureScreen(page, "document-imported");
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText("Điều 2. Thời hạn")).toBeVisible();
});

test("files that fail are named with their causes and the others are imported", async ({ page }) => {
	await importFiles(page, [
		createPdfFile("Tải dở.pdf", "%PDF-1.7\n1 0 obj"),
		await createTextPdfFile("Báo giá.pdf"),
		createPdfFile("Trang web.pdf", "<html></html>"),
		await createTextPdfFile("Biên bản.pdf"),
	]);
	const report = page.getByRole("dialog", { name: "2 files were not imported" });
	await expect(report).toContainText(/Tải dở\.pdfThis PDF is damaged.*Trang web\.pdfThis file is not a PDF/);
	await captureScreen(page, "import-report");
	await getButton(report, "Continue").click();
	await expect(page.getByText("2 documents imported")).toBeVisible();
});

test("a protected PDF is imported after a wrong password and then the correct one", async ({ page }) => {
	await importFiles(page, [await createTextPdfFile("Sao kê tháng 12.pdf", { password: "mật khẩu" })]);
	await enterPassword(page, "sai");
	await expect(page.getByRole("alert")).toHaveText("That password is not correct. Please try again.");
	await captureScreen(page, "import-password");
	await enterPassword(page, "mật khẩu");
	await expect(getRenderedPage(page, 1)).toBeVisible();
});

test("a closed protected document asks for its password again after the app was in the background", async ({
	page,
}) => {
	await importFiles(page, [await createTextPdfFile("Sao kê tháng 12.pdf", { password: "mật khẩu" })]);
	await enterPassword(page, "mật khẩu");
	await getButton(page, "Back").click();
	await captureScreen(page, "library-protected");
	await setLifecycleState(page, "background");
	await setLifecycleState(page, "active");
	await getButton(page, /^Sao kê tháng 12/).click();
	await expect(page.getByText("Enter the password")).toBeVisible();
	await captureScreen(page, "document-locked");
	await enterPassword(page, "mật khẩu");
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText("Điều 1")).toBeVisible();
});

test("a PDF of 230 pages is imported in two parts", async ({ page }) => {
	await importFiles(page, [await createTextPdfFile("Giáo trình.pdf", { pageTexts: createNumberedTexts(230) })]);
	await getButton(page, "Import 2 parts").waitFor();
	await captureScreen(page, "import-parts");
	await getButton(page, "Import 2 parts").click();
	await expect(getButton(page, /^Giáo trình \(1–200\)/)).toContainText("200 pages");
	await expect(getButton(page, /^Giáo trình \(201–230\)/)).toContainText("30 pages");
});

test("photos open in Review, even one that is named as a PDF", async ({ page }) => {
	const buffer = readFileSync("dev/public/photos/notice.jpg");
	await importFiles(page, [
		{ name: "Thông báo.jpg", mimeType: "image/jpeg", buffer },
		createPdfFile("Ảnh.pdf", buffer),
	]);
	await expect(getButton(page, "Save 2 pages")).toBeVisible();
});

test("an imported scan offers text recognition wherever its text is needed", async ({ page }) => {
	await importScannedPdf(page);
	await expect(getButton(page, "Recognise text")).toBeVisible();
	await captureScreen(page, "document-unrecognized");
	await getButton(page, "Find in text").click();
	await page.getByRole("searchbox", { name: "Find in text" }).fill("lam giang");
	await expect(getButton(page, /^Recognise text/)).toContainText("Scanned pages have no text to search yet.");
	await captureScreen(page, "document-findUnrecognized");
});

test("a Library search finds an imported scan after recognizing it", async ({ page }) => {
	await importScannedPdf(page);
	await getButton(page, "Back").click();
	await page.getByRole("searchbox").fill("lam giang");
	await getButton(page, /1 scanned PDF has no text/).waitFor();
	await captureScreen(page, "library-unrecognized");
	await getButton(page, /^Recognise text/).click();
	await expect(page.getByText("1 result")).toBeVisible({ timeout: OCR_TIMEOUT_MS });
});

test("a cancelled import adds no document", async ({ page }) => {
	await setDeviceControls(page, { isStoragePaused: true });
	await importFiles(page, [await createTextPdfFile("Báo giá.pdf")]);
	const progressSheet = page.getByRole("dialog", { name: "Importing “Báo giá.pdf”" });
	await progressSheet.waitFor();
	await captureScreen(page, "import-progress");
	await getButton(progressSheet, "Cancel").click();
	await setDeviceControls(page, { isStoragePaused: false });
	await expect(progressSheet).toBeHidden();
	expect(await listDocuments(page)).toEqual([]);
});
