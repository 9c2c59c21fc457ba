import * as fc from "fast-check";
import { createIndexes } from "@/lib/math";
import {
	createEqualRanges,
	formatPageIndexes,
	formatPageRanges,
	getRangeIndexes,
	parsePageIndexes,
	parsePageRanges,
	toggleRangeStart,
} from "./pageRanges";

const SEEDED = { seed: 4 };

test.each([
	["1-3, 5", [0, 1, 2, 4]],
	["2–4", [1, 2, 3]],
	["2 — 4", [1, 2, 3]],
	["7-", [6, 7]],
	["7-, 1", [6, 7, 0]],
	["-2", [0, 1]],
	[" 1 3;5, ", [0, 2, 4]],
	["2..3", [1, 2]],
	["2 đến 3".normalize("NFD"), [1, 2]],
	["２，３", [1, 2]],
	["1 - 3; 5", [0, 1, 2, 4]],
	["１－３、５", [0, 1, 2, 4]],
	["1. 3.", [0, 2]],
	["Trang 2 tới 3 và 5", [1, 2, 4]],
	["từ trang 2 đến trang 3", [1, 2]],
	["2 den 3", [1, 2]],
	["2->3", [1, 2]],
	["pages 1 and 3", [0, 2]],
	["3, 1-3", [2, 0, 1]],
])("%j selects the page indexes %j", (text, expected) => {
	expect(parsePageIndexes(text, 8)).toEqual(expected);
});

test("blank text has no ranges and no error", () => {
	expect(parsePageRanges(" , ", 8)).toEqual({ ranges: [], error: null });
});

test.each([
	["1, abc", "pageRangeInvalid", { token: "abc" }],
	["3 trang", "pageRangeInvalid", { token: "trang" }],
	["from 3", "pageRangeInvalid", { token: "from" }],
	["1.3", "pageRangeInvalid", { token: "1.3" }],
	["1-3-5", "pageRangeInvalid", { token: "1-3-5" }],
	["-", "pageRangeInvalid", { token: "-" }],
	["0", "pageOutOfRange", { pageNumber: 0, pageCount: 8 }],
	["2-9", "pageOutOfRange", { pageNumber: 9, pageCount: 8 }],
	["9-", "pageOutOfRange", { pageNumber: 9, pageCount: 8 }],
	["5-3", "pageRangeReversed", { firstNumber: 5, lastNumber: 3 }],
])("%j is refused with the code %s", (text, code, values) => {
	expect(parsePageRanges(text, 8)).toMatchObject({ ranges: [], error: { code, values } });
});

test("formatting joins consecutive pages", () => {
	expect(formatPageIndexes([4, 0, 2, 1])).toBe("1-3, 5");
});

test("a formatted selection parses to the same pages", async () => {
	const property = fc.property(fc.subarray(createIndexes(200)), (pageIndexes) => {
		expect(parsePageIndexes(formatPageIndexes(pageIndexes), 200)).toEqual(pageIndexes);
	});
	await fc.assert(property, SEEDED);
});

test("no text selects a page outside the document", async () => {
	const property = fc.property(fc.string({ unit: fc.constantFrom(..."0123456789-–,; .e") }), (text) => {
		expect(parsePageIndexes(text, 30).filter((pageIndex) => !(pageIndex >= 0 && pageIndex < 30))).toEqual([]);
	});
	await fc.assert(property, SEEDED);
});

test("equal ranges cover every page once", async () => {
	const count = fc.integer({ min: 1, max: 200 });
	const property = fc.property(count, count, (pageCount, rangeLength) => {
		expect(createEqualRanges(pageCount, rangeLength).flatMap(getRangeIndexes)).toEqual(createIndexes(pageCount));
	});
	await fc.assert(property, SEEDED);
});

test.each([
	["1-8", 2, "1-2, 3-8"],
	["1-2, 3-8", 2, "1-8"],
	["1-8", 0, "1-8"],
	["1-2", 4, "1-2, 5"],
])("toggling a range start in %j at pageIndex %i gives %j", (text, pageIndex, expected) => {
	expect(formatPageRanges(toggleRangeStart(parsePageRanges(text, 8).ranges, pageIndex))).toBe(expected);
});
