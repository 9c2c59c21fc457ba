import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
	interpolate,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { Page } from "@/domain/document";
import type { Size } from "@/domain/geometry";
import { clampNumber } from "@/lib/math";
import { STANDARD_TIMING } from "@/theme/animations";

const SWIPE_THRESHOLD_DP = 10;
const MAX_OVERSCROLL_PAGES = 0.12;
/** A released swipe snaps to the page that it would reach in this time. */
const MOMENTUM_SECONDS = 0.3;
const ADJACENT_SCALE = 0.92;
const ADJACENT_OPACITY = 0.55;

export type PageSelection = {
	pages: readonly Page[];
	pageIndex: number;
	onPageIndexChange: (pageIndex: number) => void;
};

type PagerSlotProps = { index: number; position: SharedValue<number>; width: number; children: ReactNode };

function PagerSlot({ index, position, width, children }: PagerSlotProps): ReactNode {
	const animatedStyle = useAnimatedStyle(() => {
		const offset = index - position.get();
		const distance = Math.min(Math.abs(offset), 1);
		return {
			opacity: interpolate(distance, [0, 1], [1, ADJACENT_OPACITY]),
			transform: [{ translateX: offset * width }, { scale: interpolate(distance, [0, 1], [1, ADJACENT_SCALE]) }],
		};
	});
	return <Animated.View style={[styles.slot, { width }, animatedStyle]}>{children}</Animated.View>;
}

type PagePagerProps = PageSelection & {
	/** The width on each side, in dp, that shows the adjacent pages. */
	sideInset?: number;
	isSwipeEnabled?: boolean;
	renderPage: (page: Page, slotSize: Size) => ReactNode;
};

/** Snaps from page to page. It mounts only the current page and its neighbours, so three images are decoded at most. */
export function PagePager({
	pages,
	pageIndex,
	onPageIndexChange,
	sideInset = 0,
	isSwipeEnabled = true,
	renderPage,
}: PagePagerProps): ReactNode {
	const [size, handleLayout] = useLayoutSize();
	const slotWidth = size ? size.width - 2 * sideInset : 0;
	const minIndex = Math.max(pageIndex - 1, 0);
	const maxIndex = Math.min(pageIndex + 1, pages.length - 1);
	/** The fractional index of the page at the centre. */
	const position = useSharedValue(pageIndex);

	useEffect(() => {
		const isAdjacent = Math.abs(position.get() - pageIndex) < 2;
		position.set(isAdjacent ? withTiming(pageIndex, STANDARD_TIMING) : pageIndex);
	}, [pageIndex, position]);

	const swipeGesture = usePanGesture({
		enabled: isSwipeEnabled,
		maxPointers: 1,
		activeOffsetX: [-SWIPE_THRESHOLD_DP, SWIPE_THRESHOLD_DP],
		onUpdate: ({ changeX }) => {
			"worklet";
			const draggedPosition = position.get() - changeX / slotWidth;
			position.set(clampNumber(draggedPosition, minIndex - MAX_OVERSCROLL_PAGES, maxIndex + MAX_OVERSCROLL_PAGES));
		},
		onDeactivate: ({ velocityX, canceled }) => {
			"worklet";
			const projectedPosition = position.get() - (velocityX * MOMENTUM_SECONDS) / slotWidth;
			const targetIndex = canceled ? pageIndex : clampNumber(Math.round(projectedPosition), minIndex, maxIndex);
			position.set(withTiming(targetIndex, STANDARD_TIMING));
			scheduleOnRN(onPageIndexChange, targetIndex);
		},
	});

	return (
		<GestureDetector gesture={swipeGesture}>
			<View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
				{size &&
					pages.slice(minIndex, maxIndex + 1).map((page) => (
						<PagerSlot key={page.index} index={page.index} position={position} width={slotWidth}>
							{renderPage(page, { width: slotWidth, height: size.height })}
						</PagerSlot>
					))}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	viewport: { flex: 1, alignItems: "center", overflow: "hidden" },
	slot: { position: "absolute", top: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
});
