import { PDFDict, PDFName, type PDFObject, PDFRef, PDFStream } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";
import { getName, getNumber } from "@/pdf/objects/entries";
import { decodeStream } from "@/pdf/objects/streams";
import { createDecryptor } from "@/pdf/security/createDecryptor";
import type { PdfSecurityOptions } from "@/pdf/security/PdfSecurityOptions";
import { ObjectReader } from "./ObjectReader";
import type { CrossReference } from "./readCrossReference";

/** Reads the objects that value refers to, without decrypting them. */
function readPlaintextObjects(reader: ObjectReader, value: PDFObject | undefined): void {
	if (value instanceof PDFDict) for (const child of value.values()) readPlaintextObjects(reader, child);
	if (!(value instanceof PDFRef) || reader.context.lookup(value)) return;
	const offset = reader.objectOffsets.get(value.objectNumber);
	if (offset === undefined) throw new Error(`objectNumber ${value.objectNumber} of the encryption data has no offset`);
	const { object } = reader.readIndirectObject(offset);
	reader.context.assign(value, object);
	readPlaintextObjects(reader, object);
}

/** Reads the objects from which the file key is derived. */
export function readEncryptionObjects(reader: ObjectReader, trailer: PDFDict): void {
	for (const key of ["Encrypt", "ID"]) readPlaintextObjects(reader, trailer.get(PDFName.of(key)));
}

function* readObjectStream(stream: PDFStream): Generator<[objectNumber: number, object: PDFObject]> {
	const reader = new ObjectReader(decodeStream(stream), stream.dict.context);
	const firstOffset = getNumber(stream.dict, "First") ?? 0;
	const entries = Array.from({ length: getNumber(stream.dict, "N") ?? 0 }, () => ({
		objectNumber: reader.readInteger(),
		offset: firstOffset + reader.readInteger(),
	}));
	for (const { objectNumber, offset } of entries) {
		reader.moveTo(offset);
		yield [objectNumber, reader.parseObject()];
	}
}

/** Parses and decrypts every object into reader.context. Throws if an offset in crossReference is wrong. */
export async function readObjects(
	reader: ObjectReader,
	{ trailer, objectOffsets, isCurrentObject }: CrossReference,
	options: PdfSecurityOptions,
	yieldIfDue: YieldIfDue,
): Promise<void> {
	reader.objectOffsets = objectOffsets;
	const isEncrypted = trailer.has(PDFName.of("Encrypt"));
	if (isEncrypted) readEncryptionObjects(reader, trailer);
	const decryptObject = isEncrypted ? createDecryptor(trailer, options) : null;

	for (const [objectNumber, offset] of [...objectOffsets].sort((left, right) => left[1] - right[1])) {
		const entry = reader.readIndirectObject(offset);
		if (entry.objectNumber !== objectNumber) throw new Error(`objectNumber ${objectNumber} is not at offset ${offset}`);
		const streamType = entry.object instanceof PDFStream ? getName(entry.object.dict, "Type") : undefined;
		if (streamType === "XRef") continue;
		const object = decryptObject ? await decryptObject(entry, yieldIfDue) : entry.object;
		if (object instanceof PDFStream && streamType === "ObjStm") {
			for (const [memberNumber, member] of readObjectStream(object)) {
				if (isCurrentObject(memberNumber, objectNumber)) reader.context.assign(PDFRef.of(memberNumber), member);
				await yieldIfDue();
			}
		} else {
			reader.context.assign(PDFRef.of(objectNumber), object);
			await yieldIfDue();
		}
	}
}
