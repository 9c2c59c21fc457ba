import { LegendList } from "@legendapp/list/react-native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { DocumentRow } from "@/components/documents/DocumentRow";
import { useDocumentSearch } from "@/components/documents/useDocumentSearch";
import { renderSearchScrollView } from "@/components/ui/renderSearchScrollView";
import { SearchInput } from "@/components/ui/SearchInput";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { SelectionMark } from "./SelectionMark";

const ESTIMATED_ROW_HEIGHT = 114;

type DocumentPickerListProps = {
	documents: readonly DocumentRecord[];
	/** In selection order. Undefined if one press chooses a document. */
	selectedIds?: readonly string[];
	onPress: (documentId: string) => void;
	heading: ReactNode;
};

export function DocumentPickerList({ documents, selectedIds, onPress, heading }: DocumentPickerListProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [searchInput, setSearchInput] = useState("");
	const search = useDocumentSearch(documents, searchInput);

	function renderRow({ item: document }: { item: DocumentRecord }): ReactNode {
		const ordinal = (selectedIds?.indexOf(document.id) ?? -1) + 1;
		function handlePress(): void {
			Keyboard.dismiss();
			onPress(document.id);
		}
		return (
			<View style={styles.row}>
				<DocumentRow
					document={document}
					role={selectedIds ? "checkbox" : "button"}
					aria-checked={selectedIds && ordinal > 0}
					onPress={handlePress}
					accessory={
						selectedIds && (
							<Touchable aria-hidden onPress={handlePress} style={styles.mark}>
								<SelectionMark isSelected={ordinal > 0} ordinal={ordinal} />
							</Touchable>
						)
					}
				/>
			</View>
		);
	}

	return (
		<LegendList
			recycleItems
			data={search?.results ?? documents}
			extraData={renderRow}
			keyExtractor={(document) => document.id}
			estimatedItemSize={ESTIMATED_ROW_HEIGHT}
			renderScrollComponent={renderSearchScrollView}
			ListHeaderComponent={
				<View style={styles.header}>
					{heading}
					<SearchInput placeholder={t("tools.picker.search")} value={searchInput} onChangeText={setSearchInput} />
				</View>
			}
			ListEmptyComponent={
				<Typography color="textSecondary" isCentered style={styles.emptyMessage}>
					{t(search?.isLoading ? "library.searching" : "tools.picker.noMatches")}
				</Typography>
			}
			renderItem={renderRow}
			style={styles.list}
		/>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	list: { flex: 1 },
	header: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
	row: {
		marginHorizontal: SPACING.lg,
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	mark: { width: TOUCH_TARGET_SIZE, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
	emptyMessage: { padding: SPACING.xxl },
}));
