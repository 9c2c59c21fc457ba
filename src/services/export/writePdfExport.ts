import { isWholeDocument } from "@/domain/export/isWholeDocument";
import type { JobContext } from "@/domain/job";
import { assemblePages } from "@/pdf/assemblePages";
import { savePdf } from "@/pdf/savePdf";
import type { AppServices } from "@/services/AppServices";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import type { ExportInput } from "./ExportInput";

/** Loading, assembling and saving. */
const STEP_COUNT = 3;

/** Writes the selected pages to path. A whole document is copied unchanged, which keeps its digital signature valid. */
export async function writePdfExport(
	services: AppServices,
	{ documentId, pageIndexes, removesPassword, path }: ExportInput & { path: string },
	{ signal, reportProgress }: JobContext,
): Promise<void> {
	const { crypto, files } = services.platform;
	const document = services.documents.getDocument(documentId);
	const needsDecryption = removesPassword && document.passwordProtected;
	if (isWholeDocument(pageIndexes, document.pageCount) && !needsDecryption)
		return files.copyFile(document.pdfPath, path);

	const password = removesPassword ? undefined : services.passwords.getPassword(document);
	const sourcePages = (await loadDocumentPdf(services, documentId, signal)).getPages();
	reportProgress(1, STEP_COUNT);
	const selectedPages = pageIndexes.map((pageIndex) => sourcePages[pageIndex]);
	const pdf = await assemblePages(selectedPages, signal);
	reportProgress(2, STEP_COUNT);
	await savePdf(pdf, { crypto, password, writeChunk: (chunk) => files.appendBytes(path, chunk) }, signal);
}
