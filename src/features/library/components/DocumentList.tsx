import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { DocumentSearch } from "@/components/documents/useDocumentSearch";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { renderSearchScrollView } from "@/components/ui/renderSearchScrollView";
import type { DocumentRecord } from "@/domain/document";
import { SPACING } from "@/theme/metrics";
import { createListItems, type DocumentSection } from "../listItems";
import type { Selection } from "../useSelection";
import { BULK_ACTION_BAR_CLEARANCE } from "./BulkActionBar";
import { LibraryRow } from "./LibraryRow";
import { LibraryRowMenu } from "./LibraryRowMenu";

const ESTIMATED_ROW_HEIGHT = 105;

type DocumentListProps = {
	sections: readonly DocumentSection[];
	search: DocumentSearch | null;
	selection: Selection;
	header: ReactElement;
	footer: ReactElement;
	/** Identifies the order and filter. The list returns to the top when it changes. */
	dataKey: string;
};

export function DocumentList({ sections, search, selection, header, footer, dataKey }: DocumentListProps): ReactNode {
	const [menuDocument, setMenuDocument] = useState<DocumentRecord | null>(null);
	const listRef = useRef<LegendListRef>(null);

	// biome-ignore lint/correctness/useExhaustiveDependencies: a new dataKey is the reason to scroll.
	useLayoutEffect(() => void listRef.current?.scrollToOffset({ offset: 0, animated: false }), [dataKey]);

	return (
		<>
			<LegendList
				ref={listRef}
				recycleItems
				data={createListItems(sections)}
				extraData={[search, selection]}
				keyExtractor={(item) => item.key}
				getItemType={(item) => item.type}
				estimatedItemSize={ESTIMATED_ROW_HEIGHT}
				renderScrollComponent={renderSearchScrollView}
				ListHeaderComponent={header}
				ListFooterComponent={footer}
				renderItem={({ item }) =>
					item.type === "heading" ? (
						<View style={styles.heading}>
							<LabeledSection label={item.label} />
						</View>
					) : (
						<LibraryRow item={item} search={search} selection={selection} onOpenMenu={setMenuDocument} />
					)
				}
				style={styles.list}
				contentContainerStyle={{ paddingBottom: selection.isActive ? BULK_ACTION_BAR_CLEARANCE : SPACING.xl }}
			/>
			{menuDocument && (
				<LibraryRowMenu
					document={menuDocument}
					onSelect={() => selection.selectDocuments([menuDocument])}
					onClose={() => setMenuDocument(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
