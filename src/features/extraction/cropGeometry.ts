import type { Rect, Size } from "@/domain/geometry";

const MARGIN_DP = 12;

/**
 * Returns the position of a whole page behind a window, such that region is at most regionHeight tall and vertically
 * centred. It is as far right as the page allows, which shows the label before it. The result is in the window's units.
 */
export function positionPage(region: Rect, regionHeight: number, pageSize: Size, windowSize: Size): Rect {
	const scale = Math.min(regionHeight / region.h, (windowSize.width - 2 * MARGIN_DP) / region.w);
	return {
		x: Math.min(0, windowSize.width - MARGIN_DP - (region.x + region.w) * scale),
		y: windowSize.height / 2 - (region.y + region.h / 2) * scale,
		w: pageSize.width * scale,
		h: pageSize.height * scale,
	};
}
