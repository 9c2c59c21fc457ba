import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";
import { createPolygonPath } from "@/components/scan/outlinePaths";
import type { Capture, CaptureMode } from "@/domain/document";
import { type Corners, FULL_FRAME_CORNERS, fitSize, type Point, rotateSize, type Size } from "@/domain/geometry";
import { getPageRegions } from "@/domain/scan/pageRegions";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { invertRotation, rotateCorners } from "../cropGeometry";
import { useBackGestureGuard } from "../hooks/useBackGestureGuard";
import { CropHandle } from "./CropHandle";
import { CropMagnifier } from "./CropMagnifier";
import { RotatedPhoto } from "./RotatedPhoto";

/** Holds the handles of a full-frame crop. With the screen's margin it keeps them outside Android's Back gesture zone. */
const PHOTO_MARGIN = TOUCH_TARGET_SIZE / 2;
const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;
const EDGE_NAMES = ["top", "right", "bottom", "left"] as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type CropOutlineProps = { corners: SharedValue<Corners>; photoSize: Size; children: ReactNode };

function CropOutline({ corners, photoSize, children }: CropOutlineProps): ReactNode {
	const { colors } = useAppTheme();
	const framePath = createPolygonPath(FULL_FRAME_CORNERS, photoSize);
	const exteriorProps = useAnimatedProps(() => ({ d: framePath + createPolygonPath(corners.get(), photoSize) }));
	const outlineProps = useAnimatedProps(() => ({ d: createPolygonPath(corners.get(), photoSize) }));
	return (
		<Svg {...photoSize} style={styles.outline}>
			<AnimatedPath animatedProps={exteriorProps} fill={colors.backdrop} fillRule="evenodd" />
			<AnimatedPath animatedProps={outlineProps} fill="none" stroke={colors.primary} strokeWidth={2.5} />
			{children}
		</Svg>
	);
}

/** Marks where a book spread is split. rightPage is in the coordinates of the rotated photo. */
function GutterLine({ rightPage: [top, , , bottom], photoSize }: { rightPage: Corners; photoSize: Size }): ReactNode {
	const { colors } = useAppTheme();
	const { width, height } = photoSize;
	return (
		<Line
			x1={top.x * width}
			y1={top.y * height}
			x2={bottom.x * width}
			y2={bottom.y * height}
			stroke={colors.primary}
			strokeWidth={2.5}
			strokeDasharray="6 5"
		/>
	);
}

type CropEditorProps = { capture: Capture; mode: CaptureMode; bounds: Size; onChange: (corners: Corners) => void };

/** Shows the source photo in the page's orientation, with a handle on each corner and edge of the crop. */
export function CropEditor({ capture, mode, bounds, onChange }: CropEditorProps): ReactNode {
	const { t } = useTranslation();
	const guardBackGesture = useBackGestureGuard();
	const { corners: storedCorners, rotation } = capture;
	const photoSize = fitSize(rotateSize(capture.photoSize, rotation), {
		width: bounds.width - 2 * PHOTO_MARGIN,
		height: bounds.height - 2 * PHOTO_MARGIN,
	});
	const corners = useSharedValue(rotateCorners(storedCorners, rotation));
	useEffect(() => corners.set(rotateCorners(storedCorners, rotation)), [corners, storedCorners, rotation]);
	const rightPage = getPageRegions(capture, mode).at(1);
	const draggedPoint = useSharedValue<Point | null>(null);

	/** displayIndex counts clockwise from the top left of the rotated photo. */
	const getCornerIndex = (displayIndex: number): number => (displayIndex + invertRotation(rotation) / 90) % 4;
	const handles = [
		...EDGE_NAMES.map((name, index) => ({ name, cornerIndexes: [getCornerIndex(index), getCornerIndex(index + 1)] })),
		...CORNER_NAMES.map((name, index) => ({ name, cornerIndexes: [getCornerIndex(index)] })),
	];

	return (
		<View style={styles.editor}>
			<View accessible role="img" aria-label={t("review.photo")}>
				<RotatedPhoto capture={capture} size={photoSize} />
				<CropOutline corners={corners} photoSize={photoSize}>
					{rightPage && <GutterLine rightPage={rotateCorners(rightPage.corners, rotation)} photoSize={photoSize} />}
				</CropOutline>
			</View>
			{handles.map(({ name, cornerIndexes }) => (
				<CropHandle
					key={name}
					label={t(`review.handles.${name}`)}
					cornerIndexes={cornerIndexes}
					corners={corners}
					draggedPoint={draggedPoint}
					photoSize={photoSize}
					onChange={(newCorners) => onChange(rotateCorners(newCorners, invertRotation(rotation)))}
					onInterrupt={guardBackGesture}
				/>
			))}
			<View style={styles.magnifierOrigin}>
				<CropMagnifier capture={capture} photoSize={photoSize} draggedPoint={draggedPoint} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	editor: { padding: PHOTO_MARGIN },
	outline: { position: "absolute", pointerEvents: "none" },
	magnifierOrigin: { position: "absolute", top: PHOTO_MARGIN, left: PHOTO_MARGIN, pointerEvents: "none" },
});
