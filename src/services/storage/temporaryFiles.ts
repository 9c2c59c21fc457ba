import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";
import { assertFreeSpace } from "./assertFreeSpace";

/** Deleted at every launch. */
export const TEMPORARY_DIRECTORY = "temporary";

/** Holds files with content of several documents. It is deleted with any document. */
export const COMBINED_TEMPORARY_DIRECTORY = `${TEMPORARY_DIRECTORY}/combined`;

/** Returns the directory for temporary files derived from documentId. It is deleted with the document. */
export function getTemporaryDirectory(documentId: string): string {
	return `${TEMPORARY_DIRECTORY}/${documentId}`;
}

/** Returns a unique path that ends in fileName. Pass documentId when the file holds that document's content. */
export function createTemporaryPath(fileName: string, documentId?: string): string {
	const directory = documentId ? getTemporaryDirectory(documentId) : TEMPORARY_DIRECTORY;
	return `${directory}/${createId()}/${fileName}`;
}

export function createCombinedTemporaryPath(fileName: string): string {
	return `${COMBINED_TEMPORARY_DIRECTORY}/${createId()}/${fileName}`;
}

/** Passes a unique path that ends in fileName to operation, and deletes the file afterwards. */
export async function runWithTemporaryFile<Result>(
	files: FileStorage,
	fileName: string,
	operation: (path: string) => Promise<Result>,
): Promise<Result> {
	const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
	try {
		return await operation(`${directory}/${fileName}`);
	} finally {
		// A failed deletion must not replace the outcome of operation. The next launch deletes the directory.
		await Promise.allSettled([files.deletePath(directory)]);
	}
}

/** Runs writeFile, and deletes the partial file at path if it rejects. */
export async function deleteOnFailure(files: FileStorage, path: string, writeFile: () => Promise<void>): Promise<void> {
	try {
		await writeFile();
	} catch (error) {
		// Deleting the partial file first would hide a full disk as the cause.
		await assertFreeSpace(files).finally(() => files.deletePath(path));
		throw error;
	}
}
