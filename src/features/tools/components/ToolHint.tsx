import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Typography } from "@/components/ui/Typography";
import { SPACING } from "@/theme/metrics";

/** One line of guidance above a tool's editor. */
export function ToolHint({ text }: { text: string }): ReactNode {
	return (
		<Typography variant="caption" color="textSecondary" isCentered style={styles.hint}>
			{text}
		</Typography>
	);
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
