import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Line, Path, Rect } from "react-native-svg";
import { interpolateCorners } from "@/domain/autoCapture/outline";
import type { CaptureMode } from "@/domain/document";
import { type Corners, FULL_FRAME_CORNERS } from "@/domain/geometry";
import { STANDARD_TIMING } from "@/theme/animations";
import { PAPER_COLOR } from "@/theme/colors";
import { RADIUS } from "@/theme/metrics";
import { DarkThemeProvider, useAppTheme } from "@/theme/ThemeProvider";
import { createBracketsPath, createPolygonPath } from "./outlinePaths";
import { getGuideCorners, VIEWFINDER_SIZE } from "./viewfinderGuides";

const { width: WIDTH, height: HEIGHT } = VIEWFINDER_SIZE;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** corners is null while no page is detected. */
type ViewfinderOverlayProps = { mode: CaptureMode; corners: Corners | null };

function ModeGuide({ mode }: { mode: CaptureMode }): ReactNode {
	const { colors } = useAppTheme();
	const guideCorners = getGuideCorners(mode);
	if (mode === "card") {
		const exteriorPath = [FULL_FRAME_CORNERS, guideCorners].map((corners) =>
			createPolygonPath(corners, VIEWFINDER_SIZE),
		);
		return <Path d={exteriorPath.join("")} fill={colors.backdrop} fillRule="evenodd" />;
	}
	if (mode !== "book") return null;
	const [top, , bottom] = guideCorners.map(({ y }) => y * HEIGHT);
	return (
		<Line
			x1={WIDTH / 2}
			y1={top}
			x2={WIDTH / 2}
			y2={bottom}
			stroke={PAPER_COLOR}
			strokeWidth={2}
			strokeDasharray="6 8"
		/>
	);
}

/** White brackets on the mode's guide move onto a detected page and fade into its outline. */
function PageOutline({ mode, corners }: ViewfinderOverlayProps): ReactNode {
	const { colors } = useAppTheme();
	const startCorners = useSharedValue(getGuideCorners(mode));
	const targetCorners = useSharedValue(getGuideCorners(mode));
	const progress = useSharedValue(1);
	const displayedCorners = useDerivedValue(() =>
		interpolateCorners(startCorners.get(), targetCorners.get(), progress.get()),
	);
	useEffect(() => {
		startCorners.set(displayedCorners.get());
		targetCorners.set(corners ?? getGuideCorners(mode));
		progress.set(0);
		progress.set(withTiming(1, STANDARD_TIMING));
	}, [corners, mode, startCorners, targetCorners, progress, displayedCorners]);

	const hasPage = corners !== null;
	const outlineOpacity = useDerivedValue(() => withTiming(hasPage ? 1 : 0, STANDARD_TIMING));
	const outlineProps = useAnimatedProps(() => ({
		d: createPolygonPath(displayedCorners.get(), VIEWFINDER_SIZE),
		opacity: outlineOpacity.get(),
	}));
	const bracketProps = useAnimatedProps(() => ({
		d: createBracketsPath(displayedCorners.get(), VIEWFINDER_SIZE),
		opacity: 1 - outlineOpacity.get(),
	}));
	return (
		<>
			<AnimatedPath
				animatedProps={bracketProps}
				fill="none"
				stroke={PAPER_COLOR}
				strokeWidth={3}
				strokeLinecap="round"
				strokeLinejoin="round"
			/>
			<AnimatedPath
				animatedProps={outlineProps}
				fill={colors.primary}
				fillOpacity={0.22}
				stroke={colors.primary}
				strokeWidth={3}
				strokeLinejoin="round"
			/>
		</>
	);
}

/** Draws the guide and the page outline. It also paints the rounded corners: Android's camera view can ignore clipping. */
export function ViewfinderOverlay({ mode, corners }: ViewfinderOverlayProps): ReactNode {
	const { colors } = useAppTheme();
	const radius = RADIUS.sheet;
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
			preserveAspectRatio="none"
			style={styles.overlay}
		>
			<DarkThemeProvider>
				{!corners && <ModeGuide mode={mode} />}
				<PageOutline mode={mode} corners={corners} />
			</DarkThemeProvider>
			<Rect
				x={-radius / 2}
				y={-radius / 2}
				width={WIDTH + radius}
				height={HEIGHT + radius}
				rx={1.5 * radius}
				fill="none"
				stroke={colors.background}
				strokeWidth={radius}
			/>
		</Svg>
	);
}

const styles = StyleSheet.create({ overlay: { position: "absolute", pointerEvents: "none" } });
