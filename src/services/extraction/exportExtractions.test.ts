import { addTestDocument } from "@test/addTestDocument";
import { createExtraction } from "@test/createExtraction";
import { createTestServices } from "@test/createTestServices";
import { createI18n } from "@/i18n/createI18n";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { exportExtractions } from "./exportExtractions";

const INVOICE = {
	taxCode: "0101234567",
	date: "05/01/2026",
	invoiceNumber: "0000313",
	total: "-540000",
	sellerName: "=Giấy Mẫu",
};

async function exportCsv(services, extractions) {
	await exportExtractions(services, { extractions, format: "csv" }, createI18n("en").t);
	return services.platform.sharedFiles[0].path;
}

async function exportLines(extractions) {
	const services = await createTestServices();
	return (await services.platform.files.readText(await exportCsv(services, extractions))).trim().split("\r\n");
}

test("an invoice's cells keep their types", async () => {
	expect((await exportLines([createExtraction(INVOICE)]))[1]).toBe(
		`"=""0101234567""",2026-01-05,"=""0000313""",,,-540000,,,'=Giấy Mẫu,,Reviewed`,
	);
});

test("the columns do not depend on which fields have values", async () => {
	expect((await exportLines([createExtraction({}, { type: "bizcard" })]))[0]).toBe(
		"Full name,Company,Phone,E-mail,Website,Status",
	);
});

test("the status column marks a duplicate", async () => {
	const lines = await exportLines([createExtraction(INVOICE), createExtraction(INVOICE, { status: "auto" })]);
	expect(lines[2]).toMatch(/,"Not reviewed, Duplicate"$/);
});

test("deleting a document deletes the exported file", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services);
	const path = await exportCsv(services, [createExtraction(INVOICE, { documentId: id })]);
	await deleteDocument(services, id);
	expect(await services.platform.files.getFileSize(path)).toBeNull();
});

test("invoices are exported in order of issue", async () => {
	const lines = await exportLines([createExtraction({ date: "01/02/2026" }), createExtraction({ date: "05/01/2026" })]);
	expect(lines.slice(1).map((line) => line.split(",")[1])).toEqual(["2026-01-05", "2026-02-01"]);
});

test("a file with the invoices of one month is named after that month", async () => {
	expect(await exportCsv(await createTestServices(), [createExtraction(INVOICE)])).toMatch(/\/Invoices 2026-01\.csv$/);
});

test("the exported fields of a protected document are deleted after sharing", async () => {
	const services = await createTestServices();
	jest.spyOn(services.documents, "findDocument").mockReturnValue({ passwordProtected: true });
	jest.useFakeTimers({ advanceTimers: true });
	const path = await exportCsv(services, [createExtraction(INVOICE)]);
	await jest.runAllTimersAsync();
	jest.useRealTimers();
	expect(await services.platform.files.getFileSize(path)).toBeNull();
});
