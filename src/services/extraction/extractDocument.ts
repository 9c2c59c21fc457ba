import type { DocumentRecord, Page } from "@/domain/document";
import { detectCardType, detectExtractionType } from "@/domain/extraction/detectExtractionType";
import type { Extraction, ExtractionType } from "@/domain/extraction/Extraction";
import { extractFields } from "@/domain/extraction/extractFields";
import { groupInvoicePages } from "@/domain/extraction/invoice/groupInvoicePages";
import { createId } from "@/lib/createId";
import type { AppServices } from "@/services/AppServices";
import { PAGE_RENDER_OPTIONS } from "@/services/pdf/pageResolutions";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { recognizeDocumentPage } from "@/services/pdf/recognizeDocumentPage";
import { readIdCardQr } from "./readIdCardQr";

/** Parsing blocks the UI thread, so the rest of a longer document is ignored. */
const MAX_PARSED_PAGE_COUNT = 20;
const MAX_OCR_PAGE_COUNT = 4;

/** Runs OCR on the first pages of a PDF that has no text. The document itself is not changed. */
async function recognizePdfPages(services: AppServices, pages: readonly Page[]): Promise<Page[]> {
	const recognizedPages: Page[] = [];
	for (const page of pages.slice(0, MAX_OCR_PAGE_COUNT)) {
		const text = await recognizeDocumentPage(services, page, PAGE_RENDER_OPTIONS.full);
		recognizedPages.push({ ...page, ...text });
	}
	return recognizedPages;
}

async function readSourcePages(services: AppServices, document: DocumentRecord): Promise<Page[]> {
	const pages = (await readDocumentPages(services, document.id)).slice(0, MAX_PARSED_PAGE_COUNT);
	const needsOcr = pages.every((page) => page.ocrText === "" && page.imagePath === null);
	// OCR reads an image file, which would be an unprotected copy of a protected page.
	return needsOcr && !document.passwordProtected ? recognizePdfPages(services, pages) : pages;
}

function detectType({ scanMode }: DocumentRecord, pages: readonly Page[]): ExtractionType {
	if (scanMode === "invoice") return "invoice";
	return scanMode === "card" ? detectCardType(pages) : detectExtractionType(pages[0]);
}

/** An invoice scan is divided when it is saved, so each of its documents is one invoice. Any other may hold several. */
function isSingleInvoice({ scanMode, sourceDocumentIds }: DocumentRecord): boolean {
	return scanMode === "invoice" && sourceDocumentIds.length <= 1;
}

/** Reads a document's fields without storing them. Without requestedType, the scan mode and the text decide. */
export async function extractDocument(
	services: AppServices,
	documentId: string,
	requestedType?: ExtractionType,
): Promise<Extraction> {
	const document = services.documents.getDocument(documentId);
	const allPages = await readSourcePages(services, document);
	const type = requestedType ?? detectType(document, allPages);
	const [pages, ...furtherInvoices] =
		type === "invoice" && !isSingleInvoice(document) ? groupInvoicePages(allPages) : [allPages];
	const qrText = type === "idcard" ? await readIdCardQr(services, pages) : undefined;
	const fields = extractFields(type, pages, qrText);
	return {
		id: createId(),
		documentId,
		type,
		fields,
		hasFurtherInvoices: furtherInvoices.length > 0,
		status: "auto",
		updatedAt: new Date().toISOString(),
	};
}

/** Returns the stored extraction, or reads the pages if it is absent, unreadable or not of requestedType. */
export async function loadExtraction(
	services: AppServices,
	documentId: string,
	requestedType?: ExtractionType,
): Promise<Extraction> {
	const stored = await services.extractions
		.readExtraction(services.documents.getDocument(documentId))
		.catch(() => null);
	if (stored && stored.type === (requestedType ?? stored.type)) return stored;
	return extractDocument(services, documentId, requestedType);
}
