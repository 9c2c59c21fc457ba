import { findRelatedDocuments } from "./findRelatedDocuments";

function findRelatedIds(sourcesById, documentId) {
	const documents = Object.entries(sourcesById).map(([id, sourceDocumentIds]) => ({ id, sourceDocumentIds }));
	return findRelatedDocuments(documents, [documentId]).map(({ id }) => id);
}

test("a copy of a copy is related", () => {
	expect(findRelatedIds({ scan: [], signed: ["scan"], compressed: ["signed"], other: [] }, "scan")).toEqual([
		"signed",
		"compressed",
	]);
});

test("the source and its other copies are related", () => {
	expect(findRelatedIds({ scan: [], signed: ["scan"], rotated: ["scan"] }, "signed")).toEqual(["scan", "rotated"]);
});

test("copies of a deleted source are related to each other", () => {
	expect(findRelatedIds({ signed: ["scan"], rotated: ["scan"] }, "signed")).toEqual(["rotated"]);
});

test("the other input of a merge is not related", () => {
	expect(findRelatedIds({ card: [], letter: [], merged: ["card", "letter"] }, "card")).toEqual(["merged"]);
});
