import type { Page } from "@playwright/test";
import { createTextPdf, type TestPdfOptions } from "../../test/importTestPdf";
import { getButton, openTab, pickFiles } from "./app";

type PickedFile = { name: string; mimeType: string; buffer: Buffer };

export function createPdfFile(name: string, bytes: Uint8Array | string): PickedFile {
	return { name, mimeType: "application/pdf", buffer: Buffer.from(bytes) };
}

export async function createTextPdfFile(name: string, options?: TestPdfOptions) {
	return createPdfFile(name, await createTextPdf(options));
}

/** Picks files through the Library's add sheet. A single imported document then opens. */
export async function importFiles(page: Page, files: PickedFile[] | string[]) {
	await openTab(page, "Library");
	await getButton(page, "Add a document").click();
	await pickFiles(getButton(page.getByRole("dialog"), /^Import a file/), files);
}

export async function enterPassword(page: Page, password: string) {
	await page.getByLabel("Password", { exact: true }).fill(password);
	await getButton(page, "Open").click();
}

/** Returns the document records, most recently changed first. */
export function listDocuments(page: Page) {
	return page.evaluate(() => window.previewApi.instance.services.documents.store.getState().documents);
}
