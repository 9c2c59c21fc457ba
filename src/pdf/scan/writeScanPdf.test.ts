import { createTestPlatform } from "@test/createTestPlatform";
import { decodeRgbaImage, renderPdfPage } from "@test/inspectPdf";
import { createTestPhoto } from "@test/scanDrafts";
import type { Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { encodeBilevelPng, packBilevelRows } from "@/domain/scan/bilevelPng";
import { writeScanPdf } from "./writeScanPdf";

async function writeImagePdf(imageBytes: Uint8Array, size: Size) {
	const { assets } = await createTestPlatform();
	return writeScanPdf([{ imageBytes, size, ocrBlocks: [] }], await assets.readPdfFont());
}

function createBilevelImage(width: number, height: number, isBlack: (x: number, y: number) => boolean): RgbaImage {
	const pixels = new Uint8Array(width * height * 4).fill(255);
	for (let index = 0; index < width * height; index++) {
		if (isBlack(index % width, Math.floor(index / width))) pixels.fill(0, index * 4, index * 4 + 3);
	}
	return { width, height, pixels };
}

function countDifferences(actual: RgbaImage, expected: RgbaImage) {
	return expected.pixels.filter((value, offset) => actual.pixels[offset] !== value).length;
}

const encodePng = (image: RgbaImage) => encodeBilevelPng(packBilevelRows(image), image);

const RINGS = createBilevelImage(1203, 90, (x, y) => Math.sin(Math.hypot(x - 300, 3 * y) ** 0.5) > 0);
const HALFTONE = createBilevelImage(203, 90, (x, y) => (x + y) % 2 === 0);

test("a JPEG is embedded unchanged", async () => {
	const jpegBytes = createTestPhoto((await createTestPlatform()).skia);
	const pdfBytes = await writeImagePdf(jpegBytes, { width: 595, height: 842 });
	expect(Buffer.from(pdfBytes).includes(Buffer.from(jpegBytes))).toBe(true);
});

test.each([
	{ filterName: "CCITTFaxDecode", image: RINGS },
	{ filterName: "Predictor", image: HALFTONE },
])("a 1-bit page that is smallest with $filterName keeps every pixel", async ({ filterName, image }) => {
	const pdfBytes = await writeImagePdf(await encodePng(image), image);
	expect(Buffer.from(pdfBytes).includes(filterName)).toBe(true);
	expect(countDifferences(await renderPdfPage(pdfBytes, 0), image)).toBe(0);
});

test("an image decoder reads a 1-bit page file of several compression blocks", async () => {
	const image = createBilevelImage(803, 700, (x, y) => (x * y) % 7 === 0);
	expect(countDifferences(await decodeRgbaImage(await encodePng(image)), image)).toBe(0);
});
