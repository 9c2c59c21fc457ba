import {
	CONFIDENCE,
	type Field,
	type FieldsOf,
	getCheckConfidence,
	MISSING_FIELD,
} from "@/domain/extraction/Extraction";
import { findDates, formatDayFirst, hasFutureYear } from "@/domain/extraction/findDates";
import { getBirthYear, isPersonalNumber } from "@/domain/extraction/identifiers";
import {
	createField,
	findSpans,
	getFoldedText,
	getPrefix,
	getText,
	hasMatch,
	listRowsAfter,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { isVietnameseSpelling, restoreDiacritics } from "@/domain/extraction/vietnameseSpelling";
import { findAddress } from "./findAddress";
import { type MachineReadableZone, matchesZoneName, readMachineReadableZone } from "./readMachineReadableZone";

const ID_NUMBER = /(?<![\d/-])(?:\d(?: ?\d){11}|\d(?: ?\d){8})(?![\d/-])/g;
const NAME_LABEL = /\bho,? ?(va |chu dem va )?ten|ten khai sinh|full ?name/;
const BIRTH_LABEL = /(ngay|nam) sinh|sinh ngay|date of birth/;
const LABEL_AFTER_NAME = new RegExp(`goi khac|${BIRTH_LABEL.source}|gioi tinh|nationality`);
const OTHER_DATE_LABEL = /(gia tri|den|expiry|het han|cap|issue|year)\W*$/;
const CAPITALIZED_WORDS = /(?<!\p{L})\p{Lu}[\p{Lu}']*(?: \p{Lu}[\p{Lu}']*)+(?!\p{L})/u;
const PRINTED_HEADING =
	/cong hoa|chu nghia|socialist|can cuoc|chung minh|identity|cong an|canh sat|ngon tro|quan ly|ministry/;
/** No other surname has the letters of one of these, and OCR often loses one of their stacked diacritics. */
const UNAMBIGUOUS_SURNAMES = ["NGUYỄN", "TRẦN", "PHẠM", "HOÀNG", "HUỲNH", "BÙI"];

function findIdNumber(rows: readonly Row[]): Field {
	const spans = findSpans(rows, ID_NUMBER);
	const readDigits = (span: Span): string => getFoldedText(span).replaceAll(" ", "");
	const span = spans.find((other) => readDigits(other).length === 12) ?? spans.at(0);
	if (!span) return MISSING_FIELD;
	const idNumber = readDigits(span);
	const isWellFormed = idNumber.length === 9 ? !hasMatch(rows, /can cuoc/) : isPersonalNumber(idNumber);
	return createField(idNumber, isWellFormed ? CONFIDENCE.likely : CONFIDENCE.uncertain, span);
}

function findCapitalizedWords(rows: readonly Row[]): Span | undefined {
	return rows
		.flatMap((row) => {
			const match = CAPITALIZED_WORDS.exec(row.text);
			return match ? [{ row, start: match.index, end: match.index + match[0].length }] : [];
		})
		.find((span) => !PRINTED_HEADING.test(span.row.foldedText));
}

/** The name follows its label on the same row or the next, depending on the card's generation. */
function findLabelledName(rows: readonly Row[]): Span | undefined {
	const labelRow = rows.find((row) => NAME_LABEL.test(row.foldedText));
	if (!labelRow) return undefined;
	const nextRows = listRowsAfter(rows, labelRow, 1).filter((row) => !LABEL_AFTER_NAME.test(row.foldedText));
	return (
		findSpans([labelRow], /:[\s.]*([a-z']+(?: [a-z\d']+)+)(?=\W*$)/g).find(
			(span) => !NAME_LABEL.test(getFoldedText(span)),
		) ??
		findCapitalizedWords([labelRow]) ??
		findSpans(nextRows, /[a-z']+(?: [a-z\d']+)+/g).at(-1)
	);
}

/** A long name continues on a row that has nothing else. */
function findWrappedName(rows: readonly Row[], firstLine: Span): Span[] {
	const span = findCapitalizedWords(listRowsAfter(rows, firstLine.row, 1));
	return span && getText(span) === span.row.text ? [span] : [];
}

function findName(rows: readonly Row[], zone: MachineReadableZone): Field {
	const labelledSpan = findLabelledName(rows);
	const span = labelledSpan ?? findCapitalizedWords(rows);
	if (!span) return zone.name ?? MISSING_FIELD;
	const spans = [span, ...findWrappedName(rows, span)];
	const printedName = spans.map(getText).join(" ").toUpperCase();
	const name = printedName.replace(/^\S+/, (surname) => restoreDiacritics(surname, UNAMBIGUOUS_SURNAMES));
	// The machine-readable zone cannot confirm diacritics.
	if (name !== printedName || /\d/.test(name) || !isVietnameseSpelling(name)) {
		return createField(name, CONFIDENCE.uncertain, ...spans);
	}
	if (zone.name) return createField(name, getCheckConfidence(matchesZoneName(name, zone.name.value)), ...spans);
	return createField(name, labelledSpan && spans.length === 1 ? CONFIDENCE.likely : CONFIDENCE.uncertain, ...spans);
}

function findDateOfBirth(rows: readonly Row[]): Field {
	const dates = findDates(rows).filter(({ isWorded, span }) => !isWorded && !OTHER_DATE_LABEL.test(getPrefix(span)));
	const labelRow = rows.find((row) => BIRTH_LABEL.test(row.foldedText));
	const labelledRows = labelRow ? [labelRow, ...listRowsAfter(rows, labelRow, 1)] : [];
	const labelledDate = dates.find(({ span }) => labelledRows.includes(span.row));
	const date = labelledDate ?? dates.at(0);
	if (!date) return MISSING_FIELD;
	const confidence = labelledDate && !hasFutureYear(date) ? CONFIDENCE.likely : CONFIDENCE.uncertain;
	return createField(formatDayFirst(date.isoDate), confidence, date.span);
}

/** zoneField has passed its own check, so its value takes precedence if the two differ. */
function reconcileFields(printedField: Field, zoneField: Field | null): Field {
	if (!zoneField) return printedField;
	if (printedField.value === "") return zoneField;
	const confidence = getCheckConfidence(printedField.value === zoneField.value);
	return { ...printedField, value: zoneField.value, confidence };
}

/** Reads the printed text of an identity card of any generation. The sides may be in either order. */
export function parseIdCard(rows: readonly Row[]): FieldsOf<"idcard"> {
	const zone = readMachineReadableZone(rows);
	const printedRows = rows.filter((row) => !/<<|vnm\d/.test(row.foldedText));
	const idNumber = reconcileFields(findIdNumber(printedRows), zone.idNumber);
	const dateOfBirth = reconcileFields(findDateOfBirth(printedRows), zone.dateOfBirth);
	const fields = { name: findName(printedRows, zone), idNumber, dateOfBirth, address: findAddress(printedRows) };

	const isComparable = idNumber.value.length === 12 && dateOfBirth.value !== "";
	if (!isComparable || dateOfBirth.value.endsWith(String(getBirthYear(idNumber.value)))) return fields;
	return {
		...fields,
		idNumber: { ...idNumber, confidence: CONFIDENCE.uncertain },
		dateOfBirth: { ...dateOfBirth, confidence: CONFIDENCE.uncertain },
	};
}
