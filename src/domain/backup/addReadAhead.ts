import type { ZipSource } from "./zipDirectory";

const READ_AHEAD_BYTES = 512 * 1024;

/** Serves consecutive small reads from one buffer, because each read of source is a native call. */
export function addReadAhead(source: ZipSource): ZipSource {
	let bufferOffset = 0;
	let buffer: Uint8Array = new Uint8Array();
	return {
		sizeBytes: source.sizeBytes,
		readRange: async (offset, byteCount) => {
			if (offset < bufferOffset || offset + byteCount > bufferOffset + buffer.length) {
				buffer = await source.readRange(offset, Math.max(byteCount, READ_AHEAD_BYTES));
				bufferOffset = offset;
			}
			return buffer.subarray(offset - bufferOffset, offset - bufferOffset + byteCount);
		},
	};
}
