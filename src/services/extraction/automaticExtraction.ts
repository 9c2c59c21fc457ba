import type { DocumentRecord } from "@/domain/document";
import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import { isInvoicePage } from "@/domain/extraction/detectExtractionType";
import { type Extraction, FIELD_NAMES } from "@/domain/extraction/Extraction";
import type { AppServices } from "@/services/AppServices";
import { extractDocument } from "./extractDocument";
import { applyTypedValues, NO_EDITS, type UserEdits } from "./userEdits";

/** Returns reviewed with the page regions of current, which was read after the pages changed. */
function updateRegions(reviewed: Extraction, current: Extraction): Extraction {
	const entries = FIELD_NAMES[reviewed.type].map((name) => [
		name,
		{ ...reviewed.fields[name], region: current.fields[name]?.region ?? null },
	]);
	return { ...reviewed, fields: Object.fromEntries(entries) };
}

/** An empty title keeps the document's title. */
async function storeExtraction(
	{ documents }: AppServices,
	extraction: Extraction,
	title: string,
): Promise<DocumentRecord> {
	const document = await documents.replaceExtraction(extraction.documentId, extraction);
	return title ? documents.updateDocument(document.id, { title }) : document;
}

/** Stores an invoice's fields as read from its pages and names it after its seller and number, except as in edits. */
export async function storeInvoiceExtraction(
	services: AppServices,
	documentId: string,
	edits: UserEdits = NO_EDITS,
): Promise<DocumentRecord> {
	const extraction = applyTypedValues(await extractDocument(services, documentId, "invoice"), edits.typedValues);
	return storeExtraction(services, extraction, edits.title ?? createExtractionTitle(extraction.fields));
}

/** Stores the fields of a saved card or invoice scan, or of an edited scan that had fields. Reviewed values are kept. */
export async function storeScanExtraction(
	services: AppServices,
	document: DocumentRecord,
	{ keepsTitle }: { keepsTitle: boolean },
): Promise<DocumentRecord> {
	const stored = await services.extractions.readExtraction(document);
	if (!stored && document.scanMode !== "card" && document.scanMode !== "invoice") return document;
	const current = await extractDocument(services, document.id, stored?.type);
	const extraction = stored?.status === "reviewed" ? updateRegions(stored, current) : current;
	return storeExtraction(services, extraction, keepsTitle ? "" : createExtractionTitle(extraction.fields));
}

/** Stores the fields of an imported PDF if it is an invoice. A protected PDF has no stored text, so it gets none. */
export async function storeImportExtraction(services: AppServices, document: DocumentRecord): Promise<DocumentRecord> {
	try {
		const [firstPage] = await services.pageTexts.readStoredPages(document.id);
		if (!isInvoicePage(firstPage)) return document;
		return await services.documents.replaceExtraction(
			document.id,
			await extractDocument(services, document.id, "invoice"),
		);
	} catch {
		// The import is already committed. Opening Extraction reads the fields again and reports the error.
		return document;
	}
}
