import { PDFDict, PDFRawStream } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getNumber, getNumbers } from "@/pdf/objects/entries";
import { decodeLatin1, decodeStream } from "@/pdf/objects/streams";
import type { ObjectReader } from "./ObjectReader";

const TAIL_BYTES = 2048;
/** The entry types of a cross-reference stream. */
const ENTRY_TYPES = { free: 0, uncompressed: 1, compressed: 2 };

export type CrossReference = {
	trailer: PDFDict;
	/** File offsets by object number. */
	objectOffsets: Map<number, number>;
	/** Returns false for an object in an object stream that a later revision replaced or deleted. */
	isCurrentObject(objectNumber: number, streamObjectNumber: number): boolean;
};

/** location is a file offset, or the number of the object stream that holds a compressed object. */
type Entry = { objectNumber: number; type: number; location: number };

/** Yields the entries of one section and returns its trailer. */
type Section = Generator<Entry, PDFDict>;

function* readStreamSection(reader: ObjectReader, offset: number): Section {
	const { object: stream } = reader.readIndirectObject(offset);
	if (!(stream instanceof PDFRawStream)) throw new Error(`No cross-reference stream starts at offset ${offset}`);
	const bytes = decodeStream(stream);
	const [typeWidth, locationWidth, generationWidth] = getNumbers(stream.dict, "W");
	if (!(locationWidth > 0)) throw new Error(`locationWidth ${locationWidth} must be positive`);
	const declaredRanges = getNumbers(stream.dict, "Index");
	const ranges = declaredRanges.length > 0 ? declaredRanges : [0, getNumber(stream.dict, "Size") ?? 0];
	let byteIndex = 0;
	function readField(width: number): number {
		let value = 0;
		for (let index = 0; index < width; index++) value = value * 256 + bytes[byteIndex++];
		return value;
	}
	for (let rangeIndex = 0; rangeIndex < ranges.length; rangeIndex += 2) {
		for (let index = 0; index < ranges[rangeIndex + 1] && byteIndex < bytes.length; index++) {
			const type = typeWidth === 0 ? ENTRY_TYPES.uncompressed : readField(typeWidth);
			yield { objectNumber: ranges[rangeIndex] + index, type, location: readField(locationWidth) };
			readField(generationWidth);
		}
	}
	return stream.dict;
}

function* readTableSection(reader: ObjectReader): Section {
	const freeEntries: Entry[] = [];
	while (!reader.readKeyword("trailer")) {
		const firstObjectNumber = reader.readInteger();
		const entryCount = reader.readInteger();
		for (let objectNumber = firstObjectNumber; objectNumber < firstObjectNumber + entryCount; objectNumber++) {
			const location = reader.readInteger();
			reader.readInteger();
			// macOS marks unused objects as in use at offset 0.
			const isInUse = !reader.readKeyword("f") && reader.readKeyword("n") && location > 0;
			if (isInUse) yield { objectNumber, type: ENTRY_TYPES.uncompressed, location };
			else freeEntries.push({ objectNumber, type: ENTRY_TYPES.free, location });
		}
	}
	const trailer = reader.parseObject();
	if (!(trailer instanceof PDFDict)) throw new Error(`The trailer before offset ${reader.offset} is not a dictionary`);
	// A hybrid file lists its compressed objects as free in the table, so its stream takes precedence.
	const hybridOffset = getNumber(trailer, "XRefStm");
	if (hybridOffset) yield* readStreamSection(reader, hybridOffset);
	yield* freeEntries;
	return trailer;
}

function findLastSectionOffset({ fileBytes }: ObjectReader): number {
	const match = [...decodeLatin1(fileBytes.subarray(-TAIL_BYTES)).matchAll(/startxref\s+(\d+)/g)].at(-1);
	if (!match) throw new Error(`startxref is missing from the last ${TAIL_BYTES} bytes`);
	return Number(match[1]);
}

/** Merges the sections of all revisions, of which the newest takes precedence. Throws if one is malformed. */
export async function readCrossReference(reader: ObjectReader, yieldIfDue: YieldIfDue): Promise<CrossReference> {
	const trailer = reader.context.obj({});
	const entries = new Map<number, Entry>();
	const objectOffsets = new Map<number, number>();
	const sectionOffsets = new Set([findLastSectionOffset(reader)]);
	for (const offset of sectionOffsets) {
		reader.moveTo(offset);
		const section = reader.readKeyword("xref") ? readTableSection(reader) : readStreamSection(reader, offset);
		let step = section.next();
		for (; !step.done; step = section.next()) {
			const { objectNumber, type, location } = step.value;
			if (entries.has(objectNumber)) continue;
			entries.set(objectNumber, step.value);
			if (type === ENTRY_TYPES.uncompressed) objectOffsets.set(objectNumber, location);
			await yieldIfDue();
		}
		for (const [key, value] of step.value.entries()) if (!trailer.has(key)) trailer.set(key, value);
		const previousOffset = getNumber(step.value, "Prev");
		if (previousOffset) sectionOffsets.add(previousOffset);
	}
	return {
		trailer,
		objectOffsets,
		isCurrentObject: (objectNumber, streamObjectNumber) => {
			const entry = entries.get(objectNumber);
			return entry?.type === ENTRY_TYPES.compressed && entry.location === streamObjectNumber;
		},
	};
}
