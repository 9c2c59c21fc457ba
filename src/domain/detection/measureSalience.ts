"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import { getColorDistance, sampleColor } from "./colorSamples";
import type { EdgeSegment } from "./findEdgeSegments";
import type { EdgeMap } from "./findEdges";
import { getSignedDistance, getSineBetween, projectOntoLine, type Side } from "./lineGeometry";
import { saturateValue } from "./saturateValue";

const FLANK_DISTANCES_PIXELS = [3, 5, 7];
const FLANK_SAMPLE_SPACING_PIXELS = 5;
const NOISE_STRENGTH_LEVELS = 2;
const FLANK_STRENGTH_WEIGHT = 3;
const CONTRAST_DISTANCE_FRACTION = 0.02;
const HALF_FLANK_CONTRAST_LEVELS = 20;
/** White paper on a white desk has no contrast, so the weight never reaches 0. */
const MIN_CONTRAST_WEIGHT = 0.15;
const HALF_WEIGHT_OFFSET_FRACTION = 0.2;
const MAX_HINT_DISTANCE_FRACTION = 0.06;
const MAX_HINT_ANGLE_SINE = 0.35;
const HINT_WEIGHT = 5;

/** Returns the mean gradient strength beside segment. sign, 1 or -1, selects the flank. */
function measureFlankStrength({ width, strengths }: EdgeMap, { line, length }: EdgeSegment, sign: number): number {
	const { x, y, directionX, directionY } = line;
	let strengthSum = 0;
	let sampleCount = 0;
	for (const distance of FLANK_DISTANCES_PIXELS) {
		const originX = x - directionY * distance * sign + 0.5;
		const originY = y + directionX * distance * sign + 0.5;
		for (let position = -length / 2; position < length / 2; position += FLANK_SAMPLE_SPACING_PIXELS) {
			const index = ((originY + directionY * position) | 0) * width + ((originX + directionX * position) | 0);
			strengthSum += strengths[index] ?? 0;
			sampleCount++;
		}
	}
	return strengthSum / sampleCount;
}

/** A page's side has a blank margin next to it, whereas a text line or a texture has gradients on both flanks. */
function getIsolationWeight(edges: EdgeMap, segment: EdgeSegment): number {
	const flankStrength = Math.min(measureFlankStrength(edges, segment, 1), measureFlankStrength(edges, segment, -1));
	return saturateValue(segment.meanStrength, FLANK_STRENGTH_WEIGHT * (flankStrength + NOISE_STRENGTH_LEVELS));
}

/** A page's side separates two colours, whereas a table rule or a cable has the same colour on both flanks. */
function getContrastWeight(image: RgbaImage, { line }: EdgeSegment): number {
	const distance = CONTRAST_DISTANCE_FRACTION * Math.max(image.width, image.height);
	const leftColor = sampleColor(image, line.x + line.directionY * distance, line.y - line.directionX * distance);
	const rightColor = sampleColor(image, line.x - line.directionY * distance, line.y + line.directionX * distance);
	return MIN_CONTRAST_WEIGHT + saturateValue(getColorDistance(leftColor, rightColor), HALF_FLANK_CONTRAST_LEVELS);
}

/** The sides of a roughly centred page pass closest to the image centre near their midpoints. */
function getCenterWeight({ width, height }: RgbaImage, { line }: EdgeSegment): number {
	const offsetFraction = projectOntoLine(line, { x: width / 2, y: height / 2 }) / Math.max(width, height);
	return 1 / (1 + (offsetFraction / HALF_WEIGHT_OFFSET_FRACTION) ** 2);
}

function getHintWeight({ width, height }: RgbaImage, { line }: EdgeSegment, hintSides: Side[]): number {
	const maxDistance = MAX_HINT_DISTANCE_FRACTION * Math.max(width, height);
	const isNearHint = hintSides.some(
		(side) =>
			Math.abs(getSineBetween(side, line)) < MAX_HINT_ANGLE_SINE &&
			Math.abs(getSignedDistance(side, line)) < maxDistance &&
			Math.abs(projectOntoLine(side, line) - side.length / 2) < side.length / 2 + maxDistance,
	);
	return isNearHint ? HINT_WEIGHT : 1;
}

/** Returns the length of segment, weighted by its resemblance to a page's side and its proximity to hintSides. */
export function measureSalience(image: RgbaImage, edges: EdgeMap, segment: EdgeSegment, hintSides: Side[]): number {
	const appearanceWeight = getIsolationWeight(edges, segment) * getContrastWeight(image, segment);
	const locationWeight = getCenterWeight(image, segment) * getHintWeight(image, segment, hintSides);
	return segment.length * appearanceWeight * locationWeight;
}
