import type { Rect, Size } from "@/domain/geometry";

const MARGIN_DP = 12;
const CLEAR_PADDING_DP = 4;

type CropLayout = {
	/** The whole page, relative to the window. */
	pageRect: Rect;
	/** The height of the neighbouring lines that show above the region, and also below it. */
	contextHeight: number;
};

/**
 * Positions a page behind a window so that region is at most maxRegionHeight tall and vertically centred.
 * The region is as far right as the page allows, which shows the label before it.
 */
export function layOutCrop(region: Rect, maxRegionHeight: number, pageSize: Size, windowSize: Size): CropLayout {
	const scale = Math.min(maxRegionHeight / region.h, (windowSize.width - 2 * MARGIN_DP) / region.w);
	return {
		pageRect: {
			x: Math.min(0, windowSize.width - MARGIN_DP - (region.x + region.w) * scale),
			y: windowSize.height / 2 - (region.y + region.h / 2) * scale,
			w: pageSize.width * scale,
			h: pageSize.height * scale,
		},
		contextHeight: Math.max(0, (windowSize.height - region.h * scale) / 2 - CLEAR_PADDING_DP),
	};
}
