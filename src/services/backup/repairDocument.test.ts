import { createExtraction } from "@test/createExtraction";
import { createTestServices } from "@test/createTestServices";
import draftFixture from "@test/fixtures/annotation-draft-v1.json";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { createBackupBytes, createTestLibrary, restoreBytes } from "@test/testBackups";
import { commitAnnotationDraftFile, readAnnotationDraftFile } from "@/services/annotation/annotationDrafts";
import { createDocumentFilePath, getDocumentDirectory } from "@/services/documents/documentFiles";
import { listSignatures } from "@/services/signatures/signatureFiles";
import { getMetadataPath } from "@/services/storage/metadataFiles";

async function createBackedUpLibrary() {
	const { services, document } = await createTestLibrary();
	const { files } = services.platform;
	const pdfBytes = await files.readBytes(document.pdfPath);
	return { services, files, document, pdfBytes, backupBytes: await createBackupBytes(services) };
}

/** Commits new pages, and with pdfText also a new PDF. */
function editContent(services, document, pdfText?: string, pageChanges = {}) {
	return services.documents.replaceContent(document.id, async () => {
		const pdfPath = pdfText ? createDocumentFilePath(document.id, "pdf") : document.pdfPath;
		if (pdfText) await services.platform.files.writeText(pdfPath, pdfText);
		const pages = (await services.documents.readPages(document.id)).map((page) => ({ ...page, ...pageChanges }));
		return { pdfPath, pages, searchable: true, passwordProtected: false };
	});
}

/** Returns the services of the next launch without an index, which reads each document's metadata. */
async function restartWithMetadata({ services, files, document }, metadataText) {
	await files.writeText(getMetadataPath(getDocumentDirectory(document.id), document.revision), metadataText);
	services.platform.keyValueStores.deleteStore("document-index");
	return createTestServices(services.platform);
}

test.each([
	["missing", (files, path) => files.deletePath(path)],
	["truncated", (files, path, bytes) => files.writeBytes(path, bytes.slice(0, -1))],
	["zero-filled", (files, path, bytes) => files.writeBytes(path, new Uint8Array(bytes.length))],
])("a %s PDF is replaced by the backup's", async (_description, damageFile) => {
	const { services, files, document, pdfBytes, backupBytes } = await createBackedUpLibrary();
	await damageFile(files, document.pdfPath, pdfBytes);
	await restoreBytes(services, backupBytes);
	expect(await files.readBytes(document.pdfPath)).toEqual(pdfBytes);
});

test("a repaired document is counted apart from the unchanged ones", async () => {
	const { services, files, document, backupBytes } = await createBackedUpLibrary();
	await files.deletePath(document.pagesPath);
	expect(await restoreBytes(services, backupBytes)).toMatchObject({ repairedCount: 1, existingCount: 1 });
});

test("an intact library is not written to", async () => {
	const { services, files, backupBytes } = await createBackedUpLibrary();
	const { changeCount } = files;
	await restoreBytes(services, backupBytes);
	expect(files.changeCount).toBe(changeCount);
});

test("unparsable pages are replaced by the backup's", async () => {
	const { services, files, document, backupBytes } = await createBackedUpLibrary();
	await files.writeBytes(document.pagesPath, (await files.readBytes(document.pagesPath)).with(0, 1));
	await restoreBytes(services, backupBytes);
	expect(await services.documents.readPages(document.id)).toHaveLength(document.pageCount);
});

test.each([
	["truncated", (bytes) => bytes.slice(0, -1)],
	["zero-filled", (bytes) => new Uint8Array(bytes.length)],
	["bit-flipped", (bytes) => bytes.with(0, bytes[0] ^ 1)],
])("a %s copy in the backup does not replace an intact file", async (_description, damageBytes) => {
	const { services, document } = await createTestLibrary();
	const { files } = services.platform;
	const pdfBytes = await files.readBytes(document.pdfPath);
	await files.writeBytes(document.pdfPath, damageBytes(pdfBytes));
	const backupBytes = await createBackupBytes(services);
	await files.writeBytes(document.pdfPath, pdfBytes);
	await restoreBytes(services, backupBytes);
	expect(await files.readBytes(document.pdfPath)).toEqual(pdfBytes);
});

test("a signature gets its missing image back", async () => {
	const { services, files, backupBytes } = await createBackedUpLibrary();
	const [{ pngPath }] = await listSignatures(services);
	await files.deletePath(pngPath);
	await restoreBytes(services, backupBytes);
	expect(await files.readText(pngPath)).toBe("png");
});

