import type { Page } from "@playwright/test";
import type { SampleName } from "../dev/samples/sampleDocuments";
import { getButton, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";
import { createLinePath, moveFingers } from "./support/touch";
import { openVaultWithSamples } from "./support/vault";

const OCR_TIMEOUT_MS = 120_000;
const TOUCH_Y = 400;
const TOUCH_STEP_COUNT = 10;

async function openSample(page: Page, name: SampleName) {
	const [document] = await loadSampleDocuments(page, [name]);
	await page.getByText(document.title).click();
	await getButton(page, "Read page 1 full screen").waitFor();
	return document;
}

/** Moves one finger per entry of xRanges horizontally. */
async function dragFingers(page: Page, xRanges: [startX: number, endX: number][]) {
	const paths = xRanges.map(([startX, endX]) =>
		createLinePath({ x: startX, y: TOUCH_Y }, { x: endX, y: TOUCH_Y }, TOUCH_STEP_COUNT),
	);
	await moveFingers(page, ...paths);
}

function readClipboard(page: Page) {
	return page.evaluate(() => navigator.clipboard.readText());
}

test("a swipe shows the next page", async ({ page }) => {
	await openSample(page, "contract");
	await captureScreen(page, "document-pages");
	await dragFingers(page, [[320, 80]]);
	await expect(getButton(page, "Page 2 of 2")).toBeVisible();
});

test("the page counter jumps to a typed page", async ({ page }) => {
	await openSample(page, "textbook");
	await getButton(page, "Page 1 of 3").click();
	await page.getByRole("textbox", { name: "Page number" }).fill("3");
	await captureScreen(page, "document-goToPage");
	await getButton(page, "Go to page").click();
	await expect(getButton(page, "Read page 3 full screen")).toBeInViewport({ ratio: 1 });
});

test("Share sends the PDF", async ({ page }) => {
	await openSample(page, "business-card");
	await captureScreen(page, "document-card");
	expect((await receiveSharedFile(getButton(page, "Share"))).name).toBe("Danh thiếp Trần Thu Hà.pdf");
});

test("Copy text copies every page", async ({ page }) => {
	await openSample(page, "contract");
	await page.getByRole("radio", { name: "Text" }).click();
	await captureScreen(page, "document-text");
	await getButton(page, "More").click();
	await getButton(page, "Copy text").click();
	await expect.poll(() => readClipboard(page)).toMatch(/Nội dung công việc.*Điều khoản chung/s);
});

test("a table is shown as a grid and copied with tabs", async ({ page }) => {
	await openSample(page, "table");
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByRole("cell", { name: "Quảng cáo" })).toBeVisible();
	await captureScreen(page, "document-table");
	await getButton(page, "Copy table").click();
	await expect.poll(() => readClipboard(page)).toContain("\nQuảng cáo\t9.000.000\t12.500.000\t15.000.000\n");
});

test("find turns to the page of the next match", async ({ page }) => {
	await openSample(page, "contract");
	await getButton(page, "Find in text").click();
	await page.getByRole("searchbox", { name: "Find in text" }).fill("thanh toan");
	await expect(page.getByText("Match 1 of 3")).toBeVisible();
	await captureScreen(page, "document-find");
	await getButton(page, "Next match").click();
	await getButton(page, "Next match").click();
	await expect(getButton(page, "Page 2 of 2")).toBeVisible();
});

test("find scrolls the text view to the active match", async ({ page }) => {
	await openSample(page, "textbook");
	await page.getByRole("radio", { name: "Text" }).click();
	await getButton(page, "Find in text").click();
	await page.getByRole("searchbox", { name: "Find in text" }).fill("giang duong");
	await expect(page.getByText("giảng đường", { exact: true })).toBeInViewport();
	await captureScreen(page, "document-findText");
});

