import { loadTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { rotatePage } from "./rotatePage";

test.each([
	[0, 90],
	[270, 0],
	[-180, 270],
])("a quarter turn from %i degrees gives %i", async (rotation, expected) => {
	const page = (await loadTestPdf(writeOnePagePdf({ page: `/Rotate ${rotation}` }))).getPage(0);
	rotatePage(page, 90);
	expect(page.getRotation().angle).toBe(expected);
});
