import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { Typography } from "./Typography";

export function LabeledSection({ label, children }: { label: string; children?: ReactNode }): ReactNode {
	return (
		<View style={styles.section}>
			<Typography role="heading" variant="metadata" color="textSecondary" style={styles.label}>
				{label}
			</Typography>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm }, label: { paddingHorizontal: SPACING.xs } });
