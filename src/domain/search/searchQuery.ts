import { foldText } from "@/domain/text/foldText";

const ENCLOSING_PUNCTUATION = /^[.,;:!?"“”()]+|[.,;:!?"“”()]+$/g;

/** The folded form of a typed query. */
export type SearchQuery = {
	/** The whole query with single spaces. */
	phrase: string;
	/** The distinct words of the query. Empty for a blank query. */
	terms: string[];
};

export function parseSearchQuery(input: string): SearchQuery {
	const words = foldText(input).trim().split(/\s+/);
	const terms = words.map((word) => word.replace(ENCLOSING_PUNCTUATION, "")).filter((term) => term !== "");
	return { phrase: words.join(" ").replace(ENCLOSING_PUNCTUATION, ""), terms: [...new Set(terms)] };
}
