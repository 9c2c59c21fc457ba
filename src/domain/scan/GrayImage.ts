"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";

/** Row-major brightness with one byte per pixel. */
export type GrayImage = { width: number; height: number; values: Uint8Array };

/** step is the index difference between neighbouring pixels on the axis. */
export type ImageAxis = { length: number; step: number };

/** The weights of red, green and blue in ITU-R BT.601. */
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

export function getImageAxes({ width, height }: GrayImage): { xAxis: ImageAxis; yAxis: ImageAxis } {
	return { xAxis: { length: width, step: 1 }, yAxis: { length: height, step: width } };
}

export function convertToGray({ width, height, pixels }: RgbaImage): GrayImage {
	const [red, green, blue] = LUMA_WEIGHTS;
	const values = new Uint8Array(width * height);
	for (let index = 0, offset = 0; index < values.length; index++, offset += 4) {
		values[index] = pixels[offset] * red + pixels[offset + 1] * green + pixels[offset + 2] * blue + 0.5;
	}
	return { width, height, values };
}

/** Returns the lowest byte that at least fraction of values do not exceed. */
export function getQuantile(values: Uint8Array, fraction: number): number {
	const histogram = new Uint32Array(256);
	for (let index = 0; index < values.length; index++) histogram[values[index]] += 1;
	let level = 0;
	for (let count = histogram[0]; count < values.length * fraction; count += histogram[level]) level += 1;
	return level;
}
