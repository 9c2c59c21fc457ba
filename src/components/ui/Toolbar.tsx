import { createContext, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { OverflowRow } from "./OverflowRow";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const ToolbarContext = createContext<((selectedCenterX: number) => void) | null>(null);

/** A floating bar of ToolbarButton elements. When they overflow, it scrolls and shows the selected one. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [selectedCenterX, setSelectedCenterX] = useState(0);
	return (
		<View role="toolbar" style={styles.bar}>
			<View style={styles.viewport}>
				<OverflowRow background="cardBackground" centerX={selectedCenterX} contentStyle={styles.buttons}>
					<ToolbarContext value={setSelectedCenterX}>{children}</ToolbarContext>
				</OverflowRow>
			</View>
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
	const setSelectedCenterX = useRequiredContext(ToolbarContext, "ToolbarContext");
	const [centerX, setCenterX] = useState(0);
	useEffect(() => {
		if (isSelected) setSelectedCenterX(centerX);
	}, [isSelected, centerX, setSelectedCenterX]);
	return (
		<Touchable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			onPress={onPress}
			onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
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
	viewport: { borderRadius: RADIUS.bar - 1, overflow: "hidden" },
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
