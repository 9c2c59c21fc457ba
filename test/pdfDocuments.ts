import { PDFArray, PDFDict, type PDFDocument, type PDFObject, PDFStream, typedArrayFor } from "@cantoo/pdf-lib";
import { loadPdf } from "@/pdf/loadPdf";
import { getName, isPdfString } from "@/pdf/objects/entries";
import { decodeLatin1, decodeStream } from "@/pdf/objects/streams";
import { savePdfToBytes } from "@/pdf/savePdf";
import { nodeCrypto } from "./fakes/nodeCrypto";

export const HELVETICA_RESOURCE = "/Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>";

export function loadTestPdf(bytes: Uint8Array, password?: string): Promise<PDFDocument> {
	return loadPdf(bytes, { crypto: nodeCrypto, password });
}

export function saveTestPdf(pdf: PDFDocument, password?: string): Promise<Uint8Array> {
	return savePdfToBytes(pdf, { crypto: nodeCrypto, password });
}

export async function editTestPdf(bytes: Uint8Array, editPdf?: (pdf: PDFDocument) => unknown): Promise<Uint8Array> {
	const pdf = await loadTestPdf(bytes);
	await editPdf?.(pdf);
	return saveTestPdf(pdf);
}

export function formatStream(content: string, entries = ""): string {
	return `<<${entries} /Length ${content.length}>>\nstream\n${content}\nendstream`;
}

export function formatTextContent(text: string): string {
	return `BT /F1 20 Tf 20 100 Td (${text}) Tj ET`;
}

/** Returns a file with objects, which are PDF syntax by object number. Object 1 is the catalog. */
export function writeRawPdf(objects: Record<number, string>, trailerEntries = "", prefix = "%PDF-1.4\n"): Uint8Array {
	let body = prefix;
	let table = "xref\n0 1\n0000000000 65535 f \n";
	for (const [objectNumber, text] of Object.entries(objects)) {
		table += `${objectNumber} 1\n${String(body.length).padStart(10, "0")} 00000 n \n`;
		body += `${objectNumber} 0 obj\n${text}\nendobj\n`;
	}
	return typedArrayFor(
		`${body}${table}trailer\n<</Root 1 0 R /Size 100 ${trailerEntries}>>\nstartxref\n${body.length}\n%%EOF\n`,
	);
}

/** Returns a file whose one page, object 3, is 400 × 200 points. catalog, page, resources and trailer are extra entries. */
export function writeOnePagePdf({ content = "", catalog = "", page = "", resources = "", trailer = "", objects = {} }) {
	const pageEntries = `/MediaBox [0 0 400 200] /Contents 4 0 R /Resources <<${HELVETICA_RESOURCE} ${resources}>>`;
	const standardObjects = {
		1: `<</Type /Catalog /Pages 2 0 R ${catalog}>>`,
		2: "<</Type /Pages /Kids [3 0 R] /Count 1>>",
		3: `<</Type /Page /Parent 2 0 R ${pageEntries} ${page}>>`,
		4: formatStream(content),
	};
	return writeRawPdf({ ...standardObjects, ...objects }, trailer);
}

function dumpObject(object: PDFObject): string {
	if (isPdfString(object)) return object.decodeText();
	if (object instanceof PDFArray) return object.asArray().map(dumpObject).join(" ");
	if (object instanceof PDFDict) return object.entries().flat().map(dumpObject).join(" ");
	if (!(object instanceof PDFStream)) return object.toString();
	const isJpeg = getName(object.dict, "Filter") === "DCTDecode";
	return `${dumpObject(object.dict)} ${decodeLatin1(isJpeg ? object.getContents() : decodeStream(object))}`;
}

/** Returns every name, decoded string and decoded stream in a file, including those of unreachable objects. */
export async function dumpPdf(bytes: Uint8Array, password?: string): Promise<string> {
	const objects = (await loadTestPdf(bytes, password)).context.enumerateIndirectObjects();
	return objects.map(([, object]) => dumpObject(object)).join("\n");
}
