import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { encodeQR } from "qr";
import { fitSize, type Size, scaleRect } from "@/domain/geometry";
import { mapOcrBoxes, type OcrBlock } from "@/domain/ocr";
import { measureOcrBlocks } from "./measureOcrBlocks";
import { SAMPLES_DIRECTORY } from "./openTemplate";

/** A4 at 200 dpi. Each page is enlarged to fit it. */
export const PAGE_VIEWPORT = { width: 1654, height: 2340 };
const POINTS_PER_CSS_PIXEL = 0.75;
const JPEG_QUALITY = 70;

/** size and ocrBlocks are in PDF points. */
export type FlatPage = { jpeg: Buffer; size: Size; ocrBlocks: OcrBlock[] };

/** Reads the page's HTML and replaces each {{qr:TEXT}} with a QR code. */
async function readPageHtml(pageName: string): Promise<string> {
	const html = await readFile(path.join(SAMPLES_DIRECTORY, "pages", `${pageName}.html`), "utf8");
	return html.replace(/\{\{qr:(.+?)\}\}/g, (_placeholder, text) => encodeQR(text, "svg", { ecc: "low", border: 3 }));
}

/** tab must show page.html. */
export async function renderFlatPage(tab: Page, pageName: string): Promise<FlatPage> {
	await tab.evaluate(
		async (html) => {
			document.body.innerHTML = html;
			await Promise.all([...document.fonts].map((font) => font.load()));
			await Promise.all([...document.images].map((image) => image.decode()));
		},
		await readPageHtml(pageName),
	);
	const sheet = tab.locator("main");
	const cssSize = await sheet.evaluate((element: HTMLElement) => ({
		width: element.offsetWidth,
		height: element.offsetHeight,
	}));
	const scale = fitSize(cssSize, PAGE_VIEWPORT).width / cssSize.width;
	await sheet.evaluate(
		(element, style) => element.setAttribute("style", style),
		`transform-origin: 0 0; scale: ${scale}`,
	);
	return {
		jpeg: await sheet.screenshot({ type: "jpeg", quality: JPEG_QUALITY }),
		size: { width: cssSize.width * POINTS_PER_CSS_PIXEL, height: cssSize.height * POINTS_PER_CSS_PIXEL },
		ocrBlocks: mapOcrBoxes(await measureOcrBlocks(tab), (box) => scaleRect(box, POINTS_PER_CSS_PIXEL / scale)),
	};
}
