"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import { COLOR_BIN_COUNT, sampleColor } from "./colorSamples";
import type { EdgeMap } from "./findEdges";

/** The cosine and sine of four times an angle, which makes perpendicular strokes equal, scaled by their coherence. */
type StrokeOrientation = { cosine: number; sine: number };

/** ink is null in a cell without text. */
type GridCell = { luma: number; binIndex: number; ink: StrokeOrientation | null; isForeground: boolean };

/** Sums over a set of cells. */
export type CellTotals = {
	cellCount: number;
	lumaSum: number;
	inkCount: number;
	inkCosineSum: number;
	inkSineSum: number;
	foregroundCount: number;
	histogram: Uint16Array;
};

/** A sparse sample of an image. The cell rows[i][j] is at ((j + 0.5) * spacing, (i + 0.5) * spacing). */
export type SampleGrid = { spacing: number; rows: GridCell[][]; totals: CellTotals };

const CELLS_PER_LONG_SIDE = 36;
const STROKE_RADIUS_FRACTION = 0.01;
const MIN_INK_CONTRAST_LEVELS = 12;
const MIN_PAPER_LEVEL = 110;
/** A foreground colour is at least this many times more frequent in the image than along its border. */
const MIN_FOREGROUND_FREQUENCY_FACTOR = 4;

/** Returns whether a pixel near (x, y) is darker than the light pixels on two opposite sides of it, as text is. */
function hasInkNear({ width, height, pixels }: RgbaImage, x: number, y: number, radius: number): boolean {
	const margin = radius + 2;
	if (x < margin || y < margin || x >= width - margin || y >= height - margin) return false;
	const centerIndex = Math.round(y) * width + Math.round(x);
	for (let diagonalStep = -1; diagonalStep <= 1; diagonalStep++) {
		const greenOffset = 4 * (centerIndex + diagonalStep * (width + 1)) + 1;
		const minLevel = Math.max(MIN_PAPER_LEVEL, pixels[greenOffset] + MIN_INK_CONTRAST_LEVELS);
		for (const stride of [4 * radius, 4 * radius * width]) {
			if (pixels[greenOffset - stride] > minLevel && pixels[greenOffset + stride] > minLevel) return true;
		}
	}
	return false;
}

/** Returns the mean orientation of the gradients within radius of (x, y). */
function measureStrokeOrientation(edges: EdgeMap, x: number, y: number, radius: number): StrokeOrientation {
	const { width, doubleCosines, doubleSines } = edges;
	const centerIndex = Math.round(y) * width + Math.round(x);
	const weight = 1 / (radius + 1) ** 2;
	const orientation = { cosine: 0, sine: 0 };
	for (let offsetY = -radius; offsetY <= radius; offsetY += 2) {
		for (let offsetX = -radius; offsetX <= radius; offsetX += 2) {
			const doubleCosine = doubleCosines[centerIndex + offsetY * width + offsetX];
			const doubleSine = doubleSines[centerIndex + offsetY * width + offsetX];
			orientation.cosine += weight * (doubleCosine * doubleCosine - doubleSine * doubleSine);
			orientation.sine += weight * 2 * doubleCosine * doubleSine;
		}
	}
	return orientation;
}

export function sumCells(rows: GridCell[][]): CellTotals {
	const histogram = new Uint16Array(COLOR_BIN_COUNT);
	const totals = {
		cellCount: 0,
		lumaSum: 0,
		inkCount: 0,
		inkCosineSum: 0,
		inkSineSum: 0,
		foregroundCount: 0,
		histogram,
	};
	for (const row of rows) {
		totals.cellCount += row.length;
		for (const cell of row) {
			histogram[cell.binIndex]++;
			totals.lumaSum += cell.luma;
			if (cell.isForeground) totals.foregroundCount++;
			if (!cell.ink) continue;
			totals.inkCount++;
			totals.inkCosineSum += cell.ink.cosine;
			totals.inkSineSum += cell.ink.sine;
		}
	}
	return totals;
}

/** Assumes that the border of the image shows the background. */
function markForeground(rows: GridCell[][]): void {
	const image = sumCells(rows);
	const border = sumCells(
		rows.map((row, index) => (index === 0 || index === rows.length - 1 ? row : [...row.slice(0, 1), ...row.slice(-1)])),
	);
	for (const row of rows) {
		for (const cell of row) {
			const imageFrequency = image.histogram[cell.binIndex] / image.cellCount;
			const borderFrequency = border.histogram[cell.binIndex] / border.cellCount;
			cell.isForeground = imageFrequency >= MIN_FOREGROUND_FREQUENCY_FACTOR * borderFrequency;
		}
	}
}

export function createSampleGrid(image: RgbaImage, edges: EdgeMap): SampleGrid {
	const imageSide = Math.max(image.width, image.height);
	const spacing = imageSide / CELLS_PER_LONG_SIDE;
	const strokeRadius = Math.ceil(STROKE_RADIUS_FRACTION * imageSide);
	const rows: GridCell[][] = [];
	for (let y = spacing / 2; y < image.height; y += spacing) {
		const row: GridCell[] = [];
		for (let x = spacing / 2; x < image.width; x += spacing) {
			const { luma, binIndex } = sampleColor(image, x, y);
			const ink = hasInkNear(image, x, y, strokeRadius) ? measureStrokeOrientation(edges, x, y, strokeRadius) : null;
			row.push({ luma, binIndex, ink, isForeground: false });
		}
		rows.push(row);
	}
	markForeground(rows);
	return { spacing, rows, totals: sumCells(rows) };
}
