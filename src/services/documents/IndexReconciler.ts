import type { StoreApi } from "zustand/vanilla";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { SerialQueue } from "@/lib/createSerialQueue";
import type { FileStorage } from "@/platform/FileStorage";
import type { RepositoryState } from "./DocumentRepository";
import { getDocumentDirectory } from "./documentFiles";
import type { DocumentIndex } from "./documentIndex";
import { listDirectoryIds, scanDocumentDirectories } from "./scanDocumentDirectories";

/** Listing a directory is synchronous on the phone, so this bounds how long input and saves wait. */
const BATCH_SIZE = 25;

type Dependencies = {
	files: FileStorage;
	index: DocumentIndex;
	store: StoreApi<RepositoryState>;
	/** The repository's queue. */
	enqueueTask: SerialQueue;
	/** Documents whose directories have no metadata yet. */
	pendingIds: ReadonlySet<string>;
};

/** Verifies each cached record against its directory once per launch, and deletes what an interrupted change left. */
export class IndexReconciler {
	private readonly verifiedIds = new Set<string>();
	private isIndexStale = false;

	constructor(private readonly dependencies: Dependencies) {}

	/** Verifies the most recently changed documents, and those that only the index or only storage has. */
	async reconcileIndex(): Promise<void> {
		const { enqueueTask, files, pendingIds, store } = this.dependencies;
		const documentIds = await enqueueTask(async () => {
			const directoryIds = new Set(await listDirectoryIds(files));
			const indexedIds = new Set(this.listIndexedIds());
			const differingIds = [...directoryIds, ...indexedIds].filter(
				(id) => directoryIds.has(id) !== indexedIds.has(id) && !pendingIds.has(id),
			);
			for (const id of differingIds) this.verifiedIds.delete(id);
			return new Set([...[...indexedIds].slice(0, BATCH_SIZE), ...differingIds]);
		});
		await this.verifyDocuments([...documentIds]);
		store.setState({ isReconciled: true });
	}

	/** Releases the queue and the event loop between batches. */
	async verifyDocuments(documentIds: readonly string[] = this.listIndexedIds()): Promise<void> {
		const { enqueueTask, index, store } = this.dependencies;
		const unverifiedIds = documentIds.filter((id) => !this.verifiedIds.has(id));
		for (let offset = 0; offset < unverifiedIds.length; offset += BATCH_SIZE) {
			if (offset > 0) await yieldToEventLoop();
			await enqueueTask(() => this.verifyBatch(unverifiedIds.slice(offset, offset + BATCH_SIZE)));
		}
		if (this.isIndexStale) index.writeDocuments(store.getState().documents);
		this.isIndexStale = false;
	}

	/** The caller must be a task of the repository's queue. */
	async verifyBatch(documentIds: readonly string[]): Promise<void> {
		const { files, index, store } = this.dependencies;
		const batchIds = new Set(documentIds.filter((id) => !this.verifiedIds.has(id)));
		if (batchIds.size === 0) return;
		const { documents, unreadableIds } = store.getState();
		const cachedDocuments = documents.filter(({ id }) => batchIds.has(id));
		const scan = await scanDocumentDirectories(files, batchIds, cachedDocuments);
		for (const id of scan.uncommittedIds) await files.deletePath(getDocumentDirectory(id));
		for (const id of batchIds) this.verifiedIds.add(id);

		const staleIds = new Set([...scan.uncommittedIds, ...scan.unreadableIds, ...scan.documents.map(({ id }) => id)]);
		if (staleIds.size === 0) return;
		store.setState({ unreadableIds: [...unreadableIds.filter((id) => !staleIds.has(id)), ...scan.unreadableIds] });
		const currentDocuments = documents.filter(({ id }) => !staleIds.has(id));
		const hasStaleRecords = currentDocuments.length < documents.length;
		if (!hasStaleRecords && scan.documents.length === 0) return;
		// An interrupted removal leaves the document's title in the index.
		if (hasStaleRecords) index.eraseIndex();
		store.setState({ documents: [...scan.documents, ...currentDocuments] });
		this.isIndexStale = true;
	}

	private listIndexedIds(): string[] {
		return this.dependencies.store.getState().documents.map(({ id }) => id);
	}
}
