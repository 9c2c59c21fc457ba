import type { Annotation } from "@/domain/annotation/Annotation";
import { createRedaction } from "@/domain/annotation/createAnnotations";
import type { Page } from "@/domain/document";
import type { RedactionCandidate } from "@/domain/redaction/RedactionCandidate";

/** All occurrences of one value. */
export type CandidateGroup = { key: string; candidates: RedactionCandidate[] };

/** Case and punctuation do not distinguish values. Diacritics do: "An" and "án" are different words. */
export function groupCandidates(candidates: readonly RedactionCandidate[]): CandidateGroup[] {
	const groups = new Map<string, CandidateGroup>();
	for (const candidate of candidates) {
		const key = `${candidate.kind}:${candidate.text.toLowerCase().replace(/[\p{P}\s]/gu, "")}`;
		const group = groups.get(key) ?? { key, candidates: [] };
		group.candidates.push(candidate);
		groups.set(key, group);
	}
	return [...groups.values()];
}

export function isCode({ kind }: RedactionCandidate): boolean {
	return kind === "qrCode" || kind === "machineReadableZone";
}

export function createCandidateRedactions(
	candidates: readonly RedactionCandidate[],
	pages: readonly Page[],
): Annotation[] {
	return candidates.flatMap(({ pageIndex, rects }) => rects.map((rect) => createRedaction(pages[pageIndex], rect)));
}
