import type { Annotation } from "@/domain/annotation/Annotation";
import { filterOcrWords } from "@/domain/filterOcrWords";
import type { Rect } from "@/domain/geometry";
import { listOcrLines, type OcrBlock, type OcrWord } from "@/domain/ocr";
import { containsPoint, getOverlapSize, getRectCenter, inflateRect } from "@/domain/rects";
import { compactText } from "./redactedTerms";

// Shares of a word box's shorter side. The boxes of adjacent lines overlap, so more is tolerated vertically.
const MAX_KEPT_OVERLAP = { width: 0.1, height: 0.3 };
const PADDING_SHARE = 0.12;

/** Adds a margin for the accents and italic overhangs that a word's box omits. */
export function padWordRect(rect: Rect): Rect {
	return inflateRect(rect, Math.min(rect.w, rect.h) * PADDING_SHARE);
}

/** Returns true if one of rects hides any letter of word. */
export function isWordCovered({ box }: OcrWord, rects: readonly Rect[]): boolean {
	const shorterSide = Math.min(box.w, box.h);
	return rects.some((rect) => {
		if (shorterSide === 0) return containsPoint(rect, getRectCenter(box));
		const { width, height } = getOverlapSize(box, rect);
		return width > shorterSide * MAX_KEPT_OVERLAP.width && height > shorterSide * MAX_KEPT_OVERLAP.height;
	});
}

/** Returns the texts of each run of adjacent words that rects cover. */
export function listCoveredPhrases(blocks: readonly OcrBlock[], rects: readonly Rect[]): string[][] {
	return listOcrLines(blocks).flatMap((line) => {
		const phrases: string[][] = [[]];
		for (const word of line.words) {
			if (isWordCovered(word, rects)) phrases[phrases.length - 1].push(word.text);
			else phrases.push([]);
		}
		return phrases.filter((phrase) => phrase.length > 0);
	});
}

/** Returns true if rect is on the line or an adjacent one, at any distance along it. */
function isBesideLine(rect: Rect, lineBox: Rect): boolean {
	const { width, height } = getOverlapSize(inflateRect(lineBox, Math.min(lineBox.w, lineBox.h)), rect);
	return (lineBox.w >= lineBox.h ? height : width) > 0;
}

/**
 * A scanner's invisible text often lies beside the printed words, where no box covers it. Returns layerBlocks without
 * the lines near rects, and without the words that recognizedBlocks has inside rects.
 */
export function dropUnreliableWords(
	layerBlocks: readonly OcrBlock[],
	recognizedBlocks: readonly OcrBlock[],
	rects: readonly Rect[],
): OcrBlock[] {
	const coveredTexts = new Set(listCoveredPhrases(recognizedBlocks, rects).flat().map(compactText));
	const nearbyLines = listOcrLines(layerBlocks).filter(({ box }) => rects.some((rect) => isBesideLine(rect, box)));
	const nearbyWords = new Set(nearbyLines.flatMap(({ words }) => words));
	return filterOcrWords(layerBlocks, (word) => !nearbyWords.has(word) && !coveredTexts.has(compactText(word.text)));
}

export function getRedactionRects(annotations: readonly Annotation[], pageIndex: number): Rect[] {
	return annotations.filter(({ kind, page }) => kind === "redact" && page === pageIndex).map(({ rect }) => rect);
}
