import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { DocumentRecord } from "@/domain/document";
import type { Extraction } from "@/domain/extraction/Extraction";
import type { ExtractionList } from "@/services/extraction/ExtractionCache";
import { useDocumentStore } from "./documentHooks";
import { useServices } from "./ServicesContext";

/** Returns the document's stored extraction, or null if it has none. */
export function useExtraction(document: DocumentRecord): UseQueryResult<Extraction | null> {
	const { extractions } = useServices();
	return useQuery({
		queryKey: ["extraction", document.extractionPath],
		queryFn: () => extractions.readExtraction(document),
	});
}

export function useExtractionList(): UseQueryResult<ExtractionList> {
	const { extractions } = useServices();
	const joinedPaths = useDocumentStore(({ documents }) =>
		documents.map((document) => document.extractionPath).join(""),
	);
	return useQuery({
		queryKey: ["extractionList", joinedPaths],
		queryFn: () => extractions.listExtractions(),
		placeholderData: keepPreviousData,
	});
}
