import type { PDFDocument } from "@cantoo/pdf-lib";
import { getAllFields } from "./forms/fieldTree";
import { getDictionary, getEntry } from "./objects/entries";

/** Returns true if a signature field is signed. A signature covers the file's bytes, so it is invalid in any saved copy. */
export function hasDigitalSignature(pdf: PDFDocument): boolean {
	return getAllFields(pdf).some((field) => getEntry(getDictionary(field, "V"), "ByteRange") !== undefined);
}
