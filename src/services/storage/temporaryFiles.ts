import { createId } from "@/lib/createId";

/** Deleted at every launch. */
export const TEMPORARY_DIRECTORY = "temporary";

/** Returns the directory for temporary files derived from documentId. It is deleted with the document. */
export function getTemporaryDirectory(documentId: string): string {
	return `${TEMPORARY_DIRECTORY}/${documentId}`;
}

/** Returns a unique path that ends in fileName. Pass documentId when the file holds that document's content. */
export function createTemporaryPath(fileName: string, documentId?: string): string {
	const directory = documentId ? getTemporaryDirectory(documentId) : TEMPORARY_DIRECTORY;
	return `${directory}/${createId()}/${fileName}`;
}
