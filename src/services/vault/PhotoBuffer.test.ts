import { JOB_CONTEXT } from "@test/importTestPdf";
import { createTestPhoto } from "@test/scanDrafts";
import { createTestVault, findStoredMarker, getSession, TEST_PIN } from "@test/testVault";
import { CancellationError } from "@/lib/cancellation";
import { addPhoto } from "@/services/scan/addPhoto";

const NEW_DRAFT = { mode: "card", title: "Căn cước" } as const;

/** takePhoto returns a function that starts to process the photo. */
async function startScan() {
	const { vault, services, platform } = await createTestVault();
	platform.files.getUri = async (path) => {
		platform.fileTransfer.bytesByUri.set(path, await platform.files.readBytes(path));
		return path;
	};
	const { id: draftId } = await services.drafts.createDraft(NEW_DRAFT);
	function takePhoto(options = {}, photoBytes = createTestPhoto(platform.skia)) {
		const uri = `file:///cache/Camera/${platform.fileTransfer.bytesByUri.size}.jpg`;
		platform.fileTransfer.bytesByUri.set(uri, photoBytes);
		const isLocked = () => vault.store.getState().session === null;
		const runWithPhoto = vault.photos.bufferPhoto(uri, () => ({ ...NEW_DRAFT, draftId, options }), isLocked);
		return () => runWithPhoto((sourceUri) => addPhoto(services, draftId, sourceUri, options));
	}
	return { vault, platform, takePhoto };
}

/** Locks the vault while the front of a card is being processed and its back is queued. */
async function interruptCardScan() {
	const scan = await startScan();
	const [processFront, processBack] = [scan.takePhoto(), scan.takePhoto({ isBackSide: true })];
	jest.spyOn(scan.platform.worker, "runWorklet").mockImplementationOnce(async (worklet, ...workletArguments) => {
		await scan.vault.lockVault();
		return worklet(...workletArguments);
	});
	await expect(processFront()).rejects.toThrow(CancellationError);
	await expect(processBack()).rejects.toThrow(CancellationError);
	return scan;
}

/** Returns isBackSide of each capture of each draft. */
async function resumeScan(vault) {
	await vault.unlockWithPin(TEST_PIN);
	const { services } = getSession(vault);
	await vault.photos.addPendingPhotos(services, JOB_CONTEXT);
	return services.drafts.store.getState().drafts.map(({ captures }) => captures.map(({ isBackSide }) => isBackSide));
}

test("the photos that a lock interrupts form one scan after the unlock", async () => {
	const { vault } = await interruptCardScan();
	expect(await resumeScan(vault)).toEqual([[false, true]]);
});

test("an interrupted photo joins the photos that were already stored", async () => {
	const { vault, takePhoto } = await startScan();
	const [processFront, processBack] = [takePhoto(), takePhoto({ isBackSide: true })];
	await processFront();
	await vault.lockVault();
	await expect(processBack()).rejects.toThrow(CancellationError);
	expect(await resumeScan(vault)).toEqual([[false, true]]);
});

test("no file holds a pending photo", async () => {
	const { platform } = await interruptCardScan();
	expect(findStoredMarker(platform, "JFIF")).toEqual([]);
});

test("a second lock keeps the photos pending", async () => {
	const { vault } = await interruptCardScan();
	await vault.unlockWithPin(TEST_PIN);
	const { services } = getSession(vault);
	const runTask = (context) => {
		const adding = vault.photos.addPendingPhotos(services, context);
		void vault.lockVault();
		return adding;
	};
	await expect(services.jobs.runJob({ key: "add", documentIds: [], runTask })).rejects.toThrow(CancellationError);
	expect(await resumeScan(vault)).toEqual([[false, true]]);
});

test("an unreadable photo is reported and does not become pending", async () => {
	const { vault, takePhoto } = await startScan();
	await expect(takePhoto({}, new Uint8Array(10))()).rejects.toMatchObject({ code: "photoUnreadable" });
	expect(vault.photos.store.getState()).toEqual([]);
});

test("a reset discards the pending photos, so that a new PIN cannot reach them", async () => {
	const { vault } = await interruptCardScan();
	await vault.resetVault();
	expect(vault.photos.store.getState()).toEqual([]);
});
