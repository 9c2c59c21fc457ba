import type { PDFDocument } from "@cantoo/pdf-lib";
import { loadPdf } from "@/pdf/loadPdf";
import type { AppServices } from "@/services/AppServices";

/** Returns a decrypted copy of the document's PDF for editing. Rejects with the code "pdfPasswordRequired" if it is locked. */
export async function loadDocumentPdf(
	{ documents, passwords, platform: { crypto, files } }: AppServices,
	documentId: string,
	signal?: AbortSignal,
): Promise<PDFDocument> {
	const document = documents.getDocument(documentId);
	const password = passwords.getPassword(document);
	return loadPdf(await files.readBytes(document.pdfPath), { crypto, password }, signal);
}
