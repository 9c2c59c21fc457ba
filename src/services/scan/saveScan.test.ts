import { createTestServices, type TestServices } from "@test/createTestServices";
import checkpointFixture from "@test/fixtures/draft-checkpoint-v1.json";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { readPdfTexts } from "@test/inspectPdf";
import { addTestDraft, addTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { CancellationError } from "@/lib/cancellation";
import { readCheckpoint } from "./checkpointFiles";

async function cancelAfterPages(services: TestServices, draftId: string, pageCount: number) {
	const controller = new AbortController();
	const reportProgress = (completedCount: number) => completedCount === pageCount && controller.abort();
	const saving = saveTestDraft(services, draftId, { signal: controller.signal, reportProgress });
	await expect(saving).rejects.toThrow(CancellationError);
}

test("three captures become one searchable PDF of three pages", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 3 });
	const records = await saveTestDraft(services, draft.id);
	expect(records).toMatchObject([{ title: "Bản quét", pageCount: 3, searchable: true }]);
	const pdfBytes = await services.platform.files.readBytes(records[0].pdfPath);
	expect(await readPdfTexts(pdfBytes)).toEqual(Array(3).fill("Hóa đơn giá trị gia tăng"));
});

test("progress is reported page by page", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 2 });
	const reportProgress = jest.fn();
	await saveTestDraft(services, draft.id, { reportProgress });
	expect(reportProgress.mock.calls.map((counts) => counts.join("/"))).toEqual(["0/2", "1/2", "2/2"]);
});

test("a page whose recognition fails is saved without text", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	jest.spyOn(services.platform.ocr, "recognizeText").mockRejectedValue(new Error("Recognition failed"));
	const [record] = await saveTestDraft(services, draft.id);
	expect(await services.documents.readPages(record.id)).toMatchObject([{ ocrText: "", ocrBlocks: [] }]);
});

test("a draft without captures is refused", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 0 });
	await expect(saveTestDraft(services, draft.id)).rejects.toMatchObject({ code: "draftEmpty" });
});

test("after a restart, saving resumes at the page that it reached", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 3 });
	await cancelAfterPages(services, draft.id, 2);
	const recognizeText = jest.spyOn(services.platform.ocr, "recognizeText");
	await saveTestDraft(await createTestServices(services.platform), draft.id);
	expect(recognizeText).toHaveBeenCalledTimes(1);
});

test("a page that is edited after a cancelled save is rendered again", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	await cancelAfterPages(services, draft.id, 1);
	await updateTestCapture(services, draft.id, 0, { filter: "bw" });
	const [record] = await saveTestDraft(services, draft.id);
	const [page] = await services.documents.readPages(record.id);
	expect(page.imagePath).toMatch(/\.png$/);
});

test("a photo that arrives during saving is saved too", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	const [records] = await Promise.all([saveTestDraft(services, draft.id), addTestPhoto(services, draft.id)]);
	expect(records).toMatchObject([{ pageCount: 2 }]);
});

test.each(["crash", "fullDisk"] as const)("after a %s at any write, the scan is saved exactly once", (fault) =>
	forEachStorageFault(fault, {
		prepareState: async (services) =>
			updateTestCapture(services, (await addTestDraft(services)).id, 0, { filter: "original" }),
		runOperation: (services, draft) => saveTestDraft(services, draft.id),
		verifyState: async (services, draft) => {
			const { documents, drafts, platform } = services;
			expect(documents.store.getState().documents.length + drafts.store.getState().drafts.length).toBe(1);
			if (drafts.findDraft(draft.id)) await saveTestDraft(services, draft.id);
			const records = documents.store.getState().documents;
			expect(records).toHaveLength(1);
			expect(await readPdfTexts(await platform.files.readBytes(records[0].pdfPath))).toEqual([platform.ocr.text]);
			expect(await platform.files.listDirectory("drafts")).toEqual([]);
		},
	}),
);

test("a checkpoint of format version 1 opens", async () => {
	const { files } = (await createTestServices()).platform;
	await files.writeText("checkpoint/metadata-1.json", JSON.stringify(checkpointFixture));
	expect(await readCheckpoint(files, "checkpoint")).toMatchObject({ pages: [{ ocrText: "Hóa đơn" }] });
});

test.each([
	{ isTitleCustom: false, expectedTitle: "Biên bản họp" },
	{ isTitleCustom: true, expectedTitle: "Bản quét" },
])(
	"a scan with a heading is titled $expectedTitle when isTitleCustom is $isTitleCustom",
	async ({ isTitleCustom, expectedTitle }) => {
		const services = await createTestServices();
		services.platform.ocr.text = "BIÊN BẢN HỌP\n\n\nCuộc họp bắt đầu lúc tám giờ.";
		const draft = await addTestDraft(services);
		await services.drafts.updateDraft(draft.id, () => ({ isTitleCustom }));
		expect(await saveTestDraft(services, draft.id)).toMatchObject([{ title: expectedTitle }]);
	},
);
