import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Typography } from "@/components/ui/Typography";
import { SPACING } from "@/theme/metrics";

/** Explains how to reorder pages. children is an action beside the hint. */
export function PageOrderHeader({ children }: { children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			<Typography variant="caption" color="textSecondary" style={styles.hint}>
				{t("review.reorderHint")}
			</Typography>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingHorizontal: SPACING.xl },
	hint: { flex: 1 },
});