test("the page view opens at the page that was being read as text", async ({ page }) => {
	await openSample(page, "textbook");
	await page.getByRole("radio", { name: "Text" }).click();
	await getButton(page, "Show page 1").hover();
	await expect(async () => {
		await page.mouse.wheel(0, 600);
		await expect(page.getByText("giảng đường")).toBeInViewport({ timeout: 500 });
	}).toPass();
	await page.mouse.wheel(0, 2000);
	await expect(getButton(page, "Show page 3")).not.toBeInViewport();
	await page.getByRole("radio", { name: "Pages" }).click();
	await expect(getButton(page, "Page 3 of 3")).toBeVisible();
});

test("a double tap zooms the reader in", async ({ page }) => {
	await openSample(page, "contract");
	await getButton(page, "Read page 1 full screen").click();
	await expect(getButton(page, "Zoom in")).toBeVisible();
	await captureScreen(page, "document-reader");
	await page.mouse.dblclick(120, 300, { delay: 40 });
	const image = page.getByRole("dialog").locator("img").first();
	await expect.poll(async () => (await image.boundingBox())?.width).toBe(975);
	await captureScreen(page, "document-readerZoomed");
});

test("after a pinch, a swipe pans the page instead of turning it", async ({ page }) => {
	await openSample(page, "contract");
	await getButton(page, "Read page 1 full screen").click();
	await page.getByRole("dialog").locator("img").first().waitFor();
	await dragFingers(page, [
		[160, 60],
		[230, 330],
	]);
	await expect(getButton(page, "Zoom out")).toBeVisible();
	await dragFingers(page, [[320, 60]]);
	await expect(getButton(page, "Page 1 of 2")).toBeVisible();
});

async function openTextViewWithoutText(page: Page) {
	const document = await openSample(page, "letter");
	await page.evaluate(async ({ id, pdfPath }) => {
		const { documents } = window.previewApi.instance.services;
		const pages = (await documents.readPages(id)).map((content) => ({ ...content, ocrText: "", ocrBlocks: [] }));
		await documents.replaceContent(id, async () => ({ pdfPath, pages, searchable: false, passwordProtected: false }));
	}, document);
	await page.getByRole("radio", { name: "Text" }).click();
}

test("a document without text shows No text found", async ({ page }) => {
	await openTextViewWithoutText(page);
	await expect(page.getByText("No text found")).toBeVisible();
	await captureScreen(page, "document-noText");
});

test("Recognise text fills the text view of a document without text", async ({ page }) => {
	await openTextViewWithoutText(page);
	await getButton(page, "Recognise text").click();
	await expect(getButton(page, "Copy the text of page 1")).toBeEnabled({ timeout: OCR_TIMEOUT_MS });
});

test("deleting the open document returns to the Library", async ({ page }) => {
	await openSample(page, "invoice");
	await getButton(page, "More").click();
	await captureScreen(page, "document-menu");
	await getButton(page, "Delete").click();
	await getButton(page.getByRole("dialog", { name: "Delete this document?" }), "Delete").click();
	await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a Library document's text is selectable", async ({ page }) => {
	await openSample(page, "contract");
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText("HỢP ĐỒNG DỊCH VỤ", { exact: true })).toHaveCSS("user-select", "text");
});

test("a vault document's paragraphs and table cells are not selectable", async ({ page }) => {
	await openVaultWithSamples(page, ["table"]);
	await getButton(page, /^Bảng/).click();
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText("Đơn vị tính: đồng")).toHaveCSS("user-select", "none");
	await expect(page.getByText("Thuê văn phòng")).toHaveCSS("user-select", "none");
});

test("find scrolls a wide table to the matching column", async ({ page }) => {
	await openSample(page, "table");
	await page.getByRole("radio", { name: "Text" }).click();
	await getButton(page, "Find in text").click();
	await page.getByRole("searchbox", { name: "Find in text" }).fill("51.040.000");
	await expect(page.getByRole("cell", { name: "51.040.000" })).toBeInViewport({ ratio: 0.9 });
});
