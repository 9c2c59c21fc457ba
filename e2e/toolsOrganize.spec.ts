import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { readPdfTexts } from "@test/inspectPdf";
import { unzipSync } from "fflate";
import { getButton, pickFiles, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { takePhotos } from "./support/scan";
import { expect, test } from "./support/test";
import { createLabeledPdf, importInPicker, openToolWithPdf, openToolWithSample, runTool } from "./support/tools";

const LABELS = ["One", "Two", "Three", "Four", "Five"];

test("Split makes a document of every 2 pages", async ({ page }) => {
	await openToolWithPdf(page, "Split", await createLabeledPdf(LABELS));
	await getButton(page, "Split into 2 documents").waitFor();
	await captureScreen(page, "tool-split-ranges");
	await page.getByRole("radio", { name: "Equal parts" }).click();
	await getButton(page, "Increase: Pages per part").click();
	await captureScreen(page, "tool-split-equal");
	await getButton(page, "Split into 3 documents").click();
	const { path } = await receiveSharedFile(getButton(page, "Share Report (p. 3-4)"));
	await captureScreen(page, "tool-result-several");
	expect(await readPdfTexts(new Uint8Array(readFileSync(path)))).toEqual(["Three", "Four"]);
});

test("all parts of a split are shared as one ZIP file", async ({ page }) => {
	await openToolWithPdf(page, "Split", await createLabeledPdf(LABELS));
	await page.getByRole("checkbox", { name: "Page 2" }).click();
	await getButton(page, "Split into 3 documents").click();
	const { path } = await receiveSharedFile(getButton(page, "Share all as ZIP"));
	const parts = Object.values(unzipSync(new Uint8Array(readFileSync(path))));
	expect(await Promise.all(parts.map((bytes) => readPdfTexts(bytes)))).toEqual([
		["One"],
		["Two", "Three"],
		["Four", "Five"],
	]);
});

test("Extract combines a typed range with tapped pages", async ({ page }) => {
	await openToolWithPdf(page, "Extract", await createLabeledPdf(LABELS));
	const rangeInput = page.getByRole("textbox", { name: "Pages" });
	await rangeInput.fill("4-9");
	await expect(page.getByRole("alert")).toContainText("There is no page 9");
	await captureScreen(page, "tool-extract-invalid");
	await rangeInput.fill("4–");
	await page.getByRole("checkbox", { name: "Page 1" }).click();
	await expect(rangeInput).toHaveValue("1, 4-5");
	await captureScreen(page, "tool-extract");
	expect(await readPdfTexts(await runTool(page, "Extract 3 pages"))).toEqual(["One", "Four", "Five"]);
});

test("Delete drops the chosen pages but never all of them", async ({ page }) => {
	await openToolWithPdf(page, "Delete", await createLabeledPdf(LABELS));
	await getButton(page, "Select all pages").click();
	await expect(page.getByRole("alert")).toHaveText("Keep at least one page.");
	await page.getByRole("checkbox", { name: "Page 2" }).click();
	await captureScreen(page, "tool-delete");
	expect(await readPdfTexts(await runTool(page, "Delete 4 pages"))).toEqual(["Two"]);
});

test("Reorder saves the pages in the shown order", async ({ page }) => {
	await openToolWithPdf(page, "Reorder", await createLabeledPdf(LABELS));
	await getButton(page, "Reverse").click();
	await getButton(page, "Move Page 5 later").click();
	await captureScreen(page, "tool-reorder");
	expect(await readPdfTexts(await runTool(page, "Reorder pages"))).toEqual(["Four", "Five", "Three", "Two", "One"]);
});

test("Insert puts another PDF before the tapped page", async ({ page }) => {
	await openToolWithPdf(page, "Insert", await createLabeledPdf(["One", "Two"]));
	await page.getByRole("radio", { name: "Before page 2" }).click();
	await captureScreen(page, "tool-insert-empty");
	await getButton(page, "PDF").click();
	await importInPicker(page, { Appendix: await createLabeledPdf(["New"]) });
	await getButton(page, "Insert 1 page").waitFor();
	await captureScreen(page, "tool-insert-pdf");
	expect(await readPdfTexts(await runTool(page, "Insert 1 page"))).toEqual(["One", "New", "Two"]);
});

test("Insert adds a searchable page from the camera", async ({ page }) => {
	await openToolWithPdf(page, "Insert", await createLabeledPdf(["One"]));
	await getButton(page, "Camera").click();
	await takePhotos(page, ["business-card"]);
	await getButton(page, "Review 1 page").click();
	expect(await readPdfTexts(await runTool(page, "Insert 1 page"))).toEqual(["One", expect.stringMatching(/Thu Hà/i)]);
});

test("Insert adds a photo after it is checked in Review", async ({ page }) => {
	await openToolWithPdf(page, "Insert", await createLabeledPdf(["One"]));
	await pickFiles(getButton(page, "Photos"), "dev/public/photos/business-card.jpg");
	await getButton(page, "Check and adjust").click();
	await getButton(page, "Done").click();
	await captureScreen(page, "tool-insert-photos");
	expect(await readPdfTexts(await runTool(page, "Insert 1 page"))).toEqual(["One", expect.stringMatching(/Thu Hà/i)]);
});

test("Rotate turns only the chosen pages", async ({ page }) => {
	await openToolWithSample(page, "Rotate", "textbook");
	await page.getByRole("radio", { name: "Left" }).click();
	await page.getByRole("checkbox", { name: "Page 2" }).click();
	await captureScreen(page, "tool-rotate");
	const pdf = await PDFDocument.load(await runTool(page, "Rotate 2 pages"));
	expect(pdf.getPages().map((pdfPage) => pdfPage.getRotation().angle)).toEqual([270, 0, 270]);
});

test("Crop removes the text above a dragged top edge", async ({ page }) => {
	const bytes = await createLabeledPdf(["One", "Two"], (pdf) =>
		pdf.getPage(0).drawText("Kept", { x: 60, y: 300, size: 80 }),
	);
	await openToolWithPdf(page, "Crop", bytes);
	await getButton(page, "Top edge").hover();
	const { x, y } = await getButton(page, "Top edge").boundingBox();
	await page.mouse.down();
	await page.mouse.move(x, y + 150, { steps: 10 });
	await page.mouse.up();
	await getButton(page, "Keep less").click();
	await captureScreen(page, "tool-crop");
	expect(await readPdfTexts(await runTool(page, "Crop 2 pages"))).toEqual(["Kept", ""]);
});
