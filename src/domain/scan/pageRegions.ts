import type { Capture, CaptureMode } from "@/domain/document";
import type { Corners, Size } from "@/domain/geometry";
import { estimateAspectRatio } from "./estimateAspectRatio";
import { sliceCorners } from "./homography";
import { getPaperSize } from "./paperSizes";

/** The part of a photo that becomes one page. */
export type PageRegion = {
	/** Normalized photo coordinates, clockwise from the corner that becomes the page's top left. */
	corners: Corners;
	/** In PDF points. */
	size: Size;
};

/** A4 at 200 dpi. */
const MAX_PAGE_PIXEL_COUNT = 1654 * 2339;
/** The largest image that every supported GPU can display. */
const MAX_PAGE_SIDE_PIXELS = 4096;
/** Thresholding discards antialiasing, so a small photo needs more pixels to keep its tone marks. */
const BILEVEL_UPSCALE_FACTOR = 2;

function getRotatedCorners({ corners, rotation }: Capture): Corners {
	return corners.map((_, index) => corners[(index + 4 - rotation / 90) % 4]) as Corners;
}

/** Returns the left and right page of a book spread, or else the one page of capture. */
export function getPageRegions(capture: Capture, mode: CaptureMode): PageRegion[] {
	const corners = getRotatedCorners(capture);
	const aspectRatio = estimateAspectRatio(corners, capture.photoSize);
	const createRegion = (startFraction: number, endFraction: number): PageRegion => ({
		corners: sliceCorners(corners, { x: startFraction, y: 0, w: endFraction - startFraction, h: 1 }),
		size: getPaperSize(aspectRatio * (endFraction - startFraction), capture.paperFormat, mode),
	});
	if (mode !== "book" || capture.gutterPosition === null) return [createRegion(0, 1)];
	return [createRegion(0, capture.gutterPosition), createRegion(capture.gutterPosition, 1)];
}

/** Returns the whole crop of capture; a spread is not split. */
export function getCropRegion(capture: Capture, mode: CaptureMode): PageRegion {
	return getPageRegions({ ...capture, gutterPosition: null }, mode)[0];
}

/** Returns whole pixels with the aspect ratio of size and a longer side of sidePixels. */
export function scaleToPixels(size: Size, sidePixels: number): Size {
	"worklet";
	const scale = sidePixels / Math.max(size.width, size.height);
	return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

/** Returns the most photo pixels that any edge of corners has per unit of size. */
export function getPhotoResolution(corners: Corners, photoSize: Size, size: Size): number {
	"worklet";
	const [top, right, bottom, left] = corners.map((start, index) => {
		const end = corners[(index + 1) % 4];
		return Math.hypot((end.x - start.x) * photoSize.width, (end.y - start.y) * photoSize.height);
	});
	return Math.max(Math.max(top, bottom) / size.width, Math.max(left, right) / size.height);
}

/** Returns the size of the stored page image: the photo's own resolution, up to the limits above. */
export function getPagePixelSize({ corners, size }: PageRegion, { photoSize, filter }: Capture): Size {
	const pixelsPerPoint = Math.min(
		getPhotoResolution(corners, photoSize, size) * (filter === "bw" ? BILEVEL_UPSCALE_FACTOR : 1),
		Math.sqrt(MAX_PAGE_PIXEL_COUNT / (size.width * size.height)),
	);
	return scaleToPixels(size, Math.min(MAX_PAGE_SIDE_PIXELS, Math.max(size.width, size.height) * pixelsPerPoint));
}
