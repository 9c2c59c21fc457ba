import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";

const CELL_GAP = SPACING.md;
const HORIZONTAL_PADDING = SPACING.lg;
const VERTICAL_PADDING = SPACING.sm;
const OVERSCAN_ROW_COUNT = 2;
const AUTO_SCROLL_ZONE_HEIGHT = 80;
const MAX_AUTO_SCROLL_DP_PER_MS = 1.5;

export type GridPoint = { x: number; y: number };
export type GridSize = { width: number; height: number };
export type GridLayout = { viewportSize: GridSize; cellSize: GridSize; columnCount: number; itemCount: number };

export function getCellWidth(viewportWidth: number, columnCount: number): number {
	return (viewportWidth - 2 * HORIZONTAL_PADDING - (columnCount - 1) * CELL_GAP) / columnCount;
}

/** Returns the top left of the cell at index, in content coordinates. */
export function getCellPosition({ cellSize, columnCount }: GridLayout, index: number): GridPoint {
	"worklet";
	return {
		x: HORIZONTAL_PADDING + (index % columnCount) * (cellSize.width + CELL_GAP),
		y: VERTICAL_PADDING + Math.floor(index / columnCount) * (cellSize.height + CELL_GAP),
	};
}

export function getRowIndex({ cellSize }: GridLayout, contentY: number): number {
	"worklet";
	return Math.max(0, Math.floor((contentY - VERTICAL_PADDING) / (cellSize.height + CELL_GAP)));
}

/** point is in content coordinates. The result is itemCount or more for a point after the last cell. */
export function getCellIndex(layout: GridLayout, point: GridPoint): number {
	"worklet";
	const columnIndex = Math.floor((point.x - HORIZONTAL_PADDING) / (layout.cellSize.width + CELL_GAP));
	return getRowIndex(layout, point.y) * layout.columnCount + clampNumber(columnIndex, 0, layout.columnCount - 1);
}

export function getContentHeight(layout: GridLayout): number {
	const rowCount = Math.ceil(layout.itemCount / layout.columnCount);
	return VERTICAL_PADDING + rowCount * (layout.cellSize.height + CELL_GAP);
}

export function isCellNearViewport(layout: GridLayout, index: number, firstVisibleRowIndex: number): boolean {
	const rowOffset = Math.floor(index / layout.columnCount) - firstVisibleRowIndex;
	const visibleRowCount = getRowIndex(layout, layout.viewportSize.height) + 1;
	return rowOffset >= -OVERSCAN_ROW_COUNT && rowOffset <= visibleRowCount + OVERSCAN_ROW_COUNT;
}

/** Returns dp per millisecond: negative near the viewport's top edge, positive near its bottom edge, otherwise 0. */
export function getAutoScrollVelocity({ viewportSize }: GridLayout, pointerY: number): number {
	"worklet";
	const topDepth = clampNumber(1 - pointerY / AUTO_SCROLL_ZONE_HEIGHT, 0, 1);
	const bottomDepth = clampNumber(1 - (viewportSize.height - pointerY) / AUTO_SCROLL_ZONE_HEIGHT, 0, 1);
	return (bottomDepth - topDepth) * MAX_AUTO_SCROLL_DP_PER_MS;
}
