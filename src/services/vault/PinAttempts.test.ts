import { createTestVault, restartVault, TEST_PIN, WRONG_PIN } from "@test/testVault";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setTimeout", "clearTimeout"] }));
afterEach(() => jest.useRealTimers());

async function enterWrongPins(vault, attemptCount) {
	for (let index = 0; index < attemptCount; index++) await expect(vault.unlockWithPin(WRONG_PIN)).rejects.toThrow();
}

async function createLockedVault(failedAttemptCount) {
	const { vault, platform } = await createTestVault();
	await vault.keys.enableBiometrics(TEST_PIN, "Prompt");
	await vault.lockVault();
	await enterWrongPins(vault, failedAttemptCount);
	return { vault, platform };
}

test("a wrong PIN reports the remaining attempts", async () => {
	const { vault } = await createLockedVault(1);
	await expect(vault.unlockWithPin(WRONG_PIN)).rejects.toMatchObject({
		code: "vaultPinWrong",
		values: { attemptCount: 3 },
	});
});

test("after five wrong PINs even the correct PIN is refused for 30 seconds", async () => {
	const { vault } = await createLockedVault(5);
	jest.advanceTimersByTime(29_999);
	await expect(vault.unlockWithPin(TEST_PIN)).rejects.toMatchObject({ code: "vaultLockedOut" });
	jest.advanceTimersByTime(1);
	await vault.unlockWithPin(TEST_PIN);
	expect(vault.store.getState().session).not.toBeNull();
});

test("a lockout also refuses biometrics", async () => {
	const { vault } = await createLockedVault(5);
	await expect(vault.unlockWithBiometrics("Prompt")).rejects.toMatchObject({ code: "vaultLockedOut" });
});

test("the second lockout lasts 60 seconds", async () => {
	const { vault } = await createLockedVault(5);
	jest.advanceTimersByTime(30_000);
	await enterWrongPins(vault, 5);
	expect(vault.keys.attempts.getRemainingLockoutMs()).toBe(60_000);
});

test("the correct PIN resets the stored count", async () => {
	const { vault, platform } = await createLockedVault(4);
	await vault.unlockWithPin(TEST_PIN);
	expect((await restartVault(platform)).keys.attempts.store.getState().failedAttemptCount).toBe(0);
});

test("concurrent guesses cannot exceed the limit", async () => {
	const { vault, platform } = await createLockedVault(0);
	const deriveKey = jest.spyOn(platform.crypto, "deriveScryptKey");
	await Promise.allSettled(Array.from({ length: 20 }, () => vault.unlockWithPin(WRONG_PIN)));
	expect(deriveKey).toHaveBeenCalledTimes(5);
});

test("an attempt counts if the app is killed during the check", async () => {
	const { vault, platform } = await createLockedVault(4);
	await new Promise((onCheckStarted) => {
		platform.crypto.deriveScryptKey = () => new Promise(() => onCheckStarted());
		vault.unlockWithPin(WRONG_PIN);
	});
	expect((await restartVault(platform)).keys.attempts.getRemainingLockoutMs()).toBe(30_000);
});

test("a PIN is not checked if its attempt cannot be stored", async () => {
	const { vault, platform } = await createLockedVault(0);
	const deriveKey = jest.spyOn(platform.crypto, "deriveScryptKey");
	platform.files.injectFault("fullDisk", 0);
	await expect(vault.unlockWithPin(TEST_PIN)).rejects.toThrow("fullDisk");
	expect(deriveKey).not.toHaveBeenCalled();
});

test("a restart resumes the lockout where the app was closed", async () => {
	const { platform } = await createLockedVault(5);
	jest.advanceTimersByTime(12_000);
	platform.lifecycle.setState("background");
	await new Promise((resolve) => setTimeout(resolve));
	expect((await restartVault(platform)).keys.attempts.getRemainingLockoutMs()).toBe(18_000);
});

test("the lockout elapses while the app is closed", async () => {
	const { platform } = await createLockedVault(5);
	jest.advanceTimersByTime(20_000);
	expect((await restartVault(platform)).keys.attempts.getRemainingLockoutMs()).toBe(10_000);
});

test("a reboot does not change the lockout", async () => {
	jest.advanceTimersByTime(HOUR_MS);
	const { platform } = await createLockedVault(5);
	const clockSpy = jest.spyOn(performance, "now").mockReturnValue(5_000);
	expect((await restartVault(platform)).keys.attempts.getRemainingLockoutMs()).toBe(30_000);
	clockSpy.mockRestore();
});

describe.each([
	["forward", HOUR_MS],
	["back", -HOUR_MS],
])("setting the clock %s", (_direction, offsetMs) => {
	test("does not change a running lockout", async () => {
		const { vault } = await createLockedVault(5);
		jest.setSystemTime(Date.now() + offsetMs);
		expect(vault.keys.attempts.getRemainingLockoutMs()).toBe(30_000);
	});

	test("does not change the lockout after a restart", async () => {
		const { platform } = await createLockedVault(5);
		jest.setSystemTime(Date.now() + offsetMs);
		expect((await restartVault(platform)).keys.attempts.getRemainingLockoutMs()).toBe(30_000);
	});
});
