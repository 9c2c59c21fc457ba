import { CONFIDENCE, type Field } from "@/domain/extraction/Extraction";
import { createField, findSpans, getFoldedText, type Row, type Span } from "@/domain/extraction/Row";
import type { AmountInWords } from "./amountInWords";
import type { Figure } from "./figures";

const CURRENCY_CODE = "vnd|usd|eur|jpy|cny|krw|gbp|sgd|aud|thb";
const LABELLED_CURRENCY = new RegExp(
	String.raw`(?:tien te|loai tien|dong tien|currency)[^:]{0,28}:\s*(${CURRENCY_CODE})\b`,
	"g",
);
const CURRENCY_UNIT = new RegExp(String.raw`(?<![a-z])(?:${CURRENCY_CODE}|do la)\b|\$(?= ?\d+[.,]\d{2}\b)`, "g");

function readCurrencyCode(span: Span): string {
	return getFoldedText(span)
		.replace(/\$|do la/, "usd")
		.toUpperCase();
}

/** Returns the currency of total. Bank accounts and exchange rates name currencies too, so those count last. */
export function findCurrency(rows: readonly Row[], total: Figure | null, words: AmountInWords | null): Field {
	if (words && words.magnitude === total?.magnitude) return createField("VND", CONFIDENCE.verified, words.span);
	const totalRows = rows.filter((row) => row === total?.span.row || row.foldedText.includes("bang chu"));
	const span = findSpans(totalRows, CURRENCY_UNIT).at(0) ?? findSpans(rows, LABELLED_CURRENCY).at(0);
	if (span) return createField(readCurrencyCode(span), CONFIDENCE.likely, span);
	const otherSpans = findSpans(rows, CURRENCY_UNIT);
	if (otherSpans.length > 0 && !otherSpans.map(readCurrencyCode).includes("VND")) {
		return createField(readCurrencyCode(otherSpans[0]), CONFIDENCE.uncertain, otherSpans[0]);
	}
	return createField("VND", Number.isInteger(total?.magnitude ?? 0) ? CONFIDENCE.likely : CONFIDENCE.uncertain);
}
