import { Directory, FileMode, Paths } from "expo-file-system";
import type { FileStorage } from "@/platform/FileStorage";
import { runWithHandle } from "./runWithHandle";
import { getStorageFile, getStorageUri, prepareStorageFile } from "./storageLocations";

export const nativeFileStorage: FileStorage = {
	readBytes: async (path) => getStorageFile(path).bytes(),
	readText: async (path) => getStorageFile(path).text(),
	readRange: async (path, offset, byteCount) =>
		runWithHandle(getStorageFile(path), FileMode.ReadOnly, (handle) => {
			handle.offset = offset;
			return handle.readBytes(byteCount);
		}),
	writeBytes: async (path, bytes) => prepareStorageFile(path).write(bytes),
	writeText: async (path, text) => prepareStorageFile(path).write(text),
	appendBytes: async (path, bytes) => {
		const file = prepareStorageFile(path);
		if (!file.exists) file.create();
		// On iOS, File.write with the append option raises an uncatchable exception on a full disk. A handle rejects.
		await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
	},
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
