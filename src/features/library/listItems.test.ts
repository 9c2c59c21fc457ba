import type { DocumentRecord } from "@/domain/document";
import { formatDate } from "@/i18n/formatters";
import { groupByMonth } from "./listItems";

test("documents are grouped by local month and year", () => {
	const dates = [new Date(2027, 0, 31, 23, 59), new Date(2027, 0, 1), new Date(2026, 0, 15)];
	const documents = dates.map((date) => ({ updatedAt: date.toISOString() }) as DocumentRecord);
	const sections = groupByMonth(documents, (date) => formatDate(date, "monthYear", "en"));
	expect(sections.map((section) => [section.label, section.documents.length])).toEqual([
		["January 2027", 2],
		["January 2026", 1],
	]);
});
