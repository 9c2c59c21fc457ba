import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText } from "@/components/documents/HighlightedText";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import type { SearchQuery } from "@/domain/search/searchQuery";
import { createSnippet } from "@/domain/search/snippets";
import { readPageTexts } from "@/services/search/readPageTexts";
import { useServices } from "@/stores/ServicesContext";

type SearchSnippetProps = { document: DocumentRecord; pageIndex: number; query: SearchQuery };

/** Reads the original text when it is mounted, so only visible rows cost a file read. */
export function SearchSnippet({ document, pageIndex, query }: SearchSnippetProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { data: pageTexts } = useQuery({
		queryKey: ["pageTexts", document.pagesPath],
		queryFn: () => readPageTexts(services, document),
	});
	if (!pageTexts) return null;
	return (
		<>
			<HighlightedText
				variant="caption"
				color="textSecondary"
				numberOfLines={2}
				{...createSnippet(pageTexts[pageIndex], query)}
			/>
			{document.pageCount > 1 && (
				<Typography variant="captionStrong" color="primary">
					{t("common.pageNumber", { pageNumber: pageIndex + 1 })}
				</Typography>
			)}
		</>
	);
}
