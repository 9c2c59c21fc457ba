import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import { getDragActionOffset, useDragActions } from "@/components/documents/dragActions";
import type { Point } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import type { HandleAnchor } from "../cropArea";

const ACCESSIBILITY_STEP_DP = 8;

type CropAreaHandleProps = {
	label: string;
	anchor: HandleAnchor;
	center: Point;
	/** translation is in dp from the start of the drag. */
	onDrag: (translation: Point) => void;
	onRelease: (translation: Point) => void;
};

export function CropAreaHandle({ label, anchor, center, onDrag, onRelease }: CropAreaHandleProps): ReactNode {
	const dragActions = useDragActions();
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

	function handleAccessibilityAction(event: AccessibilityActionEvent): void {
		const offset = getDragActionOffset(event, ACCESSIBILITY_STEP_DP);
		if (offset) onRelease(offset);
	}

	return (
		<View style={[styles.position, { left: center.x, top: center.y }]}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="button"
					aria-label={label}
					accessibilityActions={dragActions}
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
