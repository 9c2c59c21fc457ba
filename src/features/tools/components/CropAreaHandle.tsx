import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import type { HandleAnchor } from "../cropArea";

const ACCESSIBILITY_STEP_DP = 8;

const ACTION_DIRECTIONS = [
	{ name: "moveUp", x: 0, y: -1 },
	{ name: "moveDown", x: 0, y: 1 },
	{ name: "moveLeft", x: -1, y: 0 },
	{ name: "moveRight", x: 1, y: 0 },
] as const;

type CropAreaHandleProps = {
	label: string;
	anchor: HandleAnchor;
	center: Point;
	/** translation is in dp from the start of the drag. */
	onDrag: (translation: Point) => void;
	onRelease: (translation: Point) => void;
};

export function CropAreaHandle({ label, anchor, center, onDrag, onRelease }: CropAreaHandleProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const gesture = usePanGesture({
		minDistance: 1,
		onUpdate: ({ translationX, translationY }) => {
			"worklet";
			scheduleOnRN(onDrag, { x: translationX, y: translationY });
		},
		onDeactivate: ({ translationX, translationY }) => {
			"worklet";
			scheduleOnRN(onRelease, { x: translationX, y: translationY });
		},
	});

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		const direction = ACTION_DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
		if (direction) onRelease({ x: direction.x * ACCESSIBILITY_STEP_DP, y: direction.y * ACCESSIBILITY_STEP_DP });
	}

	return (
		<View style={[styles.position, { left: center.x, top: center.y }]}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="button"
					aria-label={label}
					accessibilityActions={ACTION_DIRECTIONS.map(({ name }) => ({ name, label: t(`review.${name}`) }))}
					onAccessibilityAction={handleAccessibilityAction}
					style={styles.touchTarget}
				>
					<View style={[styles.handle, anchor.x === 0.5 && styles.horizontal, anchor.y === 0.5 && styles.vertical]} />
				</View>
			</GestureDetector>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	position: { position: "absolute", margin: -TOUCH_TARGET_SIZE / 2 },
	touchTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
	handle: {
		width: 20,
		height: 20,
		borderRadius: RADIUS.full,
		borderWidth: 2.5,
		borderColor: colors.primary,
		backgroundColor: PAPER_COLOR,
	},
	horizontal: { width: 30, height: 10 },
	vertical: { width: 10, height: 30 },
}));
