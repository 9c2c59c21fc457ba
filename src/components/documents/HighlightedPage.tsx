import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Page } from "@/domain/document";
import type { Rect } from "@/domain/geometry";
import { createRectsPath, inflateRect } from "@/domain/rects";
import { HIGHLIGHT_COLORS } from "@/theme/colors";
import { PageImage } from "./PageImage";

const PADDING_POINTS = 1.5;
const FILL_OPACITY = 0.4;

/** Rectangles in the coordinate space of page.size. activeRects are emphasized. */
export type PageHighlights = { rects: readonly Rect[]; activeRects: readonly Rect[] };

function createPaddedPath(rects: readonly Rect[]): string {
	return createRectsPath(rects.map((rect) => inflateRect(rect, PADDING_POINTS)));
}

/** Draws a page with marked passages. It fills its parent, which must have the aspect ratio of page.size. */
export function HighlightedPage({ page, highlights }: { page: Page; highlights?: PageHighlights }): ReactNode {
	return (
		<>
			<PageImage page={page} resolution="full" />
			<View style={StyleSheet.absoluteFill}>
				{highlights && (
					<Svg width="100%" height="100%" viewBox={`0 0 ${page.size.width} ${page.size.height}`}>
						<Path d={createPaddedPath(highlights.rects)} fill={HIGHLIGHT_COLORS.match} fillOpacity={FILL_OPACITY} />
						<Path
							d={createPaddedPath(highlights.activeRects)}
							fill={HIGHLIGHT_COLORS.activeMatch}
							fillOpacity={FILL_OPACITY}
							stroke={HIGHLIGHT_COLORS.activeOutline}
							vectorEffect="non-scaling-stroke"
						/>
					</Svg>
				)}
			</View>
		</>
	);
}
