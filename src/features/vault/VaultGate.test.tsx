import { addTestDocument } from "@test/addTestDocument";
import { renderApp } from "@test/renderApp";
import { createTestVault, TEST_PIN, WRONG_PIN } from "@test/testVault";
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
