import { degrees, PDFDocument } from "@cantoo/pdf-lib";
import { createOcrBlocks } from "@test/createOcrBlocks";
import { createTestPlatform } from "@test/createTestPlatform";
import { readPdfTexts, readPdfWords, renderPdfPage } from "@test/inspectPdf";
import { addTextLayer, type PdfMatrix } from "./addTextLayer";
import { embedInterFont } from "./embedInterFont";

async function writeTextPdf(text: string, rotation = 0, displayToPage: PdfMatrix = [1, 0, 0, -1, 0, 600]) {
	const pdf = await PDFDocument.create();
	const font = await embedInterFont(pdf, await (await createTestPlatform()).assets.readPdfFont());
	const page = pdf.addPage([600, 600]);
	page.setRotation(degrees(rotation));
	addTextLayer(page, font, createOcrBlocks(text), displayToPage);
	return pdf.save();
}

test("every Vietnamese letter is extracted unchanged", async () => {
	const letters = "àáảãạ ăằắẳẵặ âầấẩẫậ đ èéẻẽẹ êềếểễệ ìíỉĩị òóỏõọ ôồốổỗộ ơờớởỡợ ùúủũụ ưừứửữự ỳýỷỹỵ";
	const text = `${letters}\n${letters.toUpperCase()}`;
	expect(await readPdfTexts(await writeTextPdf(text))).toEqual([text]);
});

test("characters with similar glyphs stay distinct", async () => {
	expect(await readPdfTexts(await writeTextPdf("2x3 2×3 -> → Đ Ð"))).toEqual(["2x3 2×3 -> → Đ Ð"]);
});

test("characters that Inter lacks are extracted too", async () => {
	expect(await readPdfTexts(await writeTextPdf("Số 发票 No 한국어"))).toEqual(["Số 发票 No 한국어"]);
});

test("the text is invisible", async () => {
	const { pixels } = await renderPdfPage(await writeTextPdf("Hóa đơn 发票"), 0);
	expect(new Set(pixels)).toEqual(new Set([255]));
});

test.each([
	{ rotation: 0, matrix: [1, 0, 0, -1, 0, 600] as const },
	{ rotation: 90, matrix: [0, 1, 1, 0, 0, 0] as const },
])("a word covers its box on a page rotated by $rotation degrees", async ({ rotation, matrix }) => {
	const [, { box }] = await readPdfWords(await writeTextPdf("Hóa đơn", rotation, matrix), 0);
	expect([box.x, box.y, box.w, box.h].map(Math.round)).toEqual([64, 40, 18, 12]);
});
