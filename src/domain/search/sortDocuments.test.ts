import { sortDocuments } from "./sortDocuments";

const DOCUMENTS = [
	{ title: "Đơn 10", updatedAt: "2026-02-01T00:00:00.000Z", sizeBytes: 4 },
	{ title: "Sổ tay", updatedAt: "2026-04-01T00:00:00.000Z", sizeBytes: 1 },
	{ title: "dự án", updatedAt: "2026-03-01T00:00:00.000Z", sizeBytes: 2 },
	{ title: "Đơn 2", updatedAt: "2026-01-01T00:00:00.000Z", sizeBytes: 3 },
];

test.each([
	["newest", ["Sổ tay", "dự án", "Đơn 10", "Đơn 2"]],
	["oldest", ["Đơn 2", "Đơn 10", "dự án", "Sổ tay"]],
	["title", ["dự án", "Đơn 2", "Đơn 10", "Sổ tay"]],
	["size", ["Đơn 10", "Đơn 2", "dự án", "Sổ tay"]],
] as const)("the order %s gives %j", (sortOrder, expectedTitles) => {
	expect(sortDocuments(DOCUMENTS, sortOrder).map((document) => document.title)).toEqual(expectedTitles);
});
