import { createTestServices } from "@test/createTestServices";
import { createRectangle, drawScene } from "@test/drawScene";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { addTestDraft, addTestPhoto, updateTestCapture } from "@test/scanDrafts";
import { FULL_FRAME_CORNERS } from "@/domain/geometry";
import { createId } from "@/lib/createId";
import { createIndexes } from "@/lib/math";

test("a page on a desk is cropped automatically", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services, { photoCount: 0 });
	const photo = drawScene(services.platform.skia, "#503820", [createRectangle("white", 200, 100, 800, 900)]);
	const { corners } = await addTestPhoto(services, id, {}, photo);
	expect(corners[0]).toEqual({ x: expect.closeTo(0.2), y: expect.closeTo(0.1) });
});

test("a photo without a page keeps the whole frame", async () => {
	const { captures } = await addTestDraft(await createTestServices());
	expect(captures[0]).toMatchObject({ corners: FULL_FRAME_CORNERS, detectedCorners: null });
});

test("a retake replaces the capture at its index", async () => {
	const services = await createTestServices();
	const { id, captures } = await addTestDraft(services, { photoCount: 2 });
	const retake = await addTestPhoto(services, id, { replacedCaptureId: captures[0].id });
	expect(services.drafts.getDraft(id).captures).toEqual([retake, captures[1]]);
});

test("a retake keeps the filter of the capture that it replaces", async () => {
	const services = await createTestServices();
	const { id, captures } = await addTestDraft(services);
	await updateTestCapture(services, id, 0, { filter: "bw" });
	await addTestPhoto(services, id, { replacedCaptureId: captures[0].id });
	expect(services.drafts.getDraft(id).captures[0].filter).toBe("bw");
});

test("page 201 is refused", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services);
	const captures = createIndexes(200).map(() => ({ ...draft.captures[0], id: createId() }));
	await services.drafts.updateDraft(draft.id, () => ({ captures }));
	await expect(addTestPhoto(services, draft.id)).rejects.toMatchObject({ code: "tooManyPages" });
});

test("a photo is refused when under 20 MB are free", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services);
	services.platform.files.freeBytes = 19_000_000;
	await expect(addTestPhoto(services, id)).rejects.toMatchObject({ code: "lowStorage" });
});

test("a file that is not an image is refused", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services, { photoCount: 0 });
	await expect(addTestPhoto(services, id, {}, new Uint8Array(9))).rejects.toMatchObject({ code: "photoUnreadable" });
});

test.each(["crash", "fullDisk"] as const)("a %s at any write leaves only complete photos in the draft", (fault) =>
	forEachStorageFault(fault, {
		prepareState: (services) => addTestDraft(services),
		runOperation: (services, draft) => addTestPhoto(services, draft.id),
		verifyState: async ({ drafts, platform: { files } }, draft) => {
			const expectedSize = await files.getFileSize(draft.captures[0].photoPath);
			for (const { photoPath } of drafts.getDraft(draft.id).captures) {
				expect(await files.getFileSize(photoPath)).toBe(expectedSize);
			}
		},
	}),
);
