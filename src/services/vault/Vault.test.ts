import { createTextPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { createTestPhoto, saveTestDraft } from "@test/scanDrafts";
import { createTestVault, findStoredMarker, getSession, restartVault, TEST_PIN } from "@test/testVault";
import { CancellationError, yieldToEventLoop } from "@/lib/cancellation";
import { ImportQueue } from "@/services/import/ImportQueue";
import { addPhoto } from "@/services/scan/addPhoto";

/** Every JPEG that the app writes starts with these bytes. */
const JPEG_SIGNATURE = Buffer.from("\xff\xd8\xff\xe0\0\x10JFIF", "latin1");
const PICKED_FILE = { uri: "file:///cache/ImagePicker/1.jpg", name: "1.jpg", mimeType: "image/jpeg", sizeBytes: 1 };

async function capturePhoto({ services, platform }) {
	const draft = await services.drafts.createDraft({ mode: "document", title: "Căn cước" });
	const { uri } = platform.fileTransfer.addExternalFile("photo.jpg", createTestPhoto(platform.skia));
	return { draft, capture: await addPhoto(services, draft.id, uri) };
}

/** Resolves while the OCR engine is reading its file, and never lets it finish. */
async function startEndlessOcr(testVault) {
	const { capture } = await capturePhoto(testVault);
	await new Promise((onOcrStarted) => {
		testVault.platform.ocr.recognizeText = () => new Promise(() => onOcrStarted());
		testVault.services.platform.ocr.recognizeText(capture.photoPath);
	});
	expect(findStoredMarker(testVault.platform, JPEG_SIGNATURE)).toHaveLength(1);
}

/** Picks PICKED_FILE as on Android, where the app is in the background meanwhile. */
function pickPhotoInBackground({ services, platform }) {
	platform.filePicker.pickPhotos = async () => {
		platform.lifecycle.setState("background");
		await yieldToEventLoop();
		platform.fileTransfer.bytesByUri.set(PICKED_FILE.uri, JPEG_SIGNATURE);
		platform.lifecycle.setState("active");
		return [PICKED_FILE];
	};
	return services.platform.filePicker.pickPhotos();
}

/** Returns a locked vault whose biometric prompt calls onPrompt before it reports a match. */
async function createBiometricVault(onPrompt) {
	const testVault = await createTestVault();
	const { vault, platform } = testVault;
	await vault.keys.enableBiometrics(TEST_PIN, "Prompt");
	await vault.lockVault();
	platform.biometrics.readSecret = async () => {
		await onPrompt(testVault);
		return platform.biometrics.secret;
	};
	return testVault;
}

/** Imports open.pdf, and stops at the password of protected.pdf. */
async function startUnfinishedImport({ vault, services, platform }) {
	const queue = new ImportQueue(services, { acceptsPhotos: true });
	vault.deferImportOnLock(queue);
	queue.addFiles([
		platform.fileTransfer.addExternalFile("open.pdf", await createTextPdf()),
		platform.fileTransfer.addExternalFile("protected.pdf", await createTextPdf({ password: "mật khẩu" })),
	]);
	await queue.importQueuedFiles(JOB_CONTEXT);
}

test("the background locks the vault", async () => {
	const { vault, platform } = await createTestVault();
	platform.lifecycle.setState("background");
	expect(vault.store.getState().session).toBeNull();
});

test("the inactive state of a Face ID prompt does not lock the vault", async () => {
	const { vault, platform } = await createTestVault();
	platform.lifecycle.setState("inactive");
	expect(vault.store.getState().session).not.toBeNull();
});

test("services that outlive the lock cannot decrypt", async () => {
	const { vault, services } = await createTestVault();
	await services.platform.files.writeText("a.txt", "Căn cước");
	await vault.lockVault();
	await expect(services.platform.files.readText("a.txt")).rejects.toThrow(CancellationError);
});

test("locking clears the sandbox's memory", async () => {
	const { vault, library } = await createTestVault();
	const clearMemory = jest.spyOn(library.sandbox, "clearMemory");
	await vault.lockVault();
	expect(clearMemory).toHaveBeenCalledTimes(1);
});

test("an unlock that the background interrupts does not complete", async () => {
	const { vault, platform } = await createTestVault();
	await vault.lockVault();
	const unlocking = vault.unlockWithPin(TEST_PIN);
	platform.lifecycle.setState("background");
	platform.lifecycle.setState("active");
	await expect(unlocking).rejects.toThrow(CancellationError);
	expect(vault.store.getState().session).toBeNull();
});

test("a biometric match after leaving the vault does not unlock it", async () => {
	const { vault } = await createBiometricVault((testVault) => testVault.vault.leaveVault());
	await expect(vault.unlockWithBiometrics("Prompt")).rejects.toThrow(CancellationError);
	expect(vault.store.getState().session).toBeNull();
});

test("a biometric prompt that moves the app to the background still unlocks", async () => {
	const { vault } = await createBiometricVault(({ platform }) => {
		platform.lifecycle.setState("background");
		platform.lifecycle.setState("active");
	});
	await vault.unlockWithBiometrics("Prompt");
	expect(vault.store.getState().session).not.toBeNull();
});

test("a second unlock keeps the open session", async () => {
	const { vault, services } = await createTestVault();
	await vault.unlockWithPin(TEST_PIN);
	expect(getSession(vault).services).toBe(services);
});

test("leaving during an unlock allows screenshots again", async () => {
	const { vault, platform } = await createTestVault();
	await vault.lockVault();
	await Promise.allSettled([vault.unlockWithPin(TEST_PIN), vault.leaveVault()]);
	expect(platform.screenProtection.isProtected).toBe(false);
});

test("screenshots are blocked before the session is published", async () => {
	const { vault, platform } = await createTestVault();
	await vault.leaveVault();
	const protectionStates = [];
	vault.store.subscribe(({ session }) => session && protectionStates.push(platform.screenProtection.isProtected));
	await vault.unlockWithPin(TEST_PIN);
	expect(protectionStates).toEqual([true]);
});

test("the vault stays locked if screenshots cannot be blocked", async () => {
	const { vault, platform } = await createTestVault();
	await vault.leaveVault();
	platform.screenProtection.setProtected = () => Promise.reject(new Error("The app has no window"));
	await expect(vault.unlockWithPin(TEST_PIN)).rejects.toMatchObject({ code: "vaultScreenUnprotected" });
	expect(vault.store.getState().session).toBeNull();
});

test("screenshots stay blocked in the background, where the app switcher takes its snapshot", async () => {
	const { platform } = await createTestVault();
	platform.lifecycle.setState("background");
	await yieldToEventLoop();
	expect(platform.screenProtection.isProtected).toBe(true);
});

test("leaving the vault allows screenshots again", async () => {
	const { vault, platform } = await createTestVault();
	await vault.leaveVault();
	expect(platform.screenProtection.isProtected).toBe(false);
});

test("text is copied through the sensitive clipboard", async () => {
	const { services, platform } = await createTestVault();
	const copyText = jest.spyOn(platform.sensitiveClipboard, "copyText");
	await services.platform.clipboard.copyText("001099012345");
	expect(copyText).toHaveBeenCalledWith("001099012345");
});

test("a file picked while the vault locked is still available after the unlock", async () => {
	const testVault = await createTestVault();
	await pickPhotoInBackground(testVault);
	await testVault.vault.unlockWithPin(TEST_PIN);
	expect(testVault.vault.takePendingFiles()).toEqual([PICKED_FILE]);
	expect(testVault.platform.fileTransfer.bytesByUri.has(PICKED_FILE.uri)).toBe(true);
});

test("leaving without unlocking deletes the picker's copy", async () => {
	const testVault = await createTestVault();
	await pickPhotoInBackground(testVault);
	await testVault.vault.leaveVault();
	expect(findStoredMarker(testVault.platform, JPEG_SIGNATURE)).toEqual([]);
});

test("the unfinished files of an import wait for the next unlock", async () => {
	const testVault = await createTestVault();
	await startUnfinishedImport(testVault);
	await testVault.vault.lockVault();
	expect(testVault.vault.takePendingFiles().map((file) => file.name)).toEqual(["protected.pdf"]);
});

test("leaving the vault discards an unfinished import", async () => {
	const testVault = await createTestVault();
	await startUnfinishedImport(testVault);
	await testVault.vault.leaveVault();
	expect(testVault.vault.takePendingFiles()).toEqual([]);
});

test("a capture is encrypted at once", async () => {
	const testVault = await createTestVault();
	await capturePhoto(testVault);
	expect(findStoredMarker(testVault.platform, JPEG_SIGNATURE)).toEqual([]);
});

test("an unsaved capture is offered again only after an unlock", async () => {
	const testVault = await createTestVault();
	const { draft } = await capturePhoto(testVault);
	const vault = await restartVault(testVault.platform);
	expect(vault.library.drafts.findDraft(draft.id)).toBeUndefined();
	await vault.unlockWithPin(TEST_PIN);
	expect(getSession(vault).services.drafts.getDraft(draft.id).captures).toHaveLength(1);
});

test("saving a scan reads its text and leaves no file outside the vault", async () => {
	const testVault = await createTestVault();
	const { draft } = await capturePhoto(testVault);
	const [document] = await saveTestDraft(testVault.services, draft.id);
	expect((await testVault.services.documents.readPages(document.id))[0].ocrText).toBe("Hóa đơn giá trị gia tăng");
	expect((await testVault.platform.files.listPaths()).filter((path) => !path.startsWith("vault/"))).toEqual([]);
});

test("a lock during OCR deletes its temporary file", async () => {
	const testVault = await createTestVault();
	await startEndlessOcr(testVault);
	await testVault.vault.lockVault();
	expect(findStoredMarker(testVault.platform, JPEG_SIGNATURE)).toEqual([]);
});

test("the launch after a crash during OCR deletes its temporary file", async () => {
	const testVault = await createTestVault();
	await startEndlessOcr(testVault);
	await restartVault(testVault.platform);
	expect(findStoredMarker(testVault.platform, JPEG_SIGNATURE)).toEqual([]);
});
