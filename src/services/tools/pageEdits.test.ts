import { createTestServices, type TestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readPdfWords } from "@test/inspectPdf";
import { readDocumentPdfTexts } from "@test/readDocumentPdfTexts";
import { importPdf } from "@/services/import/importPdf";
import { cropPages } from "./cropPages";
import { copyWithPassword } from "./documentEdits";
import { rotatePages } from "./rotatePages";

let services: TestServices;

beforeEach(async () => {
	services = await createTestServices();
});

async function importTwoColumnPage() {
	const bytes = await drawTestPdf((page) => {
		page.drawText("Trái", { x: 20, y: 160 });
		page.drawText("Phải", { x: 220, y: 160 });
	});
	const file = services.platform.fileTransfer.addExternalFile("Hai cột.pdf", bytes);
	return { documentId: (await importPdf(services, { file }, JOB_CONTEXT)).id, title: "Bản sao" };
}

async function cropRightHalf(keepsHiddenContent: boolean) {
	const areas = [{ x: 0.5, y: 0, w: 0.5, h: 1 }];
	return cropPages(services, { ...(await importTwoColumnPage()), areas, keepsHiddenContent }, JOB_CONTEXT);
}

test("cropping removes the words outside the area from the PDF", async () => {
	expect(await readDocumentPdfTexts(services, await cropRightHalf(false))).toEqual(["Phải"]);
});

test.each([false, true])(
	"a crop with keepsHiddenContent %s stores the size and text of its area",
	async (keepsHiddenContent) => {
		const [page] = await services.documents.readPages((await cropRightHalf(keepsHiddenContent)).id);
		expect(page).toMatchObject({ size: { width: 200, height: 200 }, ocrText: "Phải" });
	},
);

test.each([90, 180, 270])("stored word boxes follow a rotation of %i degrees", async (rotation) => {
	const copy = await rotatePages(
		services,
		{ ...(await importTwoColumnPage()), pageIndexes: [0], rotation },
		JOB_CONTEXT,
	);
	const [{ text, box }] = (await services.documents.readPages(copy.id))[0].ocrBlocks[0].lines[0].words;
	const pdfWords = await readPdfWords(await services.platform.files.readBytes(copy.pdfPath), 0);
	expect(pdfWords.find((word) => word.text === text).box).toMatchObject({
		x: expect.closeTo(box.x, 0),
		y: expect.closeTo(box.y, 0),
	});
});

test("an unlocked copy stores the text that its protected source could not", async () => {
	const source = await importTestPdf(services, { password: "mật khẩu" });
	const copy = await copyWithPassword(
		services,
		{ documentId: source.id, title: "Bản sao", password: null },
		JOB_CONTEXT,
	);
	expect((await services.documents.readPages(copy.id))[0].ocrText).toBe("Điều 1");
});
