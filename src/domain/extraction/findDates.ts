import { parseDate } from "@/domain/text/parseDate";
import { findSpans, getFoldedText, type Row, type Span } from "./Row";

export type PrintedDate = {
	/** yyyy-mm-dd. */
	isoDate: string;
	/** True for "Ngày 5 tháng 1 năm 2027". */
	isWorded: boolean;
	span: Span;
};

const MONTH_NAME = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}";
/** OCR can misread one of the two digits as a letter. */
const DAY_OR_MONTH = String.raw`(?<!\d)(\d ?\d|\d[oil]\b|\b[oil]\d|\d)\W*`;
/** An English gloss, in which OCR can misread a letter as a digit, or the dots of a printed form. */
const GLOSS = ".{0,14}?";
const WORDED_DATE = new RegExp(
	[
		String.raw`(?:ng[a-z]{1,2}\b${GLOSS}|ngay)?${DAY_OR_MONTH}`,
		`(?:th[a-z]{2,3}|[a-z]{1,2}ang)${GLOSS}${DAY_OR_MONTH}`,
		String.raw`(?:n[a-z]{1,2}|[a-z]?am)${GLOSS}(2 ?0[ .]*\d ?\d)`,
	].join(""),
	"g",
);
const COMPACT_DATE = new RegExp(
	[
		String.raw`(?<![\d/])\d{1,2} ?[/.-] ?\d{1,2} ?[/.-] ?(?:19|20)\d{2}`,
		String.raw`(?<![\d/.-])\d{1,2}[/.-]\d{1,2}[/.-]\d{2}(?![\d/]|[.-]\d)`,
		String.raw`(?<!\d)20\d{2}[/.-]\d{2}[/.-]\d{2}(?!\d)`,
		String.raw`\b\d{1,2}[ /-]${MONTH_NAME}[ ,/-]+(?:20)?\d{2}\b`,
		String.raw`\b\d{1,2} (?:thang|thg) \d{1,2},? 20\d{2}`,
		String.raw`\b${MONTH_NAME}\.? \d{1,2},? 20\d{2}`,
	].join("|"),
	"g",
);

/** Returns the valid dates in rows, from top to bottom. */
export function findDates(rows: readonly Row[]): PrintedDate[] {
	return rows.flatMap((row) => {
		const wordedDates = [...row.foldedText.matchAll(WORDED_DATE)].map((match) => ({
			isoDate: parseDate(match.slice(1).join("/").replace(/[ .]/g, "").replace(/o/g, "0").replace(/[il]/g, "1")),
			isWorded: true,
			span: { row, start: match.index, end: match.index + match[0].length },
		}));
		const compactDates = findSpans([row], COMPACT_DATE).map((span) => ({
			isoDate: parseDate(getFoldedText(span)),
			isWorded: false,
			span,
		}));
		return [...wordedDates, ...compactDates].filter((date): date is PrintedDate => date.isoDate !== null);
	});
}

/** A date of birth or of issue in a future year has a misread digit. */
export function hasFutureYear({ isoDate }: PrintedDate): boolean {
	return Number.parseInt(isoDate, 10) > new Date().getFullYear();
}

/** Converts yyyy-mm-dd to dd/mm/yyyy. */
export function formatDayFirst(isoDate: string): string {
	return isoDate.split("-").reverse().join("/");
}
