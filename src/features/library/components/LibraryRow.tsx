import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { DocumentRow } from "@/components/documents/DocumentRow";
import type { DocumentSearch } from "@/components/documents/useDocumentSearch";
import { AmountTag } from "@/components/extraction/AmountTag";
import { useAppNavigation } from "@/components/navigation/routes";
import { CardSlice } from "@/components/ui/CardSlice";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { findMatchingPageIndex } from "@/domain/search/snippets";
import { findQueryRanges } from "@/domain/search/textRanges";
import { useServices } from "@/stores/ServicesContext";
import type { DocumentItem } from "../listItems";
import { SearchSnippet } from "./SearchSnippet";

type LibraryRowProps = {
	item: DocumentItem;
	search: DocumentSearch | null;
	onOpenMenu: (document: DocumentRecord) => void;
};

export function LibraryRow({ item: { document, isFirst, isLast }, search, onOpenMenu }: LibraryRowProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { haptics } = useServices().platform;
	const pageIndex = search && findMatchingPageIndex(search.getFoldedText(document), search.query);

	function openDocument(): void {
		Keyboard.dismiss();
		navigation.navigate("Document", {
			documentId: document.id,
			pageIndex: pageIndex ?? 0,
			highlightQuery: search?.query.phrase,
		});
	}

	return (
		<CardSlice isFirst={isFirst} isLast={isLast}>
			<DocumentRow
				document={document}
				titleRanges={search ? findQueryRanges(document.title, search.query) : []}
				onPress={openDocument}
				onLongPress={() => {
					haptics.playEffect("impact");
					onOpenMenu(document);
				}}
				accessory={
					<RoundButton
						variant="plain"
						icon={EllipsisVertical}
						label={t("document.moreFor", { title: document.title })}
						onPress={() => onOpenMenu(document)}
					/>
				}
			>
				{document.extractionPath && <AmountTag document={document} />}
				{search && pageIndex !== null && (
					<SearchSnippet document={document} pageIndex={pageIndex} query={search.query} />
				)}
			</DocumentRow>
		</CardSlice>
	);
}
