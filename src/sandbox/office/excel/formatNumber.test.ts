import { formatNumber } from "./formatNumber";

test.each([
	[1_250_000, "#,##0 ₫", "1,250,000 ₫"],
	[1_250_000, '#,##0" đồng"', "1,250,000 đồng"],
	[1_250_000, "#,##0\\ [$₫-42A]", "1,250,000 ₫"],
	[0.085, 10, "8.50%"],
	[46_026, 14, "04/01/2026"],
	[12.5, '"unterminated', "12.5"],
])("%d in the format %s is %s", (value, format, expected) => {
	expect(formatNumber(value, format, false)).toBe(expected);
});
