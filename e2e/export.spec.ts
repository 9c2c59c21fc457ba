import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { readZipText } from "@test/exportTestDocument";
import { createTextPdf } from "@test/importTestPdf";
import { getButton, receiveSharedFile, setDeviceControls } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { enterPassword } from "./support/documents";
import { expect, test } from "./support/test";
import { createImagePdf, openToolWithPdf, openToolWithSample } from "./support/tools";

const OCR_TIMEOUT_MS = 240_000;

function chooseFormat(page: Page, name: string) {
	return page.getByRole("radio", { name, exact: true }).click();
}

test("PDF to Word shares the selected page under the typed name", async ({ page }) => {
	await openToolWithSample(page, "PDF to Word", "contract");
	await page.getByRole("checkbox", { name: "Page 2" }).waitFor();
	await captureScreen(page, "export-form");
	await page.getByRole("textbox", { name: "File name" }).fill("Hợp đồng 01/2027");
	await page.getByRole("checkbox", { name: "Page 2" }).click();
	await captureScreen(page, "export-range");
	const { name, path } = await receiveSharedFile(getButton(page, "Share"));
	expect(name).toBe("Hợp đồng 01-2027.docx");
	expect(readZipText(readFileSync(path), "word/document.xml").match(/<w:sectPr/g)).toHaveLength(1);
});

test("PDF to PowerPoint offers OCR for a picture, and saves its text", async ({ page }) => {
	await openToolWithPdf(page, "PDF to PowerPoint", await createImagePdf("dev/public/pages/contract-1.jpg"));
	await getButton(page, "Save to files").click();
	await page.getByRole("dialog", { name: "1 page has no text yet" }).waitFor();
	await captureScreen(page, "export-recognition");
	const { path } = await receiveSharedFile(getButton(page, "Recognise text"), { timeout: OCR_TIMEOUT_MS });
	await expect(page.getByText("Saved “Report.pptx”")).toBeVisible();
	await captureScreen(page, "export-saved");
	expect(readZipText(readFileSync(path), "ppt/slides/slide1.xml")).toContain("HỢP ĐỒNG");
});

test("E-mail without an account offers the share sheet", async ({ page }) => {
	await setDeviceControls(page, { isMailAccountMissing: true });
	await openToolWithSample(page, "PDF to JPG", "textbook");
	await getButton(page, "E-mail").click();
	await page.getByRole("dialog", { name: "No mail account" }).waitFor();
	await captureScreen(page, "export-no-mail");
	expect((await receiveSharedFile(getButton(page, "Choose an app"))).name).toBe("Giáo trình Kinh tế học.zip");
});

test("an export that failed on a full disk succeeds when tried again", async ({ page }) => {
	await openToolWithSample(page, "PDF to Excel", "contract");
	await setDeviceControls(page, { isDiskFull: true });
	await getButton(page, "Share").click();
	await getButton(page, "Try again").waitFor();
	await captureScreen(page, "export-failed");
	await setDeviceControls(page, { isDiskFull: false, isStoragePaused: true });
	const sharedFile = receiveSharedFile(getButton(page, "Try again"));
	await page.getByRole("dialog", { name: "Exporting to Excel" }).waitFor();
	await captureScreen(page, "export-progress");
	await setDeviceControls(page, { isStoragePaused: false });
	expect((await sharedFile).name).toBe("Hợp đồng dịch vụ.xlsx");
});

test("a protected document's text is exported after a confirmation", async ({ page }) => {
	await openToolWithPdf(page, "PDF to Word", await createTextPdf({ password: "mật khẩu" }));
	await enterPassword(page, "mật khẩu");
	await chooseFormat(page, "PDF");
	await captureScreen(page, "export-protected");
	await chooseFormat(page, "Text");
	await getButton(page, "Share").click();
	const { path } = await receiveSharedFile(getButton(page, "Continue without password"));
	expect(readFileSync(path, "utf8")).toBe("\ufeffĐiều 1\n");
});
