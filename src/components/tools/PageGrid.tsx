import { LegendList } from "@legendapp/list/react-native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import type { Page } from "@/domain/document";
import type { Rotation } from "@/domain/geometry";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { FittedPage } from "./FittedPage";
import { SelectionMark, type SelectionStyle } from "./SelectionMark";

const COLUMN_COUNT = 3;
const CELL_HEIGHT = 172;
/** Keeps a focused input above a footer of two rows that has moved up with the keyboard. */
const KEYBOARD_CLEARANCE = 190;

export type PageCellState = SelectionStyle & { isSelected: boolean; rotation?: Rotation };

type PageCellProps = PageCellState & { page: Page; onPress: () => void };

function PageCell({ page, rotation, onPress, tone = "primary", ...markProps }: PageCellProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const pageNumber = page.index + 1;
	return (
		<Touchable
			role="checkbox"
			aria-label={t("common.pageNumber", { pageNumber })}
			aria-checked={markProps.isSelected}
			onPress={onPress}
			style={[
				styles.cell,
				markProps.isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Container`] },
			]}
		>
			<FittedPage page={page} resolution="thumbnail" rotation={rotation} />
			<View style={styles.caption}>
				<Typography variant="number">{pageNumber}</Typography>
				<SelectionMark tone={tone} {...markProps} />
			</View>
		</Touchable>
	);
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
	return (
		<KeyboardAwareScrollView
			{...props}
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
		/>
	);
}

type PageGridProps = {
	pages: readonly Page[];
	getCellState: (pageIndex: number) => PageCellState;
	onPressPage: (pageIndex: number) => void;
	/** Scrolls with the grid, above it. */
	children: ReactNode;
};

/** A virtualized grid of tappable thumbnails. It fills the remaining space and has its own margins. */
export function PageGrid({ pages, getCellState, onPressPage, children }: PageGridProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<LegendList
			recycleItems
			data={pages}
			extraData={[getCellState, onPressPage]}
			numColumns={COLUMN_COUNT}
			keyExtractor={(page) => String(page.index)}
			estimatedItemSize={CELL_HEIGHT + 2 * SPACING.xs}
			renderScrollComponent={renderScrollView}
			ListHeaderComponent={<View style={styles.header}>{children}</View>}
			renderItem={({ item: page }) => (
				<PageCell page={page} {...getCellState(page.index)} onPress={() => onPressPage(page.index)} />
			)}
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	list: { flex: 1 },
	content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
	header: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
	cell: {
		height: CELL_HEIGHT,
		gap: SPACING.sm,
		margin: SPACING.xs,
		padding: SPACING.sm,
		borderRadius: RADIUS.control,
		borderWidth: 1.5,
		borderColor: colors.recessedBackground,
		backgroundColor: colors.recessedBackground,
	},
	caption: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingLeft: SPACING.xs },
}));
