import type { ReactNode } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getDragActionOffset, useDragActions } from "@/components/documents/dragActions";
import type { Corners, Point, Size } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { dragHandle, getHandleAngle, getHandlePosition, moveCorners } from "../cropGeometry";

/** A fraction of the photo's width or height. */
const ACCESSIBILITY_STEP = 0.02;

type CropHandleProps = {
	label: string;
	/** One index for a corner handle, two for an edge handle. */
	cornerIndexes: readonly number[];
	corners: SharedValue<Corners>;
	draggedPoint: SharedValue<Point | null>;
	photoSize: Size;
	onChange: (corners: Corners) => void;
	/** Called when the system takes the touch away during a drag. */
	onInterrupt: () => void;
};

export function CropHandle(props: CropHandleProps): ReactNode {
	const { label, cornerIndexes, corners, draggedPoint, photoSize, onChange, onInterrupt } = props;
	const dragActions = useDragActions();
	const styles = useThemedStyles(themedStyles);
	const isEdge = cornerIndexes.length === 2;
	const startCorners = useSharedValue<Corners | null>(null);

	const gesture = usePanGesture({
		minDistance: 1,
		onBegin: () => {
			"worklet";
			startCorners.set(corners.get());
			draggedPoint.set(getHandlePosition(corners.get(), cornerIndexes, photoSize));
		},
		onUpdate: ({ translationX, translationY }) => {
			"worklet";
			const translation = { x: translationX, y: translationY };
			const movedCorners = dragHandle(startCorners.get() ?? corners.get(), cornerIndexes, translation, photoSize);
			if (!movedCorners) return;
			corners.set(movedCorners);
			draggedPoint.set(getHandlePosition(movedCorners, cornerIndexes, photoSize));
		},
		onDeactivate: ({ canceled }) => {
			"worklet";
			scheduleOnRN(onChange, corners.get());
			if (canceled) scheduleOnRN(onInterrupt);
		},
		onFinalize: () => {
			"worklet";
			draggedPoint.set(null);
		},
	});

	function handleAccessibilityAction(event: AccessibilityActionEvent): void {
		const offset = getDragActionOffset(event, ACCESSIBILITY_STEP);
		const movedCorners = offset && moveCorners(corners.get(), cornerIndexes, offset);
		if (movedCorners) onChange(movedCorners);
	}

	const positionStyle = useAnimatedStyle(() => {
		const { x, y } = getHandlePosition(corners.get(), cornerIndexes, photoSize);
		return { transform: [{ translateX: x }, { translateY: y }] };
	});
	const angleStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: `${getHandleAngle(corners.get(), cornerIndexes, photoSize)}rad` }],
	}));

	return (
		// The native detector takes its child's untransformed frame, so the translation is applied outside it.
		<Animated.View style={[styles.position, positionStyle]}>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					role="button"
					aria-label={label}
					accessibilityActions={dragActions}
					onAccessibilityAction={handleAccessibilityAction}
					style={styles.touchTarget}
				>
					<Animated.View style={[styles.handle, isEdge ? styles.edge : styles.corner, angleStyle]} />
				</View>
			</GestureDetector>
		</Animated.View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	position: { position: "absolute", top: 0, left: 0 },
	touchTarget: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	handle: { borderRadius: RADIUS.full, borderColor: colors.primary, backgroundColor: PAPER_COLOR },
	corner: { width: 24, height: 24, borderWidth: 3 },
	edge: { width: 34, height: 10, borderWidth: 2 },
}));
