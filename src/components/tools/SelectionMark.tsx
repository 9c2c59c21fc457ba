import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type IconComponent, ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import type { ToneName } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

export type SelectionStyle = {
	tone?: ToneName;
	icon?: IconComponent;
	/** Replaces icon. */
	ordinal?: number;
};

/** Draws the state of a checkbox. The enclosing control handles the press. */
export function SelectionMark({
	isSelected,
	tone = "primary",
	icon = Check,
	ordinal,
}: SelectionStyle & { isSelected: boolean }): ReactNode {
	const { colors } = useAppTheme();
	if (!isSelected) {
		return (
			<View style={[styles.mark, { borderColor: colors.textSecondary, backgroundColor: colors.cardBackground }]} />
		);
	}
	return (
		<View style={[styles.mark, { borderColor: colors[tone], backgroundColor: colors[tone] }]}>
			{ordinal === undefined ? (
				<ThemedIcon icon={icon} color="onPrimary" size="small" />
			) : (
				<Typography variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1}>
					{ordinal}
				</Typography>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	mark: {
		minWidth: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		borderWidth: 1.5,
	},
});
