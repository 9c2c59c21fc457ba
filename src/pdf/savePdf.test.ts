import { nodeCrypto } from "@test/fakes/nodeCrypto";
import { getPixelColor, readPdfTexts, renderPdfPage } from "@test/inspectPdf";
import {
	dumpPdf,
	editTestPdf,
	formatStream,
	formatTextContent,
	loadTestPdf,
	saveTestPdf,
	writeOnePagePdf,
} from "@test/pdfDocuments";
import { CancellationError } from "@/lib/cancellation";
import { decodeLatin1 } from "./objects/streams";
import { savePdf } from "./savePdf";

const PASSWORD = "mật khẩu";
const MEBIBYTE = 1024 * 1024;
const content = formatTextContent("Lease terms");
const ARCHIVAL_PDF = writeOnePagePdf({
	catalog: "/Metadata 5 0 R",
	objects: {
		5: formatStream('<rdf:Description pdfaid:conformance="B"><pdfaid:part>1</pdfaid:part>', "/Type /Metadata"),
	},
});

async function protectPdf(bytes, password = PASSWORD) {
	return saveTestPdf(await loadTestPdf(bytes), password);
}

test("an unreachable object is not written", async () => {
	expect(await dumpPdf(await editTestPdf(writeOnePagePdf({ objects: { 5: "(orphan)" } })))).not.toContain("orphan");
});

test("a protected PDF opens with its password", async () => {
	expect(await readPdfTexts(await protectPdf(writeOnePagePdf({ content })), PASSWORD)).toEqual(["Lease terms"]);
});

test("a protected PDF does not open without its password", async () => {
	await expect(readPdfTexts(await protectPdf(writeOnePagePdf({})))).rejects.toMatchObject({
		code: "pdfPasswordRequired",
	});
});

test("a password typed with combining marks equals its composed form", async () => {
	const bytes = await protectPdf(writeOnePagePdf({ content }), PASSWORD.normalize("NFD"));
	expect(await readPdfTexts(bytes, PASSWORD)).toEqual(["Lease terms"]);
});

test("a password above 127 bytes is refused", async () => {
	await expect(protectPdf(writeOnePagePdf({}), "ậ".repeat(43))).rejects.toMatchObject({ code: "pdfPasswordTooLong" });
});

test("a protected PDF has no readable string or stream", async () => {
	const source = writeOnePagePdf({ content, catalog: "/Lang (Lease)", trailer: "/Info <</Title (Lease)>>" });
	expect(decodeLatin1(await protectPdf(source))).not.toMatch(/Lease|4c65617365/i);
});

test("a palette string in an image's dictionary survives encryption", async () => {
	const image = "/Subtype /Image /Width 1 /Height 1 /BitsPerComponent 8 /ColorSpace [/Indexed /DeviceRGB 0 <ff0000>]";
	const source = writeOnePagePdf({
		content: "400 0 0 200 0 0 cm /Photo Do",
		resources: "/XObject <</Photo 5 0 R>>",
		objects: { 5: formatStream("\0", image) },
	});
	expect(getPixelColor(await renderPdfPage(await protectPdf(source), 0, PASSWORD), 10, 10)).toEqual([255, 0, 0]);
});

test.each([MEBIBYTE, MEBIBYTE + 20])(
	"an encrypted stream of %i bytes is intact across cipher chunks",
	async (length) => {
		const bytes = await protectPdf(writeOnePagePdf({ content: content.padStart(length) }));
		expect(await readPdfTexts(bytes, PASSWORD)).toEqual(["Lease terms"]);
		expect(await readPdfTexts(await saveTestPdf(await loadTestPdf(bytes, PASSWORD)))).toEqual(["Lease terms"]);
	},
);

test("a PDF/A-1 file is written without object streams", async () => {
	expect(decodeLatin1(await editTestPdf(ARCHIVAL_PDF))).not.toMatch(/ObjStm|XRef/);
});

test("protection removes a PDF/A claim", async () => {
	expect(await dumpPdf(await protectPdf(ARCHIVAL_PDF), PASSWORD)).toMatch(/<rdf:Description>$/m);
});

test("a large stream reaches the sink in chunks of at most 2 MiB", async () => {
	const pdf = await loadTestPdf(writeOnePagePdf({ content: " ".repeat(5 * MEBIBYTE) }));
	const chunkLengths = [];
	await savePdf(pdf, { crypto: nodeCrypto, writeChunk: async (chunk) => void chunkLengths.push(chunk.length) });
	expect(Math.max(...chunkLengths)).toBeLessThanOrEqual(2 * MEBIBYTE);
});

test("an abort during a write cancels saving", async () => {
	const pdf = await loadTestPdf(writeOnePagePdf({ content: " ".repeat(2 * MEBIBYTE) }));
	const controller = new AbortController();
	const result = savePdf(pdf, { crypto: nodeCrypto, writeChunk: async () => controller.abort() }, controller.signal);
	await expect(result).rejects.toThrow(CancellationError);
});
