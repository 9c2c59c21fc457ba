import { z } from "zod";
import { type Rect, rectSchema } from "./geometry";

const ocrWordSchema = z.object({ text: z.string(), box: rectSchema });
export type OcrWord = z.infer<typeof ocrWordSchema>;

const ocrLineSchema = ocrWordSchema.extend({ words: z.array(ocrWordSchema) });
export type OcrLine = z.infer<typeof ocrLineSchema>;

/** Lines as the recognizer grouped them. Neither the grouping nor the order is reliable; domain/layout rebuilds both. */
export const ocrBlockSchema = z.object({ box: rectSchema, lines: z.array(ocrLineSchema) });
export type OcrBlock = z.infer<typeof ocrBlockSchema>;

/** Returns a copy of blocks with mapBox applied to the box of every block, line and word. */
export function mapOcrBoxes(blocks: readonly OcrBlock[], mapBox: (box: Rect) => Rect): OcrBlock[] {
	return blocks.map((block) => ({
		box: mapBox(block.box),
		lines: block.lines.map((line) => ({
			text: line.text,
			box: mapBox(line.box),
			words: line.words.map((word) => ({ text: word.text, box: mapBox(word.box) })),
		})),
	}));
}

export function listOcrLines(blocks: readonly OcrBlock[]): OcrLine[] {
	return blocks.flatMap((block) => block.lines);
}

export function listOcrWords(blocks: readonly OcrBlock[]): OcrWord[] {
	return listOcrLines(blocks).flatMap((line) => line.words);
}
