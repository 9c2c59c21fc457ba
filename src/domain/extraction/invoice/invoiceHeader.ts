import { CONFIDENCE, type Field } from "@/domain/extraction/Extraction";
import {
	createField,
	findSpans,
	getFoldedText,
	getPrefix,
	getText,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { foldText } from "@/domain/text/foldText";

export const INVOICE_TITLE =
	/(^|\t)\W*(hoa ?d?on(?! (dien tu )?(nay|duoc|chi|chuyen|thay|dieu|co|khong|se)\b)|phieu (thanh toan|tinh tien|ban|thu|tam tinh)|bien lai|(vat |tax |sales )?(invoice|receipt)\W*($|\t))/;
export const VAT_INVOICE_TITLE = /(^|\t)\W*(hoa don (gia tri|gtgt)|vat ?invoice)/;

/** Form number, C or K, year and three letters, as in 1C26TAA. Invoices before 2022 have AA/20E. */
const SERIES = /(?<![a-z\d-])(?:[1-9il]?[ck] ?\d{2} ?[a-z]{3}|[a-z]{2}\/\d{2}[ept])(?![a-z\d-])/g;
const SERIES_LABEL = /hieu|seri|sign|symbol/;
const INVOICE_NUMBER = /(?:\bs[o06ø]|\bno\b\.?)\s?(?:[(/@][^:\t]{0,18}?)?[\s:;.)]+(\d{1,8})(?=$|\t| ngay| [^\w\s])/g;
const RECEIPT_NUMBER =
	/(?:\b(?:so|ma) (?:hoa don|hd|phieu|ct|chung tu|bill|ve)|\b(?:invoice|receipt|bill|check|order) ?(?:no|number|#)|(?:^|\t)(?:s[oø]|hd)(?= ?[:;]))\s?(?:\([^)]*\))?[\s:;.#]*([a-z\d./-]*\d[a-z\d]*)/g;
const ZERO_PADDED_NUMBER = /(?<![\w.,/-])00\d{5,6}(?![\w.,/-])/g;
const OTHER_SUBJECT =
	/thay the|dieu chinh|hop dong|bang ke|dia chi|\b(mau|ma|bien|ban|quay|phong|kho|form|account|c|b\/l|po|booking|contract)\W*$/;
/** Matches unfolded text such as "Cửa hàng số:", where a lowercase "số" belongs to the noun before it. */
const NUMBERED_NOUN = /\p{L}(?<![đd][ơo]n|hi[ếe]u|[Vv][ée]|H[ĐD]) s[ốôo]\s?:\s*$/u;

/** Excludes the numbers of replaced invoices, contracts, forms, tables and houses. */
function describesThisInvoice(span: Span): boolean {
	const label =
		getPrefix(span)
			.replace(/[\s:]+$/, "")
			.split("\t")
			.at(-1) ?? "";
	return !OTHER_SUBJECT.test(label.replace(/\b(so|no)\W*(\(.*)?$/, ""));
}

export function findSeries(rows: readonly Row[]): Field | null {
	const spans = findSpans(rows, SERIES).filter(describesThisInvoice);
	const labelledSpan = spans.find((span) => SERIES_LABEL.test(getPrefix(span)));
	const span = labelledSpan ?? spans.find((other) => /^\w{7}$/.test(getText(other)));
	if (!span) return null;
	const series = getFoldedText(span)
		.replaceAll(" ", "")
		.replace(/^[il](?=[ck]\d)/, "1");
	return createField(series.toUpperCase(), labelledSpan ? CONFIDENCE.verified : CONFIDENCE.likely, span);
}

function followsOtherNoun({ row, start }: Span): boolean {
	return NUMBERED_NOUN.test(row.text.slice(0, start));
}

/**
 * A padded number has 7 or 8 digits, so any other length means that OCR lost a digit. A receipt's number may contain
 * letters, so one that was replaced by a digit may have been correct.
 */
function rateInvoiceNumber(span: Span, hasSeries: boolean): number {
	const text = getFoldedText(span);
	const isWellFormed = hasSeries ? /^([1-9]\d{0,7}|\d{7,8})$/.test(text) : text === foldText(getText(span));
	return isWellFormed && !followsOtherNoun(span) ? CONFIDENCE.likely : CONFIDENCE.uncertain;
}

export function findInvoiceNumber(rows: readonly Row[], hasSeries: boolean): Field | null {
	// "Số" also occurs in names and addresses, where it has neither a colon nor a gloss.
	const numberSpans = findSpans(rows, INVOICE_NUMBER).filter((span) => /([:;)]\s*|(^|\t)so\s)$/.test(getPrefix(span)));
	const labelledSpans = [...numberSpans, ...findSpans(rows, RECEIPT_NUMBER)].filter(describesThisInvoice);
	const labelledSpan = labelledSpans.find((span) => !followsOtherNoun(span)) ?? labelledSpans.at(0);
	if (labelledSpan) {
		return createField(
			getFoldedText(labelledSpan).toUpperCase(),
			rateInvoiceNumber(labelledSpan, hasSeries),
			labelledSpan,
		);
	}
	const paddedSpans = findSpans(rows, ZERO_PADDED_NUMBER).filter(describesThisInvoice);
	const paddedSpan = paddedSpans.find((span) => /:\s*$/.test(getPrefix(span))) ?? paddedSpans.at(0);
	return paddedSpan ? createField(getFoldedText(paddedSpan), CONFIDENCE.uncertain, paddedSpan) : null;
}
