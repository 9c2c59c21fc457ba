import { addTestDocument } from "@test/addTestDocument";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { addTestDraft, addTestPhoto, createTestPhoto, saveTestDraft } from "@test/scanDrafts";
import {
	createTestVault,
	findStoredMarker,
	getSession,
	launchVault,
	moveTestDocument,
	restartVault,
	TEST_PIN,
} from "@test/testVault";
import { CancellationError } from "@/lib/cancellation";
import { concatBytes } from "@/lib/concatBytes";
import { createDocumentFilePath } from "@/services/documents/documentFiles";
import { shareDocument } from "@/services/documents/shareDocument";
import { createEditDraft } from "@/services/scan/createEditDraft";
import { createCombinedTemporaryPath } from "@/services/storage/temporaryFiles";
import { createDocumentArchive } from "@/services/tools/createDocumentArchive";

const MARKER = "zqxmarker";
/** Spans two chunks. */
const PDF_BYTES = Buffer.alloc(40_000, MARKER);

/** Adds a document with few files, so that a fault scenario has few steps. */
function addSmallDocument({ documents, platform: { files } }) {
	return documents.createDocument({ title: MARKER, scanMode: "import" }, async (documentId) => {
		const pdfPath = createDocumentFilePath(documentId, "pdf");
		await files.writeBytes(pdfPath, PDF_BYTES);
		await files.writeText(`documents/${documentId}/notes/metadata-1.json`, MARKER);
		const page = { size: { width: 1, height: 1 }, imagePath: null, thumbnailPath: null, captures: [], ocrBlocks: [] };
		return { pdfPath, pages: [{ ...page, ocrText: MARKER }], searchable: true, passwordProtected: false };
	});
}

/** Returns a draft with MARKER in its title, its text and the bytes of its first photo. */
async function addMarkedDraft(library, mode = "document") {
	library.platform.ocr.text = `Họ và tên ${MARKER}`;
	const { id } = await addTestDraft(library, { mode, photoCount: 0 });
	await addTestPhoto(library, id, {}, concatBytes([createTestPhoto(library.platform.skia), Buffer.from(MARKER)]));
	return library.drafts.updateDraft(id, () => ({ title: MARKER }));
}

/** Returns the record and the content of every file of each of the services' documents. */
function readDocuments({ documents, platform: { files } }) {
	return Promise.all(
		documents.store.getState().documents.map(async (document) => {
			const { id, pdfPath, pagesPath, searchTextPath } = document;
			const paths = [pdfPath, pagesPath, searchTextPath, `documents/${id}/notes/metadata-1.json`];
			return { document, texts: await Promise.all(paths.map((path) => files.readText(path))) };
		}),
	);
}

async function prepareMove(target, existingLibrary) {
	const testVault = await createTestVault(existingLibrary);
	const source = target === "vault" ? testVault.library : testVault.services;
	const { id } = await addSmallDocument(source);
	return { ...testVault, id, expectedDocuments: await readDocuments(source) };
}

async function flipLastBit(files, path) {
	const bytes = await files.readBytes(`vault/files/${path}`);
	await files.writeBytes(`vault/files/${path}`, bytes.with(-1, bytes.at(-1) ^ 1));
}

test("a marker in the title, text and image is in no stored byte after a move, a view and a lock", async () => {
	const { vault, library, platform, services } = await createTestVault();
	const [document] = await saveTestDraft(library, (await addMarkedDraft(library)).id);
	await shareDocument(library, document.id);
	await createEditDraft(library, document.id);
	await platform.files.writeText(createCombinedTemporaryPath("export.csv"), MARKER);
	platform.fileTransfer.bytesByUri.set("file:///cache/Camera/1.jpg", Buffer.from(MARKER));
	const { photoPath } = (await library.documents.readPages(document.id))[0].captures[0];
	expect(findStoredMarker(platform, MARKER)).toEqual(
		expect.arrayContaining([photoPath, document.searchTextPath, "key-value stores"]),
	);

	await moveTestDocument(vault, "vault", document.id);
	const [page] = await services.documents.readPages(document.id);
	await services.platform.files.getUri(page.imagePath);
	await services.pageImages.loadImageUri({ document, pageIndex: 0, resolution: "thumbnail" });
	await services.searchTexts.loadTexts();
	await vault.lockVault();

	expect(findStoredMarker(platform, MARKER)).toEqual([]);
	expect((await platform.files.listPaths()).filter((path) => !path.startsWith("vault/"))).toEqual([]);
});

test("moving one document of a shared archive deletes the archive", async () => {
	const { vault, library, platform, id } = await prepareMove("vault");
	await createDocumentArchive(
		library,
		{ documents: [await addTestDocument(library), library.documents.getDocument(id)] },
		JOB_CONTEXT,
	);
	await moveTestDocument(vault, "vault", id);
	expect(findStoredMarker(platform, MARKER)).toEqual([]);
});

