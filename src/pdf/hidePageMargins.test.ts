import { readPdfWords } from "@test/inspectPdf";
import { editTestPdf, formatTextContent, writeOnePagePdf } from "@test/pdfDocuments";
import { hidePageMargins } from "./hidePageMargins";

test.each([0, 90, 180, 270])("the corner of cropRect becomes the origin at rotation %i", async (rotation) => {
	const source = writeOnePagePdf({
		content: formatTextContent("A"),
		page: `/MediaBox [-80 0 120 200] /Rotate ${rotation}`,
	});
	const cropped = await editTestPdf(source, (pdf) => hidePageMargins(pdf.getPage(0), { x: 30, y: 10, w: 150, h: 170 }));
	const [[before], [after]] = [await readPdfWords(source, 0), await readPdfWords(cropped, 0)];
	expect([before.box.x - after.box.x, before.box.y - after.box.y].map(Math.round)).toEqual([30, 10]);
});
