import { Zip, ZipDeflate } from "fflate";
import { throwIfCancelled } from "@/lib/cancellation";
import { concatBytes } from "@/lib/concatBytes";
import type { FileStorage } from "@/platform/FileStorage";

const CHUNK_BYTES = 512 * 1024;
/** fflate does not write ZIP64. */
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;

/**
 * Appends a zip archive to a new file at path, with one chunk in memory. Await each call before the next.
 * Entries are not compressed, and their sizes are in the central directory but not in their local headers.
 */
export class ZipFileWriter {
	private readonly pendingChunks: Uint8Array[] = [];
	private readonly zip = new Zip((error, chunk) => {
		if (error) throw error;
		this.pendingChunks.push(chunk);
	});
	private byteCount = 0;
	private entryCount = 0;

	constructor(
		private readonly files: FileStorage,
		private readonly path: string,
		private readonly signal?: AbortSignal,
	) {}

	addBytes(name: string, bytes: Uint8Array): Promise<void> {
		return this.addEntry(name, async (offset, byteCount) => bytes.subarray(offset, offset + byteCount));
	}

	/** Calls readRange with consecutive offsets until it returns fewer than byteCount bytes. */
	async addEntry(name: string, readRange: (offset: number, byteCount: number) => Promise<Uint8Array>): Promise<void> {
		// Android's ZipInputStream rejects a stored entry without a size in its header, but accepts deflate level 0.
		const entry = new ZipDeflate(name, { level: 0 });
		this.zip.add(entry);
		this.entryCount++;
		let isLastChunk = false;
		for (let offset = 0; !isLastChunk; offset += CHUNK_BYTES) {
			throwIfCancelled(this.signal);
			const chunk = await readRange(offset, CHUNK_BYTES);
			isLastChunk = chunk.length < CHUNK_BYTES;
			entry.push(chunk, isLastChunk);
			await this.flushChunks();
		}
	}

	/** Writes the central directory. */
	async finishArchive(): Promise<void> {
		this.zip.end();
		await this.flushChunks();
	}

	private async flushChunks(): Promise<void> {
		const bytes = concatBytes(this.pendingChunks.splice(0));
		this.byteCount += bytes.length;
		if (this.byteCount > MAX_ARCHIVE_BYTES || this.entryCount > MAX_ENTRY_COUNT) {
			throw new RangeError(`byteCount ${this.byteCount} or entryCount ${this.entryCount} requires ZIP64`);
		}
		await this.files.appendBytes(this.path, bytes);
	}
}
