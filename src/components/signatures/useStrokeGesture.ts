import { useRef, useState } from "react";
import { useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";
import type { Point } from "@/domain/geometry";

/** A touch that moves less is a tap. */
const MIN_STROKE_DISTANCE_DP = 4;

type StrokeHandlers = {
	/** Converts from the coordinates of the view that has the gesture. */
	mapPoint?: (viewPoint: Point) => Point;
	onMove?: (points: Point[]) => void;
	onStroke: (points: Point[]) => void;
	onTap: (point: Point) => void;
};

type StrokeGesture = {
	gesture: ReturnType<typeof useCompetingGestures>;
	/** The unfinished stroke, which is empty while no finger moves. */
	activePoints: Point[];
	cancelStroke: () => void;
};

/** Tracks the taps and strokes of one finger. A stroke starts where the finger landed, not where the pan activated. */
export function useStrokeGesture({ mapPoint, onMove, onStroke, onTap }: StrokeHandlers): StrokeGesture {
	// Several touch events can arrive between two renders.
	const pointsRef = useRef<Point[]>([]);
	const [activePoints, setActivePoints] = useState<Point[]>([]);

	function convertPoint(viewPoint: Point): Point {
		return mapPoint ? mapPoint(viewPoint) : viewPoint;
	}

	function startStroke(viewPoint: Point): void {
		pointsRef.current = [convertPoint(viewPoint)];
	}

	function extendStroke(viewPoint: Point): void {
		const [lastPoint, point] = [pointsRef.current.at(-1), convertPoint(viewPoint)];
		// A repeated point would become a corner of the smoothed path.
		if (!lastPoint || (lastPoint.x === point.x && lastPoint.y === point.y)) return;
		pointsRef.current = [...pointsRef.current, point];
		setActivePoints(pointsRef.current);
		onMove?.(pointsRef.current);
	}

	function cancelStroke(): void {
		pointsRef.current = [];
		setActivePoints([]);
	}

	function finishStroke(isCancelled: boolean): void {
		if (!isCancelled && pointsRef.current.length > 1) onStroke(pointsRef.current);
		cancelStroke();
	}

	function reportTap(viewPoint: Point): void {
		onTap(convertPoint(viewPoint));
	}

	const panGesture = usePanGesture({
		maxPointers: 1,
		minDistance: MIN_STROKE_DISTANCE_DP,
		onBegin: ({ x, y }) => {
			"worklet";
			scheduleOnRN(startStroke, { x, y });
		},
		onActivate: ({ x, y }) => {
			"worklet";
			scheduleOnRN(extendStroke, { x, y });
		},
		onUpdate: ({ x, y }) => {
			"worklet";
			scheduleOnRN(extendStroke, { x, y });
		},
		onFinalize: ({ canceled }) => {
			"worklet";
			scheduleOnRN(finishStroke, canceled);
		},
	});
	const tapGesture = useTapGesture({
		maxDistance: 2 * MIN_STROKE_DISTANCE_DP,
		onActivate: ({ x, y }) => {
			"worklet";
			scheduleOnRN(reportTap, { x, y });
		},
	});
	return { gesture: useCompetingGestures(panGesture, tapGesture), activePoints, cancelStroke };
}
