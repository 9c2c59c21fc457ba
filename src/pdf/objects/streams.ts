import { decodePDFRawStream, type PDFDict, PDFName, type PDFObject, PDFRawStream, PDFStream } from "@cantoo/pdf-lib";
import { Inflate, strFromU8, zlibSync } from "fflate";
import { AppError } from "@/domain/AppError";
import { concatBytes } from "@/lib/concatBytes";
import { deleteEntries, getDictionaries, getElements, getEntry, getNumber, setEntry } from "./entries";

const ZLIB_HEADER_BYTES = 2;
/** Deflate expands its input up to 1032 times, so one chunk adds at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;
/** A small file must not exhaust the phone's memory. */
const MAX_INFLATED_BYTES = 64 * 1024 * 1024;
const FIRST_PNG_PREDICTOR = 10;

function predictPaeth(left: number, above: number, aboveLeft: number): number {
	const estimate = left + above - aboveLeft;
	return [left, above, aboveLeft].reduce((nearest, value) =>
		Math.abs(estimate - value) < Math.abs(estimate - nearest) ? value : nearest,
	);
}

/** Indexed by the filter type that starts each row. */
const PNG_FILTERS: (typeof predictPaeth)[] = [
	() => 0,
	(left) => left,
	(_left, above) => above,
	(left, above) => (left + above) >> 1,
	predictPaeth,
];

/** pdf-lib's decoders ignore /Predictor. Assumes one byte per sample, as in every stream that is not an image. */
function reversePngPredictor(bytes: Uint8Array, columnCount: number): Uint8Array {
	const rowCount = Math.floor(bytes.length / (columnCount + 1));
	const output = new Uint8Array(rowCount * columnCount);
	for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
		const predictByte = PNG_FILTERS[bytes[rowIndex * (columnCount + 1)]];
		for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
			const index = rowIndex * columnCount + columnIndex;
			const left = columnIndex > 0 ? output[index - 1] : 0;
			const above = rowIndex > 0 ? output[index - columnCount] : 0;
			const aboveLeft = columnIndex > 0 && rowIndex > 0 ? output[index - columnCount - 1] : 0;
			output[index] = bytes[index + rowIndex + 1] + predictByte(left, above, aboveLeft);
		}
	}
	return output;
}

/** Some writers omit the final block. Viewers and a streaming inflater accept that, but pdf-lib's decoder does not. */
function inflateBytes(bytes: Uint8Array): Uint8Array {
	const chunks: Uint8Array[] = [];
	let byteCount = 0;
	const inflater = new Inflate((chunk) => {
		byteCount += chunk.length;
		if (byteCount > MAX_INFLATED_BYTES)
			throw new RangeError(`byteCount exceeds MAX_INFLATED_BYTES ${MAX_INFLATED_BYTES}`);
		chunks.push(chunk);
	});
	for (let offset = ZLIB_HEADER_BYTES; offset < bytes.length; offset += INFLATE_CHUNK_BYTES) {
		inflater.push(bytes.subarray(offset, offset + INFLATE_CHUNK_BYTES));
	}
	return concatBytes(chunks);
}

/** Returns the contents of stream after decoding with filters, which are its first filters or all of them. */
export function applyFilters(stream: PDFStream, filters: readonly PDFObject[]): Uint8Array {
	const { context } = stream.dict;
	if (filters.every((filter) => filter === PDFName.FlateDecode))
		return filters.reduce(inflateBytes, stream.getContents());
	const dictionary = context.obj({ Filter: [...filters], DecodeParms: getElements(stream.dict, "DecodeParms") });
	return decodePDFRawStream(PDFRawStream.of(dictionary, stream.getContents())).decode();
}

export function getStream(dictionary: PDFDict | undefined, key: string): PDFStream | undefined {
	const value = getEntry(dictionary, key);
	return value instanceof PDFStream ? value : undefined;
}

/** Decodes a stream that is not an image. */
export function decodeStream(stream: PDFStream): Uint8Array {
	const contents = stream.getContents();
	if (contents.length === 0) return contents;
	try {
		const bytes = applyFilters(stream, getElements(stream.dict, "Filter"));
		const parameters = getDictionaries(stream.dict, "DecodeParms").at(-1);
		const hasPngPredictor = (getNumber(parameters, "Predictor") ?? 1) >= FIRST_PNG_PREDICTOR;
		return hasPngPredictor ? reversePngPredictor(bytes, getNumber(parameters, "Columns") ?? 1) : bytes;
	} catch (cause) {
		throw new AppError("pdfDamaged", `A stream of ${contents.length} bytes cannot be decoded`, { cause });
	}
}

/** Returns one character per byte. */
export function decodeLatin1(bytes: Uint8Array): string {
	return strFromU8(bytes, true);
}

export function setStreamContents(stream: PDFStream, decodedBytes: Uint8Array): void {
	stream.updateContents(zlibSync(decodedBytes));
	setEntry(stream.dict, "Filter", stream.dict.context.obj("FlateDecode"));
	deleteEntries(stream.dict, ["DecodeParms"]);
}
