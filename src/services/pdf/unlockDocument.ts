import { AppError, hasErrorCode } from "@/domain/AppError";
import type { AppServices } from "@/services/AppServices";

/**
 * Returns the Unicode form of typedPassword that opens the PDF at path, or rejects with the code "pdfPasswordIncorrect".
 * Keyboards and PDF writers differ in whether they compose diacritics; PdfReader itself tries the composed form.
 */
export async function verifyPassword(
	{ pdfReader, platform }: AppServices,
	path: string,
	typedPassword: string,
): Promise<string> {
	for (const password of new Set([typedPassword, typedPassword.normalize("NFD")])) {
		try {
			return await pdfReader.readPdf({ files: platform.files, path, password }, async () => password);
		} catch (error) {
			if (!hasErrorCode(error, "pdfPasswordIncorrect")) throw error;
		}
	}
	throw new AppError("pdfPasswordIncorrect", `No Unicode form of typedPassword opens path ${path}`);
}

/** Verifies typedPassword and keeps it in memory. The stored PDF stays protected. */
export async function unlockDocument(services: AppServices, documentId: string, typedPassword: string): Promise<void> {
	const { pdfPath } = services.documents.getDocument(documentId);
	services.passwords.setPassword(documentId, await verifyPassword(services, pdfPath, typedPassword));
}
