import { createTestServices, type TestServices } from "@test/createTestServices";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { loadTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { readDocumentPdfTexts } from "@test/readDocumentPdfTexts";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { compressDocument } from "./compressDocument";

const COMPRESSIBLE_CONTENT = "q Q ".repeat(1000);
let services: TestServices;

beforeEach(async () => {
	services = await createTestServices();
});

async function compressPage(content: string, password?: string) {
	const pdf = await loadTestPdf(writeOnePagePdf({ content }));
	const { id } = await createDerivedDocument(
		services,
		{ title: "Bản gốc", sourceDocumentIds: [], pdf, password },
		JOB_CONTEXT,
	);
	if (password) services.passwords.setPassword(id, password);
	return compressDocument(services, { documentId: id, title: "Bản nén", level: "medium" }, JOB_CONTEXT);
}

test("a compressed copy keeps the password of its source", async () => {
	const copy = await compressPage(COMPRESSIBLE_CONTENT, "mật khẩu");
	await expect(readDocumentPdfTexts(services, copy)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test.each([undefined, "mật khẩu"])("a document with password %s that cannot shrink gets no copy", async (password) => {
	expect(await compressPage("", password)).toBeNull();
	expect(services.documents.store.getState().documents.map(({ title }) => title)).toEqual(["Bản gốc"]);
});
