import type { ExternalStorage } from "@/platform/ExternalStorage";
import { downloadBlob } from "./downloadBlob";

/** A created file is downloaded when it is closed. */
export const browserExternalStorage: ExternalStorage = {
	pickDirectory: async () => "downloads",
	createFile: async (_directoryUri, fileName, mimeType) => {
		const chunks: Blob[] = [];
		return {
			appendBytes: async (bytes) => void chunks.push(new Blob([bytes as BlobPart])),
			closeFile: async () => downloadBlob(new Blob(chunks, { type: mimeType }), fileName),
			deleteFile: async () => void chunks.splice(0),
		};
	},
	openFile: async (uri) => {
		const blob = await (await fetch(uri)).blob();
		return {
			sizeBytes: blob.size,
			readRange: async (offset, byteCount) =>
				new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
			closeFile: () => {},
		};
	},
};
