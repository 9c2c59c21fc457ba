import { Children, isValidElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

export function Card({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card whose children are full-width rows with separators between them. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<View style={styles.card}>
			{rows.map((row, rowIndex) => (
				<View key={row.key} style={rowIndex > 0 && styles.separator}>
					{row}
				</View>
			))}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	card: {
		overflow: "hidden",
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	padded: { gap: SPACING.md, padding: SPACING.lg },
	separator: { borderTopWidth: 1, borderTopColor: colors.separator },
}));
