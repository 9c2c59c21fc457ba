import { PDFContext } from "@cantoo/pdf-lib";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { ObjectReader } from "@/pdf/load/ObjectReader";
import { readCrossReference } from "@/pdf/load/readCrossReference";
import { readEncryptionObjects } from "@/pdf/load/readObjects";
import { rebuildCrossReference } from "@/pdf/load/rebuildCrossReference";
import { findFileKey } from "@/pdf/security/createDecryptor";
import { readEncryptionParameters } from "@/pdf/security/EncryptionParameters";
import type { PdfSecurityOptions } from "@/pdf/security/PdfSecurityOptions";

/** Returns the key that encrypts a protected PDF's content, which is the same for its user and its owner password. */
export function readFileKey(bytes: Uint8Array, options: PdfSecurityOptions): Promise<Uint8Array> {
	async function readKey(findObjects: typeof readCrossReference): Promise<Uint8Array> {
		const reader = new ObjectReader(bytes, PDFContext.create());
		const { trailer, objectOffsets } = await findObjects(reader, createTimeSlicer(undefined));
		reader.objectOffsets = objectOffsets;
		readEncryptionObjects(reader, trailer);
		return findFileKey(readEncryptionParameters(trailer), options);
	}
	return readKey(readCrossReference).catch(() => readKey(rebuildCrossReference));
}
