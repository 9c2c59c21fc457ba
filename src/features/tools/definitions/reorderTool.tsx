import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FittedPage } from "@/components/tools/FittedPage";
import { FilterChip } from "@/components/ui/FilterChip";
import { type SortableCell, SortableGrid } from "@/components/ui/SortableGrid";
import { Typography } from "@/components/ui/Typography";
import { createIndexes } from "@/lib/math";
import { moveItem } from "@/lib/moveItem";
import { extractPages } from "@/services/tools/extractPages";
import { useServices } from "@/stores/ServicesContext";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { ToolForm } from "../components/ToolForm";
import type { ToolDefinition, ToolOptionsProps } from "../ToolDefinition";

const THUMBNAIL_HEIGHT_RATIO = 1.15;

function ReorderOptions({ tool, document, pages }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const services = useServices();
	const [pageIndexes, setPageIndexes] = useState(createIndexes(pages.length));
	const title = t("organizeTools.reorder.documentTitle", { title: document.title });

	function renderCell({ item: pageIndex, earlierButton, laterButton }: SortableCell<number>): ReactNode {
		return (
			<View style={styles.cell}>
				<View style={styles.thumbnail}>
					<FittedPage page={pages[pageIndex]} resolution="thumbnail" />
				</View>
				<View style={styles.buttons}>
					{earlierButton}
					<Typography variant="number">{pageIndex + 1}</Typography>
					{laterButton}
				</View>
			</View>
		);
	}

	return (
		<ToolForm
			tool={tool}
			documents={[document]}
			isValid={pageIndexes.some((pageIndex, index) => pageIndex !== index)}
			runTool={(context) => extractPages(services, { documentId: document.id, title, pageIndexes }, context)}
			result={{ heading: { key: "organizeTools.reorder.done" } }}
		>
			<View style={styles.header}>
				<Typography variant="caption" color="textSecondary" style={styles.hint}>
					{t("review.reorderHint")}
				</Typography>
				<FilterChip
					label={t("organizeTools.reorder.reverse")}
					onPress={() => setPageIndexes([...pageIndexes].reverse())}
				/>
			</View>
			<SortableGrid
				items={pageIndexes}
				columnCount={2}
				getItemKey={String}
				getItemLabel={(pageIndex) => t("common.pageNumber", { pageNumber: pageIndex + 1 })}
				getCellHeight={(cellWidth) => cellWidth * THUMBNAIL_HEIGHT_RATIO + TOUCH_TARGET_SIZE}
				renderCell={renderCell}
				onMove={(fromIndex, toIndex) => setPageIndexes(moveItem(pageIndexes, fromIndex, toIndex))}
			/>
		</ToolForm>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.xl },
	hint: { flex: 1 },
	cell: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.recessedBackground },
	thumbnail: { flex: 1, margin: SPACING.md, marginBottom: 0, pointerEvents: "none" },
	buttons: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));

export const reorderTool: ToolDefinition = {
	id: "reorder",
	messageKey: "organizeTools.reorder",
	icon: ArrowUpDown,
	group: "organize",
	position: 5,
	kind: "options",
	Options: ReorderOptions,
	isEligible: (document) => document.pageCount > 1,
};
