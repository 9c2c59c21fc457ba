import type { Rect, Rotation } from "@/domain/geometry";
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

/** Returns box in the frame where text of textRotation runs left to right. */
export function getUprightBounds({ x, y, w, h }: Rect, textRotation: Rotation): Bounds {
	switch (textRotation) {
		case 0:
			return { left: x, right: x + w, top: y, bottom: y + h };
		case 90:
			return { left: y, right: y + h, top: -x - w, bottom: -x };
		case 180:
			return { left: -x - w, right: -x, top: -y - h, bottom: -y };
		case 270:
			return { left: -y - h, right: -y, top: x, bottom: x + w };
	}
}

export function createWord(source: OcrWord, textRotation: Rotation): Word {
	const { left, right, top, bottom } = getUprightBounds(source.box, textRotation);
	const text = source.text.trim();
	return { left, right, top, bottom, text, widthEm: estimateTextWidthEm(text), textRotation, source };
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
