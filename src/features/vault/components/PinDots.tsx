import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { PIN_LENGTH } from "@/domain/vault/pinPolicy";
import { createIndexes } from "@/lib/math";
import { STANDARD_TIMING } from "@/theme/animations";
import { DISABLED_OPACITY, RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

const SHAKE_OFFSETS_DP = [-12, 10, -7, 4, 0];
const SHAKE_STEP_TIMING = { duration: 60 };

type PinDotsProps = { digitCount: number; isChecking: boolean; hasError: boolean };

/** The dots pulse while the PIN is checked, and shake when it is refused. */
export function PinDots({ digitCount, isChecking, hasError }: PinDotsProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const offset = useSharedValue(0);
	const opacity = useSharedValue(1);
	useEffect(() => {
		if (hasError) offset.set(withSequence(...SHAKE_OFFSETS_DP.map((value) => withTiming(value, SHAKE_STEP_TIMING))));
	}, [hasError, offset]);
	useEffect(() => {
		opacity.set(isChecking ? withRepeat(withTiming(DISABLED_OPACITY, STANDARD_TIMING), -1, true) : 1);
	}, [isChecking, opacity]);
	const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get(), transform: [{ translateX: offset.get() }] }));
	const filledStyle = { backgroundColor: colors.primary };
	const emptyStyle = hasError ? { borderWidth: 2, borderColor: colors.error } : { backgroundColor: colors.disabled };
	return (
		<Animated.View
			accessible
			role="img"
			aria-label={t("vault.pin.progress", { digitCount, pinLength: PIN_LENGTH })}
			style={[styles.row, animatedStyle]}
		>
			{createIndexes(PIN_LENGTH).map((index) => (
				<View key={index} style={[styles.dot, index < digitCount ? filledStyle : emptyStyle]} />
			))}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.lg },
	dot: { width: 14, height: 14, borderRadius: RADIUS.full },
});
