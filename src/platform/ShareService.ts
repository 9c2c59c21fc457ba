/** The last segment of path is the file name that the recipient sees. */
export type OutgoingFile = { path: string; mimeType: string };

/**
 * shareFile, composeMail and printPdf take a temporary file. They delete it if the system is known to have finished
 * with it; otherwise the recipient may read it after the call resolves.
 */
export interface ShareService {
	/** Opens the share sheet. Cancellation is not reported. */
	shareFile(file: OutgoingFile): Promise<void>;
	/** Returns false without an Apple Mail account on iOS, or without a mail app on Android. */
	canComposeMail(): Promise<boolean>;
	/** Opens the mail composer with file attached. Rejects unless canComposeMail. Cancellation is not reported. */
	composeMail(file: OutgoingFile, subject: string): Promise<void>;
	/** Opens the print dialog for an unencrypted PDF. Cancellation is not reported. */
	printPdf(path: string): Promise<void>;
	/**
	 * Streams file to a directory that the user picks, and never replaces a file there.
	 * Returns the URI of the copy, or null if the user cancels.
	 */
	saveFile(file: OutgoingFile): Promise<string | null>;
}
