"worklet";

import type { Point, Rect, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";

// Lengths are in pixels of the fingerprint.
const WIDTH = 240;
const HEIGHT = 336;
/** Excludes the page's edges, where the background and fingers appear. */
const CONTENT_REGION: Rect = { x: 12, y: 24, w: 216, h: 288 };
const TILE_SIZE: Size = { width: 72, height: 72 };
/** About one word or amount of an A4 page. */
const CELL_SIZE: Size = { width: 24, height: 12 };
const MAX_TILE_SHIFT = 5;
const MAX_CELL_SHIFT = 1;
const TILE_SAMPLING_STEP = 3;

/** The mean squared gradient above which a cell has print, not sensor noise. */
const MIN_PRINT_ENERGY = 8000;
const MIN_CELL_CORRELATION = 0.6;
const MAX_CHANGED_CELL_COUNT = 1;

export const FINGERPRINT_SIZE: Size = { width: WIDTH, height: HEIGHT };

/** Smoothed horizontal gradients. They keep the shapes of words and drop lighting and line spacing. */
export type PageFingerprint = Int16Array;

/** page is the rectified page at FINGERPRINT_SIZE. */
export function createPageFingerprint(page: RgbaImage): PageFingerprint {
	const differences = new Int16Array(WIDTH * HEIGHT);
	const { pixels } = page;
	for (let index = 2; index < differences.length - 2; index++) {
		// The green channel is dark for black, red and blue ink.
		const green = 4 * index + 1;
		differences[index] = pixels[green + 8] + pixels[green + 4] - pixels[green - 4] - pixels[green - 8];
	}
	const gradients = new Int16Array(WIDTH * HEIGHT);
	for (let index = WIDTH; index < gradients.length - WIDTH; index++) {
		gradients[index] = differences[index - WIDTH] + 2 * differences[index] + differences[index + WIDTH];
	}
	return gradients;
}

function splitRegion(region: Rect, { width, height }: Size): Rect[] {
	const parts: Rect[] = [];
	for (let y = region.y; y < region.y + region.h; y += height) {
		for (let x = region.x; x < region.x + region.w; x += width) parts.push({ x, y, w: width, h: height });
	}
	return parts;
}

/** energy is the mean squared gradient of whichever fingerprint has more print in the region. */
type Match = { shift: Point; correlation: number; energy: number };
type Search = { region: Rect; centerShift: Point; maxShift: number; samplingStep: number };

function measureMatch(first: PageFingerprint, second: PageFingerprint, search: Search, shift: Point): Match {
	const { region, samplingStep } = search;
	const indexOffset = shift.y * WIDTH + shift.x;
	let product = 0;
	let firstEnergy = 1;
	let secondEnergy = 1;
	for (let y = region.y; y < region.y + region.h; y += samplingStep) {
		const endIndex = y * WIDTH + region.x + region.w;
		for (let index = y * WIDTH + region.x; index < endIndex; index += samplingStep) {
			const firstValue = first[index];
			const secondValue = second[index + indexOffset];
			product += firstValue * secondValue;
			firstEnergy += firstValue * firstValue;
			secondEnergy += secondValue * secondValue;
		}
	}
	const sampleCount = (region.w * region.h) / samplingStep ** 2;
	const correlation = product / Math.sqrt(firstEnergy * secondEnergy);
	return { shift, correlation, energy: Math.max(firstEnergy, secondEnergy) / sampleCount };
}

function findBestMatch(first: PageFingerprint, second: PageFingerprint, search: Search): Match {
	const { centerShift, maxShift } = search;
	const matches: Match[] = [];
	for (let y = centerShift.y - maxShift; y <= centerShift.y + maxShift; y++) {
		for (let x = centerShift.x - maxShift; x <= centerShift.x + maxShift; x++) {
			matches.push(measureMatch(first, second, search, { x, y }));
		}
	}
	return matches.reduce((best, match) => (match.correlation > best.correlation ? match : best));
}

/**
 * Block matching by normalized cross-correlation. Each tile is aligned first, which absorbs the detector's corner error.
 * Its cells are then compared separately, because two invoices from one template differ in only a few words.
 */
export function isSamePage(first: PageFingerprint, second: PageFingerprint): boolean {
	let changedCellCount = 0;
	for (const tile of splitRegion(CONTENT_REGION, TILE_SIZE)) {
		const tileSearch = {
			region: tile,
			centerShift: { x: 0, y: 0 },
			maxShift: MAX_TILE_SHIFT,
			samplingStep: TILE_SAMPLING_STEP,
		};
		const centerShift = findBestMatch(first, second, tileSearch).shift;
		for (const cell of splitRegion(tile, CELL_SIZE)) {
			const match = findBestMatch(first, second, {
				region: cell,
				centerShift,
				maxShift: MAX_CELL_SHIFT,
				samplingStep: 1,
			});
			if (match.energy >= MIN_PRINT_ENERGY && match.correlation < MIN_CELL_CORRELATION) changedCellCount++;
		}
		if (changedCellCount > MAX_CHANGED_CELL_COUNT) return false;
	}
	return true;
}
