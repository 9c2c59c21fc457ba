import { groupIntoPages } from "./groupIntoPages";

function groupFiveRows(rules: Partial<Parameters<typeof groupIntoPages>[1]>) {
	return groupIntoPages([0, 1, 2, 3, 4], { getLength: () => 10, getCapacity: () => 30, ...rules }).join(" | ");
}

test("rows fill each page in order", () => {
	expect(groupFiveRows({})).toBe("0,1,2 | 3,4");
});

test("a row that is taller than a page has its own", () => {
	expect(groupFiveRows({ getLength: (index) => (index === 1 ? 99 : 10) })).toBe("0 | 1 | 2,3,4");
});

test("a manual break starts a page", () => {
	expect(groupFiveRows({ mustBreakBefore: (index) => index === 2, avoidsBreakBefore: (index) => index === 2 })).toBe(
		"0,1 | 2,3,4",
	);
});

test("merged rows move to the next page together", () => {
	expect(groupFiveRows({ avoidsBreakBefore: (index) => index === 3 })).toBe("0,1 | 2,3,4");
});

test("merged rows that exceed a page are split", () => {
	expect(groupFiveRows({ avoidsBreakBefore: () => true })).toBe("0,1,2 | 3,4");
});
