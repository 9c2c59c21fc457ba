import { addTestDocument } from "@test/addTestDocument";
import { renderApp } from "@test/renderApp";
import { createTestVault, findStoredMarker, TEST_PIN, WRONG_PIN } from "@test/testVault";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const SEARCH_PLACEHOLDER = "Search titles and text";

async function openVaultTab({ promptOutcome = null } = {}) {
	const { vault, platform, services } = await createTestVault();
	await addTestDocument(services);
	if (promptOutcome) await vault.keys.enableBiometrics(TEST_PIN, "Prompt");
	await vault.leaveVault();
	Object.assign(platform.biometrics, { promptOutcome, promptCount: 0 });
	await renderApp(platform);
	await fireEvent.press(screen.getByRole("tab", { name: "Vault" }));
	return platform;
}

async function enterPin(pin) {
	for (const digit of pin) await fireEvent.press(await screen.findByText(digit));
}

async function openVaultCamera() {
	await enterPin(TEST_PIN);
	await fireEvent.press(await screen.findByLabelText("Add to the vault"));
	await fireEvent.press(await screen.findByText("Each photo is encrypted at once"));
}

test("a wrong PIN shows the remaining attempts", async () => {
	await openVaultTab();
	await enterPin(WRONG_PIN);
	expect(await screen.findByText("Wrong PIN. Attempts left: 4")).toBeOnTheScreen();
});

test("the delete key removes the last digit", async () => {
	await openVaultTab();
	await enterPin("12");
	await fireEvent.press(screen.getByLabelText("Delete the last digit"));
	expect(screen.getByLabelText("1 of 6 digits entered")).toBeOnTheScreen();
});

test("leaving the tab locks the vault", async () => {
	await openVaultTab();
	await enterPin(TEST_PIN);
	await screen.findByPlaceholderText(SEARCH_PLACEHOLDER);
	await fireEvent.press(screen.getByRole("tab", { name: "Library" }));
	await fireEvent.press(screen.getByRole("tab", { name: "Vault" }));
	expect(screen.getByText("Vault is locked")).toBeOnTheScreen();
});

test("returning from the background prompts for biometrics again", async () => {
	const { biometrics, lifecycle } = await openVaultTab({ promptOutcome: "match" });
	await screen.findByPlaceholderText(SEARCH_PLACEHOLDER);
	await act(async () => lifecycle.setState("background"));
	await act(async () => lifecycle.setState("active"));
	await screen.findByPlaceholderText(SEARCH_PLACEHOLDER);
	expect(biometrics.promptCount).toBe(2);
});

test("a dismissed prompt does not reappear when the app becomes active", async () => {
	const { biometrics, lifecycle } = await openVaultTab({ promptOutcome: "cancel" });
	await waitFor(() => expect(biometrics.promptCount).toBe(1));
	await act(async () => lifecycle.setState("inactive"));
	await act(async () => lifecycle.setState("active"));
	expect(biometrics.promptCount).toBe(1);
});

test("the camera opens again after its permission prompt locked the vault", async () => {
	const { camera, lifecycle } = await openVaultTab();
	camera.permissionStatus = "undetermined";
	camera.requestPermission = async () => {
		lifecycle.setState("background");
		camera.permissionStatus = "granted";
		return "granted";
	};
	await openVaultCamera();
	await fireEvent.press(await screen.findByText("Turn on camera"));
	await act(async () => lifecycle.setState("active"));
	await enterPin(TEST_PIN);
	expect(await screen.findByLabelText("Take photo")).toBeOnTheScreen();
});

test("a photo that the camera delivers after the lock is deleted", async () => {
	const platform = await openVaultTab();
	const photo = Promise.withResolvers();
	platform.camera.photo = photo.promise;
	await openVaultCamera();
	await fireEvent.press(await screen.findByLabelText("Take photo"));
	await act(async () => platform.lifecycle.setState("background"));
	const writeCacheFile = jest.spyOn(platform.fileTransfer.bytesByUri, "set");
	await act(async () => photo.resolve(Buffer.from("zqxmarker")));
	expect(writeCacheFile).toHaveBeenCalledTimes(1);
	await waitFor(() => expect(findStoredMarker(platform, "zqxmarker")).toEqual([]));
});
