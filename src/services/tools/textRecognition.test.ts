import { createTestServices, type TestServices } from "@test/createTestServices";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readDocumentPdfTexts } from "@test/readDocumentPdfTexts";
import { makeDocumentSearchable } from "./makeDocumentSearchable";
import { recognizeDocumentText } from "./recognizeDocumentText";
import type { ToolInput } from "./ToolInput";

const RECOGNIZED_TEXT = "Hóa đơn";
let services: TestServices;

beforeEach(async () => {
	services = await createTestServices();
	services.platform.ocr.text = RECOGNIZED_TEXT;
});

async function importMixedPdf(password?: string) {
	return { documentId: (await importTestPdf(services, { pageTexts: ["Điều 1", ""], password })).id, title: "Bản sao" };
}

async function readStoredTexts({ documentId }: ToolInput) {
	return (await services.documents.readPages(documentId)).map((page) => page.ocrText);
}

test("recognition stores text for the pages that lack it", async () => {
	const input = await importMixedPdf();
	await recognizeDocumentText(services, input, JOB_CONTEXT);
	expect(await readStoredTexts(input)).toEqual(["Điều 1", RECOGNIZED_TEXT]);
});

test("a protected document's recognized text is returned but not stored", async () => {
	const input = await importMixedPdf("mật khẩu");
	expect((await recognizeDocumentText(services, input, JOB_CONTEXT))[1].ocrText).toBe(RECOGNIZED_TEXT);
	expect(await readStoredTexts(input)).toEqual(["", ""]);
});

test.each([
	["succeeds", async () => {}],
	["fails", () => Promise.reject(new Error("The OCR engine failed"))],
	["is cancelled", async (controller: AbortController) => controller.abort()],
])("no page image of a protected document remains after recognition %s", async (_outcome, onRecognize) => {
	const input = await importMixedPdf("mật khẩu");
	const expectedPaths = await services.platform.files.listPaths();
	const controller = new AbortController();
	const engineSpy = jest.spyOn(services.platform.ocr, "recognizeText").mockImplementation(async () => {
		await onRecognize(controller);
		return { text: "", blocks: [] };
	});
	await Promise.allSettled([recognizeDocumentText(services, input, { ...JOB_CONTEXT, signal: controller.signal })]);
	expect(engineSpy).toHaveBeenCalledTimes(1);
	expect(await services.platform.files.listPaths()).toEqual(expectedPaths);
});

test("recognition passes the script to the engine", async () => {
	const engineSpy = jest.spyOn(services.platform.ocr, "recognizeText");
	await recognizeDocumentText(services, { ...(await importMixedPdf()), script: "korean" }, JOB_CONTEXT);
	expect(engineSpy).toHaveBeenCalledWith(expect.any(String), "korean");
});

test("recognition that finds nothing names that cause", async () => {
	services.platform.ocr.text = "";
	const { id: documentId } = await importTestPdf(services, { pageTexts: [""] });
	await expect(recognizeDocumentText(services, { documentId }, JOB_CONTEXT)).rejects.toMatchObject({
		code: "noTextRecognized",
	});
});

test("a blank page among pages with text does not fail recognition", async () => {
	services.platform.ocr.text = "";
	const pages = await recognizeDocumentText(services, await importMixedPdf(), JOB_CONTEXT);
	expect(pages.map((page) => page.ocrText)).toEqual(["Điều 1", ""]);
});

test("a searchable copy gets a text layer even if the text was recognized earlier", async () => {
	const input = await importMixedPdf();
	await recognizeDocumentText(services, input, JOB_CONTEXT);
	const copy = await makeDocumentSearchable(services, input, JOB_CONTEXT);
	expect(await readDocumentPdfTexts(services, copy)).toEqual(["Điều 1", RECOGNIZED_TEXT]);
});

test('the scope "all" replaces existing text', async () => {
	const copy = await makeDocumentSearchable(services, { ...(await importMixedPdf()), scope: "all" }, JOB_CONTEXT);
	expect(await readDocumentPdfTexts(services, copy)).toEqual([RECOGNIZED_TEXT, RECOGNIZED_TEXT]);
});
