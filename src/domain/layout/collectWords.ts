import type { Rotation } from "@/domain/geometry";
import { listOcrLines, type OcrBlock, type OcrLine } from "@/domain/ocr";
import { getMedian, sumNumbers } from "@/lib/math";
import { findMaximum, mapAdjacent } from "@/lib/sequences";
import { getHeight } from "./bounds";
import { estimateInkAscentEm, estimateInkDescentEm, FONT_ASCENT_EM, FONT_DESCENT_EM } from "./glyphMetrics";
import { createWord, type Word } from "./Word";

const ROTATIONS: readonly Rotation[] = [0, 90, 180, 270];
const LATIN_TEXT = /[0-9A-Za-zÀ-ưẠ-ỹ]/;
const BOX_STYLE_SAMPLE_WORD_COUNT = 120;
const MAX_HEIGHT_DEVIATION_RATIO = 0.3;

/** Returns undefined when the line does not show its direction. Other scripts may run right to left when upright. */
function detectTextRotation({ text, words }: OcrLine): Rotation | undefined {
	if (words.length < 2) return undefined;
	const first = words[0];
	const last = words[words.length - 1];
	if (!text.startsWith(first.text) || !LATIN_TEXT.test(first.text) || !LATIN_TEXT.test(last.text)) return undefined;
	const deltaX = last.box.x - first.box.x;
	const deltaY = last.box.y - first.box.y;
	if (Math.abs(deltaX) >= Math.abs(deltaY)) return deltaX >= 0 ? 0 : 180;
	if (sumNumbers(words.map(({ box }) => box.h - box.w)) <= 0) return undefined;
	return deltaY > 0 ? 90 : 270;
}

function estimateSizeFromInk(word: Word): number {
	return getHeight(word) / (estimateInkAscentEm(word.text) + estimateInkDescentEm(word.text));
}

/** OCR boxes hug the ink, so their heights follow the letters. A PDF's boxes have the height of the font. */
function hasTightBoxes(words: readonly Word[]): boolean {
	const sample = words.slice(0, BOX_STYLE_SAMPLE_WORD_COUNT).filter((word) => LATIN_TEXT.test(word.text));
	const getVariation = (sizes: number[]): number =>
		sumNumbers(mapAdjacent(sizes, (previous, next) => Math.abs(next - previous) / (next + previous)));
	return getVariation(sample.map(estimateSizeFromInk)) < getVariation(sample.map(getHeight));
}

function expandToFontBox(word: Word): Word {
	if (!LATIN_TEXT.test(word.text)) return word;
	const fontSize = estimateSizeFromInk(word);
	const baseline = word.bottom - fontSize * estimateInkDescentEm(word.text);
	return { ...word, top: baseline - fontSize * FONT_ASCENT_EM, bottom: baseline + fontSize * FONT_DESCENT_EM };
}

/** Punctuation, and a box that includes a rule or part of the next line, take the nearest regular word's height. */
function normalizeTightBoxes(lineWords: readonly Word[]): Word[] {
	const words = lineWords.map(expandToFontBox);
	const lineHeight = getMedian(words.map(getHeight));
	const isRegular = (word: Word): boolean =>
		Math.abs(getHeight(word) - lineHeight) <= MAX_HEIGHT_DEVIATION_RATIO * lineHeight;
	return words.map((word) => {
		if (isRegular(word)) return word;
		const neighbors = words.filter((other) => isRegular(other) && other.top < word.bottom && other.bottom > word.top);
		if (neighbors.length === 0) return word;
		const { top, bottom } = findMaximum(neighbors, (other) => -Math.abs(other.left - word.left));
		return { ...word, top, bottom };
	});
}

/**
 * Returns upright words with font-height boxes, in one group per text direction. The page's main direction is first.
 * A line without word boxes counts as one word.
 */
export function collectWords(blocks: readonly OcrBlock[]): Word[][] {
	const ocrLines = listOcrLines(blocks);
	const lineRotations = ocrLines.map(detectTextRotation);
	const pageRotation = findMaximum(ROTATIONS, (rotation) => lineRotations.filter((other) => other === rotation).length);
	const linesByRotation: Record<Rotation, Word[][]> = { 0: [], 90: [], 180: [], 270: [] };
	ocrLines.forEach(({ text, box, words }, index) => {
		const rotation = lineRotations[index] ?? pageRotation;
		const sources = (words.length > 0 ? words : [{ text, box }]).filter((source) => source.text.trim() !== "");
		if (sources.length > 0) linesByRotation[rotation].push(sources.map((source) => createWord(source, rotation)));
	});
	return [...new Set([pageRotation, ...ROTATIONS])]
		.map((rotation) => linesByRotation[rotation])
		.filter((lines) => lines.length > 0)
		.map((lines) => {
			const words = lines.flat();
			return hasTightBoxes(words) ? lines.flatMap(normalizeTightBoxes) : words;
		});
}
