import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
	type DerivedValue,
	useAnimatedRef,
	useAnimatedScrollHandler,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { moveItem } from "@/lib/moveItem";
import { PRESS_TIMING, STANDARD_TIMING } from "@/theme/animations";
import { RoundButton } from "./RoundButton";
import {
	type GridLayout,
	type GridPoint,
	type GridSize,
	getCellPosition,
	getCellWidth,
	getContentHeight,
	getRowIndex,
	isCellNearViewport,
} from "./SortableGridLayout";
import { useLayoutSize } from "./useLayoutSize";
import { useSortableGridDrag } from "./useSortableGridDrag";

const DRAGGED_CELL_SCALE = 1.04;

/** The buttons are the alternative to dragging, so a cell must show both. */
export type SortableCell<Item> = { item: Item; index: number; earlierButton: ReactNode; laterButton: ReactNode };

type SortableGridProps<Item> = {
	items: readonly Item[];
	columnCount: number;
	getItemKey: (item: Item) => string;
	/** Names the item in the labels of its move buttons. */
	getItemLabel: (item: Item, index: number) => string;
	getCellHeight: (cellWidth: number) => number;
	/** The returned element must fill the cell. */
	renderCell: (cell: SortableCell<Item>) => ReactNode;
	onMove: (fromIndex: number, toIndex: number) => void;
};

type PositionedCellProps = {
	size: GridSize;
	position: GridPoint;
	/** Overrides position while the cell is dragged. */
	dragPosition: DerivedValue<GridPoint> | null;
	children: ReactNode;
};

function PositionedCell({ size, position: { x, y }, dragPosition, children }: PositionedCellProps): ReactNode {
	const positionStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: dragPosition ? dragPosition.get().x : withTiming(x, STANDARD_TIMING) },
			{ translateY: dragPosition ? dragPosition.get().y : withTiming(y, STANDARD_TIMING) },
			{ scale: withTiming(dragPosition ? DRAGGED_CELL_SCALE : 1, PRESS_TIMING) },
		],
	}));
	return (
		<Animated.View role="listitem" style={[styles.cell, size, dragPosition && styles.draggedCell, positionStyle]}>
			{children}
		</Animated.View>
	);
}

function MeasuredGrid<Item>(props: SortableGridProps<Item> & { viewportSize: GridSize }): ReactNode {
	const { items, columnCount, viewportSize, getItemKey, getItemLabel, getCellHeight, renderCell, onMove } = props;
	const { t } = useTranslation();
	const cellWidth = getCellWidth(viewportSize.width, columnCount);
	const cellSize = { width: cellWidth, height: getCellHeight(cellWidth) };
	const layout: GridLayout = { viewportSize, cellSize, columnCount, itemCount: items.length };

	const scrollRef = useAnimatedRef<Animated.ScrollView>();
	const scrollOffset = useSharedValue(0);
	const [firstVisibleRowIndex, setFirstVisibleRowIndex] = useState(0);
	const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
		const rowIndex = getRowIndex(layout, contentOffset.y);
		if (rowIndex !== getRowIndex(layout, scrollOffset.get())) scheduleOnRN(setFirstVisibleRowIndex, rowIndex);
		scrollOffset.set(contentOffset.y);
	});

	const { gesture, drag, dragPosition } = useSortableGridDrag({ layout, scrollRef, scrollOffset, onMove });
	const displayedItems = drag ? moveItem(items, drag.fromIndex, drag.toIndex) : items;

	function renderItem(item: Item, index: number): ReactNode {
		const isDragged = index === drag?.fromIndex;
		if (!isDragged && !isCellNearViewport(layout, index, firstVisibleRowIndex)) return null;
		const name = getItemLabel(item, index);
		const earlierButton = (
			<RoundButton
				variant="plain"
				icon={columnCount === 1 ? ChevronUp : ChevronLeft}
				label={t("sortableGrid.moveEarlier", { name })}
				isDisabled={index === 0}
				onPress={() => onMove(index, index - 1)}
			/>
		);
		const laterButton = (
			<RoundButton
				variant="plain"
				icon={columnCount === 1 ? ChevronDown : ChevronRight}
				label={t("sortableGrid.moveLater", { name })}
				isDisabled={index === items.length - 1}
				onPress={() => onMove(index, index + 1)}
			/>
		);
		return (
			<PositionedCell
				key={getItemKey(item)}
				size={cellSize}
				position={getCellPosition(layout, displayedItems.indexOf(item))}
				dragPosition={isDragged ? dragPosition : null}
			>
				{renderCell({ item, index, earlierButton, laterButton })}
			</PositionedCell>
		);
	}

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={styles.viewport}>
				<Animated.ScrollView ref={scrollRef} scrollEventThrottle={16} onScroll={handleScroll}>
					<View role="list" style={{ height: getContentHeight(layout) }}>
						{items.map(renderItem)}
					</View>
				</Animated.ScrollView>
			</View>
		</GestureDetector>
	);
}

/**
 * A scrolling grid of equally sized cells that are reordered by a long press and a drag. It fills its parent and mounts
 * only the cells near the viewport. It positions cells itself, because a list library would unmount the dragged cell.
 */
export function SortableGrid<Item>(props: SortableGridProps<Item>): ReactNode {
	const [viewportSize, handleLayout] = useLayoutSize();
	return (
		<View onLayout={handleLayout} style={styles.viewport}>
			{viewportSize && <MeasuredGrid {...props} viewportSize={viewportSize} />}
		</View>
	);
}

const styles = StyleSheet.create({
	viewport: { flex: 1 },
	cell: { position: "absolute", top: 0, left: 0 },
	draggedCell: { zIndex: 1 },
});
