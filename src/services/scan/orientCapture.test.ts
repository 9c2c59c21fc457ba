import { createOcrBlocks } from "@test/createOcrBlocks";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { addTestDraft, addTestPhoto, createTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { mapOcrBoxes, type OcrBlock } from "@/domain/ocr";
import { createIndexes } from "@/lib/math";

const NOISE_BLOCKS = createOcrBlocks("Bue) PIB i1 elb upp eoH OV8 ONOHL");
const UPSIDE_DOWN_BLOCKS = mapOcrBoxes(createOcrBlocks("Hóa đơn giá trị gia tăng"), (box) => ({
	...box,
	x: 400 - box.x,
}));

function queueOcrResult(services: TestServices, blocks: OcrBlock[]) {
	jest.spyOn(services.platform.ocr, "recognizeText").mockResolvedValueOnce({ text: "", blocks });
}

async function saveAndGetCapture(services: TestServices, draftId: string) {
	const [record] = await saveTestDraft(services, draftId);
	return (await services.documents.readPages(record.id))[0].captures[0];
}

test("a page that the engine reads upside down is turned upright", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	queueOcrResult(services, UPSIDE_DOWN_BLOCKS);
	expect(await saveAndGetCapture(services, draft.id)).toMatchObject({ rotation: 180 });
});

test("a page that the engine cannot read is turned until it can", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	queueOcrResult(services, []);
	queueOcrResult(services, NOISE_BLOCKS);
	expect(await saveAndGetCapture(services, draft.id)).toMatchObject({ rotation: 270 });
});

test("a page without text in any orientation is not turned", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	services.platform.ocr.text = "";
	expect(await saveAndGetCapture(services, draft.id)).toMatchObject({ rotation: 0 });
});

test("a manual rotation is kept", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	await updateTestCapture(services, draft.id, 0, { rotation: 90, isRotationManual: true });
	queueOcrResult(services, UPSIDE_DOWN_BLOCKS);
	expect(await saveAndGetCapture(services, draft.id)).toMatchObject({ rotation: 90 });
});

test("an upside-down spread keeps the gutter that the user set", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { mode: "book" });
	await updateTestCapture(services, draft.id, 0, { gutterPosition: 0.4 });
	queueOcrResult(services, UPSIDE_DOWN_BLOCKS);
	queueOcrResult(services, UPSIDE_DOWN_BLOCKS);
	expect(await saveAndGetCapture(services, draft.id)).toMatchObject({ rotation: 180, gutterPosition: 0.6 });
});

test("a photo with vertical text lines is turned as soon as it is added", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 0 });
	const lines = createIndexes(20).map((index) => ({ x: 40 + index * 14, y: 0, w: 4, h: 250, color: "black" }));
	const photo = createTestPhoto(services.platform.skia, { width: 360, height: 250 }, lines);
	expect(await addTestPhoto(services, draft.id, {}, photo)).toMatchObject({ rotation: 90 });
});
