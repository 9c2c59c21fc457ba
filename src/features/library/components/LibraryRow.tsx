import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet } from "react-native";
import { DocumentRow } from "@/components/documents/DocumentRow";
import type { DocumentSearch } from "@/components/documents/useDocumentSearch";
import { useAppNavigation } from "@/components/navigation/routes";
import { SelectionMark } from "@/components/tools/SelectionMark";
import { CardSlice } from "@/components/ui/CardSlice";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { findMatchingPageIndex } from "@/domain/search/snippets";
import { findQueryRanges } from "@/domain/search/textRanges";
import { foldText } from "@/domain/text/foldText";
import { useServices } from "@/stores/ServicesContext";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";
import type { DocumentItem } from "../listItems";
import type { Selection } from "../useSelection";
import { RowTags } from "./RowTags";
import { SearchSnippet } from "./SearchSnippet";

type LibraryRowProps = {
	item: DocumentItem;
	search: DocumentSearch | null;
	selection: Selection;
	onOpenMenu: (document: DocumentRecord) => void;
};

export function LibraryRow({
	item: { document, isFirst, isLast },
	search,
	selection,
	onOpenMenu,
}: LibraryRowProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { haptics } = useServices().platform;
	const pageIndex =
		search &&
		findMatchingPageIndex(
			{ foldedTitle: foldText(document.title), foldedText: search.getFoldedText(document) },
			search.query,
		);

	function openDocument(): void {
		Keyboard.dismiss();
		navigation.navigate("Document", {
			documentId: document.id,
			pageIndex: pageIndex ?? 0,
			highlightQuery: search?.query.phrase,
		});
	}

	function openMenuWithHaptics(): void {
		haptics.playEffect("impact");
		onOpenMenu(document);
	}

	const isSelected = selection.ids.has(document.id);
	const toggleDocument = (): void => selection.toggleDocument(document.id);
	const selectionProps = {
		role: "checkbox",
		"aria-checked": isSelected,
		onPress: toggleDocument,
		accessory: (
			<Pressable aria-hidden focusable={false} onPress={toggleDocument} style={styles.selectionMark}>
				<SelectionMark isSelected={isSelected} />
			</Pressable>
		),
	} as const;
	const browsingProps = {
		onPress: openDocument,
		onLongPress: openMenuWithHaptics,
		accessory: (
			<RoundButton
				variant="plain"
				icon={EllipsisVertical}
				label={t("document.moreFor", { title: document.title })}
				onPress={() => onOpenMenu(document)}
			/>
		),
	};

	return (
		<CardSlice isFirst={isFirst} isLast={isLast}>
			<DocumentRow
				document={document}
				titleRanges={search ? findQueryRanges(document.title, search.query) : []}
				{...(selection.isActive ? selectionProps : browsingProps)}
			>
				<RowTags document={document} />
				{search && pageIndex !== null && (
					<SearchSnippet document={document} pageIndex={pageIndex} query={search.query} />
				)}
			</DocumentRow>
		</CardSlice>
	);
}

const styles = StyleSheet.create({
	selectionMark: { width: TOUCH_TARGET_SIZE, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
