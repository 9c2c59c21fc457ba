import { getDocumentDirectory, listContentPaths } from "@/services/documents/documentFiles";
import { getMetadataPath } from "@/services/storage/metadataFiles";
import type { TestServices } from "./createTestServices";

/** Returns the stored files that belong to no document's current revision. */
export async function listUnreferencedPaths({ documents, platform }: TestServices): Promise<string[]> {
	const paths = new Set(await platform.files.listPaths());
	for (const document of documents.store.getState().documents) {
		paths.delete(getMetadataPath(getDocumentDirectory(document.id), document.revision));
		for (const path of listContentPaths(document, await documents.readPages(document.id))) paths.delete(path);
	}
	return [...paths];
}
