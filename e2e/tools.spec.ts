import { PDFString } from "@cantoo/pdf-lib";
import { readPdfTexts } from "@test/inspectPdf";
import { getButton, openTab, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";
import {
	createLabeledPdf,
	importInPicker,
	openTool,
	openToolWithPdf,
	readDocumentTitles,
	runTool,
} from "./support/tools";

test("search finds a tool by a Vietnamese word typed without diacritics", async ({ page }) => {
	await openTab(page, "Tools");
	await captureScreen(page, "tools-grid");
	await getButton(page, "Search tools").click();
	await page.getByRole("searchbox").fill("xyz");
	await expect(page.getByText("No matching tool")).toBeVisible();
	await captureScreen(page, "tools-no-results");
	await page.getByRole("searchbox").fill("mat khau");
	await expect(getButton(page, "Unlock")).toBeVisible();
	await expect(getButton(page, "Merge")).toBeHidden();
	await captureScreen(page, "tools-search");
});

test("merging PDFs of 2 and 3 pages adds a 5-page document and keeps both originals", async ({ page }) => {
	await loadSampleDocuments(page, ["contract", "textbook"]);
	await openTool(page, "Merge");
	await page.getByRole("checkbox", { name: "Hợp đồng dịch vụ" }).click();
	await page.getByRole("checkbox", { name: "Giáo trình" }).click();
	await captureScreen(page, "tool-picker-several");
	await getButton(page, "Continue with 2 documents").click();
	await captureScreen(page, "tool-merge");
	expect(await readPdfTexts(await runTool(page, "Merge 2 documents"))).toHaveLength(5);
	await captureScreen(page, "tool-result");
	await getButton(page, "Close").click();
	await openTab(page, "Library");
	for (const name of [
		/^Hợp đồng dịch vụ \(merged\)\s*5 pages/,
		/^Hợp đồng dịch vụ\s*2 pages/,
		/^Giáo trình Kinh tế học\s*3 pages/,
	]) {
		await expect(getButton(page, name)).toBeVisible();
	}
});

test("dragging a document changes the order of a merge", async ({ page }) => {
	await openTool(page, "Merge");
	await captureScreen(page, "tool-picker-empty");
	await importInPicker(page, { First: await createLabeledPdf(["One"]), Second: await createLabeledPdf(["Two"]) });
	await getButton(page, "Continue with 2 documents").click();
	const firstRow = page.getByRole("listitem").filter({ hasText: "First" });
	await firstRow.hover();
	const { x, y, height } = await firstRow.boundingBox();
	await page.mouse.down();
	await expect(firstRow).toHaveCSS("z-index", "1");
	await page.mouse.move(x + 150, y + 1.7 * height, { steps: 5 });
	await page.mouse.up();
	await expect(firstRow).toContainText("Page 2");
	expect(await readPdfTexts(await runTool(page, "Merge 2 documents"))).toEqual(["Two", "One"]);
});

test("a merge of more than 200 pages is refused before it runs", async ({ page }) => {
	const bytes = await createLabeledPdf(Array(101).fill("Page"));
	await openTool(page, "Merge");
	await importInPicker(page, { First: bytes, Second: bytes });
	await getButton(page, "Continue with 2 documents").click();
	await expect(page.getByRole("alert")).toContainText("202");
	await expect(getButton(page, "Merge 2 documents")).toBeDisabled();
	await captureScreen(page, "tool-too-many-pages");
});

test("a tool that is opened from a document has that document preselected", async ({ page }) => {
	await loadSampleDocuments(page, ["contract"]);
	await getButton(page, /^Hợp đồng dịch vụ/).click();
	await getButton(page, "Tools").click();
	await captureScreen(page, "tools-for-document");
	await getButton(page, "Rotate").click();
	await getButton(page, "Rotate 2 pages").click();
	await getButton(page, "Open document").click();
	await expect(page.getByRole("heading", { name: "Hợp đồng dịch vụ (rotated)" })).toBeVisible();
});

test("a digitally signed PDF gets a notice before it is rewritten", async ({ page }) => {
	const bytes = await createLabeledPdf(["Signed"], ({ catalog, context }) => {
		const field = context.obj({ FT: "Sig", T: PDFString.of("Signature"), V: { Type: "Sig", ByteRange: [0, 1, 2, 3] } });
		catalog.set(context.obj("AcroForm"), context.obj({ Fields: [context.register(field)] }));
	});
	await openToolWithPdf(page, "Rotate", bytes);
	await expect(page.getByText("The signature will not be valid in the copy.")).toBeVisible();
	await captureScreen(page, "tool-signed-source");
});

test("a failed tool names the cause and adds no document", async ({ page }) => {
	await openToolWithPdf(page, "Watermark", await createLabeledPdf(["One"]));
	await page.route("**/print", (route) => route.fulfill({ body: "Not a PDF" }));
	await page.getByRole("textbox", { name: "Text" }).fill("机密");
	await getButton(page, "Add watermark").click();
	await expect(page.getByRole("alert")).toContainText("These characters cannot be written into a PDF");
	await captureScreen(page, "tool-failed");
	expect(await readDocumentTitles(page)).toEqual(["Report"]);
});

test("a result that is renamed is shared under its new name", async ({ page }) => {
	await openToolWithPdf(page, "Rotate", await createLabeledPdf(["One"]));
	await getButton(page, "Rotate 1 page").click();
	await getButton(page, "Rename").click();
	await page.getByRole("textbox", { name: "Title" }).fill("Báo cáo");
	await getButton(page, "Save").click();
	await expect(page.getByRole("dialog")).toBeHidden();
	expect((await receiveSharedFile(getButton(page, "Share"))).name).toBe("Báo cáo.pdf");
});

test("a result continues in another tool", async ({ page }) => {
	await openToolWithPdf(page, "Rotate", await createLabeledPdf(["One"]));
	for (const name of ["Rotate 1 page", "Tools", "Numbers", "Add page numbers"]) await getButton(page, name).click();
	await expect(page.getByText("Report (rotated) (numbered)").filter({ visible: true })).toBeVisible();
});
