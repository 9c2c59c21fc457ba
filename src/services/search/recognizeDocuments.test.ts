import { createTestServices } from "@test/createTestServices";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { recognizeDocuments } from "./recognizeDocuments";

async function createScannedLibrary() {
	const services = await createTestServices();
	services.platform.ocr.text = "Hóa đơn";
	const documents = [
		await importTestPdf(services, { pageTexts: [""] }),
		await importTestPdf(services, { pageTexts: [""] }),
	];
	const readSearchTexts = () =>
		Promise.all(
			documents.map(({ id }) => services.platform.files.readText(services.documents.getDocument(id).searchTextPath)),
		);
	return { services, documents, readSearchTexts };
}

test("a document without any text does not stop the next one", async () => {
	const { services, documents, readSearchTexts } = await createScannedLibrary();
	jest.spyOn(services.platform.ocr, "recognizeText").mockResolvedValueOnce({ text: "", blocks: [] });
	expect(await recognizeDocuments(services, documents, JOB_CONTEXT)).toBe(1);
	expect(await readSearchTexts()).toEqual(["", "hoa don"]);
});

test("a failure is reported after the remaining documents are recognized", async () => {
	const { services, documents, readSearchTexts } = await createScannedLibrary();
	jest.spyOn(services.platform.ocr, "recognizeText").mockRejectedValueOnce(new Error("The engine failed"));
	await expect(recognizeDocuments(services, documents, JOB_CONTEXT)).rejects.toThrow("The engine failed");
	expect(await readSearchTexts()).toEqual(["", "hoa don"]);
});

test("a cancellation keeps the text of the finished documents", async () => {
	const { services, documents, readSearchTexts } = await createScannedLibrary();
	const controller = new AbortController();
	const reportProgress = (pageCount: number) => pageCount === 1 && controller.abort();
	const recognizing = recognizeDocuments(services, documents, { signal: controller.signal, reportProgress });
	await expect(recognizing).rejects.toThrow("cancelled");
	expect(await readSearchTexts()).toEqual(["hoa don", ""]);
});
