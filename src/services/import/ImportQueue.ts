import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError, hasErrorCode } from "@/domain/AppError";
import type { DocumentRecord } from "@/domain/document";
import { getFileTitle } from "@/domain/import/getFileTitle";
import type { JobContext } from "@/domain/job";
import type { Omission } from "@/domain/sandbox/officeMethods";
import { throwIfCancelled } from "@/lib/cancellation";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { verifyPassword } from "@/services/pdf/unlockDocument";
import { addPhoto } from "@/services/scan/addPhoto";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createTemporaryPath } from "@/services/storage/temporaryFiles";
import { importPdf } from "./importPdf";
import { importPdfParts } from "./importPdfParts";
import { hasImageMimeType, prepareImport } from "./prepareImport";
import { assertImportSize } from "./stageFile";

type ImportState =
	| { status: "queued" | "needsPassword" | "addedToDraft" | "skipped" }
	| { status: "needsSplit"; pageCount: number }
	| { status: "imported"; documents: DocumentRecord[] }
	| { status: "failed"; error: unknown };

export type ImportItem = {
	file: ExternalFile;
	/** Where the file is staged. It also identifies the item. */
	path: string;
	state: ImportState;
	password?: string;
	isSplitAccepted?: boolean;
	/** What the PDF of a converted Office file lacks. */
	omissions?: Omission[];
};

/** draftId names the scan draft that holds the photos, if any was added. */
export type ImportResult = { documents: DocumentRecord[]; draftId: string | null; omissions: Omission[] };

/** Returns true if the cause of a failure is not the file itself. */
export function canRetryImport({ state }: ImportItem): boolean {
	if (state.status !== "failed") return false;
	return (
		!(state.error instanceof AppError) || ["fileUnreadable", "sandboxStopped", "timeout"].includes(state.error.code)
	);
}

function getRefusalState(error: unknown): ImportState {
	if (hasErrorCode(error, "pdfPasswordRequired")) return { status: "needsPassword" };
	if (hasErrorCode(error, "tooManyPages")) return { status: "needsSplit", pageCount: Number(error.values.pageCount) };
	throw error;
}

/** Imports files in order. One that fails or needs the user's answer does not hold up the others. */
export class ImportQueue {
	readonly store: StoreApi<readonly ImportItem[]> = createStore<readonly ImportItem[]>(() => []);
	private draftId: string | null = null;

	constructor(
		private readonly services: AppServices,
		private readonly options: { acceptsPhotos: boolean },
	) {}

	addFiles(files: readonly ExternalFile[]): void {
		const items = files.map(
			(file): ImportItem => ({ file, path: createTemporaryPath("import"), state: { status: "queued" } }),
		);
		this.store.setState([...this.store.getState(), ...items], true);
	}

	listQueuedItems(): ImportItem[] {
		return this.store.getState().filter(({ state }) => state.status === "queued");
	}

	/** A job task. It rejects only on cancellation or low storage, and then leaves the remaining files queued. */
	async importQueuedFiles({ signal, reportProgress }: JobContext): Promise<void> {
		for (let completedCount = 0; this.listQueuedItems().length > 0; completedCount++) {
			const queuedItems = this.listQueuedItems();
			let fileFraction = 0;
			// Conversion and import each count their own steps from 0.
			const reportFileProgress = (stepCount: number, totalStepCount: number): void => {
				fileFraction = Math.max(fileFraction, stepCount / totalStepCount);
				reportProgress(completedCount + fileFraction, completedCount + queuedItems.length);
			};
			reportFileProgress(0, 1);
			const state = await this.settleItem(queuedItems[0], { signal, reportProgress: reportFileProgress });
			this.updateItem(queuedItems[0], { state });
		}
	}

	/** Queues item again, or rejects with the code "pdfPasswordIncorrect". */
	async submitPassword(item: ImportItem, typedPassword: string): Promise<void> {
		const password = await verifyPassword(this.services, item.path, typedPassword);
		this.updateItem(item, { password, state: { status: "queued" } });
	}

	acceptSplit(item: ImportItem): void {
		this.updateItem(item, { isSplitAccepted: true, state: { status: "queued" } });
	}

	skipItem(item: ImportItem): void {
		this.updateItem(item, { state: { status: "skipped" } });
	}

	retryFailures(): void {
		for (const item of this.store.getState().filter(canRetryImport))
			this.updateItem(item, { state: { status: "queued" } });
	}

	/** Empties the queue, deletes its staged files and returns what it created. No job of this queue may be running. */
	async finishImport(): Promise<ImportResult> {
		const { drafts, platform } = this.services;
		const items = this.store.getState();
		const draftId = this.draftId;
		this.store.setState([], true);
		this.draftId = null;
		const hasPhotos = items.some(({ state }) => state.status === "addedToDraft");
		// The next launch deletes whatever cannot be deleted now.
		await Promise.allSettled(items.map((item) => platform.files.deletePath(item.path)));
		if (draftId && !hasPhotos) await Promise.allSettled([drafts.deleteDraft(draftId)]);
		const documents = items.flatMap(({ state }) => (state.status === "imported" ? state.documents : []));
		const omissions = items.flatMap((item) => (item.state.status === "imported" ? (item.omissions ?? []) : []));
		return { documents, draftId: hasPhotos ? draftId : null, omissions: [...new Set(omissions)] };
	}

	private async settleItem(item: ImportItem, context: JobContext): Promise<ImportState> {
		throwIfCancelled(context.signal);
		await assertFreeSpace(this.services.platform.files);
		try {
			return await this.importItem(item, context);
		} catch (error) {
			throwIfCancelled(context.signal);
			await assertFreeSpace(this.services.platform.files);
			return { status: "failed", error };
		}
	}

	/** A photo is decoded from its source, without a staged copy. Its MIME type follows its name, so it can be wrong. */
	private async importItem(item: ImportItem, context: JobContext): Promise<ImportState> {
		const { file } = item;
		if (this.options.acceptsPhotos && hasImageMimeType(file)) {
			assertImportSize(file.sizeBytes ?? 0);
			try {
				return await this.importPhoto(file, file.uri);
			} catch (error) {
				if (!hasErrorCode(error, "photoUnreadable")) throw error;
			}
		}
		return this.importByContent(item, context);
	}

	private async importByContent(item: ImportItem, context: JobContext): Promise<ImportState> {
		const prepared = await prepareImport(this.services, item, context);
		if ("photoUri" in prepared) return this.importPhoto(item.file, prepared.photoUri);
		if (prepared.omissions) this.updateItem(item, { omissions: prepared.omissions });
		const input = { file: prepared.stagedFile, password: item.password };
		if (item.isSplitAccepted)
			return { status: "imported", documents: await importPdfParts(this.services, input, context) };
		try {
			return { status: "imported", documents: [await importPdf(this.services, input, context)] };
		} catch (error) {
			return getRefusalState(error);
		}
	}

	private async importPhoto(file: ExternalFile, photoUri: string): Promise<ImportState> {
		if (!this.options.acceptsPhotos) throw new AppError("fileNotPdf", "The file is a photo and acceptsPhotos is false");
		this.draftId ??= (await this.services.drafts.createDraft({ mode: "document", title: getFileTitle(file.name) })).id;
		await addPhoto(this.services, this.draftId, photoUri);
		return { status: "addedToDraft" };
	}

	private updateItem({ path }: ImportItem, changes: Partial<ImportItem>): void {
		this.store.setState((items) => items.map((item) => (item.path === path ? { ...item, ...changes } : item)), true);
	}
}
