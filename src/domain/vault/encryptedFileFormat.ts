import { strToU8 } from "fflate";
import { concatBytes } from "@/lib/concatBytes";

// docs/vault.md specifies this format. Integers are unsigned, 32 bits wide and big-endian.
/** "TRGV" in ASCII. */
const MAGIC_NUMBER = 0x54524756;
const FORMAT_VERSION = 1;
const TAG_BYTES = 16;
/** Bounds the read that a damaged header can cause before it is authenticated. */
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;

export const FILE_ID_BYTES = 16;
export const HEADER_BYTES = 12 + FILE_ID_BYTES;
export const NONCE_BYTES = 12;
const CHUNK_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

export type FileLayout = {
	/** The plaintext length of every chunk but the last. */
	chunkBytes: number;
	/** chunkBytes with a nonce and a tag. */
	storedChunkBytes: number;
	chunkCount: number;
	plaintextBytes: number;
};

/** path and the random file ID in header identify the file. */
export type ChunkPosition = { header: Uint8Array; path: string; chunkIndex: number; isFinal: boolean };

function encodeIntegers(values: readonly number[]): Uint8Array {
	const view = new DataView(new ArrayBuffer(4 * values.length));
	for (const [index, value] of values.entries()) view.setUint32(4 * index, value);
	return new Uint8Array(view.buffer);
}

export function encodeHeader(chunkBytes: number, fileId: Uint8Array): Uint8Array {
	return concatBytes([encodeIntegers([MAGIC_NUMBER, FORMAT_VERSION, chunkBytes]), fileId]);
}

export function encodeAdditionalData({ header, path, chunkIndex, isFinal }: ChunkPosition): Uint8Array {
	return concatBytes([header, encodeIntegers([chunkIndex, isFinal ? 1 : 0]), strToU8(path)]);
}

/** Returns null if header has another format or version, or if no file of this format has storedBytes bytes. */
export function parseLayout(header: Uint8Array, storedBytes: number): FileLayout | null {
	if (storedBytes < HEADER_BYTES + CHUNK_OVERHEAD_BYTES) return null;
	const view = new DataView(header.buffer, header.byteOffset, HEADER_BYTES);
	if (view.getUint32(0) !== MAGIC_NUMBER || view.getUint32(4) !== FORMAT_VERSION) return null;
	const chunkBytes = view.getUint32(8);
	if (chunkBytes === 0 || chunkBytes > MAX_CHUNK_BYTES) return null;

	const bodyBytes = storedBytes - HEADER_BYTES;
	const storedChunkBytes = chunkBytes + CHUNK_OVERHEAD_BYTES;
	const chunkCount = Math.ceil(bodyBytes / storedChunkBytes);
	if (bodyBytes - (chunkCount - 1) * storedChunkBytes < CHUNK_OVERHEAD_BYTES) return null;
	return { chunkBytes, storedChunkBytes, chunkCount, plaintextBytes: bodyBytes - chunkCount * CHUNK_OVERHEAD_BYTES };
}
