import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { STANDARD_TIMING } from "@/theme/animations";
import { RADIUS } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

/** fraction is in the range 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
	const { colors } = useAppTheme();
	const percent = Math.round(fraction * 100);
	const animatedPercent = useDerivedValue(() => withTiming(percent, STANDARD_TIMING));
	const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
	return (
		<View
			role="progressbar"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={[styles.bar, { backgroundColor: colors.outline }]}
		>
			<Animated.View style={[styles.bar, { backgroundColor: colors.primary }, fillStyle]} />
		</View>
	);
}

const styles = StyleSheet.create({ bar: { minWidth: 8, height: 8, borderRadius: RADIUS.full } });
