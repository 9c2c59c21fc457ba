import type { DocumentRecord } from "@/domain/document";
import { isInvoicePage } from "@/domain/extraction/detectExtractionType";
import { type Extraction, FIELD_NAMES } from "@/domain/extraction/Extraction";
import { createInvoiceTitle } from "@/domain/extraction/invoice/createInvoiceTitle";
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

/** Stores an invoice's fields as read from its pages and names it after its seller and number, except as in edits. */
export async function storeInvoiceExtraction(
	services: AppServices,
	documentId: string,
	edits: UserEdits = NO_EDITS,
): Promise<DocumentRecord> {
	const extraction = applyTypedValues(await extractDocument(services, documentId, "invoice"), edits.typedValues);
	const document = await services.documents.replaceExtraction(documentId, extraction);
	const title = edits.title ?? createInvoiceTitle(extraction.fields);
	return title ? services.documents.updateDocument(documentId, { title }) : document;
}

/** Stores the fields of a saved card or invoice scan, or of an edited scan that had fields. Reviewed values are kept. */
export async function storeScanExtraction(
	services: AppServices,
	document: DocumentRecord,
	{ keepsTitle }: { keepsTitle: boolean },
): Promise<DocumentRecord> {
	if (document.scanMode === "invoice" && !keepsTitle) return storeInvoiceExtraction(services, document.id);
	const stored = await services.extractions.readExtraction(document);
	if (!stored && document.scanMode !== "card" && document.scanMode !== "invoice") return document;
	const current = await extractDocument(services, document.id, stored?.type);
	const extraction = stored?.status === "reviewed" ? updateRegions(stored, current) : current;
	return services.documents.replaceExtraction(document.id, extraction);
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
