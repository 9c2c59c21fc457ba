import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ToneName } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { Typography } from "./Typography";

export function MetadataTag({ label, tone }: { label: string; tone?: ToneName }): ReactNode {
	const { colors } = useAppTheme();
	const backgroundColor = tone ? colors[`${tone}Container`] : colors.cardBackground;
	return (
		<View style={[styles.tag, { backgroundColor, borderColor: tone ? backgroundColor : colors.outline }]}>
			<Typography variant="metadata" color={tone ?? "textSecondary"}>
				{label}
			</Typography>
		</View>
	);
}

const styles = StyleSheet.create({
	tag: {
		alignSelf: "flex-start",
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
		borderWidth: 1,
	},
});
