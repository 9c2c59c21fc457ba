"worklet";

import type { GrayImage } from "./GrayImage";
import type { PageInk } from "./measureInk";

/** A stroke is black where it has this fraction of its full contrast. Below one half, thin tone marks stay whole. */
const STROKE_EDGE_FRACTION = 0.37;
/** Print on the back of a sheet shows through with up to this fraction of its contrast. */
const SHOW_THROUGH_FRACTION = 0.07;
const MIN_STROKE_CONTRAST = 0.015;
/** A fill is black if it has this fraction of the darkest ink's contrast. */
const DARK_FILL_FRACTION = 0.6;
/** Text on a dark fill absorbs this fraction of the fill's brightness, which the inside of a bold letter does not. */
const MIN_CONTRAST_ON_DARK_FILL = 0.35;
/** Sharpening and JPEG compression surround a stroke with ripples of up to this fraction of its contrast. */
const RINGING_FRACTION = 0.22;
const LETTER_CELLS = 3;

/** Applies selectValue over each 3 × 3 neighbourhood of cells that are spacing cells apart. */
function filterNeighbors(image: GrayImage, selectValue: (...values: number[]) => number, spacing: number): GrayImage {
	const filterAxis = (values: Uint8Array, step: number): Uint8Array =>
		values.map((value, index) => selectValue(values[index - step] ?? value, value, values[index + step] ?? value));
	return { ...image, values: filterAxis(filterAxis(image.values, spacing), spacing * image.width) };
}

/**
 * Returns the level below which each cell of ink is black. paper holds the brightness of blank paper.
 * As in Bernsen's method, a threshold lies between a stroke and its ground, so pencil and print both keep their shape.
 */
export function computeThresholds(ink: PageInk, paper: Uint8Array): Uint8Array {
	const adjacentStrokes = filterNeighbors(ink.darkest, Math.min, 1);
	const nearbyStrokes = filterNeighbors(adjacentStrokes, Math.min, LETTER_CELLS);
	const grounds = filterNeighbors(filterNeighbors(ink.brightest, Math.max, 1), Math.min, 1);
	const minStrokeContrast = MIN_STROKE_CONTRAST + SHOW_THROUGH_FRACTION * ink.contrast;
	return paper.map((paperLevel, cell) => {
		const ground = Math.min(grounds.values[cell], paperLevel + ink.noiseLevels / 2);
		const fillThreshold = Math.max(0, paperLevel - ink.noiseLevels) * (1 - DARK_FILL_FRACTION * ink.contrast);
		const nearbyDepth = ground - nearbyStrokes.values[cell];
		if (ground < fillThreshold) {
			const hasText = nearbyDepth > ink.noiseLevels + ground * MIN_CONTRAST_ON_DARK_FILL;
			return hasText ? ground - STROKE_EDGE_FRACTION * nearbyDepth : fillThreshold;
		}
		const depth = ground - adjacentStrokes.values[cell];
		const minDepth = ink.noiseLevels + Math.max(ground * minStrokeContrast, nearbyDepth * RINGING_FRACTION);
		if (depth <= minDepth) return Math.max(fillThreshold, ground - minDepth);
		return ground - Math.max(ink.noiseLevels, STROKE_EDGE_FRACTION * depth);
	});
}
