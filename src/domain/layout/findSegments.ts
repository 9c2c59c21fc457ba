import type { Rect } from "@/domain/geometry";
import type { OcrBlock, OcrWord } from "@/domain/ocr";
import { sumNumbers } from "@/lib/math";
import { createSegment, estimateEmWidth, type Segment } from "./Segment";
import { splitBetween } from "./splitBetween";

/** Words are neighbours when they share this fraction of the shorter word's height. */
const MIN_VERTICAL_OVERLAP_RATIO = 0.55;
const MAX_WORD_GAP_EM = 0.9;
const MIN_SKEW_SAMPLE_WORD_COUNT = 3;

interface WordNode {
	word: OcrWord;
	previous?: WordNode;
	next?: WordNode;
}

/** A line without word boxes counts as one word. */
function collectWords(blocks: readonly OcrBlock[]): OcrWord[] {
	return blocks
		.flatMap((block) => block.lines)
		.flatMap((line) => (line.words.length > 0 ? line.words : [{ text: line.text, box: line.box }]))
		.filter((word) => word.text.trim() !== "");
}

function linkIfNearest(left: WordNode, right: WordNode): void {
	if (!left.next || right.word.box.x < left.next.word.box.x) left.next = right;
	if (!right.previous || left.word.box.x > right.previous.word.box.x) right.previous = left;
}

/** Chains words that are each other's nearest horizontal neighbour. A chain follows a skewed or curved line. */
function chainWords(words: readonly OcrWord[]): OcrWord[][] {
	const nodes = words.map((word): WordNode => ({ word, previous: undefined, next: undefined }));
	nodes.sort((first, second) => first.word.box.y - second.word.box.y || first.word.box.x - second.word.box.x);
	nodes.forEach((upper, upperIndex) => {
		const { x, y, h } = upper.word.box;
		for (let index = upperIndex + 1; index < nodes.length; index++) {
			const { box } = nodes[index].word;
			const overlap = y + h - box.y;
			if (overlap < 0) break;
			if (overlap < MIN_VERTICAL_OVERLAP_RATIO * Math.min(box.h, h)) continue;
			if (x <= box.x) linkIfNearest(upper, nodes[index]);
			else linkIfNearest(nodes[index], upper);
		}
	});
	return nodes
		.filter((node) => node.previous?.next !== node)
		.map((head) => {
			const chain = [head.word];
			for (let node = head; node.next?.previous === node; node = node.next) chain.push(node.next.word);
			return chain;
		});
}

function splitAtWideGaps(chain: readonly OcrWord[]): OcrWord[][] {
	const maxGap = MAX_WORD_GAP_EM * estimateEmWidth(chain);
	return splitBetween(chain, (previous, next) => next.box.x - previous.box.x - previous.box.w > maxGap);
}

function measureBaseline(first: Rect, last: Rect): { slope: number; length: number } {
	const length = last.x + last.w / 2 - first.x - first.w / 2;
	return { slope: (last.y + last.h - first.y - first.h) / length, length };
}

/** Returns dy/dx of the page's baselines: the median slope of wordRuns, weighted by length. */
function estimateSkew(wordRuns: readonly OcrWord[][]): number {
	const baselines = wordRuns
		.filter((words) => words.length >= MIN_SKEW_SAMPLE_WORD_COUNT)
		.map((words) => measureBaseline(words[0].box, words[words.length - 1].box))
		.filter(({ length }) => length > 0)
		.sort((first, second) => first.slope - second.slope);
	let remainingLength = sumNumbers(baselines.map(({ length }) => length)) / 2;
	for (const { slope, length } of baselines) {
		remainingLength -= length;
		if (remainingLength <= 0) return slope;
	}
	return 0;
}

/** Regroups the words of blocks into segments by geometry alone. Every word is in exactly one segment. */
export function findSegments(blocks: readonly OcrBlock[]): Segment[] {
	const chains = chainWords(collectWords(blocks));
	const wordRuns = chains.flatMap(splitAtWideGaps);
	const skew = estimateSkew([...chains, ...wordRuns]);
	return wordRuns.map((words) => createSegment(words, skew));
}
