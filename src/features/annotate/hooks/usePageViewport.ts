import { useEffect, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import {
	IDENTITY_TRANSFORM,
	panTransform,
	type ZoomBounds,
	type ZoomTransform,
} from "@/components/documents/zoomTransform";
import type { Page } from "@/domain/document";
import { fitSize, type Point, type Size } from "@/domain/geometry";
import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";

const BUTTON_ZOOM_SCALE = 2.5;

export type PageViewport = ZoomBounds & {
	transform: SharedValue<ZoomTransform>;
	/** The scale at the end of the last gesture. */
	zoomScale: number;
	pointsPerDp: number;
	setZoomScale: (zoomScale: number) => void;
	toggleZoom: () => void;
	/** Returns the nearest point of the page, in display space. */
	mapToPage: (viewportPoint: Point) => Point;
	/** offset is in page points. */
	scrollPage: (offset: Point) => void;
};

/** The zoom and scroll position of a page that is centred in a viewport. */
export function usePageViewport({ index: pageIndex, size: pageSize }: Page, viewportSize: Size): PageViewport {
	const transform = useSharedValue(IDENTITY_TRANSFORM);
	const [zoomScale, setZoomScale] = useState(1);
	const contentSize = fitSize(pageSize, {
		width: Math.max(viewportSize.width - 2 * SPACING.lg, 1),
		height: Math.max(viewportSize.height - 2 * SPACING.sm, 1),
	});
	const bounds = { contentSize, viewportSize };
	const pointsPerDp = pageSize.width / contentSize.width / zoomScale;

	// biome-ignore lint/correctness/useExhaustiveDependencies: each new pageIndex resets the zoom.
	useEffect(() => {
		transform.set(IDENTITY_TRANSFORM);
		setZoomScale(1);
	}, [pageIndex, transform]);

	return {
		...bounds,
		transform,
		zoomScale,
		pointsPerDp,
		setZoomScale,
		toggleZoom: () => {
			const scale = zoomScale > 1 ? 1 : BUTTON_ZOOM_SCALE;
			transform.set({ ...IDENTITY_TRANSFORM, scale });
			setZoomScale(scale);
		},
		mapToPage: (viewportPoint) => {
			const { x, y } = mapViewportPoint(viewportPoint, transform.get(), bounds, pageSize);
			return { x: clampNumber(x, 0, pageSize.width), y: clampNumber(y, 0, pageSize.height) };
		},
		scrollPage: ({ x, y }) =>
			transform.set(panTransform(transform.get(), { x: x / pointsPerDp, y: y / pointsPerDp }, bounds)),
	};
}

/** Converts point from viewport coordinates to the page's display space. */
export function mapViewportPoint(point: Point, transform: ZoomTransform, bounds: ZoomBounds, pageSize: Size): Point {
	"worklet";
	const pointsPerDp = pageSize.width / bounds.contentSize.width / transform.scale;
	return {
		x: (point.x - bounds.viewportSize.width / 2 - transform.x) * pointsPerDp + pageSize.width / 2,
		y: (point.y - bounds.viewportSize.height / 2 - transform.y) * pointsPerDp + pageSize.height / 2,
	};
}
