import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import { CONFIDENCE, type Extraction, FIELD_NAMES, type FieldValues } from "@/domain/extraction/Extraction";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";

/** Stores validated values as reviewed. A title that was made from the previous values follows the corrections. */
export async function saveReviewedExtraction(
	{ documents, platform }: AppServices,
	extraction: Extraction,
	values: FieldValues,
): Promise<Extraction> {
	await assertFreeSpace(platform.files);
	const fields = Object.fromEntries(
		FIELD_NAMES[extraction.type].map((name) => [
			name,
			{ value: values[name] ?? "", confidence: CONFIDENCE.certain, region: extraction.fields[name]?.region ?? null },
		]),
	);
	const reviewed: Extraction = { ...extraction, fields, status: "reviewed", updatedAt: new Date().toISOString() };
	const document = await documents.replaceExtraction(extraction.documentId, reviewed);
	const title = createExtractionTitle(fields);
	if (title && title !== document.title && document.title === createExtractionTitle(extraction.fields)) {
		await documents.updateDocument(document.id, { title });
	}
	return reviewed;
}
