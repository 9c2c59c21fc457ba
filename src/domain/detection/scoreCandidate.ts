"worklet";

import { sumNumbers } from "@/lib/math";
import type { CandidateFeatures } from "./measureCandidate";

type FeatureWeights = Partial<CandidateFeatures>;

// Both sets of weights are regression coefficients in log-odds. docs/page-detection.md describes the fit.
const RANKING_WEIGHTS: FeatureWeights = {
	frameSideCount: -5.8,
	minSupport: 5.5,
	meanCornerSupport: 5.7,
	minCornerSupport: 5.4,
	maxOvershoot: -8.6,
	meanBorderTexture: -5.2,
	meanInnerMatch: 13,
	meanOuterMatch: -5.7,
	maxOuterMatch: -4.5,
	foregroundCoverage: 6.3,
	inkCoverage: 4.4,
	relativeBrightness: 2.6,
	textAlignment: 3.4,
	centerOffset: -3.8,
	skew: -5,
	tilt: -4.2,
	aspectDeviation: -3.3,
	formatDeviation: -3.1,
};

const PRESENCE_WEIGHTS: FeatureWeights = {
	centerOffset: -9.1,
	areaFraction: -6.1,
	inkCoverage: 3.2,
	meanInnerMatch: 6.4,
	meanMarginTexture: -5.7,
	printedBoxLikeness: -4.1,
};
const PRESENCE_RANK_WEIGHT = 0.3;
const MIN_PRESENCE_SCORE = 4.8;
const MIN_PRINTED_BOX_LIKENESS = 0.45;
/** Ink only darkens paper, so a box that is clearly lighter than its surroundings is not printed. */
const MAX_PRINTED_BOX_BRIGHTNESS = 0.3;

function sumWeightedFeatures(features: CandidateFeatures, weights: FeatureWeights): number {
	return sumNumbers(
		Object.entries(weights).map(([name, weight]) => weight * features[name as keyof CandidateFeatures]),
	);
}

/** Returns a score that ranks the candidates of one image. */
export function scoreCandidate(features: CandidateFeatures): number {
	return sumWeightedFeatures(features, RANKING_WEIGHTS);
}

function isPrintedBox({ printedBoxLikeness, relativeBrightness }: CandidateFeatures): boolean {
	return printedBoxLikeness >= MIN_PRINTED_BOX_LIKENESS && relativeBrightness <= MAX_PRINTED_BOX_BRIGHTNESS;
}

/** Returns whether the best candidate of an image is a page, and not a door, a window or a box printed on a page. */
export function isPage(features: CandidateFeatures): boolean {
	const presenceScore =
		PRESENCE_RANK_WEIGHT * scoreCandidate(features) + sumWeightedFeatures(features, PRESENCE_WEIGHTS);
	return presenceScore >= MIN_PRESENCE_SCORE && !isPrintedBox(features);
}
