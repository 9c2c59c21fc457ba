import { PDFDocument } from "@cantoo/pdf-lib";
import type { DocumentRecord, ScanMode } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assertPageCount } from "@/domain/limits";
import { loadPdf } from "@/pdf/loadPdf";
import { savePdf } from "@/pdf/savePdf";
import type { AppServices } from "@/services/AppServices";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { type PdfDocumentInput, storePdfDocument } from "./storePdfDocument";

export type DerivedDocumentInput = Pick<PdfDocumentInput, "title" | "pageTexts" | "firstPendingPageIndex"> & {
	sourceDocumentIds: readonly string[];
	/** Bytes are stored unchanged, unless the result is protected. */
	pdf: PDFDocument | Uint8Array;
	/**
	 * By default the result has the password of its first protected source, and is unlocked. null removes the protection.
	 * A string sets a new password, which the user has to enter to open the result.
	 */
	password?: string | null;
	/** Defaults to the mode that all sources share, or else "import". */
	scanMode?: ScanMode;
};

function getSharedScanMode(sources: readonly DocumentRecord[]): ScanMode {
	const scanModes = new Set(sources.map((source) => source.scanMode));
	return scanModes.size === 1 ? sources[0].scanMode : "import";
}

async function writePdfFile(
	{ platform: { crypto, files } }: AppServices,
	{ pdf, path, password }: { pdf: PDFDocument | Uint8Array; path: string; password: string | undefined },
	signal: AbortSignal,
): Promise<void> {
	if (!(pdf instanceof PDFDocument) && !password) return files.writeBytes(path, pdf);
	const loadedPdf = pdf instanceof PDFDocument ? pdf : await loadPdf(pdf, { crypto, password }, signal);
	await savePdf(loadedPdf, { crypto, password, writeChunk: (chunk) => files.appendBytes(path, chunk) }, signal);
}

/** Stores a tool's result as a new document. It reports progress only for pages that pageTexts lacks. */
export async function createDerivedDocument(
	services: AppServices,
	{ pdf, password: requestedPassword, ...input }: DerivedDocumentInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const { documents, passwords, platform } = services;
	if (pdf instanceof PDFDocument) assertPageCount(pdf.getPageCount());
	const sourceDocumentIds = [...new Set(input.sourceDocumentIds)];
	const sources = sourceDocumentIds.map((documentId) => documents.getDocument(documentId));
	const scanMode = input.scanMode ?? getSharedScanMode(sources);
	const protectedSource = requestedPassword === undefined && sources.find((source) => source.passwordProtected);
	const inheritedPassword = protectedSource ? passwords.getPassword(protectedSource) : undefined;
	const password = requestedPassword ?? inheritedPassword;

	const document = await runWithTemporaryFile(platform.files, "result.pdf", async (temporaryPath) => {
		await writePdfFile(services, { pdf, path: temporaryPath, password }, context.signal);
		return storePdfDocument(services, { ...input, scanMode, sourceDocumentIds, temporaryPath, password }, context);
	});
	if (inheritedPassword) passwords.setPassword(document.id, inheritedPassword);
	return document;
}
