import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import type { PageHighlights } from "@/components/documents/HighlightedPage";
import { useSearchQuery } from "@/components/documents/useSearchQuery";
import type { Page } from "@/domain/document";
import { findMatches, type TextMatch } from "@/domain/search/findMatches";
import { getRangeRects } from "@/domain/search/pageText";
import { sumNumbers } from "@/lib/math";
import { analyzeDocumentText } from "@/services/search/documentText";

/** What the text view and the page images mark. */
export type DocumentHighlights = {
	matches: readonly TextMatch[];
	activeMatch?: TextMatch;
	getPageHighlights: (page: Page) => PageHighlights | undefined;
};

export type FindControls = DocumentHighlights & {
	isOpen: boolean;
	isLoading: boolean;
	input: string;
	activeIndex: number;
	/** The first active match is the first one on or after startPageIndex. */
	setQuery: (input: string, startPageIndex: number) => void;
	/** Wraps around at both ends. */
	moveActiveMatch: (step: 1 | -1) => void;
	closeFind: () => void;
};

type FindState = { input: string; startPageIndex: number; selectedIndex?: number };

export function useFindInText({ document, pages }: LoadedDocument): FindControls {
	const [state, setState] = useState<FindState | null>(null);
	// pages can gain text without a new pagesPath, and can lag behind a new one.
	const { data: pageTexts, isLoading } = useQuery({
		queryKey: ["documentText", document.pagesPath, sumNumbers(pages.map((page) => page.ocrText.length))],
		queryFn: ({ signal }) => analyzeDocumentText(document, pages, signal),
		enabled: state !== null,
		throwOnError: true,
	});
	const input = state?.input ?? "";
	const query = useSearchQuery(input);
	const matches = findMatches(pageTexts ?? [], query);
	const startIndex = matches.findIndex((match) => match.pageIndex >= (state?.startPageIndex ?? 0));
	const activeIndex = state?.selectedIndex ?? Math.max(startIndex, 0);
	const activeMatch = matches.at(activeIndex);

	function getPageHighlights(page: Page): PageHighlights | undefined {
		if (!pageTexts) return undefined;
		const pageText = pageTexts[page.index];
		const otherMatches = matches.filter((match) => match.pageIndex === page.index && match !== activeMatch);
		return {
			rects: otherMatches.flatMap((match) => getRangeRects(pageText, match)),
			activeRects: activeMatch?.pageIndex === page.index ? getRangeRects(pageText, activeMatch) : [],
		};
	}

	function moveActiveMatch(step: 1 | -1): void {
		if (state && activeMatch)
			setState({ ...state, selectedIndex: (activeIndex + step + matches.length) % matches.length });
	}

	return {
		isOpen: state !== null,
		isLoading: isLoading || pages.some((page) => page.isTextPending),
		input,
		matches,
		activeIndex,
		activeMatch,
		getPageHighlights,
		setQuery: (newInput, startPageIndex) => setState({ input: newInput, startPageIndex }),
		moveActiveMatch,
		closeFind: () => setState(null),
	};
}
