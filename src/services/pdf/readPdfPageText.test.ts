import { setTextRenderingMode, TextRenderingMode } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { createNumberedTexts } from "@test/importTestPdf";
import { encodeBilevelPng, packBilevelRows } from "@/domain/scan/bilevelPng";
import { readPdfPageText } from "./readPdfPageText";

async function coverWithImage(page) {
	const image = { width: 8, height: 8, pixels: new Uint8Array(256).fill(255) };
	const png = await encodeBilevelPng(packBilevelRows(image), image);
	page.drawImage(await page.doc.embedPng(png), page.getSize());
}

async function readText(drawPage) {
	const { pdfReader } = await createTestServices();
	return (await pdfReader.readPdf({ bytes: await drawTestPdf(drawPage) }, (pdf) => readPdfPageText(pdf, 0))).ocrText;
}

test("a scan with only a text watermark has no text", async () => {
	const text = await readText(async (page) => {
		await coverWithImage(page);
		page.drawText("Quét bằng ứng dụng", { x: 20, y: 20 });
	});
	expect(text).toBe("");
});

test("a scan keeps an invisible text layer of a few words", async () => {
	const text = await readText(async (page) => {
		await coverWithImage(page);
		page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
		page.drawText("Nguyễn Văn An", { x: 20, y: 100 });
	});
	expect(text).toBe("Nguyễn Văn An");
});

test("body text on a background picture is kept", async () => {
	const text = await readText(async (page) => {
		page.setSize(595, 842);
		await coverWithImage(page);
		page.drawText(createNumberedTexts(45).join("\n"), { x: 20, y: 800, size: 10, lineHeight: 14 });
	});
	expect(text).toContain("Trang 45");
});

test("a slide's title on a background picture is kept", async () => {
	const text = await readText(async (page) => {
		page.setSize(960, 540);
		await coverWithImage(page);
		page.drawText("Kế hoạch năm", { x: 20, y: 100 });
	});
	expect(text).toBe("Kế hoạch năm");
});

test("a page in a legacy Vietnamese font has no text", async () => {
	expect(await readText((page) => page.drawText("Hîp ®ång thuª nhµ ViÖt Nam", { x: 20, y: 100 }))).toBe("");
});
