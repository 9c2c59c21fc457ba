import { parseNumber } from "./parseNumber";

test.each([
	["1.250.000", 1_250_000],
	["1,250,000", 1_250_000],
	["135 000", 135_000],
	["54,000", 54_000],
	["896.400,0", 896_400],
	["1,234.50", 1234.5],
	["12,5", 12.5],
	["0.500", 0.5],
	["1250000 ₫", 1_250_000],
	["1.250.000 VNĐ", 1_250_000],
	["-$20.50", -20.5],
	["(20.000)", -20_000],
])("%s is the number %d", (text, expected) => {
	expect(parseNumber(text)).toBe(expected);
});

test.each(["", "abc", "1.25.000", "05/01/2027", "1e5", "12345678901234567890"])("%j is not a number", (text) => {
	expect(parseNumber(text)).toBeNull();
});

test("decimalSeparator decides an ambiguous number", () => {
	expect(parseNumber("1.234", ".")).toBe(1.234);
});

test("two amounts side by side are not one number", () => {
	expect(parseNumber("90.000 450.000")).toBeNull();
});
