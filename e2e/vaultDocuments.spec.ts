import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { getButton, openTab, pickFiles, receiveSharedFile, setDeviceControls, setLifecycleState } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { loadSampleDocuments } from "./support/samples";
import { openReview, saveReview, takePhotos } from "./support/scan";
import { expect, test } from "./support/test";
import { createSampleVault, openSampleVault, openVaultWithSamples, unlockVault } from "./support/vault";

test("a document moves from the Library's menu into the vault, is read there, and moves back", async ({ page }) => {
	await loadSampleDocuments(page, ["id-card"]);
	await createSampleVault(page);
	await getButton(page, "More for Căn cước mẫu").click();
	await getButton(page, "Move to vault").click();
	await expect(page.getByText("Enter your PIN to finish the move")).toBeVisible();
	await unlockVault(page);
	await getButton(page, "Move 1 document").click();
	await expect(page.getByRole("alert")).toHaveText("Moved to the vault");
	await openTab(page, "Library");
	await expect(page.getByText("No documents yet")).toBeVisible();
	await expect(page.getByText("Căn cước mẫu")).toHaveCount(0);

	await openTab(page, "Vault");
	await unlockVault(page);
	await getButton(page, /^Căn cước mẫu/).click();
	await expect(getButton(page, "Read page 1 full screen").locator("img")).toHaveAttribute("src", /^data:image/);
	await captureScreen(page, "vault-document");
	await page.getByRole("radio", { name: "Text" }).click();
	await expect(page.getByText(/Họ và tên/).first()).toBeVisible();
	await getButton(page, "Move to Library").click();
	await captureScreen(page, "vault-moveOut");
	await getButton(page.getByRole("dialog"), "Move to Library").click();
	await expect(page.getByText("The vault is empty")).toBeVisible();
	await openTab(page, "Library");
	await expect(getButton(page, /^Căn cước mẫu/)).toBeVisible();
});

test("an ID card moves to the vault from its Extraction, with the edited fields", async ({ page }) => {
	await loadSampleDocuments(page, ["id-card"]);
	await createSampleVault(page);
	await getButton(page, /^Căn cước mẫu/).click();
	await getButton(page, "More").click();
	await getButton(page, /^Extract(ed)? details/).click();
	await page.getByRole("textbox", { name: /Full name/ }).fill("TRẦN THỊ MẪU");
	await captureScreen(page, "extraction-vaultOffer");
	await getButton(page, /^Move to vault/).click();
	await unlockVault(page);
	await getButton(page, "Move 1 document").click();
	await getButton(page, /^Căn cước mẫu/).click();
	await getButton(page, "Details").click();
	await expect(page.getByRole("dialog").getByText("TRẦN THỊ MẪU")).toBeVisible();
	await captureScreen(page, "vault-fields");
});

test("adding from the Library offers the document's copy too", async ({ page }) => {
	const [contract, letter] = await loadSampleDocuments(page, ["contract", "letter", "invoice"]);
	await page.evaluate(
		([copyId, sourceId]) =>
			window.previewApi.instance.services.documents.updateDocument(copyId, {
				title: "Hợp đồng đã ký",
				sourceDocumentIds: [sourceId],
			}),
		[letter.id, contract.id],
	);
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await captureScreen(page, "vault-add");
	await getButton(page, /^From Library/).click();
	await page.getByRole("checkbox", { name: /Hợp đồng dịch vụ/ }).click();
	await captureScreen(page, "vault-libraryPicker");
	await getButton(page, "Move to vault").click();
	await expect(page.getByRole("switch", { name: /Hợp đồng đã ký/ })).toBeChecked();
	await captureScreen(page, "vault-moveIn");
	await getButton(page, "Move 2 documents").click();
	await expect(getButton(page, /^More for /)).toHaveCount(2);
	await captureScreen(page, "vault-list");
	await getButton(page, "More for Hợp đồng đã ký").click();
	await captureScreen(page, "vault-menu");
});

test("a vault document's details are corrected without leaving the vault", async ({ page }) => {
	await openVaultWithSamples(page, ["id-card"]);
	await getButton(page, /^Căn cước mẫu/).click();
	await getButton(page, "Details").click();
	await getButton(page, "Edit details").click();
	await page.getByRole("textbox", { name: /Full name/ }).fill("TRẦN THỊ MẪU");
	await expect(getButton(page, /Export CSV|Move to vault/)).toHaveCount(0);
	await captureScreen(page, "vault-extraction");
	await getButton(page, "Save").click();
	await getButton(page, "Details").click();
	await expect(page.getByRole("dialog").getByText("TRẦN THỊ MẪU")).toBeVisible();
});

