import type { DocumentRecord } from "@/domain/document";
import type { TestServices } from "./createTestServices";
import { readPdfTexts } from "./inspectPdf";

/** Returns the text of each page as an independent reader finds it in the document's PDF. */
export async function readDocumentPdfTexts(services: TestServices, document: DocumentRecord, password?: string) {
	return readPdfTexts(await services.platform.files.readBytes(document.pdfPath), password);
}
