import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { STANDARD_TIMING } from "@/theme/animations";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

const THUMB_OFFSET = 20;

/** Draws the state of a switch. The enclosing row handles the press. */
export function ToggleIndicator({ isOn }: { isOn: boolean }): ReactNode {
	const { colors } = useAppTheme();
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, STANDARD_TIMING) }],
	}));
	return (
		<View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.disabled }]}>
			<Animated.View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : PAPER_COLOR }, thumbStyle]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { width: 52, height: 32, padding: 3, borderRadius: RADIUS.full },
	thumb: { width: 26, height: 26, borderRadius: RADIUS.full },
});
