import MoveHorizontal from "lucide-react-native/icons/move-horizontal";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { clampNumber } from "@/lib/math";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

// Fractions of the spread's width.
const MIN_POSITION = 0.2;
const MAX_POSITION = 0.8;
const ACCESSIBILITY_STEP = 0.01;

type GutterHandleProps = { position: number; spreadWidth: number; onChange: (position: number) => void };

/** The draggable line at which a book spread is split. Its parent has the bounds of the spread. */
export function GutterHandle({ position, spreadWidth, onChange }: GutterHandleProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const draggedPosition = useSharedValue(position);
	useEffect(() => draggedPosition.set(position), [draggedPosition, position]);
	const gesture = usePanGesture({
		minDistance: 1,
		onUpdate: ({ translationX }) => {
			"worklet";
			draggedPosition.set(clampNumber(position + translationX / spreadWidth, MIN_POSITION, MAX_POSITION));
		},
		onDeactivate: () => {
			"worklet";
			scheduleOnRN(onChange, draggedPosition.get());
		},
	});
	const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: draggedPosition.get() * spreadWidth }] }));

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		const step = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
		onChange(clampNumber(position + step, MIN_POSITION, MAX_POSITION));
	}

	return (
		<Animated.View style={[styles.position, positionStyle]}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="slider"
					aria-label={t("review.gutter")}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={Math.round(position * 100)}
					accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
					onAccessibilityAction={handleAccessibilityAction}
					style={styles.touchTarget}
				>
					<View style={styles.line} />
					<View style={styles.knob}>
						<ThemedIcon icon={MoveHorizontal} color="onPrimary" />
					</View>
				</View>
			</GestureDetector>
		</Animated.View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	position: {
		position: "absolute",
		top: -SPACING.sm,
		bottom: -SPACING.sm,
		left: -TOUCH_TARGET_SIZE / 2,
		width: TOUCH_TARGET_SIZE,
	},
	touchTarget: { flex: 1, alignItems: "center", justifyContent: "center" },
	line: {
		position: "absolute",
		top: 0,
		bottom: 0,
		width: 3,
		borderRadius: RADIUS.full,
		backgroundColor: colors.primary,
	},
	knob: { padding: SPACING.sm, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