test("a move in and out preserves the dates and every file", async () => {
	const { vault, library, id, expectedDocuments } = await prepareMove("vault");
	await moveTestDocument(vault, "vault", id);
	await moveTestDocument(vault, "library", id);
	expect(await readDocuments(library)).toEqual(expectedDocuments);
});

test("moving one card of a partly saved batch deletes its photo from the draft and keeps the others", async () => {
	const { vault, library, platform } = await createTestVault();
	const draft = await addMarkedDraft(library, "card");
	const otherCapture = await addTestPhoto(library, draft.id);
	jest.spyOn(library.drafts, "deleteDraft").mockResolvedValueOnce();
	const [document] = await saveTestDraft(library, draft.id);
	await moveTestDocument(vault, "vault", document.id);
	const draftImagePaths = (await platform.files.listPaths()).filter((path) => /^drafts.*\.(jpg|png)$/.test(path));
	expect(draftImagePaths).toEqual([otherCapture.photoPath]);
	expect(library.drafts.getDraft(draft.id).captures).toEqual([otherCapture]);
});

test.each([
	["vault", "vaultFileDamaged"],
	["library", "vaultCopyMismatch"],
])("a move to the %s keeps the source if the disk silently corrupts the copy", async (target, code) => {
	const { vault, library, services, platform, id, expectedDocuments } = await prepareMove(target);
	const appendBytes = platform.files.appendBytes.bind(platform.files);
	platform.files.appendBytes = (path, bytes) => appendBytes(path, new Uint8Array(bytes.length));
	await expect(moveTestDocument(vault, target, id)).rejects.toMatchObject({ code });
	expect(await readDocuments(target === "vault" ? library : services)).toEqual(expectedDocuments);
});

test("a lock during a move to the library leaves no plaintext", async () => {
	const { vault, platform, id } = await prepareMove("library");
	platform.files.appendBytes = async () => platform.lifecycle.setState("background");
	await expect(moveTestDocument(vault, "library", id)).rejects.toThrow(CancellationError);
	expect(findStoredMarker(platform, MARKER)).toEqual([]);
});

test("a damaged PDF does not affect another document", async () => {
	const { platform, services } = await createTestVault();
	const [damaged, intact] = [await addSmallDocument(services), await addSmallDocument(services)];
	await flipLastBit(platform.files, damaged.pdfPath);
	await expect(services.platform.files.readBytes(damaged.pdfPath)).rejects.toMatchObject({ code: "vaultFileDamaged" });
	expect(PDF_BYTES.equals(await services.platform.files.readBytes(intact.pdfPath))).toBe(true);
});

test("a document with damaged metadata is reported and kept, and the others open", async () => {
	const { platform, services } = await createTestVault();
	const [damaged, intact] = [await addTestDocument(services), await addTestDocument(services)];
	await flipLastBit(platform.files, `documents/${damaged.id}/metadata-1.json`);
	const vault = await restartVault(platform);
	await vault.unlockWithPin(TEST_PIN);
	const { documents, platform: vaultPlatform } = getSession(vault).services;
	expect(documents.store.getState()).toMatchObject({ documents: [intact], unreadableIds: [damaged.id] });
	expect(await vaultPlatform.files.getFileSize(damaged.pdfPath)).toBe(damaged.sizeBytes);
});

describe.each(["vault", "library"])("a move to the %s", (target) => {
	async function verifySingleCopy(library, { expectedDocuments }) {
		const vault = await launchVault(library);
		const libraryDocuments = await readDocuments(library);
		if (libraryDocuments.length === 0) expect(findStoredMarker(library.platform, MARKER)).toEqual([]);
		await vault.unlockWithPin(TEST_PIN);
		expect([...libraryDocuments, ...(await readDocuments(getSession(vault).services))]).toEqual(expectedDocuments);
	}

	test.each(["crash", "fullDisk"])("leaves exactly one complete copy after a %s at any write", (fault) =>
		forEachStorageFault(fault, {
			prepareState: (library) => prepareMove(target, library),
			runOperation: (_library, { vault, id }) => moveTestDocument(vault, target, id),
			verifyState: verifySingleCopy,
		}),
	);

	test("leaves exactly one complete copy when it is retried after a failure at any write", async () => {
		for (let changeIndex = 0, hasFaulted = true; hasFaulted; changeIndex++) {
			const state = await prepareMove(target);
			state.platform.files.injectFault("crash", changeIndex);
			await Promise.allSettled([moveTestDocument(state.vault, target, state.id)]);
			hasFaulted = state.platform.files.clearFault();
			await moveTestDocument(state.vault, target, state.id);
			await verifySingleCopy(state.library, state);
		}
	});
});
