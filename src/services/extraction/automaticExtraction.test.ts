import { readFileSync } from "node:fs";
import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { createInvoiceText } from "@test/invoiceTexts";
import { addTestDraft, addTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { scanTexts } from "@test/scanTexts";
import { FULL_FRAME_CORNERS } from "@/domain/geometry";
import { savePdfToBytes } from "@/pdf/savePdf";
import { importPdf } from "@/services/import/importPdf";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { createEditDraft } from "@/services/scan/createEditDraft";
import { loadExtraction } from "./extractDocument";
import { saveReviewedExtraction } from "./saveReviewedExtraction";

const OTHER_INVOICE = createInvoiceText({ number: "Số: 00000314" });

async function importTexts(services, pageTexts, password) {
	const { crypto, fileTransfer } = services.platform;
	const pdf = await loadDocumentPdf(services, (await addTestDocument(services, { pageTexts })).id);
	const file = fileTransfer.addExternalFile("Hóa đơn.pdf", await savePdfToBytes(pdf, { crypto, password }));
	return importPdf(services, { file, password }, JOB_CONTEXT);
}

test("a batch becomes one document per invoice, named after its seller and number", async () => {
	const pageTexts = [createInvoiceText(), "Tiếp theo trang trước", OTHER_INVOICE];
	expect(await scanTexts(await createTestServices(), "invoice", pageTexts)).toMatchObject([
		{ title: "Giấy Mẫu · HĐ 313", pageCount: 2 },
		{ title: "Giấy Mẫu · HĐ 314", pageCount: 1 },
	]);
});

test("a single invoice keeps the title that the user typed", async () => {
	const services = await createTestServices();
	services.platform.ocr.text = createInvoiceText();
	const { id } = await addTestDraft(services, { mode: "invoice" });
	await services.drafts.updateDraft(id, () => ({ title: "Giấy in", isTitleCustom: true }));
	expect(await saveTestDraft(services, id)).toMatchObject([{ title: "Giấy in" }]);
});

test("each card's text decides its type", async () => {
	const services = await createTestServices();
	await scanTexts(services, "card", ["CĂN CƯỚC CÔNG DÂN", "Trần Thu Hà\n0903 555 018"]);
	expect((await services.extractions.listExtractions()).extractions).toMatchObject([
		{ type: "idcard" },
		{ type: "bizcard" },
	]);
});

test("a card is titled with its holder's name", async () => {
	const [document] = await scanTexts(await createTestServices(), "card", ["CĂN CƯỚC CÔNG DÂN\nHọ và tên: LÊ MINH AN"]);
	expect(document.title).toBe("Lê Minh An");
});

test("an ID card's fields come from the QR code in its photo", async () => {
	const services = await createTestServices();
	services.platform.ocr.text = "CĂN CƯỚC CÔNG DÂN";
	const { id } = await services.drafts.createDraft({ mode: "card", title: "Thẻ" });
	await addTestPhoto(services, id, {}, readFileSync("dev/public/pages/id-card-front.jpg"));
	await updateTestCapture(services, id, 0, { corners: FULL_FRAME_CORNERS });
	const [document] = await saveTestDraft(services, id);
	expect((await loadExtraction(services, document.id)).fields.name.value).toBe("NGUYỄN THỊ MINH AN");
});

test("editing a scan keeps its reviewed values", async () => {
	const services = await createTestServices();
	const [{ id }] = await scanTexts(services, "invoice", [createInvoiceText()]);
	await saveReviewedExtraction(services, await loadExtraction(services, id), { total: "99" });
	await saveTestDraft(services, (await createEditDraft(services, id)).id);
	expect((await loadExtraction(services, id)).fields.total.value).toBe("99");
});

test("an imported e-invoice is recognized", async () => {
	const services = await createTestServices();
	const document = await importTexts(services, [createInvoiceText()]);
	expect((await services.extractions.readExtraction(document)).fields.total.value).toBe("1350000");
});

test("an imported contract that mentions invoices adds no row", async () => {
	const text = "HỢP ĐỒNG\nMã số thuế: 0101234565\nHóa đơn giá trị gia tăng do bên A xuất.\nTổng cộng: 1.350.000";
	expect((await importTexts(await createTestServices(), [text])).extractionPath).toBeUndefined();
});

test("no fields of a protected import are stored", async () => {
	const document = await importTexts(await createTestServices(), [createInvoiceText()], "mật khẩu");
	expect(document.extractionPath).toBeUndefined();
});

test("an import with several invoices reads the first and says that there are more", async () => {
	const services = await createTestServices();
	const document = await importTexts(services, [createInvoiceText(), OTHER_INVOICE]);
	expect(await services.extractions.readExtraction(document)).toMatchObject({
		fields: { invoiceNumber: { value: "00000313" } },
		hasFurtherInvoices: true,
	});
});

test("a PDF without text is read with OCR on request", async () => {
	const services = await createTestServices();
	services.platform.ocr.text = createInvoiceText();
	const { id } = await importTexts(services, [""]);
	expect((await loadExtraction(services, id)).fields.total.value).toBe("1350000");
});

test("a tool's copy adds no row", async () => {
	const services = await createTestServices();
	const { id } = await importTexts(services, [createInvoiceText()]);
	const pdf = await loadDocumentPdf(services, id);
	await createDerivedDocument(services, { title: "Bản sao", pdf, sourceDocumentIds: [id] }, JOB_CONTEXT);
	expect((await services.extractions.listExtractions()).extractions).toMatchObject([{ documentId: id }]);
});
