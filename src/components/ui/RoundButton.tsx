import type { ReactNode } from "react";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";

type RoundButtonProps = {
	icon: IconComponent;
	/** Read by screen readers. */
	label: string;
	onPress: () => void;
	variant?: "outlined" | "filled" | "plain";
	isDisabled?: boolean;
};

const ICON_COLORS = { outlined: "textPrimary", filled: "onPrimary", plain: "textSecondary" } as const;

export function RoundButton({ icon, label, onPress, variant = "outlined", isDisabled }: RoundButtonProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			disabled={isDisabled}
			pressedScale={0.92}
			style={[styles.button, styles[variant]]}
		>
			<ThemedIcon icon={icon} color={ICON_COLORS[variant]} />
		</Touchable>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	button: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
	},
	outlined: { backgroundColor: colors.cardBackground, borderWidth: 1, borderColor: colors.outline },
	filled: { backgroundColor: colors.primary },
	plain: {},
}));
