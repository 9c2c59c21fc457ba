import { getBoundingRect } from "@/domain/geometry";
import type { OcrLine } from "@/domain/ocr";
import { getMedian } from "@/lib/math";
import { findMaximum, getWeightedQuantile } from "@/lib/sequences";
import { type Bounds, getCenterY, getHeight } from "./bounds";
import { FONT_ASCENT_EM, FONT_DESCENT_EM } from "./glyphMetrics";
import { joinWords } from "./joinText";
import { estimateEmWidth, type Word } from "./Word";

/** Consecutive words on one baseline. The vertical bounds are those of the median word. */
export interface Segment extends Bounds {
	text: string;
	words: Word[];
	/** The unit of horizontal thresholds. */
	emWidth: number;
}

/** words must be ordered left to right and not empty. */
export function createSegment(words: Word[]): Segment {
	if (words.length === 1) {
		const { left, right, top, bottom, text, widthEm } = words[0];
		return { left, right, top, bottom, text, words, emWidth: (right - left) / widthEm };
	}
	// Two words have no median, and the shorter one may be a bullet or a superscript.
	const sample = words.length === 2 ? [findMaximum(words, (word) => word.text.length)] : words;
	const centerY = getMedian(sample.map(getCenterY));
	const height = getMedian(sample.map(getHeight));
	return {
		left: words[0].left,
		right: words[words.length - 1].right,
		top: centerY - height / 2,
		bottom: centerY + height / 2,
		text: joinWords(words),
		words,
		emWidth: estimateEmWidth(words),
	};
}

/** Returns the font size that the fraction quantile of the characters in segments does not exceed. */
export function estimateFontSize(segments: readonly Segment[], quantile = 0.5): number {
	return (
		getWeightedQuantile(segments, quantile, getHeight, (segment) => segment.text.length) /
		(FONT_ASCENT_EM + FONT_DESCENT_EM)
	);
}

/** Returns segment with the input's own words and coordinates. */
export function convertToOcrLine(segment: Segment): OcrLine {
	const words = segment.words.map((word) => word.source);
	return { text: segment.text, words, box: getBoundingRect(words.map((word) => word.box)) };
}
