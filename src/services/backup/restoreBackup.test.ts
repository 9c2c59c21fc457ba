import { randomBytes } from "node:crypto";
import { createTestServices, type TestServices } from "@test/createTestServices";
import draftFixture from "@test/fixtures/annotation-draft-v1.json";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { addTestDraft, saveTestDraft } from "@test/scanDrafts";
import { createBackupBytes, createTestLibrary, editArchive, replaceEntryText, restoreBytes } from "@test/testBackups";
import { createTestVault, moveTestDocument } from "@test/testVault";
import * as fc from "fast-check";
import { AppError } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import { createId } from "@/lib/createId";
import { readAnnotationDraft, writeAnnotationDraft } from "@/services/annotation/annotationDrafts";
import { listSignatures } from "@/services/signatures/signatureFiles";

let source: TestServices;
let document: DocumentRecord;
let backupBytes: Uint8Array;

beforeAll(async () => {
	({ services: source, document } = await createTestLibrary());
	backupBytes = await createBackupBytes(source);
});

function getContentFiles({ platform }) {
	const entries = [...platform.files.bytesByPath].filter(([path]) => !path.includes("/metadata"));
	return Object.fromEntries(entries.map(([path, bytes]) => [path, Buffer.from(bytes).toString("base64")]));
}

function editManifest(searchText, replacement) {
	return replaceEntryText(backupBytes, "trang-backup.json", searchText, replacement);
}

async function expectRefusal(bytes, code) {
	const services = await createTestServices();
	await expect(restoreBytes(services, bytes)).rejects.toMatchObject({ code });
	expect(services.platform.files.changeCount).toBe(0);
}

test("a new device gets the documents, pins, categories and signatures", async () => {
	const services = await createTestServices();
	await restoreBytes(services, backupBytes);
	expect(services.documents.getDocument(document.id)).toEqual(document);
	expect(services.categories.store.getState()).toEqual(source.categories.store.getState());
	expect(await listSignatures(services)).toEqual(await listSignatures(source));
});

test("a scan's photos, an empty file and a file of several chunks are restored unchanged", async () => {
	const original = await createTestServices();
	const [scan] = await saveTestDraft(original, (await addTestDraft(original)).id);
	await original.platform.files.writeBytes(scan.pdfPath, randomBytes(3 * 512 * 1024));
	await original.platform.files.writeText(scan.searchTextPath, "");
	const services = await createTestServices();
	await restoreBytes(services, await createBackupBytes(original));
	expect(getContentFiles(services)).toEqual(getContentFiles(original));
});

test("unapplied annotations are restored with their document", async () => {
	const original = await createTestLibrary();
	await writeAnnotationDraft(original.services, original.document.id, draftFixture.annotations);
	const services = await createTestServices();
	await restoreBytes(services, await createBackupBytes(original.services));
	expect(await readAnnotationDraft(services, original.document.id)).toEqual(draftFixture.annotations);
});

test("a document that changed after the backup is not replaced", async () => {
	const services = await createTestServices();
	await restoreBytes(services, backupBytes);
	await services.documents.updateDocument(document.id, { title: "Đã sửa" });
	const result = await restoreBytes(services, backupBytes);
	expect(result).toEqual({ documentCount: 0, categoryCount: 0, signatureCount: 0, existingCount: 2, repairedCount: 0 });
	expect(services.documents.getDocument(document.id).title).toBe("Đã sửa");
});

test("a document that has moved to the vault does not return to the library", async () => {
	const { library, vault } = await createTestVault();
	await restoreBytes(library, backupBytes);
	await moveTestDocument(vault, "vault", document.id);
	await restoreBytes(library, backupBytes);
	expect(library.documents.findDocument(document.id)).toBeUndefined();
});

test("documents join an existing category of the same name", async () => {
	const services = await createTestServices();
	const categoryId = createId();
	await services.categories.saveCategory({ id: categoryId, name: "thuế", color: "red" });
	await restoreBytes(services, backupBytes);
	expect(services.documents.getDocument(document.id).categoryId).toBe(categoryId);
});

test("a backup that does not fit is refused with the missing space", async () => {
	const services = await createTestServices();
	services.platform.files.freeBytes = 20_000_001;
	await expect(restoreBytes(services, backupBytes)).rejects.toMatchObject({ values: { missingMegabytes: 1 } });
});

