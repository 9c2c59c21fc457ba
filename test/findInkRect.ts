import { getBoundingRect, type Rect } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { getPixelColor } from "./inspectPdf";

const MAX_INK_LEVEL = 170;

/** Returns the bounding box of the pixels that are not paper. */
export function findInkRect(image: RgbaImage): Rect {
	let inkRect: Rect | undefined;
	for (let y = 0; y < image.height; y++) {
		for (let x = 0; x < image.width; x++) {
			const pixelRect = { x, y, w: 1, h: 1 };
			if (Math.min(...getPixelColor(image, x, y)) < MAX_INK_LEVEL)
				inkRect = getBoundingRect([inkRect ?? pixelRect, pixelRect]);
		}
	}
	if (!inkRect) throw new Error("image is blank");
	return inkRect;
}

/** Returns the largest distance between corresponding sides. */
export function getMaxSideDistance(first: Rect, second: Rect): number {
	const [left, top] = [first.x - second.x, first.y - second.y];
	return Math.max(...[left, top, left + first.w - second.w, top + first.h - second.h].map(Math.abs));
}
