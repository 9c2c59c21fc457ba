import {
	CONFIDENCE,
	type Field,
	type FieldsOf,
	getCheckConfidence,
	MISSING_FIELD,
} from "@/domain/extraction/Extraction";
import { findDates, formatDayFirst } from "@/domain/extraction/findDates";
import { getBirthYear, isPersonalNumber } from "@/domain/extraction/identifiers";
import {
	createField,
	findSpans,
	getFoldedText,
	getPrefix,
	getText,
	listRowsAfter,
	type Row,
	type Span,
} from "@/domain/extraction/Row";
import { foldText } from "@/domain/text/foldText";
import { findAddress } from "./findAddress";
import { type MachineReadableZone, readMachineReadableZone } from "./readMachineReadableZone";

const ID_NUMBER = /(?<![\d/-])(?:\d(?: ?\d){11}|\d(?: ?\d){8})(?![\d/-])/g;
const NAME_LABEL = /\bho,? ?(va |chu dem va )?ten|ten khai sinh|full ?name/;
const BIRTH_LABEL = /(ngay|nam) sinh|sinh ngay|date of birth/;
const OTHER_DATE_LABEL = /(gia tri|den|expiry|het han|cap|issue|year)\W*$/;
const CAPITALIZED_WORDS = /(?<!\p{L})\p{Lu}[\p{Lu}']*(?: \p{Lu}[\p{Lu}']*)+(?!\p{L})/u;
const PRINTED_HEADING =
	/cong hoa|chu nghia|socialist|can cuoc|chung minh|identity|cong an|canh sat|ngon tro|quan ly|ministry/;

function findIdNumber(rows: readonly Row[], zone: MachineReadableZone): Field {
	const spans = findSpans(rows, ID_NUMBER);
	const readDigits = (span: Span): string => getFoldedText(span).replaceAll(" ", "");
	const span = spans.find((other) => readDigits(other).length === 12) ?? spans.at(0);
	if (!span) return zone.idNumber ?? MISSING_FIELD;
	const idNumber = readDigits(span);
	if (zone.idNumber) return createField(idNumber, getCheckConfidence(zone.idNumber.value === idNumber), span);
	const isWellFormed =
		idNumber.length === 9 ? rows.every((row) => !/can cuoc/.test(row.foldedText)) : isPersonalNumber(idNumber);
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
	const nextRows = listRowsAfter(rows, labelRow, 1).filter((row) => !BIRTH_LABEL.test(row.foldedText));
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
	const name = spans.map(getText).join(" ").toUpperCase();
	// Nearly every Vietnamese name has a diacritic, and the machine-readable zone cannot confirm them.
	const isWellFormed = !/\d/.test(name) && foldText(name) !== name.toLowerCase();
	if (!isWellFormed) return createField(name, CONFIDENCE.uncertain, ...spans);
	if (zone.name) return createField(name, getCheckConfidence(foldText(zone.name.value) === foldText(name)), ...spans);
	return createField(name, labelledSpan && spans.length === 1 ? CONFIDENCE.likely : CONFIDENCE.uncertain, ...spans);
}

function findDateOfBirth(rows: readonly Row[], zone: MachineReadableZone): Field {
	const dates = findDates(rows).filter(({ isWorded, span }) => !isWorded && !OTHER_DATE_LABEL.test(getPrefix(span)));
	const labelRow = rows.find((row) => BIRTH_LABEL.test(row.foldedText));
	const labelledRows = labelRow ? [labelRow, ...listRowsAfter(rows, labelRow, 1)] : [];
	const labelledDate = dates.find(({ span }) => labelledRows.includes(span.row));
	const date = labelledDate ?? (zone.dateOfBirth ? undefined : dates.at(0));
	if (!date) return zone.dateOfBirth ?? MISSING_FIELD;
	const value = formatDayFirst(date.isoDate);
	if (zone.dateOfBirth) return createField(value, getCheckConfidence(zone.dateOfBirth.value === value), date.span);
	return createField(value, labelledDate ? CONFIDENCE.likely : CONFIDENCE.uncertain, date.span);
}

/** Reads the printed text of an identity card of any generation. The sides may be in either order. */
export function parseIdCard(rows: readonly Row[]): FieldsOf<"idcard"> {
	const zone = readMachineReadableZone(rows);
	const printedRows = rows.filter((row) => !/<<|vnm\d/.test(row.foldedText));
	const idNumber = findIdNumber(printedRows, zone);
	const dateOfBirth = findDateOfBirth(printedRows, zone);
	const fields = { name: findName(printedRows, zone), idNumber, dateOfBirth, address: findAddress(printedRows) };

	const isComparable = idNumber.value.length === 12 && dateOfBirth.value !== "";
	if (!isComparable || dateOfBirth.value.endsWith(String(getBirthYear(idNumber.value)))) return fields;
	return {
		...fields,
		idNumber: { ...idNumber, confidence: CONFIDENCE.uncertain },
		dateOfBirth: { ...dateOfBirth, confidence: CONFIDENCE.uncertain },
	};
}
