"worklet";

import type { Corners } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { clampNumber, sumNumbers } from "@/lib/math";
import { findCandidates } from "./findCandidates";
import { findEdges } from "./findEdges";
import { findLines } from "./findLines";

function sortClockwise(corners: Corners): Corners {
	const centerX = sumNumbers(corners.map(({ x }) => x)) / 4;
	const centerY = sumNumbers(corners.map(({ y }) => y)) / 4;
	return [...corners].sort(
		(first, second) =>
			Math.atan2(first.y - centerY, first.x - centerX) - Math.atan2(second.y - centerY, second.x - centerX),
	) as Corners;
}

/** Returns the page's corners, normalized to the range 0 to 1, or null when image shows no page. */
export function detectCorners(image: RgbaImage, maxLineCount: number): Corners | null {
	const edges = findEdges(image);
	const [best] = findCandidates(edges, findLines(edges, maxLineCount));
	if (!best) return null;
	return sortClockwise(best.corners).map(({ x, y }) => ({
		x: clampNumber((x + 0.5) / image.width, 0, 1),
		y: clampNumber((y + 0.5) / image.height, 0, 1),
	})) as Corners;
}
