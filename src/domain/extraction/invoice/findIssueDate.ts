import { CONFIDENCE, type Field, getCheckConfidence, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { findDates, formatDayFirst, type PrintedDate } from "@/domain/extraction/findDates";
import { createField, getPrefix, type Row } from "@/domain/extraction/Row";
import { findMaximum } from "@/domain/layout/sequences";

const ISSUE_LABEL = /ngay (lap|xuat|ban|hoa don|hd|phat hanh)|(invoice|issued?) date|date of issue/;
const DATE_LABEL = /^\W*(ngay|date|thoi gian|gio ra)/;
const SIGNING_LABEL = /\bky (ngay|boi|dien tu)|ngay ky|\bsign(ed|ing)|\bky\s*$/;
/** Dates of other documents and events: contracts, laws, replaced invoices, billing periods and deadlines. */
const OTHER_EVENT =
	/hop dong|bang ke|thong tu|nghi (dinh|quyet)|quyet dinh|thay the|dieu chinh|chuyen doi|giao hang|\b(han|hsd|exp|due|valid|theo|vao|arrival|departure|check.?in)\b\D*$|\b(tu|den)( ngay)?\W*$|ngay (den|di|sinh|dat)\b/;

function scoreDate({ isWorded, span }: PrintedDate): number {
	const label = getPrefix(span).trimEnd().split("\t").at(-1) ?? "";
	if (OTHER_EVENT.test(label)) return -2;
	if (SIGNING_LABEL.test(label)) return -1;
	if (ISSUE_LABEL.test(label) || isWorded) return 2;
	return DATE_LABEL.test(label) ? 1 : 0;
}

function rateDate(date: PrintedDate, dates: readonly PrintedDate[], series: string): number {
	const score = scoreDate(date);
	const hasRival = dates.some((other) => other.isoDate !== date.isoDate && scoreDate(other) === score);
	if (score < 0 || (score === 0 && hasRival)) return CONFIDENCE.doubtful;
	const seriesYear = /[CK](\d{2})[A-Z]{3}$/.exec(series)?.[1];
	if (!seriesYear) return CONFIDENCE.likely;
	return getCheckConfidence(score > 0 && date.isoDate.startsWith(`20${seriesYear}`));
}

/** Returns the date of issue. series, which may be empty, contains the year of issue. */
export function findIssueDate(rows: readonly Row[], series: string): Field {
	const dates = findDates(rows).filter((date) => date.isoDate.startsWith("20"));
	if (dates.length === 0) return MISSING_FIELD;
	const date = findMaximum(dates, scoreDate);
	return createField(formatDayFirst(date.isoDate), rateDate(date, dates, series), date.span);
}
