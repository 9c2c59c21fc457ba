import { readFileSync } from "node:fs";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { getPixelColor, readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { dumpPdf, formatStream, loadTestPdf, saveTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { compressPdf } from "./compressPdf";

const IMAGE_ENTRIES = "/Subtype /Image /BitsPerComponent 8 /ColorSpace /DeviceGray";

function createScan() {
	return drawTestPdf(async (page) => {
		const image = await page.doc.embedJpg(new Uint8Array(readFileSync("dev/public/photos/letter.jpg")));
		page.drawImage(image, { width: 400, height: 200 });
		page.drawText("Thư mời", { x: 20, y: 100 });
	});
}

async function compressBytes(bytes, level, password) {
	const { platform, pdfReader } = await createTestServices();
	return compressPdf(bytes, {
		crypto: platform.crypto,
		level,
		password,
		reencodeImage: pdfReader.reencodeImage.bind(pdfReader),
	});
}

test("each lower quality gives a smaller file", async () => {
	const scan = await createScan();
	const [high, medium, low] = await Promise.all(["high", "medium", "low"].map((level) => compressBytes(scan, level)));
	expect(medium.length).toBeLessThan(high.length);
	expect(low.length).toBeLessThan(medium.length);
});

test("text stays selectable", async () => {
	expect(await readPdfTexts(await compressBytes(await createScan(), "low"))).toEqual(["Thư mời"]);
});

test("a file that cannot be made smaller is returned as it is", async () => {
	const bytes = await saveTestPdf(await loadTestPdf(writeOnePagePdf({})));
	expect(await compressBytes(bytes, "low")).toBe(bytes);
});

test("a protected file stays protected", async () => {
	const bytes = await compressBytes(await saveTestPdf(await loadTestPdf(await createScan()), "key"), "low", "key");
	await expect(readPdfTexts(bytes)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a CMYK image is not converted", async () => {
	const entries = "/Subtype /Image /BitsPerComponent 8 /ColorSpace /DeviceCMYK /Width 100 /Height 100";
	const source = writeOnePagePdf({
		resources: "/XObject <</Photo 5 0 R>>",
		objects: { 5: formatStream("\0".repeat(40_000), entries) },
	});
	expect(await dumpPdf(await compressBytes(source, "low"))).toContain("/DeviceCMYK");
});

test("a re-encoded image keeps its transparency", async () => {
	const source = writeOnePagePdf({
		content: "1 0 0 rg 0 0 400 200 re f 400 0 0 200 0 0 cm /Photo Do",
		resources: "/XObject <</Photo 5 0 R>>",
		objects: {
			5: formatStream("\0".repeat(40_000), `${IMAGE_ENTRIES} /Width 200 /Height 200 /SMask 6 0 R`),
			6: formatStream("\0\0\xff\xff", `${IMAGE_ENTRIES} /Width 4 /Height 1`),
		},
	});
	const image = await renderPdfPage(await compressBytes(source, "medium"), 0);
	expect([getPixelColor(image, 10, 100), getPixelColor(image, 390, 100)]).toEqual([
		[255, 0, 0],
		[0, 0, 0],
	]);
});

test("an image that PDFium cannot decode is kept", async () => {
	const source = writeOnePagePdf({
		resources: "/XObject <</Photo 5 0 R>>",
		objects: { 5: formatStream("x".repeat(20_000), `${IMAGE_ENTRIES} /Width 200 /Height 200 /Filter /BrotliDecode`) },
	});
	expect(Buffer.from(await compressBytes(source, "medium")).includes("x".repeat(20_000))).toBe(true);
});
