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
const PHONE_LABEL = String.raw`\b(?:dien thoai|di dong|s?dt|dd|tel|phone|mobile|hotline)`;
const PHONE_LABEL_END = new RegExp(`${PHONE_LABEL}[^a-z]*$`);
const LABELLED_DIGITS = new RegExp(String.raw`${PHONE_LABEL}\W+?([+(]*\d[\d .()-]{6,}\d)`, "g");
/** A line shared by telephone and fax ("Tel/Fax") counts as a telephone. */
const OTHER_NUMBER_LABEL =
	/(?<!(tel|dt|thoai) ?[/&-] ?)\b(fax|f|mst|msdn|ma so[a-z ]*|tax ?(code|id|no|number)?|(s?tk|tai khoan)[a-z ]*|account( no| number)?|a\/c)\b[^a-z]*$/;
const STANDALONE_LABEL = /^(fax|mst|ma so thue|tax code|s?tk|(so )?tai khoan)\W*$/;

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

/** Returns the digits of text, with a Vietnamese number in its national form. */
export function normalizePhone(text: string): string {
	return text.replace(/[\s.()-]/g, "").replace(/^(\+|00)?840?(?=\d{9,10}$)/, "0");
}

export function findPhone(rows: readonly Row[]): Field {
	const wellFormedSpan = PHONE_PATTERNS.flatMap((pattern) => findSpans(rows, pattern)).find((span) =>
		isPhoneNumber(rows, span),
	);
	const span = wellFormedSpan ?? findSpans(rows, LABELLED_DIGITS).at(0);
	if (!span) return MISSING_FIELD;
	return createField(
		normalizePhone(getFoldedText(span)),
		wellFormedSpan ? CONFIDENCE.likely : CONFIDENCE.uncertain,
		span,
	);
}
