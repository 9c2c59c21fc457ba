import type { PDFDict, PDFObject } from "@cantoo/pdf-lib";
import { getDictionary, getEntry, getName } from "@/pdf/objects/entries";

/** Returns the destination of a go-to action, or undefined for any other dictionary. */
export function getActionDestination(action: PDFDict | undefined): PDFObject | undefined {
	return getName(action, "S") === "GoTo" ? getEntry(action, "D") : undefined;
}

/** Returns the destination of a link annotation or outline item, or undefined if it does not point into its document. */
export function getLinkDestination(link: PDFDict): PDFObject | undefined {
	return getEntry(link, "Dest") ?? getActionDestination(getDictionary(link, "A"));
}
