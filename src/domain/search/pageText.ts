import { getBoundingRect, type Rect } from "@/domain/geometry";
import { analyzeLayout } from "@/domain/layout/analyzeLayout";
import type { LayoutElement, LayoutOptions, LayoutTable } from "@/domain/layout/LayoutElement";
import { listOcrWords, type OcrBlock, type OcrWord } from "@/domain/ocr";
import { foldPreservingOffsets, type TextRange } from "./textRanges";

/** Joining wrapped lines may remove this hyphen from a paragraph's text. */
const TRAILING_HYPHEN = /(?<=.)[-\u2010\u00ad]$/;

/** A page as one string, with the offsets of its layout elements and words in that string. */
export type PageText = {
	/** Elements are separated by a blank line, table rows by a line feed and cells by a tab. */
	text: string;
	foldedText: string;
	elements: (TextRange & { element: LayoutElement })[];
	words: (TextRange & { box: Rect })[];
};

/** A table holds only strings, so each token of a cell is paired with an unused word, preferably in the cell's column. */
function listTableWords({ rows, columns, box }: LayoutTable, blocks: readonly OcrBlock[]): OcrWord[] {
	const unusedWords = listOcrWords(blocks).filter(
		({ box: { x, y, w, h } }) => x + w > box.x && x < box.x + box.w && y + h / 2 > box.y && y + h / 2 < box.y + box.h,
	);
	function takeWord(token: string, columnIndex: number): OcrWord[] {
		const { left, right } = columns[columnIndex];
		const candidates = unusedWords.filter((word) => word.text === token);
		const word = candidates.find(({ box: { x, w } }) => x + w > left && x < right) ?? candidates.at(0);
		return word ? unusedWords.splice(unusedWords.indexOf(word), 1) : [];
	}
	return rows.flatMap((cells) =>
		cells.flatMap((cell, columnIndex) => cell.split(/\s/).flatMap((token) => takeWord(token, columnIndex))),
	);
}

export function createPageText(blocks: readonly OcrBlock[], options?: LayoutOptions): PageText {
	let text = "";
	const elements: PageText["elements"] = [];
	const words: PageText["words"] = [];
	for (const element of analyzeLayout(blocks, options)) {
		const isTable = element.kind === "table";
		if (text !== "") text += "\n\n";
		let offset = text.length;
		text += isTable ? element.rows.map((cells) => cells.join("\t")).join("\n") : element.text;
		elements.push({ element, start: offset, end: text.length });
		for (const word of isTable ? listTableWords(element, blocks) : element.lines.flatMap((line) => line.words)) {
			const wordText = word.text.replace(TRAILING_HYPHEN, "");
			const start = text.indexOf(wordText, offset);
			if (start === -1) continue;
			offset = start + wordText.length;
			words.push({ start, end: offset, box: word.box });
		}
	}
	return { text, foldedText: foldPreservingOffsets(text), elements, words };
}

/** Returns one rectangle per line around the words that range touches. */
export function getRangeRects(pageText: PageText, range: TextRange): Rect[] {
	const rects: Rect[] = [];
	for (const { box } of pageText.words.filter((word) => word.start < range.end && word.end > range.start)) {
		const previous = rects.at(-1);
		const continuesLine = previous && box.x > previous.x && box.y + box.h / 2 < previous.y + previous.h;
		if (continuesLine) rects[rects.length - 1] = getBoundingRect([previous, box]);
		else rects.push(box);
	}
	return rects;
}
