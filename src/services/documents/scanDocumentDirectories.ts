import type { DocumentRecord } from "@/domain/document";
import type { FileStorage } from "@/platform/FileStorage";
import { listRevisions } from "@/services/storage/metadataFiles";
import { DOCUMENTS_DIRECTORY, getDocumentDirectory, readDocumentRecord } from "./documentFiles";

type DirectoryScan = {
	documents: DocumentRecord[];
	/** Directories whose metadata is damaged or has a later format. Their files are kept. */
	unreadableIds: string[];
	/** Directories without metadata, left by an interrupted creation or deletion. */
	uncommittedIds: string[];
};

/** Reads the state of every document directory. A record in cachedDocuments is reused if its revision is current. */
export async function scanDocumentDirectories(
	files: FileStorage,
	cachedDocuments: readonly DocumentRecord[],
): Promise<DirectoryScan> {
	const cachedById = new Map(cachedDocuments.map((document) => [document.id, document]));
	const scan: DirectoryScan = { documents: [], unreadableIds: [], uncommittedIds: [] };
	const entries = await files.listDirectory(DOCUMENTS_DIRECTORY);
	for (const { name: documentId } of entries.filter((entry) => entry.isDirectory)) {
		try {
			const [revision] = await listRevisions(files, getDocumentDirectory(documentId));
			const cachedDocument = cachedById.get(documentId);
			if (revision === undefined) scan.uncommittedIds.push(documentId);
			else if (cachedDocument?.revision === revision) scan.documents.push(cachedDocument);
			else scan.documents.push(await readDocumentRecord(files, documentId, revision));
		} catch {
			scan.unreadableIds.push(documentId);
		}
	}
	return scan;
}
