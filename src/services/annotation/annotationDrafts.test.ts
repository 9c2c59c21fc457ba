import { addTestDocument } from "@test/addTestDocument";
import { applyTestAnnotations } from "@test/annotateTestPdf";
import { createTestServices } from "@test/createTestServices";
import draftFixture from "@test/fixtures/annotation-draft-v1.json";
import { importTestPdf } from "@test/importTestPdf";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { readAnnotationDraft, writeAnnotationDraft } from "./annotationDrafts";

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
