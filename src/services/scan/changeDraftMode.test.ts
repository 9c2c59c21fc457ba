import { createTestServices } from "@test/createTestServices";
import { addTestDraft, addTestPhoto, createTestPhoto } from "@test/scanDrafts";
import { changeDraftMode } from "./changeDraftMode";

test("changing to Book mode splits a spread that is already captured", async () => {
	const services = await createTestServices();
	const { id, title } = await addTestDraft(services, { photoCount: 0 });
	await addTestPhoto(services, id, {}, createTestPhoto(services.platform.skia, { width: 297, height: 210 }));
	await changeDraftMode(services, id, { mode: "book", title });
	expect(services.drafts.getDraft(id).captures[0].gutterPosition).toBeCloseTo(0.5);
});
