import type { FileStorage } from "@/platform/FileStorage";
import { CHUNK_BYTES, type PlaintextSource } from "./FileCipher";

/** Reads and writes whole files with bounded memory. FileCipher is the encrypted implementation. */
export type FileStreams = {
	openFile(path: string): Promise<PlaintextSource>;
	writeFile(path: string, source: PlaintextSource): Promise<void>;
};

export function createPlaintextStreams(files: FileStorage): FileStreams {
	return {
		openFile: async (path) => {
			const sizeBytes = await files.getFileSize(path);
			if (sizeBytes === null) throw new Error(`path ${path} does not exist`);
			return { sizeBytes, readRange: (offset, byteCount) => files.readRange(path, offset, byteCount) };
		},
		writeFile: async (path, source) => {
			await files.writeBytes(path, await source.readRange(0, CHUNK_BYTES));
			for (let offset = CHUNK_BYTES; offset < source.sizeBytes; offset += CHUNK_BYTES) {
				await files.appendBytes(path, await source.readRange(offset, CHUNK_BYTES));
			}
		},
	};
}
