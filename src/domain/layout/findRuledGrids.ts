import { getMean } from "@/lib/math";
import { mapAdjacent, splitBetween } from "@/lib/sequences";
import { type Bounds, getCenterX, getCenterY, getHeight, getHorizontalOverlap, getWidth, mergeBounds } from "./bounds";

/** Rules this near to each other meet, or are one double rule. */
const RULE_TOLERANCE_POINTS = 4;
/** A narrower column is the margin that a word processor leaves beside a cell's shading. */
const MIN_COLUMN_POINTS = 7;
/** Of a band's height. On a skewed page, the outer rules end above or below the band's centre lines. */
const MIN_CROSSED_SHARE = 0.6;
/** Two lines. A taller strip without column rules is text below the table, and no section title or total. */
const MAX_MERGED_ROW_POINTS = 36;

/** The strip between two horizontal rules. dividers has the x of each vertical rule that crosses it inside the table. */
type Band = { top: number; bottom: number; topRules: Bounds[]; dividers: number[] };

/** columnEdges includes both sides of the table. */
export type RuledGrid = Bounds & { bands: Band[]; columnEdges: number[] };

export function includesColumnEdge(edges: readonly number[], x: number): boolean {
	return edges.some((edge) => Math.abs(edge - x) <= MIN_COLUMN_POINTS);
}

function mergePositions(positions: readonly number[], maxDistance: number): number[] {
	const sortedPositions = [...positions].sort((first, second) => first - second);
	return splitBetween(sortedPositions, (previous, next) => next - previous > maxDistance).map(getMean);
}

function listDividers(bands: readonly Band[]): number[] {
	return mergePositions(
		bands.flatMap((band) => band.dividers),
		MIN_COLUMN_POINTS,
	);
}

function isHorizontal(rule: Bounds): boolean {
	return getWidth(rule) > getHeight(rule);
}

function areConnected(first: Bounds, second: Bounds): boolean {
	return (
		getHorizontalOverlap(first, second) >= -RULE_TOLERANCE_POINTS &&
		Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >= -RULE_TOLERANCE_POINTS
	);
}

/** Returns the connected components of rules, by a breadth-first search. Only perpendicular rules connect. */
function groupConnectedRules(rules: readonly Bounds[]): Bounds[][] {
	const horizontalRules = new Set(rules.filter(isHorizontal));
	const verticalRules = new Set(rules.filter((rule) => !isHorizontal(rule)));
	const groups: Bounds[][] = [];
	for (const firstRule of rules) {
		if (!horizontalRules.delete(firstRule) && !verticalRules.delete(firstRule)) continue;
		const group = [firstRule];
		for (const rule of group) {
			const candidates = isHorizontal(rule) ? verticalRules : horizontalRules;
			for (const candidate of candidates) {
				if (!areConnected(rule, candidate)) continue;
				candidates.delete(candidate);
				group.push(candidate);
			}
		}
		groups.push(group);
	}
	return groups;
}

function findBands(rules: readonly Bounds[]): Band[] {
	const bounds = mergeBounds(rules);
	const innerRules = rules.filter(
		(rule) => !isHorizontal(rule) && !includesColumnEdge([bounds.left, bounds.right], getCenterX(rule)),
	);
	const horizontalRules = rules.filter(isHorizontal);
	const rowEdges = mergePositions(
		[bounds.top, bounds.bottom, ...horizontalRules.map(getCenterY)],
		RULE_TOLERANCE_POINTS,
	);
	return mapAdjacent(rowEdges, (top, bottom) => {
		const crossingRules = innerRules.filter(
			(rule) => Math.min(rule.bottom, bottom) - Math.max(rule.top, top) >= MIN_CROSSED_SHARE * (bottom - top),
		);
		const topRules = horizontalRules.filter((rule) => Math.abs(getCenterY(rule) - top) <= RULE_TOLERANCE_POINTS);
		return { top, bottom, topRules, dividers: mergePositions(crossingRules.map(getCenterX), MIN_COLUMN_POINTS) };
	});
}

/** A merged row has some of the dividers above it, and a row below a merged header has all of them. */
function continuesTable(table: readonly Band[], { top, bottom, dividers }: Band): boolean {
	if (table[table.length - 1].bottom !== top) return false;
	if (dividers.length === 0) return bottom - top <= MAX_MERGED_ROW_POINTS;
	const tableDividers = listDividers(table);
	const sharedCount = dividers.filter((x) => includesColumnEdge(tableDividers, x)).length;
	return sharedCount >= Math.min(dividers.length, tableDividers.length);
}

/** One frame can hold several tables and other text, as on an invoice. */
function splitIntoGrids(rules: readonly Bounds[]): RuledGrid[] {
	const tables: Band[][] = [];
	for (const band of findBands(rules)) {
		const table = tables[tables.length - 1];
		if (table && continuesTable(table, band)) table.push(band);
		else if (band.dividers.length > 0) tables.push([band]);
	}
	const { left, right } = mergeBounds(rules);
	return tables.map((bands) => {
		const [top, bottom] = [bands[0].top, bands[bands.length - 1].bottom];
		return { left, right, top, bottom, bands, columnEdges: [left, ...listDividers(bands), right] };
	});
}

/** Returns the grids of rows and columns that rules draw. All lengths are in points. */
export function findRuledGrids(rules: readonly Bounds[]): RuledGrid[] {
	return groupConnectedRules(rules).flatMap(splitIntoGrids);
}
