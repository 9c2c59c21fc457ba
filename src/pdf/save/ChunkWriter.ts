import { typedArrayFor } from "@cantoo/pdf-lib";
import { concatBytes } from "@/lib/concatBytes";
import type { YieldIfDue } from "@/pdf/createTimeSlicer";

const CHUNK_BYTES = 1024 * 1024;

/** Receives consecutive parts of a file, and may keep them. */
export type WriteChunk = (chunk: Uint8Array) => Promise<void>;

/** Regroups writes of any size into chunks of one to two times CHUNK_BYTES. */
export class ChunkWriter {
	byteCount = 0;
	private flushedByteCount = 0;
	private readonly pendingParts: Uint8Array[] = [];

	constructor(
		private readonly writeChunk: WriteChunk,
		private readonly yieldIfDue: YieldIfDue,
	) {}

	/** A string has one character per byte. */
	async writeData(data: Uint8Array | string): Promise<void> {
		const bytes = typeof data === "string" ? typedArrayFor(data) : data;
		for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
			const part = bytes.subarray(offset, offset + CHUNK_BYTES);
			this.pendingParts.push(part);
			this.byteCount += part.length;
			if (this.byteCount - this.flushedByteCount >= CHUNK_BYTES) await this.flushChunk();
		}
	}

	async flushChunk(): Promise<void> {
		this.flushedByteCount = this.byteCount;
		if (this.pendingParts.length > 0) await this.writeChunk(concatBytes(this.pendingParts.splice(0)));
		await this.yieldIfDue();
	}
}
