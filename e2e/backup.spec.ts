import { getButton, openTab, pickFiles, receiveSharedFile, setDeviceControls } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { expect, test } from "./support/test";

test("a backup restores an emptied library with its searchable text", async ({ page }) => {
	await loadSampleDocuments(page, ["invoice", "contract"]);
	await openTab(page, "Settings");
	await getButton(page, "Backup and restore").click();
	await expect(page.getByText("The file is not encrypted")).toBeVisible();
	await expect(page.getByText("The vault is left out")).toBeVisible();
	await captureScreen(page, "backup-default");
	const backup = await receiveSharedFile(getButton(page, "Back up now"));
	await expect(page.getByRole("dialog", { name: "Backup saved" })).toBeVisible();
	await captureScreen(page, "backup-saved");

	await page.evaluate(() => {
		const { documents } = window.previewApi.instance.services;
		return documents.removeDocuments(documents.store.getState().documents.map(({ id }) => id));
	});
	await page.reload();
	await getButton(page, "Restore a backup").click();
	await expect(page.getByText("The vault is left out")).toBeVisible();
	await captureScreen(page, "backup-empty");
	await setDeviceControls(page, { isStoragePaused: true });
	await pickFiles(getButton(page, "Restore a backup"), backup.path);
	await expect(page.getByRole("dialog", { name: "Checking and restoring" })).toBeVisible();
	await captureScreen(page, "backup-restoring");
	await setDeviceControls(page, { isStoragePaused: false });
	await expect(page.getByRole("dialog", { name: "Backup restored" })).toBeVisible();
	await captureScreen(page, "backup-restored");
	await getButton(page, "Open Library").click();
	await page.getByLabel("Search titles and text").fill("dieu 1");
	await expect(getButton(page, /^Hợp đồng dịch vụ/)).toBeVisible();
});

test("a restore repairs a document whose PDF is lost", async ({ page }) => {
	const [{ pdfPath }] = await loadSampleDocuments(page, ["letter"]);
	await openTab(page, "Settings");
	await getButton(page, "Backup and restore").click();
	const backup = await receiveSharedFile(getButton(page, "Back up now"));
	await getButton(page, "Done").click();
	await page.evaluate((path) => window.previewApi.instance.services.platform.files.deletePath(path), pdfPath);
	await pickFiles(getButton(page, "Restore a backup"), backup.path);
	await expect(page.getByText("1 damaged item was repaired from the backup.")).toBeVisible();
	await captureScreen(page, "backup-repaired");
});

test("a damaged backup is refused with its cause", async ({ page }) => {
	await getButton(page, "Restore a backup").click();
	await expect(page.getByText("The vault is left out")).toBeVisible();
	await pickFiles(getButton(page, "Restore a backup"), {
		name: "Trang.zip",
		mimeType: "application/zip",
		buffer: Buffer.from("PK"),
	});
	await expect(page.getByRole("alert")).toContainText("damaged");
	await captureScreen(page, "backup-damaged");
});
