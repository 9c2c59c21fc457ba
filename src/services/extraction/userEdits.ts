import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import { CONFIDENCE, type Extraction, FIELD_NAMES, type FieldValues } from "@/domain/extraction/Extraction";
import type { AppServices } from "@/services/AppServices";
import { extractDocument } from "./extractDocument";

/** What the user typed for an invoice, which must survive reading its pages again. title is null unless renamed. */
export type UserEdits = { title: string | null; typedValues: FieldValues };

export const NO_EDITS: UserEdits = { title: null, typedValues: {} };

/** Compares the stored invoice with its pages, so it must be called before the pages change. */
export async function readUserEdits(services: AppServices, documentId: string): Promise<UserEdits> {
	const document = services.documents.getDocument(documentId);
	const stored = await services.extractions.readExtraction(document);
	if (stored?.type !== "invoice") return NO_EDITS;
	const automaticTitle = createExtractionTitle(stored.fields);
	const title = automaticTitle && automaticTitle !== document.title ? document.title : null;
	if (stored.status !== "reviewed") return { title, typedValues: {} };
	const { fields } = await extractDocument(services, documentId, "invoice");
	const typedNames = FIELD_NAMES.invoice.filter((name) => stored.fields[name]?.value !== fields[name]?.value);
	return { title, typedValues: Object.fromEntries(typedNames.map((name) => [name, stored.fields[name]?.value])) };
}

/** A typed value that differs from the value in extraction replaces it and is marked for review. */
export function applyTypedValues(extraction: Extraction, typedValues: FieldValues): Extraction {
	const fields = { ...extraction.fields };
	for (const name of FIELD_NAMES.invoice) {
		const value = typedValues[name];
		if (value === undefined || value === fields[name]?.value) continue;
		fields[name] = { value, confidence: CONFIDENCE.uncertain, region: fields[name]?.region ?? null };
	}
	return { ...extraction, fields };
}
