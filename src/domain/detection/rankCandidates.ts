"worklet";

import type { Corners } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { findCandidates } from "./findCandidates";
import { findEdges } from "./findEdges";
import { findLines } from "./findLines";
import { createLineGraph } from "./lineGraph";
import { type CandidateFeatures, measureCandidate } from "./measureCandidate";
import { denormalizeCorners, getSides, normalizeCorners } from "./quadrilateral";
import { createSampleGrid } from "./sampleGrid";
import { scoreCandidate } from "./scoreCandidate";

export type SearchLimits = { lineCount: number; candidateCount: number };

/** corners are normalized, and may lie outside the image. */
export type RankedCandidate = { corners: Corners; features: CandidateFeatures; score: number };

/** Searches image at its own scale, preferring lines near hintCorners. Returns the best candidate first. */
export function rankCandidates(image: RgbaImage, limits: SearchLimits, hintCorners?: Corners): RankedCandidate[] {
	const edges = findEdges(image);
	const hintSides = hintCorners ? getSides(denormalizeCorners(hintCorners, image)) : [];
	const graph = createLineGraph(edges, findLines(image, edges, hintSides, limits.lineCount));
	const scene = { image, edges, grid: createSampleGrid(image, edges) };
	return findCandidates(graph, image, limits.candidateCount)
		.map((candidate) => {
			const features = measureCandidate(scene, candidate);
			return { corners: normalizeCorners(candidate.corners, image), features, score: scoreCandidate(features) };
		})
		.sort((first, second) => second.score - first.score);
}