test("a document with damaged metadata returns to the library", async () => {
	const library = await createBackedUpLibrary();
	const services = await restartWithMetadata(library, '{"formatVer');
	await restoreBytes(services, library.backupBytes);
	expect(services.documents.getDocument(library.document.id).title).toBe("Tờ khai");
	expect(services.documents.store.getState().unreadableIds).toEqual([]);
});

test("a document with damaged metadata keeps its newer annotation draft", async () => {
	const { services, document } = await createTestLibrary();
	const { files } = services.platform;
	await commitAnnotationDraftFile(files, document.id, { formatVersion: 1, annotations: [] });
	const backupBytes = await createBackupBytes(services);
	await commitAnnotationDraftFile(files, document.id, draftFixture);
	await restoreBytes(await restartWithMetadata({ services, files, document }, '{"formatVer'), backupBytes);
	expect(await readAnnotationDraftFile(files, document.id)).toEqual(draftFixture);
});

test("metadata of a later format is not replaced", async () => {
	const library = await createBackedUpLibrary();
	const services = await restartWithMetadata(library, '{"formatVersion":2}');
	await restoreBytes(services, library.backupBytes);
	expect(services.documents.store.getState().unreadableIds).toEqual([library.document.id]);
});

describe("after a change since the backup,", () => {
	test("a lost PDF goes back to the backup's, under the new title", async () => {
		const { services, files, document, pdfBytes, backupBytes } = await createBackedUpLibrary();
		await services.documents.updateDocument(document.id, { title: "Đã sửa" });
		await files.deletePath((await editContent(services, document, "%PDF new")).pdfPath);
		await restoreBytes(services, backupBytes);
		const { title, pdfPath } = services.documents.getDocument(document.id);
		expect([title, await files.readBytes(pdfPath)]).toEqual(["Đã sửa", pdfBytes]);
	});

	test("lost pages of the same PDF go back to the backup's", async () => {
		const { services, files, document, backupBytes } = await createBackedUpLibrary();
		await files.deletePath((await editContent(services, document)).pagesPath);
		await restoreBytes(services, backupBytes);
		expect(await services.documents.readPages(document.id)).toHaveLength(document.pageCount);
	});

	test("an intact newer PDF stays although its pages are lost", async () => {
		const { services, files, document, backupBytes } = await createBackedUpLibrary();
		await files.deletePath((await editContent(services, document, "%PDF new")).pagesPath);
		await restoreBytes(services, backupBytes);
		expect(await files.readText(services.documents.getDocument(document.id).pdfPath)).toBe("%PDF new");
	});

	test("a newer page image stays although its PDF is lost", async () => {
		const { services, files, document, backupBytes } = await createBackedUpLibrary();
		const imagePath = createDocumentFilePath(document.id, "jpg");
		await files.writeText(imagePath, "new page");
		await files.deletePath((await editContent(services, document, "%PDF new", { imagePath })).pdfPath);
		await restoreBytes(services, backupBytes);
		expect(await files.readText(imagePath)).toBe("new page");
	});

	test("lost fields go back to the backup's", async () => {
		const { services, document } = await createTestLibrary();
		const { documents, extractions, platform } = services;
		const extraction = createExtraction({ total: "1250000" }, { documentId: document.id });
		await documents.replaceExtraction(document.id, extraction);
		const backupBytes = await createBackupBytes(services);
		await platform.files.deletePath((await documents.replaceExtraction(document.id, extraction)).extractionPath);
		await restoreBytes(services, backupBytes);
		expect(await extractions.readExtraction(documents.getDocument(document.id))).toEqual(extraction);
	});
});

test.each(["crash", "fullDisk"] as const)("a second restore completes a repair that a %s interrupts", async (fault) => {
	const { document, pdfBytes, backupBytes } = await createBackedUpLibrary();
	await forEachStorageFault(fault, {
		prepareState: async (services) => {
			await restoreBytes(services, backupBytes);
			await services.platform.files.deletePath((await editContent(services, document, "%PDF new")).pdfPath);
		},
		runOperation: (services) => restoreBytes(services, backupBytes),
		verifyState: async (services) => {
			await restoreBytes(services, backupBytes);
			const { pdfPath } = services.documents.getDocument(document.id);
			expect(await services.platform.files.readBytes(pdfPath)).toEqual(pdfBytes);
		},
	});
});
