import { readFileSync } from "node:fs";
import { degrees } from "@cantoo/pdf-lib";
import { findInkRect, getMaxSideDistance } from "@test/findInkRect";
import { readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { scaleRect } from "@/domain/geometry";
import { getButton } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { listDocuments } from "./support/documents";
import { getImage, getScreenPoint, getScreenRect, selectOption } from "./support/editor";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";
import {
	createImagePdf,
	createLabeledPdf,
	openTool,
	openToolWithPdf,
	openToolWithSample,
	runTool,
} from "./support/tools";
import { createLinePath, moveFingers, pinchOutward } from "./support/touch";

test("marks made before a restart are applied, and the note is readable in the new document", async ({ page }) => {
	await openToolWithSample(page, "Highlight", "contract");
	const paper = getImage(page, "Page 1");
	await moveFingers(
		page,
		createLinePath(await getScreenPoint(paper, 0.3, 0.62), await getScreenPoint(paper, 0.6, 0.66)),
	);
	await captureScreen(page, "annotate-highlight");
	await selectOption(page, "Note");
	await page.touchscreen.tap(320, 280);
	await page.getByRole("textbox").fill("Kiểm tra lại địa chỉ");
	await captureScreen(page, "annotate-noteSheet");
	await getButton(page, "Done").click();
	await selectOption(page, "Text");
	await getButton(page, "Text").click();
	await page.getByRole("textbox").fill("Đã duyệt");
	await getButton(page, "Done").click();
	await getButton(page, "Date").click();
	await expect(getImage(page, "Text")).toHaveCount(2);
	await captureScreen(page, "annotate-text");
	await selectOption(page, "Draw");
	await moveFingers(
		page,
		createLinePath(await getScreenPoint(paper, 0.2, 0.9), await getScreenPoint(paper, 0.6, 0.88)),
	);
	await expect(getImage(page, "Drawing")).toHaveCount(1);
	await captureScreen(page, "annotate-draw");

	await page.reload();
	await openTool(page, "Draw");
	await getButton(page, /^Hợp đồng dịch vụ/).click();
	expect((await readPdfTexts(await runTool(page, "Apply")))[0]).toContain("Đã duyệt");
	await getButton(page, "Open document").click();
	await getButton(page, "1 note").click();
	await expect(page.getByText("Kiểm tra lại địa chỉ")).toBeVisible();
	await captureScreen(page, "document-notes");
});

test("a version 1 draft asks for the password that encrypted it", async ({ page }) => {
	async function enterPassword(password: string) {
		await page.getByLabel("Password", { exact: true }).last().fill(password);
		await page.keyboard.press("Enter");
	}
	await openToolWithPdf(page, "Note", readFileSync("test/fixtures/pdf/aes-256-object-streams.pdf"));
	await page.getByRole("dialog").getByLabel("Password", { exact: true }).waitFor();
	await enterPassword("owner");
	await getButton(page, "Add note").waitFor();
	await getButton(page, "Close").click();
	const [{ id }] = await listDocuments(page);
	await page.evaluate(
		([path, text]) => window.previewApi.instance.services.platform.files.writeText(path, text),
		[
			`documents/${id}/annotations/metadata-1.json`,
			readFileSync("test/fixtures/annotation-draft-user-password-v1.json", "utf8"),
		],
	);
	await getButton(page, /^Report/).click();
	await getButton(page, "Start again").waitFor();
	await captureScreen(page, "annotate-lockedDraft");
	await enterPassword("user");
	await expect(getImage(page, "Note")).toHaveCount(1);
});

test("a box drawn on a zoomed, rotated and offset page is within 1 pt of the finger", async ({ page }) => {
	const bytes = await createLabeledPdf([""], (pdf) => {
		pdf.getPage(0).setCropBox(40, 70, 500, 400);
		pdf.getPage(0).setRotation(degrees(90));
	});
	await openToolWithPdf(page, "Highlight", bytes);
	const paper = getImage(page, "Page 1");
	await pinchOutward(page, await getScreenPoint(paper, 0.7, 0.3));
	await getButton(page, "Zoom out").waitFor();
	await moveFingers(page, createLinePath({ x: 100, y: 250 }, { x: 260, y: 330 }));
	const { x, y, w } = await getScreenRect(paper);
	const expectedRect = scaleRect({ x: 100 - x, y: 250 - y, w: 160, h: 80 }, 400 / w);
	const inkRect = findInkRect(await renderPdfPage(await runTool(page, "Apply"), 0));
	expect(getMaxSideDistance(inkRect, expectedRect)).toBeLessThan(1);
});

test("a suggested ID number is redacted with the codes that repeat it", async ({ page }) => {
	const [{ title }] = await loadSampleDocuments(page, ["id-card"]);
	await openTool(page, "Redact");
	await getButton(page, new RegExp(`^${title}`)).click();
	await getButton(page, "Find private details").click();
	await page.getByRole("checkbox", { name: /^001190012345/ }).waitFor();
	await captureScreen(page, "redact-suggestions");
	await getButton(page, "Mark 1 place").click();
	await captureScreen(page, "redact-marked");
	await getButton(page, "Apply").click();
	await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/^QR code/, /^Machine-readable lines/]);
	await captureScreen(page, "redact-review");
	const text = (await readPdfTexts(await runTool(page, "Redact"))).join("\n");
	await captureScreen(page, "redact-result");
	expect(text).not.toContain("001190012345");
	expect(text).toContain("VIỆT NAM");
});

test("the search of a scanned page reopens after recognition", async ({ page }) => {
	await openToolWithPdf(page, "Redact", await createImagePdf("dev/public/pages/business-card.jpg"));
	await getButton(page, "Find private details").click();
	await captureScreen(page, "redact-noText");
	await getButton(page, "Recognise text").click();
	await expect(page.getByRole("textbox", { name: "Search all pages" })).toBeVisible({ timeout: 240_000 });
});

test("closing the editor asks first if a full disk kept the draft from being saved", async ({ page }) => {
	await openToolWithPdf(page, "Add text", await createLabeledPdf([""]));
	await getButton(page, "Date").waitFor();
	await page.evaluate(() => window.previewApi.controls.setState({ isDiskFull: true }));
	await getButton(page, "Date").click();
	await page.getByRole("alert").filter({ hasText: /space/ }).waitFor();
	await getButton(page, "Close").click();
	await expect(page.getByRole("heading", { name: "Discard your latest changes?" })).toBeVisible();
	await captureScreen(page, "annotate-unsaved");
});

test("redacted words are not found in the output's text", async ({ page }) => {
	await openToolWithPdf(page, "Redact", await createLabeledPdf(["Top secret", "Secret plan"]));
	const { x, y } = await getScreenPoint(getImage(page, "Page 1"), 0.2, 0.14);
	await page.touchscreen.tap(x, y);
	await getButton(page, "Find private details").click();
	await page.getByRole("textbox").fill("secret");
	await getButton(page, "Mark 2 places").click();
	await getButton(page, "Apply").click();
	expect(await readPdfTexts(await runTool(page, "Redact"))).toEqual(["", "plan"]);
});
