import type { ReactNode } from "react";
import { View } from "react-native";
import { Typography } from "@/components/ui/Typography";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const THUMBNAIL_HEIGHT_RATIO = 1.15;

export function getOrderCellHeight(cellWidth: number): number {
	return cellWidth * THUMBNAIL_HEIGHT_RATIO + TOUCH_TARGET_SIZE;
}

type PageOrderCellProps = { pageNumber: number; earlierButton: ReactNode; laterButton: ReactNode; children: ReactNode };

/** A cell of a SortableGrid of pages. children is the thumbnail. */
export function PageOrderCell({ pageNumber, earlierButton, laterButton, children }: PageOrderCellProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.cell}>
			<View style={styles.thumbnail}>{children}</View>
			<View style={styles.buttons}>
				{earlierButton}
				<Typography variant="number">{pageNumber}</Typography>
				{laterButton}
			</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	cell: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.recessedBackground },
	thumbnail: { flex: 1, margin: SPACING.md, marginBottom: 0, pointerEvents: "none" },
	buttons: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
