import { getPixelColor, readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import { LINKED_PDF } from "@test/linkedPdf";
import {
	dumpPdf,
	formatStream,
	formatTextContent,
	loadTestPdf,
	saveTestPdf,
	writeOnePagePdf,
} from "@test/pdfDocuments";
import { assemblePages, assemblePart, assembleSanitizedPages } from "./assemblePages";
import { getLinkDestination } from "./assembly/linkDestinations";
import { SourceIndex } from "./assembly/SourceIndex";
import { getAnnotations } from "./forms/fieldTree";
import { getDictionary, getName, getText } from "./objects/entries";

async function assembleLinkedPdf(pageIndexes) {
	const source = await loadTestPdf(LINKED_PDF);
	return saveTestPdf(await assemblePages(pageIndexes.map((pageIndex) => source.getPage(pageIndex))));
}

function getTargetPageIndex(pdf, destination) {
	const pageRef = new SourceIndex(pdf).resolveDestination(destination).get(0);
	return pdf.getPages().findIndex((page) => page.ref === pageRef);
}

async function readLinkTargets(bytes) {
	const pdf = await loadTestPdf(bytes);
	const links = getAnnotations(pdf.getPages()).filter((annotation) => getName(annotation, "Subtype") === "Link");
	return links.filter(getLinkDestination).map((link) => getTargetPageIndex(pdf, getLinkDestination(link)));
}

async function readTopLevelOutline(bytes) {
	const pdf = await loadTestPdf(bytes);
	const items = [];
	for (
		let item = getDictionary(getDictionary(pdf.catalog, "Outlines"), "First");
		item;
		item = getDictionary(item, "Next")
	) {
		items.push(`${getText(item, "Title")} ${getTargetPageIndex(pdf, getLinkDestination(item))}`);
	}
	return items;
}

async function readFieldNames(bytes) {
	const fields = (await loadTestPdf(bytes)).getForm().getFields();
	return fields.map((field) => field.getName());
}

test("pages of several documents appear in the given order", async () => {
	const [first, , third] = (await loadTestPdf(LINKED_PDF)).getPages();
	const inserted = await loadTestPdf(writeOnePagePdf({ content: formatTextContent("Inserted") }));
	const bytes = await saveTestPdf(await assemblePages([third, inserted.getPage(0), first]));
	expect(await readPdfTexts(bytes)).toEqual(["Third", "Inserted", "First"]);
});

test("a part has no trace of an earlier part that shared its index", async () => {
	const sourceIndex = new SourceIndex(await loadTestPdf(LINKED_PDF));
	await assemblePart(sourceIndex, { firstIndex: 1, lastIndex: 2 });
	const bytes = await saveTestPdf(await assemblePart(sourceIndex, { firstIndex: 0, lastIndex: 0 }));
	expect((await dumpPdf(bytes)).match(/secret\w+/g)).toBeNull();
});

test("a dropped page leaves no trace", async () => {
	expect((await dumpPdf(await assembleLinkedPdf([0, 2]))).match(/secret\w+/g)).toBeNull();
});

test("a source is intact for the next part of a split", async () => {
	const source = await loadTestPdf(LINKED_PDF);
	await assemblePages([source.getPage(0)]);
	expect(await readPdfTexts(await saveTestPdf(await assemblePages([source.getPage(1)])))).toEqual(["secretContent"]);
});

test("links follow their pages in a reorder", async () => {
	expect(await readLinkTargets(await assembleLinkedPdf([2, 0, 1]))).toEqual([0, 2]);
});

test("a link to a dropped page loses its destination", async () => {
	expect(await readLinkTargets(await assembleLinkedPdf([0, 2]))).toEqual([1]);
});

test("the links of each merged copy point into that copy", async () => {
	expect(await readLinkTargets(await assembleLinkedPdf([0, 1, 2, 0, 1, 2]))).toEqual([2, 1, 5, 4]);
});

test("a named destination follows its page", async () => {
	const pdf = await loadTestPdf(await assembleLinkedPdf([2, 0]));
	expect(getTargetPageIndex(pdf, pdf.context.obj("end"))).toBe(0);
});

test("the child of a dropped outline item moves up a level", async () => {
	expect(await readTopLevelOutline(await assembleLinkedPdf([0, 2]))).toEqual(["Opening 0", "Closing 1"]);
});

test("only the fields of kept pages remain", async () => {
	expect(await readFieldNames(await assembleLinkedPdf([0]))).toEqual(["name", "initials"]);
});

test("merged fields get distinct names", async () => {
	expect(await readFieldNames(await assembleLinkedPdf([0, 0]))).toEqual(["name", "initials", "name_2", "initials_2"]);
});

test("a hidden layer stays hidden", async () => {
	expect(getPixelColor(await renderPdfPage(await assembleLinkedPdf([2]), 0), 5, 195)).toEqual([255, 255, 255]);
});

test("merged layers get distinct names", async () => {
	expect(await dumpPdf(await assembleLinkedPdf([2, 2]))).toContain("Draft_2");
});

test("an attachment is kept when no page is dropped", async () => {
	expect(await dumpPdf(await assembleLinkedPdf([2, 1, 0]))).toContain("secretAttachment");
});

test("a form without resources keeps those that it uses from its page", async () => {
	const formEntries = "/Subtype /Form /BBox [0 0 400 200]";
	const source = await loadTestPdf(
		writeOnePagePdf({
			content: "/Outer#2dForm Do",
			resources: "/XObject <</Outer-Form 5 0 R /Inner 6 0 R>>",
			objects: { 5: formatStream("/Inner Do", formEntries), 6: formatStream(formatTextContent("Nested"), formEntries) },
		}),
	);
	expect(await readPdfTexts(await saveTestPdf(await assembleSanitizedPages(source.getPages())))).toEqual(["Nested"]);
});
