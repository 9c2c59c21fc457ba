import { getBoundingRect } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";

const MARGIN = 40;
const CHARACTER_WIDTH = 6;
const LINE_HEIGHT = 12;
const LINE_PITCH = 16;

/** Lays text out in a monospaced grid, one block per non-empty line. */
export function createOcrBlocks(text: string): OcrBlock[] {
	return text.split("\n").flatMap((lineText, lineIndex) => {
		const words = [...lineText.matchAll(/\S+/g)].map((match) => ({
			text: match[0],
			box: {
				x: MARGIN + match.index * CHARACTER_WIDTH,
				y: MARGIN + lineIndex * LINE_PITCH,
				w: match[0].length * CHARACTER_WIDTH,
				h: LINE_HEIGHT,
			},
		}));
		if (words.length === 0) return [];
		const box = getBoundingRect(words.map((word) => word.box));
		return [{ box, lines: [{ text: words.map((word) => word.text).join(" "), box, words }] }];
	});
}
