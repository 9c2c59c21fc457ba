import { createTestServices } from "@test/createTestServices";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { createDerivedDocument } from "./createDerivedDocument";
import { loadDocumentPdf } from "./loadDocumentPdf";
import { readDocumentPages } from "./readDocumentPages";
import { unlockDocument } from "./unlockDocument";

const PASSWORD = "mật khẩu";
const PDF_OPTIONS = { pageTexts: ["confidential salary"], password: PASSWORD };

async function importProtectedPdf() {
	const services = await createTestServices();
	return { services, document: await importTestPdf(services, PDF_OPTIONS) };
}

test("a protected document's password, text and images are never written, even to a temporary file", async () => {
	const services = await createTestServices();
	const { files, keyValueStores } = services.platform;
	const writeSpies = [jest.spyOn(files, "writeBytes"), jest.spyOn(files, "appendBytes")];
	const document = await importTestPdf(services, PDF_OPTIONS);
	const pageTexts = await readDocumentPages(services, document.id);
	await services.pageImages.loadImageUri({ document, pageIndex: 0, resolution: "thumbnail" });
	const pdf = await loadDocumentPdf(services, document.id);
	await createDerivedDocument(
		services,
		{ title: "Bản sao", sourceDocumentIds: [document.id], pdf, pageTexts },
		JOB_CONTEXT,
	);

	const writtenBytes = Buffer.concat([
		...writeSpies.flatMap((spy) => spy.mock.calls.map(([, bytes]) => bytes)),
		Buffer.from(JSON.stringify([...keyValueStores.logsByStoreId])),
	]);
	const imageSignatures = [Buffer.from("ffd8ffe0", "hex"), Buffer.from("89504e47", "hex")];
	expect(pageTexts[0].ocrText).toBe("confidential salary");
	expect([PASSWORD, "confidential", ...imageSignatures].filter((secret) => writtenBytes.includes(secret))).toEqual([]);
});

test("a document is locked after a restart", async () => {
	const { services, document } = await importProtectedPdf();
	const reading = readDocumentPages(await createTestServices(services.platform), document.id);
	await expect(reading).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a wrong password leaves the document locked", async () => {
	const { services, document } = await importProtectedPdf();
	services.passwords.clearPasswords();
	await expect(unlockDocument(services, document.id, "sai")).rejects.toMatchObject({ code: "pdfPasswordIncorrect" });
	expect(services.passwords.isLocked(document)).toBe(true);
});

test("a password typed with combining diacritics unlocks the document", async () => {
	const { services, document } = await importProtectedPdf();
	services.passwords.clearPasswords();
	await unlockDocument(services, document.id, PASSWORD.normalize("NFD"));
	expect(services.passwords.isLocked(document)).toBe(false);
});

test("going to the background drops the password with the cached text and images", async () => {
	const { services, document } = await importProtectedPdf();
	const imageRequest = { document, pageIndex: 0, resolution: "thumbnail" };
	await services.pageImages.loadImageUri(imageRequest);
	await readDocumentPages(services, document.id);
	services.platform.lifecycle.setState("background");
	await expect(services.pageImages.loadImageUri(imageRequest)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
	await expect(readDocumentPages(services, document.id)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a password that a screen retains survives the background", async () => {
	const { services, document } = await importProtectedPdf();
	services.passwords.retainPassword(document.id);
	services.platform.lifecycle.setState("background");
	expect(services.passwords.isLocked(document)).toBe(false);
});

test("removing a document drops its password", async () => {
	const { services, document } = await importProtectedPdf();
	await services.documents.removeDocument(document.id);
	expect(services.passwords.store.getState().size).toBe(0);
});
