import { listOcrLines, listOcrWords, type OcrWord } from "@/domain/ocr";
import type { RgbaImage } from "@/domain/RgbaImage";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { createIndexes } from "@/lib/math";
import { PdfReader } from "@/services/sandbox/PdfReader";
import { Sandbox } from "@/services/sandbox/Sandbox";
import { FakeLifecycle } from "./fakes/FakeLifecycle";
import { FakeSandboxHost } from "./fakes/FakeSandboxHost";
import { loadSkia } from "./loadSkia";

// PDFium shares no code with pdf-lib, so Jest and Playwright tests use it to check the PDFs that the app writes.
const pdfReader = new PdfReader(new Sandbox(new FakeSandboxHost(), new FakeLifecycle()));

/** Returns one string per page, with a newline between lines. */
export function readPdfTexts(bytes: Uint8Array, password?: string): Promise<string[]> {
	return pdfReader.readPdf({ bytes, password }, async (pdf) => {
		const pages = await Promise.all(createIndexes(pdf.pageCount).map((pageIndex) => pdf.readPageText(pageIndex)));
		return pages.map(({ blocks }) =>
			listOcrLines(blocks)
				.map((line) => line.text)
				.join("\n"),
		);
	});
}

/** Boxes are in displayed page points. */
export async function readPdfWords(bytes: Uint8Array, pageIndex: number, password?: string): Promise<OcrWord[]> {
	const { blocks } = await pdfReader.readPdf({ bytes, password }, (pdf) => pdf.readPageText(pageIndex));
	return listOcrWords(blocks);
}

/** Renders a page as displayed, at one pixel per point. */
export async function renderPdfPage(bytes: Uint8Array, pageIndex: number, password?: string): Promise<RgbaImage> {
	const renderedPage = await pdfReader.readPdf({ bytes, password }, async (pdf) => {
		const { width, height } = (await pdf.readPageSizes())[pageIndex];
		return pdf.renderPage(pageIndex, { format: "png", maxSidePixels: Math.max(width, height) });
	});
	return decodeRgbaImage(renderedPage.bytes);
}

export async function decodeRgbaImage(bytes: Uint8Array): Promise<RgbaImage> {
	return runAndDispose(decodeImage(await loadSkia(), bytes), readRgbaImage);
}

/** Returns [red, green, blue]. */
export function getPixelColor(image: RgbaImage, x: number, y: number): number[] {
	const offset = (Math.floor(y) * image.width + Math.floor(x)) * 4;
	return [...image.pixels.subarray(offset, offset + 3)];
}
