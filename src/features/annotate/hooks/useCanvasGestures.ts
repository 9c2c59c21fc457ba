import { useState } from "react";
import { useSimultaneousGestures } from "react-native-gesture-handler";
import { useStrokeGesture } from "@/components/signatures/useStrokeGesture";
import type { Annotation } from "@/domain/annotation/Annotation";
import { createInk } from "@/domain/annotation/createAnnotations";
import {
	findAnnotationAt,
	getSwipeDirection,
	interpretDrag,
	isScrollDrag,
	markWordAt,
	type TouchContext,
} from "@/domain/annotation/interpretTouches";
import { isResizable, scaleAnnotation } from "@/domain/annotation/markGeometry";
import type { Page } from "@/domain/document";
import type { Point } from "@/domain/geometry";
import { inflateRect } from "@/domain/rects";
import type { EditorState } from "./useEditorState";
import type { PageViewport } from "./usePageViewport";
import { useTwoFingerGesture } from "./useTwoFingerGesture";

const PINCH_MARGIN_DP = 32;

export type CanvasProps = {
	editor: EditorState;
	page: Page;
	viewport: PageViewport;
	/** Receives a tap that neither draws nor changes the selection. */
	onPlace: (point: Point) => void;
	/** Receives the neighbour that a swipe asks for, which may not exist. */
	onPageIndexChange: (pageIndex: number) => void;
};

type CanvasGestures = {
	gesture: ReturnType<typeof useSimultaneousGestures>;
	/** The annotation that the unfinished gesture would save. */
	pendingAnnotation: Annotation | null;
};

/** One finger uses the tool, moves a mark or turns the page. Two fingers zoom and pan, or resize the selection. */
export function useCanvasGestures({ editor, page, viewport, onPlace, onPageIndexChange }: CanvasProps): CanvasGestures {
	const { selection, tool, style } = editor;
	const { pointsPerDp } = viewport;
	const [pinchFactor, setPinchFactor] = useState<number | null>(null);
	const annotations = editor.annotations.filter((annotation) => annotation.page === page.index);
	const context: TouchContext = { ...style, page, annotations, selection, tool, pointsPerDp };

	function handleTap(point: Point): void {
		const touchedAnnotation = findAnnotationAt(point, context);
		const newAnnotation = tool === "draw" ? createInk(page, [point], style.pen) : markWordAt(point, context);
		if (touchedAnnotation || selection) editor.selectAnnotation(touchedAnnotation);
		else if (newAnnotation) editor.saveAnnotations([newAnnotation]);
		else onPlace(point);
	}

	function handleStroke(points: Point[]): void {
		const swipeDirection = viewport.zoomScale > 1 ? 0 : getSwipeDirection(points, context);
		if (swipeDirection !== 0) onPageIndexChange(page.index + swipeDirection);
		const annotation = interpretDrag(points, context);
		if (!annotation) return;
		editor.saveAnnotations([annotation]);
		editor.selectAnnotation(annotations.find(({ id }) => id === annotation.id));
	}

	function scrollIfIdle(points: Point[]): void {
		const [start, end] = [points[0], points[points.length - 1]];
		if (isScrollDrag(points, context)) viewport.scrollPage({ x: end.x - start.x, y: end.y - start.y });
	}

	const stroke = useStrokeGesture({
		mapPoint: viewport.mapToPage,
		onMove: scrollIfIdle,
		onStroke: handleStroke,
		onTap: handleTap,
	});
	const twoFingerGesture = useTwoFingerGesture({
		viewport,
		pageSize: page.size,
		resizeArea: selection && isResizable(selection) ? inflateRect(selection.rect, PINCH_MARGIN_DP * pointsPerDp) : null,
		// On iOS, a second finger does not cancel a one-finger pan.
		onStart: stroke.cancelStroke,
		onResize: setPinchFactor,
		onResizeEnd: (factor) => {
			setPinchFactor(null);
			if (selection) editor.saveAnnotations([scaleAnnotation(selection, factor, page.size)]);
		},
	});

	function getPendingAnnotation(): Annotation | null {
		if (selection && pinchFactor !== null) return scaleAnnotation(selection, pinchFactor, page.size);
		return stroke.activePoints.length > 0 ? interpretDrag(stroke.activePoints, context) : null;
	}

	return {
		gesture: useSimultaneousGestures(stroke.gesture, twoFingerGesture),
		pendingAnnotation: getPendingAnnotation(),
	};
}
