import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { CaptureMode } from "@/domain/document";
import type { Corners } from "@/domain/geometry";
import { PAPER_COLOR, THEME_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { ViewfinderOverlay } from "./ViewfinderOverlay";
import { VIEWFINDER_SIZE } from "./viewfinderGuides";

const ASPECT_RATIO = VIEWFINDER_SIZE.width / VIEWFINDER_SIZE.height;

type CameraViewportProps = {
	/** The camera's live image. */
	preview: ReactNode;
	mode: CaptureMode;
	corners: Corners | null;
	flashOpacity: SharedValue<number>;
	/** Two elements, for the top and the bottom of the image. */
	children: ReactNode;
};

/** Shows preview at exactly 3:4: at full width where the screen is tall enough, and narrower otherwise. */
export function CameraViewport({ preview, mode, corners, flashOpacity, children }: CameraViewportProps): ReactNode {
	const [size, handleLayout] = useLayoutSize();
	const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));
	return (
		<View onLayout={handleLayout} style={[styles.area, { flexBasis: (size ?? VIEWFINDER_SIZE).width / ASPECT_RATIO }]}>
			<View style={styles.frame}>
				<View style={StyleSheet.absoluteFill}>{preview}</View>
				<Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
				<ViewfinderOverlay mode={mode} corners={corners} />
				<View style={[StyleSheet.absoluteFill, styles.controls]}>{children}</View>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flexShrink: 1, alignItems: "center" },
	frame: { flex: 1, aspectRatio: ASPECT_RATIO, backgroundColor: THEME_COLORS.dark.recessedBackground },
	flash: { backgroundColor: PAPER_COLOR },
	controls: { justifyContent: "space-between", padding: SPACING.md },
});
