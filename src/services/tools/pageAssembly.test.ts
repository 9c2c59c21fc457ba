import { addTestDocument } from "@test/addTestDocument";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { createNumberedTexts, importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readDocumentPdfTexts } from "@test/readDocumentPdfTexts";
import { addTestDraft } from "@test/scanDrafts";
import { CancellationError } from "@/lib/cancellation";
import { extractPages } from "./extractPages";
import { insertPages } from "./insertPages";
import { mergeDocuments } from "./mergeDocuments";
import { splitDocument } from "./splitDocument";
import type { ToolInput } from "./ToolInput";

let services: TestServices;
let input: ToolInput;

beforeEach(async () => {
	services = await createTestServices();
	input = { documentId: (await importTestPdf(services, { pageTexts: createNumberedTexts(3) })).id, title: "Bản sao" };
});

const PARTS = [
	{ title: "Phần 1", firstIndex: 0, lastIndex: 1 },
	{ title: "Phần 2", firstIndex: 1, lastIndex: 2 },
];

function mergeWith(documentId: string) {
	return mergeDocuments(services, { title: "Bản ghép", documentIds: [input.documentId, documentId] }, JOB_CONTEXT);
}

test("a merge with a protected document has its password and its text", async () => {
	const other = await importTestPdf(services, { password: "mật khẩu" });
	expect(await readDocumentPdfTexts(services, await mergeWith(other.id), "mật khẩu")).toEqual([
		"Trang 1",
		"Trang 2",
		"Trang 3",
		"Điều 1",
	]);
});

test("a merge of 201 pages is refused before a file is read", async () => {
	const other = await addTestDocument(services, { pageTexts: Array(198).fill("") });
	const readBytes = jest.spyOn(services.platform.files, "readBytes");
	await expect(mergeWith(other.id)).rejects.toMatchObject({ code: "tooManyPages", values: { pageCount: 201 } });
	expect(readBytes).not.toHaveBeenCalled();
});

test("extracted pages keep their stored text in the new order", async () => {
	const copy = await extractPages(services, { ...input, pageIndexes: [2, 0] }, JOB_CONTEXT);
	expect((await services.documents.readPages(copy.id)).map((page) => page.ocrText)).toEqual(["Trang 3", "Trang 1"]);
});

test("overlapping parts of a split each have the shared page", async () => {
	const parts = await splitDocument(services, { ...input, parts: PARTS }, JOB_CONTEXT);
	expect(await Promise.all(parts.map((part) => readDocumentPdfTexts(services, part)))).toEqual([
		["Trang 1", "Trang 2"],
		["Trang 2", "Trang 3"],
	]);
});

test("a split that is cancelled after its first part leaves no part", async () => {
	const controller = new AbortController();
	const context = {
		signal: controller.signal,
		reportProgress: (completedCount) => completedCount === 1 && controller.abort(),
	};
	await expect(splitDocument(services, { ...input, parts: PARTS }, context)).rejects.toThrow(CancellationError);
	expect(services.documents.store.getState().documents.map(({ id }) => id)).toEqual([input.documentId]);
});

test("a document can be inserted into itself", async () => {
	const copy = await insertPages(
		services,
		{ ...input, source: { documentId: input.documentId }, pageIndex: 1 },
		JOB_CONTEXT,
	);
	expect(await readDocumentPdfTexts(services, copy)).toEqual([1, 1, 2, 3, 2, 3].map((number) => `Trang ${number}`));
});

test("an inserted photo has its recognized text", async () => {
	const source = { draftId: (await addTestDraft(services)).id };
	const copy = await insertPages(services, { ...input, source, pageIndex: 0 }, JOB_CONTEXT);
	expect(await readDocumentPdfTexts(services, copy)).toEqual([
		"Hóa đơn giá trị gia tăng",
		"Trang 1",
		"Trang 2",
		"Trang 3",
	]);
});

test("a failed insertion keeps the photos", async () => {
	const source = { draftId: (await addTestDraft(services)).id };
	jest.spyOn(services.platform.files, "appendBytes").mockRejectedValue(new Error("Write failed"));
	await expect(insertPages(services, { ...input, source, pageIndex: 0 }, JOB_CONTEXT)).rejects.toThrow("Write failed");
	expect(services.drafts.getDraft(source.draftId).captures).toHaveLength(1);
});
