"worklet";

import { getMean } from "@/lib/math";
import type { Candidate } from "./findCandidates";
import { measureRegion, type RegionFeatures, sumCellsInside } from "./measureRegion";
import { measureShape, type ShapeFeatures } from "./measureShape";
import {
	type FlankMeasurements,
	measureFlanks,
	measureSupport,
	type Scene,
	type SupportMeasurements,
} from "./measureSide";
import { getSides } from "./quadrilateral";

type SideMeasurements = SupportMeasurements & FlankMeasurements;

/** Means over the visible sides, and extremes that expose a single wrong side. */
type OutlineFeatures = {
	frameSideCount: number;
	minSupport: number;
	meanCornerSupport: number;
	minCornerSupport: number;
	maxOvershoot: number;
	meanBorderTexture: number;
	meanMarginTexture: number;
	meanInnerMatch: number;
	meanOuterMatch: number;
	maxOuterMatch: number;
};

export type CandidateFeatures = OutlineFeatures & RegionFeatures & ShapeFeatures;

function summarizeSides(visibleSides: SideMeasurements[]): OutlineFeatures {
	const getValues = (name: keyof SideMeasurements): number[] => visibleSides.map((side) => side[name]);
	return {
		frameSideCount: 4 - visibleSides.length,
		minSupport: Math.min(...getValues("support")),
		meanCornerSupport: getMean(getValues("cornerSupport")),
		minCornerSupport: Math.min(...getValues("cornerSupport")),
		maxOvershoot: Math.max(...getValues("overshoot")),
		meanBorderTexture: getMean(getValues("borderTexture")),
		meanMarginTexture: getMean(getValues("marginTexture")),
		meanInnerMatch: getMean(getValues("innerMatch")),
		meanOuterMatch: getMean(getValues("outerMatch")),
		maxOuterMatch: Math.max(...getValues("outerMatch")),
	};
}

export function measureCandidate(scene: Scene, { corners, nodes }: Candidate): CandidateFeatures {
	const sides = getSides(corners);
	const inside = sumCellsInside(scene.grid, sides);
	const visibleSides = sides.flatMap((side, index) => {
		const { line, profile } = nodes[index];
		return profile ? [{ ...measureSupport(scene, side, line, profile), ...measureFlanks(scene, side, inside) }] : [];
	});
	return {
		...summarizeSides(visibleSides),
		...measureRegion(inside, scene.grid.totals, sides),
		...measureShape(corners, scene.image),
	};
}
