import { addTestDocument } from "@test/addTestDocument";
import { applyTestAnnotations } from "@test/annotateTestPdf";
import { createTestServices } from "@test/createTestServices";
import encryptedDraftFixture from "@test/fixtures/annotation-draft-encrypted-v1.json";
import draftFixture from "@test/fixtures/annotation-draft-v1.json";
import { importTestPdf } from "@test/importTestPdf";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { unlockDocument } from "@/services/pdf/unlockDocument";
import { commitAnnotationDraftFile, readAnnotationDraft, writeAnnotationDraft } from "./annotationDrafts";

async function createDraft(addDocument = addTestDocument) {
	const services = await createTestServices();
	const { id: documentId } = await addDocument(services);
	await writeAnnotationDraft(services, documentId, draftFixture.annotations);
	return { services, documentId };
}

test("a draft survives a restart", async () => {
	const { services, documentId } = await createDraft();
	expect(await readAnnotationDraft(await createTestServices(services.platform), documentId)).toEqual(
		draftFixture.annotations,
	);
});

test("a version 1 draft opens", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services);
	await services.platform.files.writeText(`documents/${id}/annotations/metadata-1.json`, JSON.stringify(draftFixture));
	expect(await readAnnotationDraft(services, id)).toHaveLength(6);
});

test("applying deletes the draft", async () => {
	const { services, documentId } = await createDraft(importTestPdf);
	await applyTestAnnotations(services, [{ ...draftFixture.annotations[0], documentId }]);
	expect(await readAnnotationDraft(services, documentId)).toEqual([]);
});

test("a write after the document's deletion leaves no file", async () => {
	const { services, documentId } = await createDraft();
	await deleteDocument(services, documentId);
	await Promise.allSettled([writeAnnotationDraft(services, documentId, draftFixture.annotations)]);
	expect(await services.platform.files.listDirectory("documents")).toEqual([]);
});

describe("a protected document's draft", () => {
	const password = "mật khẩu";
	const createProtectedDraft = () => createDraft((services) => importTestPdf(services, { password }));

	test("has no readable text in storage", async () => {
		const { services } = await createProtectedDraft();
		expect(Buffer.concat([...services.platform.files.bytesByPath.values()]).includes("Xem lại")).toBe(false);
	});

	test("opens with the password after a restart", async () => {
		const { services, documentId } = await createProtectedDraft();
		const restartedServices = await createTestServices(services.platform);
		await unlockDocument(restartedServices, documentId, password.normalize("NFD"));
		expect(await readAnnotationDraft(restartedServices, documentId)).toEqual(draftFixture.annotations);
	});

	test("opens in format version 1", async () => {
		const { services, documentId } = await createProtectedDraft();
		await commitAnnotationDraftFile(services.platform.files, documentId, encryptedDraftFixture);
		expect(await readAnnotationDraft(services, documentId)).toMatchObject([{ payload: { text: "Xem lại" } }]);
	});
});
