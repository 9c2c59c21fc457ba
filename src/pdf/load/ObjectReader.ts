import {
	CharCodes,
	PDFArray,
	PDFBool,
	type PDFDict,
	PDFName,
	PDFNull,
	PDFNumber,
	type PDFObject,
	PDFRawStream,
	PDFRef,
} from "@cantoo/pdf-lib";
import { IS_NUMERIC, TokenReader } from "./TokenReader";

export type IndirectObject = { objectNumber: number; generationNumber: number; object: PDFObject };

function isLetter(byte: number): boolean {
	return /[a-z]/i.test(String.fromCharCode(byte));
}

/**
 * Gives pdf-lib's object parser random access. Its own document parser ignores the cross-reference table, copies every
 * stream, and tests each byte of a stream whose /Length is indirect.
 */
export class ObjectReader extends TokenReader {
	/** File offsets by object number. They resolve an indirect /Length. */
	objectOffsets: ReadonlyMap<number, number> = new Map();

	readIndirectObject(offset: number): IndirectObject {
		const { objectNumber, generationNumber } = this.readObjectHeader(offset);
		return { objectNumber, generationNumber, object: this.parseObject() };
	}

	override parseObject(): PDFObject {
		return this.parseValue(this.peekToken());
	}

	/** Like a viewer, ends an array that lacks its bracket at the end of the enclosing dictionary. */
	protected override parseArray(): PDFArray {
		const array = PDFArray.withContext(this.context);
		this.bytes.next();
		for (let byte = this.peekToken(); byte !== CharCodes.GreaterThan; byte = this.peekToken()) {
			if (byte === CharCodes.RightSquareBracket) {
				this.bytes.next();
				break;
			}
			array.push(this.parseValue(byte));
		}
		return array;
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

	/** Moves to the next token and returns its first byte. */
	private peekToken(): number {
		this.skipWhitespaceAndComments();
		return this.bytes.peek();
	}

	/** Like a viewer, reads a missing dictionary value or a bare word such as "NaN" as null. */
	private parseValue(firstByte: number): PDFObject {
		if (IS_NUMERIC[firstByte]) return this.parseNumberOrRef();
		if (firstByte === CharCodes.ForwardSlash) return this.parseName();
		if (firstByte === CharCodes.LeftSquareBracket) return this.parseArray();
		if (firstByte === CharCodes.LeftParen) return this.parseString();
		if (firstByte === CharCodes.LessThan) {
			return this.bytes.peekAhead(1) === CharCodes.LessThan ? this.parseDictOrStream() : this.parseHexString();
		}
		if (firstByte === CharCodes.GreaterThan) return PDFNull;
		if (!isLetter(firstByte)) throw new Error(`No value starts with firstByte ${firstByte} at offset ${this.offset}`);
		if (this.readKeyword("true")) return PDFBool.True;
		if (this.readKeyword("false")) return PDFBool.False;
		while (isLetter(this.bytes.peek())) this.bytes.next();
		return PDFNull;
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
