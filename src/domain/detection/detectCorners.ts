"worklet";

import type { Corners } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { clampNumber } from "@/lib/math";
import { extendSidesPastText } from "./extendSidesPastText";
import { denormalizeCorners, normalizeCorners } from "./quadrilateral";
import { type RankedCandidate, rankCandidates, type SearchLimits } from "./rankCandidates";
import { refineCorners } from "./refineCorners";
import { isPage } from "./scoreCandidate";

/** The longer side of each image. A distance constant in this directory that ends in _FRACTION is relative to it. */
export const IMAGE_SIDE_PIXELS = { coarse: 200, fine: 400, detail: 800 };

/** One photo at the scales of IMAGE_SIDE_PIXELS. */
export type DetectionInput =
	{ quality: "preview"; images: { coarse: RgbaImage } } | { quality: "final"; images: ImagePyramid };

type ImagePyramid = Record<keyof typeof IMAGE_SIDE_PIXELS, RgbaImage>;

const PREVIEW_LIMITS: SearchLimits = { lineCount: 26, candidateCount: 20 };
const COARSE_LIMITS: SearchLimits = { lineCount: 36, candidateCount: 60 };
const FINE_LIMITS: SearchLimits = { lineCount: 48, candidateCount: 100 };

function detectInPreview(coarseImage: RgbaImage): Corners | null {
	const [best] = rankCandidates(coarseImage, PREVIEW_LIMITS);
	return best && isPage(best.features) ? best.corners : null;
}

/** The coarse scale averages out a desk's texture; the fine scale resolves thin edges and small pages. */
function searchBothScales({ coarse, fine }: ImagePyramid): RankedCandidate | undefined {
	const [coarseBest] = rankCandidates(coarse, COARSE_LIMITS);
	const [fineBest] = rankCandidates(fine, FINE_LIMITS, coarseBest?.corners);
	if (!coarseBest || !fineBest) return coarseBest ?? fineBest;
	return coarseBest.score > fineBest.score ? coarseBest : fineBest;
}

function detectInPhoto(images: ImagePyramid): Corners | null {
	const best = searchBothScales(images);
	if (!best || !isPage(best.features)) return null;
	const { detail } = images;
	const corners = refineCorners(detail, denormalizeCorners(best.corners, detail));
	return normalizeCorners(extendSidesPastText(detail, corners), detail);
}

/** Returns the page's corners, normalized to the range 0 to 1 and clockwise from the top left, or null for no page. */
export function detectCorners({ quality, images }: DetectionInput): Corners | null {
	const corners = quality === "preview" ? detectInPreview(images.coarse) : detectInPhoto(images);
	if (!corners) return null;
	return corners.map(({ x, y }) => ({ x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) })) as Corners;
}
