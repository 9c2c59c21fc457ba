import { readFileSync } from "node:fs";
import { addTestDocument, createTextWriter } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { createInvoiceText } from "@test/invoiceTexts";
import { getFieldValues } from "@/domain/extraction/Extraction";
import { readExtractionFile } from "@/services/documents/documentFiles";
import { storeInvoiceExtraction } from "./automaticExtraction";
import { loadExtraction } from "./extractDocument";
import { saveReviewedExtraction } from "./saveReviewedExtraction";

async function addInvoice(services) {
	const { id } = await addTestDocument(services, { pageTexts: [createInvoiceText()] });
	await storeInvoiceExtraction(services, id);
	return loadExtraction(services, id);
}

function saveChanges(services, extraction, changes) {
	return saveReviewedExtraction(services, extraction, { ...getFieldValues(extraction.fields), ...changes });
}

test("saved values are reviewed and survive a restart", async () => {
	const services = await createTestServices();
	const { documentId } = await saveChanges(services, await addInvoice(services), { total: "99" });
	expect(await loadExtraction(await createTestServices(services.platform), documentId)).toMatchObject({
		status: "reviewed",
		fields: { total: { value: "99", confidence: 1 } },
	});
});

test("an automatic title follows a corrected number", async () => {
	const services = await createTestServices();
	const { documentId } = await saveChanges(services, await addInvoice(services), { invoiceNumber: "318" });
	expect(services.documents.getDocument(documentId).title).toBe("Giấy Mẫu · HĐ 318");
});

test("a title that the user typed is kept", async () => {
	const services = await createTestServices();
	const extraction = await addInvoice(services);
	await services.documents.updateDocument(extraction.documentId, { title: "Giấy in" });
	await saveChanges(services, extraction, { invoiceNumber: "318" });
	expect(services.documents.getDocument(extraction.documentId).title).toBe("Giấy in");
});

test("the document index holds no tax code or amount", async () => {
	const services = await createTestServices();
	await addInvoice(services);
	expect(JSON.stringify(services.documents.store.getState())).not.toMatch(/0101234565|1350000/);
});

test("replacing a document's content keeps its extraction file", async () => {
	const services = await createTestServices();
	const { documentId } = await addInvoice(services);
	await services.documents.replaceContent(documentId, createTextWriter(services, ["Trang mới"]));
	const restarted = await createTestServices(services.platform);
	expect((await restarted.extractions.listExtractions()).extractions).toHaveLength(1);
});

test("an unreadable extraction is counted and hides no other", async () => {
	const services = await createTestServices();
	const { documentId } = await addInvoice(services);
	await addInvoice(services);
	await services.platform.files.writeText(services.documents.getDocument(documentId).extractionPath, "{");
	const restarted = await createTestServices(services.platform);
	expect(await restarted.extractions.listExtractions()).toMatchObject({ extractions: [{}], unreadableCount: 1 });
});

test("a crash while saving leaves the old or the new values", async () => {
	await forEachStorageFault("crash", {
		prepareState: addInvoice,
		runOperation: (services, extraction) => saveChanges(services, extraction, { total: "99" }),
		verifyState: async (services) => {
			const { extractions } = await services.extractions.listExtractions();
			expect(["1350000", "99"]).toContain(extractions[0].fields.total.value);
		},
	});
});

test("a version 1 file can be read", async () => {
	const { files } = (await createTestServices()).platform;
	await files.writeText("fixture/extraction.json", readFileSync("test/fixtures/extraction-v1.json", "utf8"));
	expect((await readExtractionFile(files, "fixture/extraction.json")).fields.total.value).toBe("1350000");
});
