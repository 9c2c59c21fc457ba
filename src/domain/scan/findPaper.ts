"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import { convertToGray, type GrayImage, getQuantile } from "./GrayImage";

/** Pixels above this brightness quantile define the colour of lit paper. */
const LIT_PAPER_QUANTILE = 0.7;
/** An enclosed area is artwork if it is darker than this fraction of its surroundings. */
const MIN_ENCLOSED_BRIGHTNESS = 0.9;
/** An area darker than this fraction of lit paper is ink. */
const MIN_SHADOW_BRIGHTNESS = 0.15;

/** maxTint is a chromaticity distance from lit paper; maxStep is the relative darkening from one pixel to the next. */
const NEUTRAL_SHADOW = { maxTint: 0.16, maxStep: 0.18 };
/** Coloured ambient light tints a shadow, which then counts as paper only if its edge is very soft. */
const TINTED_SHADOW = { maxTint: 0.45, maxStep: 0.05, maxTintStep: 0.02 };

export type Paper = {
	/** 1 for each pixel of blank paper, lit or in shadow. */
	mask: Uint8Array;
	/** Red, green and blue of lit paper. */
	color: number[];
};

function getMeanColor({ pixels }: RgbaImage, { values }: GrayImage, minBrightness: number): number[] {
	const sums = [0, 0, 0];
	let count = 0;
	for (let index = 0; index < values.length; index++) {
		if (values[index] < minBrightness) continue;
		for (let channel = 0; channel < 3; channel++) sums[channel] += pixels[index * 4 + channel];
		count += 1;
	}
	return sums.map((sum) => sum / count);
}

/** Returns each pixel's chromaticity distance from color. */
function measureTints({ pixels }: RgbaImage, color: number[]): Float32Array {
	const [red, green, blue] = color.map((value) => value / (color[0] + color[1] + color[2] + 1));
	const tints = new Float32Array(pixels.length / 4);
	for (let offset = 0; offset < pixels.length; offset += 4) {
		const sum = pixels[offset] + pixels[offset + 1] + pixels[offset + 2] + 1;
		tints[offset / 4] =
			Math.abs(pixels[offset] / sum - red) +
			Math.abs(pixels[offset + 1] / sum - green) +
			Math.abs(pixels[offset + 2] / sum - blue);
	}
	return tints;
}

/** Raises each dark area that does not reach the border to the level around it: grayscale reconstruction by erosion. */
function fillHoles({ width, height, values }: GrayImage): Uint8Array {
	const levels = values.slice();
	for (let y = 1; y < height - 1; y++) levels.fill(255, y * width + 1, (y + 1) * width - 1);
	const endIndex = values.length - width;
	for (const step of [1, -1, 1, -1]) {
		for (let index = step > 0 ? width : endIndex - 1; index >= width && index < endIndex; index += step) {
			if (levels[index] === values[index]) continue;
			const lowestLevel = Math.min(levels[index], levels[index - step], levels[index - step * width]);
			levels[index] = Math.max(values[index], lowestLevel);
		}
	}
	return levels;
}

/**
 * Separates paper from photos, seals and colour fills by growing a region from the lit paper. It grows into shadows,
 * which enter from the page's border, have soft edges and roughly keep the paper's hue.
 */
export function findPaper(textlessPage: RgbaImage): Paper {
	const gray = convertToGray(textlessPage);
	const { width, values } = gray;
	const litBrightness = getQuantile(values, LIT_PAPER_QUANTILE);
	const color = getMeanColor(textlessPage, gray, litBrightness);
	const tints = measureTints(textlessPage, color);
	const surroundings = fillHoles(gray);
	const mask = new Uint8Array(values.length);
	const pendingIndexes: number[] = [];

	function addPixel(index: number): void {
		mask[index] = 1;
		pendingIndexes.push(index);
	}
	function visitNeighbor(paperIndex: number, index: number): void {
		// mask[index] is undefined outside the image.
		if (mask[index] !== 0 || values[index] < litBrightness * MIN_SHADOW_BRIGHTNESS) return;
		if (values[index] < surroundings[index] * MIN_ENCLOSED_BRIGHTNESS) return;
		const step = 1 - values[index] / values[paperIndex];
		const hasSoftTint = tints[index] - tints[paperIndex] <= TINTED_SHADOW.maxTintStep;
		const limits = tints[index] > NEUTRAL_SHADOW.maxTint && hasSoftTint ? TINTED_SHADOW : NEUTRAL_SHADOW;
		if (tints[index] <= limits.maxTint && step <= limits.maxStep) addPixel(index);
	}

	for (let index = 0; index < values.length; index++) {
		if (values[index] >= litBrightness && tints[index] <= NEUTRAL_SHADOW.maxTint) addPixel(index);
	}
	for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
		if (index % width > 0) visitNeighbor(index, index - 1);
		if (index % width < width - 1) visitNeighbor(index, index + 1);
		visitNeighbor(index, index - width);
		visitNeighbor(index, index + width);
	}
	return { mask, color };
}
