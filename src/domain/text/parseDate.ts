import { isExists } from "date-fns/isExists";
import { foldText } from "./foldText";

const ENGLISH_MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];

const YEAR_FIRST = /^(\d{4}) (\d{1,2}) (\d{1,2})$/;
const MONTH_NAME_FIRST = /^([a-z]{3,9}) (\d{1,2}) (\d{4})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;
const DAY_FIRST = /^(\d{1,2}) (\d{1,2}|[a-z]{3,9}) ((?:19|20)?\d{2})$/;

/**
 * Parses "5/1/2027", "05-01-27", "05012027", "2027-01-05", "ngày 5 tháng 1 năm 2027" or "Jan 5, 2027".
 * Returns yyyy-mm-dd, or null. A numeric day always precedes its month unless the year comes first.
 */
export function parseDate(text: string): string | null {
	const dayFirstText = foldText(text)
		.replace(/ngay|thang|thg|nam|[/.,–-]/g, " ")
		.replace(/\s+/g, " ")
		.trim()
		.replace(YEAR_FIRST, "$3 $2 $1")
		.replace(MONTH_NAME_FIRST, "$2 $1 $3")
		.replace(DIGITS_ONLY, "$1 $2 $3");
	const match = DAY_FIRST.exec(dayFirstText);
	if (!match) return null;
	const day = Number(match[1]);
	const month = Number(match[2]) || ENGLISH_MONTHS.indexOf(match[2].slice(0, 3)) + 1;
	const year = expandYear(Number(match[3]));
	if (!isExists(year, month - 1, day)) return null;
	return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/** A two-digit year is at most one year in the future. */
function expandYear(year: number): number {
	if (year >= 100) return year;
	return 2000 + year <= new Date().getFullYear() + 1 ? 2000 + year : 1900 + year;
}
