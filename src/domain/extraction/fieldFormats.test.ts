import * as fc from "fast-check";
import { formatFieldValue, normalizeFieldValue } from "./fieldFormats";

test.each([
	["date", "2026-1-5", "05/01/2026"],
	["date", "050126", "05/01/2026"],
	["date", "5 thg 1, 2026", "05/01/2026"],
	["date", "05/01/2026 14:30", "05/01/2026"],
	["phone", "\u202a0903 555 018\u202c", "0903555018"],
	["total", "(20.000)", "-20000"],
	["total", "1,250,000 đ", "1250000"],
	["taxCode", "0101234565 001", "0101234565-001"],
	["phone", "+84 903 555 018", "0903555018"],
	["currency", "vnđ", "VND"],
	["website", "https://www.example.com", "example.com"],
	["vatAmount", " ", ""],
])("%s typed as %j is stored as %j", (name, text, expected) => {
	expect(normalizeFieldValue(name, text)).toBe(expected);
});

test.each([
	["date", "31/02/2026"],
	["total", "1.25.000"],
	["total", "1250.000"],
	["total", "125.0000"],
	["taxCode", "010123456"],
	["idNumber", "0011900123"],
	["email", "thuha@example"],
])("%s typed as %j is invalid", (name, text) => {
	expect(normalizeFieldValue(name, text)).toBeNull();
});

test("an amount that is shown and saved unedited keeps its value", async () => {
	await fc.assert(
		fc.asyncProperty(fc.integer({ min: -1e13, max: 1e13 }), async (hundredths) => {
			const value = String(hundredths / 100);
			expect(normalizeFieldValue("total", formatFieldValue("total", value))).toBe(value);
		}),
		{ seed: 4 },
	);
});
