import { CONFIDENCE, type Field, MISSING_FIELD } from "@/domain/extraction/Extraction";
import { ESTABLISHMENT, LEGAL_FORM, shortenOrganizationName } from "@/domain/extraction/organizationNames";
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
import { hasImpossibleDiacritics, restoreDiacritics } from "@/domain/extraction/vietnameseSpelling";
import { isAllCapitals } from "@/domain/layout/textPatterns";
import { INVOICE_TITLE } from "./invoiceHeader";
import { isProviderNotice } from "./parties";

const LABELLED_NAME = /(?:don vi|nguoi|ben) ban(?: hang)?(?:[^:\t]{0,24}\t?:|\s?\([^)]*\))\s*([a-z][^\t]{4,})/g;
const SIGNER_NAME = /ky boi:?\s([a-z][^\t=]{4,})$/g;
const UNLABELLED_NAME = /(?:^|\t|: )[^\w\t]*(\w[^\t:]{4,})(?=$|\t)/g;
const HEADER_END = /nguoi mua|don vi mua|ten khach hang|\bstt\b|thanh tien|(?<!hoa )don gia/;
const MAX_WRAPPED_ROW_COUNT = 3;
/** OCR often loses one of two stacked diacritics on a capital. VẬN TẢI is omitted: it has the letters of VĂN TÀI. */
const COMMON_PHRASES = `
	CÔNG TY, CỔ PHẦN, TRÁCH NHIỆM HỮU HẠN, MỘT THÀNH VIÊN, DOANH NGHIỆP, TƯ NHÂN, HỘ KINH DOANH, CHI NHÁNH, TẬP ĐOÀN,
	TỔNG CÔNG TY, THƯƠNG MẠI, DỊCH VỤ, SẢN XUẤT, XUẤT NHẬP KHẨU, ĐẦU TƯ, PHÁT TRIỂN, XÂY DỰNG, QUỐC TẾ,
	TỔNG HỢP, PHÂN PHỐI, THIẾT BỊ, THỰC PHẨM, ẨM THỰC, XĂNG DẦU, DẦU KHÍ, VIỄN THÔNG, THÀNH PHỐ, HỒ CHÍ MINH, VIỆT NAM`
	.split(",")
	.map((phrase) => phrase.trim());
const STRAY_SYMBOL = /[^\p{L}\d &().,/'–-]/u;
/** A name that is shorter than this without its legal form is incomplete. */
const MIN_SHORT_NAME_LENGTH = 3;

/** A name in capitals can wrap. A following row with its own legal form is the name in English. */
function findWrappedParts(rows: readonly Row[], name: Span): Span[] {
	const nextRows = listRowsAfter(rows, name.row, MAX_WRAPPED_ROW_COUNT);
	const endIndex = nextRows.findIndex(
		({ text, foldedText }) =>
			!isAllCapitals(text) ||
			[/[:\t[]|\d{3}|^(ve|\d+) /, INVOICE_TITLE, LEGAL_FORM].some((pattern) => pattern.test(foldedText)),
	);
	return listSegments(endIndex < 0 ? nextRows : nextRows.slice(0, endIndex));
}

/** A lost word leaves a gap in the name. One misread diacritic or symbol suggests more. */
function readName(rows: readonly Row[], firstPart: Span): Field {
	const isIncomplete = shortenOrganizationName(`${getText(firstPart)} `).trim().length < MIN_SHORT_NAME_LENGTH;
	const partsAfterGap = listSegments([firstPart.row]).filter(
		(span) => isIncomplete && span.start === firstPart.end + 1 && isAllCapitals(getText(span)),
	);
	const spans = [firstPart, ...partsAfterGap, ...findWrappedParts(rows, firstPart)];
	const printedName = spans.map(getText).join(" ");
	const name = restoreDiacritics(printedName, COMMON_PHRASES);
	const isMisread =
		partsAfterGap.length > 0 || name !== printedName || STRAY_SYMBOL.test(name) || hasImpossibleDiacritics(name);
	return createField(name, isMisread ? CONFIDENCE.uncertain : CONFIDENCE.likely, ...spans);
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
	if (span) return readName(rows, span);
	const firstLine = names.find((name) => name.start === 0 && /^[a-z][a-z &'.-]+$/.test(getFoldedText(name)));
	if (!firstLine || INVOICE_TITLE.test(firstLine.row.foldedText)) return MISSING_FIELD;
	return createField(getText(firstLine), CONFIDENCE.uncertain, firstLine);
}
