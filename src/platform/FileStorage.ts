export type DirectoryEntry = { name: string; isDirectory: boolean };

/**
 * The app's private files. Paths are relative to the storage root and use "/".
 * Writes create missing parent directories and are not atomic: a crash can leave a partial file.
 */
export interface FileStorage {
	readBytes(path: string): Promise<Uint8Array>;
	readText(path: string): Promise<string>;
	/** Returns fewer than byteCount bytes at the end of the file. */
	readRange(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
	writeBytes(path: string, bytes: Uint8Array): Promise<void>;
	writeText(path: string, text: string): Promise<void>;
	/** Creates the file if it is missing. */
	appendBytes(path: string, bytes: Uint8Array): Promise<void>;
	/** Rejects if targetPath exists. */
	copyFile(sourcePath: string, targetPath: string): Promise<void>;
	/** Atomic. Rejects if targetPath exists. */
	moveFile(sourcePath: string, targetPath: string): Promise<void>;
	/** Deletes a file, or a directory recursively. A missing path is not an error. */
	deletePath(path: string): Promise<void>;
	/** Returns an empty array for a missing directory. */
	listDirectory(path: string): Promise<DirectoryEntry[]>;
	/** Returns null for a missing file. */
	getFileSize(path: string): Promise<number | null>;
	/** Returns null when the system does not report free space. */
	getFreeBytes(): Promise<number | null>;
	/** Returns a URI that image and PDF views can load. Never store it. */
	getUri(path: string): Promise<string>;
}
