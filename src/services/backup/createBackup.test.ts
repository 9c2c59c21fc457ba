import { JOB_CONTEXT } from "@test/importTestPdf";
import { createBackupBytes, createTestLibrary } from "@test/testBackups";
import { createTestVault, moveTestDocument } from "@test/testVault";
import { unzipSync } from "fflate";
import { CancellationError } from "@/lib/cancellation";
import { createBackup } from "./createBackup";

test("a backup is an ordinary zip file with each document's PDF", async () => {
	const { services, document } = await createTestLibrary();
	const entries = unzipSync(await createBackupBytes(services));
	expect(entries[document.pdfPath]).toEqual(await services.platform.files.readBytes(document.pdfPath));
});

test("the result has the size of the file", async () => {
	const { services } = await createTestLibrary();
	const { sizeBytes } = await createBackup(services, "picked", JOB_CONTEXT);
	const [bytes] = services.platform.externalStorage.files.bytesByPath.values();
	expect(sizeBytes).toBe(bytes.length);
});

test("a backup writes nothing to the app's storage", async () => {
	const { services } = await createTestLibrary();
	const { changeCount } = services.platform.files;
	await createBackupBytes(services);
	expect(services.platform.files.changeCount).toBe(changeCount);
});

test("a backup leaves out the vault", async () => {
	const { services, document } = await createTestLibrary();
	await moveTestDocument((await createTestVault(services)).vault, "vault", document.id);
	expect(Buffer.from(await createBackupBytes(services)).includes(document.id)).toBe(false);
});

test("a document with a missing file is left out and counted", async () => {
	const { services, document } = await createTestLibrary();
	await services.platform.files.deletePath(document.pdfPath);
	expect(await createBackup(services, "picked", JOB_CONTEXT)).toMatchObject({ documentCount: 1, unreadableCount: 1 });
});

test("a file that reads back differently fails verification and is deleted", async () => {
	const { services } = await createTestLibrary();
	const { files } = services.platform.externalStorage;
	const appendBytes = files.appendBytes.bind(files);
	files.appendBytes = (uri, bytes) =>
		appendBytes(uri, Buffer.from(Buffer.from(bytes).toString("latin1").replace("%PDF", "%XXX"), "latin1"));
	await expect(createBackup(services, "picked", JOB_CONTEXT)).rejects.toMatchObject({
		code: "backupFailed",
		cause: { code: "backupDamaged" },
	});
	expect(await files.listPaths()).toEqual([]);
});

test("a full destination keeps no partial file", async () => {
	const { services, document } = await createTestLibrary();
	await services.platform.files.writeBytes(document.pdfPath, new Uint8Array(2_000_000));
	const { files } = services.platform.externalStorage;
	files.injectFault("fullDisk", 2);
	await expect(createBackup(services, "picked", JOB_CONTEXT)).rejects.toMatchObject({ code: "backupFailed" });
	expect(await files.listPaths()).toEqual([]);
});

test("a cancelled backup keeps no partial file", async () => {
	const { services } = await createTestLibrary();
	const controller = new AbortController();
	const context = { signal: controller.signal, reportProgress: () => controller.abort() };
	await expect(createBackup(services, "picked", context)).rejects.toThrow(CancellationError);
	expect(await services.platform.externalStorage.files.listPaths()).toEqual([]);
});
