import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { createField, findSpans, getFoldedText, getPrefix, type Row, type Span } from "@/domain/extraction/Row";

const SEPARATOR = "[ .()-]{0,3}";
const NATIONAL_PREFIX = String.raw`(?<![\d+])(?:(?:\+ ?|00)?84${SEPARATOR}0?|0)${SEPARATOR}`;

function matchDigits(countRange: string): string {
	return String.raw`(?:${SEPARATOR}\d){${countRange}}(?!\d)`;
}

/** In order of preference: mobile, landline, hotline and foreign numbers. */
const PHONE_PATTERNS = [
	`${NATIONAL_PREFIX}[35789]${matchDigits("8")}`,
	`${NATIONAL_PREFIX}2${matchDigits("9")}`,
	String.raw`(?<!\d)1[89]00(?:${matchDigits("6")}|${matchDigits("4")})`,
	String.raw`\+(?!84)\d${matchDigits("7,13")}`,
].map((pattern) => new RegExp(pattern, "g"));
const LABELLED_DIGITS = /\b(?:dien thoai|di dong|s?dt|dd|tel|phone|mobile|hotline)\W+?([+(]*\d[\d .()-]{6,}\d)/g;
/** A line shared by telephone and fax ("Tel/Fax") counts as a telephone. */
const OTHER_NUMBER_LABEL =
	/(?<!(tel|dt|thoai) ?[/&-] ?)\b(fax|f|mst|msdn|ma so[a-z ]*|tax[a-z ]*|s?tk|tai khoan|account[a-z ]*|a\/c)\b[^a-z]*$/;

/** Excludes fax, tax and account numbers, and a match that starts inside a longer number. */
function isPhoneNumber(span: Span): boolean {
	const prefix = getPrefix(span);
	const precedingDigits = /[\d .()]*$/.exec(prefix)?.[0].replace(/\D/g, "") ?? "";
	const startsInsideNumber = precedingDigits.length >= 2 && precedingDigits.length < 8;
	return !OTHER_NUMBER_LABEL.test(prefix.replace(/^.*\d\t/, "")) && !startsInsideNumber;
}

/** Returns the digits of text, with a Vietnamese number in its national form. */
export function normalizePhone(text: string): string {
	return text.replace(/[\s.()-]/g, "").replace(/^(\+|00)?840?(?=\d{9,10}$)/, "0");
}

export function findPhone(rows: readonly Row[]): Field {
	const wellFormedSpan = PHONE_PATTERNS.flatMap((pattern) => findSpans(rows, pattern)).find(isPhoneNumber);
	const span = wellFormedSpan ?? findSpans(rows, LABELLED_DIGITS).at(0);
	if (!span) return MISSING_FIELD;
	return createField(
		normalizePhone(getFoldedText(span)),
		wellFormedSpan ? CONFIDENCE.likely : CONFIDENCE.doubtful,
		span,
	);
}
