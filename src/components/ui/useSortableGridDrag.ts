import { useEffect, useState } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import type Animated from "react-native-reanimated";
import {
	type AnimatedRef,
	type DerivedValue,
	type SharedValue,
	scrollTo,
	useDerivedValue,
	useFrameCallback,
	useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampNumber } from "@/lib/math";
import { usePlatform } from "@/platform/PlatformContext";
import {
	type GridLayout,
	type GridPoint,
	getAutoScrollVelocity,
	getCellIndex,
	getCellPosition,
	getContentHeight,
} from "./SortableGridLayout";

const LONG_PRESS_MS = 250;

type Drag = { fromIndex: number; toIndex: number };

type DragOptions = {
	layout: GridLayout;
	scrollRef: AnimatedRef<Animated.ScrollView>;
	scrollOffset: SharedValue<number>;
	onMove: (fromIndex: number, toIndex: number) => void;
};

type DragControls = {
	/** Attach it to a view with the bounds of the scroll view. */
	gesture: PanGesture;
	drag: Drag | null;
	/** The top left of the dragged cell, in content coordinates. */
	dragPosition: DerivedValue<GridPoint>;
};

/** Tracks a cell that is dragged after a long press, and scrolls while the pointer is near the top or bottom edge. */
export function useSortableGridDrag({ layout, scrollRef, scrollOffset, onMove }: DragOptions): DragControls {
	const { haptics } = usePlatform();
	const [drag, setDrag] = useState<Drag | null>(null);
	const sharedDrag = useSharedValue<Drag | null>(null);
	const pointer = useSharedValue<GridPoint>({ x: 0, y: 0 });
	const pointerOffsetInCell = useSharedValue<GridPoint>({ x: 0, y: 0 });
	const dragPosition = useDerivedValue(() => ({
		x: pointer.get().x - pointerOffsetInCell.get().x,
		y: pointer.get().y - pointerOffsetInCell.get().y + scrollOffset.get(),
	}));
	const maxScrollOffset = Math.max(0, getContentHeight(layout) - layout.viewportSize.height);

	function showDrag(newDrag: Drag): void {
		haptics.playEffect("selection");
		setDrag(newDrag);
	}

	function finishDrag({ fromIndex, toIndex }: Drag, isCancelled: boolean): void {
		if (!isCancelled && fromIndex !== toIndex) onMove(fromIndex, toIndex);
		setDrag(null);
	}

	function updateDrag(fromIndex: number): void {
		"worklet";
		const cellIndex = getCellIndex(layout, { x: pointer.get().x, y: pointer.get().y + scrollOffset.get() });
		const toIndex = Math.min(cellIndex, layout.itemCount - 1);
		if (toIndex === sharedDrag.get()?.toIndex) return;
		sharedDrag.set({ fromIndex, toIndex });
		scheduleOnRN(showDrag, { fromIndex, toIndex });
	}

	const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
		"worklet";
		const activeDrag = sharedDrag.get();
		const distance = getAutoScrollVelocity(layout, pointer.get().y) * (timeSincePreviousFrame ?? 0);
		if (!activeDrag || distance === 0) return;
		scrollTo(scrollRef, 0, clampNumber(scrollOffset.get() + distance, 0, maxScrollOffset), false);
		updateDrag(activeDrag.fromIndex);
	}, false);
	const isDragging = drag !== null;
	useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

	const gesture = usePanGesture({
		activateAfterLongPress: LONG_PRESS_MS,
		onActivate: ({ x, y }) => {
			"worklet";
			const contentY = y + scrollOffset.get();
			const fromIndex = getCellIndex(layout, { x, y: contentY });
			if (fromIndex >= layout.itemCount) return;
			const cellPosition = getCellPosition(layout, fromIndex);
			pointer.set({ x, y });
			pointerOffsetInCell.set({ x: x - cellPosition.x, y: contentY - cellPosition.y });
			updateDrag(fromIndex);
		},
		onUpdate: ({ x, y }) => {
			"worklet";
			const activeDrag = sharedDrag.get();
			pointer.set({ x, y });
			if (activeDrag) updateDrag(activeDrag.fromIndex);
		},
		onFinalize: ({ canceled }) => {
			"worklet";
			const activeDrag = sharedDrag.get();
			sharedDrag.set(null);
			if (activeDrag) scheduleOnRN(finishDrag, activeDrag, canceled);
		},
	});

	return { gesture, drag, dragPosition };
}
