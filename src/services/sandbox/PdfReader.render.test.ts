import { degrees, rgb } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { decodeRgbaImage, getPixelColor, renderPdfPage } from "@test/inspectPdf";
import type { PdfReader } from "./PdfReader";

const RED = [255, 0, 0];
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const RED_INLINE_IMAGE = "BI /W 1 /H 1 /BPC 8 /CS /RGB /F /AHx ID FF0000> EI";

let pdfReader: PdfReader;
beforeAll(async () => {
	({ pdfReader } = await createTestServices());
});

function drawRedSquare(page) {
	page.drawRectangle({ x: 100, y: 100, width: 50, height: 50, color: rgb(1, 0, 0) });
}

function addContent(page, operators) {
	page.node.addContentStream(page.doc.context.register(page.doc.context.stream(operators)));
}

function createPdfWithoutEmbeddedFont(glyphName) {
	return drawTestPdf((page) => {
		const font = {
			Type: "Font",
			Subtype: "Type1",
			BaseFont: "TimesNewRomanPSMT",
			Encoding: { Differences: [65, glyphName] },
		};
		addContent(page, `BT ${page.node.newFontDictionary("F", page.doc.context.obj(font))} 100 Tf 20 50 Td (A) Tj ET`);
	});
}

function renderPng(bytes, options) {
	return pdfReader.readPdf({ bytes }, (pdf) => pdf.renderPage(0, { format: "png", maxSidePixels: 400, ...options }));
}

test("a page is rendered as displayed, with its crop box and rotation", async () => {
	const bytes = await drawTestPdf((page) => {
		drawRedSquare(page);
		page.setCropBox(100, 50, 300, 100);
		page.setRotation(degrees(90));
	});
	const image = await renderPdfPage(bytes, 0);
	expect([image.width, image.height]).toEqual([100, 300]);
	expect([getPixelColor(image, 75, 25), getPixelColor(image, 25, 25)]).toEqual([RED, WHITE]);
});

test("cropRect fills the image", async () => {
	const { bytes } = await renderPng(await drawTestPdf(drawRedSquare), { cropRect: { x: 100, y: 50, w: 100, h: 50 } });
	const image = await decodeRgbaImage(bytes);
	expect([image.width, image.height]).toEqual([400, 200]);
	expect([getPixelColor(image, 0, 0), getPixelColor(image, 199, 199), getPixelColor(image, 201, 0)]).toEqual([
		RED,
		RED,
		WHITE,
	]);
});

test("a render is at most 4096 pixels a side", async () => {
	const options = { maxSidePixels: 100_000, cropRect: { x: 0, y: 0, w: 400, h: 25 } };
	expect(await renderPng(await drawTestPdf(drawRedSquare), options)).toMatchObject({ width: 4096, height: 256 });
});

test("a redaction blackens every pixel that it touches, above a form field", async () => {
	const pdfBytes = await drawTestPdf((page) =>
		page.doc
			.getForm()
			.createTextField("name")
			.addToPage(page, { x: 0, y: 0, width: 400, height: 200, backgroundColor: rgb(1, 0, 0) }),
	);
	const { bytes } = await renderPng(pdfBytes, { redactionRects: [{ x: 10.9, y: 10.9, w: 9.2, h: 9.2 }] });
	const image = await decodeRgbaImage(bytes);
	expect([9, 10, 20, 21].map((offset) => getPixelColor(image, offset, offset))).toEqual([RED, BLACK, BLACK, RED]);
});

test("annotations are drawn", async () => {
	const annotation = { Type: "Annot", Subtype: "Square", Rect: [0, 0, 400, 200], IC: [1, 0, 0] };
	const bytes = await drawTestPdf(({ doc, node }) => node.addAnnot(doc.context.register(doc.context.obj(annotation))));
	expect(getPixelColor(await renderPdfPage(bytes, 0), 200, 100)).toEqual(RED);
});

test("a Vietnamese letter is drawn when its font is not embedded", async () => {
	const { bytes, hasMissingGlyphs } = await renderPng(await createPdfWithoutEmbeddedFont("uni1ED9"), {});
	expect((await decodeRgbaImage(bytes)).pixels.includes(0)).toBe(true);
	expect(hasMissingGlyphs).toBe(false);
});

test("a Chinese character whose font is not embedded is reported as missing", async () => {
	expect((await renderPng(await createPdfWithoutEmbeddedFont("uni4E2D"), {})).hasMissingGlyphs).toBe(true);
});

test("overlapping images count once in imageCoverage", async () => {
	const bytes = await drawTestPdf((page) =>
		addContent(page, `200 0 0 100 0 0 cm ${RED_INLINE_IMAGE} ${RED_INLINE_IMAGE}`),
	);
	expect((await pdfReader.readPdf({ bytes }, (pdf) => pdf.readPageText(0))).imageCoverage).toBe(0.25);
});

test.each([
	[100, 100],
	[1754, 400],
])(
	"reencodeImage with maxSidePixels %i turns a 400-pixel image into a JPEG %i pixels wide",
	async (maxSidePixels, expectedWidth) => {
		const imagePdf = await drawTestPdf((page) => addContent(page, `400 0 0 200 0 0 cm ${RED_INLINE_IMAGE}`));
		const { bytes } = await pdfReader.reencodeImage(imagePdf, { maxSidePixels, quality: 0.6 });
		expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
		expect((await decodeRgbaImage(bytes)).width).toBe(expectedWidth);
	},
);
