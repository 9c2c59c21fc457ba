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
import { isProviderNotice } from "./findTaxCodes";
import { INVOICE_TITLE } from "./invoiceHeader";

const LABELLED_NAME = /(?:don vi|nguoi|ben) ban(?: hang)?(?:[^:\t]{0,24}\t?:|\s?\([^)]*\))\s*([a-z][^\t]{4,})/g;
const UNLABELLED_NAME = /(?:^|\t|: )[^\w\t]*(\w[^\t:]{4,})(?=$|\t)/g;
const HEADER_END = /nguoi mua|don vi mua|ten khach hang|\bstt\b|thanh tien|(?<!hoa )don gia/;
const LEGAL_WORDS = ["công ty", "cổ phần", "chi nhánh", "thương mại", "dịch vụ", "thành viên"];

/** Misread diacritics in the words that every name shares suggest more of them in the rest. */
function hasMisreadDiacritics(name: string): boolean {
	return LEGAL_WORDS.some((word) => foldText(name).includes(foldText(word)) && !name.toLowerCase().includes(word));
}

/** A name in capitals can wrap. A following row with its own legal form is the name in English. */
function findWrappedPart(rows: readonly Row[], name: Span): Span[] {
	const segments = listSegments(listRowsAfter(rows, name.row, 1));
	if (segments.length !== 1) return [];
	const { text, foldedText } = segments[0].row;
	const isOtherText = /:|\d{4}/.test(text) || INVOICE_TITLE.test(foldedText) || LEGAL_FORM.test(foldedText);
	return isAllCapitals(text) && !isOtherText && !/^ve /.test(foldedText) ? segments : [];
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
		names.find((name) => name.start === 0 && ESTABLISHMENT.test(getFoldedText(name)));
	if (span) {
		const spans = [span, ...findWrappedPart(rows, span)];
		const name = spans.map(getText).join(" ");
		return createField(name, hasMisreadDiacritics(name) ? CONFIDENCE.doubtful : CONFIDENCE.likely, ...spans);
	}
	const firstLine = names.find((name) => name.start === 0 && /^[a-z][a-z &'.-]+$/.test(getFoldedText(name)));
	if (!firstLine || INVOICE_TITLE.test(firstLine.row.foldedText)) return MISSING_FIELD;
	return createField(getText(firstLine), CONFIDENCE.doubtful, firstLine);
}
