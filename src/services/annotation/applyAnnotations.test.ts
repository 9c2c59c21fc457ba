import { annotateTestPdf } from "@test/annotateTestPdf";
import { findInkRect, getMaxSideDistance } from "@test/findInkRect";
import { createTextPdf } from "@test/importTestPdf";
import { readPdfTexts, readPdfWords, renderPdfPage } from "@test/inspectPdf";
import { dumpPdf, writeOnePagePdf } from "@test/pdfDocuments";
import {
	createHighlight,
	createInk,
	createNote,
	createRedaction,
	createSignatureMark,
	createTextMark,
} from "@/domain/annotation/createAnnotations";
import { createDrawing } from "@/domain/annotation/Drawing";
import { loadTextMeasurer } from "./loadTextMeasurer";
import { readDocumentNotes } from "./readDocumentNotes";

const RECT = { x: 30, y: 40, w: 20, h: 20 };
const CENTER = { x: 40, y: 50 };
const PEN = { color: "#000000", strokeWidth: 8 };
const STROKE = [
	{ x: 0, y: 0 },
	{ x: 25, y: 15 },
	{ x: 40, y: 40 },
];
const MARK_FACTORIES = {
	highlight: (page) => createHighlight(page, [RECT], "#FFE066"),
	ink: (page) => createInk(page, STROKE, PEN),
	note: (page) => createNote(page, CENTER, "Xem lại điều 2"),
	redact: (page) => createRedaction(page, RECT),
	signature: (page) => createSignatureMark(page, CENTER, createDrawing([STROKE], PEN).drawing),
};

function createOffsetPdf(rotation) {
	return writeOnePagePdf({ page: `/Rotate ${rotation} /CropBox [50 20 350 180]`, content: "q 2 0 0 2 9 9 cm" });
}

function typeText(text) {
	return async ([page], services) => [
		createTextMark(
			page,
			{ anchor: { x: 30, y: 100 }, text, color: "#000000", fontSize: 12 },
			await loadTextMeasurer(services),
		),
	];
}

describe.each([0, 90, 180, 270])("on an offset page with /Rotate %i", (rotation) => {
	test.each(Object.keys(MARK_FACTORIES))("a %s mark is within 1 pt of its rect", async (kind) => {
		const { bytes } = await annotateTestPdf(createOffsetPdf(rotation), ([page]) => [
			{ ...MARK_FACTORIES[kind](page), rect: RECT },
		]);
		expect(getMaxSideDistance(findInkRect(await renderPdfPage(bytes, 0)), RECT)).toBeLessThanOrEqual(1);
	});

	test("text spans the width of its rect", async () => {
		const { bytes, annotations } = await annotateTestPdf(createOffsetPdf(rotation), typeText("AVATAR"));
		const [{ box }] = await readPdfWords(bytes, 0);
		expect([box.x, box.w]).toEqual([expect.closeTo(30, 0), expect.closeTo(annotations[0].rect.w, 0)]);
	});
});

test("a signature is a vector path", async () => {
	const { bytes } = await annotateTestPdf(createOffsetPdf(0), ([page]) => [MARK_FACTORIES.signature(page)]);
	expect(await dumpPdf(bytes)).toMatch(/4 4 m\n.* l\n.* c\n44 44 l\nS/);
});

test("Vietnamese text keeps its diacritics and line breaks", async () => {
	const { bytes } = await annotateTestPdf(createOffsetPdf(0), typeText("Đã duyệt\nNguyễn Thị Hằng".normalize("NFD")));
	expect(await readPdfTexts(bytes)).toEqual(["Đã duyệt\nNguyễn Thị Hằng"]);
});

test("typed text is part of the new document's search text", async () => {
	const { services, document } = await annotateTestPdf(await createTextPdf(), typeText("Đã duyệt"));
	expect(await services.platform.files.readText(document.searchTextPath)).toContain("da duyet");
});

test("a character that the font lacks is refused", async () => {
	await expect(annotateTestPdf(createOffsetPdf(0), typeText("合同"))).rejects.toMatchObject({
		code: "pdfCharactersUnsupported",
	});
});

test("a note is read back from the new PDF", async () => {
	const { services, document } = await annotateTestPdf(createOffsetPdf(0), ([page]) => [MARK_FACTORIES.note(page)]);
	expect(await readDocumentNotes(services, document.id)).toMatchObject([{ pageIndex: 0, text: "Xem lại điều 2" }]);
});
