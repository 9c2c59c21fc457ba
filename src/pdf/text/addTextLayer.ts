import type { PDFPage } from "@cantoo/pdf-lib";
import type { OcrBlock, OcrWord } from "@/domain/ocr";
import { clampNumber } from "@/lib/math";
import { createTextEncoder, type EncodeText } from "./createTextEncoder";
import type { InterFont } from "./embedInterFont";

/** The operands of the PDF operator cm. */
export type PdfMatrix = readonly [number, number, number, number, number, number];

/** The parts of the em square above and below the baseline. The square is as high as a line's tallest word. */
const ASCENT = 0.8;
const DESCENT = 0.2;
const INVISIBLE_RENDERING_MODE = 3;

function normalizeWords(words: readonly OcrWord[]): OcrWord[] {
	return words
		.map(({ text, box }) => ({ text: text.normalize("NFC").replace(/\s+/g, " ").trim(), box }))
		.filter((word) => word.text !== "");
}

/** Words share a font size and, unless the line is skewed, a baseline, so that viewers extract them as one line. */
function createLineOperators(words: readonly OcrWord[], encodeText: EncodeText): string[] {
	const tallestBox = words.map((word) => word.box).reduce((tallest, box) => (box.h > tallest.h ? box : tallest));
	const fontSize = tallestBox.h;
	const spaceOperators = encodeText(" ").operators;
	let top = tallestBox.y;
	return words.map(({ text, box }, index) => {
		const tolerance = DESCENT * fontSize;
		top = clampNumber(top, box.y + box.h - fontSize - tolerance, box.y + tolerance);
		const { operators, width } = encodeText(text);
		const textMatrix = [box.w / width, 0, 0, -fontSize, box.x, top + ASCENT * fontSize];
		const operands = textMatrix.map((value) => Math.round(value * 10) / 10).join(" ");
		return `${operands} Tm ${operators} ${index < words.length - 1 ? spaceOperators : ""}`;
	});
}

/**
 * Adds the words of blocks to page as invisible text in one content stream. Their boxes are in display space, whose
 * origin is the top left of the page as shown; displayToPage maps that space to the page's user space.
 */
export function addTextLayer(
	page: PDFPage,
	font: InterFont,
	blocks: readonly OcrBlock[],
	displayToPage: PdfMatrix,
): void {
	const lines = blocks
		.flatMap((block) => block.lines.map((line) => normalizeWords(line.words)))
		.filter((words) => words.length > 0);
	if (lines.length === 0) return;
	const pageText = lines.flatMap((words) => words.map((word) => `${word.text} `)).join("");
	const encodeText = createTextEncoder(page, font, pageText);
	const content = [
		`q ${displayToPage.map((value) => value.toFixed(4)).join(" ")} cm BT ${INVISIBLE_RENDERING_MODE} Tr`,
		...lines.flatMap((words) => createLineOperators(words, encodeText)),
		"ET Q",
	].join("\n");
	const { context } = page.doc;
	page.node.addContentStream(context.register(context.flateStream(content)));
}
