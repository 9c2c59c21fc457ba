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
import { strFromU8 } from "fflate";

// pdf-lib's typed lookups throw on an entry of the wrong type. Viewers treat it as absent, and so do these functions.

const UTF8_BYTE_ORDER_MARK = "\xef\xbb\xbf";

type PdfString = PDFString | PDFHexString;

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
	if (!isPdfString(value)) return undefined;
	// pdf-lib does not know the UTF-8 strings of PDF 2.0.
	const text = value.decodeText();
	return text.startsWith(UTF8_BYTE_ORDER_MARK)
		? strFromU8(value.asBytes().subarray(UTF8_BYTE_ORDER_MARK.length))
		: text;
}

/** Returns the unresolved elements of an array entry. Any other value counts as an array of one element. */
export function getElements(dictionary: PDFDict | undefined, key: string): PDFObject[] {
	const value = getEntry(dictionary, key);
	if (value instanceof PDFArray) return value.asArray();
	const element = dictionary?.get(PDFName.of(key));
	return element ? [element] : [];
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
