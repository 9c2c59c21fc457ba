import { PDFDict, type PDFObject, PDFStream } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getName } from "@/pdf/objects/entries";
import { decodeLatin1 } from "@/pdf/objects/streams";
import type { IndirectObject, ObjectReader } from "./ObjectReader";
import type { CrossReference } from "./readCrossReference";

const MAX_OBJECT_HEADER_BYTES = 24;

/** Returns the object whose keyword "obj" is at keywordOffset, or null if no valid object is there. */
function readObjectAtKeyword(
	reader: ObjectReader,
	keywordOffset: number,
): (IndirectObject & { offset: number }) | null {
	const precedingBytes = reader.fileBytes.subarray(Math.max(keywordOffset - MAX_OBJECT_HEADER_BYTES, 0), keywordOffset);
	const header = /\d+\s+\d+\s*$/.exec(decodeLatin1(precedingBytes));
	if (!header) return null;
	const offset = keywordOffset - header[0].length;
	try {
		return { ...reader.readIndirectObject(offset), offset };
	} catch {
		return null;
	}
}

function readTrailerInRange(reader: ObjectReader, startOffset: number, endOffset?: number): PDFObject | null {
	const offset = reader.findKeyword("trailer", startOffset, endOffset);
	if (offset < 0) return null;
	reader.moveTo(offset + "trailer".length);
	try {
		return reader.parseObject();
	} catch {
		// The word also occurs in HTML that a server appends to a download.
		return null;
	}
}

/** Finds the objects of a file whose offsets are wrong. Of two objects with one number, the later takes precedence. */
export async function rebuildCrossReference(reader: ObjectReader, yieldIfDue: YieldIfDue): Promise<CrossReference> {
	const objectOffsets = new Map<number, number>();
	const trailers: (PDFObject | null)[] = [];
	let searchOffset = 0;
	for (let offset = reader.findKeyword("obj", 0); offset >= 0; offset = reader.findKeyword("obj", searchOffset)) {
		trailers.push(readTrailerInRange(reader, searchOffset, offset));
		const entry = readObjectAtKeyword(reader, offset);
		searchOffset = entry ? reader.offset : offset + 1;
		if (entry) objectOffsets.set(entry.objectNumber, entry.offset);
		if (entry?.object instanceof PDFStream && getName(entry.object.dict, "Type") === "XRef") {
			trailers.push(entry.object.dict);
		}
		await yieldIfDue();
	}
	trailers.push(readTrailerInRange(reader, searchOffset));
	const trailerEntries = trailers.flatMap((trailer) => (trailer instanceof PDFDict ? trailer.entries() : []));
	return {
		trailer: PDFDict.fromMapWithContext(new Map(trailerEntries), reader.context),
		objectOffsets,
		isCurrentObject: () => true,
	};
}
