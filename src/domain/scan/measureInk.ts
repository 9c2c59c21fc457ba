"worklet";

import { type GrayImage, getQuantile } from "./GrayImage";

/** Even on a dense page, this fraction of the cells is blank. */
const BLANK_QUANTILE = 0.2;
/** The ratio of the strongest noise on a page to the brightness range of a quiet blank cell. */
const NOISE_PEAK_FACTOR = 2;
const MIN_NOISE_LEVELS = 3;
const MAX_NOISE_LEVELS = 14;
const DARKEST_INK_QUANTILE = 0.95;

/** The page is divided into square cells, each of which is one pixel of the images. Levels range from 0 to 255. */
export type PageInk = {
	darkest: GrayImage;
	brightest: GrayImage;
	/** The range of brightness that sensor noise and grain give blank paper. */
	noiseLevels: number;
	/** How much of the paper's brightness the page's darkest ink absorbs, from 0 to 1. It is 1 on a blank page. */
	contrast: number;
};

function findCellExtremes(page: GrayImage, { width, height }: GrayImage): Pick<PageInk, "darkest" | "brightest"> {
	const cellPixels = page.width / width;
	const { values } = page;
	const darkest = new Uint8Array(width * height).fill(255);
	const brightest = new Uint8Array(width * height);
	for (let y = 0, index = 0; y < page.height; y++) {
		const rowStart = Math.floor(y / cellPixels) * width;
		for (let cell = rowStart; cell < rowStart + width; cell++) {
			for (let count = 0; count < cellPixels; count++, index++) {
				const value = values[index];
				if (value < darkest[cell]) darkest[cell] = value;
				if (value > brightest[cell]) brightest[cell] = value;
			}
		}
	}
	return { darkest: { width, height, values: darkest }, brightest: { width, height, values: brightest } };
}

/** background is the brightness of blank paper in each cell. The size of page is a whole multiple of its size. */
export function measureInk(page: GrayImage, background: GrayImage): PageInk {
	const { darkest, brightest } = findCellExtremes(page, background);
	const ranges = brightest.values.map((value, cell) => value - darkest.values[cell]);
	const peakNoise = MIN_NOISE_LEVELS + NOISE_PEAK_FACTOR * getQuantile(ranges, BLANK_QUANTILE);
	const noiseLevels = Math.min(peakNoise, MAX_NOISE_LEVELS);
	const inkContrasts = background.values
		.map((paper, cell) => {
			const depth = paper - darkest.values[cell];
			return depth > noiseLevels ? (255 * depth) / paper : 0;
		})
		.filter((inkContrast) => inkContrast > 0);
	const contrast = inkContrasts.length > 0 ? getQuantile(inkContrasts, DARKEST_INK_QUANTILE) / 255 : 1;
	return { darkest, brightest, noiseLevels, contrast };
}
