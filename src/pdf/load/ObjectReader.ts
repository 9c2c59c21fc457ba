import {
	CharCodes,
	PDFBool,
	type PDFContext,
	type PDFDict,
	PDFName,
	PDFNull,
	PDFNumber,
	type PDFObject,
	PDFParser,
	PDFRawStream,
	PDFRef,
	typedArrayFor,
} from "@cantoo/pdf-lib";

export type IndirectObject = { objectNumber: number; generationNumber: number; object: PDFObject };

const NUMBER_BYTES = new Set(typedArrayFor("0123456789+-."));

function isLetter(byte: number): boolean {
	return /[a-z]/i.test(String.fromCharCode(byte));
}

/**
 * Gives pdf-lib's object parser random access. Its own document parser ignores the cross-reference table, copies every
 * stream, and tests each byte of a stream whose /Length is indirect.
 */
export class ObjectReader extends PDFParser {
	/** File offsets by object number. They resolve an indirect /Length. */
	objectOffsets: ReadonlyMap<number, number> = new Map();

	constructor(
		readonly fileBytes: Uint8Array,
		override readonly context: PDFContext,
	) {
		super(fileBytes);
	}

	get offset(): number {
		return this.bytes.offset();
	}

	moveTo(offset: number): void {
		this.bytes.moveTo(offset);
	}

	/** Consumes keyword if it is the next token. */
	readKeyword(keyword: string): boolean {
		this.skipWhitespaceAndComments();
		if (!this.hasKeywordAt(keyword, this.offset)) return false;
		this.moveTo(this.offset + keyword.length);
		return true;
	}

	readInteger(): number {
		this.skipWhitespaceAndComments();
		return this.parseRawInt();
	}

	readIndirectObject(offset: number): IndirectObject {
		const { objectNumber, generationNumber } = this.readObjectHeader(offset);
		return { objectNumber, generationNumber, object: this.parseObject() };
	}

	/** Returns the offset of the first keyword that starts in the range, or -1. */
	findKeyword(keyword: string, startOffset: number, endOffset = this.fileBytes.length): number {
		const bytes = this.fileBytes.subarray(0, endOffset);
		let offset = bytes.indexOf(keyword.charCodeAt(0), startOffset);
		while (offset >= 0 && !this.hasKeywordAt(keyword, offset))
			offset = bytes.indexOf(keyword.charCodeAt(0), offset + 1);
		return offset;
	}

	/** Like a viewer, reads a missing dictionary value or a bare word such as "NaN" as null. */
	override parseObject(): PDFObject {
		this.skipWhitespaceAndComments();
		const byte = this.bytes.peek();
		if (byte === CharCodes.ForwardSlash) return this.parseName();
		if (NUMBER_BYTES.has(byte)) return this.parseNumberOrRef();
		if (byte === CharCodes.GreaterThan) return PDFNull;
		if (!isLetter(byte)) return super.parseObject();
		if (this.readKeyword("true")) return PDFBool.True;
		if (this.readKeyword("false")) return PDFBool.False;
		while (isLetter(this.bytes.peek())) this.bytes.next();
		return PDFNull;
	}

	/** Also accepts an exponent, and reads a malformed number such as "--5" as 0. */
	protected override parseRawNumber(): number {
		const { fileBytes } = this;
		let offset = this.offset;
		let text = "";
		while (NUMBER_BYTES.has(fileBytes[fileBytes[offset] === CharCodes.e ? offset + 1 : offset])) {
			text += String.fromCharCode(fileBytes[offset++]);
		}
		this.moveTo(offset);
		return Number.parseFloat(text) || 0;
	}

	/** Like a viewer, identifies an object by its number alone. */
	protected override parseNumberOrRef(): PDFNumber | PDFRef {
		const value = super.parseNumberOrRef();
		if (!(value instanceof PDFRef)) return value;
		// A new object must not take the number of a deleted one that the file still refers to.
		this.context.largestObjectNumber = Math.max(this.context.largestObjectNumber, value.objectNumber);
		return value.generationNumber > 0 ? PDFRef.of(value.objectNumber) : value;
	}

	protected override parseDictOrStream(): PDFDict | PDFRawStream {
		const dictionary = this.parseDict();
		if (!this.readKeyword("stream")) return dictionary;
		while (this.bytes.peek() === CharCodes.Space) this.bytes.next();
		if (this.bytes.peek() === CharCodes.CarriageReturn) this.bytes.next();
		if (this.bytes.peek() === CharCodes.Newline) this.bytes.next();
		const startOffset = this.offset;
		const declaredEndOffset = startOffset + this.readStreamLength(dictionary);
		this.moveTo(declaredEndOffset);
		const endOffset = this.readKeyword("endstream") ? declaredEndOffset : this.findStreamEnd(startOffset);
		return PDFRawStream.of(dictionary, this.fileBytes.subarray(startOffset, endOffset));
	}

	private hasKeywordAt(keyword: string, offset: number): boolean {
		for (let index = 0; index < keyword.length; index++) {
			if (this.fileBytes[offset + index] !== keyword.charCodeAt(index)) return false;
		}
		return true;
	}

	private readObjectHeader(offset: number): Omit<IndirectObject, "object"> {
		this.moveTo(offset);
		const header = { objectNumber: this.readInteger(), generationNumber: this.readInteger() };
		if (!this.readKeyword("obj")) throw new Error(`No object starts at offset ${offset}`);
		return header;
	}

	private readStreamLength(dictionary: PDFDict): number {
		const length = dictionary.get(PDFName.Length);
		if (length instanceof PDFNumber) return Math.max(length.asNumber(), 0);
		const lengthOffset = length instanceof PDFRef ? this.objectOffsets.get(length.objectNumber) : undefined;
		if (lengthOffset === undefined) return 0;
		this.readObjectHeader(lengthOffset);
		return this.readInteger();
	}

	private findStreamEnd(startOffset: number): number {
		let endOffset = this.findKeyword("endstream", startOffset);
		if (endOffset < 0) throw new Error(`The stream at startOffset ${startOffset} has no end`);
		this.moveTo(endOffset);
		if (this.fileBytes[endOffset - 1] === CharCodes.Newline) endOffset--;
		if (this.fileBytes[endOffset - 1] === CharCodes.CarriageReturn) endOffset--;
		return endOffset;
	}
}
