import { Directory, File, Paths } from "expo-file-system";

/** Returns the directory that holds everything the app stores: files/ for FileStorage and stores/ for MMKV. */
export function getDataDirectory(): Directory {
	return new Directory(Paths.document, "data");
}

/** Returns the file URI of a FileStorage path. */
export function getStorageUri(path: string): string {
	// expo-file-system leaves "[" and "]" unescaped when it joins segments, and Android's URI parser rejects them.
	return `${Paths.join(getDataDirectory(), "files")}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

export function getStorageFile(path: string): File {
	return new File(getStorageUri(path));
}

export function ensureDirectory(directory: Directory): Directory {
	directory.create({ idempotent: true, intermediates: true });
	return directory;
}

/** Creates the parent directories of a FileStorage path and returns its file, which may not exist. */
export function prepareStorageFile(path: string): File {
	const parentPath = path.split("/").slice(0, -1).join("/");
	ensureDirectory(new Directory(getStorageUri(parentPath)));
	return getStorageFile(path);
}

/** Returns the absolute path of directory, without a scheme or a trailing slash. */
export function getAbsolutePath(directory: Directory): string {
	return decodeURIComponent(directory.uri.replace(/^file:\/\/|\/$/g, ""));
}
