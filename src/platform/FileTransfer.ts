import type { Size } from "@/domain/geometry";

export type DownloadOptions = {
	signal: AbortSignal;
	onProgress: (receivedBytes: number) => void;
};

/** Brings files from outside FileStorage into it. Imports also delete the source if it is in the app's system cache. */
export interface FileTransfer {
	importFile(sourceUri: string, targetPath: string): Promise<void>;
	/**
	 * Decodes an image, HEIC included, applies its EXIF orientation and writes a JPEG without metadata.
	 * Neither side of the result exceeds maxSidePixels. Rejects if the image cannot be decoded.
	 */
	importPhoto(sourceUri: string, targetPath: string, maxSidePixels: number): Promise<Size>;
	/** Rejects on an HTTP error status. A failed download can leave a partial file at targetPath. */
	downloadFile(url: string, targetPath: string, options: DownloadOptions): Promise<void>;
	isOnline(): Promise<boolean>;
	/** Deletes the copies that the camera, pickers and printer leave in the system cache. */
	clearSystemCache(): Promise<void>;
}
