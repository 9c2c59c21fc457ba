import { CharCodes, type PDFContext, type PDFName, PDFNumber, PDFParser, PDFRef } from "@cantoo/pdf-lib";

/** Returns a table that has 1 at the code of each of characters. */
function createByteTable(characters: string): Uint8Array {
	return new Uint8Array(256).map((_, byte) => Number(characters.includes(String.fromCharCode(byte))));
}

const WHITESPACE = "\0\t\n\f\r ";
const IS_WHITESPACE = createByteTable(WHITESPACE);
const IS_NAME_END = createByteTable(`${WHITESPACE}()<>[]{}/%`);
const IS_DIGIT = createByteTable("0123456789");
export const IS_NUMERIC = createByteTable("0123456789+-.");

/** Replaces pdf-lib's readers of names and numbers, whose three calls per byte dominate loading without a JIT. */
export class TokenReader extends PDFParser {
	private readonly names = new Map<string, PDFName>();
	private readonly numbers = new Map<number, PDFNumber>();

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
		if (!IS_DIGIT[this.bytes.peek()]) throw new Error(`No integer starts at offset ${this.offset}`);
		return this.parseRawNumber();
	}

	/** Returns the offset of the first keyword that starts in the range, or -1. */
	findKeyword(keyword: string, startOffset: number, endOffset = this.fileBytes.length): number {
		const bytes = this.fileBytes.subarray(0, endOffset);
		let offset = bytes.indexOf(keyword.charCodeAt(0), startOffset);
		while (offset >= 0 && !this.hasKeywordAt(keyword, offset))
			offset = bytes.indexOf(keyword.charCodeAt(0), offset + 1);
		return offset;
	}

	protected override skipWhitespaceAndComments(): void {
		const { bytes, fileBytes } = this;
		let offset = bytes.offset();
		while (IS_WHITESPACE[fileBytes[offset]]) offset++;
		bytes.moveTo(offset);
		if (fileBytes[offset] === CharCodes.Percent) super.skipWhitespaceAndComments();
	}

	protected override parseName(): PDFName {
		const { bytes, fileBytes, names } = this;
		let offset = bytes.offset();
		let text = String.fromCharCode(fileBytes[offset++]);
		while (IS_NAME_END[fileBytes[offset]] === 0) text += String.fromCharCode(fileBytes[offset++]);
		let name = names.get(text);
		if (!name) {
			name = super.parseName();
			names.set(text, name);
		}
		bytes.moveTo(offset);
		return name;
	}

	protected override parseRawNumber(): number {
		const { bytes, fileBytes } = this;
		let offset = bytes.offset();
		let value = 0;
		while (IS_DIGIT[fileBytes[offset]]) value = 10 * value + fileBytes[offset++] - CharCodes.Zero;
		if (IS_NUMERIC[fileBytes[offset]] || fileBytes[offset] === CharCodes.e) return this.readRealNumber();
		bytes.moveTo(offset);
		return value;
	}

	/** Like a viewer, identifies an object by its number alone. */
	protected override parseNumberOrRef(): PDFNumber | PDFRef {
		const { context, numbers } = this;
		const value = this.parseRawNumber();
		if (this.readReferenceSuffix()) {
			// A new object must not take the number of a deleted one that the file still refers to.
			if (value > context.largestObjectNumber) context.largestObjectNumber = value;
			return PDFRef.of(value);
		}
		let number = numbers.get(value);
		if (!number) {
			number = PDFNumber.of(value);
			numbers.set(value, number);
		}
		return number;
	}

	/** Also accepts an exponent, and reads a malformed number such as "--5" as 0. */
	private readRealNumber(): number {
		const { fileBytes } = this;
		let offset = this.offset;
		let text = "";
		while (IS_NUMERIC[fileBytes[fileBytes[offset] === CharCodes.e ? offset + 1 : offset]]) {
			text += String.fromCharCode(fileBytes[offset++]);
		}
		this.moveTo(offset);
		return Number.parseFloat(text) || 0;
	}

	/** Consumes a generation number and "R" if they are the next tokens. */
	private readReferenceSuffix(): boolean {
		const { bytes, fileBytes } = this;
		this.skipWhitespaceAndComments();
		let offset = bytes.offset();
		if (!IS_DIGIT[fileBytes[offset]]) return false;
		while (IS_DIGIT[fileBytes[offset]]) offset++;
		while (IS_WHITESPACE[fileBytes[offset]]) offset++;
		if (fileBytes[offset] !== CharCodes.R) return false;
		bytes.moveTo(offset + 1);
		return true;
	}

	private hasKeywordAt(keyword: string, offset: number): boolean {
		for (let index = 0; index < keyword.length; index++) {
			if (this.fileBytes[offset + index] !== keyword.charCodeAt(index)) return false;
		}
		return true;
	}
}
