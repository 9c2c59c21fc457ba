import type { Annotation } from "@/domain/annotation/Annotation";
import type { Rect } from "@/domain/geometry";
import { listOcrLines, type OcrBlock, type OcrWord } from "@/domain/ocr";
import { containsPoint, getOverlapSize, getRectCenter, inflateRect } from "@/domain/rects";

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

export function getRedactionRects(annotations: readonly Annotation[], pageIndex: number): Rect[] {
	return annotations.filter(({ kind, page }) => kind === "redact" && page === pageIndex).map(({ rect }) => rect);
}
