"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";

/** Below this cubic mean of the deviations, in gray levels, the page is blank or has dark text. */
const MIN_POSITIVE_SKEW = 4;
const GREEN_OFFSET = 1;

/** Returns whether page has light text on a dark ground. Text is the minority, so it skews deviations from localMean. */
export function hasLightText(page: RgbaImage, localMean: RgbaImage): boolean {
	let cubeSum = 0;
	for (let offset = GREEN_OFFSET; offset < page.pixels.length; offset += 4) {
		const deviation = page.pixels[offset] - localMean.pixels[offset];
		cubeSum += deviation * deviation * deviation;
	}
	return Math.cbrt(cubeSum / (page.width * page.height)) > MIN_POSITIVE_SKEW;
}
