import { type PDFDict, PDFName } from "@cantoo/pdf-lib";

/** The /Contents of a signature is the one string that an encrypted PDF leaves unencrypted. */
export function isSignatureValue(dictionary: PDFDict, key: PDFName): boolean {
	return key === PDFName.Contents && dictionary.has(PDFName.of("ByteRange"));
}
