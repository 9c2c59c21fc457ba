import { readFileSync } from "node:fs";
import { createOcrBlocks } from "@test/createOcrBlocks";
import { FONT_BYTES } from "@test/drawTestPdf";
import { readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { LINKED_PDF } from "@test/linkedPdf";
import { dumpPdf, loadTestPdf, saveTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { replacePagesWithImages } from "./replacePagesWithImages";

const REPLACEMENT = {
	size: { width: 150, height: 100 },
	jpegBytes: new Uint8Array(readFileSync("dev/public/pages/thumbnails/letter.jpg")),
	ocrBlocks: createOcrBlocks("Giữ lại"),
};

async function replacePage(bytes, pageIndex) {
	return saveTestPdf(
		await replacePagesWithImages(await loadTestPdf(bytes), [{ ...REPLACEMENT, pageIndex }], FONT_BYTES),
	);
}

test("a replaced page has only the given words", async () => {
	expect(await readPdfTexts(await replacePage(LINKED_PDF, 1))).toEqual(["First", "Giữ lại", "Third"]);
});

test("only the navigation to a replaced page remains of it", async () => {
	expect((await dumpPdf(await replacePage(LINKED_PDF, 1))).match(/secret\w+/g).sort()).toEqual([
		"secretDestination",
		"secretHeading",
	]);
});

test("a replaced page has the given size, whatever its rotation and crop box", async () => {
	const bytes = await replacePage(writeOnePagePdf({ page: "/Rotate 90 /CropBox [10 10 60 60]" }), 0);
	expect(await renderPdfPage(bytes, 0)).toMatchObject({ width: 150, height: 100 });
});
