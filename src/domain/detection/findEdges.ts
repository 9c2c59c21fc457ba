"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";

/** Row-major planes with one value for each pixel. */
export type EdgeMap = {
	width: number;
	height: number;
	/** The gradient magnitude, as the height of the equivalent step in 8-bit levels. */
	strengths: Float32Array;
	/** 1 where the strength is a local maximum along the gradient, otherwise 0. */
	edgeMask: Uint8Array;
	/** The cosine and sine of twice the gradient's angle. Doubling makes opposite gradients equal. */
	doubleCosines: Float32Array;
	doubleSines: Float32Array;
};

const MIN_EDGE_STRENGTH_LEVELS = 3;
/** Chroma is amplified because it has less noise than luma and shadows barely change it. */
const CHROMA_GAIN = 1.5;
const COSINE_45_DEGREES = Math.SQRT1_2;

/** Returns luma in quarter levels, red minus green in levels and blue minus yellow in half levels. */
function splitOpponentChannels({ width, height, pixels }: RgbaImage): Int16Array[] {
	const pixelCount = width * height;
	const luma = new Int16Array(pixelCount);
	const redGreen = new Int16Array(pixelCount);
	const blueYellow = new Int16Array(pixelCount);
	for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
		const red = pixels[offset];
		const green = pixels[offset + 1];
		const blue = pixels[offset + 2];
		luma[index] = red + green + green + blue;
		redGreen[index] = red - green;
		blueYellow[index] = blue + blue - red - green;
	}
	return [luma, redGreen, blueYellow];
}

/** Combines the gradients of the three channels with Di Zenzo's structure tensor. */
function computeGradients(image: RgbaImage): Omit<EdgeMap, "edgeMask"> {
	const { width, height } = image;
	const { sqrt } = Math;
	const [luma, redGreen, blueYellow] = splitOpponentChannels(image);
	const strengths = new Float32Array(width * height);
	const doubleCosines = new Float32Array(width * height);
	const doubleSines = new Float32Array(width * height);
	const blueGain = CHROMA_GAIN / 2;
	const minEnergy = MIN_EDGE_STRENGTH_LEVELS ** 2;
	for (let y = 1; y < height - 1; y++) {
		for (let index = y * width + 1, rowEnd = index + width - 2; index < rowEnd; index++) {
			const above = index - width;
			const below = index + width;
			// The Sobel operator for luma; central differences suffice for the smoother chroma.
			const fallingDiagonal = luma[below + 1] - luma[above - 1];
			const risingDiagonal = luma[above + 1] - luma[below - 1];
			const lumaX = (2 * (luma[index + 1] - luma[index - 1]) + fallingDiagonal + risingDiagonal) / 16;
			const lumaY = (2 * (luma[below] - luma[above]) + fallingDiagonal - risingDiagonal) / 16;
			const redX = (redGreen[index + 1] - redGreen[index - 1]) * CHROMA_GAIN;
			const redY = (redGreen[below] - redGreen[above]) * CHROMA_GAIN;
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
