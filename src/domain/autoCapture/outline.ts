import type { Corners } from "@/domain/geometry";

// Distances are fractions of the frame's side.
const MAX_JITTER_DISTANCE = 0.008;
const MAX_FOLLOW_DISTANCE = 0.15;

/** The outline drawn over the preview. isHeld is true when the latest sample did not confirm it. */
export type Outline = { corners: Corners; isHeld: boolean };

export function getMaxCornerDistance(first: Corners, second: Corners): number {
	return Math.max(...first.map(({ x, y }, index) => Math.hypot(x - second[index].x, y - second[index].y)));
}

export function interpolateCorners(start: Corners, end: Corners, fraction: number): Corners {
	"worklet";
	return start.map(({ x, y }, index) => ({
		x: x + (end[index].x - x) * fraction,
		y: y + (end[index].y - y) * fraction,
	})) as Corners;
}

/** Ignores the detector's jitter, and a single sample in which the page is missing or far from the outline. */
export function stabilizeOutline(outline: Outline | null, detectedCorners: Corners | null): Outline | null {
	const detectedOutline = detectedCorners && { corners: detectedCorners, isHeld: false };
	if (!outline) return detectedOutline;
	const distance = detectedCorners ? getMaxCornerDistance(outline.corners, detectedCorners) : Number.POSITIVE_INFINITY;
	if (distance <= MAX_JITTER_DISTANCE) return { corners: outline.corners, isHeld: false };
	if (distance <= MAX_FOLLOW_DISTANCE || outline.isHeld) return detectedOutline;
	return { corners: outline.corners, isHeld: true };
}
