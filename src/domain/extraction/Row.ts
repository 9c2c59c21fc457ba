import { getBoundingRect, type Rect } from "@/domain/geometry";
import { groupRows } from "@/domain/layout/groupRows";
import { mapOcrBoxes, type OcrBlock, type OcrLine } from "@/domain/ocr";
import { foldText } from "@/domain/text/foldText";
import type { Field } from "./Extraction";
import { estimateSkew } from "./estimateSkew";

/** A page's recognized lines, or its plain text. */
export type SourcePage = { ocrBlocks: readonly OcrBlock[] } | string;

/** The text at one height of a page. A tab stands for a wide gap. */
export type Row = {
	text: string;
	/** text without case, diacritics and letters misread for digits, at the same offsets. Patterns match this. */
	foldedText: string;
	pageIndex: number;
	/** Empty for plain text. */
	words: { start: number; end: number; box: Rect }[];
};

/** A range of a row's text. */
export type Span = { row: Row; start: number; end: number };

/** Borders and watermarks are recognized as rows of one- and two-letter fragments. */
const LEGIBLE_TEXT = /[a-z\d]{3}|\d[.,/ ]\d|:\s?\d/;
const DIGIT_LIKE_TOKEN = /(?<![a-z\d])[\doil](?:[\doil.,/]|-(?=[\do]\d)){2,}(?![a-ce-z\d])/g;
/** Short codes such as "12B5" are common, so "S" and "B" count as digits only inside a long number. */
const NUMBER_WITH_LETTER = /(?<![a-z\d])(?=[\dsb.,/]{6})\d[\d.,/]*[sb][.,/]?\d[\d.,/]*(?![a-ce-z\d])/g;
const MIN_MARGIN_LINE_ASPECT_RATIO = 3;

function repairDigits(foldedText: string): string {
	return foldedText
		.replace(NUMBER_WITH_LETTER, (token) => token.replace("s", "5").replace("b", "8"))
		.replace(DIGIT_LIKE_TOKEN, (token) =>
			/\d.*\d/.test(token) ? token.replace(/o/g, "0").replace(/[il](?=.*\d)/g, "1") : token,
		);
}

/** Drops the combining marks that have no precomposed form, which would shift the offsets of the folded text. */
function composeText(text: string): string {
	return text.normalize("NFC").replace(/[\u0300-\u036f]/g, "");
}

function createRow(text: string, pageIndex: number, words: Row["words"]): Row {
	return { text, foldedText: repairDigits(foldText(text).replace(/[−–—]/g, "-")), pageIndex, words };
}

function shearBox(box: Rect, slope: number): Rect {
	return { ...box, y: box.y + slope * (box.x + box.w / 2) };
}

/** Without word boxes to show its direction, a line printed along the margin would join the row at its centre. */
function isMarginLine({ words, box, text }: OcrLine): boolean {
	return words.length === 0 && text.includes(" ") && box.h > MIN_MARGIN_LINE_ASPECT_RATIO * box.w;
}

function readBlockRows(pageBlocks: readonly OcrBlock[], pageIndex: number): Row[] {
	const blocks = pageBlocks.map(({ box, lines }) => ({ box, lines: lines.filter((line) => !isMarginLine(line)) }));
	const slope = estimateSkew(blocks.flatMap((block) => block.lines.map((line) => line.box)));
	return groupRows(mapOcrBoxes(blocks, (box) => shearBox(box, -slope))).map(({ segments }) => {
		let text = "";
		const words: Row["words"] = [];
		for (const segment of segments) {
			for (const [wordIndex, word] of segment.words.entries()) {
				if (text !== "") text += wordIndex === 0 ? "\t" : " ";
				const start = text.length;
				text += composeText(word.text).trim().replace(/\s+/g, " ");
				words.push({ start, end: text.length, box: shearBox(word.box, slope) });
			}
		}
		return createRow(text, pageIndex, words);
	});
}

function readTextRows(text: string, pageIndex: number): Row[] {
	return composeText(text)
		.split("\n")
		.map((line) => createRow(line.trim().replace(/\s{2,}/g, "\t"), pageIndex, []));
}

/** Returns the rows of all pages from top to bottom, whatever the order of the recognized lines. */
export function readRows(pages: readonly SourcePage[]): Row[] {
	return pages
		.flatMap((page, index) =>
			typeof page === "string" ? readTextRows(page, index) : readBlockRows(page.ocrBlocks, index),
		)
		.filter((row) => LEGIBLE_TEXT.test(row.foldedText));
}

export function hasMatch(rows: readonly Row[], pattern: RegExp): boolean {
	return rows.some((row) => pattern.test(row.foldedText));
}

/** Returns each match of pattern, which must be global. If it ends in a capturing group, the span is that group. */
export function findSpans(rows: readonly Row[], pattern: RegExp): Span[] {
	return rows.flatMap((row) =>
		[...row.foldedText.matchAll(pattern)].map((match) => {
			const end = match.index + match[0].length;
			return { row, start: end - (match[1] ?? match[0]).length, end };
		}),
	);
}

/** Returns the parts of rows between wide gaps. */
export function listSegments(rows: readonly Row[]): Span[] {
	return findSpans(rows, /[^\t]+/g);
}

/** Returns up to rowCount rows that follow row on its page. */
export function listRowsAfter(rows: readonly Row[], row: Row, rowCount: number): Row[] {
	const startIndex = rows.indexOf(row) + 1;
	return rows.slice(startIndex, startIndex + rowCount).filter((other) => other.pageIndex === row.pageIndex);
}

export function getText({ row, start, end }: Span): string {
	return row.text.slice(start, end).replace(/\s+/g, " ").trim();
}

export function getFoldedText({ row, start, end }: Span): string {
	return row.foldedText.slice(start, end);
}

/** Returns the folded text to the left of span. */
export function getPrefix({ row, start }: Span): string {
	return row.foldedText.slice(0, start);
}

/** Returns the boxes of the words that span covers, which plain text does not have. */
export function listBoxes({ row, start, end }: Span): Rect[] {
	return row.words.filter((word) => word.start < end && word.end > start).map((word) => word.box);
}

/** Returns a field whose region covers the words of spans, which must be on one page. */
export function createField(value: string, confidence: number, ...spans: Span[]): Field {
	const boxes = spans.flatMap(listBoxes);
	const region = boxes.length > 0 ? { pageIndex: spans[0].row.pageIndex, box: getBoundingRect(boxes) } : null;
	return { value, confidence, region };
}
