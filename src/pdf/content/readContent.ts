import { type PDFContext, type PDFObject, type PDFPage, PDFStream } from "@cantoo/pdf-lib";
import { getElements } from "@/pdf/objects/entries";
import { decodeLatin1, decodeStream } from "@/pdf/objects/streams";

/** Matches every name token, with its slash. */
export const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

/** Returns the concatenation of content streams, with one character per byte. */
export function readContent(context: PDFContext, streams: readonly PDFObject[]): string {
	return streams
		.map((reference) => context.lookup(reference))
		.filter((stream) => stream instanceof PDFStream)
		.map((stream) => decodeLatin1(decodeStream(stream)))
		.join("\n");
}

export function readPageContent(page: PDFPage): string {
	return readContent(page.doc.context, getElements(page.node, "Contents"));
}
