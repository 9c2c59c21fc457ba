import type { Corners } from "@/domain/geometry";
import { getMaxCornerDistance, type Outline, stabilizeOutline } from "./outline";

/** Fractions of the frame's side. */
const MIN_PAGE_EXTENT = 0.5;
const MAX_STEADY_DISTANCE = 0.03;
/** Shorter than the slowest camera's sample interval, so that two samples are enough there. */
const MIN_STEADY_DURATION_MS = 600;

type PageContent = { isSharp: boolean; matchesPreviousSample: boolean; matchesCapturedPage: boolean };

export type FrameSample = {
	timeMs: number;
	/** Normalized. Null when the frame has no page. */
	corners: Corners | null;
	/** Null when the frame has no page or auto-capture is off. */
	content: PageContent | null;
};

/**
 * "captured": the captured page has stayed in view. "duplicate": a page like it has come into view, which is either
 * the same page again or another whose differences are too small for the preview.
 */
export type CaptureHint = "searching" | "moveCloser" | "holdSteady" | "ready" | "captured" | "duplicate";

export type TrackerState = {
	outline: Outline | null;
	/** The first of the consecutive samples that show one usable page in one position. */
	steadyStart: { timeMs: number; corners: Corners } | null;
	/** Auto-capture takes a photo on "ready". */
	hint: CaptureHint;
};

export const INITIAL_TRACKER_STATE: TrackerState = { outline: null, steadyStart: null, hint: "searching" };

/** Returns the larger of the page's width and height, so that a narrow receipt can fill the frame. */
function getPageExtent(corners: Corners): number {
	const xs = corners.map(({ x }) => x);
	const ys = corners.map(({ y }) => y);
	return Math.max(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys));
}

/** Returns the state after one more preview sample. */
export function trackPage(state: TrackerState, { timeMs, corners, content }: FrameSample): TrackerState {
	const outline = stabilizeOutline(state.outline, corners);
	if (!corners) {
		const heldHint = state.hint === "ready" ? "holdSteady" : state.hint;
		return { outline, steadyStart: null, hint: outline ? heldHint : "searching" };
	}
	if (content?.matchesCapturedPage) {
		const isContinuouslyVisible = content.matchesPreviousSample && state.hint !== "duplicate";
		return { outline, steadyStart: null, hint: isContinuouslyVisible ? "captured" : "duplicate" };
	}
	if (getPageExtent(corners) < MIN_PAGE_EXTENT) return { outline, steadyStart: null, hint: "moveCloser" };
	if (content && !content.isSharp) return { outline, steadyStart: null, hint: "holdSteady" };

	// A book's outline stays in position while a page is turned, so the content must be unchanged too.
	const { steadyStart } = state;
	const isContentUnchanged = content?.matchesPreviousSample ?? true;
	if (!steadyStart || !isContentUnchanged || getMaxCornerDistance(steadyStart.corners, corners) > MAX_STEADY_DISTANCE) {
		return { outline, steadyStart: { timeMs, corners }, hint: "holdSteady" };
	}
	return { outline, steadyStart, hint: timeMs - steadyStart.timeMs >= MIN_STEADY_DURATION_MS ? "ready" : "holdSteady" };
}
