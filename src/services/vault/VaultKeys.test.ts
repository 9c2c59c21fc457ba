import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import {
	createTestVault,
	findStoredMarker,
	getSession,
	launchVault,
	restartVault,
	TEST_PIN,
	WRONG_PIN,
} from "@test/testVault";

const NEW_PIN = "975310";

async function createFilledVault(library) {
	const testVault = await createTestVault(library);
	await addTestDocument(testVault.services, { title: "Căn cước" });
	await testVault.vault.keys.enableBiometrics(TEST_PIN, "Prompt");
	await testVault.vault.lockVault();
	return testVault;
}

function listTitles(vault) {
	return getSession(vault)
		.services.documents.store.getState()
		.documents.map(({ title }) => title);
}

test("neither the PIN nor the bare master key is stored outside the biometric item", async () => {
	const { platform } = await createFilledVault();
	const secrets = [TEST_PIN, platform.biometrics.secret, Buffer.from(platform.biometrics.secret, "base64")];
	expect(secrets.flatMap((secret) => findStoredMarker(platform, secret))).toEqual([]);
});

test("a biometric match releases the key", async () => {
	const { platform } = await createFilledVault();
	const vault = await restartVault(platform);
	await vault.unlockWithBiometrics("Prompt");
	expect(listTitles(vault)).toEqual(["Căn cước"]);
});

test("a biometric mismatch leaves the vault locked", async () => {
	const { vault, platform } = await createFilledVault();
	platform.biometrics.promptOutcome = "mismatch";
	await expect(vault.unlockWithBiometrics("Prompt")).rejects.toMatchObject({ code: "vaultBiometricsFailed" });
	expect(vault.store.getState().session).toBeNull();
});

test("after a fingerprint change the PIN still opens the documents", async () => {
	const { vault, platform } = await createFilledVault();
	platform.biometrics.changeEnrolment();
	await expect(vault.unlockWithBiometrics("Prompt")).rejects.toMatchObject({ code: "vaultBiometricsChanged" });
	await vault.unlockWithPin(TEST_PIN);
	expect(listTitles(vault)).toEqual(["Căn cước"]);
});

test("turning biometrics off deletes the biometric copy of the key", async () => {
	const { vault, platform } = await createFilledVault();
	await vault.keys.biometricKey.deleteKey();
	expect(platform.biometrics.secret).toBeNull();
});

test("set-up finishes without biometrics if their prompt is dismissed", async () => {
	const library = await createTestServices();
	library.platform.biometrics.promptOutcome = "cancel";
	const vault = await launchVault(library);
	await vault.createVault(TEST_PIN, "Prompt");
	expect([listTitles(vault), vault.keys.biometricKey.store.getState().isEnabled]).toEqual([[], false]);
});

describe.each([
	["returns null", () => Promise.resolve(null)],
	["rejects", () => Promise.reject(new Error("The keystore is busy"))],
])("when the key read %s while vault files exist", (_outcome, readItem) => {
	async function restartWithFailingKeystore() {
		const { platform } = await createFilledVault();
		const readSpy = jest.spyOn(platform.secureStore, "readItem").mockImplementation(readItem);
		return { vault: await restartVault(platform), readSpy };
	}

	test("set-up is not offered", async () => {
		const { vault } = await restartWithFailingKeystore();
		expect(vault.store.getState().status).toBe("keyUnavailable");
	});

	test("no new key is created, and the old one works once the keystore does", async () => {
		const { vault, readSpy } = await restartWithFailingKeystore();
		await expect(vault.createVault(NEW_PIN)).rejects.toMatchObject({ code: "vaultKeyUnavailable" });
		readSpy.mockRestore();
		await vault.loadVault();
		await vault.unlockWithPin(TEST_PIN);
		expect(listTitles(vault)).toEqual(["Căn cước"]);
	});
});

test("a reinstall with leftover keystore items gives a clean set-up", async () => {
	const { vault, platform } = await createFilledVault();
	await expect(vault.unlockWithPin(WRONG_PIN)).rejects.toThrow();
	await platform.files.deletePath("vault");
	const newVault = await restartVault(platform);
	expect(newVault.store.getState().status).toBe("absent");
	await newVault.createVault(NEW_PIN);
	expect([[...platform.secureStore.items.keys()], platform.biometrics.secret]).toEqual([["vault-key"], null]);
});

test("a PIN change requires the current PIN", async () => {
	const { vault } = await createTestVault();
	await expect(vault.keys.changePin(WRONG_PIN, NEW_PIN)).rejects.toMatchObject({ code: "vaultPinWrong" });
});

test("after a PIN change only the new PIN opens the documents", async () => {
	const { vault } = await createFilledVault();
	await vault.keys.changePin(TEST_PIN, NEW_PIN);
	await expect(vault.unlockWithPin(TEST_PIN)).rejects.toMatchObject({ code: "vaultPinWrong" });
	await vault.unlockWithPin(NEW_PIN);
	expect(listTitles(vault)).toEqual(["Căn cước"]);
});

test("a reset deletes every vault file and key", async () => {
	const { vault, platform } = await createFilledVault();
	await vault.resetVault();
	expect([await platform.files.listPaths(), platform.secureStore.items.size, platform.biometrics.secret]).toEqual([
		[],
		0,
		null,
	]);
});

describe.each(["crash", "fullDisk"])("after a %s at any write", (fault) => {
	test("of a PIN change, exactly one of the two PINs opens the documents", () =>
		forEachStorageFault(fault, {
			prepareState: createFilledVault,
			runOperation: (_library, { vault }) => vault.keys.changePin(TEST_PIN, NEW_PIN),
			verifyState: async (library) => {
				const vault = await launchVault(library);
				const outcomes = await Promise.allSettled([TEST_PIN, NEW_PIN].map((pin) => vault.unlockWithPin(pin)));
				expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
				expect(listTitles(vault)).toEqual(["Căn cước"]);
			},
		}));

	test("of set-up, the vault either opens or can be set up again", () =>
		forEachStorageFault(fault, {
			prepareState: launchVault,
			runOperation: (_library, vault) => vault.createVault(TEST_PIN, "Prompt"),
			verifyState: async (library) => {
				const vault = await launchVault(library);
				await (vault.store.getState().status === "absent"
					? vault.createVault(TEST_PIN)
					: vault.unlockWithPin(TEST_PIN));
				expect(listTitles(vault)).toEqual([]);
			},
		}));
});