test("a tap copies a field of a vault document", async ({ page }) => {
	await openVaultWithSamples(page, ["id-card"]);
	await getButton(page, /^Căn cước mẫu/).click();
	await getButton(page, "Details").click();
	await getButton(page, /^ID number/).click();
	await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("001190012345");
});

test("a vault document is shared as a readable PDF after a confirmation", async ({ page }) => {
	await openVaultWithSamples(page, ["id-card"]);
	await getButton(page, /^Căn cước mẫu/).click();
	await getButton(page, "Share").click();
	await captureScreen(page, "vault-share");
	const file = await receiveSharedFile(getButton(page, "Share the PDF"));
	expect(readFileSync(file.path, "latin1")).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test("all documents leave the vault in one move", async ({ page }) => {
	await openVaultWithSamples(page, ["id-card", "letter"]);
	await getButton(page, "Vault options").click();
	await captureScreen(page, "vault-options");
	await getButton(page, /^Move everything to Library/).click();
	await expect(page.getByText(/^2 documents will no longer be encrypted/)).toBeVisible();
	await getButton(page, "Move to Library").click();
	await expect(page.getByText("The vault is empty")).toBeVisible();
	await openTab(page, "Library");
	await expect(getButton(page, /^More for /)).toHaveCount(2);
});

test("a file import completes after the picker has locked the vault", async ({ page }) => {
	const pdf = await PDFDocument.create();
	pdf.addPage().drawText("Passport");
	const file = { name: "Hộ chiếu.pdf", mimeType: "application/pdf", buffer: Buffer.from(await pdf.save()) };
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await pickFiles(getButton(page, /^From a file/), file);
	await expect(page.getByText("Enter your PIN to finish the import")).toBeVisible();
	await unlockVault(page);
	await getButton(page, /^Hộ chiếu/).click();
	await expect(getButton(page, "Move to Library")).toBeVisible();
});

test("picked photos open in Review after the unlock", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await pickFiles(getButton(page, /^From photos/), "dev/public/photos/business-card.jpg");
	await unlockVault(page);
	await expect(getButton(page, "Save 1 page")).toBeVisible();
});

test("an interrupted vault scan is offered only after an unlock, and saves into the vault", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await getButton(page.getByRole("dialog"), /^Scan/).click();
	await takePhotos(page, ["business-card"]);
	await captureScreen(page, "vault-scan");
	await openReview(page);
	await setLifecycleState(page, "background");
	await setLifecycleState(page, "active");
	await openTab(page, "Library");
	await expect(page.getByText(/Unfinished scan/)).toHaveCount(0);
	await openTab(page, "Vault");
	await unlockVault(page);
	await getButton(page, /Unfinished scan/).click();
	await saveReview(page);
	await expect(getButton(page, "Move to Library")).toBeVisible();
});

test("saving several cards in the vault lists each of them", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await getButton(page.getByRole("dialog"), /^Scan/).click();
	await page.getByRole("radio", { name: "Card" }).click();
	await takePhotos(page, ["business-card"]);
	await page.getByRole("radio", { name: "Next card" }).click();
	await takePhotos(page, ["id-card-front"]);
	await openReview(page);
	await saveReview(page);
	await expect(getButton(page, /1 page · Today$/)).toHaveCount(2);
});

test("a gallery photo joins the vault scan during which it was picked", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await getButton(page.getByRole("dialog"), /^Scan/).click();
	await takePhotos(page, ["business-card"]);
	await openReview(page);
	await getButton(page, "Add").click();
	await pickFiles(getButton(page, "Import"), "dev/public/photos/business-card.jpg");
	await unlockVault(page);
	await expect(getButton(page, /Unfinished scan.*2 pages/)).toBeVisible();
});

test("a photo that a lock interrupts is in the unfinished scan after the unlock", async ({ page }) => {
	await openSampleVault(page);
	await getButton(page, "Add to the vault").click();
	await getButton(page.getByRole("dialog"), /^Scan/).click();
	await setDeviceControls(page, { isStoragePaused: true });
	await takePhotos(page, ["business-card"]);
	await setLifecycleState(page, "background");
	await setDeviceControls(page, { isStoragePaused: false });
	await setLifecycleState(page, "active");
	await unlockVault(page);
	await expect(getButton(page, /Unfinished scan.*1 page/)).toBeVisible();
});
