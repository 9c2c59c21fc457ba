import {
	findSpans,
	getFoldedText,
	getPrefix,
	getText,
	listRowsAfter,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { startsWithLowercase } from "@/domain/layout/textPatterns";

export type AmountInWords = { magnitude: number; isNegative: boolean; span: Span };

const DIGITS: Record<string, number> = {
	khong: 0,
	mot: 1,
	hai: 2,
	ba: 3,
	bon: 4,
	tu: 4,
	nam: 5,
	lam: 5,
	sau: 6,
	bay: 7,
	tam: 8,
	chin: 9,
};
const SCALES: Record<string, number> = { nghin: 1e3, ngan: 1e3, trieu: 1e6, ty: 1e9, ti: 1e9 };
const NUMBER_WORD = [...Object.keys(DIGITS), ...Object.keys(SCALES), "tram", "muoi", "linh", "le"].join("|");
const WORD_RUN = String.raw`(?:(?:${NUMBER_WORD})\b[ ,.]*)`;
const FIRST_LINE = new RegExp(
	String.raw`(?:^|[\t:()]|chu )[^a-z\d]*((?:am |(?:dieu chinh )?giam )?${WORD_RUN}{2,}(?:dong|vnd|$))`,
	"g",
);
const LAST_LINE = new RegExp(String.raw`(?:^|[\t:] ?)(${WORD_RUN}*dong)`, "g");

/** Parses folded Vietnamese number words. Returns null if their order is impossible, as when OCR lost a word. */
function parseNumberWords(words: readonly string[]): number | null {
	let total = 0;
	let group = 0;
	let digit: number | null = null;
	let previousScale = Number.POSITIVE_INFINITY;
	for (const word of words) {
		if (word in DIGITS) {
			if (digit !== null) return null;
			digit = DIGITS[word];
		} else if (word === "tram") {
			if (digit === null || group > 0) return null;
			group = digit * 100;
			digit = null;
		} else if (word === "muoi") {
			if (group % 100 > 0) return null;
			group += (digit ?? 1) * 10;
			digit = null;
		} else if (word in SCALES) {
			if (SCALES[word] >= previousScale) return null;
			previousScale = SCALES[word];
			total += (group + (digit ?? 0)) * previousScale;
			group = 0;
			digit = null;
		}
	}
	return total + group + (digit ?? 0);
}

/** Returns the first amount of đồng that is spelled out completely, on one row or two. */
export function findAmountInWords(rows: readonly Row[]): AmountInWords | null {
	for (const span of findSpans(rows, FIRST_LINE)) {
		const isWrappedPart = startsWithLowercase(getText(span)) && !/[:(]\W*$/.test(getPrefix(span));
		if (isWrappedPart) continue;
		const isComplete = /(dong|vnd)$/.test(getFoldedText(span));
		const lastLine = isComplete ? [] : findSpans(listRowsAfter(rows, span.row, 2), LAST_LINE).slice(0, 1);
		if (!isComplete && lastLine.length === 0) continue;
		const text = [span, ...lastLine].map(getFoldedText).join(" ");
		const magnitude = parseNumberWords(text.split(/\W+/));
		if (magnitude) return { magnitude, isNegative: /\b(am|giam) /.test(text), span };
	}
	return null;
}
