import {
	PDFArray,
	type PDFContext,
	PDFDict,
	PDFName,
	PDFNull,
	PDFNumber,
	type PDFObject,
	PDFRawStream,
	PDFRef,
	PDFStream,
} from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";

/** Copies objects between documents. Unlike pdf-lib's copier, it shares stream bytes and can omit objects. */
export class ObjectCopier {
	protected readonly targetRefs = new Map<PDFObject, PDFRef>();
	private readonly pendingCopies: { object: PDFObject; targetRef: PDFRef }[] = [];

	constructor(
		protected readonly sourceContext: PDFContext,
		protected readonly targetContext: PDFContext,
	) {}

	/** Returns undefined for an omitted object. References in the result resolve after copyPendingObjects. */
	copyValue(value: PDFObject | undefined): PDFObject | undefined {
		if (!value || value instanceof PDFNumber || value instanceof PDFName) return value;
		const object = this.sourceContext.lookup(value) ?? PDFNull;
		if (object instanceof PDFDict && this.isOmitted(object)) return undefined;
		const isContainer = object instanceof PDFDict || object instanceof PDFArray || object instanceof PDFStream;
		return value instanceof PDFRef && isContainer ? this.copyIndirectObject(object) : this.copyDirectObject(object);
	}

	copyValues(values: readonly PDFObject[]): PDFObject[] {
		return values.map((value) => this.copyValue(value)).filter((value) => value !== undefined);
	}

	/** Copies object at most once. */
	copyIndirectObject(object: PDFObject): PDFRef {
		const existingRef = this.targetRefs.get(object);
		if (existingRef) return existingRef;
		const targetRef = this.targetContext.nextRef();
		this.targetRefs.set(object, targetRef);
		this.pendingCopies.push({ object, targetRef });
		return targetRef;
	}

	async copyPendingObjects(yieldIfDue: YieldIfDue): Promise<void> {
		for (let copy = this.pendingCopies.pop(); copy; copy = this.pendingCopies.pop()) {
			this.targetContext.assign(copy.targetRef, this.copyDirectObject(copy.object));
			await yieldIfDue();
		}
	}

	isOmitted(_dictionary: PDFDict): boolean {
		return false;
	}

	protected copyDictionary(dictionary: PDFDict): PDFDict {
		const copy = PDFDict.withContext(this.targetContext);
		for (const [key, value] of dictionary.entries()) {
			const copiedValue = this.copyValue(value);
			if (copiedValue) copy.set(key, copiedValue);
		}
		return copy;
	}

	private copyDirectObject(object: PDFObject): PDFObject {
		if (object instanceof PDFDict) return this.copyDictionary(object);
		if (object instanceof PDFArray) return this.targetContext.obj(this.copyValues(object.asArray()));
		if (object instanceof PDFStream) return PDFRawStream.of(this.copyDictionary(object.dict), object.getContents());
		return object;
	}
}
