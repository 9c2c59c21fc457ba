"worklet";

import type { Corners } from "@/domain/geometry";
import type { EdgeMap } from "./findEdges";
import { getIntersectionPosition, getPointOnLine, getSineBetween, type Line } from "./lineGeometry";
import { createSupportProfile, getCumulativeSupport } from "./lineSupport";

export type Candidate = { corners: Corners; score: number };

type Intersection = { position: number; cumulativeSupport: number };

const MIN_CORNER_ANGLE_SINE = 0.7;
const MIN_SIDE_SUPPORT_RATIO = 0.5;
const MIN_SIDE_LENGTH_RATIO = 0.12;

/** Returns the supported length minus the unsupported length, or -Infinity for an implausible side. */
function scoreSide(start: Intersection | null, end: Intersection | null, minLength: number): number {
	if (!start || !end) return -Infinity;
	const length = Math.abs(end.position - start.position);
	const support = Math.abs(end.cumulativeSupport - start.cumulativeSupport);
	return length < minLength || support < length * MIN_SIDE_SUPPORT_RATIO ? -Infinity : 2 * support - length;
}

/** Returns the quadrilaterals whose sides lie on lines and follow edges, best first. */
export function findCandidates(edges: EdgeMap, lines: Line[]): Candidate[] {
	const minLength = MIN_SIDE_LENGTH_RATIO * Math.max(edges.width, edges.height);
	const table = lines.map((line) => {
		const profile = createSupportProfile(edges, line);
		return lines.map((otherLine) => {
			if (Math.abs(getSineBetween(line, otherLine)) < MIN_CORNER_ANGLE_SINE) return null;
			const position = getIntersectionPosition(line, otherLine);
			return { position, cumulativeSupport: getCumulativeSupport(profile, position) };
		});
	});
	const candidates: Candidate[] = [];
	for (let first = 0; first < lines.length; first++) {
		for (let third = first + 1; third < lines.length; third++) {
			const scores = table.map((row) => scoreSide(row[first], row[third], minLength));
			for (let second = first + 1; second < lines.length; second++) {
				if (scores[second] < 0) continue;
				for (let fourth = second + 1; fourth < lines.length; fourth++) {
					if (scores[fourth] < 0) continue;
					const score =
						scores[second] +
						scores[fourth] +
						scoreSide(table[first][second], table[first][fourth], minLength) +
						scoreSide(table[third][second], table[third][fourth], minLength);
					if (score < 0) continue;
					const sides = [lines[first], lines[second], lines[third], lines[fourth]];
					const corners = sides.map((side, index) =>
						getPointOnLine(side, getIntersectionPosition(side, sides[(index + 1) % 4])),
					);
					candidates.push({ corners: corners as Corners, score });
				}
			}
		}
	}
	return candidates.sort((first, second) => second.score - first.score);
}
