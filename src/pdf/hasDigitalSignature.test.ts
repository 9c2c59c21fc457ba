import { loadTestPdf, writeOnePagePdf } from "@test/pdfDocuments";
import { hasDigitalSignature } from "./hasDigitalSignature";

function loadSignatureField(entries) {
	return loadTestPdf(
		writeOnePagePdf({ catalog: "/AcroForm <</Fields [5 0 R]>>", objects: { 5: `<</FT /Sig ${entries}>>` } }),
	);
}

test("a signed field is a digital signature", async () => {
	expect(hasDigitalSignature(await loadSignatureField("/V <</ByteRange [0 1 2 3] /Contents <00>>>"))).toBe(true);
});

test("an empty signature field is not a digital signature", async () => {
	expect(hasDigitalSignature(await loadSignatureField("/T (seller)"))).toBe(false);
});
