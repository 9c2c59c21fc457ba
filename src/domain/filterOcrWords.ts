import { getBoundingRect, type Rect } from "./geometry";
import { mapOcrBoxes, type OcrBlock, type OcrWord } from "./ocr";

/** A word's box includes the space above and below its letters, which a crop may cut. */
const LEADING_SHARE = 0.25;

/** Returns blocks with only the words that satisfy isKept. The text and box of each line are rebuilt from those words. */
export function filterOcrWords(blocks: readonly OcrBlock[], isKept: (word: OcrWord) => boolean): OcrBlock[] {
	return blocks.flatMap((block) => {
		const lines = block.lines
			.map((line) => line.words.filter(isKept))
			.filter((words) => words.length > 0)
			.map((words) => ({
				text: words.map((word) => word.text).join(" "),
				box: getBoundingRect(words.map((word) => word.box)),
				words,
			}));
		return lines.length > 0 ? [{ box: getBoundingRect(lines.map((line) => line.box)), lines }] : [];
	});
}

export function isWordInRect({ box }: OcrWord, rect: Rect): boolean {
	const leading = box.h * LEADING_SHARE;
	return (
		box.x >= rect.x &&
		box.x + box.w <= rect.x + rect.w &&
		box.y + leading >= rect.y &&
		box.y + box.h - leading <= rect.y + rect.h
	);
}

/** Returns the words that cropRect shows in full, relative to its top left corner. */
export function cropOcrBlocks(blocks: readonly OcrBlock[], cropRect: Rect): OcrBlock[] {
	const keptBlocks = filterOcrWords(blocks, (word) => isWordInRect(word, cropRect));
	return mapOcrBoxes(keptBlocks, (box) => ({ ...box, x: box.x - cropRect.x, y: box.y - cropRect.y }));
}
