import type { SearchQuery } from "./searchQuery";
import { containsTerm } from "./textRanges";

type FoldedDocument = { foldedTitle: string; foldedText: string };

/**
 * Returns the entries whose title and text together contain every term. Title matches come first, then text that
 * has the exact phrase, then the rest. Each group keeps the order of entries.
 */
export function rankDocuments<Entry extends FoldedDocument>(entries: readonly Entry[], query: SearchQuery): Entry[] {
	const titleMatches: Entry[] = [];
	const phraseMatches: Entry[] = [];
	const termMatches: Entry[] = [];
	for (const entry of entries) {
		const remainingTerms = query.terms.filter((term) => !containsTerm(entry.foldedTitle, term));
		if (!remainingTerms.every((term) => containsTerm(entry.foldedText, term))) continue;
		if (remainingTerms.length === 0) titleMatches.push(entry);
		else if (containsTerm(entry.foldedText, query.phrase)) phraseMatches.push(entry);
		else termMatches.push(entry);
	}
	return [...titleMatches, ...phraseMatches, ...termMatches];
}
