import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import type { Capture } from "@/domain/document";
import type { Point, Size } from "@/domain/geometry";
import { PAPER_COLOR } from "@/theme/colors";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { getMagnifierCenter, MAGNIFIER_RADIUS } from "../cropGeometry";
import { RotatedPhoto } from "./RotatedPhoto";

const ZOOM = 2.5;
const CROSSHAIR_LENGTH = 28;
const ORIGIN = { x: 0, y: 0 };

type CropMagnifierProps = {
	capture: Capture;
	photoSize: Size;
	/** Null hides the magnifier. It stays mounted so that its image is decoded before a drag starts. */
	draggedPoint: SharedValue<Point | null>;
};

export function CropMagnifier({ capture, photoSize, draggedPoint }: CropMagnifierProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const lensStyle = useAnimatedStyle(() => {
		const center = getMagnifierCenter(draggedPoint.get() ?? ORIGIN, photoSize);
		return {
			opacity: draggedPoint.get() ? 1 : 0,
			transform: [{ translateX: center.x - MAGNIFIER_RADIUS }, { translateY: center.y - MAGNIFIER_RADIUS }],
		};
	});
	const photoStyle = useAnimatedStyle(() => {
		const { x, y } = draggedPoint.get() ?? ORIGIN;
		return { transform: [{ translateX: MAGNIFIER_RADIUS - x * ZOOM }, { translateY: MAGNIFIER_RADIUS - y * ZOOM }] };
	});
	return (
		<Animated.View aria-hidden style={[styles.circle, styles.lens, lensStyle]}>
			<Animated.View style={[styles.photo, photoStyle]}>
				<RotatedPhoto capture={capture} size={{ width: photoSize.width * ZOOM, height: photoSize.height * ZOOM }} />
			</Animated.View>
			<View style={[styles.crosshair, { width: CROSSHAIR_LENGTH }]} />
			<View style={[styles.crosshair, { height: CROSSHAIR_LENGTH }]} />
			<View style={[styles.circle, styles.border]} />
		</Animated.View>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	circle: {
		position: "absolute",
		top: 0,
		left: 0,
		width: 2 * MAGNIFIER_RADIUS,
		height: 2 * MAGNIFIER_RADIUS,
		borderRadius: MAGNIFIER_RADIUS,
	},
	lens: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		pointerEvents: "none",
		backgroundColor: colors.recessedBackground,
		boxShadow: shadows.high,
	},
	photo: { position: "absolute", top: 0, left: 0 },
	crosshair: { position: "absolute", width: 2, height: 2, backgroundColor: colors.primary },
	border: { borderWidth: 3, borderColor: PAPER_COLOR },
}));
