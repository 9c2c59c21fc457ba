import {
	PDFArray,
	type PDFContext,
	PDFDict,
	PDFHexString,
	PDFName,
	PDFNumber,
	type PDFObject,
	PDFRef,
	PDFStream,
} from "@cantoo/pdf-lib";
import { concatBytes } from "@/lib/concatBytes";
import { isPdfString } from "@/pdf/objects/entries";
import type { Encryption } from "@/pdf/security/createEncryption";
import { isSignatureValue } from "@/pdf/security/isSignatureValue";

/** Converts objects to PDF syntax. An object gets its number when first referred to, so an unreachable one gets none. */
export class ObjectSerializer {
	/** Grows during serialization. Iterating over it also visits the objects that are added meanwhile. */
	readonly objectNumbers = new Map<PDFObject, number>();
	private lastObjectNumber = 0;

	constructor(private readonly context: PDFContext) {}

	allocateObjectNumber(): number {
		return ++this.lastObjectNumber;
	}

	serializeValue(value: PDFObject, encryption: Encryption | null): string {
		if (value instanceof PDFNumber || value instanceof PDFName) return value.toString();
		if (value instanceof PDFRef || value instanceof PDFStream) return this.serializeReference(value);
		if (value instanceof PDFDict) return `<<${this.serializeEntries(value, encryption)}>>`;
		if (value instanceof PDFArray) {
			const elements = value.asArray().map((element) => this.serializeValue(element, encryption));
			return `[${elements.join(" ")}]`;
		}
		if (encryption && isPdfString(value)) {
			return PDFHexString.fromBytes(concatBytes([...encryption.encryptBytes(value.asBytes())])).toString();
		}
		return value.toString();
	}

	serializeEntries(dictionary: PDFDict, encryption: Encryption | null): string {
		let text = "";
		for (const [key, value] of dictionary.entries()) {
			text += `${key.asString()} ${this.serializeValue(value, isSignatureValue(dictionary, key) ? null : encryption)}`;
		}
		return text;
	}

	private serializeReference(reference: PDFRef | PDFStream): string {
		const object = this.context.lookup(reference);
		if (!object) return "null";
		if (!this.objectNumbers.has(object)) this.objectNumbers.set(object, this.allocateObjectNumber());
		return `${this.objectNumbers.get(object)} 0 R`;
	}
}
