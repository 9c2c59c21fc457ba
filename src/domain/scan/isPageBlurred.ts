"worklet";

import { type GrayImage, getImageAxes, type ImageAxis } from "./GrayImage";

/** The longer side of the image that isPageBlurred expects, unless the photo has fewer pixels. */
export const BLUR_SAMPLE_SIDE_PIXELS = 1000;

const EDGE_SPAN_PIXELS = 4;
/** A sharp edge makes at least this fraction of its change over EDGE_SPAN_PIXELS within one pixel. */
const MIN_EDGE_STEEPNESS = 0.35;
/** A page with less contrast, in gray levels, has no edges to judge. */
const MIN_EDGE_CONTRAST = 5;
/** Skips the page's own outline. */
const MARGIN_FRACTION = 0.06;
const SCANLINE_SPACING_PIXELS = 7;

/** Returns the 4-norm mean of the differences over spanPixels along axis. Strong edges dominate it. */
function measureContrast(values: Uint8Array, axis: ImageAxis, crossAxis: ImageAxis, spanPixels: number): number {
	const margin = EDGE_SPAN_PIXELS + Math.round(Math.min(axis.length, crossAxis.length) * MARGIN_FRACTION);
	let sum = 0;
	let count = 0;
	for (let scanline = margin; scanline < crossAxis.length - margin; scanline += SCANLINE_SPACING_PIXELS) {
		for (let position = margin; position < axis.length - margin; position++) {
			const index = scanline * crossAxis.step + position * axis.step;
			sum += (values[index + spanPixels * axis.step] - values[index]) ** 4;
			count += 1;
		}
	}
	return (sum / Math.max(count, 1)) ** (1 / 4);
}

function isAxisBlurred(values: Uint8Array, axis: ImageAxis, crossAxis: ImageAxis): boolean {
	const edgeContrast = measureContrast(values, axis, crossAxis, EDGE_SPAN_PIXELS);
	if (edgeContrast < MIN_EDGE_CONTRAST) return false;
	return measureContrast(values, axis, crossAxis, 1) < edgeContrast * MIN_EDGE_STEEPNESS;
}

/** Returns whether the edges of page are soft along either axis; camera shake can blur only one. */
export function isPageBlurred(page: GrayImage): boolean {
	const { xAxis, yAxis } = getImageAxes(page);
	return isAxisBlurred(page.values, xAxis, yAxis) || isAxisBlurred(page.values, yAxis, xAxis);
}
