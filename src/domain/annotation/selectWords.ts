import { filterOcrWords } from "@/domain/filterOcrWords";
import { getBoundingRect, type Point, type Rect } from "@/domain/geometry";
import { listOcrLines, type OcrBlock, type OcrLine, type OcrWord } from "@/domain/ocr";
import { getOverlapSize, getRectCenter } from "@/domain/rects";

type WordInLine = { word: OcrWord; line: OcrLine };

function getDistanceToRect({ x, y }: Point, rect: Rect): number {
	return Math.hypot(Math.max(rect.x - x, 0, x - rect.x - rect.w), Math.max(rect.y - y, 0, y - rect.y - rect.h));
}

export function findNearestWord(blocks: readonly OcrBlock[], point: Point, maxDistance: number): WordInLine | null {
	let nearestWord: WordInLine | null = null;
	let nearestDistance = maxDistance;
	for (const line of listOcrLines(blocks)) {
		for (const word of line.words) {
			const distance = getDistanceToRect(point, word.box);
			if (distance > nearestDistance) continue;
			nearestWord = { word, line };
			nearestDistance = distance;
		}
	}
	return nearestWord;
}

/** Returns a negative number if box precedes reference in left-to-right text, and 0 if they coincide. */
function compareReadingOrder(box: Rect, reference: Rect): number {
	const verticalOffset = getRectCenter(box).y - getRectCenter(reference).y;
	return Math.abs(verticalOffset) > Math.max(box.h, reference.h) / 2 ? verticalOffset : box.x - reference.x;
}

/** Returns one rectangle per line around the words from start to end, in either order. Other columns are skipped. */
export function getWordRangeRects(blocks: readonly OcrBlock[], start: WordInLine, end: WordInLine): Rect[] {
	const words = new Set(start.line === end.line ? sliceLine(start, end) : listWordsAcrossLines(blocks, start, end));
	return filterOcrWords(blocks, (word) => words.has(word)).flatMap((block) => block.lines.map((line) => line.box));
}

/** Uses the line's own word order, which also holds for sideways text. */
function sliceLine({ line, word: startWord }: WordInLine, { word: endWord }: WordInLine): OcrWord[] {
	const indexes = [line.words.indexOf(startWord), line.words.indexOf(endWord)];
	return line.words.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

function listWordsAcrossLines(blocks: readonly OcrBlock[], start: WordInLine, end: WordInLine): OcrWord[] {
	const [firstBox, lastBox] = [start.word.box, end.word.box].sort(compareReadingOrder);
	const columnRect = getBoundingRect([start.line.box, end.line.box]);
	return listOcrLines(blocks)
		.filter((line) => getOverlapSize(line.box, columnRect).width > 0)
		.flatMap((line) => line.words)
		.filter(({ box }) => compareReadingOrder(box, firstBox) >= 0 && compareReadingOrder(box, lastBox) <= 0);
}
