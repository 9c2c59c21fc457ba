import { createStore, type StoreApi } from "zustand/vanilla";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import { createTimeSlicer } from "@/lib/createTimeSlicer";
import type { FileStorage } from "@/platform/FileStorage";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";

const READ_BATCH_SIZE = 100;
/** Each publication searches all loaded texts again. Geometric growth between two keeps the total cost linear. */
const PUBLICATION_GROWTH_FACTOR = 5;

/** Folded text by searchTextPath. A file that could not be read has the value null. */
type SearchTexts = ReadonlyMap<string, string | null>;

/** Holds the documents' folded text once it is loaded. A text is evicted when its document changes or is removed. */
export class SearchTextCache {
	readonly store: StoreApi<SearchTexts> = createStore<SearchTexts>(() => new Map());
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(
		private readonly files: Pick<FileStorage, "readText">,
		private readonly documents: Pick<DocumentRepository, "store">,
	) {
		documents.store.subscribe(() => {
			if (this.store.getState().size > 0) this.publishTexts(new Map());
		});
	}

	/** Reads the texts that are not cached yet, and retries those that failed. */
	loadTexts(): Promise<void> {
		return this.enqueueTask(async () => {
			const cachedTexts = this.store.getState();
			const missingPaths = this.listCurrentPaths().filter((path) => typeof cachedTexts.get(path) !== "string");
			const newTexts = new Map<string, string | null>();
			const yieldIfDue = createTimeSlicer(undefined);
			let publishedCount = 0;
			for (let offset = 0; offset < missingPaths.length; offset += READ_BATCH_SIZE) {
				const paths = missingPaths.slice(offset, offset + READ_BATCH_SIZE);
				const texts = await Promise.all(paths.map((path) => this.files.readText(path).catch(() => null)));
				for (const [index, path] of paths.entries()) newTexts.set(path, texts[index]);
				if (newTexts.size >= Math.min(publishedCount * PUBLICATION_GROWTH_FACTOR, missingPaths.length)) {
					this.publishTexts(newTexts);
					publishedCount = newTexts.size;
				}
				await yieldIfDue();
			}
		});
	}

	private listCurrentPaths(): string[] {
		return this.documents.store.getState().documents.map((document) => document.searchTextPath);
	}

	/** Adds newTexts and evicts every text that no current document references. */
	private publishTexts(newTexts: SearchTexts): void {
		const cachedTexts = this.store.getState();
		const texts = new Map<string, string | null>();
		for (const path of this.listCurrentPaths()) {
			const text = (newTexts.has(path) ? newTexts : cachedTexts).get(path);
			if (text !== undefined) texts.set(path, text);
		}
		this.store.setState(texts, true);
	}
}
