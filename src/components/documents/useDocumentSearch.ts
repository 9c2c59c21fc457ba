import { useEffect } from "react";
import { useStore } from "zustand";
import { logUnexpectedError } from "@/components/errors/useShowError";
import type { DocumentRecord } from "@/domain/document";
import { rankDocuments } from "@/domain/search/rankDocuments";
import type { SearchQuery } from "@/domain/search/searchQuery";
import { foldText } from "@/domain/text/foldText";
import { useDocumentStore } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";
import { useSearchQuery } from "./useSearchQuery";

export type DocumentSearch = {
	query: SearchQuery;
	/** Best match first. Incomplete while isLoading. */
	results: DocumentRecord[];
	isLoading: boolean;
	/** The number of documents whose text could not be read. */
	failedCount: number;
	/** The imported scans, which have no text to search until it is recognized. */
	unrecognizedDocuments: DocumentRecord[];
	getFoldedText: (document: DocumentRecord) => string;
};

function isUnrecognized(document: DocumentRecord, foldedText: string | null | undefined): boolean {
	const isBlank = typeof foldedText === "string" && !/\S/.test(foldedText);
	return isBlank && document.scanMode === "import" && !document.isTextPending;
}

/** Folds the titles once per search. The directive makes React Compiler memoize a hook that calls no other hook. */
function useFoldedTitles(documents: readonly DocumentRecord[], isEnabled: boolean): string[] {
	"use memo";
	return isEnabled ? documents.map((document) => foldText(document.title)) : [];
}

/** Searches the titles and text of documents. Returns null for blank input. */
export function useDocumentSearch(documents: readonly DocumentRecord[], input: string): DocumentSearch | null {
	const { searchTexts } = useServices();
	const texts = useStore(searchTexts.store);
	const query = useSearchQuery(input);
	const isActive = query.terms.length > 0;
	const foldedTitles = useFoldedTitles(documents, isActive);

	// Each load retries failed reads and renders again, so the effect must not depend on a list derived during rendering.
	const storedDocuments = useDocumentStore((state) => state.documents);
	useEffect(() => {
		if (isActive && storedDocuments.length > 0) searchTexts.loadTexts().catch(logUnexpectedError);
	}, [isActive, storedDocuments, searchTexts]);

	if (!isActive) return null;
	const getFoldedText = (document: DocumentRecord): string => texts.get(document.searchTextPath) ?? "";
	const entries = documents.map((document, index) => ({
		document,
		foldedTitle: foldedTitles[index],
		foldedText: getFoldedText(document),
	}));
	return {
		query,
		results: rankDocuments(entries, query).map((entry) => entry.document),
		isLoading: documents.some((document) => !texts.has(document.searchTextPath)),
		failedCount: documents.filter((document) => texts.get(document.searchTextPath) === null).length,
		unrecognizedDocuments: documents.filter((document) => isUnrecognized(document, texts.get(document.searchTextPath))),
		getFoldedText,
	};
}
