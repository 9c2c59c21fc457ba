"worklet";

import { clampNumber, getMean } from "@/lib/math";
import type { Side } from "./lineGeometry";
import { type CellTotals, type SampleGrid, sumCells } from "./sampleGrid";
import { saturateValue } from "./saturateValue";

export type RegionFeatures = {
	/** The fraction of the image that is inside. */
	areaFraction: number;
	/** The fraction of the image's foreground colours that is inside. */
	foregroundCoverage: number;
	/** The fraction of the image's text that is inside. */
	inkCoverage: number;
	/** From -1 when the inside is much darker than the outside to 1 when it is much lighter. */
	relativeBrightness: number;
	/** Positive when the text inside runs parallel to the sides. It identifies the top sheet of a stack. */
	textAlignment: number;
	/** Near 1 for an exactly upright box on white, such as a table or a figure in an image that is already cropped. */
	printedBoxLikeness: number;
};

/** Additive smoothing, which keeps ratios of few cells moderate. */
const SMOOTHING_CELL_COUNT = 4;
const SMOOTHING_FREQUENCY = 0.002;
const BRIGHTNESS_SCALE_LEVELS = 40;
const DARK_LUMA_LEVEL = 100;
const WHITE_LUMA_LEVEL = 180;
const HALF_AXIS_DEVIATION_RADIANS = 0.005;

/** Sums the cells inside the convex polygon that the clockwise sides enclose. */
export function sumCellsInside({ spacing, rows }: SampleGrid, sides: Side[]): CellTotals {
	const insideRows = rows.map((row, rowIndex) => {
		const y = (rowIndex + 0.5) * spacing;
		let startColumn = 0;
		let endColumn = row.length;
		for (const side of sides) {
			if (side.directionY === 0 && (y - side.y) * side.directionX < 0) return [];
			const column = (side.x + ((y - side.y) * side.directionX) / side.directionY) / spacing + 0.5;
			if (side.directionY < 0 && column > startColumn) startColumn = column;
			if (side.directionY > 0 && column < endColumn) endColumn = column;
		}
		return startColumn < endColumn ? row.slice(startColumn, endColumn) : [];
	});
	return sumCells(insideRows);
}

/** Returns the probability that the colour binIndex comes from the inside and not the outside, with equal priors. */
export function getInsideProbability(inside: CellTotals, image: CellTotals, binIndex: number): number {
	const insideCount = inside.histogram[binIndex];
	const insideFrequency = insideCount / (inside.cellCount + 1);
	const outsideFrequency = (image.histogram[binIndex] - insideCount) / (image.cellCount - inside.cellCount + 1);
	return (insideFrequency + SMOOTHING_FREQUENCY) / (insideFrequency + outsideFrequency + 2 * SMOOTHING_FREQUENCY);
}

function measureTextAlignment(inside: CellTotals, sides: Side[]): number {
	const alignments = sides.map((side) => {
		const quadrupleAngle = 4 * Math.atan2(side.directionY, side.directionX);
		return inside.inkCosineSum * Math.cos(quadrupleAngle) + inside.inkSineSum * Math.sin(quadrupleAngle);
	});
	return getMean(alignments) / (inside.inkCount + SMOOTHING_CELL_COUNT);
}

function measurePrintedBoxLikeness(sides: Side[], outsideLuma: number): number {
	const axisDeviation = getMean(sides.map((side) => Math.abs(side.directionX * side.directionY)));
	const outsideWhiteness = clampNumber((outsideLuma - DARK_LUMA_LEVEL) / (WHITE_LUMA_LEVEL - DARK_LUMA_LEVEL), 0, 1);
	return outsideWhiteness * (1 - saturateValue(axisDeviation, HALF_AXIS_DEVIATION_RADIANS));
}

export function measureRegion(inside: CellTotals, image: CellTotals, sides: Side[]): RegionFeatures {
	const insideLuma = inside.lumaSum / Math.max(1, inside.cellCount);
	const outsideCount = image.cellCount - inside.cellCount;
	const outsideLuma = outsideCount > 0 ? (image.lumaSum - inside.lumaSum) / outsideCount : insideLuma;
	return {
		areaFraction: inside.cellCount / image.cellCount,
		foregroundCoverage: inside.foregroundCount / (image.foregroundCount + SMOOTHING_CELL_COUNT),
		inkCoverage: inside.inkCount / (image.inkCount + SMOOTHING_CELL_COUNT),
		relativeBrightness: Math.tanh((insideLuma - outsideLuma) / BRIGHTNESS_SCALE_LEVELS),
		textAlignment: measureTextAlignment(inside, sides),
		printedBoxLikeness: measurePrintedBoxLikeness(sides, outsideLuma),
	};
}
