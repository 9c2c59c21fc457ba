import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { createId } from "@/lib/createId";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { FileStorage } from "@/platform/FileStorage";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { deleteCommittedDirectory } from "@/services/storage/metadataFiles";
import { commitDraft, DRAFTS_DIRECTORY, getDraftDirectory, readDraft } from "./draftFiles";

type NewDraft = Pick<ScanDraft, "mode" | "title"> & Partial<Pick<ScanDraft, "captures" | "editedDocumentId">>;

/** Must be pure: it is applied again whenever an earlier update is committed or rolled back. */
type DraftUpdater = (draft: ScanDraft) => Partial<Pick<ScanDraft, "title" | "mode" | "captures">>;

/** drafts is sorted newest first. */
type DraftState = { drafts: readonly ScanDraft[] };

function applyUpdate(draft: ScanDraft, getChanges: DraftUpdater): ScanDraft {
	return { ...draft, ...getChanges(draft), revision: draft.revision + 1 };
}

/** Stores each unsaved scan in its own directory. store holds the committed drafts with pending updates applied. */
export class DraftRepository {
	readonly store: StoreApi<DraftState> = createStore<DraftState>(() => ({ drafts: [] }));
	private readonly enqueueTask: SerialQueue = createSerialQueue();
	private readonly committedDrafts = new Map<string, ScanDraft>();
	private readonly pendingUpdates = new Set<{ draftId: string; getChanges: DraftUpdater }>();

	constructor(private readonly files: FileStorage) {}

	findDraft(draftId: string): ScanDraft | undefined {
		return this.store.getState().drafts.find((draft) => draft.id === draftId);
	}

	findEditDraft(documentId: string): ScanDraft | undefined {
		return this.store.getState().drafts.find((draft) => draft.editedDocumentId === documentId);
	}

	getDraft(draftId: string): ScanDraft {
		return this.findDraft(draftId) ?? this.getCommittedDraft(draftId);
	}

	/** Reads the stored drafts and deletes those without captures. Unreadable metadata keeps its files. */
	loadDrafts(): Promise<void> {
		return this.enqueueTask(async () => {
			for (const { name: draftId } of await this.files.listDirectory(DRAFTS_DIRECTORY)) {
				if (!this.committedDrafts.has(draftId)) await this.loadDraft(draftId).catch(() => undefined);
			}
			this.publishDrafts();
		});
	}

	createDraft({ mode, title, captures = [], editedDocumentId = null }: NewDraft): Promise<ScanDraft> {
		const createdAt = new Date().toISOString();
		const draft = { id: createId(), revision: 1, title, mode, createdAt, captures, editedDocumentId };
		return this.enqueueTask(async () => {
			await this.persistDraft(draft);
			this.publishDrafts();
			return draft;
		});
	}

	/** Updates store synchronously and persists in call order. A failed write rolls back this update alone. */
	async updateDraft(draftId: string, getChanges: DraftUpdater): Promise<ScanDraft> {
		// Throws for a missing draft or a failing updater before any state changes.
		getChanges(this.getDraft(draftId));
		const update = { draftId, getChanges };
		this.pendingUpdates.add(update);
		this.publishDrafts();
		return this.enqueueTask(async () => {
			try {
				const draft = applyUpdate(this.getCommittedDraft(draftId), getChanges);
				await this.persistDraft(draft);
				return draft;
			} finally {
				this.pendingUpdates.delete(update);
				this.publishDrafts();
			}
		});
	}

	/** Deletes the draft and its photos without needing free space. A missing draft is not an error. */
	deleteDraft(draftId: string): Promise<void> {
		return this.enqueueTask(async () => {
			await deleteCommittedDirectory(this.files, getDraftDirectory(draftId));
			this.committedDrafts.delete(draftId);
			this.publishDrafts();
		});
	}

	private getCommittedDraft(draftId: string): ScanDraft {
		const draft = this.committedDrafts.get(draftId);
		if (!draft) throw new AppError("draftMissing", `No draft has draftId ${draftId}`);
		return draft;
	}

	private async loadDraft(draftId: string): Promise<void> {
		const draft = await readDraft(this.files, draftId);
		if (draft && draft.captures.length > 0) this.committedDrafts.set(draftId, draft);
		else await deleteCommittedDirectory(this.files, getDraftDirectory(draftId));
	}

	private async persistDraft(draft: ScanDraft): Promise<void> {
		try {
			await commitDraft(this.files, draft);
		} catch (error) {
			await assertFreeSpace(this.files);
			throw error;
		}
		this.committedDrafts.set(draft.id, draft);
	}

	private publishDrafts(): void {
		const draftsById = new Map(this.committedDrafts);
		for (const { draftId, getChanges } of this.pendingUpdates) {
			const draft = draftsById.get(draftId);
			if (draft) draftsById.set(draftId, applyUpdate(draft, getChanges));
		}
		const drafts = [...draftsById.values()].sort(
			(left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
		);
		this.store.setState({ drafts });
	}
}
