import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Page } from "@/domain/document";
import type { Rect } from "@/domain/geometry";
import { HIGHLIGHT_COLORS } from "@/theme/colors";
import { PageImage } from "./PageImage";

const PADDING_POINTS = 1.5;
const FILL_OPACITY = 0.4;

/** Rectangles in the coordinate space of page.size. activeRects are emphasized. */
export type PageHighlights = { rects: readonly Rect[]; activeRects: readonly Rect[] };

function createPathData(rects: readonly Rect[]): string {
	const outlines = rects.map(({ x, y, w, h }) => {
		const left = x - PADDING_POINTS;
		return `M${left} ${y - PADDING_POINTS}H${x + w + PADDING_POINTS}V${y + h + PADDING_POINTS}H${left}Z`;
	});
	return outlines.join("");
}

/** Draws a page with marked passages. It fills its parent, which must have the aspect ratio of page.size. */
export function HighlightedPage({ page, highlights }: { page: Page; highlights?: PageHighlights }): ReactNode {
	return (
		<>
			<PageImage page={page} resolution="full" />
			<View style={StyleSheet.absoluteFill}>
				{highlights && (
					<Svg width="100%" height="100%" viewBox={`0 0 ${page.size.width} ${page.size.height}`}>
						<Path d={createPathData(highlights.rects)} fill={HIGHLIGHT_COLORS.match} fillOpacity={FILL_OPACITY} />
						<Path
							d={createPathData(highlights.activeRects)}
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
