import type { DocumentRecord } from "@/domain/document";
import { hasDigitalSignature } from "@/pdf/hasDigitalSignature";
import type { AppServices } from "@/services/AppServices";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";

/** Returns the first of documents that is digitally signed, or null. */
export async function findSignedDocument(
	services: AppServices,
	documents: readonly DocumentRecord[],
	signal?: AbortSignal,
): Promise<DocumentRecord | null> {
	// Only an import has its original bytes, so no other document can have a valid signature.
	const imports = documents.filter(
		(document) => document.scanMode === "import" && document.sourceDocumentIds.length === 0,
	);
	for (const document of imports) {
		if (hasDigitalSignature(await loadDocumentPdf(services, document.id, signal))) return document;
	}
	return null;
}
