import type { Rotation } from "@/domain/geometry";
import type { OcrWord } from "@/domain/ocr";
import type { Bounds } from "./bounds";
import { estimateTextWidthEm } from "./glyphMetrics";

/** A word in a frame where its text runs left to right. source keeps the input's box. */
export interface Word extends Bounds {
	text: string;
	/** The expected width of text in an average typeface. */
	widthEm: number;
	/** The clockwise rotation of the text on the page. */
	textRotation: Rotation;
	source: OcrWord;
}

export function createWord(source: OcrWord, textRotation: Rotation): Word {
	const { x, y, w, h } = source.box;
	const text = source.text.trim();
	const widthEm = estimateTextWidthEm(text);
	switch (textRotation) {
		case 0:
			return { left: x, right: x + w, top: y, bottom: y + h, text, widthEm, textRotation, source };
		case 90:
			return { left: y, right: y + h, top: -x - w, bottom: -x, text, widthEm, textRotation, source };
		case 180:
			return { left: -x - w, right: -x, top: -y - h, bottom: -y, text, widthEm, textRotation, source };
		case 270:
			return { left: -y - h, right: -y, top: x, bottom: x + w, text, widthEm, textRotation, source };
	}
}

/** Returns the font size that the widths of words imply. */
export function estimateEmWidth(words: readonly Word[]): number {
	let totalWidth = 0;
	let totalWidthEm = 0;
	for (const word of words) {
		totalWidth += word.right - word.left;
		totalWidthEm += word.widthEm;
	}
	return totalWidth / totalWidthEm;
}
