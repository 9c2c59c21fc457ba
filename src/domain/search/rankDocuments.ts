import type { SearchQuery } from "./searchQuery";
import { createTermMatcher } from "./textRanges";

export type FoldedDocument = { foldedTitle: string; foldedText: string };

/**
 * Returns the entries whose title and text together contain every term. Title matches come first, then text that
 * has the exact phrase, then the rest. Each group keeps the order of entries.
 */
export function rankDocuments<Entry extends FoldedDocument>(entries: readonly Entry[], query: SearchQuery): Entry[] {
	const termMatchers = query.terms.map(createTermMatcher);
	const hasPhrase = createTermMatcher(query.phrase);
	const titleMatches: Entry[] = [];
	const phraseMatches: Entry[] = [];
	const termMatches: Entry[] = [];
	for (const entry of entries) {
		const remainingMatchers = termMatchers.filter((hasTerm) => !hasTerm(entry.foldedTitle));
		if (!remainingMatchers.every((hasTerm) => hasTerm(entry.foldedText))) continue;
		if (remainingMatchers.length === 0) titleMatches.push(entry);
		else if (hasPhrase(entry.foldedText)) phraseMatches.push(entry);
		else termMatches.push(entry);
	}
	return [...titleMatches, ...phraseMatches, ...termMatches];
}
