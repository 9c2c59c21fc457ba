import type { RgbaImage } from "@/domain/RgbaImage";
import { createIndexes, getMedian } from "@/lib/math";

export const TILE_PIXELS = 6;

/** What a square of pixels shows, in ascending order of evidence for a picture. A tint is pale shading or a watermark. */
export const TILE_KINDS = { blank: 0, rule: 1, tint: 2, fill: 3, detail: 4 } as const;

/** kinds is row-major. */
export type TileGrid = { columnCount: number; rowCount: number; kinds: Uint8Array };

/** Brightness differences, from 0 to 255. The grain of paper counts as blank. */
const MIN_INK_CONTRAST = 36;
const MAX_TINT_CONTRAST = 90;
const MIN_EDGE_CONTRAST = 24;
/** The corner of a table has fewer pixels on both a horizontal and a vertical edge. */
const MIN_OBLIQUE_PIXEL_COUNT = 3;
const MIN_FILL_SHARE = 0.9;
const PAPER_SAMPLE_COUNT = 997;

/** The darkest channel, in which yellow differs from white as much as black does. */
function readBrightness({ width, height, pixels }: RgbaImage): Uint8Array {
	const brightness = new Uint8Array(width * height);
	for (let index = 0; index < brightness.length; index++) {
		brightness[index] = Math.min(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]);
	}
	return brightness;
}

function classifyTile(brightness: Uint8Array, width: number, firstIndex: number, paperBrightness: number): number {
	let inkCount = 0;
	let tintCount = 0;
	let obliqueCount = 0;
	for (let rowStart = firstIndex; rowStart < firstIndex + TILE_PIXELS * width; rowStart += width) {
		for (let index = rowStart; index < rowStart + TILE_PIXELS; index++) {
			const value = brightness[index];
			const contrast = Math.abs(value - paperBrightness);
			if (contrast >= MIN_INK_CONTRAST) inkCount++;
			if (contrast >= MIN_INK_CONTRAST && contrast <= MAX_TINT_CONTRAST) tintCount++;
			const edgeContrast = Math.min(
				Math.abs(brightness[index + 1] - value),
				Math.abs(brightness[index + width] - value),
			);
			if (edgeContrast >= MIN_EDGE_CONTRAST) obliqueCount++;
		}
	}
	if (inkCount === 0) return TILE_KINDS.blank;
	if (obliqueCount >= MIN_OBLIQUE_PIXEL_COUNT) return tintCount < inkCount ? TILE_KINDS.detail : TILE_KINDS.tint;
	if (inkCount < MIN_FILL_SHARE * TILE_PIXELS ** 2) return TILE_KINDS.rule;
	return tintCount > inkCount / 2 ? TILE_KINDS.tint : TILE_KINDS.fill;
}

export function classifyTiles(image: RgbaImage): TileGrid {
	const brightness = readBrightness(image);
	const paperBrightness = getMedian(
		createIndexes(PAPER_SAMPLE_COUNT).map(
			(index) => brightness[Math.floor((index * brightness.length) / PAPER_SAMPLE_COUNT)],
		),
	);
	// The last row and column of pixels have no neighbour to measure an edge against.
	const columnCount = Math.floor((image.width - 1) / TILE_PIXELS);
	const rowCount = Math.floor((image.height - 1) / TILE_PIXELS);
	const kinds = new Uint8Array(columnCount * rowCount).map((_, tileIndex) => {
		const firstIndex = TILE_PIXELS * (Math.floor(tileIndex / columnCount) * image.width + (tileIndex % columnCount));
		return classifyTile(brightness, image.width, firstIndex, paperBrightness);
	});
	return { columnCount, rowCount, kinds };
}
