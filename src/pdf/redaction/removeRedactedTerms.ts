import { PDFDict, type PDFDocument, PDFStream, PDFString } from "@cantoo/pdf-lib";
import { containsRedactedTerm, maskRedactedTerms } from "@/domain/redaction/redactedTerms";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { getAllFields, getAnnotations } from "@/pdf/forms/fieldTree";
import { deleteEntries, getEntry, getName, setEntry } from "@/pdf/objects/entries";
import { findDictionaries } from "@/pdf/objects/findDictionaries";
import { removeMetadata } from "@/pdf/removeMetadata";
import { findTextStrings, isHiddenAnnotation } from "./textStrings";

/** Removes what can repeat any text in a form that cannot be searched: rich text, files, certificates and scripts. */
function removeUnsearchableData(pdf: PDFDocument): void {
	for (const annotation of getAnnotations(pdf.getPages())) {
		deleteEntries(annotation, isHiddenAnnotation(annotation) ? ["RC", "AP"] : ["RC"]);
	}
	for (const field of getAllFields(pdf)) {
		const opaqueKeys = ["V", "DV"].filter((key) => {
			const value = getEntry(field, key);
			return value instanceof PDFStream || value instanceof PDFDict;
		});
		deleteEntries(field, ["RV", ...opaqueKeys]);
	}
	for (const dictionary of findDictionaries(pdf.context)) {
		if (getName(dictionary, "S") === "JavaScript") setEntry(dictionary, "JS", PDFString.of(""));
		if (getName(dictionary, "Type") === "Filespec") deleteEntries(dictionary, ["EF", "RF"]);
		if (getName(dictionary, "Subtype") === "FileAttachment") deleteEntries(dictionary, ["FS"]);
	}
}

/** Removes terms from everything except the visible content of the pages, and removes all metadata. */
export async function removeRedactedTerms(
	pdf: PDFDocument,
	terms: readonly string[],
	signal?: AbortSignal,
): Promise<void> {
	const yieldIfDue = createTimeSlicer(signal);
	await removeMetadata(pdf, signal);
	removeUnsearchableData(pdf);
	// Destinations are often named after headings. Page assembly has made every link independent of them.
	deleteEntries(pdf.catalog, ["Names"]);
	for (const { text, replaceText } of findTextStrings(pdf)) {
		const maskedText = maskRedactedTerms(text, terms);
		if (maskedText !== text) replaceText(maskedText);
		await yieldIfDue();
	}
}

export async function hasRedactedTerm(
	pdf: PDFDocument,
	terms: readonly string[],
	signal?: AbortSignal,
): Promise<boolean> {
	const yieldIfDue = createTimeSlicer(signal);
	for (const { text } of findTextStrings(pdf)) {
		if (containsRedactedTerm(text, terms)) return true;
		await yieldIfDue();
	}
	return false;
}
