import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { isValidTaxCode } from "@/domain/extraction/identifiers";
import { createField, findSpans, getFoldedText, getPrefix, type Row, type Span } from "@/domain/extraction/Row";
import { findMaximum } from "@/lib/sequences";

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
const MOBILE_LABEL = String.raw`\b(?:di dong|(?:dt)?dd|mob(?:i|ile)?|cell(?: ?phone)?|h\.?p|m)`;
const PHONE_LABEL = String.raw`(?:${MOBILE_LABEL}|\b(?:dien thoai|s?dt|tel|phone|hotline|zalo))`;
const PHONE_LABEL_END = new RegExp(`${PHONE_LABEL}[^a-z]*$`);
const DIGIT_RUN = String.raw`\W+?([+(]*\d[\d .()-]{6,}\d)`;
const LABELLED_DIGITS = new RegExp(PHONE_LABEL + DIGIT_RUN, "g");
const LABELLED_MOBILE_DIGITS = new RegExp(MOBILE_LABEL + DIGIT_RUN, "g");
/** These lines belong to the company and not to the holder, even if they are mobile numbers. */
const SERVICE_LINE_LABEL = /(hot ?line|tong dai|cskh|cuu ho|duong day nong)[^a-z]*$/;
/** A line shared by telephone and fax ("Tel/Fax") counts as a telephone. */
const OTHER_NUMBER_LABEL =
	/(?<!(tel|dt|thoai) ?[/&-] ?)\b(fax|f|mst|msdn|(gp|dk)+kd|cccd|ma so[a-z ]*|(tax|vat) ?(code|id|no|number)?|((so?)?tk|tai khoan)[a-z ]*|account( no| number)?|a\/c)\b[^a-z]*$/;
const STANDALONE_LABEL = /^(fax|mst|ma so thue|tax code|s?tk|(so )?tai khoan)\W*$/;

const SCORES = { possibleTaxCode: 0, other: 1, serviceMobile: 2, mobile: 3 };

/** Excludes fax, tax and account numbers, and a match that starts inside a longer number. */
function isPhoneNumber(rows: readonly Row[], span: Span): boolean {
	const textAbove = rows[rows.indexOf(span.row) - 1]?.foldedText ?? "";
	// A label can be alone on the row above its number.
	const prefix = getPrefix(span) || (STANDALONE_LABEL.test(textAbove) ? textAbove : "");
	const precedingDigits = /[\d .()]*$/.exec(prefix)?.[0].replace(/\D/g, "") ?? "";
	const startsInsideNumber = precedingDigits.length >= 2 && precedingDigits.length < 8;
	const label = prefix.replace(/^.*\d\t/, "");
	return (PHONE_LABEL_END.test(label) || !OTHER_NUMBER_LABEL.test(label)) && !startsInsideNumber;
}

/** A tax code whose label is misread has the form of a mobile number. */
function isPossiblyTaxCode(span: Span): boolean {
	const text = getFoldedText(span);
	return /^\d{10}$/.test(text) && isValidTaxCode(text) && !PHONE_LABEL_END.test(getPrefix(span));
}

/** Returns the digits of text, with a Vietnamese number in its national form. */
export function normalizePhone(text: string): string {
	return text.replace(/[\s.()-]/g, "").replace(/^(\+|00)?840?(?=\d{9,10}$)/, "0");
}

function scorePhone(span: Span): number {
	if (isPossiblyTaxCode(span)) return SCORES.possibleTaxCode;
	if (!/^0[35789]/.test(normalizePhone(getFoldedText(span)))) return SCORES.other;
	return SERVICE_LINE_LABEL.test(getPrefix(span)) ? SCORES.serviceMobile : SCORES.mobile;
}

/** Returns the holder's mobile number, or else another number on the card. */
export function findPhone(rows: readonly Row[]): Field {
	const spans = PHONE_PATTERNS.flatMap((pattern) => findSpans(rows, pattern)).filter((span) =>
		isPhoneNumber(rows, span),
	);
	if (spans.length === 0) {
		const span = findSpans(rows, LABELLED_DIGITS).at(0);
		return span ? createField(normalizePhone(getFoldedText(span)), CONFIDENCE.uncertain, span) : MISSING_FIELD;
	}
	const span = findMaximum(spans, scorePhone);
	// A labelled mobile number that was not chosen has a misread digit.
	const mobileRows = findSpans(rows, LABELLED_MOBILE_DIGITS).map(({ row }) => row);
	const isUncertain = isPossiblyTaxCode(span) || (mobileRows.length > 0 && !mobileRows.includes(span.row));
	return createField(normalizePhone(getFoldedText(span)), isUncertain ? CONFIDENCE.uncertain : CONFIDENCE.likely, span);
}
