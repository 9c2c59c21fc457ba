"worklet";

import type { Corners, Point } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { sliceCorners } from "@/domain/scan/homography";
import { clampNumber, createIndexes, getMean } from "@/lib/math";

/** The distance within which paper is expected on both sides of a stroke. */
const STROKE_REACH_PIXELS = 4;
/** A stroke has at most this fraction of the paper's brightness. */
const MAX_STROKE_BRIGHTNESS = 0.85;
/** Keeps the noise on a dark desk from counting as strokes. */
const NOISE_LEVELS = 10;
// Mean numbers of strokes per scanline.
const MIN_TEXT_STROKE_COUNT = 10;
const MAX_MARGIN_STROKE_COUNT = 2;
// Fractions of the page's extent across a side.
const BAND_WIDTH = 0.02;
const MAX_EXTENSION = 0.4;
const SCANLINES_PER_BAND = 4;

function countStrokes({ width, height, pixels }: RgbaImage, start: Point, end: Point): number {
	const length = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y));
	const greens = createIndexes(length).map((index) => {
		const x = clampNumber(Math.floor(start.x + ((end.x - start.x) * index) / length), 0, width - 1);
		const y = clampNumber(Math.floor(start.y + ((end.y - start.y) * index) / length), 0, height - 1);
		return pixels[(y * width + x) * 4 + 1];
	});
	let strokeCount = 0;
	for (let index = STROKE_REACH_PIXELS; index < length - STROKE_REACH_PIXELS; index++) {
		const paper = Math.min(greens[index - STROKE_REACH_PIXELS], greens[index + STROKE_REACH_PIXELS]);
		if (greens[index] >= paper * MAX_STROKE_BRIGHTNESS - NOISE_LEVELS) continue;
		strokeCount += 1;
		index += STROKE_REACH_PIXELS;
	}
	return strokeCount;
}

function moveFirstSide(corners: Corners, extension: number): Corners {
	return sliceCorners(corners, { x: 0, y: -extension, w: 1, h: 1 + extension });
}

/** Returns the mean stroke count in a band along the first side. The band starts at offset outside that side. */
function measureBand(image: RgbaImage, corners: Corners, offset: number): number {
	return getMean(
		createIndexes(SCANLINES_PER_BAND).map((index) => {
			const [start, end] = moveFirstSide(corners, offset + (BAND_WIDTH * (index + 0.5)) / SCANLINES_PER_BAND);
			return countStrokes(image, start, end);
		}),
	);
}

function extendFirstSide(image: RgbaImage, corners: Corners): Corners {
	const cutsText = [-BAND_WIDTH, 0].every((offset) => measureBand(image, corners, offset) >= MIN_TEXT_STROKE_COUNT);
	if (!cutsText) return corners;
	for (let offset = BAND_WIDTH; offset < MAX_EXTENSION; offset += BAND_WIDTH) {
		const isMargin = measureBand(image, corners, offset) <= MAX_MARGIN_STROKE_COUNT;
		if (isMargin) return moveFirstSide(corners, offset + BAND_WIDTH);
	}
	// Strokes that no margin follows are the texture of a desk.
	return corners;
}

/**
 * Moves each side that runs through text, as the edge of a shadow or of a picture can, out to the next blank margin.
 * corners are in pixels of image.
 */
export function extendSidesPastText(image: RgbaImage, corners: Corners): Corners {
	let extendedCorners = corners;
	for (let sideIndex = 0; sideIndex < 4; sideIndex++) {
		const [first, second, third, fourth] = extendFirstSide(image, extendedCorners);
		extendedCorners = [second, third, fourth, first];
	}
	return extendedCorners;
}
