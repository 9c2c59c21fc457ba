import { parseDate } from "./parseDate";

test.each([
	"05/01/2026",
	"5-1-26",
	"5.1.2026",
	"05012026",
	"2026-01-05",
	"Ngày 5 tháng 01 năm 2026",
	"5 January 2026",
	"Jan 5, 2026",
])("%s is 5 January 2026", (text) => {
	expect(parseDate(text)).toBe("2026-01-05");
});

test("a two-digit year far in the future belongs to the previous century", () => {
	expect(parseDate("15/03/90")).toBe("1990-03-15");
});

test.each(["", "31/02/2026", "01/13/2026", "5/1", "5 Foo 2026", "05/01/0226"])("%j is not a date", (text) => {
	expect(parseDate(text)).toBeNull();
});
