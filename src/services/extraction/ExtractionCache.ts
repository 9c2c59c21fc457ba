import type { DocumentRecord } from "@/domain/document";
import type { Extraction } from "@/domain/extraction/Extraction";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { FileStorage } from "@/platform/FileStorage";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";
import { readExtractionFile } from "@/services/documents/documentFiles";

const READ_BATCH_SIZE = 50;

export type ExtractionList = { extractions: Extraction[]; unreadableCount: number };

/** Reads each extraction file once. An extraction is evicted when it is replaced or its document is removed. */
export class ExtractionCache {
	private readonly extractionsByPath = new Map<string, Promise<Extraction>>();

	constructor(
		private readonly files: FileStorage,
		private readonly documents: DocumentRepository,
	) {
		documents.store.subscribe((state) => {
			const currentPaths = new Set(state.documents.map((document) => document.extractionPath));
			for (const path of this.extractionsByPath.keys()) {
				if (!currentPaths.has(path)) this.extractionsByPath.delete(path);
			}
		});
	}

	async readExtraction({ extractionPath }: DocumentRecord): Promise<Extraction | null> {
		if (!extractionPath) return null;
		const extraction = this.extractionsByPath.get(extractionPath) ?? readExtractionFile(this.files, extractionPath);
		this.extractionsByPath.set(extractionPath, extraction);
		try {
			return await extraction;
		} catch (error) {
			this.extractionsByPath.delete(extractionPath);
			throw error;
		}
	}

	/** Returns the extractions of all documents, in the order in which the documents were created. */
	async listExtractions(): Promise<ExtractionList> {
		const documents = this.documents.store
			.getState()
			.documents.filter((document) => document.extractionPath)
			.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
		const extractions: Extraction[] = [];
		for (let offset = 0; offset < documents.length; offset += READ_BATCH_SIZE) {
			if (offset > 0) await yieldToEventLoop();
			const batch = documents.slice(offset, offset + READ_BATCH_SIZE);
			const results = await Promise.all(batch.map((document) => this.readExtraction(document).catch(() => null)));
			extractions.push(...results.filter((extraction) => extraction !== null));
		}
		return { extractions, unreadableCount: documents.length - extractions.length };
	}
}