describe("nothing changes for", () => {
	test("a changed byte", () => {
		const bytes = Buffer.from(backupBytes);
		bytes[bytes.lastIndexOf("%PDF")] ^= 1;
		return expectRefusal(bytes, "backupDamaged");
	});

	test.each([0, 100, -1])("a file truncated at offset %d", (offset) =>
		expectRefusal(backupBytes.slice(0, offset), "backupDamaged"),
	);

	test("a missing entry", () =>
		expectRefusal(
			editArchive(backupBytes, (entries) => delete entries[document.pdfPath]),
			"backupDamaged",
		));

	test("another zip file", () =>
		expectRefusal(
			editArchive(backupBytes, (entries) => delete entries["trang-backup.json"]),
			"fileNotBackup",
		));

	test("a later format", () => expectRefusal(editManifest('"formatVersion":1', '"formatVersion":3'), "backupTooNew"));

	test.each(["../a.txt", "/a.txt", "documents/../../a.txt", "..\\a.txt", "C:/a.txt"])("an entry named %s", (name) =>
		expectRefusal(
			editArchive(backupBytes, (entries) => Object.assign(entries, { [name]: new Uint8Array(1) })),
			"backupUnsafe",
		),
	);

	test.each(["vault/marker", "documents/ID/../a.pdf", "documents/ID/metadata-9.json"])(
		"a manifest with pdfPath %s",
		(path) => expectRefusal(editManifest(document.pdfPath, path.replace("ID", document.id)), "backupUnsafe"),
	);

	test("a thumbnail outside its document", () =>
		expectRefusal(editManifest('"thumbnailPath":null', '"thumbnailPath":"../a.jpg"'), "backupUnsafe"));

	test("a signature image outside its directory", () =>
		expectRefusal(editManifest('"pngPath":"', '"pngPath":"../'), "backupUnsafe"));

	test("a page image outside its document", () =>
		expectRefusal(
			replaceEntryText(backupBytes, document.pagesPath, '"imagePath":null', '"imagePath":"vault/marker"'),
			"backupUnsafe",
		));
});

test("any flipped bit or truncation either is refused with no change, or does not affect the result", () => {
	// The offsets of a zip file's directory are at its end, so half of the samples come from there.
	const offsets = fc.oneof(fc.nat(backupBytes.length - 1), fc.integer({ min: -1000, max: -1 }));
	const flipBit = ([offset, bit]) => backupBytes.with(offset, backupBytes.at(offset) ^ (1 << bit));
	const archives = fc.oneof(
		{ weight: 4, arbitrary: fc.tuple(offsets, fc.nat(7)).map(flipBit) },
		{ weight: 1, arbitrary: offsets.map((offset) => backupBytes.slice(0, offset)) },
	);
	return fc.assert(
		fc.asyncProperty(archives, async (bytes) => {
			const services = await createTestServices();
			const outcome = await restoreBytes(services, bytes).catch((error) => error);
			expect(getContentFiles(services)).toEqual(outcome instanceof AppError ? {} : getContentFiles(source));
		}),
		{ seed: 1, numRuns: 200 },
	);
});

describe.each(["crash", "fullDisk"] as const)("a %s at any write", (fault) => {
	const scenario = { prepareState: async () => {}, runOperation: (services) => restoreBytes(services, backupBytes) };

	test("leaves only whole documents and signatures", () =>
		forEachStorageFault(fault, {
			...scenario,
			verifyState: async (services) => {
				const records = [...services.documents.store.getState().documents, ...(await listSignatures(services))];
				const expectedFiles = Object.entries(getContentFiles(source)).filter(([path]) =>
					records.some(({ id }) => path.includes(id)),
				);
				expect(getContentFiles(services)).toEqual(Object.fromEntries(expectedFiles));
			},
		}));

	test("is completed by a second restore", () =>
		forEachStorageFault(fault, {
			...scenario,
			verifyState: async (services) => {
				await restoreBytes(services, backupBytes);
				expect((await services.platform.files.listPaths()).sort()).toEqual(
					(await source.platform.files.listPaths()).sort(),
				);
				expect(getContentFiles(services)).toEqual(getContentFiles(source));
			},
		}));
});
