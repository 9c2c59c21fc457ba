import { createStore, type StoreApi } from "zustand/vanilla";
import { yieldToEventLoop } from "@/lib/cancellation";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { FileStorage } from "@/platform/FileStorage";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";

const READ_BATCH_SIZE = 100;

/** Folded text by searchTextPath. A file that could not be read has the value null. */
type SearchTexts = ReadonlyMap<string, string | null>;

/** Holds the documents' folded text from the first search on. A text is evicted when its document changes or is removed. */
export class SearchTextCache {
	readonly store: StoreApi<SearchTexts> = createStore<SearchTexts>(() => new Map());
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(
		private readonly files: FileStorage,
		private readonly documents: DocumentRepository,
	) {
		documents.store.subscribe(() => this.publishTexts([]));
	}

	/** Reads the texts that are not cached yet, and retries those that failed. */
	loadTexts(): Promise<void> {
		return this.enqueueTask(async () => {
			const missingPaths = this.listCurrentPaths().filter(
				(path) => typeof this.store.getState().get(path) !== "string",
			);
			for (let offset = 0; offset < missingPaths.length; offset += READ_BATCH_SIZE) {
				const paths = missingPaths.slice(offset, offset + READ_BATCH_SIZE);
				const texts = await Promise.all(paths.map((path) => this.files.readText(path).catch(() => null)));
				this.publishTexts(paths.map((path, index) => [path, texts[index]]));
				await yieldToEventLoop();
			}
		});
	}

	private listCurrentPaths(): string[] {
		return this.documents.store.getState().documents.map((document) => document.searchTextPath);
	}

	/** Adds newEntries and evicts every text that no current document references. */
	private publishTexts(newEntries: [string, string | null][]): void {
		const currentPaths = new Set(this.listCurrentPaths());
		const entries = [...this.store.getState(), ...newEntries].filter(([path]) => currentPaths.has(path));
		this.store.setState(new Map(entries), true);
	}
}
