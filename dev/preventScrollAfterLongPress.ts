import { GESTURE_VIEW_SELECTOR, LONG_PRESS_MS } from "./scrollOnMouseDrag";

/** A touchstart listener. The browser would otherwise scroll during a long-press drag, which cancels the gesture. */
export function preventScrollAfterLongPress(startEvent: TouchEvent): void {
	if (!(startEvent.target as Element).closest(GESTURE_VIEW_SELECTOR)) return;
	const controller = new AbortController();
	const { signal } = controller;
	function handleMove(moveEvent: TouchEvent): void {
		if (moveEvent.timeStamp - startEvent.timeStamp < LONG_PRESS_MS) controller.abort();
		else if (moveEvent.cancelable) moveEvent.preventDefault();
	}
	window.addEventListener("touchmove", handleMove, { passive: false, signal });
	window.addEventListener("touchend", () => controller.abort(), { signal });
	window.addEventListener("touchcancel", () => controller.abort(), { signal });
}
