import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

/** A floating bar of ToolbarButton elements. It scrolls when large text makes them wider than the screen. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View role="toolbar" style={styles.bar}>
			<ScrollView
				horizontal
				alwaysBounceHorizontal={false}
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.buttons}
			>
				{children}
			</ScrollView>
		</View>
	);
}

type ToolbarButtonProps = {
	icon: IconComponent;
	label: string;
	onPress: () => void;
	/** Undefined for a button that runs an action. */
	isSelected?: boolean;
	isDestructive?: boolean;
	isDisabled?: boolean;
};

export function ToolbarButton({
	icon,
	label,
	onPress,
	isSelected,
	isDestructive,
	isDisabled,
}: ToolbarButtonProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const unselectedColor = isDestructive ? "error" : "textPrimary";
	const color = isSelected ? "primary" : unselectedColor;
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			onPress={onPress}
			disabled={isDisabled}
			pressedScale={0.92}
			style={[styles.button, isSelected && styles.selected]}
		>
			<ThemedIcon icon={icon} color={color} />
			<Typography variant="iconLabel" color={color}>
				{label}
			</Typography>
		</Touchable>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	bar: {
		borderRadius: RADIUS.bar,
		borderWidth: 1,
		borderColor: colors.separator,
		backgroundColor: colors.cardBackground,
		boxShadow: shadows.low,
	},
	buttons: { flexGrow: 1, alignItems: "center", padding: SPACING.xs },
	button: {
		flexGrow: 1,
		minWidth: TOUCH_TARGET_SIZE,
		minHeight: 56,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.card,
	},
	selected: { backgroundColor: colors.primaryContainer },
}));
