import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { ESTABLISHMENT, LEGAL_FORM } from "@/domain/extraction/organizationNames";
import {
	createField,
	findSpans,
	getFoldedText,
	getText,
	listRowsAfter,
	listSegments,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { isAllCapitals } from "@/domain/layout/textPatterns";
import { foldText } from "@/domain/text/foldText";
import { INVOICE_TITLE } from "./invoiceHeader";
import { isProviderNotice } from "./parties";

const LABELLED_NAME = /(?:don vi|nguoi|ben) ban(?: hang)?(?:[^:\t]{0,24}\t?:|\s?\([^)]*\))\s*([a-z][^\t]{4,})/g;
const SIGNER_NAME = /ky boi:?\s([a-z][^\t=]{4,})$/g;
const UNLABELLED_NAME = /(?:^|\t|: )[^\w\t]*(\w[^\t:]{4,})(?=$|\t)/g;
const HEADER_END = /nguoi mua|don vi mua|ten khach hang|\bstt\b|thanh tien|(?<!hoa )don gia/;
const MAX_WRAPPED_ROW_COUNT = 3;
const LEGAL_WORDS = ["công ty", "cổ phần", "chi nhánh", "thương mại", "dịch vụ", "thành viên"];

/** Stray symbols, or wrong diacritics in the words that many names share, suggest more errors in the rest. */
function isMisread(name: string): boolean {
	if (/[^\p{L}\d &().,/'–-]/u.test(name)) return true;
	return LEGAL_WORDS.some((word) => foldText(name).includes(foldText(word)) && !name.toLowerCase().includes(word));
}

/** A name in capitals can wrap. A following row with its own legal form is the name in English. */
function findWrappedParts(rows: readonly Row[], name: Span): Span[] {
	const nextRows = listRowsAfter(rows, name.row, MAX_WRAPPED_ROW_COUNT);
	const endIndex = nextRows.findIndex(
		({ text, foldedText }) =>
			!isAllCapitals(text) ||
			[/[:\t]|\d{3}|^(ve|\d+) /, INVOICE_TITLE, LEGAL_FORM].some((pattern) => pattern.test(foldedText)),
	);
	return listSegments(endIndex < 0 ? nextRows : nextRows.slice(0, endIndex));
}

export function findSellerName(rows: readonly Row[]): Field {
	const headerEndIndex = rows.findIndex((row) => HEADER_END.test(row.foldedText));
	const headerRows = (headerEndIndex < 0 ? rows : rows.slice(0, headerEndIndex)).filter(
		(row) => !isProviderNotice(rows, row),
	);
	const names = findSpans(headerRows, UNLABELLED_NAME);
	const span =
		findSpans(rows, LABELLED_NAME).find((name) => !/^(nguoi|don vi) |:/.test(getFoldedText(name))) ??
		names.find((name) => LEGAL_FORM.test(getFoldedText(name))) ??
		names.find((name) => name.start === 0 && ESTABLISHMENT.test(getFoldedText(name))) ??
		findSpans(rows, SIGNER_NAME).at(-1);
	if (span) {
		const spans = [span, ...findWrappedParts(rows, span)];
		const name = spans.map(getText).join(" ");
		return createField(name, isMisread(name) ? CONFIDENCE.uncertain : CONFIDENCE.likely, ...spans);
	}
	const firstLine = names.find((name) => name.start === 0 && /^[a-z][a-z &'.-]+$/.test(getFoldedText(name)));
	if (!firstLine || INVOICE_TITLE.test(firstLine.row.foldedText)) return MISSING_FIELD;
	return createField(getText(firstLine), CONFIDENCE.uncertain, firstLine);
}
