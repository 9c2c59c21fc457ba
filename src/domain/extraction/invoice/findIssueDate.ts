import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { CONFIDENCE, type Field, getCheckConfidence, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { findDates, formatDayFirst, hasFutureYear, type PrintedDate } from "@/domain/extraction/findDates";
import { createField, getPrefix, type Row } from "@/domain/extraction/Row";

const ISSUE_LABEL = /ngay (lap|xuat|ban|hoa don|hd|phat hanh)|(invoice|issued?) date|date of issue/;
const DATE_LABEL = /^\W*(ngay|date|thoi gian|gio ra)/;
const SIGNING_LABEL = /\bky (ngay|boi|dien tu)|ngay ky|\bsign(ed|ing)|\bky\s*$/;
/** Dates of other documents and events: contracts, laws, replaced invoices, billing periods and deadlines. */
const OTHER_EVENT =
	/hop dong|bang ke|thong tu|nghi (dinh|quyet)|quyet dinh|thay the|dieu chinh|chuyen doi|giao hang|\b(han|hsd|exp|due|valid|theo|vao|arrival|departure|check.?in)\b\D*$|\b(tu|den)( ngay)?\W*$|ngay (den|di|sinh|dat|bay|giao(?! dich))\b/;
/** Matches unfolded text that cites another document by its number and date, in lowercase. */
const CITATION = /s[ốôo] \S*\d\S* ng[àa]y/;

/** A till with United States settings prints the month first, and then a 12-hour time. */
const POSSIBLY_MONTH_FIRST = /^(0?\d|1[0-2])\/(?!\1\/)\d+\/\d+\s[\d:]+ ?[ap]m\b/;
/** An invoice is signed within one working day, which holidays can postpone. */
const MAX_SIGNING_DELAY_DAYS = 10;

const SCORES = { otherEvent: -2, signing: -1, unlabelled: 0, labelled: 1, issue: 2 };

function scoreDate({ isWorded, span }: PrintedDate): number {
	const label = getPrefix(span).trimEnd().split("\t").at(-1) ?? "";
	if (OTHER_EVENT.test(label) || CITATION.test(span.row.text.slice(0, span.end))) return SCORES.otherEvent;
	if (SIGNING_LABEL.test(label)) return SCORES.signing;
	if (ISSUE_LABEL.test(label) || isWorded) return SCORES.issue;
	return DATE_LABEL.test(label) ? SCORES.labelled : SCORES.unlabelled;
}

function isPossiblyMonthFirst({ span }: PrintedDate): boolean {
	return !getPrefix(span).includes("ngay") && POSSIBLY_MONTH_FIRST.test(span.row.foldedText.slice(span.start));
}

function contradictsSigningDate(date: PrintedDate, signingDate: PrintedDate | undefined): boolean {
	if (!signingDate) return false;
	const delayDays = differenceInCalendarDays(signingDate.isoDate, date.isoDate);
	return delayDays < 0 || delayDays > MAX_SIGNING_DELAY_DAYS;
}

function rateYear(date: PrintedDate, series: string): number {
	const seriesYear = /[CK](\d{2})[A-Z]{3}$/.exec(series)?.[1];
	if (!seriesYear) return CONFIDENCE.likely;
	return getCheckConfidence(scoreDate(date) >= SCORES.labelled && date.isoDate.startsWith(`20${seriesYear}`));
}

/**
 * Returns the date of issue. The signing date decides between equally labelled dates.
 * series, which may be empty, contains the year of issue.
 */
export function findIssueDate(rows: readonly Row[], series: string): Field {
	const allDates = findDates(rows).filter((date) => date.isoDate.startsWith("20"));
	if (allDates.length === 0) return MISSING_FIELD;
	const signingDate = allDates.find((date) => scoreDate(date) === SCORES.signing);
	const dates = allDates.filter(
		(date) => scoreDate(date) !== SCORES.unlabelled || !contradictsSigningDate(date, signingDate),
	);
	const bestScore = Math.max(...dates.map(scoreDate));
	const candidates = dates.filter((date) => scoreDate(date) === bestScore);
	const signedCandidate = candidates.find((candidate) => candidate.isoDate === signingDate?.isoDate);
	const date = signedCandidate ?? candidates[0];
	const isAmbiguous = !signedCandidate && candidates.some((candidate) => candidate.isoDate !== date.isoDate);
	const isUncertain =
		isAmbiguous ||
		bestScore < SCORES.unlabelled ||
		hasFutureYear(date) ||
		isPossiblyMonthFirst(date) ||
		contradictsSigningDate(date, signingDate);
	const confidence = isUncertain ? CONFIDENCE.uncertain : rateYear(date, series);
	return createField(formatDayFirst(date.isoDate), confidence, date.span);
}
