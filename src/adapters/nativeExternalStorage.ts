import { Directory, File, type FileHandle, FileMode } from "expo-file-system";
import type { ExternalStorage } from "@/platform/ExternalStorage";
import { findUnusedFile } from "./copyToPickedDirectory";
import { ignoreDismissal } from "./ignoreDismissal";

function createEmptyFile(directory: Directory, fileName: string, mimeType: string): File {
	// Android's document provider numbers the name itself.
	if (directory.uri.startsWith("content:")) return directory.createFile(fileName, mimeType);
	const file = findUnusedFile(directory, fileName);
	file.create();
	return file;
}

function openOrDelete(file: File): FileHandle {
	try {
		return file.open(FileMode.WriteOnly);
	} catch (error) {
		file.delete();
		throw error;
	}
}

export const nativeExternalStorage: ExternalStorage = {
	pickDirectory: () => Directory.pickDirectoryAsync().then(({ uri }) => uri, ignoreDismissal),
	createFile: async (directoryUri, fileName, mimeType) => {
		const file = createEmptyFile(new Directory(directoryUri), fileName, mimeType);
		// One handle stays open, because a document provider need not support the append mode.
		const handle = openOrDelete(file);
		return {
			appendBytes: (bytes) => handle.writeBytes(bytes),
			closeFile: async () => {
				handle.close();
				return file.uri;
			},
			deleteFile: async () => {
				handle.close();
				file.delete();
			},
		};
	},
	openFile: async (uri) => {
		const handle = new File(uri).open(FileMode.ReadOnly);
		const sizeBytes = handle.size;
		// An Android provider can return a pipe, whose size is 0 and whose offset is null.
		if (sizeBytes === null || handle.offset === null) {
			handle.close();
			throw new Error(`uri ${uri} does not support random access`);
		}
		return {
			sizeBytes,
			readRange: async (offset, byteCount) => {
				handle.offset = offset;
				return handle.readBytes(byteCount);
			},
			closeFile: () => handle.close(),
		};
	},
};
