import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { STANDARD_TIMING } from "@/theme/animations";
import { PAPER_COLOR, THEME_COLORS } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const PAGE_SIZE = { width: 168, height: 222 };
const STACK_HEIGHT = 250;
const SPREAD_DURATION_MS = 800;
const HEADING_PATH = "M18 27h58";
const TEXT_PATH = "M17 47h134M17 64h123M17 81h129M17 98h80M17 115h134M17 132h118M17 149h54";

type DrawnPageProps = { offsetX?: number; offsetY?: number; rotationDegrees?: number };

function DrawnPage({ offsetX = 0, offsetY = 0, rotationDegrees = 0 }: DrawnPageProps): ReactNode {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const progress = useSharedValue(0);
	useEffect(() => progress.set(withTiming(1, { ...STANDARD_TIMING, duration: SPREAD_DURATION_MS })), [progress]);
	const spreadStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: offsetX * progress.get() },
			{ translateY: offsetY * progress.get() },
			{ rotate: `${rotationDegrees * progress.get()}deg` },
		],
	}));
	return (
		<Animated.View style={[styles.page, spreadStyle]}>
			<Svg {...PAGE_SIZE} strokeLinecap="round">
				<Path d={HEADING_PATH} stroke={colors.primary} strokeWidth={6} />
				<Path d={TEXT_PATH} stroke={THEME_COLORS.light.outline} strokeWidth={4} />
			</Svg>
		</Animated.View>
	);
}

export function PageStackIllustration({ scale }: { scale: number }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	return (
		<View aria-hidden style={[styles.stack, { height: STACK_HEIGHT * scale, transform: [{ scale }] }]}>
			<DrawnPage offsetX={-34} offsetY={10} rotationDegrees={-9} />
			<DrawnPage offsetX={34} offsetY={8} rotationDegrees={7} />
			<DrawnPage />
		</View>
	);
}

const themedStyles = defineStyles(({ shadows }) => ({
	stack: { width: PAGE_SIZE.width, justifyContent: "center" },
	page: {
		position: "absolute",
		borderRadius: RADIUS.page,
		backgroundColor: PAPER_COLOR,
		boxShadow: `0 0 0 1px ${THEME_COLORS.light.separator}, ${shadows.low}`,
	},
}));
