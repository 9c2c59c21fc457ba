import { LegendList } from "@legendapp/list/react-native";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useCopyText } from "@/components/documents/useCopyText";
import { CardSlice } from "@/components/ui/CardSlice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { LanguagePair } from "@/domain/translation/languages";
import { getTranslatedText, isTranslated, type TranslationPage } from "@/domain/translation/TranslationPage";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { BlockRow } from "./BlockRow";

const ESTIMATED_ROW_HEIGHT = 110;
/** At a font scale of 1. Narrower columns break words. */
const MIN_SIDE_BY_SIDE_WIDTH_DP = 330;

/** A page's header has a null blockIndex. */
type ListItem = { page: TranslationPage; blockIndex: number | null };

function PageHeader({ page }: { page: TranslationPage }): ReactNode {
	const { t } = useTranslation();
	const copyText = useCopyText();
	const pageNumber = page.pageIndex + 1;
	const isEmpty = page.blocks.length === 0;
	return (
		<CardSlice isFirst isLast={isEmpty}>
			<View style={styles.header}>
				<Typography role="heading" variant="metadata" color="textSecondary">
					{t("common.pageNumber", { pageNumber })}
				</Typography>
				{isTranslated(page) && !isEmpty && (
					<RoundButton
						variant="plain"
						icon={Copy}
						label={t("translate.copyPage", { pageNumber })}
						onPress={() => copyText(getTranslatedText([page]))}
					/>
				)}
			</View>
			{isEmpty && (
				<Typography color="textSecondary" style={styles.emptyMessage}>
					{t(page.status === "pending" ? "translate.unreadPage" : "document.noText")}
				</Typography>
			)}
		</CardSlice>
	);
}

type TranslationListProps = {
	pages: readonly TranslationPage[];
	pair: LanguagePair;
	isTranslating: boolean;
	/** The list opens at this page. */
	pageIndex: number;
	/** Receives the page at the top of the list. */
	onPageIndexChange: (pageIndex: number) => void;
};

/** One card per page. Each paragraph is a list item, so a long document mounts only what is visible. */
export function TranslationList({
	pages,
	pair,
	isTranslating,
	pageIndex,
	onPageIndexChange,
}: TranslationListProps): ReactNode {
	const [size, handleLayout] = useLayoutSize();
	const isStacked = size !== null && size.width / PixelRatio.getFontScale() < MIN_SIDE_BY_SIDE_WIDTH_DP;
	const rowProps = { pair, isTranslating, isStacked };
	const items = pages.flatMap((page): ListItem[] =>
		[null, ...page.blocks.keys()].map((blockIndex) => ({ page, blockIndex })),
	);
	const [initialItemIndex] = useState(() => items.findIndex(({ page }) => page.pageIndex === pageIndex));
	return (
		<LegendList
			recycleItems={false}
			data={items}
			extraData={rowProps}
			onLayout={handleLayout}
			keyExtractor={({ page, blockIndex }) => `${page.pageIndex}:${blockIndex}`}
			estimatedItemSize={ESTIMATED_ROW_HEIGHT}
			initialScrollIndex={initialItemIndex}
			onFirstVisibleItemChanged={({ item }) => onPageIndexChange(item.page.pageIndex)}
			renderItem={({ item: { page, blockIndex } }) =>
				blockIndex === null ? (
					<PageHeader page={page} />
				) : (
					<CardSlice isFirst={false} isLast={blockIndex === page.blocks.length - 1}>
						<BlockRow block={page.blocks[blockIndex]} {...rowProps} />
					</CardSlice>
				)
			}
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	content: { paddingTop: SPACING.xs },
	header: {
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		paddingLeft: SPACING.md,
	},
	emptyMessage: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
});
