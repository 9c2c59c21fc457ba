import { createTestServices } from "@test/createTestServices";
import type { OfficeLayout } from "@/domain/sandbox/officeMethods";
import { ImportQueue } from "@/services/import/ImportQueue";

const PAGE_SIZES = [
	{ width: 595, height: 842 },
	{ width: 842, height: 595 },
];
const CONTEXT = { signal: new AbortController().signal, reportProgress: () => {} };

async function queueOfficeFile() {
	const services = await createTestServices();
	const { fileTransfer, sandboxHost } = services.platform;
	const layout: OfficeLayout = {
		batches: PAGE_SIZES.map((pageSize) => ({ pageSize, html: new Uint8Array(1) })),
		omissions: ["media"],
	};
	sandboxHost.engineFactories.office = async () => ({ layOutFile: () => layout });
	const queue = new ImportQueue(services, { acceptsPhotos: false });
	queue.addFiles([fileTransfer.addExternalFile("Báo cáo.docx", Buffer.from("PK"))]);
	return { services, queue };
}

test("batches of different page sizes become one document", async () => {
	const { services, queue } = await queueOfficeFile();
	await queue.importQueuedFiles(CONTEXT);
	const { documents } = await queue.finishImport();
	expect((await services.documents.readPages(documents[0].id)).map(({ size }) => size)).toEqual(PAGE_SIZES);
});

test("the import reports what the conversion left out", async () => {
	const { queue } = await queueOfficeFile();
	await queue.importQueuedFiles(CONTEXT);
	expect((await queue.finishImport()).omissions).toEqual(["media"]);
});

test("a conversion can be retried after the printer fails", async () => {
	const { services, queue } = await queueOfficeFile();
	jest.spyOn(services.platform.htmlPrinter, "printToPdf").mockRejectedValueOnce(new Error("The WebView was killed"));
	await queue.importQueuedFiles(CONTEXT);
	queue.retryFailures();
	await queue.importQueuedFiles(CONTEXT);
	expect((await queue.finishImport()).documents).toMatchObject([{ title: "Báo cáo", pageCount: 2 }]);
});
