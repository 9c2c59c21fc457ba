import type { OcrWord } from "@/domain/ocr";
import type { Bounds } from "./bounds";
import { joinWords } from "./joinText";

const FULL_WIDTH_CHARACTERS = /[\u3000-\u30ff\u3400-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
/** Tight boxes of lowercase words are short and a few boxes include noise, so a line's extent is a high quantile. */
const EXTENT_QUANTILE = 0.75;

/** Words on one baseline with no wide gap between them. The bounds have the page's skew removed. */
export interface Segment extends Bounds {
	text: string;
	words: OcrWord[];
	/** The unit of horizontal thresholds. Unlike a box height, it is the same for tight and loose boxes. */
	emWidth: number;
}

/** Assumes that a Latin character is half an em wide on average, and a CJK character one em. */
export function estimateEmWidth(words: readonly OcrWord[]): number {
	let totalWidth = 0;
	let characters = "";
	for (const { text, box } of words) {
		totalWidth += box.w;
		characters += text;
	}
	return (2 * totalWidth) / (characters.length + (characters.match(FULL_WIDTH_CHARACTERS)?.length ?? 0));
}

function getQuantile(values: readonly number[], quantile: number): number {
	return new Float64Array(values).sort()[Math.round(quantile * (values.length - 1))];
}

/** words are ordered left to right, and skew is dy/dx of the page's baselines. */
export function createSegment(words: OcrWord[], skew: number): Segment {
	const tops = words.map(({ box }) => box.y - skew * (box.x + box.w / 2));
	const bottoms = words.map(({ box }, index) => tops[index] + box.h);
	const top = getQuantile(tops, 1 - EXTENT_QUANTILE);
	const lastBox = words[words.length - 1].box;
	return {
		text: joinWords(words),
		words,
		emWidth: estimateEmWidth(words),
		left: words[0].box.x + skew * top,
		right: lastBox.x + lastBox.w + skew * top,
		top,
		bottom: getQuantile(bottoms, EXTENT_QUANTILE),
	};
}
