import type { AppServices } from "@/services/AppServices";
import { DOCUMENTS_DIRECTORY, getDocumentDirectory } from "@/services/documents/documentFiles";
import { deleteCommittedDirectory, listRevisions } from "@/services/storage/metadataFiles";
import { deleteUnencryptedCopies } from "./deleteUnencryptedCopies";
import { getStoredPath } from "./vaultPaths";

/**
 * Keeps one copy of each document that an interrupted move left committed in both places: the vault's, unless the
 * library's was edited since. A copy is committed only after verification, so this needs file names but no key.
 */
export async function recoverMoves(library: AppServices): Promise<void> {
	const { files } = library.platform;
	for (const { name: documentId } of await files.listDirectory(getStoredPath(DOCUMENTS_DIRECTORY))) {
		if (library.documents.findDocument(documentId)) await library.documents.verifyDocuments([documentId]);
		const libraryDocument = library.documents.findDocument(documentId);
		if (!libraryDocument) continue;
		const vaultDirectory = getStoredPath(getDocumentDirectory(documentId));
		const [vaultRevision = 0] = await listRevisions(files, vaultDirectory);
		if (vaultRevision >= libraryDocument.revision) await deleteUnencryptedCopies(library, documentId);
		else await deleteCommittedDirectory(files, vaultDirectory);
	}
}
