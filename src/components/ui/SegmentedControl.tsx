import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { STANDARD_TIMING } from "@/theme/animations";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type IconComponent, ThemedIcon } from "./ThemedIcon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";
import { useLayoutSize } from "./useLayoutSize";

type SegmentedControlProps<Value> = {
	/** An option's icon replaces its visible label. */
	options: readonly { value: Value; label: string; icon?: IconComponent }[];
	value: Value;
	onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [size, handleLayout] = useLayoutSize();
	const segmentWidth = size ? (size.width - 2 * SPACING.xs) / options.length : 0;
	const selectedIndex = options.findIndex((option) => option.value === value);
	const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, STANDARD_TIMING));
	const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: animatedIndex.get() * segmentWidth }] }));
	return (
		<View role="radiogroup" onLayout={handleLayout} style={styles.track}>
			{size && <Animated.View style={[styles.indicator, { width: segmentWidth }, indicatorStyle]} />}
			{options.map(({ value: optionValue, label, icon }) => {
				const color = optionValue === value ? "textPrimary" : "textSecondary";
				return (
					<Touchable
						key={label}
						role="radio"
						aria-label={label}
						aria-checked={optionValue === value}
						onPress={() => onChange(optionValue)}
						style={styles.segment}
					>
						{icon ? (
							<ThemedIcon icon={icon} color={color} />
						) : (
							<Typography variant="labelStrong" color={color} isCentered>
								{label}
							</Typography>
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = defineStyles(({ colors, isDark }) => ({
	track: {
		alignSelf: "stretch",
		flexDirection: "row",
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.control,
		backgroundColor: colors.recessedBackground,
	},
	indicator: {
		position: "absolute",
		top: SPACING.xs,
		bottom: SPACING.xs,
		left: SPACING.xs,
		borderRadius: RADIUS.small,
		backgroundColor: isDark ? colors.outline : colors.cardBackground,
	},
	segment: {
		flex: 1,
		minHeight: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		paddingVertical: SPACING.xs,
	},
}));
