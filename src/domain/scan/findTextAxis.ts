"worklet";

import { type GrayImage, getImageAxes, getQuantile, type ImageAxis } from "./GrayImage";

export type TextAxis = "horizontal" | "vertical" | "unknown";

/** Skips the page's own outline. */
const MARGIN_PIXELS = 8;
/** The distance at which paper is expected beside a stroke. */
const STROKE_PIXELS = 3;
/** A pixel is ink if its contrast exceeds this fraction of the page's strong contrasts, and MIN_INK_CONTRAST. */
const INK_CONTRAST_FRACTION = 0.3;
const STRONG_CONTRAST_QUANTILE = 0.99;
const MIN_INK_CONTRAST = 8;
/** Wider than a letter is high, and narrow enough that curved or skewed lines are straight within it. */
const STRIP_PIXELS = 32;
/** The ink fractions of a strip's cross-section at which a text line starts and ends. */
const LINE_START_FRACTION = 0.45;
const LINE_END_FRACTION = 0.1;
/** The count of lines along one axis must exceed the other's by this factor. */
const MIN_DOMINANCE = 1.5;
const MIN_LINE_COUNT = 4;

/** Returns how much darker each pixel is than the brightest of its four neighbours at STROKE_PIXELS. */
function measureContrasts({ width, height, values }: GrayImage): Uint8Array {
	const contrasts = new Uint8Array(values.length);
	const rowOffset = STROKE_PIXELS * width;
	for (let y = MARGIN_PIXELS; y < height - MARGIN_PIXELS; y++) {
		for (let index = y * width + MARGIN_PIXELS; index < (y + 1) * width - MARGIN_PIXELS; index++) {
			const rowMaximum = Math.max(values[index - STROKE_PIXELS], values[index], values[index + STROKE_PIXELS]);
			contrasts[index] = Math.max(rowMaximum, values[index - rowOffset], values[index + rowOffset]) - values[index];
		}
	}
	return contrasts;
}

/** Cuts the page into strips across lineAxis and counts the bands of ink that cross each strip. */
function countLines(inkMask: Uint8Array, lineAxis: ImageAxis, crossAxis: ImageAxis): number {
	let lineCount = 0;
	for (let stripStart = 0; stripStart + STRIP_PIXELS <= lineAxis.length; stripStart += STRIP_PIXELS) {
		let isInLine = false;
		for (let position = 0; position < crossAxis.length; position++) {
			const startIndex = stripStart * lineAxis.step + position * crossAxis.step;
			let inkCount = 0;
			for (let offset = 0; offset < STRIP_PIXELS; offset++) inkCount += inkMask[startIndex + offset * lineAxis.step];
			const wasInLine: boolean = isInLine;
			isInLine = inkCount > STRIP_PIXELS * (wasInLine ? LINE_END_FRACTION : LINE_START_FRACTION);
			if (isInLine && !wasInLine) lineCount += 1;
		}
	}
	return lineCount;
}

/** Returns the direction of the text lines in a page image of about 360 pixels. */
export function findTextAxis(page: GrayImage): TextAxis {
	const contrasts = measureContrasts(page);
	const strongContrast = getQuantile(contrasts, STRONG_CONTRAST_QUANTILE);
	const minContrast = Math.max(MIN_INK_CONTRAST, strongContrast * INK_CONTRAST_FRACTION);
	const inkMask = contrasts.map((contrast) => (contrast > minContrast ? 1 : 0));
	const { xAxis, yAxis } = getImageAxes(page);
	const horizontalCount = countLines(inkMask, xAxis, yAxis);
	const verticalCount = countLines(inkMask, yAxis, xAxis);
	if (horizontalCount >= Math.max(MIN_LINE_COUNT, verticalCount * MIN_DOMINANCE)) return "horizontal";
	if (verticalCount >= Math.max(MIN_LINE_COUNT, horizontalCount * MIN_DOMINANCE)) return "vertical";
	return "unknown";
}
