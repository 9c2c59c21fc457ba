import { useState } from "react";
import type { RedactionCandidate } from "@/domain/redaction/RedactionCandidate";
import { type CandidateGroup, groupCandidates } from "../candidateGroups";

export type CandidateSelection = {
	groups: (CandidateGroup & { isSelected: boolean })[];
	selectedCandidates: RedactionCandidate[];
	setGroupSelected: (key: string, isSelected: boolean) => void;
};

export function useCandidateSelection(
	candidates: readonly RedactionCandidate[],
	isPreselected: (candidate: RedactionCandidate) => boolean,
): CandidateSelection {
	const [choices, setChoices] = useState<Record<string, boolean | undefined>>({});
	const groups = groupCandidates(candidates).map((group) => ({
		...group,
		isSelected: choices[group.key] ?? isPreselected(group.candidates[0]),
	}));
	return {
		groups,
		selectedCandidates: groups.flatMap((group) => (group.isSelected ? group.candidates : [])),
		setGroupSelected: (key, isSelected) => setChoices({ ...choices, [key]: isSelected }),
	};
}
