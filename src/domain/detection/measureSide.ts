"worklet";

import type { RgbaImage } from "@/domain/RgbaImage";
import { sampleColor } from "./colorSamples";
import type { EdgeMap } from "./findEdges";
import { getPointOnLine, type Line, projectOntoLine, type Side } from "./lineGeometry";
import { getCumulativeSupport, type SupportProfile } from "./lineSupport";
import { getInsideProbability } from "./measureRegion";
import type { CellTotals, SampleGrid } from "./sampleGrid";
import { saturateValue } from "./saturateValue";

/** An image and the data that all of its candidates share. */
export type Scene = { image: RgbaImage; edges: EdgeMap; grid: SampleGrid };

export type SupportMeasurements = {
	support: number;
	/** The support just before the two corners. */
	cornerSupport: number;
	/** The support just past the two corners, where a page's edge ends. */
	overshoot: number;
};

/** Means along a side, of samples on its two flanks. */
export type FlankMeasurements = {
	/** The gradient strength next to the side and in the margin, both of which are usually blank. */
	borderTexture: number;
	marginTexture: number;
	/** The probabilities that the colours of the inner and outer flanks belong to the inside of the candidate. */
	innerMatch: number;
	outerMatch: number;
};

const CORNER_LENGTH_FRACTION = 0.06;
/** Skips the edge pixels of the corner itself. */
const OVERSHOOT_GAP_PIXELS = 2;
const FLANK_SAMPLE_COUNT = 10;
const NEAR_DISTANCE_FRACTION = 0.009;
const FAR_DISTANCE_FRACTION = 0.025;
const HALF_TEXTURE_LEVELS = 20;

/** side lies on line, and profile belongs to line. */
export function measureSupport({ image }: Scene, side: Side, line: Line, profile: SupportProfile): SupportMeasurements {
	const cornerLength = CORNER_LENGTH_FRACTION * Math.max(image.width, image.height);
	const middlePosition = projectOntoLine(line, getPointOnLine(side, side.length / 2));
	const getSupportWithin = (radius: number): number =>
		getCumulativeSupport(profile, middlePosition + radius) - getCumulativeSupport(profile, middlePosition - radius);
	const getMeanSupportPast = (radius: number): number =>
		(getSupportWithin(radius + cornerLength) - getSupportWithin(radius)) / (2 * cornerLength);
	return {
		support: getSupportWithin(side.length / 2) / side.length,
		cornerSupport: getMeanSupportPast(side.length / 2 - cornerLength),
		overshoot: getMeanSupportPast(side.length / 2 + OVERSHOOT_GAP_PIXELS),
	};
}

export function measureFlanks({ image, edges, grid }: Scene, side: Side, inside: CellTotals): FlankMeasurements {
	const imageSide = Math.max(image.width, image.height);
	const inwardX = -side.directionY * imageSide;
	const inwardY = side.directionX * imageSide;
	const weight = 1 / FLANK_SAMPLE_COUNT;
	const means = { borderTexture: 0, marginTexture: 0, innerMatch: 0, outerMatch: 0 };
	for (let sampleNumber = 1; sampleNumber <= FLANK_SAMPLE_COUNT; sampleNumber++) {
		const { x, y } = getPointOnLine(side, (side.length * sampleNumber) / (FLANK_SAMPLE_COUNT + 1));
		const farInner = sampleColor(image, x + inwardX * FAR_DISTANCE_FRACTION, y + inwardY * FAR_DISTANCE_FRACTION);
		const nearInner = sampleColor(image, x + inwardX * NEAR_DISTANCE_FRACTION, y + inwardY * NEAR_DISTANCE_FRACTION);
		// Alternating the two distances covers both for the cost of one.
		const isNear = sampleNumber % 2 === 0;
		const outerFraction = isNear ? NEAR_DISTANCE_FRACTION : FAR_DISTANCE_FRACTION;
		const outer = sampleColor(image, x - inwardX * outerFraction, y - inwardY * outerFraction);
		means.borderTexture += weight * saturateValue(edges.strengths[nearInner.pixelIndex], HALF_TEXTURE_LEVELS);
		means.marginTexture += weight * saturateValue(edges.strengths[farInner.pixelIndex], HALF_TEXTURE_LEVELS);
		means.innerMatch += weight * getInsideProbability(inside, grid.totals, (isNear ? nearInner : farInner).binIndex);
		means.outerMatch += weight * getInsideProbability(inside, grid.totals, outer.binIndex);
	}
	return means;
}
