import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Point, Rect, Size } from "@/domain/geometry";
import { createRectsPath } from "@/domain/rects";
import { useAppTheme } from "@/theme/ThemeProvider";
import { type HandleAnchor, moveAreaHandle } from "../cropArea";
import { CropAreaHandle } from "./CropAreaHandle";

// Corners come last, so they take the touch where handles overlap.
const HANDLES = [
	{ name: "top", x: 0.5, y: 0 },
	{ name: "right", x: 1, y: 0.5 },
	{ name: "bottom", x: 0.5, y: 1 },
	{ name: "left", x: 0, y: 0.5 },
	{ name: "topLeft", x: 0, y: 0 },
	{ name: "topRight", x: 1, y: 0 },
	{ name: "bottomRight", x: 1, y: 1 },
	{ name: "bottomLeft", x: 0, y: 1 },
] as const;

type CropAreaEditorProps = { area: Rect; displaySize: Size; onChange: (area: Rect) => void };

/** Covers a page of displaySize, dims what is outside area, and has handles that resize it. */
export function CropAreaEditor({ area, displaySize: { width, height }, onChange }: CropAreaEditorProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const [draggedArea, setDraggedArea] = useState<Rect | null>(null);
	const { x, y, w, h } = draggedArea ?? area;
	const outline = createRectsPath([{ x: x * width, y: y * height, w: w * width, h: h * height }]);

	function getMovedArea(anchor: HandleAnchor, translation: Point): Rect {
		return moveAreaHandle(area, anchor, { x: translation.x / width, y: translation.y / height });
	}

	return (
		<View style={StyleSheet.absoluteFill}>
			<Svg width={width} height={height}>
				<Path d={`M0 0H${width}V${height}H0Z${outline}`} fillRule="evenodd" fill={colors.backdrop} />
				<Path d={outline} fill="none" stroke={colors.primary} strokeWidth={2} />
			</Svg>
			{HANDLES.map(({ name, ...anchor }) => (
				<CropAreaHandle
					key={name}
					label={t(`review.handles.${name}`)}
					anchor={anchor}
					center={{ x: (x + anchor.x * w) * width, y: (y + anchor.y * h) * height }}
					onDrag={(translation) => setDraggedArea(getMovedArea(anchor, translation))}
					onRelease={(translation) => {
						setDraggedArea(null);
						onChange(getMovedArea(anchor, translation));
					}}
				/>
			))}
		</View>
	);
}
