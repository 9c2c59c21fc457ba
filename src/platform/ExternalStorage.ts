export type ExternalFileWriter = {
	appendBytes(bytes: Uint8Array): Promise<void>;
	/** Returns the URI of the complete file. */
	closeFile(): Promise<string>;
	/** Works before and after closeFile. */
	deleteFile(): Promise<void>;
};

type ExternalFileReader = {
	sizeBytes: number;
	/** Returns fewer than byteCount bytes at the end of the file. Await each call before the next. */
	readRange(offset: number, byteCount: number): Promise<Uint8Array>;
	closeFile(): void;
};

/** Streams files outside FileStorage, without a copy in the app's own storage. */
export interface ExternalStorage {
	/** Returns the URI of the directory that the user picks, or null on cancellation. */
	pickDirectory(): Promise<string | null>;
	/** Never replaces a file: the new file's name is numbered instead. */
	createFile(directoryUri: string, fileName: string, mimeType: string): Promise<ExternalFileWriter>;
	openFile(uri: string): Promise<ExternalFileReader>;
}
