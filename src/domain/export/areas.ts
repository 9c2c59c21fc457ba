import type { Rect } from "@/domain/geometry";
import { getOverlapSize } from "@/domain/rects";

export function getArea({ w, h }: Rect): number {
	return w * h;
}

export function getSharedArea(first: Rect, second: Rect): number {
	const { width, height } = getOverlapSize(first, second);
	return width * height;
}
