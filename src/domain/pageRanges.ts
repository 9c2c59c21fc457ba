import { createIndexes } from "@/lib/math";
import { AppError } from "./AppError";
import { foldText } from "./text/foldText";

/** Zero-based and inclusive. */
export type PageRange = { firstIndex: number; lastIndex: number };

/** ranges is empty if error is present. */
type ParsedPageRanges = { ranges: PageRange[]; error: AppError | null };

// The patterns apply to folded text, which is lowercase and has no diacritics.
/** The word "page" or its abbreviation before a number. After a number, as in "3 pages", it denotes a count. */
const PAGE_WORD_PATTERN = /\b(?:trang|tr\.?|pages?|pp?\.)(?=\s*\d)/g;
/** The word "from" before a range. */
const FROM_WORD_PATTERN = /\b(?:tu|from)(?=\s*\d+-)/g;
const DASH_PATTERN = /\s*(?:[-‐-―−~]+>?|→|\.{2,}|toi?|den)\s*/g;
/** A keyboard turns two spaces into a full stop and a space. */
const SEPARATOR_PATTERN = /[\s,;、&]|\.(?=\s|$)|\b(?:va|and)\b/;
const RANGE_PATTERN = /^(?:\d+|\d+-\d*|-\d+)$/;

function parseRange(token: string, pageCount: number): PageRange | AppError {
	if (!RANGE_PATTERN.test(token)) {
		return new AppError("pageRangeInvalid", `token "${token}" is not a page number or range`, { values: { token } });
	}
	const [firstText, lastText = firstText] = token.split("-");
	const firstNumber = Number(firstText || 1);
	const lastNumber = Number(lastText || pageCount);
	const pageNumber = [firstNumber, lastNumber].find((number) => number < 1 || number > pageCount);
	if (pageNumber !== undefined) {
		return new AppError("pageOutOfRange", `pageNumber ${pageNumber} must be from 1 to pageCount ${pageCount}`, {
			values: { pageNumber, pageCount },
		});
	}
	if (firstNumber > lastNumber) {
		return new AppError("pageRangeReversed", `firstNumber ${firstNumber} exceeds lastNumber ${lastNumber}`, {
			values: { firstNumber, lastNumber },
		});
	}
	return { firstIndex: firstNumber - 1, lastIndex: lastNumber - 1 };
}

/** Parses page numbers as people type them, such as "1-3, 5", "2–4" or "7-". Blank text has no ranges and no error. */
export function parsePageRanges(text: string, pageCount: number): ParsedPageRanges {
	const foldedText = foldText(text.normalize("NFKC")).replace(PAGE_WORD_PATTERN, "");
	const tokens = foldedText
		.replace(DASH_PATTERN, "-")
		.replace(FROM_WORD_PATTERN, "")
		.split(SEPARATOR_PATTERN)
		.filter(Boolean);
	const ranges: PageRange[] = [];
	for (const token of tokens) {
		const range = parseRange(token, pageCount);
		if (range instanceof AppError) return { ranges: [], error: range };
		ranges.push(range);
	}
	return { ranges, error: null };
}

export function getRangeIndexes({ firstIndex, lastIndex }: PageRange): number[] {
	return createIndexes(lastIndex - firstIndex + 1).map((offset) => firstIndex + offset);
}

/** Returns each page index that text names once, in typed order. Blank or invalid text gives an empty array. */
export function parsePageIndexes(text: string, pageCount: number): number[] {
	return [...new Set(parsePageRanges(text, pageCount).ranges.flatMap(getRangeIndexes))];
}

export function formatPageRanges(ranges: readonly PageRange[]): string {
	return ranges
		.map(({ firstIndex, lastIndex }) =>
			firstIndex === lastIndex ? firstIndex + 1 : `${firstIndex + 1}-${lastIndex + 1}`,
		)
		.join(", ");
}

/** Returns pageIndexes as ascending ranges, such as "1-3, 5". */
export function formatPageIndexes(pageIndexes: Iterable<number>): string {
	const ranges: PageRange[] = [];
	for (const pageIndex of [...new Set(pageIndexes)].sort((left, right) => left - right)) {
		const lastRange = ranges.at(-1);
		if (lastRange?.lastIndex === pageIndex - 1) lastRange.lastIndex = pageIndex;
		else ranges.push({ firstIndex: pageIndex, lastIndex: pageIndex });
	}
	return formatPageRanges(ranges);
}

export function formatAllPages(pageCount: number): string {
	return formatPageRanges([{ firstIndex: 0, lastIndex: pageCount - 1 }]);
}

/** Divides pageCount pages into ranges of rangeLength pages. The last range may be shorter. */
export function createEqualRanges(pageCount: number, rangeLength: number): PageRange[] {
	return createIndexes(Math.ceil(pageCount / rangeLength)).map((rangeIndex) => ({
		firstIndex: rangeIndex * rangeLength,
		lastIndex: Math.min((rangeIndex + 1) * rangeLength, pageCount) - 1,
	}));
}

/** Starts a new range at pageIndex or, if one starts there, joins it to the range that ends just before it. */
export function toggleRangeStart(ranges: readonly PageRange[], pageIndex: number): PageRange[] {
	const range = ranges[findRangeIndex(ranges, pageIndex)];
	if (!range) return [...ranges, { firstIndex: pageIndex, lastIndex: pageIndex }];
	if (range.firstIndex < pageIndex) {
		const halves = [
			{ ...range, lastIndex: pageIndex - 1 },
			{ ...range, firstIndex: pageIndex },
		];
		return ranges.flatMap((other) => (other === range ? halves : other));
	}
	const previousRange = ranges.find(({ lastIndex }) => lastIndex === pageIndex - 1);
	if (!previousRange) return [...ranges];
	return ranges
		.filter((other) => other !== range)
		.map((other) => (other === previousRange ? { ...other, lastIndex: range.lastIndex } : other));
}

/** Returns the index of the first range that contains pageIndex, or -1. */
export function findRangeIndex(ranges: readonly PageRange[], pageIndex: number): number {
	return ranges.findIndex(({ firstIndex, lastIndex }) => firstIndex <= pageIndex && pageIndex <= lastIndex);
}
