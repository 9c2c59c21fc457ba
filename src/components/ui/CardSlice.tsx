import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type CardSliceProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list that looks like a RowCard. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

const themedStyles = defineStyles(({ colors }) => ({
	row: {
		marginHorizontal: SPACING.lg,
		borderWidth: 1,
		borderBottomWidth: 0,
		borderColor: colors.outline,
		borderTopColor: colors.separator,
		backgroundColor: colors.cardBackground,
	},
	firstRow: { borderTopColor: colors.outline, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
	lastRow: {
		marginBottom: SPACING.sm,
		borderBottomWidth: 1,
		borderBottomLeftRadius: RADIUS.card,
		borderBottomRightRadius: RADIUS.card,
	},
}));
