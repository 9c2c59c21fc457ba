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
	return { vault, platform, draftId, takePhoto };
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

describe("when the gallery picker locks the vault,", () => {
	/** Stores the front of a card, then picks its back and another card. */
	async function pickTwoPhotos(fileChanges = {}) {
		const { vault, platform, draftId, takePhoto } = await startScan();
		await takePhoto()();
		const file = { ...platform.fileTransfer.addExternalFile("a.jpg", createTestPhoto(platform.skia)), ...fileChanges };
		platform.filePicker.pickPhotos = () => vault.lockVault().then(() => [file, { ...file }]);
		await vault.pickScanPhotos(() => ({ ...NEW_DRAFT, draftId, options: { isBackSide: true } }));
		return vault;
	}

	test("the picked photos join the scan", async () => {
		expect(await resumeScan(await pickTwoPhotos())).toEqual([[false, true, false]]);
	});

	test("more than 100 MB of photos wait as files instead of in memory", async () => {
		const vault = await pickTwoPhotos({ sizeBytes: 60_000_000 });
		expect(vault.takePendingFiles()).toHaveLength(2);
	});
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

test("a full disk keeps the photos pending", async () => {
	const { vault, platform } = await interruptCardScan();
	const getFreeBytes = jest.spyOn(platform.files, "getFreeBytes").mockResolvedValue(0);
	await expect(resumeScan(vault)).rejects.toMatchObject({ code: "lowStorage" });
	getFreeBytes.mockRestore();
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
