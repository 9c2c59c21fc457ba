import { typedArrayFor } from "@cantoo/pdf-lib";
import type { YieldIfDue } from "@/lib/createTimeSlicer";

const CHUNK_BYTES = 2 * 1024 * 1024;

/** Receives consecutive parts of a file. The memory of chunk is reused after the promise settles. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Regroups writes of any size into chunks of CHUNK_BYTES. */
export class ChunkWriter {
	byteCount = 0;
	private readonly buffer = new Uint8Array(CHUNK_BYTES);
	private bufferedByteCount = 0;

	constructor(
		private readonly writeChunk: WriteChunk,
		private readonly yieldIfDue: YieldIfDue,
	) {}

	/** A string has one character per byte. */
	async writeData(data: Uint8Array | string): Promise<void> {
		const bytes = typedArrayFor(data);
		let offset = 0;
		while (offset < bytes.length) {
			const part = bytes.subarray(offset, offset + CHUNK_BYTES - this.bufferedByteCount);
			this.buffer.set(part, this.bufferedByteCount);
			offset += part.length;
			this.bufferedByteCount += part.length;
			if (this.bufferedByteCount === CHUNK_BYTES) await this.flushChunk();
		}
		this.byteCount += bytes.length;
	}

	async flushChunk(): Promise<void> {
		if (this.bufferedByteCount > 0) await this.writeChunk(this.buffer.subarray(0, this.bufferedByteCount));
		this.bufferedByteCount = 0;
		await this.yieldIfDue();
	}
}
