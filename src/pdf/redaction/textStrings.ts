import { PDFArray, type PDFDict, type PDFDocument, PDFHexString, type PDFObject, PDFString } from "@cantoo/pdf-lib";
import { getAnnotations, isWidget } from "@/pdf/forms/fieldTree";
import { getDictionary, getNumber, getText, isPdfString } from "@/pdf/objects/entries";
import { findDictionaries } from "@/pdf/objects/findDictionaries";
import { getBox } from "@/pdf/pages/getPageGeometry";

const HIDDEN_FLAG = 2;
const NO_VIEW_FLAG = 32;
/** Strings that select fonts and styles, on which rendering depends. */
const TECHNICAL_KEYS = new Set(["DA", "DS", "Registry", "Ordering", "CharSet", "FontFamily", "Panose", "Lang"]);
/** Choices, selected choices, layer labels and name tree keys. Strings in other arrays are binary, such as palettes. */
const TEXT_ARRAY_KEYS = new Set(["Opt", "V", "DV", "Order", "Names"]);

type TextString = { text: string; replaceText: (text: string) => void };

export function isHiddenAnnotation(annotation: PDFDict): boolean {
	return ((getNumber(annotation, "F") ?? 0) & (HIDDEN_FLAG | NO_VIEW_FLAG)) !== 0 || !getBox(annotation, "Rect");
}

function getVisibleFields(pdf: PDFDocument): Set<PDFDict> {
	const widgets = getAnnotations(pdf.getPages()).filter(
		(annotation) => isWidget(annotation) && !isHiddenAnnotation(annotation),
	);
	return new Set(widgets.flatMap((widget) => [widget, getDictionary(widget, "Parent") ?? widget]));
}

function decodeUri(uri: string): string {
	try {
		return decodeURIComponent(uri);
	} catch {
		return uri;
	}
}

function* findArrayStrings(array: PDFObject | undefined): Generator<TextString> {
	if (!(array instanceof PDFArray)) return;
	const arrays = new Set([array]);
	for (const current of arrays) {
		for (let index = 0; index < current.size(); index++) {
			const element = current.lookup(index);
			if (element instanceof PDFArray) arrays.add(element);
			if (!isPdfString(element)) continue;
			yield { text: element.decodeText(), replaceText: (text) => current.set(index, PDFHexString.fromText(text)) };
		}
	}
}

/**
 * Yields the text that a PDF holds outside its pages' content: outline titles, comments, links, field names and so on.
 * The value of a visible form field counts as page content. Replacing a link's address empties it.
 */
export function* findTextStrings(pdf: PDFDocument): Generator<TextString> {
	const visibleFields = getVisibleFields(pdf);
	for (const dictionary of findDictionaries(pdf.context)) {
		for (const name of dictionary.keys()) {
			const key = name.decodeText();
			if (TECHNICAL_KEYS.has(key) || (key === "V" && visibleFields.has(dictionary))) continue;
			if (TEXT_ARRAY_KEYS.has(key)) yield* findArrayStrings(dictionary.lookup(name));
			const text = getText(dictionary, key);
			if (!text) continue;
			if (key === "URI") yield { text: decodeUri(text), replaceText: () => dictionary.set(name, PDFString.of("")) };
			else yield { text, replaceText: (newText) => dictionary.set(name, PDFHexString.fromText(newText)) };
		}
	}
}
