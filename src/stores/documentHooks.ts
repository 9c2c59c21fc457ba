import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { DocumentRecord, Page } from "@/domain/document";
import type { RepositoryState } from "@/services/documents/DocumentRepository";
import { useServices } from "./ServicesContext";

export function useDocumentStore<Selection>(selector: (state: RepositoryState) => Selection): Selection {
	return useStore(useServices().documents.store, selector);
}

/** Returns undefined after the document is deleted or moved to the vault. */
export function useDocument(documentId: string): DocumentRecord | undefined {
	return useDocumentStore((state) => state.documents.find((document) => document.id === documentId));
}

export function usePages(document: DocumentRecord): UseQueryResult<Page[]> {
	const { documents } = useServices();
	return useQuery({ queryKey: ["pages", document.pagesPath], queryFn: () => documents.readPages(document.id) });
}
