import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentThumbnail } from "@/components/documents/DocumentThumbnail";
import { Card } from "@/components/ui/Card";
import { type SortableCell, SortableGrid } from "@/components/ui/SortableGrid";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { formatPageRanges } from "@/domain/pageRanges";
import { sumNumbers } from "@/lib/math";
import { SPACING } from "@/theme/metrics";

const ROW_HEIGHT = 106;

type MergeOrderListProps = {
	documents: readonly DocumentRecord[];
	onMove: (fromIndex: number, toIndex: number) => void;
};

export function MergeOrderList({ documents, onMove }: MergeOrderListProps): ReactNode {
	const { t } = useTranslation();

	function renderCell({ item: document, index, earlierButton, laterButton }: SortableCell<DocumentRecord>): ReactNode {
		const firstIndex = sumNumbers(documents.slice(0, index).map(({ pageCount }) => pageCount));
		const pages = formatPageRanges([{ firstIndex, lastIndex: firstIndex + document.pageCount - 1 }]);
		return (
			<Card style={styles.row}>
				<DocumentThumbnail document={document} />
				<View style={styles.text}>
					<Typography variant="rowTitle" numberOfLines={2}>
						{document.title}
					</Typography>
					<Typography variant="metadata" color="textSecondary" numberOfLines={1}>
						{t("organizeTools.merge.position", { count: document.pageCount, pages })}
					</Typography>
				</View>
				<View>
					{earlierButton}
					{laterButton}
				</View>
			</Card>
		);
	}

	return (
		<SortableGrid
			items={documents}
			columnCount={1}
			getItemKey={(document) => document.id}
			getItemLabel={(document) => document.title}
			getCellHeight={() => ROW_HEIGHT}
			renderCell={renderCell}
			onMove={onMove}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flex: 1, flexDirection: "row", alignItems: "center", padding: 0, paddingLeft: SPACING.md },
	text: { flex: 1, gap: 2 },
});
