import { readFileSync } from "node:fs";
import { typedArrayFor } from "@cantoo/pdf-lib";
import { nodeCrypto } from "@test/fakes/nodeCrypto";
import { readPdfTexts } from "@test/inspectPdf";
import { LINKED_PDF } from "@test/linkedPdf";
import {
	dumpPdf,
	editTestPdf,
	formatStream,
	formatTextContent,
	loadTestPdf,
	saveTestPdf,
	writeOnePagePdf,
	writeRawPdf,
} from "@test/pdfDocuments";
import { CancellationError } from "@/lib/cancellation";
import { loadPdf } from "./loadPdf";
import { decodeLatin1 } from "./objects/streams";
import { getPageGeometry } from "./pages/getPageGeometry";

const content = formatTextContent("Lease terms");
const PLAIN_TEXT = decodeLatin1(writeOnePagePdf({ content }));

function readFixture(name) {
	return new Uint8Array(readFileSync(`test/fixtures/pdf/${name}.pdf`));
}

describe.each([
	"rc4-40",
	"rc4-128-linearized",
	"aes-128-plaintext-metadata",
	"aes-256-revision-5",
	"aes-256-object-streams",
])("%s, written by qpdf", (name) => {
	test.each(["user", "owner"])("the %s password decrypts the content", async (password) => {
		expect(await readPdfTexts(await saveTestPdf(await loadTestPdf(readFixture(name), password)))).toEqual([
			"Lease terms",
		]);
	});

	test("a decrypted string keeps its parenthesis and backslash", async () => {
		const unlockedBytes = await saveTestPdf(await loadTestPdf(readFixture(name), "user"));
		expect((await loadTestPdf(unlockedBytes)).getTitle()).toBe("Clause 1) C:\\lease");
	});

	test("the XMP metadata is readable", async () => {
		expect(await dumpPdf(readFixture(name), "user")).toContain("<x:xmpmeta/>");
	});

	test("no password is reported as pdfPasswordRequired", async () => {
		await expect(loadTestPdf(readFixture(name))).rejects.toMatchObject({ code: "pdfPasswordRequired" });
	});

	test("a wrong password is reported as pdfPasswordIncorrect", async () => {
		await expect(loadTestPdf(readFixture(name), "guess")).rejects.toMatchObject({ code: "pdfPasswordIncorrect" });
	});
});

test("a file with only an owner password opens without a password", async () => {
	expect(await readPdfTexts(await editTestPdf(readFixture("owner-password-only")))).toEqual(["Lease terms"]);
});

test("certificate encryption is reported as pdfEncryptionUnsupported", async () => {
	const bytes = writeOnePagePdf({ trailer: "/Encrypt <</Filter /Adobe.PubSec>>" });
	await expect(loadTestPdf(bytes)).rejects.toMatchObject({ code: "pdfEncryptionUnsupported" });
});

test.each([
	["bytes before the header", `HTTP/1.1 200 OK\r\n\r\n${PLAIN_TEXT}`],
	["bytes after the end", PLAIN_TEXT + "<html></html>".repeat(500)],
	["the word trailer after the end", PLAIN_TEXT + '<div class="trailer"></div>'.repeat(100)],
	["wrong offsets", PLAIN_TEXT.replace("1 0 obj", "% inserted comment\n1 0 obj")],
	["a wrong stream length", PLAIN_TEXT.replace(/Length \d\d/, "Length 11")],
	["a bare word as a value", decodeLatin1(writeOnePagePdf({ content, page: "/Dur NaN" }))],
	["a key without a value", decodeLatin1(writeOnePagePdf({ content, page: "/Tabs " }))],
	["a malformed number", decodeLatin1(writeOnePagePdf({ content, page: "/Dur --5 /PZ 1e-3" }))],
])("a file with %s keeps its content", async (_defect, text) => {
	expect(await readPdfTexts(await editTestPdf(typedArrayFor(text)))).toEqual(["Lease terms"]);
});

test.each([
	["an empty file", ""],
	["a file of another type", "PK\x03\x04word/document.xml"],
	["a truncated file", PLAIN_TEXT.slice(0, PLAIN_TEXT.indexOf("Lease"))],
	["a file that lost a content stream", PLAIN_TEXT.replace("4 0 obj", "")],
	["a cyclic page tree", PLAIN_TEXT.replace("[3 0 R]", "[2 0 R]")],
])("%s is reported as pdfDamaged", async (_defect, text) => {
	await expect(loadTestPdf(typedArrayFor(text))).rejects.toMatchObject({ code: "pdfDamaged" });
});

test("a stream with an indirect length may contain the word endstream", async () => {
	const text = formatTextContent("endstream");
	const bytes = writeOnePagePdf({
		objects: { 4: `<</Length 5 0 R>>\nstream\n${text}\nendstream`, 5: `${text.length}` },
	});
	expect(await readPdfTexts(await editTestPdf(bytes))).toEqual(["endstream"]);
});

test("an incremental update replaces the earlier revision", async () => {
	const bytes = writeRawPdf(
		{ 4: formatStream(formatTextContent("Amended")) },
		`/Prev ${PLAIN_TEXT.indexOf("xref")}`,
		PLAIN_TEXT,
	);
	expect((await dumpPdf(await editTestPdf(bytes))).match(/Lease|Amended/g)).toEqual(["Amended"]);
});

test("a page gets the size that it inherits", async () => {
	expect(getPageGeometry((await loadTestPdf(LINKED_PDF)).getPage(2)).visibleBox).toEqual([0, 0, 400, 200]);
});

test("an aborted signal cancels loading", async () => {
	await expect(loadPdf(LINKED_PDF, { crypto: nodeCrypto }, AbortSignal.abort())).rejects.toThrow(CancellationError);
});

test("an array without its closing bracket ends with its dictionary", async () => {
	const pdf = await loadTestPdf(writeOnePagePdf({ page: "/CropBox [0 0 100 50" }));
	expect(getPageGeometry(pdf.getPage(0)).visibleBox).toEqual([0, 0, 100, 50]);
});
