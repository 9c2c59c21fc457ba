import { LegendList } from "@legendapp/list/react-native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import type { Page } from "@/domain/document";
import { groupInvoicePages } from "@/domain/extraction/invoice/groupInvoicePages";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { PagePreview } from "./PagePreview";

const TILE_SIZE = { width: 112, height: 176 };

function PageTile({ page, isStart, onPress }: { page: Page; isStart: boolean; onPress: () => void }): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable
			role="checkbox"
			aria-checked={isStart}
			onPress={onPress}
			style={[styles.tile, isStart && styles.startTile]}
		>
			<PagePreview page={page} />
			<Typography variant="metadata" color="textSecondary">
				{t("common.pageNumber", { pageNumber: page.index + 1 })}
			</Typography>
			<Typography variant="iconLabel" color={isStart ? "primary" : "textSecondary"} isCentered>
				{t(isStart ? "extraction.startsInvoice" : "extraction.continuesInvoice")}
			</Typography>
		</Touchable>
	);
}

type SplitSheetProps = { pages: Page[]; onSplit: (startPageIndexes: number[]) => void; onClose: () => void };

/** Lets the user mark the pages that start an invoice, beginning with those that were detected. */
export function SplitSheet({ pages, onSplit, onClose }: SplitSheetProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [startIndexes, setStartIndexes] = useState(() => groupInvoicePages(pages).map(([page]) => page.index));

	function toggleStart(pageIndex: number): void {
		if (pageIndex === 0) return;
		const otherIndexes = startIndexes.filter((index) => index !== pageIndex);
		setStartIndexes(startIndexes.includes(pageIndex) ? otherIndexes : [...otherIndexes, pageIndex]);
	}

	return (
		<ModalSheet title={t("extraction.split")} description={t("extraction.splitDescription")} onClose={onClose}>
			<LegendList
				horizontal
				recycleItems
				data={pages}
				extraData={startIndexes}
				keyExtractor={(page) => page.id}
				estimatedItemSize={TILE_SIZE.width + SPACING.sm}
				renderItem={({ item }) => (
					<PageTile page={item} isStart={startIndexes.includes(item.index)} onPress={() => toggleStart(item.index)} />
				)}
				style={styles.list}
			/>
			<ActionButton
				label={t("extraction.splitConfirm", { count: startIndexes.length })}
				isDisabled={startIndexes.length < 2}
				onPress={() => onSplit(startIndexes)}
			/>
		</ModalSheet>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	list: { height: TILE_SIZE.height },
	tile: {
		...TILE_SIZE,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		marginRight: SPACING.sm,
		padding: SPACING.xs,
		borderRadius: RADIUS.card,
		borderWidth: 1.5,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	startTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
