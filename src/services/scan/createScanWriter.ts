import type { Capture } from "@/domain/document";
import { throwIfCancelled } from "@/lib/cancellation";
import { type ScanPdfPage, writeScanPdf } from "@/pdf/scan/writeScanPdf";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { FileStorage } from "@/platform/FileStorage";
import type { ContentWriter } from "@/services/documents/documentContent";
import { createDocumentFilePath, getDocumentDirectory } from "@/services/documents/documentFiles";
import type { ScannedPage } from "./checkpointFiles";

/** Files are copied, not moved, so that the draft stays complete until the document is committed. */
async function copyPagesToDocument(
	files: FileStorage,
	pages: readonly ScannedPage[],
	documentId: string,
	signal: AbortSignal,
): Promise<ScannedPage[]> {
	const targetPaths = new Map<string, string>();
	async function copyFileOnce(path: string): Promise<string> {
		if (path.startsWith(`${getDocumentDirectory(documentId)}/`)) return path;
		const existingPath = targetPaths.get(path);
		if (existingPath) return existingPath;
		const targetPath = createDocumentFilePath(documentId, path.slice(path.lastIndexOf(".") + 1));
		await files.copyFile(path, targetPath);
		targetPaths.set(path, targetPath);
		return targetPath;
	}

	const copiedPages: ScannedPage[] = [];
	for (const page of pages) {
		throwIfCancelled(signal);
		const captures: Capture[] = [];
		for (const capture of page.captures)
			captures.push({ ...capture, photoPath: await copyFileOnce(capture.photoPath) });
		const imagePath = await copyFileOnce(page.imagePath);
		copiedPages.push({ ...page, captures, imagePath, thumbnailPath: await copyFileOnce(page.thumbnailPath) });
	}
	return copiedPages;
}

/** Returns a writer that stores the PDF, images and source photos of scannedPages in a document's directory. */
export function createScanWriter(
	{ files, assets }: DevicePlatform,
	scannedPages: readonly ScannedPage[],
	signal: AbortSignal,
): ContentWriter {
	return async (documentId) => {
		const pages = await copyPagesToDocument(files, scannedPages, documentId, signal);
		const pdfPages: ScanPdfPage[] = [];
		for (const page of pages) pdfPages.push({ ...page, imageBytes: await files.readBytes(page.imagePath) });
		const pdfPath = createDocumentFilePath(documentId, "pdf");
		await files.writeBytes(pdfPath, await writeScanPdf(pdfPages, await assets.readPdfFont(), signal));
		throwIfCancelled(signal);
		return { pdfPath, pages, searchable: pages.some((page) => page.ocrText !== ""), passwordProtected: false };
	};
}
