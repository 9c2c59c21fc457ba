import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import {
	GestureDetector,
	usePanGesture,
	usePinchGesture,
	useSimultaneousGestures,
	useTapGesture,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { STANDARD_TIMING } from "@/theme/animations";
import { IDENTITY_TRANSFORM, panTransform, scaleTransform, type ZoomBounds } from "./zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE_DP = 24;
/** A released pan continues as far as it would move in this time. */
const MOMENTUM_SECONDS = 0.12;

type ZoomableViewProps = ZoomBounds & {
	/** Changing this value zooms in on the centre, or out. */
	isZoomed: boolean;
	onZoomChange: (isZoomed: boolean) => void;
	children: ReactNode;
};

/** Centres children at contentSize in a viewport, with pinch, double-tap and pan gestures. */
export function ZoomableView({
	contentSize,
	viewportSize,
	isZoomed,
	onZoomChange,
	children,
}: ZoomableViewProps): ReactNode {
	const bounds = { contentSize, viewportSize };
	const target = useSharedValue({ transform: IDENTITY_TRANSFORM, isAnimated: false });

	useEffect(() => {
		const isScaled = target.get().transform.scale > 1;
		if (isScaled === isZoomed) return;
		target.set({ transform: { x: 0, y: 0, scale: isZoomed ? DOUBLE_TAP_SCALE : 1 }, isAnimated: true });
	}, [isZoomed, target]);

	const pinchGesture = usePinchGesture({
		onUpdate: ({ scaleChange, focalX, focalY }) => {
			"worklet";
			const transform = scaleTransform(target.get().transform, scaleChange, { x: focalX, y: focalY }, bounds);
			target.set({ transform, isAnimated: false });
		},
		onDeactivate: () => {
			"worklet";
			scheduleOnRN(onZoomChange, target.get().transform.scale > 1);
		},
	});
	const panGesture = usePanGesture({
		enabled: isZoomed,
		averageTouches: true,
		onUpdate: ({ changeX, changeY }) => {
			"worklet";
			const transform = panTransform(target.get().transform, { x: changeX, y: changeY }, bounds);
			target.set({ transform, isAnimated: false });
		},
		onDeactivate: ({ velocityX, velocityY }) => {
			"worklet";
			const change = { x: velocityX * MOMENTUM_SECONDS, y: velocityY * MOMENTUM_SECONDS };
			target.set({ transform: panTransform(target.get().transform, change, bounds), isAnimated: true });
		},
	});
	const doubleTapGesture = useTapGesture({
		numberOfTaps: 2,
		maxDistance: MAX_TAP_DISTANCE_DP,
		onActivate: ({ x, y }) => {
			"worklet";
			const transform = isZoomed
				? IDENTITY_TRANSFORM
				: scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, bounds);
			target.set({ transform, isAnimated: true });
			scheduleOnRN(onZoomChange, !isZoomed);
		},
	});
	const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

	const contentStyle = useAnimatedStyle(() => {
		const { transform, isAnimated } = target.get();
		const [translateX, translateY, scale] = [transform.x, transform.y, transform.scale].map((value) =>
			isAnimated ? withTiming(value, STANDARD_TIMING) : value,
		);
		return { transform: [{ translateX }, { translateY }, { scale }] };
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={[styles.viewport, viewportSize]}>
				<Animated.View style={[contentSize, contentStyle]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({ viewport: { alignItems: "center", justifyContent: "center", overflow: "hidden" } });
