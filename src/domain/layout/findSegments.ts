import { getMedian } from "@/lib/math";
import { getWeightedQuantile, mapAdjacent, splitBetween } from "@/lib/sequences";
import { getCenterX, getHeight } from "./bounds";
import { createSegment, type Segment } from "./Segment";
import { hasLetter, isListMarker, isNumeric, startsWithLowercase } from "./textPatterns";
import { estimateEmWidth, type Word } from "./Word";

/** Words are neighbours when they share this fraction of the shorter word's height. */
const MIN_VERTICAL_OVERLAP_RATIO = 0.6;
const MAX_WORD_GAP_EM = 0.85;
/** On a page with wide spaces, as in a scan's text layer, a gap must also be this many times the usual space. */
const MAX_WORD_GAP_SPACES = 1.7;
/** If the usual gap is wider, the page is a table of lowercase words. */
const MAX_SPACE_EM = 1.2;
const MAX_LIST_MARKER_GAP_EM = 3;
/** Such an amount cannot continue the number before it, however narrow the gap is. */
const GROUPED_DIGITS = /^\d{1,3}([.,]\d{3})+([.,]\d{1,2})?$/;
const MIN_SKEW_SAMPLE_WORD_COUNT = 2;
const LONG_RUN_WORD_COUNT = 5;

interface WordNode {
	word: Word;
	height: number;
	previous: WordNode | undefined;
	next: WordNode | undefined;
}

/** Chains words that are each other's nearest horizontal neighbour. A chain follows a skewed or curved line. */
function chainWords(words: readonly Word[]): Word[][] {
	const nodes = words.map(
		(word): WordNode => ({ word, height: getHeight(word), previous: undefined, next: undefined }),
	);
	nodes.sort((first, second) => first.word.top - second.word.top || first.word.left - second.word.left);
	nodes.forEach((upper, upperIndex) => {
		for (let index = upperIndex + 1; index < nodes.length; index++) {
			const lower = nodes[index];
			const overlap = upper.word.bottom - lower.word.top;
			if (overlap < 0) break;
			if (overlap < MIN_VERTICAL_OVERLAP_RATIO * upper.height && overlap < MIN_VERTICAL_OVERLAP_RATIO * lower.height)
				continue;
			const first = upper.word.left <= lower.word.left ? upper : lower;
			const second = first === upper ? lower : upper;
			if (!first.next || second.word.left < first.next.word.left) first.next = second;
			if (!second.previous || first.word.left > second.previous.word.left) second.previous = first;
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

function endsDotLeader(word: Word, previous: Word | undefined): boolean {
	return word.text === "." ? previous?.text === "." : word.text.endsWith("....");
}

function measureMaxWordGapEm(chains: readonly Word[][]): number {
	const gaps = chains.flatMap((chain) => {
		const emWidth = estimateEmWidth(chain);
		return mapAdjacent(chain, (previous, next) => ({
			widthEm: (next.left - previous.right) / emWidth,
			text: next.text,
		}));
	});
	const spaces = gaps.filter(({ text }) => startsWithLowercase(text));
	const spaceEm = getMedian(spaces.map(({ widthEm }) => widthEm));
	const isProse = spaces.length > gaps.length / 2 && spaceEm <= MAX_SPACE_EM;
	return isProse ? Math.max(MAX_WORD_GAP_SPACES * spaceEm, MAX_WORD_GAP_EM) : MAX_WORD_GAP_EM;
}

/** A list marker stays with its item, so that a list is not taken for two columns. A dot leader counts as a gap. */
function splitAtWideGaps(chain: readonly Word[], maxWordGapEm: number): Word[][] {
	const emWidth = estimateEmWidth(chain);
	const hasGapBefore = (index: number, minGapEm: number): boolean =>
		index === 0 || chain[index].left - chain[index - 1].right > minGapEm * emWidth;
	return splitBetween(chain, (previous, next, index) => {
		if (next.text === ".") return hasGapBefore(index, MAX_LIST_MARKER_GAP_EM);
		if (!hasGapBefore(index, maxWordGapEm)) {
			return (
				isNumeric(next.text) &&
				(endsDotLeader(previous, chain[index - 2]) || (isNumeric(previous.text) && GROUPED_DIGITS.test(next.text)))
			);
		}
		const followsMarker = hasGapBefore(index - 1, maxWordGapEm) && isListMarker(previous.text) && hasLetter(next.text);
		return !followsMarker || hasGapBefore(index, MAX_LIST_MARKER_GAP_EM);
	});
}

/** Returns dy/dx of the page's baselines: the median slope of wordRuns, weighted by length. */
function estimateSkew(wordRuns: readonly Word[][]): number {
	const getLength = (words: Word[]): number => getCenterX(words[words.length - 1]) - getCenterX(words[0]);
	const samples = wordRuns.filter((words) => words.length >= MIN_SKEW_SAMPLE_WORD_COUNT && getLength(words) > 0);
	return getWeightedQuantile(
		samples,
		0.5,
		(words) => (words[words.length - 1].bottom - words[0].bottom) / getLength(words),
		getLength,
	);
}

function removeSkew(word: Word, skew: number): Word {
	const { left, right, top, bottom, text, widthEm, textRotation, source } = word;
	const shiftX = skew * bottom;
	const shiftY = -skew * getCenterX(word);
	return {
		left: left + shiftX,
		right: right + shiftX,
		top: top + shiftY,
		bottom: bottom + shiftY,
		text,
		widthEm,
		textRotation,
		source,
	};
}

/** Groups words into deskewed segments by geometry alone. Every word is in exactly one segment. */
export function findSegments(words: readonly Word[]): Segment[] {
	const chains = chainWords(words);
	const maxWordGapEm = measureMaxWordGapEm(chains);
	const runsByChain = chains.map((chain) => splitAtWideGaps(chain, maxWordGapEm));
	// A chain can join text columns whose baselines are offset, so it is measured whole only when its runs are short.
	const skew = estimateSkew(
		runsByChain.flatMap((runs) => (runs.some((run) => run.length >= LONG_RUN_WORD_COUNT) ? runs : [runs.flat()])),
	);
	return runsByChain.flat().map((run) => createSegment(run.map((word) => removeSkew(word, skew))));
}
