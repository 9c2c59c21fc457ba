"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import type { Paper } from "./findPaper";

/** This border counts as its own background, which whitens the strip of desk that an inexact crop leaves. */
const BORDER_PIXELS = 3;

type Scanline = { startIndex: number; step: number; length: number };

/**
 * Adds the preceding paper colour, weighted by inverse distance, to each pixel of scanline that is not paper.
 * sums holds red, green, blue and the total weight for each pixel.
 */
function propagateColors(pixels: Uint8Array, paperMask: Uint8Array, sums: Float32Array, scanline: Scanline): void {
	const { startIndex, step, length } = scanline;
	let paperIndex = -1;
	for (let count = 0, index = startIndex; count < length; count++, index += step) {
		if (paperMask[index]) {
			paperIndex = index;
		} else if (paperIndex >= 0) {
			const weight = step / (index - paperIndex);
			sums[index * 4] += pixels[paperIndex * 4] * weight;
			sums[index * 4 + 1] += pixels[paperIndex * 4 + 1] * weight;
			sums[index * 4 + 2] += pixels[paperIndex * 4 + 2] * weight;
			sums[index * 4 + 3] += weight;
		}
	}
}

/**
 * Returns the colour that blank paper would have at each pixel. textlessPage is a small page image from which thin
 * strokes have been removed. Under photos and colour fills, the colour is interpolated from the surrounding paper.
 */
export function estimateBackground(textlessPage: RgbaImage, { mask, color }: Paper): RgbaImage {
	const { width, height } = textlessPage;
	const pixels = new Uint8Array(textlessPage.pixels);
	const sums = new Float32Array(pixels.length);
	for (let y = 0; y < height; y++) {
		propagateColors(pixels, mask, sums, { startIndex: y * width, step: 1, length: width });
		propagateColors(pixels, mask, sums, { startIndex: (y + 1) * width - 1, step: -1, length: width });
	}
	for (let x = 0; x < width; x++) {
		propagateColors(pixels, mask, sums, { startIndex: x, step: width, length: height });
		propagateColors(pixels, mask, sums, { startIndex: (height - 1) * width + x, step: -width, length: height });
	}
	// Lit paper counts as one distant sample, for pixels whose row and column hold no paper.
	const litPaperWeight = 1 / Math.max(width, height);
	for (let y = BORDER_PIXELS; y < height - BORDER_PIXELS; y++) {
		for (let index = y * width + BORDER_PIXELS; index < (y + 1) * width - BORDER_PIXELS; index++) {
			if (mask[index]) continue;
			for (let channel = 0; channel < 3; channel++) {
				const sum = sums[index * 4 + channel] + color[channel] * litPaperWeight;
				pixels[index * 4 + channel] = sum / (sums[index * 4 + 3] + litPaperWeight);
			}
		}
	}
	return { width, height, pixels };
}
