import { Directory, FileMode, Paths } from "expo-file-system";
import type { FileStorage } from "@/platform/FileStorage";
import { runWithHandle } from "./runWithHandle";
import { getStorageFile, getStorageUri, prepareStorageFile } from "./storageLocations";

/** Android copies each transfer onto the Java heap, whose limit is too low for a large PDF in one piece. */
const MAX_TRANSFER_BYTES = 4 * 1024 * 1024;

async function readBytes(path: string): Promise<Uint8Array> {
	const file = getStorageFile(path);
	if (file.size <= MAX_TRANSFER_BYTES) return file.bytes();
	const bytes = new Uint8Array(file.size);
	await runWithHandle(file, FileMode.ReadOnly, async (handle) => {
		for (let offset = 0; offset < bytes.length; offset += MAX_TRANSFER_BYTES) {
			bytes.set(await handle.readBytes(MAX_TRANSFER_BYTES), offset);
		}
	});
	return bytes;
}

async function writeBytes(path: string, bytes: Uint8Array, mode: FileMode): Promise<void> {
	const file = prepareStorageFile(path);
	if (!file.exists) file.create();
	// On iOS, File.write with the append option raises an uncatchable exception on a full disk. A handle rejects.
	await runWithHandle(file, mode, async (handle) => {
		for (let offset = 0; offset < bytes.length; offset += MAX_TRANSFER_BYTES) {
			await handle.writeBytes(bytes.subarray(offset, offset + MAX_TRANSFER_BYTES));
		}
	});
}

export const nativeFileStorage: FileStorage = {
	readBytes,
	readText: async (path) => getStorageFile(path).text(),
	readRange: async (path, offset, byteCount) =>
		runWithHandle(getStorageFile(path), FileMode.ReadOnly, (handle) => {
			handle.offset = offset;
			return handle.readBytes(byteCount);
		}),
	writeBytes: (path, bytes) => writeBytes(path, bytes, FileMode.Truncate),
	writeText: async (path, text) => prepareStorageFile(path).write(text),
	appendBytes: (path, bytes) => writeBytes(path, bytes, FileMode.Append),
	copyFile: async (sourcePath, targetPath) => getStorageFile(sourcePath).copy(prepareStorageFile(targetPath)),
	moveFile: async (sourcePath, targetPath) => getStorageFile(sourcePath).move(prepareStorageFile(targetPath)),
	deletePath: async (path) => {
		// exists is false when the entry has the other type.
		const candidates = [getStorageFile(path), new Directory(getStorageUri(path))];
		candidates.find((entry) => entry.exists)?.delete();
	},
	listDirectory: async (path) => {
		const directory = new Directory(getStorageUri(path));
		if (!directory.exists) return [];
		return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
	},
	getFileSize: async (path) => {
		const file = getStorageFile(path);
		return file.exists ? file.size : null;
	},
	getFreeBytes: async () => Paths.availableDiskSpace ?? null,
	getUri: async (path) => getStorageUri(path),
};
