/** The last segment of path is the file name that the recipient sees. */
export type OutgoingFile = { path: string; mimeType: string };

export interface ShareService {
	/** Opens the share sheet. Cancellation is not reported, and the recipient may read the file after this resolves. */
	shareFile(file: OutgoingFile): Promise<void>;
}
