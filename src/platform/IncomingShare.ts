import type { ExternalFile } from "./FilePicker";

export type IncomingShareListener = { onFiles: (files: ExternalFile[]) => void; onError: (error: unknown) => void };

/** Files that other apps send through the system's share sheet. */
export interface IncomingShare {
	/**
	 * Also delivers the share that launched the app, once. Returns a function that removes the listener.
	 * The files are copies in the system cache, so FileTransfer.clearSystemCache deletes those that were delivered.
	 */
	addListener(listener: IncomingShareListener): () => void;
}
