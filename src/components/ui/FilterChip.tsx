import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

type FilterChipProps = {
	label: string;
	onPress: () => void;
	/** Undefined for a chip that runs an action. */
	isSelected?: boolean;
	icon?: IconComponent;
	iconColor?: ColorName;
};

export function FilterChip({ label, onPress, isSelected, icon, iconColor }: FilterChipProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.touchTarget}
		>
			<View style={[styles.chip, isSelected && styles.selected]}>
				{icon && <ThemedIcon icon={icon} size="small" color={isSelected ? "background" : iconColor} />}
				<Typography
					variant="label"
					color={isSelected ? "background" : "textPrimary"}
					numberOfLines={1}
					style={styles.label}
				>
					{label}
				</Typography>
			</View>
		</Touchable>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	touchTarget: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 280, justifyContent: "center" },
	chip: {
		minHeight: 38,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.full,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
	label: { flexShrink: 1 },
}));
