import type { DocumentRecord } from "@/domain/document";
import { useDocumentStore } from "@/stores/documentHooks";

/** Returns the documents of documentIds that still exist, in that order. */
export function useDocuments(documentIds: readonly string[]): DocumentRecord[] {
	const documents = useDocumentStore((state) => state.documents);
	return documentIds.flatMap((documentId) => documents.find(({ id }) => id === documentId) ?? []);
}
