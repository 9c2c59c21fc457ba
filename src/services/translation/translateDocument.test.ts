import { addTestDocument, createTextWriter } from "@test/addTestDocument";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { DictionaryTranslator } from "@test/fakes/DictionaryTranslator";
import pageFixture from "@test/fixtures/translation-page-v1.json";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import type { DocumentRecord } from "@/domain/document";
import type { LanguagePair } from "@/domain/translation/languages";
import { getTranslatedText } from "@/domain/translation/TranslationPage";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { saveTranslationPdf, shareTranslationText } from "./saveTranslation";
import { listSourcePages } from "./sourcePages";
import { translateDocument } from "./translateDocument";
import { restoreTranslationPages } from "./translationFiles";

const VIETNAMESE_PAIR: LanguagePair = { from: "vi", to: "en" };
const CHINESE_PAIR: LanguagePair = { from: "zh", to: "en" };

let translator: DictionaryTranslator;
let services: TestServices;

beforeEach(async () => {
	translator = new DictionaryTranslator({ Điều: "Article", 合同: "Contract" });
	services = { ...(await createTestServices()), translator };
});

afterEach(() => jest.useRealTimers());

async function restorePages(document: DocumentRecord, pair = VIETNAMESE_PAIR) {
	const sourcePages = await listSourcePages(document, await readDocumentPages(services, document.id));
	return restoreTranslationPages(services.platform.files, { document, pair }, sourcePages);
}

async function translatePages(document: DocumentRecord, pair = VIETNAMESE_PAIR, context = JOB_CONTEXT) {
	return translateDocument(services, { document, pair, pages: await restorePages(document, pair) }, context);
}

async function createOutput(document: DocumentRecord) {
	return { documentId: document.id, title: "Contract", language: "en" as const, pages: await translatePages(document) };
}

function hasStoredTranslation() {
	return [...services.platform.files.bytesByPath.values()].some((bytes) => Buffer.from(bytes).includes("Article"));
}

function writePageFile(document: DocumentRecord, json: string) {
	return services.platform.files.writeText(`${document.pagesPath}.cache/translation-vi-en/0.json`, json);
}

test("wrapped lines reach the translator as one paragraph", async () => {
	const pageTexts = ["Hai bên không tiết lộ tài liệu và số liệu\ncủa nhau cho bên thứ ba."];
	await translatePages(await addTestDocument(services, { pageTexts }));
	expect(translator.receivedParagraphs).toEqual(["Hai bên không tiết lộ tài liệu và số liệu của nhau cho bên thứ ba."]);
});

test("a cancelled translation resumes after the last finished page", async () => {
	const document = await addTestDocument(services, { pageTexts: ["Điều 1", "Điều 2", "Điều 3"] });
	const controller = new AbortController();
	const reportProgress = (completedCount: number) => completedCount === 1 && controller.abort();
	await expect(
		translatePages(document, VIETNAMESE_PAIR, { signal: controller.signal, reportProgress }),
	).rejects.toThrow();
	expect(getTranslatedText(await translatePages(document))).toBe("Article 1\n\nArticle 2\n\nArticle 3");
	expect(translator.receivedParagraphs).toEqual(["Điều 1", "Điều 2", "Điều 3"]);
});

test("the pages before startPageIndex are neither recognized nor translated", async () => {
	const document = await addTestDocument(services, { pageTexts: ["", "Điều 2", "Điều 3"] });
	const input = { document, pair: VIETNAMESE_PAIR, pages: await restorePages(document), startPageIndex: 2 };
	const pages = await translateDocument(services, input, JOB_CONTEXT);
	expect(pages.map((page) => page.status)).toEqual(["pending", "pending", "translated"]);
});

test("blank pages count as translated", async () => {
	services.platform.ocr.text = "";
	const pages = await translatePages(await addTestDocument(services, { pageTexts: ["", "Điều 1", ""] }));
	expect(pages.map((page) => page.status)).toEqual(["translated", "translated", "translated"]);
});

test("a Chinese source is recognized again with the Chinese script", async () => {
	services.platform.ocr.text = "合同";
	const recognizeText = jest.spyOn(services.platform.ocr, "recognizeText");
	const pages = await translatePages(await addTestDocument(services, { pageTexts: ["A lal"] }), CHINESE_PAIR);
	expect(recognizeText).toHaveBeenCalledWith(expect.any(String), "chinese");
	expect(getTranslatedText(pages)).toBe("Contract");
});

test("a wrong source script is reported and leaves the document's text unchanged", async () => {
	const document = await addTestDocument(services);
	await expect(translatePages(document, CHINESE_PAIR)).rejects.toMatchObject({ code: "sourceTextMissing" });
	expect((await services.documents.readPages(document.id))[0].ocrText).toBe("Điều 1");
});

test("nothing of a protected document's translation is stored", async () => {
	const pages = await translatePages(await importTestPdf(services, { password: "secret" }));
	expect(getTranslatedText(pages)).toBe("Article 1");
	expect(hasStoredTranslation()).toBe(false);
});

test.each<[string, (documentId: string) => Promise<unknown>]>([
	["deleting", (documentId) => deleteDocument(services, documentId)],
	["editing", (documentId) => services.documents.replaceContent(documentId, createTextWriter(services, ["Mới"]))],
])("%s a document deletes its stored translation", async (_, changeDocument) => {
	const document = await addTestDocument(services);
	await translatePages(document);
	expect(hasStoredTranslation()).toBe(true);
	await changeDocument(document.id);
	expect(hasStoredTranslation()).toBe(false);
});

test("a version 1 page file is read", async () => {
	const document = await addTestDocument(services);
	await writePageFile(document, JSON.stringify(pageFixture));
	expect(getTranslatedText(await restorePages(document))).toBe("Contract");
});

test("a truncated page file is translated again", async () => {
	const document = await addTestDocument(services);
	await writePageFile(document, JSON.stringify(pageFixture).slice(0, 50));
	expect(getTranslatedText(await translatePages(document))).toBe("Article 1");
});

test("the text file holds the translation", async () => {
	await shareTranslationText(services, await createOutput(await addTestDocument(services)));
	expect(await services.platform.files.readText(services.platform.sharedFiles[0].path)).toBe("Article 1\n");
});

test("the text file of a protected document is deleted after it is shared", async () => {
	const output = await createOutput(await importTestPdf(services, { password: "secret" }));
	jest.useFakeTimers({ advanceTimers: true });
	await shareTranslationText(services, output);
	await jest.advanceTimersByTimeAsync(61_000);
	expect(hasStoredTranslation()).toBe(false);
});

test("markup in a translation is printed as text", async () => {
	const document = await addTestDocument(services, { pageTexts: ["<img>"] });
	await saveTranslationPdf(services, await createOutput(document), JOB_CONTEXT);
	expect(services.platform.htmlPrinter.requests[0].html).toContain("&#60;img&#62;");
});

test("the PDF of a protected document's translation is protected", async () => {
	const output = await createOutput(await importTestPdf(services, { password: "secret" }));
	expect((await saveTranslationPdf(services, output, JOB_CONTEXT)).passwordProtected).toBe(true);
});
