/** A file outside FileStorage. FileTransfer imports it. */
export type ExternalFile = {
	uri: string;
	name: string;
	mimeType: string | null;
	/** Null when the provider does not report a size. */
	sizeBytes: number | null;
};

/** Both methods return an empty array on cancellation. On Android the app is in the background while a picker is open. */
export interface FilePicker {
	/** Returns the photos in selection order. */
	pickPhotos(): Promise<ExternalFile[]>;
	pickFiles(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<ExternalFile[]>;
}
