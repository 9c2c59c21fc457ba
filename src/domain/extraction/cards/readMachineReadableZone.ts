import { CONFIDENCE, type Field } from "@/domain/extraction/Extraction";
import { formatDayFirst } from "@/domain/extraction/findDates";
import { createField, findSpans, getFoldedText, type Row } from "@/domain/extraction/Row";
import { parseDate } from "@/domain/text/parseDate";

export type MachineReadableZone = Record<"idNumber" | "dateOfBirth" | "name", Field | null>;

const ID_NUMBER = /vnm.*(\d{12})(?= ?<)/g;
const DATE_OF_BIRTH = /\d{6}(?=\d[mf]\d{7}vnm)/g;
const NAME = /(?:^|\t)([a-z][a-z0]*<<[a-z][a-z0<]+)/g;

function readField(rows: readonly Row[], pattern: RegExp, convertText: (text: string) => string | null): Field | null {
	const span = findSpans(rows, pattern).at(0);
	const value = span && convertText(getFoldedText(span));
	return value ? createField(value, CONFIDENCE.uncertain, span) : null;
}

function convertDate(yymmdd: string): string | null {
	const isoDate = parseDate(yymmdd.replace(/(..)(..)(..)/, "$3/$2/$1"));
	return isoDate && formatDayFirst(isoDate);
}

/** Reads the three ICAO TD1 lines on the back of a chip card. They confirm the front, or stand in for it. */
export function readMachineReadableZone(rows: readonly Row[]): MachineReadableZone {
	return {
		idNumber: readField(rows, ID_NUMBER, (digits) => digits),
		dateOfBirth: readField(rows, DATE_OF_BIRTH, convertDate),
		name: readField(rows, NAME, (text) => text.replaceAll("0", "o").replace(/<+/g, " ").trim().toUpperCase()),
	};
}
