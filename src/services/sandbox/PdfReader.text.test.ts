import { degrees } from "@cantoo/pdf-lib";
import { drawTestPdf } from "@test/drawTestPdf";
import { readPdfTexts, readPdfWords } from "@test/inspectPdf";

/** Draws each [text, x] on one baseline and returns the page's text. */
async function readDrawnRow(textRuns) {
	const bytes = await drawTestPdf((page) => {
		for (const [text, x] of textRuns) page.drawText(text, { x, y: 100 });
	});
	return (await readPdfTexts(bytes))[0];
}

test("Vietnamese text keeps its diacritics", async () => {
	expect(await readDrawnRow([["Hóa đơn giá trị gia tăng", 20]])).toBe("Hóa đơn giá trị gia tăng");
});

test("a row is split into lines at a wide gap, from left to right", async () => {
	expect(
		await readDrawnRow([
			["1.250.000", 250],
			["Tổng cộng", 20],
		]),
	).toBe("Tổng cộng\n1.250.000");
});

test("text drawn twice to simulate bold is read once", async () => {
	expect(
		await readDrawnRow([
			["Tổng cộng", 20],
			["Tổng", 21.5],
		]),
	).toBe("Tổng cộng");
});

test("a tax code printed as spaced digits is one word", async () => {
	expect(await readDrawnRow([["0 1 0 1 2 3 4 5 6 7 - 0 0 1", 20]])).toBe("0101234567-001");
});

test("a few single-digit numbers stay separate words", async () => {
	expect(await readDrawnRow([["1 2 3", 20]])).toBe("1 2 3");
});

test("text outside the page is omitted", async () => {
	expect(
		await readDrawnRow([
			["inside", 20],
			["outside", 500],
		]),
	).toBe("inside");
});

test("the value of a form field is part of the page's text", async () => {
	const bytes = await drawTestPdf((page) => {
		const field = page.doc.getForm().createTextField("phone");
		field.setText("0912345678");
		field.addToPage(page, { x: 20, y: 100, width: 200, height: 30 });
	});
	expect(await readPdfTexts(bytes)).toEqual(["0912345678"]);
});

test.each([
	[0, { x: 30, y: 34, w: 15, h: 20 }],
	[90, { x: 66, y: 30, w: 20, h: 15 }],
	[180, { x: 255, y: 66, w: 15, h: 20 }],
	[270, { x: 34, y: 255, w: 20, h: 15 }],
])("word boxes are in displayed points with /Rotate %i and an offset crop box", async (rotation, expectedBox) => {
	const bytes = await drawTestPdf((page) => {
		page.drawText("H", { x: 80, y: 100 });
		page.setCropBox(50, 30, 300, 120);
		page.setRotation(degrees(rotation));
	});
	const [{ box }] = await readPdfWords(bytes, 0);
	expect({ x: Math.round(box.x), y: Math.round(box.y), w: Math.round(box.w), h: Math.round(box.h) }).toEqual(
		expectedBox,
	);
});

test.each([0, 90, 180, 270])("a line reads forward with /Rotate %i", async (rotation) => {
	const bytes = await drawTestPdf((page) => {
		page.drawText("Hợp đồng mua bán", { x: 20, y: 100 });
		page.setRotation(degrees(rotation));
	});
	expect(await readPdfTexts(bytes)).toEqual(["Hợp đồng mua bán"]);
});
