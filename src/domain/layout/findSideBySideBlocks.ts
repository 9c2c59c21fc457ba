import { getCenterX, getHeight } from "./bounds";
import { type CellLine, createCellLines, groupByColumn } from "./CellLine";
import type { ColumnGrid } from "./ColumnGrid";
import { groupLines, type Line } from "./Line";
import { isAllCapitals } from "./textPatterns";

const MAX_BLOCK_COUNT = 3;
const MAX_BLOCK_LINE_COUNT = 5;
const CENTER_TOLERANCE_EM = 1.5;
const MIN_CENTERED_LINE_SHARE = 0.65;
const MIN_TITLE_SIZE_RATIO = 1.25;

function isCenteredBlock(block: readonly CellLine[]): boolean {
	const [title] = block;
	const centeredLines = block.filter(
		(line) => Math.abs(getCenterX(line) - getCenterX(title)) <= CENTER_TOLERANCE_EM * title.emWidth,
	);
	return centeredLines.length >= MIN_CENTERED_LINE_SHARE * block.length && !block.some((line) => line.isNumber);
}

function isLetterhead(blocks: readonly CellLine[][]): boolean {
	return (
		blocks.length === 2 &&
		blocks.every((block) => isCenteredBlock(block) && block[0].words.length > 1 && isAllCapitals(block[0].text))
	);
}

/** Each signer's title has an instruction in parentheses below it. */
function isSignatureRow(blocks: readonly CellLine[][]): boolean {
	return blocks.every((block) => isCenteredBlock(block) && block.some((line) => line.text.startsWith("(")));
}

function hasPageTitle(blocks: readonly CellLine[][]): boolean {
	const minTitleHeight = MIN_TITLE_SIZE_RATIO * Math.min(...blocks.map(([firstLine]) => getHeight(firstLine)));
	return blocks.some(
		(block) =>
			block.length > 1 &&
			isCenteredBlock(block) &&
			isAllCapitals(block[0].text) &&
			getHeight(block[0]) >= minTitleHeight,
	);
}

/** Returns independent blocks of text that stand side by side like table columns, or undefined for other lines. */
export function findSideBySideBlocks(lines: readonly Line[], grid: ColumnGrid): Line[][] | undefined {
	const blockCount = grid.gutters.length + 1;
	if (blockCount > MAX_BLOCK_COUNT) return undefined;
	const blocks = groupByColumn(createCellLines(lines, grid), blockCount);
	if (blocks.some((block) => block.length === 0 || block.length > MAX_BLOCK_LINE_COUNT)) return undefined;
	return isLetterhead(blocks) || isSignatureRow(blocks) || hasPageTitle(blocks) ? blocks.map(groupLines) : undefined;
}
