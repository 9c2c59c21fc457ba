import { buf as updateCrc32 } from "crc-32";
import { Zip, ZipDeflate, type ZipInputFile } from "fflate";
import { concatBytes } from "@/lib/concatBytes";
import { createTimeSlicer, type YieldIfDue } from "@/lib/createTimeSlicer";
import type { FileStorage } from "@/platform/FileStorage";

const CHUNK_BYTES = 512 * 1024;
const COMPRESSED_CHUNK_BYTES = 64 * 1024;
const FASTEST_DEFLATE_LEVEL = 1;
const DEFLATE_METHOD = 8;
const MAX_BLOCK_BYTES = 0xffff;
/** A file header of the central directory: APPNOTE.TXT, 4.3.12. The entry's name follows its fixed fields. */
const CENTRAL_HEADER = { signature: 0x02014b50, flagsOffset: 8, nameLengthOffset: 28, fixedByteCount: 46 };
const DATA_DESCRIPTOR_FLAG = 0b1000;

function createBlockHeader(byteCount: number, isFinal: boolean): Uint8Array {
	return Uint8Array.of(isFinal ? 1 : 0, byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

/** Frames chunk as uncompressed deflate blocks (RFC 1951, 3.2.4). fflate's level 0 is several times slower on Hermes. */
function createDeflateBlocks(chunk: Uint8Array, isLastChunk: boolean): Uint8Array<ArrayBuffer> {
	const parts: Uint8Array[] = [];
	for (let offset = 0; offset < chunk.length; offset += MAX_BLOCK_BYTES) {
		const block = chunk.subarray(offset, offset + MAX_BLOCK_BYTES);
		parts.push(createBlockHeader(block.length, false), block);
	}
	if (isLastChunk) parts.push(createBlockHeader(0, true));
	return concatBytes(parts);
}

/** fflate sets this flag only in the local headers. A strict reader requires both headers of an entry to agree. */
function setDataDescriptorFlags(centralDirectory: Uint8Array): void {
	const { signature, flagsOffset, nameLengthOffset, fixedByteCount } = CENTRAL_HEADER;
	const view = new DataView(centralDirectory.buffer, centralDirectory.byteOffset);
	let offset = 0;
	while (view.getUint32(offset, true) === signature) {
		centralDirectory[offset + flagsOffset] |= DATA_DESCRIPTOR_FLAG;
		offset += fixedByteCount + view.getUint16(offset + nameLengthOffset, true);
	}
}

/**
 * Appends a zip archive to a new file at path, with one chunk in memory. Await each call before the next.
 * The sizes of entries are in the central directory but not in their local headers.
 */
export class ZipFileWriter {
	private readonly pendingChunks: Uint8Array[] = [];
	private readonly zip = new Zip((error, chunk) => {
		if (error) throw error;
		this.pendingChunks.push(chunk);
	});
	private readonly yieldIfDue: YieldIfDue;

	constructor(
		private readonly files: Pick<FileStorage, "appendBytes">,
		private readonly path: string,
		signal?: AbortSignal,
	) {
		this.yieldIfDue = createTimeSlicer(signal);
	}

	/** For text. The other methods store content without compression. */
	async addCompressedBytes(name: string, bytes: Uint8Array): Promise<void> {
		const entry = new ZipDeflate(name, { level: FASTEST_DEFLATE_LEVEL });
		this.zip.add(entry);
		for (let offset = 0; offset < bytes.length; offset += COMPRESSED_CHUNK_BYTES) {
			await this.yieldIfDue();
			entry.push(bytes.subarray(offset, offset + COMPRESSED_CHUNK_BYTES));
		}
		entry.push(new Uint8Array(), true);
		await this.flushChunks();
	}

	addBytes(name: string, bytes: Uint8Array): Promise<void> {
		return this.addEntry(name, async (offset, byteCount) => bytes.subarray(offset, offset + byteCount));
	}

	/** Calls readRange with consecutive offsets until it returns fewer than byteCount bytes. */
	async addEntry(name: string, readRange: (offset: number, byteCount: number) => Promise<Uint8Array>): Promise<void> {
		// Android's ZipInputStream rejects a stored entry without a size in its header, but accepts deflate level 0.
		const entry: ZipInputFile = { filename: name, compression: DEFLATE_METHOD, size: 0, crc: 0 };
		this.zip.add(entry);
		let isLastChunk = false;
		for (let offset = 0; !isLastChunk; offset += CHUNK_BYTES) {
			await this.yieldIfDue();
			const chunk = await readRange(offset, CHUNK_BYTES);
			isLastChunk = chunk.length < CHUNK_BYTES;
			entry.size += chunk.length;
			entry.crc = updateCrc32(chunk, entry.crc);
			entry.ondata?.(null, createDeflateBlocks(chunk, isLastChunk), isLastChunk);
			await this.flushChunks();
		}
	}

	/** Writes the central directory. */
	async finishArchive(): Promise<void> {
		this.zip.end();
		const centralDirectory = concatBytes(this.pendingChunks);
		setDataDescriptorFlags(centralDirectory);
		await this.files.appendBytes(this.path, centralDirectory);
	}

	private async flushChunks(): Promise<void> {
		await this.files.appendBytes(this.path, concatBytes(this.pendingChunks.splice(0)));
	}
}
