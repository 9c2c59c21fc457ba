import { SAMPLE_PIN } from "../dev/samples/samplePin";
import { getButton, openTab, setDeviceControls, setLifecycleState } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { expect, test } from "./support/test";
import { createSampleVault, enterPin, openSampleVault, unlockVault } from "./support/vault";

const OTHER_PIN = "222222";

test("first use explains the vault, sets the PIN twice and offers biometrics", async ({ page }) => {
	await openTab(page, "Vault");
	await expect(page.getByText(/forget your PIN or lose this phone/)).toBeVisible();
	await captureScreen(page, "vault-introduction");
	await getButton(page, "Set up the vault").click();
	await enterPin(page, SAMPLE_PIN);
	await enterPin(page, OTHER_PIN);
	await expect(page.getByText("The PINs did not match. Start again.")).toBeVisible();
	await captureScreen(page, "vault-pinMismatch");
	await enterPin(page, SAMPLE_PIN);
	await enterPin(page, SAMPLE_PIN);
	await getButton(page, "Turn on").waitFor();
	await captureScreen(page, "vault-biometricsOffer");
	await getButton(page, "Turn on").click();
	await getButton(page, "Touch the sensor").click();
	await expect(page.getByText("The vault is empty")).toBeVisible();
	await captureScreen(page, "vault-empty");
});

test("an open vault is covered when inactive and requires authentication after the background", async ({ page }) => {
	await openSampleVault(page);
	await setLifecycleState(page, "inactive");
	await expect(page.getByText("Vault is hidden")).toBeVisible();
	await captureScreen(page, "vault-cover");
	await setLifecycleState(page, "background");
	await setLifecycleState(page, "active");
	await expect(page.getByText("Vault is locked")).toBeVisible();
	await expect(page.getByText("The vault is empty")).toHaveCount(0);
});

test("five wrong PINs block input for 30 seconds, also after a restart", async ({ page }) => {
	await createSampleVault(page);
	await openTab(page, "Vault");
	for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(page, OTHER_PIN);
	await expect(page.getByText(/Try again in 0:(30|2\d)/)).toBeVisible();
	await captureScreen(page, "vault-lockout");
	await page.clock.install();
	await page.reload();
	await openTab(page, "Vault");
	await expect(getButton(page, "1")).toBeDisabled();
	await page.clock.fastForward(30_000);
	await unlockVault(page);
	await expect(page.getByText("The vault is empty")).toBeVisible();
});

test("biometrics unlock the vault until the fingerprints change, and then the PIN does", async ({ page }) => {
	await createSampleVault(page);
	await openTab(page, "Settings");
	await page.getByRole("switch", { name: "Unlock with fingerprint" }).click();
	await enterPin(page, SAMPLE_PIN);
	await getButton(page, "Touch the sensor").click();
	await getButton(page, "Reset the vault").scrollIntoViewIfNeeded();
	await captureScreen(page, "settings-vault");
	await openTab(page, "Vault");
	await getButton(page, "Touch the sensor").click();
	await getButton(page, "Lock the vault").click();
	await captureScreen(page, "vault-locked");
	await setDeviceControls(page, { hasChangedFingerprints: true });
	await getButton(page, "Unlock with fingerprint").click();
	await expect(page.getByRole("alert")).toContainText("biometrics changed");
	await unlockVault(page);
	await expect(page.getByText("The vault is empty")).toBeVisible();
});

test("after a forgotten PIN, the reset says that biometrics still reach the documents", async ({ page }) => {
	await createSampleVault(page);
	await openTab(page, "Settings");
	await page.getByRole("switch", { name: "Unlock with fingerprint" }).click();
	await enterPin(page, SAMPLE_PIN);
	await getButton(page, "Touch the sensor").click();
	await getButton(page, "Reset the vault").click();
	await expect(page.getByText(/still opens the vault/)).toBeVisible();
	await captureScreen(page, "vault-resetWithBiometrics");
});

test("a changed PIN unlocks the vault", async ({ page }) => {
	await createSampleVault(page);
	await openTab(page, "Settings");
	await getButton(page, "Change PIN").click();
	await captureScreen(page, "vault-changePin");
	for (const pin of [SAMPLE_PIN, OTHER_PIN, OTHER_PIN]) await enterPin(page, pin);
	await openTab(page, "Vault");
	await unlockVault(page, OTHER_PIN);
	await expect(page.getByText("The vault is empty")).toBeVisible();
});

test("a vault without its key can be reset only after an explicit confirmation", async ({ page }) => {
	await createSampleVault(page);
	await page.evaluate(async () => {
		const { services, vault } = window.previewApi.instance;
		await services.platform.secureStore.deleteItem("vault-key");
		await vault.loadVault();
	});
	await openTab(page, "Vault");
	await captureScreen(page, "vault-keyUnavailable");
	await getButton(page, "Reset the vault").click();
	await expect(getButton(page, "Delete and reset")).toBeDisabled();
	await page.getByRole("switch", { name: /I understand/ }).click();
	await captureScreen(page, "vault-reset");
	await getButton(page, "Delete and reset").click();
	await expect(getButton(page, "Set up the vault")).toBeVisible();
});
