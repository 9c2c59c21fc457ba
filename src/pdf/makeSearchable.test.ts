import { createOcrBlocks } from "@test/createOcrBlocks";
import { drawTestPdf, FONT_BYTES } from "@test/drawTestPdf";
import { readPdfTexts, readPdfWords, renderPdfPage } from "@test/inspectPdf";
import { LINKED_PDF } from "@test/linkedPdf";
import { editTestPdf, formatTextContent, writeOnePagePdf } from "@test/pdfDocuments";
import { getBoundingRect } from "@/domain/geometry";
import { makeSearchable } from "./makeSearchable";

const LEGACY_FONT_PDF = writeOnePagePdf({ content: formatTextContent("Hîp ®ång") });

function addText(bytes, text) {
	return editTestPdf(bytes, (pdf) =>
		makeSearchable(pdf, [{ pageIndex: 0, ocrBlocks: createOcrBlocks(text) }], FONT_BYTES),
	);
}

test("a second run replaces the first text layer", async () => {
	expect(await readPdfTexts(await addText(await addText(writeOnePagePdf({}), "Hop dong 合同"), "Hợp đồng"))).toEqual([
		"Hợp đồng",
	]);
});

test("recognized text replaces garbled legacy-font text", async () => {
	expect(await readPdfTexts(await addText(LEGACY_FONT_PDF, "Hợp đồng"))).toEqual(["Hợp đồng"]);
});

test("recognized text replaces the text of an embedded composite font", async () => {
	const source = await drawTestPdf((page) => page.drawText("Hîp ®ång", { x: 20, y: 100 }));
	expect(await readPdfTexts(await addText(source, "Hợp đồng"))).toEqual(["Hợp đồng"]);
});

test("sideways words are written along their line", async () => {
	const source = writeOnePagePdf({ content: "BT /F1 20 Tf 0 1 -1 0 100 20 Tm (Sideways table) Tj ET" });
	const words = await readPdfWords(source, 0);
	const box = getBoundingRect(words.map((word) => word.box));
	const ocrBlocks = [{ box, lines: [{ text: "Sideways table", box, words }] }];
	const bytes = await editTestPdf(source, (pdf) => makeSearchable(pdf, [{ pageIndex: 0, ocrBlocks }], FONT_BYTES));
	expect(await readPdfTexts(bytes)).toEqual(["Sideways table"]);
});

test("a page with visible text looks the same", async () => {
	const before = await renderPdfPage(LEGACY_FONT_PDF, 0);
	const after = await renderPdfPage(await addText(LEGACY_FONT_PDF, "Hợp đồng"), 0);
	expect(Buffer.compare(after.pixels, before.pixels)).toBe(0);
});

test("other pages keep the text of shared fonts and forms", async () => {
	expect(await readPdfTexts(await addText(LINKED_PDF, "Mở đầu"))).toEqual(["Mở đầu", "secretContent", "Third"]);
});

test("a page without recognized words keeps its text", async () => {
	expect(await readPdfTexts(await addText(writeOnePagePdf({ content: formatTextContent("Faint") }), ""))).toEqual([
		"Faint",
	]);
});

test("a filled field is not repeated in the text layer", async () => {
	const source = await drawTestPdf((page) => {
		const field = page.doc.getForm().createTextField("city");
		field.setText("Hanoi");
		field.addToPage(page, { x: 30, y: 140, width: 100, height: 30 });
	});
	expect(await readPdfTexts(await addText(source, "Hanoi"))).toEqual(["Hanoi"]);
});

test("words land at their displayed position on a rotated page with an offset", async () => {
	const [{ box }] = await readPdfWords(
		await addText(writeOnePagePdf({ page: "/Rotate 270 /MediaBox [30 50 430 250]" }), "Hợp"),
		0,
	);
	expect([Math.round(box.x), Math.round(box.y)]).toEqual([40, 40]);
});
