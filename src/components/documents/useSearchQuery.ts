import { useDeferredValue } from "react";
import { parseSearchQuery, type SearchQuery } from "@/domain/search/searchQuery";

/** Parses input in a deferred render, so the text field updates before the search runs. */
export function useSearchQuery(input: string): SearchQuery {
	return parseSearchQuery(useDeferredValue(input));
}
