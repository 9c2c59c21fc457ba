import { PDFDocument } from "@cantoo/pdf-lib";
import { createOcrBlocks } from "@test/createOcrBlocks";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { createNumberedTexts, createTextPdf, importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { createDerivedDocument } from "./createDerivedDocument";
import { loadDocumentPdf } from "./loadDocumentPdf";
import { readDocumentPages } from "./readDocumentPages";
import { unlockDocument } from "./unlockDocument";

async function copyDocument(services, source, input = {}) {
	const pdf = input.pdf ?? (await loadDocumentPdf(services, source.id));
	return createDerivedDocument(
		services,
		{ title: "Bản sao", sourceDocumentIds: [source.id], pdf, ...input },
		JOB_CONTEXT,
	);
}

async function prepareSource(options) {
	const services = await createTestServices();
	return { services, source: await importTestPdf(services, options) };
}

async function readTexts(services, document) {
	return (await readDocumentPages(services, document.id)).map((page) => page.ocrText);
}

function openWithoutPassword({ pdfReader, platform }, document) {
	return pdfReader.readPdf({ files: platform.files, path: document.pdfPath }, async (pdf) => pdf.pageCount);
}

test("known text is kept and the other pages are read from the PDF", async () => {
	const { services, source } = await prepareSource({ pageTexts: ["Một", "Hai"] });
	const pageTexts = [{ ocrText: "Đã biết", ocrBlocks: createOcrBlocks("Đã biết") }];
	expect(await readTexts(services, await copyDocument(services, source, { pageTexts }))).toEqual(["Đã biết", "Hai"]);
});

test("a result refers to none of its source's files", async () => {
	const { services, source } = await prepareSource();
	const result = await copyDocument(services, source, { pageTexts: await readDocumentPages(services, source.id) });
	expect(await services.platform.files.readText(result.pagesPath)).not.toContain(source.id);
});

test("a result of 201 pages is refused", async () => {
	const { services, source } = await prepareSource();
	const pdf = await PDFDocument.load(await createTextPdf({ pageTexts: createNumberedTexts(201) }));
	await expect(copyDocument(services, source, { pdf })).rejects.toMatchObject({ code: "tooManyPages" });
});

test("the result of a protected source has its password", async () => {
	const { services, source } = await prepareSource({ password: "mật khẩu" });
	const result = await copyDocument(services, source);
	await expect(openWithoutPassword(services, result)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
	expect(await readTexts(services, result)).toEqual(["Điều 1"]);
});

test("unencrypted bytes that derive from a protected source are encrypted", async () => {
	const { services, source } = await prepareSource({ password: "mật khẩu" });
	const result = await copyDocument(services, source, { pdf: await createTextPdf() });
	await expect(openWithoutPassword(services, result)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a source that was locked meanwhile fails the job", async () => {
	const { services, source } = await prepareSource({ password: "mật khẩu" });
	const pdf = await loadDocumentPdf(services, source.id);
	services.passwords.clearPasswords();
	await expect(copyDocument(services, source, { pdf })).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a null password removes the protection", async () => {
	const { services, source } = await prepareSource({ password: "mật khẩu" });
	expect(await openWithoutPassword(services, await copyDocument(services, source, { password: null }))).toBe(1);
});

test("a result with a new password is locked until that password is entered", async () => {
	const { services, source } = await prepareSource();
	const result = await copyDocument(services, source, { password: "mới" });
	await expect(readTexts(services, result)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
	await unlockDocument(services, result.id, "mới");
	expect(await readTexts(services, result)).toEqual(["Điều 1"]);
});

test.each(["crash", "fullDisk"])("a %s leaves only complete documents", (fault) =>
	forEachStorageFault(fault, {
		prepareState: (services) => importTestPdf(services),
		runOperation: copyDocument,
		verifyState: async (services, source) => {
			const { documents } = services.documents.store.getState();
			expect(documents).toContainEqual(source);
			expect(await services.platform.files.listDirectory("documents")).toHaveLength(documents.length);
			for (const document of documents) expect(await openWithoutPassword(services, document)).toBe(1);
		},
	}),
);
