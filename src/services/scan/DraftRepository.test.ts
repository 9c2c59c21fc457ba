import { createTestServices } from "@test/createTestServices";
import draftFixture from "@test/fixtures/draft-v1.json";
import { addTestDraft } from "@test/scanDrafts";

test("a draft is offered again after a restart", async () => {
	const services = await createTestServices();
	const draft = await addTestDraft(services, { photoCount: 2 });
	const restarted = await createTestServices(services.platform);
	expect(restarted.drafts.store.getState().drafts).toEqual([draft]);
});

test("a draft without captures is deleted at the next launch", async () => {
	const services = await createTestServices();
	await addTestDraft(services, { photoCount: 0 });
	await createTestServices(services.platform);
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("an update reaches the store before it is written", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services);
	const update = services.drafts.updateDraft(id, () => ({ title: "Mới" }));
	expect(services.drafts.getDraft(id).title).toBe("Mới");
	await update;
});

test("concurrent updates are stored in call order", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services);
	await Promise.all(
		[1, 2, 3].map((digit) => services.drafts.updateDraft(id, ({ title }) => ({ title: title + digit }))),
	);
	const restarted = await createTestServices(services.platform);
	expect(restarted.drafts.getDraft(id).title).toBe("Bản quét123");
});

test("a failed update is rolled back and a later one is kept", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services);
	jest.spyOn(services.platform.files, "writeText").mockRejectedValueOnce(new Error("Write failed"));
	await Promise.allSettled([
		services.drafts.updateDraft(id, () => ({ title: "Mới" })),
		services.drafts.updateDraft(id, () => ({ mode: "table" })),
	]);
	expect(services.drafts.getDraft(id)).toMatchObject({ title: "Bản quét", mode: "table" });
});

test("a draft and its photos can be deleted on a full disk", async () => {
	const services = await createTestServices();
	const { id } = await addTestDraft(services);
	services.platform.files.injectFault("fullDisk", 0);
	await services.drafts.deleteDraft(id);
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("a draft with unreadable metadata keeps its photos", async () => {
	const services = await createTestServices();
	const { id, revision, captures } = await addTestDraft(services);
	await services.platform.files.writeText(`drafts/${id}/metadata-${revision}.json`, '{"formatVersion":99}');
	await createTestServices(services.platform);
	expect(await services.platform.files.listPaths()).toContain(captures[0].photoPath);
});

test("a draft of format version 1 opens", async () => {
	const { platform } = await createTestServices();
	await platform.files.writeText(`drafts/${draftFixture.draft.id}/metadata-2.json`, JSON.stringify(draftFixture));
	const restarted = await createTestServices(platform);
	expect(restarted.drafts.store.getState().drafts).toMatchObject([draftFixture.draft]);
});
