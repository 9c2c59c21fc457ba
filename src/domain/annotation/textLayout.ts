import { getBoundingRect, type Size } from "@/domain/geometry";
import type { OcrBlock } from "@/domain/ocr";
import type { AnnotationOf, TextLine } from "./Annotation";

// Both are multiples of the font size, and leave room for stacked Vietnamese diacritics.
const LINE_HEIGHT = 1.4;
const BASELINE_OFFSET = 1.1;

/** Returns the advance of text at font size 1, without kerning. */
export type MeasureText = (text: string) => number;

/** In display space. characterXs has the start of each character and then the end of the line. */
type PositionedLine = { text: string; fontSize: number; baselineY: number; characterXs: number[] };

function wrapParagraph(paragraph: string, maxWidth: number, measureText: MeasureText): string[] {
	const [firstWord, ...words] = paragraph.split(/\s/);
	const lines = [firstWord];
	for (const word of words) {
		const extendedLine = `${lines[lines.length - 1]} ${word}`;
		if (measureText(extendedLine) <= maxWidth) lines[lines.length - 1] = extendedLine;
		else lines.push(word);
	}
	return lines;
}

/** maxWidth is a multiple of the font size. */
export function wrapText(text: string, maxWidth: number, measureText: MeasureText): TextLine[] {
	const paragraphs = text.normalize("NFC").split(/\r?\n/);
	return paragraphs
		.flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText))
		.map((lineText) => {
			const offsets = [0];
			for (const character of lineText) offsets.push(offsets[offsets.length - 1] + measureText(character));
			return { text: lineText, offsets };
		});
}

export function getTextSize(lines: readonly TextLine[], fontSize: number): Size {
	const width = Math.max(...lines.flatMap((line) => line.offsets)) * fontSize;
	return { width, height: lines.length * LINE_HEIGHT * fontSize };
}

export function getFontSize({ rect, payload }: AnnotationOf<"text">): number {
	return rect.h / (payload.lines.length * LINE_HEIGHT);
}

/** The preview and the PDF both draw these positions. */
export function layOutTextLines(annotation: AnnotationOf<"text">): PositionedLine[] {
	const { rect, payload } = annotation;
	const fontSize = getFontSize(annotation);
	return payload.lines.map(({ text, offsets }, lineIndex) => ({
		text,
		fontSize,
		baselineY: rect.y + (lineIndex * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
		characterXs: offsets.map((offset) => rect.x + offset * fontSize),
	}));
}

/** Returns the words of annotation, for the searchable text of its page. */
export function getTextMarkBlocks(annotation: AnnotationOf<"text">): OcrBlock[] {
	return layOutTextLines(annotation).flatMap(({ text, fontSize, baselineY, characterXs }) => {
		const getX = (textOffset: number): number => characterXs[[...text.slice(0, textOffset)].length];
		const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
			text: word,
			box: {
				x: getX(index),
				y: baselineY - BASELINE_OFFSET * fontSize,
				w: getX(index + word.length) - getX(index),
				h: LINE_HEIGHT * fontSize,
			},
		}));
		if (words.length === 0) return [];
		const box = getBoundingRect(words.map((word) => word.box));
		return [{ box, lines: [{ text, box, words }] }];
	});
}
