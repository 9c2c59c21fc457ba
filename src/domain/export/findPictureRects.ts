import { getBoundingRect, type Rect, scaleRect } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { getArea, getOverlapArea, inflateRect } from "@/domain/rects";
import { createIndexes, sumNumbers } from "@/lib/math";
import { classifyTiles, TILE_KINDS, TILE_PIXELS, type TileGrid } from "./classifyTiles";

/** Tiles this far apart, or nearer, belong to one region. */
const MAX_TILE_DISTANCE = 2;
/** A smaller region is a bullet, a speck, or what remains of an erased word. */
const MIN_SIDE_PIXELS = 5 * TILE_PIXELS;
/** A region with more text on it is a table, a frame or shading. */
const MAX_TEXT_SHARE = 0.08;
const MAX_SHADING_HEIGHT_LINES = 3;
/** Of a region's area. Rules around this much artwork are the axes of a chart, and around less a table or frame. */
const MIN_ARTWORK_SHARE = 0.2;
const MAX_PART_DISTANCE_PIXELS = 10 * TILE_PIXELS;
/** A region that is no picture is searched again without its rules and tints, then without its fills. */
const SEARCH_ORDER = [TILE_KINDS.rule, TILE_KINDS.fill, TILE_KINDS.detail];

type Region = { rect: Rect; tileIndexes: number[] };

/** Removes the tiles that are connected to firstIndex from remainingIndexes, by a breadth-first search. */
function takeRegion(firstIndex: number, remainingIndexes: Set<number>, columnCount: number): Region {
	const tileIndexes = [firstIndex];
	remainingIndexes.delete(firstIndex);
	let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
	for (const tileIndex of tileIndexes) {
		const [x, y] = [tileIndex % columnCount, Math.floor(tileIndex / columnCount)];
		[left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x + 1), Math.max(bottom, y + 1)];
		const lastColumn = Math.min(x + MAX_TILE_DISTANCE, columnCount - 1);
		for (let row = y - MAX_TILE_DISTANCE; row <= y + MAX_TILE_DISTANCE; row++) {
			for (let column = Math.max(x - MAX_TILE_DISTANCE, 0); column <= lastColumn; column++) {
				if (remainingIndexes.delete(row * columnCount + column)) tileIndexes.push(row * columnCount + column);
			}
		}
	}
	return { rect: scaleRect({ x: left, y: top, w: right - left, h: bottom - top }, TILE_PIXELS), tileIndexes };
}

function findRegions(tileIndexes: readonly number[], columnCount: number): Region[] {
	const remainingIndexes = new Set(tileIndexes);
	const regions: Region[] = [];
	for (const tileIndex of remainingIndexes) regions.push(takeRegion(tileIndex, remainingIndexes, columnCount));
	return regions.filter(({ rect }) => Math.min(rect.w, rect.h) >= MIN_SIDE_PIXELS);
}

function measureTextArea(rect: Rect, textRects: readonly Rect[]): number {
	return sumNumbers(textRects.map((textRect) => getOverlapArea(textRect, rect)));
}

function hasEnoughArtwork(rect: Rect, innerRects: readonly Rect[]): boolean {
	return sumNumbers(innerRects.map(getArea)) >= MIN_ARTWORK_SHARE * getArea(rect);
}

function isPicture(
	{ rect, tileIndexes }: Region,
	{ kinds, columnCount }: TileGrid,
	textRects: readonly Rect[],
): boolean {
	const isShadedLine = textRects.some(
		(textRect) =>
			getOverlapArea(textRect, rect) > 0 && rect.h < MAX_SHADING_HEIGHT_LINES * Math.min(textRect.w, textRect.h),
	);
	if (isShadedLine || measureTextArea(rect, textRects) > MAX_TEXT_SHARE * getArea(rect)) return false;
	const artworkIndexes = tileIndexes.filter((tileIndex) => kinds[tileIndex] > TILE_KINDS.rule);
	return hasEnoughArtwork(
		rect,
		findRegions(artworkIndexes, columnCount).map((region) => region.rect),
	);
}

/** Joins the parts of one picture: those that overlap, and near ones with no text between them. */
function joinParts(parts: readonly Rect[], textRects: readonly Rect[]): Rect[] {
	function belongTogether(first: Rect, second: Rect): boolean {
		if (getOverlapArea(first, second) > 0) return true;
		if (getOverlapArea(inflateRect(first, MAX_PART_DISTANCE_PIXELS), second) === 0) return false;
		return measureTextArea(getBoundingRect([first, second]), textRects) === 0;
	}

	const rects: Rect[] = [];
	for (const part of parts) {
		const index = rects.findIndex((rect) => belongTogether(rect, part));
		if (index < 0) rects.push(part);
		else rects[index] = getBoundingRect([rects[index], part]);
	}
	return rects.length < parts.length ? joinParts(rects, textRects) : rects;
}

/** Returns the bounds of the pictures in image, a page whose text in textRects was erased. All are in pixels. */
export function findPictureRects(image: RgbaImage, textRects: readonly Rect[]): Rect[] {
	const grid = classifyTiles(image);

	function searchTiles(tileIndexes: readonly number[], [minKind, ...laterKinds]: readonly number[]): Rect[] {
		const matchingIndexes = tileIndexes.filter((tileIndex) => grid.kinds[tileIndex] >= minKind);
		return findRegions(matchingIndexes, grid.columnCount).flatMap((region) => {
			if (laterKinds.length === 0 || isPicture(region, grid, textRects)) return [region.rect];
			const innerRects = searchTiles(region.tileIndexes, laterKinds);
			return hasEnoughArtwork(region.rect, innerRects) ? [region.rect] : innerRects;
		});
	}

	return joinParts(searchTiles(createIndexes(grid.kinds.length), SEARCH_ORDER), textRects);
}
