import { type PDFContext, PDFName, type PDFObject, type PDFPage, PDFStream } from "@cantoo/pdf-lib";
import { getElements } from "@/pdf/objects/entries";
import { decodeLatin1, decodeStream } from "@/pdf/objects/streams";

/** Matches every name token, with its slash. */
export const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

/** Returns the distinct names in content. */
export function findNames(content: string): PDFName[] {
	// PDFName.of decodes only uppercase escapes.
	return [...new Set(content.match(NAME_PATTERN))].map((token) =>
		PDFName.of(token.slice(1).replace(/#[\da-f]{2}/gi, (escapeCode) => escapeCode.toUpperCase())),
	);
}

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
