import type { RgbaImage } from "@/domain/RgbaImage";

/** The brightest fraction of a page that is taken to be paper. */
const PAPER_AREA_FRACTION = 0.3;
/** An enclosed area is artwork if it is darker than this fraction of its surroundings. */
const MAX_ENCLOSED_BRIGHTNESS = 0.9;
/** An area darker than this fraction of the paper is ink, not shadow. */
const MIN_SHADOW_BRIGHTNESS = 0.2;
/** The largest chromaticity distance from the paper that coloured light in a shadow explains. */
const MAX_SHADOW_TINT = 0.16;

type Artwork = {
	/** 1 for each pixel that is not paper. */
	mask: Uint8Array;
	paperColor: number[];
};

function getBrightness({ pixels }: RgbaImage): Uint8Array {
	const brightness = new Uint8Array(pixels.length / 4);
	for (let index = 0; index < brightness.length; index++) {
		brightness[index] = (pixels[index * 4] + pixels[index * 4 + 1] + pixels[index * 4 + 2]) / 3;
	}
	return brightness;
}

function getPaperColor({ pixels }: RgbaImage, brightness: Uint8Array): number[] {
	const minBrightness = brightness.slice().sort()[Math.floor(brightness.length * (1 - PAPER_AREA_FRACTION))];
	const sums = [0, 0, 0];
	let count = 0;
	for (let index = 0; index < brightness.length; index++) {
		if (brightness[index] < minBrightness) continue;
		for (let channel = 0; channel < 3; channel++) sums[channel] += pixels[index * 4 + channel];
		count += 1;
	}
	return sums.map((sum) => sum / count);
}

/** Raises each dark area that does not reach the border to the level around it: grayscale reconstruction by erosion. */
function fillHoles(values: Uint8Array, width: number, height: number): Uint8Array {
	const levels = values.slice();
	for (let y = 1; y < height - 1; y++) levels.fill(255, y * width + 1, (y + 1) * width - 1);
	for (const step of [1, -1, 1, -1]) {
		const startIndex = step > 0 ? width : values.length - width - 1;
		for (let index = startIndex; index >= width && index < values.length - width; index += step) {
			const lowestLevel = Math.min(levels[index], levels[index - step], levels[index - step * width]);
			levels[index] = Math.max(values[index], lowestLevel);
		}
	}
	return levels;
}

/**
 * Separates photos, seals and colour fills from shadows. A shadow enters from the page's border and roughly keeps the
 * paper's hue. Artwork is enclosed by paper, has another hue, or is darker than any shadow.
 */
export function findArtwork(textlessPage: RgbaImage): Artwork {
	const { width, height, pixels } = textlessPage;
	const brightness = getBrightness(textlessPage);
	const surroundings = fillHoles(brightness, width, height);
	const paperColor = getPaperColor(textlessPage, brightness);
	const paperBrightness = (paperColor[0] + paperColor[1] + paperColor[2]) / 3;
	const mask = new Uint8Array(brightness.length);
	for (let index = 0; index < mask.length; index++) {
		let tint = 0;
		for (let channel = 0; channel < 3; channel++) {
			tint += Math.abs(pixels[index * 4 + channel] / brightness[index] - paperColor[channel] / paperBrightness) / 3;
		}
		const isEnclosed = brightness[index] < surroundings[index] * MAX_ENCLOSED_BRIGHTNESS;
		const isInk = brightness[index] < paperBrightness * MIN_SHADOW_BRIGHTNESS;
		if (isEnclosed || isInk || tint > MAX_SHADOW_TINT) mask[index] = 1;
	}
	return { mask, paperColor };
}
