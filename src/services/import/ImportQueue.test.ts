import { createTestServices } from "@test/createTestServices";
import { createNumberedTexts, createTextPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { ImportQueue } from "./ImportQueue";

const JPEG_SIGNATURE = new Uint8Array([0xff, 0xd8, 0xff]);

async function createQueue(contents: Uint8Array[], acceptsPhotos = true) {
	const services = await createTestServices();
	const queue = new ImportQueue(services, { acceptsPhotos });
	queue.addFiles(contents.map((bytes) => services.platform.fileTransfer.addExternalFile("Sách.pdf", bytes)));
	return { services, queue, firstItem: queue.store.getState()[0] };
}

/** Returns each item's error code, or else its status. */
async function runQueue(queue, context = JOB_CONTEXT) {
	await queue.importQueuedFiles(context);
	return queue.store.getState().map(({ state }) => state.error?.code ?? state.status);
}

test("a file that fails or needs a password does not hold up the next", async () => {
	const { queue } = await createQueue([
		new Uint8Array(),
		await createTextPdf({ password: "a" }),
		await createTextPdf(),
	]);
	expect(await runQueue(queue)).toEqual(["fileEmpty", "needsPassword", "imported"]);
});

test("a file that is added during an import joins it", async () => {
	const bytes = await createTextPdf();
	const { services, queue } = await createQueue([bytes]);
	const running = runQueue(queue);
	queue.addFiles([services.platform.fileTransfer.addExternalFile("Phụ lục.pdf", bytes)]);
	expect(await running).toEqual(["imported", "imported"]);
});

test("a password can be entered after the picker's copy of the file is gone", async () => {
	const { services, queue, firstItem } = await createQueue([await createTextPdf({ password: "mật khẩu" })]);
	await runQueue(queue);
	services.platform.fileTransfer.bytesByUri.clear();
	await queue.submitPassword(firstItem, "mật khẩu");
	expect(await runQueue(queue)).toEqual(["imported"]);
});

test("a skipped file leaves nothing in storage", async () => {
	const { services, queue, firstItem } = await createQueue([await createTextPdf({ password: "mật khẩu" })]);
	await runQueue(queue);
	queue.skipItem(firstItem);
	await queue.finishImport();
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("a killed sandbox fails one file, which a retry imports", async () => {
	const { services, queue } = await createQueue([await createTextPdf(), await createTextPdf()]);
	const { sandboxHost } = services.platform;
	jest.spyOn(sandboxHost.engineFactories, "pdf").mockImplementationOnce(async () => sandboxHost.killProcess());
	expect(await runQueue(queue)).toEqual(["sandboxStopped", "imported"]);
	queue.retryFailures();
	expect(await runQueue(queue)).toEqual(["imported", "imported"]);
});

test("low storage stops the import and keeps the files queued", async () => {
	const { services, queue } = await createQueue([await createTextPdf()]);
	services.platform.files.injectFault("fullDisk", 0);
	await expect(runQueue(queue)).rejects.toMatchObject({ code: "lowStorage" });
	services.platform.files.clearFault();
	expect(await runQueue(queue)).toEqual(["imported"]);
});

test("a photo is refused where only documents are accepted", async () => {
	const { queue } = await createQueue([JPEG_SIGNATURE], false);
	expect(await runQueue(queue)).toEqual(["fileNotPdf"]);
});

test.each([true, false])("a PDF that is named as a photo is imported if acceptsPhotos is %s", async (acceptsPhotos) => {
	const { services, queue } = await createQueue([], acceptsPhotos);
	queue.addFiles([services.platform.fileTransfer.addExternalFile("Sách.jpg", await createTextPdf(), "image/jpeg")]);
	expect(await runQueue(queue)).toEqual(["imported"]);
});

test("a photo of an unknown format is reported as unreadable", async () => {
	const { services, queue } = await createQueue([]);
	queue.addFiles([services.platform.fileTransfer.addExternalFile("Ảnh.raw", Uint8Array.of(1), "image/x-raw")]);
	expect(await runQueue(queue)).toEqual(["photoUnreadable"]);
});

test("an unreadable photo leaves no draft", async () => {
	const { services, queue } = await createQueue([JPEG_SIGNATURE]);
	expect(await runQueue(queue)).toEqual(["photoUnreadable"]);
	await queue.finishImport();
	expect(services.drafts.store.getState().drafts).toEqual([]);
});

describe("a PDF of 203 pages", () => {
	async function acceptParts(password?: string) {
		const { services, queue, firstItem } = await createQueue([
			await createTextPdf({ pageTexts: createNumberedTexts(203), password }),
		]);
		if (password) await runQueue(queue).then(() => queue.submitPassword(firstItem, password));
		expect(await runQueue(queue)).toEqual(["needsSplit"]);
		queue.acceptSplit(firstItem);
		return { services, queue };
	}

	test("becomes two consecutive parts", async () => {
		const { services, queue } = await acceptParts();
		await runQueue(queue);
		const { documents } = await queue.finishImport();
		await services.pageTexts.storePendingTexts();
		expect(documents.map((document) => document.title)).toEqual(["Sách (1–200)", "Sách (201–203)"]);
		expect((await readDocumentPages(services, documents[1].id))[0].ocrText).toBe("Trang 201");
	});

	test("keeps its password in every part", async () => {
		const { queue } = await acceptParts("mật khẩu");
		await runQueue(queue);
		expect((await queue.finishImport()).documents.map((document) => document.passwordProtected)).toEqual([true, true]);
	});

	test("leaves no part if it is cancelled after the first", async () => {
		const { services, queue } = await acceptParts();
		const controller = new AbortController();
		services.documents.store.subscribe(() => controller.abort());
		await expect(runQueue(queue, { ...JOB_CONTEXT, signal: controller.signal })).rejects.toThrow("cancelled");
		expect(services.documents.store.getState().documents).toEqual([]);
	});
});
