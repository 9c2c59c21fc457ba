import { useTranslation } from "react-i18next";
import type { AccessibilityActionEvent, AccessibilityActionInfo } from "react-native";
import type { Point } from "@/domain/geometry";

const MOVE_DIRECTIONS = [
	{ name: "moveUp", x: 0, y: -1 },
	{ name: "moveDown", x: 0, y: 1 },
	{ name: "moveLeft", x: -1, y: 0 },
	{ name: "moveRight", x: 1, y: 0 },
] as const;

/** Returns the four screen reader actions that replace dragging a view. */
export function useDragActions(): AccessibilityActionInfo[] {
	const { t } = useTranslation();
	return MOVE_DIRECTIONS.map(({ name }) => ({ name, label: t(`review.${name}`) }));
}

/** Returns an offset of length distance, or null if event is not one of the actions from useDragActions. */
export function getDragActionOffset(event: AccessibilityActionEvent, distance: number): Point | null {
	const direction = MOVE_DIRECTIONS.find(({ name }) => name === event.nativeEvent.actionName);
	return direction ? { x: direction.x * distance, y: direction.y * distance } : null;
}
