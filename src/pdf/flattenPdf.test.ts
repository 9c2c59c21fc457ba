import { PDFHexString } from "@cantoo/pdf-lib";
import { FONT_BYTES } from "@test/drawTestPdf";
import { getPixelColor, readPdfTexts, readPdfWords, renderPdfPage } from "@test/inspectPdf";
import { dumpPdf, editTestPdf, formatStream, writeOnePagePdf } from "@test/pdfDocuments";
import { flattenPdf } from "./flattenPdf";

const RED_APPEARANCE = formatStream("1 0 0 rg 5 5 10 10 re f", "/BBox [5 5 15 15] /Matrix [0 1 -1 0 0 0]");

function flattenAnnotation(entries, catalog = "") {
	const objects = { 5: `<</Rect [100 80 300 120] ${entries}>>`, 6: RED_APPEARANCE };
	return editTestPdf(writeOnePagePdf({ page: "/Annots [5 0 R]", catalog, objects }), (pdf) =>
		flattenPdf(pdf, FONT_BYTES),
	);
}

function flattenField(value, entries = "/FT /Tx") {
	const field = `/Subtype /Widget /T (name) /DA (/F1 12 Tf 0 g) /V ${PDFHexString.fromText(value)} ${entries}`;
	return flattenAnnotation(field, "/AcroForm <</Fields [5 0 R]>>");
}

async function readAnnotationColor(bytes) {
	return getPixelColor(await renderPdfPage(bytes, 0), 290, 100);
}

test("a field without an appearance is drawn from its value", async () => {
	expect(await readPdfTexts(await flattenField("Nguyễn Thị Ánh"))).toEqual(["Nguyễn Thị Ánh"]);
});

test("a drop-down list shows its option's label, not its export value", async () => {
	expect(await readPdfTexts(await flattenField("HN", "/FT /Ch /Ff 131072 /Opt [[(HN) (Hanoi)]]"))).toEqual(["Hanoi"]);
});

test("a field that the form does not list keeps its value", async () => {
	expect(await readPdfTexts(await flattenAnnotation("/Subtype /Widget /FT /Tx /T (city) /V (Hanoi)"))).toEqual([
		"Hanoi",
	]);
});

test("the value of a short multiline field is drawn inside its box", async () => {
	const [{ box }] = await readPdfWords(await flattenField("An", "/FT /Tx /Ff 4096 /Rect [100 90 300 100]"), 0);
	expect(box.y + box.h).toBeLessThanOrEqual(110);
});

test("a flattened PDF has no form", async () => {
	expect(await dumpPdf(await flattenField("An"))).not.toMatch(/AcroForm|Widget/);
});

test("a field value that the font cannot draw fails", async () => {
	await expect(flattenField("王")).rejects.toMatchObject({ code: "pdfCharactersUnsupported" });
});

test("a password field is not drawn", async () => {
	expect(await readPdfTexts(await flattenField("hunter2", "/FT /Tx /Ff 8192"))).toEqual([""]);
});

test("a transformed appearance fills the annotation's rectangle", async () => {
	expect(await readAnnotationColor(await flattenAnnotation("/Subtype /Stamp /AP <</N 6 0 R>>"))).toEqual([255, 0, 0]);
});

test("a hidden annotation is not drawn", async () => {
	expect(await readAnnotationColor(await flattenAnnotation("/Subtype /Stamp /F 2 /AP <</N 6 0 R>>"))).toEqual([
		255, 255, 255,
	]);
});

test.each([
	["Yes", [255, 0, 0]],
	["Off", [255, 255, 255]],
])("a check box is drawn in its state %s", async (state, expected) => {
	expect(await readAnnotationColor(await flattenField("", `/FT /Btn /AS /${state} /AP <</N <</Yes 6 0 R>>>>`))).toEqual(
		expected,
	);
});

test("a highlight without an appearance becomes page content", async () => {
	const bytes = await flattenAnnotation("/Subtype /Highlight /C [1 1 0] /QuadPoints [100 120 300 120 100 80 300 80]");
	expect(await readAnnotationColor(bytes)).toEqual([255, 255, 0]);
	expect(await dumpPdf(bytes)).not.toContain("Highlight");
});

test("a note keeps its text", async () => {
	expect(await dumpPdf(await flattenAnnotation("/Subtype /Text /Contents (Call back) /AP <</N 6 0 R>>"))).toContain(
		"Call back",
	);
});

test("a check box whose state has no stream is drawn", async () => {
	const bytes = await flattenField("", "/FT /Btn /V /Yes /AS /Yes /MK <</BG [1 0 0]>> /AP <</N <</Yes <<>>>>>>");
	expect(await readAnnotationColor(bytes)).toEqual([255, 0, 0]);
});

test("the last line of a full multiline field is drawn inside its box", async () => {
	const words = await readPdfWords(await flattenField("Một\nHai\nBa", "/FT /Tx /Ff 4096"), 0);
	const { box } = words.find(({ text }) => text === "Ba");
	expect(box.y + box.h).toBeLessThanOrEqual(120);
});

test("a field has the font size of its form", async () => {
	const bytes = await flattenAnnotation(
		"/Subtype /Widget /FT /Tx /T (city) /V (Hanoi)",
		"/AcroForm <</Fields [5 0 R] /DA (/F1 7 Tf)>>",
	);
	expect(await dumpPdf(bytes)).toMatch(/Inter\S* 7 Tf/);
});

describe("a value that is wider in Inter than its field", () => {
	const ADDRESS = "Số 25 Nguyễn Thị Minh Khai, Bến Nghé, Sài Gòn";

	test.each([
		["text field", "/FT /Tx"],
		["drop-down list", "/FT /Ch /Ff 131072"],
	])("ends inside a %s", async (_, entries) => {
		const { box } = (await readPdfWords(await flattenField(ADDRESS, entries), 0)).at(-1);
		expect(box.x + box.w).toBeLessThanOrEqual(300);
	});

	test("ends inside a rotated field", async () => {
		const bytes = await flattenField(ADDRESS, "/FT /Tx /MK <</R 90>> /Rect [100 20 130 160]");
		const { box } = (await readPdfWords(bytes, 0)).find(({ text }) => text === "Gòn");
		expect(box.y).toBeGreaterThanOrEqual(40);
	});
});

describe("a comb field", () => {
	async function flattenCombField(value, cellCount) {
		const [text] = await readPdfTexts(await flattenField(value, `/FT /Tx /Ff 16777216 /MaxLen ${cellCount}`));
		return text;
	}

	test("has each decomposed letter in one cell", async () => {
		expect((await flattenCombField("HUẾ".normalize("NFD"), 5)).split(/\s+/)).toEqual(["H", "U", "Ế"]);
	});

	test("keeps a value that has more characters than cells", async () => {
		expect(await flattenCombField("0101234567-001", 10)).toBe("0101234567-001");
	});
});
