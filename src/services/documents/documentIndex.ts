import type { DocumentRecord } from "@/domain/document";
import type { KeyValueStores } from "@/platform/KeyValueStore";

const STORE_ID = "document-index";

/** A cache of document metadata. Losing it deletes nothing: the repository rebuilds it from the directories. */
export type DocumentIndex = {
	readDocuments(): DocumentRecord[];
	writeDocuments(documents: readonly DocumentRecord[]): void;
	/** Erases the stored bytes, including those of earlier writes. */
	eraseIndex(): void;
};

/** The key includes appVersion, so a release reads only records that it wrote and they need no validation. */
export function createDocumentIndex(stores: KeyValueStores, appVersion: string): DocumentIndex {
	const key = `documents-${appVersion}`;
	return {
		readDocuments: () => JSON.parse(stores.openStore(STORE_ID).getString(key) ?? "[]"),
		writeDocuments: (documents) => {
			try {
				stores.openStore(STORE_ID).setString(key, JSON.stringify(documents));
			} catch {
				// The metadata is already committed, so a full disk must not fail the operation.
				stores.deleteStore(STORE_ID);
			}
		},
		eraseIndex: () => stores.deleteStore(STORE_ID),
	};
}
