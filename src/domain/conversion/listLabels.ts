const ROMAN_NUMERALS = {
	m: 1000,
	cm: 900,
	d: 500,
	cd: 400,
	c: 100,
	xc: 90,
	l: 50,
	xl: 40,
	x: 10,
	ix: 9,
	v: 5,
	iv: 4,
	i: 1,
};
const LETTERS = "abcdefghijklmnopqrstuvwxyz";
/** Word's limit. It also bounds the length of a label. */
const MAX_COUNTER_VALUE = 32_767;

function formatRoman(value: number): string {
	const numeral = Object.entries(ROMAN_NUMERALS).find(([, numeralValue]) => numeralValue <= value);
	return numeral ? numeral[0] + formatRoman(value - numeral[1]) : "";
}

/** Word continues after z with aa, bb, cc. */
function formatLetters(value: number): string {
	return LETTERS[(value - 1) % LETTERS.length].repeat(Math.ceil(value / LETTERS.length));
}

/** Formats a list or page number. format is a WordprocessingML numFmt; an unknown one is decimal. */
export function formatCounter(value: number, format: string | undefined): string {
	if (format === "none") return "";
	if (value < 1 || value > MAX_COUNTER_VALUE) return String(value);
	switch (format) {
		case "lowerLetter":
			return formatLetters(value);
		case "upperLetter":
			return formatLetters(value).toUpperCase();
		case "lowerRoman":
			return formatRoman(value);
		case "upperRoman":
			return formatRoman(value).toUpperCase();
		case "decimalZero":
			return String(value).padStart(2, "0");
		default:
			return String(value);
	}
}
