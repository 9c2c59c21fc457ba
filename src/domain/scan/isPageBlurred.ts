import type { GrayImage } from "./GrayImage";

/** The longer side of the image that isPageBlurred expects, unless the photo has fewer pixels. */
export const BLUR_SAMPLE_SIDE_PIXELS = 1000;

const EDGE_SPAN_PIXELS = 4;
/** A sharp edge makes at least this fraction of its change over EDGE_SPAN_PIXELS within one pixel. */
const MIN_EDGE_STEEPNESS = 0.35;
/** A page with less contrast, in gray levels, has no edges to judge. */
const MIN_EDGE_CONTRAST = 5;
/** Skips the page's own outline. */
const MARGIN_FRACTION = 0.06;
const SAMPLE_STEP_PIXELS = 3;

/** Returns the 4-norm mean of the differences between pixels that are offset apart. Strong edges dominate it. */
function measureContrast({ width, height, values }: GrayImage, offset: number): number {
	const margin = EDGE_SPAN_PIXELS + Math.round(Math.min(width, height) * MARGIN_FRACTION);
	let sum = 0;
	let count = 0;
	for (let y = margin; y < height - margin; y += SAMPLE_STEP_PIXELS) {
		for (let index = y * width + margin; index < (y + 1) * width - margin; index += SAMPLE_STEP_PIXELS) {
			sum += (values[index + offset] - values[index]) ** 4;
			count += 1;
		}
	}
	return (sum / Math.max(count, 1)) ** (1 / 4);
}

/** Returns whether the edges of page are soft along either axis; camera shake can blur only one. */
export function isPageBlurred(page: GrayImage): boolean {
	return [1, page.width].some((pixelOffset) => {
		const edgeContrast = measureContrast(page, pixelOffset * EDGE_SPAN_PIXELS);
		return edgeContrast >= MIN_EDGE_CONTRAST && measureContrast(page, pixelOffset) < edgeContrast * MIN_EDGE_STEEPNESS;
	});
}
