import { type PDFDocument, typedArrayFor } from "@cantoo/pdf-lib";
import { decodeLatin1, decodeStream, getStream, setStreamContents } from "@/pdf/objects/streams";

// A PDF/A file declares its conformance in its XMP metadata, as attributes or as elements.

const PART_1_PATTERN = /pdfaid:part\s*(=\s*["']|>\s*)1/;
const CLAIM_PATTERN = /<pdfaid:(\w+)[^>]*>[^<]*<\/pdfaid:\1>|\spdfaid:\w+\s*=\s*("[^"]*"|'[^']*')/g;

/** Viewers ignore metadata that cannot be decoded, so it counts as empty. */
function readXmp(pdf: PDFDocument): string {
	const stream = getStream(pdf.catalog, "Metadata");
	try {
		return stream ? decodeLatin1(decodeStream(stream)) : "";
	} catch {
		return "";
	}
}

export function claimsPdfA1(pdf: PDFDocument): boolean {
	return PART_1_PATTERN.test(readXmp(pdf));
}

export function removePdfAClaim(pdf: PDFDocument): void {
	const stream = getStream(pdf.catalog, "Metadata");
	const xmp = readXmp(pdf);
	if (stream && xmp.includes("pdfaid:")) setStreamContents(stream, typedArrayFor(xmp.replace(CLAIM_PATTERN, "")));
}
