import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { STANDARD_TIMING } from "@/theme/animations";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";
import { useLayoutSize } from "./useLayoutSize";

type SegmentedControlProps<Value> = {
	options: readonly { value: Value; label: string }[];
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
			{options.map((option) => (
				<Touchable
					key={option.label}
					role="radio"
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
					style={styles.segment}
				>
					<Typography variant="labelStrong" color={option.value === value ? "textPrimary" : "textSecondary"} isCentered>
						{option.label}
					</Typography>
				</Touchable>
			))}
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
		backgroundColor: isDark ? colors.iconBackground : colors.cardBackground,
	},
	segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: "center", padding: SPACING.xs },
}));
