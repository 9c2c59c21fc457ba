import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";
import { getPixelColor, readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { createIndexes } from "@/lib/math";
import { getButton, pickFiles } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { importFiles } from "./support/documents";
import {
	createDefaultStyleDocx,
	createLinkedPicturePptx,
	createNarrowXlsx,
	createParagraphDocx,
	createPickedFile,
	createPptx,
	createReportDocx,
	createWideXlsx,
} from "./support/officeFiles";
import { expect, test } from "./support/test";
import { openTool, runTool, shareToolResult } from "./support/tools";

async function convertFile(page: Page, toolLabel: string, name: string, bytes: Uint8Array) {
	await openTool(page, toolLabel);
	await getButton(page, "Choose files").waitFor();
	await captureScreen(page, `tool-${name.split(".")[1]}-to-pdf`);
	await pickFiles(getButton(page, "Choose files"), createPickedFile(name, bytes));
	return shareToolResult(page);
}

async function readPageSizes(bytes: Uint8Array) {
	const pages = (await PDFDocument.load(bytes)).getPages();
	// Chromium rounds a page size to its own units.
	return pages.map((page) => `${(page.getWidth() / 72).toFixed(1)} x ${(page.getHeight() / 72).toFixed(1)} in`);
}

test("Word to PDF keeps sections, lists, footnotes, table headers and page numbers", async ({ page }) => {
	const pdfBytes = await convertFile(page, "Word to PDF", "Báo cáo.docx", await createReportDocx());
	expect(await readPageSizes(pdfBytes)).toEqual(["8.3 x 11.7 in", "11.7 x 8.3 in", "11.7 x 8.3 in"]);
	const texts = await readPdfTexts(pdfBytes);
	expect(texts[0]).toContain("Điều IV. Doanh thu\n• Miền Bắc\nĐiều V. Chi phí");
	expect(texts[0]).toMatch(/Chi phí.*Số liệu tạm tính.*Trang 1\/3/s);
	expect(texts[2]).toMatch(/Tên hàng.*Hàng 50.*Trang 3\/3/s);
});

test("a paragraph that spans pages keeps every word", async ({ page }) => {
	const words = createIndexes(1500).map((index) => `chữ${index}`);
	const pdfBytes = await convertFile(page, "Word to PDF", "Dài.docx", await createParagraphDocx(words.join(" ")));
	expect((await readPdfTexts(pdfBytes)).join(" ").split(/\s+/)).toEqual(words);
});

test("a paragraph without a style has the font of the default style", async ({ page }) => {
	const pdfBytes = await convertFile(page, "Word to PDF", "Chữ.docx", await createDefaultStyleDocx("i ".repeat(40)));
	// A line of 451 points holds 57 characters of 13-point monospace.
	expect((await readPdfTexts(pdfBytes))[0].split("\n")[0]).toHaveLength(57);
});

test("a narrow column does not break a tax code or a date", async ({ page }) => {
	const texts = ["0101234567", "09/01/2027", "Có"];
	const pdfBytes = await convertFile(page, "Excel to PDF", "Hẹp.xlsx", await createNarrowXlsx(texts));
	expect((await readPdfTexts(pdfBytes))[0].split(/\s+/)).toEqual(texts);
});

test("Excel to PDF fits a wide sheet to one page and names what it left out", async ({ page }) => {
	const pdfBytes = await convertFile(page, "Excel to PDF", "Doanh thu.xlsx", await createWideXlsx());
	expect(await readPdfTexts(pdfBytes)).toEqual([expect.stringMatching(/Doanh thu năm.*Tháng 12.*15,000,000 ₫/s)]);
	await expect(page.getByText("Not converted: formulas without a saved result.")).toBeVisible();
	await captureScreen(page, "tool-result-omissions");
});

test("PowerPoint to PDF makes one page per visible slide, with its chart", async ({ page }) => {
	const pdfBytes = await convertFile(page, "PowerPoint to PDF", "Kế hoạch.pptx", await createPptx());
	expect(await readPageSizes(pdfBytes)).toEqual(["10.0 x 5.6 in", "10.0 x 5.6 in"]);
	const chartPage = await renderPdfPage(pdfBytes, 1);
	expect(getPixelColor(chartPage, chartPage.width / 2, chartPage.height / 2).slice(0, 3)).toEqual([255, 0, 0]);
});

test("the Library imports a presentation without loading its linked picture", async ({ page, baseURL }) => {
	const url = `${baseURL}/linked-picture.png`;
	const requestTexts: string[] = [];
	page.on("request", (request) => requestTexts.push(`${request.url()} ${request.postData()}`));
	await importFiles(page, [createPickedFile("Liên kết.pptx", await createLinkedPicturePptx(url))]);
	await expect(page.getByRole("alert")).toHaveText("Not converted: pictures stored outside the file.");
	expect(requestTexts.filter((text) => text.includes(url))).toEqual([]);
});

test("markup in a file's text and font names reaches the printer as text", async ({ page }) => {
	const markup = "</style><script>1</script>";
	const printRequest = page.waitForRequest("**/print", { timeout: 0 });
	await importFiles(page, [createPickedFile("Mã.docx", await createParagraphDocx(markup, markup))]);
	const { html } = (await printRequest).postDataJSON();
	expect(html).toContain("&lt;script&gt;");
	expect(html).not.toContain("<script");
});

test("each file that cannot be converted is listed with its cause", async ({ page }) => {
	await openTool(page, "Word to PDF");
	await pickFiles(getButton(page, "Choose files"), [
		createPickedFile("Cũ.doc", Buffer.from("d0cf11e0a1b11ae1", "hex")),
		createPickedFile("Tải dở.docx", (await createReportDocx()).subarray(0, 2000)),
		createPickedFile("Trang web.docx", "<!doctype html><p>Sign in</p>"),
	]);
	await expect(page.getByRole("dialog")).toContainText(
		/Cũ\.doc.*old Office format.*Tải dở.*damaged.*Trang web.*not a \.docx/,
	);
	await captureScreen(page, "tool-office-refused");
});

test("JPG to PDF makes searchable pages in the chosen order", async ({ page }) => {
	await openTool(page, "JPG to PDF");
	await getButton(page, "Choose photos").waitFor();
	await captureScreen(page, "tool-photos-empty");
	const photos = ["letter", "business-card", "table"].map((name) => `dev/public/pages/${name}.jpg`);
	await pickFiles(getButton(page, "Choose photos"), photos);
	await getButton(page, "Convert 3 photos").waitFor();
	await expect(page.getByRole("dialog")).toBeHidden();
	await captureScreen(page, "tool-photos");
	await getButton(page, "Remove page 3").click();
	await getButton(page, /^Move Page 2 earlier/i).click();
	const texts = await readPdfTexts(await runTool(page, "Convert 2 photos"));
	expect(texts).toEqual([expect.stringContaining("@"), expect.stringContaining("Dear")]);
});
