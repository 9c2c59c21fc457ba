import { FONT_BYTES } from "@test/drawTestPdf";
import { readPdfTexts, readPdfWords } from "@test/inspectPdf";
import { LINKED_PDF } from "@test/linkedPdf";
import { editTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { getBoundingRect } from "@/domain/geometry";
import { addPageNumbers, addWatermark } from "./stampPages";

const WATERMARK = { text: "BẢN SAO", layout: "horizontal", color: "#D32F2F", opacity: 0.3, scale: 1 };
const PAGE_NUMBERS = { edge: "top", alignment: "start", template: "{page}/{total}", firstPageIndex: 0, firstNumber: 1 };

function watermarkBlankPage(options) {
	return editTestPdf(writeOnePagePdf({}), (pdf) => addWatermark(pdf, { ...WATERMARK, ...options }, FONT_BYTES));
}

async function readPageNumberPosition(source) {
	const [{ box }] = await readPdfWords(
		await editTestPdf(source, (pdf) => addPageNumbers(pdf, PAGE_NUMBERS, FONT_BYTES)),
		0,
	);
	return [Math.round(box.x), Math.round(box.y)];
}

test("a Vietnamese watermark typed with combining marks is extracted composed", async () => {
	expect(await readPdfTexts(await watermarkBlankPage({ text: "Đã duyệt".normalize("NFD") }))).toEqual(["Đã duyệt"]);
});

test("a watermark fails with the characters that the font lacks", async () => {
	await expect(watermarkBlankPage({ text: "Copy 机密" })).rejects.toMatchObject({
		code: "pdfCharactersUnsupported",
		values: { characters: "机 密" },
	});
});

test.each(["horizontal", "diagonal", "tiled"])("a %s watermark of wide letters stays on the page", async (layout) => {
	const words = await readPdfWords(await watermarkBlankPage({ layout, text: "WOW MƯỜNG QUỐC" }), 0);
	const { x, y, w, h } = getBoundingRect(words.map((word) => word.box));
	expect(Math.min(x, y, 400 - x - w, 200 - y - h)).toBeGreaterThan(0);
});

test("page numbers can skip a cover", async () => {
	const bytes = await editTestPdf(LINKED_PDF, (pdf) =>
		addPageNumbers(pdf, { ...PAGE_NUMBERS, firstPageIndex: 1 }, FONT_BYTES),
	);
	expect((await readPdfTexts(bytes)).map((text) => text.match(/\d\/\d/)?.[0])).toEqual([undefined, "1/2", "2/2"]);
});

test.each([
	"/Rotate 0",
	"/Rotate 90 /MediaBox [-50 30 350 230]",
	"/Rotate 180 /MediaBox [0 0 600 600] /CropBox [100 150 500 350]",
	"/Rotate -90 /MediaBox [400 200 0 0] /CropBox [-20 -20 900 900]",
	"/UserUnit 2",
])("a page number is at the displayed top left with %s", async (page) => {
	expect(await readPageNumberPosition(writeOnePagePdf({ page }))).toEqual([10, 11]);
});

test.each([
	"2 0 0 2 0 0 cm",
	"2 0 0 2 0 0 cm q",
	"Q 2 0 0 2 0 0 cm",
	"2 0 0 2 0 0 cm q /Q <</Alt (a (b) Q)>> DP % Q",
	"2 0 0 2 0 0 cm q BI /W 3 /H 1 /BPC 8 /CS /G ID  Q  EI",
])("a page number is not displaced by the content %s", async (content) => {
	expect(await readPageNumberPosition(writeOnePagePdf({ content }))).toEqual([10, 11]);
});

test.each(["[]", "<</ExtGState [] /Font [] /XObject []>>"])(
	"a page with the resources %s is stamped",
	async (resources) => {
		const source = writeOnePagePdf({ page: `/Resources ${resources}` });
		const bytes = await editTestPdf(source, (pdf) => addWatermark(pdf, WATERMARK, FONT_BYTES));
		expect(await readPdfTexts(bytes)).toEqual(["BẢN SAO"]);
	},
);
