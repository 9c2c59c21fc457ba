import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { type DocumentRecord, normalizeTitle, type Page } from "@/domain/document";
import type { Extraction } from "@/domain/extraction/Extraction";
import { createId } from "@/lib/createId";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { FileStorage } from "@/platform/FileStorage";
import { deleteCommittedDirectory } from "@/services/storage/metadataFiles";
import { COMBINED_TEMPORARY_DIRECTORY, getTemporaryDirectory } from "@/services/storage/temporaryFiles";
import { type ContentWriter, stageContent } from "./documentContent";
import {
	beginChange,
	commitDocumentRecord,
	createDocumentFilePath,
	finishChange,
	getChangeMarkerPath,
	getDocumentDirectory,
	readPagesFile,
	writeExtractionFile,
} from "./documentFiles";
import type { DocumentIndex } from "./documentIndex";
import { IndexReconciler } from "./IndexReconciler";

export type NewDocument = Pick<DocumentRecord, "title" | "scanMode"> &
	Partial<Pick<DocumentRecord, "id" | "sourceDocumentIds">>;

type DocumentChanges = Partial<Pick<DocumentRecord, "title" | "isPinned">>;

export type RepositoryState = {
	documents: readonly DocumentRecord[];
	unreadableIds: readonly string[];
	/** False while documents comes from the index alone. */
	isReconciled: boolean;
};

/** Stores each document in its own directory. Moving the metadata file into that directory is the commit. */
export class DocumentRepository {
	readonly store: StoreApi<RepositoryState>;
	private readonly enqueueTask: SerialQueue = createSerialQueue();
	/** Documents whose content is being written; their directories have no metadata yet. */
	private readonly pendingIds = new Set<string>();
	private readonly reconciler: IndexReconciler;
	private activeBatchCount = 0;

	constructor(
		private readonly files: FileStorage,
		private readonly index: DocumentIndex,
	) {
		this.store = createStore<RepositoryState>(() => ({
			documents: index.readDocuments(),
			unreadableIds: [],
			isReconciled: false,
		}));
		const { enqueueTask, pendingIds, store } = this;
		this.reconciler = new IndexReconciler({ enqueueTask, files, index, pendingIds, store });
	}

	findDocument(documentId: string): DocumentRecord | undefined {
		return this.store.getState().documents.find((document) => document.id === documentId);
	}

	getDocument(documentId: string): DocumentRecord {
		const document = this.findDocument(documentId);
		if (!document) throw new AppError("documentMissing", `No document has documentId ${documentId}`);
		return document;
	}

	/** Returns the pages as stored. readDocumentPages adds the text of those that have isTextPending. */
	async readPages(documentId: string): Promise<Page[]> {
		return readPagesFile(this.files, this.getDocument(documentId).pagesPath);
	}

	/** Adds the documents that the index lacks, and deletes directories that have no metadata. */
	reconcileIndex(): Promise<void> {
		return this.reconciler.reconcileIndex();
	}

	/** Replaces cached records with the committed ones, by default all. Each change does this for its own document. */
	verifyDocuments(documentIds?: readonly string[]): Promise<void> {
		return this.reconciler.verifyDocuments(documentIds);
	}

	/** Creates a document, or leaves no file behind if writeContent or the commit fails. */
	async createDocument(newDocument: NewDocument, writeContent: ContentWriter): Promise<DocumentRecord> {
		const { id = createId(), title, scanMode, sourceDocumentIds = [] } = newDocument;
		return this.createDirectory(id, async () => {
			const content = await writeContent(id);
			const createdAt = new Date().toISOString();
			const fields = { id, revision: 1, title: normalizeTitle(title), createdAt, scanMode, sourceDocumentIds };
			return this.enqueueTask(async () => this.commitRecord(await stageContent(this.files, fields, content)));
		});
	}

	/** Commits the record of another repository unchanged, after copyFiles has filled the document's directory. */
	insertDocument(document: DocumentRecord, copyFiles: () => Promise<void>): Promise<DocumentRecord> {
		return this.createDirectory(document.id, async () => {
			await copyFiles();
			return this.enqueueTask(() => this.commitRecord(document));
		});
	}

	/** Writes the index once for all documents that operation creates. After a crash, the launch finds their directories. */
	async runBatch<Result>(operation: () => Promise<Result>): Promise<Result> {
		this.activeBatchCount += 1;
		try {
			return await operation();
		} finally {
			this.activeBatchCount -= 1;
			this.index.writeDocuments(this.store.getState().documents);
		}
	}

