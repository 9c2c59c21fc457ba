import { PDFDocument } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { createNumberedTexts, createTextPdf, importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { concatBytes } from "@/lib/concatBytes";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { importPdf } from "./importPdf";

async function importBytes(services, bytes, fileChanges = {}) {
	const file = { ...services.platform.fileTransfer.addExternalFile("Tệp.pdf", bytes), ...fileChanges };
	return importPdf(services, { file }, JOB_CONTEXT);
}

test("the original bytes are kept", async () => {
	const services = await createTestServices();
	const bytes = await createTextPdf();
	const document = await importBytes(services, bytes);
	expect(await services.platform.files.readBytes(document.pdfPath)).toEqual(bytes);
});

test("a PDF's own text is stored for search", async () => {
	const services = await createTestServices();
	const document = await importTestPdf(services, { pageTexts: ["Hóa đơn", "Tổng cộng"] });
	expect(await services.platform.files.readText(document.searchTextPath)).toBe("hoa don\ftong cong");
});

test("a long PDF is committed before its text is read", async () => {
	const services = await createTestServices();
	const document = await importTestPdf(services, { pageTexts: createNumberedTexts(12) });
	expect(document.isTextPending).toBe(true);
	expect((await readDocumentPages(services, document.id))[11].ocrText).toBe("Trang 12");
});

test("text that a killed app left unread is stored after the next launch", async () => {
	const services = await createTestServices();
	jest.spyOn(services.pageTexts, "storePendingTexts").mockResolvedValue();
	const document = await importTestPdf(services, { pageTexts: createNumberedTexts(12) });
	const { documents } = await createTestServices(services.platform);
	await new Promise((resolve) => documents.store.subscribe(resolve));
	expect((await documents.readPages(document.id))[11].ocrText).toBe("Trang 12");
});

test("a PDF with only an owner password opens as an unprotected document", async () => {
	const pdf = await PDFDocument.load(await createTextPdf());
	pdf.encrypt({ ownerPassword: "owner" });
	const document = await importBytes(await createTestServices(), await pdf.save({ useObjectStreams: false }));
	expect(document.passwordProtected).toBe(false);
});

test("a PDF with extra bytes before and after it is imported", async () => {
	const bytes = concatBytes([new TextEncoder().encode("\ufeff\r\n"), await createTextPdf(), new Uint8Array(2000)]);
	expect(await importBytes(await createTestServices(), bytes)).toMatchObject({ pageCount: 1, searchable: true });
});

test.each([
	["an empty file", "", "fileEmpty"],
	["a web page", "<!doctype html><p>Sign in</p>", "fileNotPdf"],
	["a zip archive that holds a PDF", "PK\x03\x04 a.pdf%PDF-1.7", "fileNotPdf"],
	["a PDF without objects", "%PDF-1.7\n%%EOF", "pdfDamaged"],
])("%s is refused and leaves no file", async (_description, content, code) => {
	const services = await createTestServices();
	await expect(importBytes(services, new TextEncoder().encode(content))).rejects.toMatchObject({ code });
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("an interrupted download is refused as damaged", async () => {
	const bytes = await createTextPdf();
	const importing = importBytes(await createTestServices(), bytes.subarray(0, bytes.length / 2));
	await expect(importing).rejects.toMatchObject({ code: "pdfDamaged" });
});

test("a file above 100 MB is refused before it is copied", async () => {
	const services = await createTestServices();
	const importing = importBytes(services, await createTextPdf(), { sizeBytes: 100_000_001 });
	await expect(importing).rejects.toMatchObject({ code: "fileTooLarge", values: { sizeMegabytes: 101 } });
	expect(services.platform.files.changeCount).toBe(0);
});

test("a file above 100 MB is refused even if its provider reports no size", async () => {
	const importing = importBytes(await createTestServices(), new Uint8Array(100_000_001), { sizeBytes: null });
	await expect(importing).rejects.toMatchObject({ code: "fileTooLarge" });
});
