import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { usePlatform } from "@/platform/PlatformContext";
import { PRESS_TIMING } from "@/theme/animations";
import { DISABLED_OPACITY } from "@/theme/metrics";

const ScalingPressable = Animated.createAnimatedComponent(Pressable);

type TouchableProps = Omit<PressableProps, "style" | "children" | "onPress" | "onPressIn" | "onPressOut"> & {
	children: ReactNode;
	onPress: () => void;
	style?: StyleProp<ViewStyle>;
	pressedScale?: number;
};

/** The base of every control: it shrinks while pressed, plays a haptic effect, and fades when disabled. */
export function Touchable({ onPress, style, pressedScale = 0.97, ...pressableProps }: TouchableProps): ReactNode {
	const { haptics } = usePlatform();
	const scale = useSharedValue(1);
	const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	return (
		<ScalingPressable
			role="button"
			{...pressableProps}
			onPress={() => {
				haptics.playEffect("selection");
				onPress();
			}}
			onPressIn={() => scale.set(withTiming(pressedScale, PRESS_TIMING))}
			onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
			style={[style, scaleStyle, pressableProps.disabled ? { opacity: DISABLED_OPACITY } : undefined]}
		/>
	);
}
