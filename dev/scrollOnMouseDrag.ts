const MIN_DRAG_PIXELS = 8;
/** A drag that starts after this delay belongs to a long-press gesture, such as reordering. */
export const LONG_PRESS_MS = 250;

type Axis = "left" | "top";

/** react-native-gesture-handler sets this style on the views that it handles. */
export const GESTURE_VIEW_SELECTOR = '[style*="touch-action: none"]';

function canScroll(element: Element, axis: Axis): boolean {
	const { overflowX, overflowY } = getComputedStyle(element);
	return axis === "left"
		? /auto|scroll/.test(overflowX) && element.scrollWidth > element.clientWidth
		: /auto|scroll/.test(overflowY) && element.scrollHeight > element.clientHeight;
}

/** Returns the nearest ancestor that scrolls along axis, or null if a text field or a gesture view is nearer. */
function findScrollView(element: Element | null, axis: Axis): Element | null {
	if (!element || element.matches("input, textarea")) return null;
	if (canScroll(element, axis)) return element;
	return element.matches(GESTURE_VIEW_SELECTOR) ? null : findScrollView(element.parentElement, axis);
}

function startScrolling(scrollView: Element, axis: Axis, distance: number, signal: AbortSignal): void {
	scrollView.scrollBy({ [axis]: -distance });
	window.addEventListener(
		"pointermove",
		(event) => scrollView.scrollBy({ [axis]: axis === "left" ? -event.movementX : -event.movementY }),
		{ signal },
	);
}

/** A pointerdown listener that makes a mouse drag scroll a list, as a touch does. */
export function scrollOnMouseDrag(downEvent: PointerEvent): void {
	if (downEvent.pointerType !== "mouse" || downEvent.button !== 0) return;
	const target = downEvent.target as Element;
	// Dragging over `selectable` text selects it.
	if (getComputedStyle(target).userSelect === "text") return;
	const controller = new AbortController();
	const { signal } = controller;

	function detectDrag(moveEvent: PointerEvent): void {
		const distances = { left: moveEvent.clientX - downEvent.clientX, top: moveEvent.clientY - downEvent.clientY };
		const axis = Math.abs(distances.left) > Math.abs(distances.top) ? "left" : "top";
		if (Math.abs(distances[axis]) < MIN_DRAG_PIXELS) return;
		window.removeEventListener("pointermove", detectDrag);
		const isLongPress = moveEvent.timeStamp - downEvent.timeStamp >= LONG_PRESS_MS;
		const isInGestureView = target.closest(GESTURE_VIEW_SELECTOR) !== null;
		const scrollView = isLongPress && isInGestureView ? null : findScrollView(target, axis);
		if (scrollView) startScrolling(scrollView, axis, distances[axis], signal);
		// On the phone, a scroll or a pan cancels the press of the control under the pointer.
		if (scrollView || isInGestureView) {
			window.addEventListener("click", (event) => event.stopPropagation(), { capture: true, signal });
		}
	}

	window.addEventListener("pointermove", detectDrag, { signal });
	// The click event follows pointerup in the same task, so the listeners are removed in the next one.
	window.addEventListener("pointerup", () => setTimeout(() => controller.abort()), { signal });
}
