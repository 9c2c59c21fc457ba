import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";

/** Lays buttons out side by side, and stacks them when their labels do not fit. The last is the main action. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
	const lastIndex = Children.count(children) - 1;
	return (
		<View style={styles.row}>
			{Children.map(
				children,
				(child, index) => child && <View style={[styles.cell, index === lastIndex && styles.mainCell]}>{child}</View>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	cell: { flexGrow: 1, maxWidth: "100%" },
	mainCell: { flexGrow: 4 },
});
