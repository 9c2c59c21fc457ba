import { PDFDocument } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { listUnreferencedPaths } from "@test/listUnreferencedPaths";
import type { OfficeLayout } from "@/domain/sandbox/officeMethods";
import { ImportQueue } from "@/services/import/ImportQueue";

const PAGE_SIZES = [
	{ width: 595, height: 842 },
	{ width: 842, height: 595 },
];

function queueOfficeFile(services) {
	const { fileTransfer, sandboxHost } = services.platform;
	const layout: OfficeLayout = {
		batches: PAGE_SIZES.map((pageSize) => ({ pageSize, html: new Uint8Array(1) })),
		omissions: ["media"],
	};
	sandboxHost.engineFactories.office = async () => ({ layOutFile: () => layout });
	const queue = new ImportQueue(services, { acceptsPhotos: false });
	queue.addFiles([fileTransfer.addExternalFile("Báo cáo.docx", Buffer.from("PK"))]);
	return queue;
}

test("batches of different page sizes become one document", async () => {
	const services = await createTestServices();
	const queue = queueOfficeFile(services);
	await queue.importQueuedFiles(JOB_CONTEXT);
	const { documents } = await queue.finishImport();
	expect((await services.documents.readPages(documents[0].id)).map(({ size }) => size)).toEqual(PAGE_SIZES);
});

test("the import reports what the conversion left out", async () => {
	const queue = queueOfficeFile(await createTestServices());
	await queue.importQueuedFiles(JOB_CONTEXT);
	expect((await queue.finishImport()).omissions).toEqual(["media"]);
});

test("a conversion can be retried after the printer fails", async () => {
	const services = await createTestServices();
	const queue = queueOfficeFile(services);
	jest.spyOn(services.platform.htmlPrinter, "printToPdf").mockRejectedValueOnce(new Error("The WebView was killed"));
	await queue.importQueuedFiles(JOB_CONTEXT);
	queue.retryFailures();
	await queue.importQueuedFiles(JOB_CONTEXT);
	expect((await queue.finishImport()).documents).toMatchObject([{ title: "Báo cáo", pageCount: 2 }]);
});

test.each(["crash", "fullDisk"])("a %s at any write leaves a complete document or nothing", (fault) =>
	forEachStorageFault(fault, {
		prepareState: async (services) => queueOfficeFile(services),
		runOperation: async (_services, queue) => {
			await queue.importQueuedFiles(JOB_CONTEXT);
			expect((await queue.finishImport()).documents).toHaveLength(1);
		},
		verifyState: async (services) => {
			for (const { pdfPath } of services.documents.store.getState().documents) {
				expect((await PDFDocument.load(await services.platform.files.readBytes(pdfPath))).getPageCount()).toBe(2);
			}
			expect(await listUnreferencedPaths(services)).toEqual([]);
		},
	}),
);
