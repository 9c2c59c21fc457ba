import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { createInvoiceText } from "@test/invoiceTexts";
import { createTestPhoto } from "@test/scanDrafts";
import { scanTexts } from "@test/scanTexts";
import { getFieldValues } from "@/domain/extraction/Extraction";
import { PAPER_SIZES } from "@/domain/scan/paperSizes";
import { sumNumbers } from "@/lib/math";
import { createScanWriter } from "@/services/scan/createScanWriter";
import { storeInvoiceExtraction } from "./automaticExtraction";
import { loadExtraction } from "./extractDocument";
import { joinInvoices, splitInvoices } from "./regroupInvoices";
import { saveReviewedExtraction } from "./saveReviewedExtraction";

const TWO_INVOICES = [createInvoiceText(), createInvoiceText({ number: "Số: 00000314" })];

function listPageCounts(services) {
	return services.documents.store.getState().documents.map((document) => document.pageCount);
}

async function addTwoPageScan({ documents, platform }) {
	const imagePath = "temporary/page.jpg";
	await platform.files.writeBytes(imagePath, createTestPhoto(platform.skia));
	const page = { size: PAPER_SIZES.a4, imagePath, thumbnailPath: imagePath, captures: [], ocrText: "", ocrBlocks: [] };
	const writeContent = createScanWriter(platform, [page, page], JOB_CONTEXT.signal);
	return (await documents.createDocument({ title: "Hóa đơn", scanMode: "invoice" }, writeContent)).id;
}

function splitAtSecondPage(services, documentId) {
	return splitInvoices(services, { documentId, startPageIndexes: [1] }, JOB_CONTEXT);
}

async function saveSellerName(services, documentId, sellerName) {
	const extraction = await loadExtraction(services, documentId, "invoice");
	await saveReviewedExtraction(services, extraction, { ...getFieldValues(extraction.fields), sellerName });
}

test("joining keeps a value that the user typed", async () => {
	const services = await createTestServices();
	const [first, second] = await scanTexts(services, "invoice", TWO_INVOICES);
	await saveSellerName(services, first.id, "Giấy Mới");
	await joinInvoices(services, { documentId: second.id, targetDocumentId: first.id }, JOB_CONTEXT);
	expect((await loadExtraction(services, first.id)).fields.sellerName.value).toBe("Giấy Mới");
});

test("joining keeps a title that the user typed", async () => {
	const services = await createTestServices();
	const [first, second] = await scanTexts(services, "invoice", TWO_INVOICES);
	await services.documents.updateDocument(first.id, { title: "Giấy in quý 1" });
	await joinInvoices(services, { documentId: second.id, targetDocumentId: first.id }, JOB_CONTEXT);
	expect(services.documents.getDocument(first.id).title).toBe("Giấy in quý 1");
});

test("splitting keeps a typed value in the first part only", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services, { pageTexts: TWO_INVOICES });
	await saveSellerName(services, id, "Giấy Mới");
	await splitAtSecondPage(services, id);
	const { extractions } = await services.extractions.listExtractions();
	expect(extractions.map(({ fields }) => fields.sellerName.value)).toEqual(["Giấy Mới", "CÔNG TY TNHH GIẤY MẪU"]);
});

test("joining leaves one document with both pages", async () => {
	const services = await createTestServices();
	const [first, second] = await scanTexts(services, "invoice", TWO_INVOICES);
	await joinInvoices(services, { documentId: second.id, targetDocumentId: first.id }, JOB_CONTEXT);
	expect(listPageCounts(services)).toEqual([2]);
});

test("splitting a scan moves its later pages to a new document", async () => {
	const services = await createTestServices();
	await splitAtSecondPage(services, await addTwoPageScan(services));
	expect(listPageCounts(services)).toEqual([1, 1]);
});

test("splitting an imported PDF keeps the original whole", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services, { pageTexts: TWO_INVOICES });
	await splitAtSecondPage(services, id);
	expect(services.documents.getDocument(id).pageCount).toBe(2);
});

test("a split PDF has one row per invoice", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services, { pageTexts: TWO_INVOICES });
	await storeInvoiceExtraction(services, id);
	await splitAtSecondPage(services, id);
	const { extractions } = await services.extractions.listExtractions();
	expect(extractions.map(({ fields }) => fields.invoiceNumber.value)).toEqual(["00000313", "00000314"]);
});

test("a crash while splitting loses no page", async () => {
	await forEachStorageFault("crash", {
		prepareState: addTwoPageScan,
		runOperation: splitAtSecondPage,
		verifyState: async (services) => expect(sumNumbers(listPageCounts(services))).toBeGreaterThanOrEqual(2),
	});
});
