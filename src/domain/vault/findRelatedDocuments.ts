import type { DocumentRecord } from "@/domain/document";

type DocumentLinks = Pick<DocumentRecord, "id" | "sourceDocumentIds">;

/** Returns the other documents that can hold the content of documentIds: their sources, and every copy of either. */
export function findRelatedDocuments<Document extends DocumentLinks>(
	documents: readonly Document[],
	documentIds: readonly string[],
): Document[] {
	// Iterating a Set also visits the entries that are added meanwhile, so both loops are transitive.
	const relatedIds = new Set(documentIds);
	for (const relatedId of relatedIds) {
		const sourceIds = documents.find(({ id }) => id === relatedId)?.sourceDocumentIds ?? [];
		for (const sourceId of sourceIds) relatedIds.add(sourceId);
	}
	for (const relatedId of relatedIds) {
		const copies = documents.filter(({ sourceDocumentIds }) => sourceDocumentIds.includes(relatedId));
		for (const copy of copies) relatedIds.add(copy.id);
	}
	return documents.filter(({ id }) => relatedIds.has(id) && !documentIds.includes(id));
}
