"worklet";

import { createIndexes, sumNumbers } from "@/lib/math";
import { type GrayImage, getQuantile } from "./GrayImage";

/** The gutter is at most this fraction of the width from the centre. */
const MAX_CENTER_OFFSET = 0.17;
/** The distance at which the paper has left the gutter's shadow, as a fraction of the width. */
const SHADOW_REACH = 0.06;
/** The blank margin expected on each side of the gutter, as a fraction of the width. */
const MARGIN_REACH = 0.015;
const PAPER_QUANTILE = 0.8;
/** The score that a column loses per unit of offset from the centre. It decides only between similar columns. */
const OFFSET_PENALTY = 0.1;

/** roughness is the mean difference between vertical neighbours: high in text, low in a margin or a shadow. */
type Column = { paperBrightness: number; roughness: number };

function measureColumn({ width, height, values }: GrayImage, x: number): Column {
	const column = new Uint8Array(height);
	let differenceSum = 0;
	for (let y = 0; y < height; y++) {
		column[y] = values[y * width + x];
		if (y > 0) differenceSum += Math.abs(column[y] - column[y - 1]);
	}
	return { paperBrightness: getQuantile(column, PAPER_QUANTILE), roughness: differenceSum / height };
}

/**
 * Returns the gutter of an upright book spread as a fraction of its width: a column near the centre that is darker
 * than the paper on both sides and has no text around it. Returns null for a portrait image, which is a single page.
 */
export function findGutter(spread: GrayImage): number | null {
	const { width, height } = spread;
	if (width <= height) return null;
	const columns = createIndexes(width).map((x) => measureColumn(spread, x));
	const getBrightest = (start: number, end: number): number =>
		Math.max(1, ...columns.slice(start, end + 1).map((column) => column.paperBrightness));
	const shadowPixels = Math.ceil(width * SHADOW_REACH);
	const marginPixels = Math.ceil(width * MARGIN_REACH);
	let best = { position: 0.5, score: Number.NEGATIVE_INFINITY };
	for (const [x, { paperBrightness }] of columns.entries()) {
		const position = (x + 0.5) / width;
		const centerOffset = Math.abs(position - 0.5);
		if (centerOffset > MAX_CENTER_OFFSET) continue;
		const litBrightness = Math.min(getBrightest(x - shadowPixels, x), getBrightest(x, x + shadowPixels));
		const margin = columns.slice(x - marginPixels, x + marginPixels + 1);
		const roughness = sumNumbers(margin.map((column) => column.roughness)) / margin.length;
		const score = (litBrightness - paperBrightness - roughness) / litBrightness - centerOffset * OFFSET_PENALTY;
		if (score > best.score) best = { position, score };
	}
	return best.position;
}
