import { annotateTestPdf } from "@test/annotateTestPdf";
import { findInkRect } from "@test/findInkRect";
import { getPixelColor, renderPdfPage } from "@test/inspectPdf";
import { dumpPdf, formatStream, loadTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { createRedaction } from "@/domain/annotation/createAnnotations";
import { readNotes } from "@/pdf/annotation/commentAnnotations";
import { readPageContent } from "@/pdf/content/readContent";

/** In user space, the box is [300 0 400 100]. */
const BOX = { x: 300, y: 100, w: 100, h: 100 };

async function redactBox(pdfParts, rect = BOX) {
	const { bytes } = await annotateTestPdf(writeOnePagePdf(pdfParts), ([page], services) => {
		services.platform.ocr.text = "";
		return [createRedaction(page, rect)];
	});
	return bytes;
}

describe("a hairline rule", () => {
	/** The result is in points. The page's image has 7 pixels per point. */
	async function readRuleWidths(content) {
		const pdf = await loadTestPdf(await redactBox({ content }));
		return [...readPageContent(pdf.getPage(0)).matchAll(/(\S+) \S+ re/g)].map(([, width]) => Math.round(width / 7));
	}

	test.each([
		["a stroke", { content: "0.2 w 20 149.5 m 200 149.5 l S" }],
		["a filled rectangle", { content: "20 149.4 180 0.2 re f" }],
		[
			"a stroke in a scaled form",
			{
				content: "0.5 0 0 0.5 0 0 cm /Rule Do",
				resources: "/XObject <</Rule 5 0 R>>",
				objects: { 5: formatStream("0.4 w 40 299 m 400 299 l S", "/Subtype /Form /BBox [0 0 800 400]") },
			},
		],
	])("that is %s stays black at one pixel per point", async (_, pdfParts) => {
		expect(getPixelColor(await renderPdfPage(await redactBox(pdfParts), 0), 100, 50)).toEqual([0, 0, 0]);
	});

	test("ends at the box", async () => {
		expect(await readRuleWidths("100 50 280 0.5 re f")).toEqual([200]);
	});

	test.each([
		["inside the box", "320 50 60 0.5 re f"],
		["that is a bar of a barcode in the box", "310 20 1 60 re f 312 20 0.5 60 re f"],
		["under other content", "20 50 60 0.5 re f 10 40 80 20 re f"],
		["outside the clipping path", "0 0 10 10 re W n 20 50 60 0.5 re f"],
		["clipped to its own thickness", "20 50 m 80 50 l 79 51 l 21 51 l h W n 20 50 60 1 re f"],
	])("%s is not drawn as a vector", async (_, content) => {
		expect(await readRuleWidths(content)).toEqual([]);
	});
});

describe("on a redacted page", () => {
	const createNoteEntry = (box) => `/Annots [<</Subtype /Text /Rect [${box}] /Contents (Check the date)>>]`;
	const FIELD_PARTS = {
		catalog: "/AcroForm <</Fields [5 0 R] /DA (/Helv 12 Tf 0 g)>>",
		page: "/Annots [5 0 R]",
		objects: { 5: "<</Subtype /Widget /FT /Tx /T (city) /V (Hanoi) /Rect [20 20 120 40]>>" },
	};

	test("a note outside the box is kept", async () => {
		const pdf = await loadTestPdf(await redactBox({ page: createNoteEntry("20 20 40 40") }));
		expect(readNotes(pdf)).toMatchObject([{ text: "Check the date" }]);
	});

	test.each([
		["touches the box", "290 20 310 40"],
		["is off the page", "-40 20 -20 40"],
	])("a note that %s is removed", async (_, box) => {
		expect(await dumpPdf(await redactBox({ page: createNoteEntry(box) }))).not.toContain("Check");
	});

	async function redactBesideLink(label, uri) {
		const bytes = await redactBox({
			content: `BT /F1 12 Tf 22 26 Td (${label}) Tj ET`,
			resources: "/Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>",
			page: `/Annots [<</Subtype /Link /Rect [20 20 200 40] /A <</S /URI /URI (${uri})>>>>]`,
		});
		return dumpPdf(bytes);
	}

	test("a link whose address the page shows is kept", async () => {
		expect(await redactBesideLink("example.com/terms", "https://www.example.com/terms")).toContain("https://www");
	});

	test("a link whose address the page does not show is removed", async () => {
		expect(await redactBesideLink("Write to me", "mailto:annv88@example.com")).not.toContain("annv88");
	});

	test("a highlight keeps its position under /Rotate and an offset crop box", async () => {
		const highlight = "/Subtype /Highlight /C [0 0 0] /Rect [70 40 170 60] /QuadPoints [70 60 170 60 70 40 170 40]";
		const page = `/Rotate 90 /CropBox [50 20 350 180] /Annots [<<${highlight}>>]`;
		const bytes = await redactBox({ page }, { x: 20, y: 130, w: 20, h: 10 });
		expect(findInkRect(await renderPdfPage(bytes, 0))).toMatchObject({ x: 20, y: 20 });
	});

	test("a form field outside the box stays a field", async () => {
		const pdf = await loadTestPdf(await redactBox(FIELD_PARTS));
		expect(pdf.getForm().getTextField("city").getText()).toBe("Hanoi");
	});

	test("the value of a kept field is not repeated in the invisible text", async () => {
		const pdf = await loadTestPdf(await redactBox(FIELD_PARTS));
		expect(readPageContent(pdf.getPage(0))).not.toContain("BT");
	});

	test("a field whose appearance does not show its value is removed", async () => {
		const objects = {
			5: "<</Subtype /Widget /FT /Tx /T (city) /V (Hanoi) /Rect [20 20 120 40] /AP <</N 6 0 R>>>>",
			6: formatStream("", "/Subtype /Form /BBox [0 0 100 20]"),
		};
		expect(await dumpPdf(await redactBox({ ...FIELD_PARTS, objects }))).not.toContain("Hanoi");
	});

	test("a field loses its rollover appearance, which the user cannot see", async () => {
		const objects = {
			5: "<</Subtype /Widget /FT /Btn /Ff 65536 /T (hint) /Rect [20 20 120 40] /AP <</N 6 0 R /R 7 0 R>>>>",
			6: formatStream("", "/Subtype /Form /BBox [0 0 100 20]"),
			7: formatStream("BT (Hanoi) Tj ET", "/Subtype /Form /BBox [0 0 100 20]"),
		};
		expect(await dumpPdf(await redactBox({ ...FIELD_PARTS, objects }))).not.toContain("Hanoi");
	});

	test("a field loses its default value, which the user cannot see", async () => {
		const objects = { 5: "<</Subtype /Widget /FT /Tx /T (city) /DV (Hanoi) /V () /Rect [20 20 120 40]>>" };
		expect(await dumpPdf(await redactBox({ ...FIELD_PARTS, objects }))).not.toContain("Hanoi");
	});

	test("a radio group does not name its selected button if that is under the box", async () => {
		const bytes = await redactBox({
			catalog: "/AcroForm <</Fields [5 0 R]>>",
			page: "/Annots [6 0 R 7 0 R]",
			objects: {
				5: "<</FT /Btn /Ff 32768 /T (status) /V /Divorced /Kids [6 0 R 7 0 R]>>",
				6: "<</Subtype /Widget /Parent 5 0 R /AS /Off /Rect [20 20 40 40]>>",
				7: "<</Subtype /Widget /Parent 5 0 R /AS /Divorced /Rect [320 20 340 40]>>",
			},
		});
		expect(await dumpPdf(bytes)).not.toContain("Divorced");
	});
});
