import { PDFDict, type PDFDocument, PDFHexString, PDFName, PDFStream } from "@cantoo/pdf-lib";
import { concatBytes } from "@/lib/concatBytes";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import { claimsPdfA1, removePdfAClaim } from "./save/archivalClaim";
import { ChunkWriter, type WriteChunk } from "./save/ChunkWriter";
import { ObjectSerializer } from "./save/ObjectSerializer";
import { PdfFileWriter } from "./save/PdfFileWriter";
import { createEncryption } from "./security/createEncryption";
import type { PdfSecurityOptions } from "./security/PdfSecurityOptions";

const MIN_VERSION = 1.7;
const FILE_ID_BYTES = 16;
/** Tells file transfer programs that the file is binary. */
const BINARY_COMMENT = "%\xe2\xe3\xcf\xd3";

/**
 * Writes the objects that the catalog and the document information refer to, and no others. A password encrypts the
 * file with AES-256. Returns the size in bytes. After a rejection, the caller discards the chunks that it received.
 */
export async function savePdf(
	pdf: PDFDocument,
	{ crypto, password, writeChunk }: PdfSecurityOptions & { writeChunk: WriteChunk },
	signal?: AbortSignal,
): Promise<number> {
	const { context } = pdf;
	const yieldIfDue = createTimeSlicer(signal);
	await pdf.flush();
	const encryption = password ? createEncryption(context, crypto, password) : null;
	// PDF/A forbids encryption, and its part 1 also forbids object streams.
	if (encryption) removePdfAClaim(pdf);
	const hasObjectStreams = !claimsPdfA1(pdf);
	const version = Math.max(Number(context.header.getVersionString()), hasObjectStreams ? MIN_VERSION : 0);

	const output = new ChunkWriter(writeChunk, yieldIfDue);
	const serializer = new ObjectSerializer(context);
	const writer = new PdfFileWriter(output, encryption, () => serializer.allocateObjectNumber());
	const fileId = PDFHexString.fromBytes(crypto.getRandomBytes(FILE_ID_BYTES));
	const information = context.lookup(context.trailerInfo.Info);
	const trailer = context.obj({
		Root: context.trailerInfo.Root,
		// The trailer is never encrypted, so it must not hold this dictionary directly.
		Info: information instanceof PDFDict ? context.register(information) : undefined,
		Encrypt: encryption ? context.register(encryption.dictionary) : undefined,
		ID: [fileId, fileId],
	});
	const trailerEntries = serializer.serializeEntries(trailer, null);

	await output.writeData(`%PDF-${version.toFixed(1)}\n${BINARY_COMMENT}\n`);
	for (const [object, objectNumber] of serializer.objectNumbers) {
		await yieldIfDue();
		if (object instanceof PDFStream) {
			object.dict.delete(PDFName.Length);
			await writer.writeStream(
				objectNumber,
				serializer.serializeEntries(object.dict, encryption),
				object.getContents(),
			);
		} else if (object === encryption?.dictionary) {
			await writer.writeObject(objectNumber, serializer.serializeValue(object, null));
		} else if (hasObjectStreams && object !== pdf.catalog) {
			await writer.writeCompressedObject(objectNumber, serializer.serializeValue(object, null));
		} else {
			await writer.writeObject(objectNumber, serializer.serializeValue(object, encryption));
		}
	}
	if (hasObjectStreams) await writer.writeCrossReferenceStream(trailerEntries);
	else await writer.writeCrossReferenceTable(trailerEntries);
	return output.byteCount;
}

/** Like savePdf, but holds the whole file in memory, briefly twice. */
export async function savePdfToBytes(
	pdf: PDFDocument,
	options: PdfSecurityOptions,
	signal?: AbortSignal,
): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];
	await savePdf(pdf, { ...options, writeChunk: async (chunk) => void chunks.push(chunk.slice()) }, signal);
	return concatBytes(chunks);
}
