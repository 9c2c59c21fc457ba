import { createTermMatcher, listTermRanges } from "./textRanges";

test.each(["1.250.000", "1,250,000"])("a number typed without separators matches %s", (amount) => {
	expect(createTermMatcher("1250000")(`tong cong ${amount} d`)).toBe(true);
});

test("the ranges of a number cover its separators and are in text order", () => {
	expect(listTermRanges("1.250.000 hay 1250000", "1250000")).toEqual([
		{ start: 0, end: 9 },
		{ start: 14, end: 21 },
	]);
});
