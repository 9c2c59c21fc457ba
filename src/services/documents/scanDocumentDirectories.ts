import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import { parseRevisions } from "@/services/storage/metadataFiles";
import { DOCUMENTS_DIRECTORY, finishChange, getDocumentDirectory, readDocumentRecord } from "./documentFiles";

type DirectoryScan = {
	/** The committed records that cachedDocuments lacks, or has in another revision. */
	documents: DocumentRecord[];
	/** Directories whose metadata is damaged or has a later format. Their files are kept. */
	unreadableIds: string[];
	/** Directories without metadata: missing, or left by an interrupted creation or deletion. */
	uncommittedIds: string[];
};

export async function listDirectoryIds(files: FileStorage): Promise<string[]> {
	const entries = await files.listDirectory(DOCUMENTS_DIRECTORY);
	return entries.filter((entry) => entry.isDirectory).map((entry) => entry.name);
}

/** Reads the state of each document's directory, and deletes the files that an interrupted change left in it. */
export async function scanDocumentDirectories(
	files: FileStorage,
	documentIds: Iterable<string>,
	cachedDocuments: readonly DocumentRecord[],
): Promise<DirectoryScan> {
	const cachedById = new Map(cachedDocuments.map((document) => [document.id, document]));
	const scan: DirectoryScan = { documents: [], unreadableIds: [], uncommittedIds: [] };
	for (const documentId of documentIds) {
		try {
			const entries = await files.listDirectory(getDocumentDirectory(documentId));
			const [revision] = parseRevisions(entries);
			if (revision === undefined) {
				scan.uncommittedIds.push(documentId);
				continue;
			}
			const cached = cachedById.get(documentId);
			const document = cached?.revision === revision ? cached : await readDocumentRecord(files, documentId, revision);
			if (document !== cached) scan.documents.push(document);
			// A second file with this prefix is a change marker, a partial commit or an older revision.
			const isInterrupted = entries.filter((entry) => entry.name.startsWith("metadata")).length > 1;
			// After a failure the document is still usable, and the next launch retries.
			if (isInterrupted) await Promise.allSettled([finishChange(files, document)]);
		} catch {
			scan.unreadableIds.push(documentId);
		}
	}
	return scan;
}
