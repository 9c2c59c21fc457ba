import { usePanGesture, usePinchGesture, useSimultaneousGestures } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panTransform, scaleTransform } from "@/components/documents/zoomTransform";
import type { Rect, Size } from "@/domain/geometry";
import { containsPoint } from "@/domain/rects";
import { mapViewportPoint, type PageViewport } from "./usePageViewport";

type TwoFingerOptions = {
	viewport: PageViewport;
	pageSize: Size;
	/** A pinch that is centred in this area of the page resizes the selection instead of zooming. */
	resizeArea: Rect | null;
	onStart: () => void;
	/** factor is relative to the start of the pinch. */
	onResize: (factor: number) => void;
	onResizeEnd: (factor: number) => void;
};

export function useTwoFingerGesture(options: TwoFingerOptions): ReturnType<typeof useSimultaneousGestures> {
	const { viewport, pageSize, resizeArea, onStart, onResize, onResizeEnd } = options;
	const { transform, contentSize, viewportSize, setZoomScale } = viewport;
	const bounds = { contentSize, viewportSize };
	/** Null unless the pinch resizes the selection. */
	const resizeFactor = useSharedValue<number | null>(null);

	const pinchGesture = usePinchGesture({
		onActivate: ({ focalX, focalY }) => {
			"worklet";
			const focalPoint = mapViewportPoint({ x: focalX, y: focalY }, transform.get(), bounds, pageSize);
			resizeFactor.set(resizeArea && containsPoint(resizeArea, focalPoint) ? 1 : null);
			scheduleOnRN(onStart);
		},
		onUpdate: ({ scale, scaleChange, focalX, focalY }) => {
			"worklet";
			if (resizeFactor.get() === null) {
				transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds));
				return;
			}
			resizeFactor.set(scale);
			scheduleOnRN(onResize, scale);
		},
		onDeactivate: () => {
			"worklet";
			const factor = resizeFactor.get();
			resizeFactor.set(null);
			if (factor === null) scheduleOnRN(setZoomScale, transform.get().scale);
			else scheduleOnRN(onResizeEnd, factor);
		},
	});
	const panGesture = usePanGesture({
		minPointers: 2,
		averageTouches: true,
		onActivate: () => {
			"worklet";
			scheduleOnRN(onStart);
		},
		onUpdate: ({ changeX, changeY }) => {
			"worklet";
			if (resizeFactor.get() === null) transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, bounds));
		},
	});
	return useSimultaneousGestures(pinchGesture, panGesture);
}
