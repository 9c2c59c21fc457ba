import { CONFIDENCE, type Field } from "@/domain/extraction/Extraction";
import { formatDayFirst } from "@/domain/extraction/findDates";
import { createField, findSpans, getFoldedText, type Row } from "@/domain/extraction/Row";
import { foldText } from "@/domain/text/foldText";
import { parseDate } from "@/domain/text/parseDate";
import { sumNumbers } from "@/lib/math";

/** A value is null if it is absent or fails its check. */
export type MachineReadableZone = Record<"idNumber" | "dateOfBirth" | "name", Field | null>;

const ID_NUMBER = /vnm.*(\d{12})(?= ?<)/g;
const DATE_OF_BIRTH = /\d{7}(?=[mf]\d{7}vnm)/g;
const NAME = /(?:^|\t)([a-z][a-z0]*<<[a-z][a-z0< ]+)/g;
const CHECK_DIGIT_WEIGHTS = [7, 3, 1, 7, 3, 1];
/** The line has 30 characters, two of which separate the surname. */
const MAX_NAME_LENGTH = 29;

/** The line starts with a copy of the number's last nine digits. */
function readIdNumber(rows: readonly Row[]): Field | null {
	const span = findSpans(rows, ID_NUMBER).find((other) =>
		other.row.foldedText.includes(`vnm${getFoldedText(other).slice(3)}`),
	);
	return span ? createField(getFoldedText(span), CONFIDENCE.likely, span) : null;
}

/** The date is yymmdd and a check digit. */
function readDateOfBirth(rows: readonly Row[]): Field | null {
	const span = findSpans(rows, DATE_OF_BIRTH).at(0);
	if (!span) return null;
	const digits = getFoldedText(span);
	const checkDigit = sumNumbers(CHECK_DIGIT_WEIGHTS.map((weight, index) => weight * Number(digits[index]))) % 10;
	const isoDate = parseDate(digits.replace(/(..)(..)(..)./, "$3/$2/$1"));
	if (!isoDate || !digits.endsWith(String(checkDigit))) return null;
	return createField(formatDayFirst(isoDate), CONFIDENCE.likely, span);
}

/** The name has no diacritics, and a long one is truncated. */
function readName(rows: readonly Row[]): Field | null {
	const span = findSpans(rows, NAME).at(0);
	if (!span) return null;
	const name = getFoldedText(span).replaceAll(" ", "").replaceAll("0", "o").replace(/<+/g, " ");
	return createField(name.trim().toUpperCase(), CONFIDENCE.uncertain, span);
}

export function matchesZoneName(printedName: string, zoneName: string): boolean {
	return foldText(printedName).slice(0, MAX_NAME_LENGTH).trim() === foldText(zoneName);
}

/** Reads the three ICAO TD1 lines on the back of a chip card. They confirm the front, or stand in for it. */
export function readMachineReadableZone(rows: readonly Row[]): MachineReadableZone {
	return { idNumber: readIdNumber(rows), dateOfBirth: readDateOfBirth(rows), name: readName(rows) };
}
