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
/** Each word may be followed by an English gloss, in which OCR can misread a letter as a digit. */
const WORDED_DATE =
	/(?:ng[a-z]{1,2}\b.{0,14}?|ngay)?(?<!\d)(\d ?\d?)\W*th[a-z]{2,3}.{0,14}?(?<!\d)(\d ?\d?)\W*n[a-z]{1,2}.{0,14}?(2 ?0 ?\d ?\d)/g;
const COMPACT_DATE = new RegExp(
	[
		String.raw`(?<![\d/])\d{1,2} ?[/.-] ?\d{1,2} ?[/.-] ?(?:19|20)\d{2}`,
		String.raw`(?<![\d/.-])\d{1,2}[/.-]\d{1,2}[/.-]\d{2}(?![\d/]|[.-]\d)`,
		String.raw`(?<!\d)20\d{2}[/.-]\d{2}[/.-]\d{2}(?!\d)`,
		String.raw`\b\d{1,2}[ /-]${MONTH_NAME}[ ,/-]+(?:20)?\d{2}\b`,
		String.raw`\b${MONTH_NAME}\.? \d{1,2},? 20\d{2}`,
	].join("|"),
	"g",
);

/** Returns the valid dates in rows, from top to bottom. */
export function findDates(rows: readonly Row[]): PrintedDate[] {
	return rows.flatMap((row) => {
		const wordedDates = [...row.foldedText.matchAll(WORDED_DATE)].map((match) => ({
			isoDate: parseDate(match.slice(1).join("/").replaceAll(" ", "")),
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

/** Converts yyyy-mm-dd to dd/mm/yyyy. */
export function formatDayFirst(isoDate: string): string {
	return isoDate.split("-").reverse().join("/");
}
