import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import type { StackParams } from "@/components/navigation/routes";
import { getRangeRects } from "@/domain/search/pageText";
import { parseSearchQuery } from "@/domain/search/searchQuery";
import { findQueryRanges } from "@/domain/search/textRanges";
import { analyzePageText } from "@/services/search/documentText";
import type { DocumentHighlights } from "./hooks/useFindInText";

/** Returns the marks that highlightRects or highlightQuery request on the page at pageIndex. */
export function getRouteHighlights(
	{ document, pages }: LoadedDocument,
	params: StackParams["Document"],
): DocumentHighlights {
	const { pageIndex = 0, highlightRects = [], highlightQuery = "" } = params;
	const markedPage = pages.at(pageIndex);
	const pageText = markedPage && highlightQuery !== "" ? analyzePageText(document, markedPage) : null;
	const ranges = pageText ? findQueryRanges(pageText.text, parseSearchQuery(highlightQuery)) : [];
	const rects = pageText ? ranges.flatMap((range) => getRangeRects(pageText, range)) : highlightRects;
	return {
		matches: ranges.map((range) => ({ ...range, pageIndex })),
		getPageHighlights: (page) => (page === markedPage && rects.length > 0 ? { rects, activeRects: [] } : undefined),
	};
}
