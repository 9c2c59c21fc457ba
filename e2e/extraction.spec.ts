import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { getButton, receiveSharedFile } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { listDocuments } from "./support/documents";
import { loadSampleDocuments } from "./support/samples";
import { saveReview, scanPhotos } from "./support/scan";
import { expect, test } from "./support/test";

function getField(page: Page, name: string) {
	return page.getByRole("textbox", { name, exact: true });
}

async function chooseMenuAction(page: Page, name: string) {
	await getButton(page, "More").click();
	await getButton(page.getByRole("dialog"), name).click();
}

async function reviewSampleInvoices(page: Page) {
	await loadSampleDocuments(page, ["invoice", "invoice-2"]);
	await getButton(page, /^Extracted data/).click();
	await getButton(page, "2 to review").click();
}

test("a scanned invoice opens with its tax code and total", async ({ page }) => {
	test.slow();
	await scanPhotos(page, ["invoice"], "Invoice");
	await saveReview(page);
	await expect(getField(page, "Seller tax code")).toHaveValue("0101234567");
	await expect(getField(page, "Total")).toHaveValue("1.250.000");
	await captureScreen(page, "extraction-invoice");
});

test("two reviewed invoices export as a header and two rows with their diacritics", async ({ page }) => {
	await reviewSampleInvoices(page);
	await getButton(page, "Save and next").click();
	await getButton(page, "Save").click();
	await page.getByText("2 of 2 selected").waitFor();
	const { path } = await receiveSharedFile(getButton(page, "Export CSV"));
	expect(readFileSync(path, "utf8").trimEnd().split("\r\n")).toEqual([
		expect.stringMatching(/^\ufeffSeller tax code,Date,/),
		expect.stringContaining("1250000,VND,1C26TSM,CÔNG TY TNHH VĂN PHÒNG PHẨM SAO MAI"),
		expect.stringContaining("4860000,VND,1C26TTX,CÔNG TY CỔ PHẦN NỘI THẤT TRE XANH"),
	]);
});

test("an invalid value keeps the form open with its error", async ({ page }) => {
	await reviewSampleInvoices(page);
	await getField(page, "Total").fill("4,900,000");
	await getField(page, "Date").fill("31/11/2026");
	await getButton(page, "Save and next").click();
	await expect(page.getByRole("alert")).toHaveText("Enter a valid date, such as 25/01/2027.");
	await captureScreen(page, "extraction-invalid");
});

test("joined invoices can be split again", async ({ page }) => {
	await reviewSampleInvoices(page);
	await chooseMenuAction(page, "Skip");
	await getButton(page, "More").click();
	await captureScreen(page, "extraction-menu");
	await getButton(page, "Join with previous invoice").click();
	await getButton(page, "Join").click();
	await expect(getField(page, "Total")).toHaveValue(/\d/);
	await expect.poll(() => listDocuments(page)).toMatchObject([{ pageCount: 2 }]);
	await chooseMenuAction(page, "Split into invoices");
	await captureScreen(page, "extraction-split");
	await getButton(page, "Split into 2 invoices").click();
	await expect(page.getByText("Invoice 1 of 2")).toBeVisible();
	await expect(getField(page, "Total")).toHaveValue("4.860.000");
});

test("a card's type can be changed from its document", async ({ page }) => {
	await loadSampleDocuments(page, ["id-card"]);
	await page.getByText("Căn cước mẫu").click();
	await chooseMenuAction(page, "Extracted details");
	await getField(page, "Address").focus();
	await captureScreen(page, "extraction-idCard");
	await chooseMenuAction(page, "Change type");
	await page.getByRole("radio", { name: "Business card" }).click();
	await expect(getField(page, "Phone")).toBeVisible();
});

test("the list sums and exports the invoices of one month", async ({ page }) => {
	await loadSampleDocuments(page, ["invoice", "invoice-2", "business-card"]);
	await captureScreen(page, "library-invoices");
	await getButton(page, /^Extracted data/).click();
	await expect(page.getByRole("heading", { name: "6.110.000 ₫" })).toBeVisible();
	await captureScreen(page, "extractedData-invoices");
	await getButton(page, "All months").click();
	await page.getByRole("radio", { name: "October 2026" }).click();
	await expect(page.getByRole("heading", { name: "1.250.000 ₫" })).toBeVisible();
	await getButton(page, "Export Excel").click();
	await expect(page.getByRole("dialog", { name: "1 row is not reviewed" })).toBeVisible();
	await captureScreen(page, "extractedData-unreviewed");
	expect((await receiveSharedFile(getButton(page, "Export anyway"))).name).toMatch(/^Invoices .*\.xlsx$/);
});

test("a month's list links to the invoices that have no date", async ({ page }) => {
	await reviewSampleInvoices(page);
	await getField(page, "Date").clear();
	await getButton(page, "Save and next").click();
	await getButton(page, "Save").click();
	await getButton(page, "All months").click();
	await page.getByRole("radio", { name: "October 2026" }).click();
	await captureScreen(page, "extractedData-undated");
	await getButton(page, "1 invoice has no date").click();
	await expect(page.getByRole("heading", { name: "4.860.000 ₫" })).toBeVisible();
});

test("the list shows each type apart", async ({ page }) => {
	await loadSampleDocuments(page, ["business-card"]);
	await getButton(page, /^Extracted data/).click();
	await page.getByRole("radio", { name: "ID cards" }).click();
	await expect(page.getByText("No ID cards yet")).toBeVisible();
	await captureScreen(page, "extractedData-empty");
	await page.getByRole("radio", { name: "Contacts" }).click();
	await getButton(page, /^Trần Thu Hà/).click();
	await getField(page, "Phone").focus();
	await expect(getField(page, "Phone")).toHaveValue("0903555018");
	await captureScreen(page, "extraction-businessCard");
});
