import { addTestDocument } from "@test/addTestDocument";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { addTestDraft, addTestPhoto, saveTestDraft, updateTestCapture } from "@test/scanDrafts";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { listContentPaths } from "@/services/documents/documentFiles";
import { createEditDraft } from "./createEditDraft";

async function startEdit(services: TestServices, photoCount = 1) {
	const draft = await addTestDraft(services, { photoCount });
	await updateTestCapture(services, draft.id, 0, { filter: "original" });
	const [record] = await saveTestDraft(services, draft.id);
	return { documentId: record.id, draftId: (await createEditDraft(services, record.id)).id };
}

test("saving an edit replaces the document", async () => {
	const services = await createTestServices();
	const { documentId, draftId } = await startEdit(services);
	await addTestPhoto(services, draftId);
	await services.drafts.updateDraft(draftId, () => ({ title: "Đã sửa" }));
	await saveTestDraft(services, draftId);
	expect(services.documents.store.getState().documents).toMatchObject([
		{ id: documentId, title: "Đã sửa", pageCount: 2 },
	]);
});

test("only changed pages are recognized again", async () => {
	const services = await createTestServices();
	const { documentId, draftId } = await startEdit(services, 2);
	await updateTestCapture(services, draftId, 1, { filter: "gray" });
	services.platform.ocr.text = "Trang này được đọc lại";
	await saveTestDraft(services, draftId);
	const pages = await services.documents.readPages(documentId);
	expect(pages.map((page) => page.ocrText)).toEqual(["Hóa đơn giá trị gia tăng", "Trang này được đọc lại"]);
});

test("an unfinished edit is resumed", async () => {
	const services = await createTestServices();
	const { documentId, draftId } = await startEdit(services);
	expect(await createEditDraft(services, documentId)).toMatchObject({ id: draftId });
});

test("an edit without changes is not offered after a restart", async () => {
	const services = await createTestServices();
	await startEdit(services);
	expect((await createTestServices(services.platform)).drafts.store.getState().drafts).toEqual([]);
});

test("deleting a document deletes its unfinished edit", async () => {
	const services = await createTestServices();
	const { documentId, draftId } = await startEdit(services);
	await addTestPhoto(services, draftId);
	await deleteDocument(services, documentId);
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("an imported PDF has no scan to edit", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services);
	await expect(createEditDraft(services, id)).rejects.toMatchObject({ code: "scanNotEditable" });
});

test.each(["crash", "fullDisk"] as const)("after a %s at any write, an edit is saved with all of its files", (fault) =>
	forEachStorageFault(fault, {
		prepareState: async (services) => {
			const edit = await startEdit(services);
			await updateTestCapture(services, edit.draftId, 0, { rotation: 90 });
			return edit;
		},
		runOperation: (services, { draftId }) => saveTestDraft(services, draftId),
		verifyState: async (services, { documentId, draftId }) => {
			if (services.drafts.findDraft(draftId)) await saveTestDraft(services, draftId);
			const pages = await services.documents.readPages(documentId);
			const expectedPaths = listContentPaths(services.documents.getDocument(documentId), pages);
			expect(pages).toMatchObject([{ captures: [{ rotation: 90 }] }]);
			expect(await services.platform.files.listPaths()).toEqual(expect.arrayContaining(expectedPaths));
		},
	}),
);