	/** Delays every change to this repository until operation settles, so operation must not await one. */
	runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
		return this.enqueueTask(operation);
	}

	/** Replaces the PDF and pages. writeContent may reuse current paths. A failure keeps the current revision. */
	async replaceContent(documentId: string, writeContent: ContentWriter): Promise<DocumentRecord> {
		await this.verifyDocuments([documentId]);
		try {
			await beginChange(this.files, this.getDocument(documentId).id);
			const content = await writeContent(documentId);
			return await this.enqueueTask(async () => {
				const current = this.getDocument(documentId);
				const fields = { ...current, revision: current.revision + 1 };
				return this.commitRecord(await stageContent(this.files, fields, content));
			});
		} finally {
			await this.enqueueTask(() => finishChange(this.files, this.getDocument(documentId)));
		}
	}

	updateDocument(documentId: string, changes: DocumentChanges): Promise<DocumentRecord> {
		return this.enqueueChange([documentId], () => {
			const current = this.getDocument(documentId);
			const title = normalizeTitle(changes.title ?? current.title);
			const updatedAt = title === current.title ? current.updatedAt : new Date().toISOString();
			return this.commitRecord({ ...current, ...changes, title, updatedAt, revision: current.revision + 1 });
		});
	}

	/** Commits each document separately and writes the index once. An undefined categoryId removes the category. */
	setCategory(documentIds: readonly string[], categoryId: string | undefined): Promise<void> {
		return this.enqueueChange(documentIds, async () => {
			const documentsById = this.mapDocumentsById();
			try {
				for (const current of documentIds.flatMap((id) => documentsById.get(id) ?? [])) {
					const document = { ...current, categoryId, revision: current.revision + 1 };
					await commitDocumentRecord(this.files, document);
					documentsById.set(document.id, document);
				}
			} finally {
				this.publishDocuments([...documentsById.values()]);
			}
		});
	}

	/** Replaces the document's extraction, or removes it if extraction is null. A failure keeps the current revision. */
	replaceExtraction(documentId: string, extraction: Extraction | null): Promise<DocumentRecord> {
		return this.enqueueChange([documentId], async () => {
			const { extractionPath: replacedPath, ...current } = this.getDocument(documentId);
			const document: DocumentRecord = { ...current, revision: current.revision + 1 };
			await beginChange(this.files, documentId);
			if (extraction) {
				document.extractionPath = createDocumentFilePath(documentId, "json");
				await writeExtractionFile(this.files, document.extractionPath, extraction);
			}
			await this.commitRecord(document);
			if (replacedPath) await this.files.deletePath(replacedPath);
			await this.files.deletePath(getChangeMarkerPath(documentId));
			return document;
		});
	}

	/** Deletes the document's files without needing free space. Screens call deleteDocument, which first cancels its jobs. */
	removeDocument(documentId: string): Promise<void> {
		return this.removeDocuments([documentId]);
	}

	/** Writes the index once, so the cost is linear in the number of documents. */
	removeDocuments(documentIds: readonly string[]): Promise<void> {
		return this.enqueueTask(async () => {
			const documentsById = this.mapDocumentsById();
			try {
				for (const documentId of documentIds) {
					await deleteCommittedDirectory(this.files, getDocumentDirectory(documentId));
					documentsById.delete(documentId);
					await this.files.deletePath(getTemporaryDirectory(documentId));
				}
			} finally {
				this.index.eraseIndex();
				this.publishDocuments([...documentsById.values()]);
			}
			await this.files.deletePath(COMBINED_TEMPORARY_DIRECTORY);
		});
	}

	/** A change that started from a stale record would overwrite a later revision. */
	private enqueueChange<Result>(documentIds: readonly string[], task: () => Promise<Result>): Promise<Result> {
		return this.enqueueTask(async () => {
			await this.reconciler.verifyBatch(documentIds);
			return task();
		});
	}

	/** Reserves the directory of documentId while writeAndCommit runs, and deletes it if that fails. */
	private async createDirectory(
		documentId: string,
		writeAndCommit: () => Promise<DocumentRecord>,
	): Promise<DocumentRecord> {
		await this.enqueueChange([documentId], async () => {
			if (this.findDocument(documentId) || this.pendingIds.has(documentId)) {
				throw new Error(`documentId ${documentId} already exists`);
			}
			this.pendingIds.add(documentId);
		});
		try {
			return await writeAndCommit();
		} catch (error) {
			await this.files.deletePath(getDocumentDirectory(documentId));
			throw error;
		} finally {
			this.pendingIds.delete(documentId);
		}
	}

	private async commitRecord(document: DocumentRecord): Promise<DocumentRecord> {
		await commitDocumentRecord(this.files, document);
		const isBatched = this.activeBatchCount > 0 && this.pendingIds.has(document.id);
		const documents = [document, ...this.store.getState().documents.filter(({ id }) => id !== document.id)];
		if (isBatched) this.store.setState({ documents });
		else this.publishDocuments(documents);
		return document;
	}

	private mapDocumentsById(): Map<string, DocumentRecord> {
		return new Map(this.store.getState().documents.map((document) => [document.id, document]));
	}

	private publishDocuments(documents: readonly DocumentRecord[]): void {
		this.store.setState({ documents });
		this.index.writeDocuments(documents);
	}
}
