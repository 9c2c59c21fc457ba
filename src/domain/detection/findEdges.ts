"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";

/** Row-major planes with one value for each pixel. */
export type EdgeMap = {
	width: number;
	height: number;
	/** The gradient magnitude, in 8-bit levels per two pixels. */
	strengths: Float32Array;
	/** 1 where the strength is a local maximum along the gradient, otherwise 0. */
	edgeMask: Uint8Array;
	/** The cosine and sine of twice the gradient's angle. Doubling makes opposite gradients equal. */
	doubleCosines: Float32Array;
	doubleSines: Float32Array;
};

const MIN_EDGE_STRENGTH_LEVELS = 3;
/** Chroma is amplified because it has less noise than luma and shadows barely change it. */
const CHROMA_GAIN = 2.5;
const NEIGHBORHOOD_PIXEL_COUNT = 9;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;
const COSINE_45_DEGREES = Math.SQRT1_2;

/**
 * Returns luma in quarter levels, red minus green in levels and blue minus yellow in half levels, each summed over the
 * 3 x 3 neighbourhood of a pixel. Pixels outside the image repeat the border.
 */
function smoothOpponentChannels({ width, height, pixels }: RgbaImage): Int16Array[] {
	// Typed array reads dominate on Hermes, so each pixel is read once, as a little-endian word. Red and blue are then
	// summed together, in the low and the high 16 bits of one number.
	const words = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
	const luma = new Int16Array(words.length);
	const redGreen = new Int16Array(words.length);
	const blueYellow = new Int16Array(words.length);
	for (let y = 0; y < height; y++) {
		const rowStart = y * width;
		const rowLast = rowStart + width - 1;
		const upStride = y === 0 ? 0 : width;
		const downStride = y === height - 1 ? 0 : width;
		let [leftRedBlue, middleRedBlue, leftGreen, middleGreen] = [0, 0, 0, 0];
		// The first two iterations only fill the left and middle columns of the sliding window.
		for (let index = rowStart - 2, rightIndex = rowStart; index <= rowLast; index++) {
			if (index >= rowStart && index < rowLast) rightIndex++;
			const above = words[rightIndex - upStride];
			const center = words[rightIndex];
			const below = words[rightIndex + downStride];
			const rightRedBlue = (above & RED_BLUE_MASK) + (center & RED_BLUE_MASK) + (below & RED_BLUE_MASK);
			const rightGreen = (above & GREEN_MASK) + (center & GREEN_MASK) + (below & GREEN_MASK);
			if (index >= rowStart) {
				const redBlue = leftRedBlue + middleRedBlue + rightRedBlue;
				const red = redBlue & 0xffff;
				const green = (leftGreen + middleGreen + rightGreen) >> 8;
				const blue = redBlue >> 16;
				luma[index] = red + 2 * green + blue;
				redGreen[index] = red - green;
				blueYellow[index] = 2 * blue - red - green;
			}
			leftRedBlue = middleRedBlue;
			leftGreen = middleGreen;
			middleRedBlue = rightRedBlue;
			middleGreen = rightGreen;
		}
	}
	return [luma, redGreen, blueYellow];
}

/** Combines the gradients of the three smoothed channels with Di Zenzo's structure tensor. */
function computeGradients(image: RgbaImage): Omit<EdgeMap, "edgeMask"> {
	const { width, height } = image;
	const { sqrt } = Math;
	const [luma, redGreen, blueYellow] = smoothOpponentChannels(image);
	const strengths = new Float32Array(width * height);
	const doubleCosines = new Float32Array(width * height);
	const doubleSines = new Float32Array(width * height);
	const lumaGain = 1 / (4 * NEIGHBORHOOD_PIXEL_COUNT);
	const redGain = CHROMA_GAIN / NEIGHBORHOOD_PIXEL_COUNT;
	const blueGain = redGain / 2;
	const minEnergy = MIN_EDGE_STRENGTH_LEVELS ** 2;
	for (let y = 1; y < height - 1; y++) {
		for (let index = y * width + 1, rowEnd = index + width - 2; index < rowEnd; index++) {
			const above = index - width;
			const below = index + width;
			const lumaX = (luma[index + 1] - luma[index - 1]) * lumaGain;
			const lumaY = (luma[below] - luma[above]) * lumaGain;
			const redX = (redGreen[index + 1] - redGreen[index - 1]) * redGain;
			const redY = (redGreen[below] - redGreen[above]) * redGain;
			const blueX = (blueYellow[index + 1] - blueYellow[index - 1]) * blueGain;
			const blueY = (blueYellow[below] - blueYellow[above]) * blueGain;
			const energyX = lumaX * lumaX + redX * redX + blueX * blueX;
			const energyY = lumaY * lumaY + redY * redY + blueY * blueY;
			const energy = energyX + energyY;
			if (energy < minEnergy) continue;
			strengths[index] = sqrt(energy);
			doubleCosines[index] = (energyX - energyY) / energy;
			doubleSines[index] = (2 * (lumaX * lumaY + redX * redY + blueX * blueY)) / energy;
		}
	}
	return { width, height, strengths, doubleCosines, doubleSines };
}

/** Returns the colour edges of image, thinned to one pixel by non-maximum suppression. */
export function findEdges(image: RgbaImage): EdgeMap {
	const gradients = computeGradients(image);
	const { width, strengths, doubleCosines, doubleSines } = gradients;
	const edgeMask = new Uint8Array(strengths.length);
	for (let index = width, end = strengths.length - width; index < end; index++) {
		const strength = strengths[index];
		if (strength === 0) continue;
		const doubleCosine = doubleCosines[index];
		let stride = 1;
		if (doubleCosine < -COSINE_45_DEGREES) stride = width;
		else if (doubleCosine < COSINE_45_DEGREES) stride = doubleSines[index] > 0 ? width + 1 : width - 1;
		if (strength > strengths[index - stride] && strength >= strengths[index + stride]) edgeMask[index] = 1;
	}
	return { ...gradients, edgeMask };
}
