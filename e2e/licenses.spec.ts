import { getButton, openTab } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { expect, test } from "./support/test";

test("Settings shows a component's licence text", async ({ page }) => {
	await openTab(page, "Settings");
	await getButton(page, "Open-source licences").click();
	await expect(getButton(page, /^PDFium/)).toBeVisible();
	await captureScreen(page, "licenses-list");
	await getButton(page, /^PDFium/).click();
	await expect(page.getByText(/Copyright \d+ (The )?PDFium Authors/)).toBeVisible();
	await captureScreen(page, "licenses-text");
});
