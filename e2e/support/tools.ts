import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import type { Page } from "@playwright/test";
import { getButton, openTab, pickFiles, receiveSharedFile } from "./app";
import { createPdfFile, listDocuments } from "./documents";
import { loadSampleDocuments } from "./samples";

export async function openTool(page: Page, label: string) {
	await openTab(page, "Tools");
	await getButton(page, label).click();
}

export async function openToolWithSample(page: Page, label: string, sampleName: "contract" | "textbook") {
	const [{ title }] = await loadSampleDocuments(page, [sampleName]);
	await openTool(page, label);
	await getButton(page, new RegExp(`^${title}`)).click();
}

/** Imports each of files, named by its key, from a tool's document picker. */
export function importInPicker(page: Page, files: Record<string, Uint8Array>) {
	const payloads = Object.entries(files).map(([name, bytes]) => createPdfFile(`${name}.pdf`, bytes));
	return pickFiles(getButton(page, "Import a file"), payloads);
}

export async function openToolWithPdf(page: Page, label: string, bytes: Uint8Array) {
	await openTool(page, label);
	await importInPicker(page, { Report: bytes });
}

/** Returns a PDF with one A4 page per entry of labels. */
export async function createLabeledPdf(labels: string[], editPdf?: (pdf: PDFDocument) => unknown) {
	const pdf = await PDFDocument.create();
	for (const label of labels) pdf.addPage().drawText(label, { x: 60, y: 700, size: 80 });
	await editPdf?.(pdf);
	return pdf.save();
}

export function createImagePdf(imagePath: string) {
	return createLabeledPdf([], async (pdf) => {
		const image = await pdf.embedJpg(new Uint8Array(readFileSync(imagePath)));
		const size = image.scaleToFit(595, 842);
		pdf.addPage([size.width, size.height]).drawImage(image, size);
	});
}

/** Presses the tool's action button and returns the PDF that its result screen shares. */
export async function runTool(page: Page, actionLabel: string) {
	await getButton(page, actionLabel).click();
	return shareToolResult(page);
}

/** Waits for the result screen and returns the PDF that it shares. */
export async function shareToolResult(page: Page) {
	await getButton(page, "Open document").waitFor({ timeout: 240_000 });
	return new Uint8Array(readFileSync((await receiveSharedFile(getButton(page, "Share"))).path));
}

export async function readDocumentTitles(page: Page) {
	return (await listDocuments(page)).map(({ title }) => title);
}
