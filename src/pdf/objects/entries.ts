import {
	PDFArray,
	type PDFContext,
	PDFDict,
	PDFHexString,
	PDFName,
	PDFNumber,
	type PDFObject,
	PDFString,
} from "@cantoo/pdf-lib";

// pdf-lib's typed lookups throw on an entry of the wrong type. Viewers treat it as absent, and so do these functions.

export type PdfString = PDFString | PDFHexString;

export function isPdfString(object: PDFObject | undefined): object is PdfString {
	return object instanceof PDFString || object instanceof PDFHexString;
}

export function getEntry(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
	return dictionary?.lookup(PDFName.of(key));
}

export function getDictionary(dictionary: PDFDict | undefined, key: string): PDFDict | undefined {
	const value = getEntry(dictionary, key);
	return value instanceof PDFDict ? value : undefined;
}

export function getNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
	const value = getEntry(dictionary, key);
	return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Returns a name without its slash. */
export function getName(dictionary: PDFDict | undefined, key: string): string | undefined {
	const value = getEntry(dictionary, key);
	return value instanceof PDFName ? value.asString().slice(1) : undefined;
}

export function getText(dictionary: PDFDict | undefined, key: string): string | undefined {
	const value = getEntry(dictionary, key);
	return isPdfString(value) ? value.decodeText() : undefined;
}

/** Returns the unresolved elements of an array entry. Any other value counts as an array of one element. */
export function getElements(dictionary: PDFDict | undefined, key: string): PDFObject[] {
	const value = getEntry(dictionary, key);
	if (value instanceof PDFArray) return value.asArray();
	const element = dictionary?.get(PDFName.of(key));
	return element && value ? [element] : [];
}

export function getDictionaries(dictionary: PDFDict | undefined, key: string): PDFDict[] {
	return getElements(dictionary, key)
		.map((element) => dictionary?.context.lookup(element))
		.filter((element) => element instanceof PDFDict);
}

export function resolveNumbers(context: PDFContext, elements: readonly PDFObject[]): number[] {
	return elements
		.map((element) => context.lookup(element))
		.filter((element) => element instanceof PDFNumber)
		.map((element) => element.asNumber());
}

export function getNumbers(dictionary: PDFDict | undefined, key: string): number[] {
	return dictionary ? resolveNumbers(dictionary.context, getElements(dictionary, key)) : [];
}

export function setEntry(dictionary: PDFDict, key: string, value: PDFObject | (PDFObject | number)[]): void {
	dictionary.set(PDFName.of(key), Array.isArray(value) ? dictionary.context.obj(value) : value);
}

export function deleteEntries(dictionary: PDFDict | undefined, keys: readonly string[]): void {
	for (const key of keys) dictionary?.delete(PDFName.of(key));
}
