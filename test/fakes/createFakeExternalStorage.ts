import type { ExternalStorage } from "@/platform/ExternalStorage";
import type { FileStorage } from "@/platform/FileStorage";

/** files holds the external files, with their URIs as paths. */
export function createFakeExternalStorage<Files extends FileStorage>(files: Files): ExternalStorage & { files: Files } {
	let createdFileCount = 0;
	return {
		files,
		pickDirectory: async () => "picked",
		createFile: async (directoryUri, fileName) => {
			const uri = `${directoryUri}/${createdFileCount++}-${fileName}`;
			return {
				appendBytes: (bytes) => files.appendBytes(uri, bytes),
				closeFile: async () => uri,
				deleteFile: () => files.deletePath(uri),
			};
		},
		openFile: async (uri) => {
			const sizeBytes = await files.getFileSize(uri);
			if (sizeBytes === null) throw new Error(`uri ${uri} does not exist`);
			return {
				sizeBytes,
				readRange: (offset, byteCount) => files.readRange(uri, offset, byteCount),
				closeFile: () => {},
			};
		},
	};
}
