import { readFileSync } from "node:fs";
import fontkit from "@cantoo/fontkit";
import { PDFDocument, type PDFPage } from "@cantoo/pdf-lib";

const FONT_PATH = require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");
export const FONT_BYTES = new Uint8Array(readFileSync(FONT_PATH));

/** Returns a PDF whose first page is 400 × 200 points. drawPage receives that page with Inter at 20 points selected. */
export async function drawTestPdf(drawPage: (page: PDFPage) => unknown): Promise<Uint8Array> {
	const document = await PDFDocument.create();
	document.registerFontkit(fontkit);
	const page = document.addPage([400, 200]);
	page.setFont(await document.embedFont(FONT_BYTES, { subset: true, features: { calt: false } }));
	page.setFontSize(20);
	await drawPage(page);
	return document.save({ useObjectStreams: false });
}
