import type { RgbaImage } from "@/domain/RgbaImage";
import { findArtwork } from "./findArtwork";

/** Weighted sums of red, green and blue, and the sum of the weights, for each pixel. */
type ColorSums = Float32Array;

type Scanline = { startIndex: number; step: number; length: number };

/** Adds to each masked pixel of a scanline the last unmasked colour before it, weighted by inverse distance. */
function propagateColors(pixels: Uint8Array, mask: Uint8Array, sums: ColorSums, scanline: Scanline): void {
	const { startIndex, step, length } = scanline;
	let sourceIndex = -1;
	for (let count = 0, index = startIndex; count < length; count++, index += step) {
		if (!mask[index]) {
			sourceIndex = index;
		} else if (sourceIndex >= 0) {
			const weight = step / (index - sourceIndex);
			sums[index * 4] += pixels[sourceIndex * 4] * weight;
			sums[index * 4 + 1] += pixels[sourceIndex * 4 + 1] * weight;
			sums[index * 4 + 2] += pixels[sourceIndex * 4 + 2] * weight;
			sums[index * 4 + 3] += weight;
		}
	}
}

/**
 * Returns the colour that blank paper would have at each pixel. textlessPage is a small page image from which thin
 * strokes have been removed. Under photos and colour fills, the colour is interpolated from the surrounding paper.
 */
export function estimateBackground(textlessPage: RgbaImage): RgbaImage {
	const { width, height } = textlessPage;
	const pixels = new Uint8Array(textlessPage.pixels);
	const { mask, paperColor } = findArtwork(textlessPage);
	const sums = new Float32Array(pixels.length);
	for (let y = 0; y < height; y++) {
		propagateColors(pixels, mask, sums, { startIndex: y * width, step: 1, length: width });
		propagateColors(pixels, mask, sums, { startIndex: (y + 1) * width - 1, step: -1, length: width });
	}
	for (let x = 0; x < width; x++) {
		propagateColors(pixels, mask, sums, { startIndex: x, step: width, length: height });
		propagateColors(pixels, mask, sums, { startIndex: (height - 1) * width + x, step: -width, length: height });
	}
	// The overall paper colour counts as one distant sample, for pixels whose row and column hold no paper.
	const paperWeight = 1 / Math.max(width, height);
	for (let index = 0; index < mask.length; index++) {
		if (!mask[index]) continue;
		for (let channel = 0; channel < 3; channel++) {
			const sum = sums[index * 4 + channel] + paperColor[channel] * paperWeight;
			pixels[index * 4 + channel] = sum / (sums[index * 4 + 3] + paperWeight);
		}
	}
	return { width, height, pixels };
}
