import { createTestServices, type TestServices } from "@test/createTestServices";
import { createIndexes } from "@/lib/math";
import { commitDocumentRecord, createDocumentFilePath } from "./documentFiles";

function addEmptyDocument({ documents, platform }: TestServices) {
	return documents.createDocument({ title: "Cũ", scanMode: "import" }, async (documentId) => {
		const pdfPath = createDocumentFilePath(documentId, "pdf");
		await platform.files.writeText(pdfPath, "");
		const page = { size: { width: 1, height: 1 }, imagePath: null, thumbnailPath: null, captures: [], ocrBlocks: [] };
		return { pdfPath, pages: [{ ...page, ocrText: "" }], searchable: false, passwordProtected: false };
	});
}

/** Restarts with 150 documents. The oldest has a revision 2 that the index lacks. */
async function restartLargeLibrary() {
	const services = await createTestServices();
	const oldest = await addEmptyDocument(services);
	await Promise.all(createIndexes(149).map(() => addEmptyDocument(services)));
	await commitDocumentRecord(services.platform.files, { ...oldest, revision: 2, title: "Mới" });
	const listDirectory = jest.spyOn(services.platform.files, "listDirectory");
	return { services: await createTestServices(services.platform), oldestId: oldest.id, listDirectory };
}

test("a launch waits for only 25 document directories", async () => {
	const { listDirectory } = await restartLargeLibrary();
	expect(listDirectory.mock.calls.filter(([path]) => path.startsWith("documents/"))).toHaveLength(25);
});

test("a save does not wait for the verification of other documents", async () => {
	const { services, oldestId } = await restartLargeLibrary();
	await addEmptyDocument(services);
	expect(services.documents.getDocument(oldestId).revision).toBe(1);
});

test("a stale record is replaced in the background", async () => {
	const { services, oldestId } = await restartLargeLibrary();
	await new Promise((resolve) => services.documents.store.subscribe(resolve));
	expect(services.documents.getDocument(oldestId).title).toBe("Mới");
});

test("a change to an unverified document starts from its committed revision", async () => {
	const { services, oldestId } = await restartLargeLibrary();
	expect(await services.documents.updateDocument(oldestId, {})).toMatchObject({ revision: 3, title: "Mới" });
});
