import { PDFDocument } from "@cantoo/pdf-lib";
import { readPdfTexts } from "@test/inspectPdf";
import { editTestPdf } from "@test/pdfDocuments";
import { getButton } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { expect, test } from "./support/test";
import {
	createImagePdf,
	createLabeledPdf,
	openTool,
	openToolWithPdf,
	openToolWithSample,
	readDocumentTitles,
	runTool,
} from "./support/tools";

test("Watermark writes Vietnamese text on every page", async ({ page }) => {
	await openToolWithSample(page, "Watermark", "contract");
	await page.getByRole("textbox", { name: "Text" }).fill("TUYỆT MẬT");
	await captureScreen(page, "tool-watermark");
	const texts = await readPdfTexts(await runTool(page, "Add watermark"));
	await captureScreen(page, "tool-result-watermark");
	expect(texts).toEqual(Array(2).fill(expect.stringContaining("TUYỆT MẬT")));
});

test("Numbers can skip a cover page", async ({ page }) => {
	await openToolWithPdf(page, "Numbers", await createLabeledPdf(["Cover", "One", "Two"]));
	await getButton(page, /^Format/).click();
	await page.getByRole("radio", { name: "Page 1 of 3" }).click();
	await captureScreen(page, "tool-numbers");
	await page.getByRole("textbox", { name: "Start on page" }).fill("2");
	expect(await readPdfTexts(await runTool(page, "Add page numbers"))).toEqual([
		"Cover",
		"One\nPage 1 of 2",
		"Two\nPage 2 of 2",
	]);
});

test("Flatten turns a filled field into page text", async ({ page }) => {
	const formBytes = await createLabeledPdf(["Form"], (pdf) => {
		const field = pdf.getForm().createTextField("name");
		field.setText("Lan Anh");
		field.addToPage(pdf.getPage(0), { x: 60, y: 560 });
	});
	await openToolWithPdf(page, "Flatten", formBytes);
	await page.getByText("Form fields").waitFor();
	await captureScreen(page, "tool-flatten");
	const bytes = await runTool(page, "Flatten document");
	expect((await PDFDocument.load(bytes)).getForm().getFields()).toEqual([]);
	expect(await readPdfTexts(bytes)).toEqual(["Form\nLan Anh"]);
});

test("Password protects a copy that Unlock opens again", async ({ page }) => {
	await openToolWithPdf(page, "Password", await createLabeledPdf(["Secret"]));
	await page.getByLabel("New password").fill("mật khẩu");
	await page.getByLabel("Repeat the password").fill("mat khau");
	await expect(page.getByRole("alert")).toHaveText("The passwords do not match.");
	await captureScreen(page, "tool-password-mismatch");
	await page.getByLabel("Repeat the password").fill("mật khẩu");
	await expect(readPdfTexts(await runTool(page, "Set a password"))).rejects.toMatchObject({
		code: "pdfPasswordRequired",
	});
	await captureScreen(page, "tool-result-protected");

	await getButton(page, "Close").click();
	await openTool(page, "Unlock");
	await captureScreen(page, "tool-picker");
	await getButton(page, /^Report \(protected\)/).click();
	await page.getByLabel("Password", { exact: true }).fill("mật khẩu");
	await getButton(page, "Open").click();
	await getButton(page, "Remove password").waitFor();
	await captureScreen(page, "tool-unlock");
	expect(await readPdfTexts(await runTool(page, "Remove password"))).toEqual(["Secret"]);
});

test("the unprotected original can be deleted from the result", async ({ page }) => {
	await openToolWithPdf(page, "Password", await createLabeledPdf(["Secret"]));
	for (const label of ["New password", "Repeat the password"]) await page.getByLabel(label).fill("1234");
	await getButton(page, "Set a password").click();
	await getButton(page, /^Delete the original/).click();
	await getButton(page.getByRole("dialog"), "Delete").click();
	await expect(getButton(page, /^Delete the original/)).toBeHidden();
	expect(await readDocumentTitles(page)).toEqual(["Report (protected)"]);
});

test("Metadata shows the author and removes it", async ({ page }) => {
	await openToolWithPdf(page, "Metadata", await createLabeledPdf(["One"], (pdf) => pdf.setAuthor("Phòng Kế toán")));
	await expect(page.getByText("Phòng Kế toán")).toBeVisible();
	await captureScreen(page, "tool-metadata");
	expect((await PDFDocument.load(await runTool(page, "Remove metadata"))).getAuthor()).toBeUndefined();
});

test("Compress reports how much smaller a scan became", async ({ page }) => {
	const sourceBytes = await createImagePdf("dev/public/pages/contract-1.jpg");
	await openToolWithPdf(page, "Compress", sourceBytes);
	await page.getByRole("radio", { name: "Low quality" }).click();
	await expect(page.locator('img[src^="data:image/png"]')).toHaveCount(2);
	await captureScreen(page, "tool-compress");
	const bytes = await runTool(page, "Compress PDF");
	await captureScreen(page, "tool-result-compressed");
	await expect(page.getByText(`${Math.floor(100 - (100 * bytes.length) / sourceBytes.length)}% smaller`)).toBeVisible();
});

test("Make searchable adds the text of a scanned page", async ({ page }) => {
	await openToolWithPdf(page, "Make searchable", await createImagePdf("dev/public/pages/business-card.jpg"));
	await page.getByText("Replace existing text").waitFor();
	await captureScreen(page, "tool-searchable");
	expect(await readPdfTexts(await runTool(page, "Make searchable"))).toEqual([expect.stringMatching(/Thu Hà/i)]);
});

test("cancelling a tool returns to its options and adds no document", async ({ page }) => {
	await openToolWithSample(page, "Make searchable", "textbook");
	await page.getByRole("switch", { name: "Replace existing text" }).click();
	await getButton(page, "Make searchable").click();
	await page.getByText("Page 1 of 3").waitFor();
	await getButton(page, "Cancel").click();
	await expect(page.getByRole("dialog")).toBeHidden({ timeout: 120_000 });
	await expect(getButton(page, "Make searchable")).toBeVisible();
	expect(await readDocumentTitles(page)).toEqual(["Giáo trình Kinh tế học"]);
});

test("Compress saves no copy of a file that cannot get smaller", async ({ page }) => {
	await openToolWithPdf(page, "Compress", await editTestPdf(await createLabeledPdf(["One"])));
	await getButton(page, "Compress PDF").click();
	await expect(page.getByText("Already compact")).toBeVisible();
	await captureScreen(page, "tool-compress-not-smaller");
	expect(await readDocumentTitles(page)).toEqual(["Report"]);
});
