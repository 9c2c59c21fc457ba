import { dumpPdf, editTestPdf, formatStream, writeOnePagePdf } from "@test/pdfDocuments";
import { removeMetadata } from "./removeMetadata";

const SOURCE = writeOnePagePdf({
	catalog: "/Metadata 6 0 R",
	page: "/PieceInfo <</Editor (secretPath)>> /Annots [8 0 R 9 0 R]",
	resources: "/XObject <</Photo 7 0 R>>",
	trailer: "/Info 5 0 R",
	objects: {
		5: "<</Author (secretAuthor)>>",
		6: formatStream("secretXmp"),
		7: formatStream(
			"\xff\xd8\xff\xe1\0\x0bsecretGps\xff\xdapixels",
			"/Subtype /Image /Filter /DCTDecode /Metadata 6 0 R",
		),
		8: "<</Subtype /Text /T (secretReviewer) /M (secretDate) /Contents (Call back)>>",
		9: "<</Subtype /Widget /FT /Tx /T (surname)>>",
	},
});

test("no author, date, XMP or Exif data remains", async () => {
	expect((await dumpPdf(await editTestPdf(SOURCE, removeMetadata))).match(/secret\w+/g)).toBeNull();
});

test.each([
	["a comment's text", "Call back"],
	["a field's name", "surname"],
	["a photo's pixels", "\xff\xd8\xff\xdapixels"],
])("removing metadata keeps %s", async (_name, expected) => {
	expect(await dumpPdf(await editTestPdf(SOURCE, removeMetadata))).toContain(expected);
});

test("a photo inside another filter loses its Exif data", async () => {
	const hexadecimal = Buffer.from("\xff\xd8\xff\xe1\0\x0bsecretGps\xff\xdapixels", "latin1").toString("hex");
	const source = writeOnePagePdf({
		resources: "/XObject <</Photo 5 0 R>>",
		objects: { 5: formatStream(`${hexadecimal}>`, "/Subtype /Image /Filter [/ASCIIHexDecode /DCTDecode]") },
	});
	expect(await dumpPdf(await editTestPdf(source, removeMetadata))).toContain("\xff\xd8\xff\xdapixels");
});
