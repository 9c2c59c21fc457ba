import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { DocumentRecord, Page } from "@/domain/document";
import type { RepositoryState } from "@/services/documents/DocumentRepository";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { useServices } from "./ServicesContext";

export function useDocumentStore<Selection>(selector: (state: RepositoryState) => Selection): Selection {
	return useStore(useServices().documents.store, selector);
}

/** Returns undefined after the document is deleted or moved to the vault. */
export function useDocument(documentId: string): DocumentRecord | undefined {
	return useDocumentStore((state) => state.documents.find((document) => document.id === documentId));
}

/** Returns the first of documentIds that needs a password which is not in memory. */
export function useLockedDocument(documentIds: readonly string[]): DocumentRecord | undefined {
	const passwords = useStore(useServices().passwords.store);
	return useDocumentStore(({ documents }) =>
		documentIds
			.map((documentId) => documents.find((document) => document.id === documentId))
			.find((document) => document?.passwordProtected && !passwords.has(document.id)),
	);
}

/** Returns the pages with their text, which can take seconds to read from a long PDF. Use it inside a PasswordGate. */
export function usePages(document: DocumentRecord): UseQueryResult<Page[]> {
	const services = useServices();
	return useQuery({
		queryKey: ["pages", document.pagesPath],
		queryFn: ({ signal }) => readDocumentPages(services, document.id, { signal }),
	});
}

/** Returns the pages at once, for showing their images. Pages that have isTextPending lack their text. */
export function useStoredPages(document: DocumentRecord, isEnabled: boolean = true): UseQueryResult<Page[]> {
	const { pageTexts } = useServices();
	return useQuery({
		queryKey: ["storedPages", document.pdfPath],
		queryFn: () => pageTexts.readStoredPages(document.id),
		enabled: isEnabled,
	});
}
