import { PDFArray, type PDFContext, PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";

/** Yields every dictionary in context, including nested ones and those of streams. */
export function* findDictionaries(context: PDFContext): Generator<PDFDict> {
	const pendingObjects: PDFObject[] = context.enumerateIndirectObjects().map(([, object]) => object);
	for (let object = pendingObjects.pop(); object; object = pendingObjects.pop()) {
		if (object instanceof PDFStream) pendingObjects.push(object.dict);
		if (object instanceof PDFArray) for (const element of object.asArray()) pendingObjects.push(element);
		if (object instanceof PDFDict) {
			yield object;
			for (const value of object.values()) pendingObjects.push(value);
		}
	}
}
