import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const LABEL_COLORS = {
	filled: "onPrimary",
	outlined: "textPrimary",
	destructive: "error",
	dashed: "textPrimary",
	text: "primary",
} satisfies Record<string, ColorName>;

type ActionButtonProps = {
	label: string;
	onPress: () => void;
	variant?: keyof typeof LABEL_COLORS;
	icon?: IconComponent;
	isDisabled?: boolean;
	isLoading?: boolean;
};

export function ActionButton({
	label,
	onPress,
	variant = "filled",
	icon,
	isDisabled = false,
	isLoading = false,
}: ActionButtonProps): ReactNode {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const color = LABEL_COLORS[variant];
	return (
		<Touchable
			onPress={onPress}
			disabled={isDisabled || isLoading}
			aria-busy={isLoading}
			style={[styles.button, styles[variant]]}
		>
			{isLoading ? <ActivityIndicator color={colors[color]} /> : icon && <ThemedIcon icon={icon} color={color} />}
			<Typography variant={variant === "filled" ? "button" : "label"} color={color} isCentered style={styles.label}>
				{label}
			</Typography>
		</Touchable>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	button: {
		minHeight: 56,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.control,
	},
	label: { flexShrink: 1 },
	filled: { backgroundColor: colors.primary },
	outlined: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.outline },
	destructive: { backgroundColor: colors.errorContainer },
	dashed: { borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.disabled },
	text: { minHeight: TOUCH_TARGET_SIZE },
}));
