import { getButton, openTab } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => openTab(page, "Settings"));

test("the chosen language survives a restart", async ({ page }) => {
	await captureScreen(page, "settings-default");
	await page.getByRole("radio", { name: "Tiếng Việt" }).click();
	await page.reload();
	await expect(page.getByRole("tab", { name: "Thư viện" })).toBeVisible();
});

test("dynamic colour replaces the primary colour", async ({ page }) => {
	await page.getByRole("switch", { name: "Dynamic colour" }).click();
	await expect(page.getByRole("tab").getByText("Settings")).toHaveCSS("color", "rgb(54, 105, 62)");
	await captureScreen(page, "settings-dynamicColor");
});

test("the default scan mode is chosen in a sheet", async ({ page }) => {
	await getButton(page, /Default scan mode/).click();
	await captureScreen(page, "settings-modeSheet");
	await page.getByRole("radio", { name: "Invoice" }).click();
	await expect(getButton(page, /Default scan mode/)).toContainText("Invoice");
});

test("the privacy page names the only network use", async ({ page }) => {
	await getButton(page, "Privacy").click();
	await expect(page.getByText("goes online only to download a translation language")).toBeVisible();
	await captureScreen(page, "privacy-default");
});
