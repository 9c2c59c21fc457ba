"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";

/** A pixel's colour. The chroma components are divided by luma, so that a shadow barely changes them. */
type ColorSample = { pixelIndex: number; luma: number; redGreen: number; blueYellow: number; binIndex: number };

const BINS_PER_CHANNEL = 8;
export const COLOR_BIN_COUNT = BINS_PER_CHANNEL ** 3;
const LUMA_BIN_LEVELS = 256 / BINS_PER_CHANNEL;
const CHROMA_BIN_LEVELS = 12;
/** Added to luma before the division, to limit the amplification of noise in dark pixels. */
const LUMA_OFFSET_LEVELS = 32;
const CHROMA_DISTANCE_WEIGHT = 2;

/** Returns the integer part of position, limited to a valid index. On Hermes, Math.min and Math.max cost far more. */
function clampIndex(position: number, length: number): number {
	if (position < 0) return 0;
	return position < length ? position | 0 : length - 1;
}

/** Returns the colour of the pixel nearest to (x, y). */
export function sampleColor({ width, height, pixels }: RgbaImage, x: number, y: number): ColorSample {
	const pixelIndex = clampIndex(y + 0.5, height) * width + clampIndex(x + 0.5, width);
	const red = pixels[4 * pixelIndex];
	const green = pixels[4 * pixelIndex + 1];
	const blue = pixels[4 * pixelIndex + 2];
	const luma = (red + 2 * green + blue) / 4;
	const chromaScale = (128 + LUMA_OFFSET_LEVELS) / (luma + LUMA_OFFSET_LEVELS);
	const redGreen = (red - green) * chromaScale;
	const blueYellow = (blue - (red + green) / 2) * chromaScale;
	const neutralBin = (BINS_PER_CHANNEL + 1) / 2;
	const lumaBin = (luma / LUMA_BIN_LEVELS) | 0;
	const redBin = clampIndex(neutralBin + redGreen / CHROMA_BIN_LEVELS, BINS_PER_CHANNEL);
	const blueBin = clampIndex(neutralBin + blueYellow / CHROMA_BIN_LEVELS, BINS_PER_CHANNEL);
	const binIndex = (lumaBin * BINS_PER_CHANNEL + redBin) * BINS_PER_CHANNEL + blueBin;
	return { pixelIndex, luma, redGreen, blueYellow, binIndex };
}

export function getColorDistance(first: ColorSample, second: ColorSample): number {
	const lumaDifference = first.luma - second.luma;
	const redDifference = CHROMA_DISTANCE_WEIGHT * (first.redGreen - second.redGreen);
	const blueDifference = CHROMA_DISTANCE_WEIGHT * (first.blueYellow - second.blueYellow);
	return Math.sqrt(lumaDifference * lumaDifference + redDifference * redDifference + blueDifference * blueDifference);
}
