import { formatCounter } from "./listLabels";

test.each([
	[1994, "upperRoman", "MCMXCIV"],
	[4, "lowerRoman", "iv"],
	[26, "upperLetter", "Z"],
	[28, "lowerLetter", "bb"],
	[7, "decimalZero", "07"],
	[0, "lowerLetter", "0"],
	[3, "unknown", "3"],
])("%d in the format %s is %s", (value, format, expected) => {
	expect(formatCounter(value, format)).toBe(expected);
});
