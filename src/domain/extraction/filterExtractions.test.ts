import { createExtraction } from "@test/createExtraction";
import { filterExtractions, listIssueMonths, UNDATED } from "./filterExtractions";

const EXTRACTIONS = [
	createExtraction({ date: "" }),
	createExtraction({ date: "01/05/2026" }, { status: "auto" }),
	createExtraction({ date: "05/01/2026" }),
];

test.each([
	[{}, ["01/05/2026", "05/01/2026", ""]],
	[{ month: "2026-01" }, ["05/01/2026"]],
	[{ month: UNDATED }, [""]],
	[{ status: "auto" }, ["01/05/2026"]],
	[{ type: "idcard" }, []],
])("the filter %j keeps the dates %j", (filter, expectedDates) => {
	const matches = filterExtractions(EXTRACTIONS, { type: "invoice", month: null, status: null, ...filter });
	expect(matches.map(({ fields }) => fields.date.value)).toEqual(expectedDates);
});

test("months are listed from the latest, with undated invoices last", () => {
	expect(listIssueMonths(EXTRACTIONS)).toEqual(["2026-05", "2026-01", UNDATED]);
});
