"worklet";

import type { GrayImage } from "./GrayImage";
import type { PageInk } from "./measureInk";

/** A stroke is black where it has this fraction of its full contrast. Below one half, thin tone marks stay whole. */
const STROKE_EDGE_FRACTION = 0.45;
/** Print on the back of a sheet shows through with up to this fraction of its contrast. */
const SHOW_THROUGH_FRACTION = 0.07;
const MIN_STROKE_CONTRAST = 0.015;
/** A fill is black if it has this fraction of the darkest ink's contrast. */
const DARK_FILL_FRACTION = 0.6;
/** Texture in a dark photo has up to this fraction of the darkest ink's contrast. */
const TEXTURE_FRACTION = 0.3;

/** Applies selectValue over each 3 × 3 neighbourhood: Math.max dilates image and Math.min erodes it. */
function filterNeighbors(image: GrayImage, selectValue: (...values: number[]) => number): GrayImage {
	const filterAxis = (values: Uint8Array, step: number): Uint8Array =>
		values.map((value, index) => selectValue(values[index - step] ?? value, value, values[index + step] ?? value));
	return { ...image, values: filterAxis(filterAxis(image.values, 1), image.width) };
}

/**
 * Returns the level below which each cell of ink is black. paper holds the brightness of blank paper.
 * As in Bernsen's method, a threshold lies between a stroke and its ground, so pencil and print both keep their shape.
 */
export function computeThresholds(ink: PageInk, paper: Uint8Array): Uint8Array {
	const strokes = filterNeighbors(ink.darkest, Math.min).values;
	const grounds = filterNeighbors(filterNeighbors(ink.brightest, Math.max), Math.min).values;
	return grounds.map((ground, cell) => {
		const fillThreshold = (paper[cell] - ink.noiseLevels) * (1 - DARK_FILL_FRACTION * ink.contrast);
		const depth = ground - strokes[cell];
		const strokeThreshold = ground - Math.max(ink.noiseLevels, STROKE_EDGE_FRACTION * depth);
		const ignoredFraction = ground < fillThreshold ? TEXTURE_FRACTION : SHOW_THROUGH_FRACTION;
		const minDepth = ink.noiseLevels + ground * (MIN_STROKE_CONTRAST + ignoredFraction * ink.contrast);
		return depth > minDepth ? strokeThreshold : Math.max(0, fillThreshold, ground - minDepth);
	});
}
