import { type DecimalSeparator, parseNumber } from "@/domain/text/parseNumber";

const TWO_SEPARATORS = /[.,].*[.,]/;
/** One cell such as "250.00" may be an amount that lost a digit in OCR. */
const MIN_COLUMN_VOTE_LEAD = 2;

/** Returns the separator under which at least minLead more of texts are numbers than under the other. */
function findMajoritySeparator(texts: readonly string[], minLead: number): DecimalSeparator | undefined {
	const countNumbers = (separator: DecimalSeparator): number =>
		texts.filter((text) => parseNumber(text, separator) !== null).length;
	const commaLead = countNumbers(",") - countNumbers(".");
	if (Math.abs(commaLead) < minLead) return undefined;
	return commaLead > 0 ? "," : ".";
}

/** Vietnamese documents use both conventions, but amounts in đồng outnumber values with three decimals. */
function guessVietnameseSeparator(texts: readonly string[]): DecimalSeparator {
	const countMatches = (pattern: RegExp): number => texts.filter((text) => pattern.test(text)).length;
	return countMatches(/\d,\d{3}/) > countMatches(/\d\.\d{3}/) ? "." : ",";
}

/** Returns for each column of a table the separator that decides whether "1.250" is 1250 or 1.25. */
export function inferDecimalSeparators(rows: readonly string[][], isVietnamese: boolean): DecimalSeparator[] {
	const cells = rows.flat();
	const unambiguousSeparator = findMajoritySeparator(
		cells.filter((cell) => TWO_SEPARATORS.test(cell)),
		1,
	);
	if (unambiguousSeparator) return rows[0].map(() => unambiguousSeparator);
	const defaultSeparator = isVietnamese ? guessVietnameseSeparator(cells) : (findMajoritySeparator(cells, 1) ?? ".");
	return rows[0].map((_, columnIndex) => {
		const columnCells = rows.map((row) => row[columnIndex]);
		return findMajoritySeparator(columnCells, MIN_COLUMN_VOTE_LEAD) ?? defaultSeparator;
	});
}
