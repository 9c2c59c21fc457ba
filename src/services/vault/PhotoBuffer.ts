import { createStore, type StoreApi } from "zustand/vanilla";
import { hasErrorCode } from "@/domain/AppError";
import type { JobContext } from "@/domain/job";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { CancellationError, throwIfCancelled } from "@/lib/cancellation";
import { sumNumbers } from "@/lib/math";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import { addPhoto } from "@/services/scan/addPhoto";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { runWithPlaintextFile } from "./runWithPlaintextFile";

const MAX_PICKED_BYTES = 100_000_000;

/** Where a photo belongs. mode and title create the draft if draftId names none: an unlock deletes empty drafts. */
export type PhotoTarget = Pick<ScanDraft, "mode" | "title"> & {
	draftId: string | undefined;
	options: Parameters<typeof addPhoto>[3];
};

/** Passes the URI of the photo to storePhoto. */
export type PhotoRunner = (storePhoto: (sourceUri: string) => Promise<unknown>) => Promise<unknown>;

type PendingPhoto = PhotoTarget & { photoBytes: Uint8Array };

/** Holds captured photos in memory until they are in a draft, so that a lock needs neither the key nor a plaintext file. */
export class PhotoBuffer {
	/** The photos that a lock interrupted, in capture order. */
	readonly store: StoreApi<readonly PendingPhoto[]> = createStore<readonly PendingPhoto[]>(() => []);

	constructor(private readonly device: Pick<DevicePlatform, "files" | "fileTransfer">) {}

	/**
	 * Moves the file at sourceUri into memory at once. If a lock prevents storing it, it becomes pending and the
	 * runner rejects with CancellationError.
	 */
	bufferPhoto(sourceUri: string | Promise<string>, getTarget: () => PhotoTarget, isLocked: () => boolean): PhotoRunner {
		const reading = this.readPhoto(sourceUri).catch(() => null);
		return async (storePhoto) => {
			const photoBytes = await reading;
			// storePhoto reports why the file cannot be read.
			if (!photoBytes) return storePhoto(await sourceUri);
			try {
				if (!isLocked()) return await this.runWithPhotoFile(photoBytes, storePhoto);
			} catch (error) {
				if (!isLocked()) throw error;
			}
			this.store.setState((photos) => [...photos, { ...getTarget(), photoBytes }], true);
			throw new CancellationError();
		};
	}

	/** Makes picked files pending. Returns the others: those that are unreadable, or all if they exceed MAX_PICKED_BYTES. */
	async bufferPickedFiles(pickedFiles: readonly ExternalFile[], target: PhotoTarget): Promise<readonly ExternalFile[]> {
		const files = target.options?.replacedCaptureId ? pickedFiles.slice(0, 1) : pickedFiles;
		if (sumNumbers(files.map(({ sizeBytes }) => sizeBytes ?? 0)) > MAX_PICKED_BYTES) return files;
		const newPhotos: PendingPhoto[] = [];
		const unreadableFiles: ExternalFile[] = [];
		for (const file of files) {
			const photoBytes = await this.readPhoto(file.uri).catch(() => null);
			if (photoBytes) newPhotos.push({ ...target, options: file === files[0] ? target.options : {}, photoBytes });
			else unreadableFiles.push(file);
		}
		this.store.setState((photos) => [...photos, ...newPhotos], true);
		return unreadableFiles;
	}

	/** A job task that adds the pending photos to their drafts. A cancellation or a full disk leaves the rest pending. */
	async addPendingPhotos(services: AppServices, { signal }: JobContext): Promise<void> {
		while (this.store.getState().length > 0) {
			throwIfCancelled(signal);
			const [photo] = this.store.getState();
			try {
				await this.addPendingPhoto(services, photo);
				this.removeFirstPhoto();
			} catch (error) {
				throwIfCancelled(signal);
				if (!hasErrorCode(error, "lowStorage")) this.removeFirstPhoto();
				throw error;
			}
		}
	}

	clearPhotos(): void {
		this.store.setState([], true);
	}

	private removeFirstPhoto(): void {
		this.store.setState((photos) => photos.slice(1), true);
	}

	private async addPendingPhoto(services: AppServices, photo: PendingPhoto): Promise<void> {
		const { draftId, mode, title, options, photoBytes } = photo;
		const draft = services.drafts.findDraft(draftId ?? "") ?? (await services.drafts.createDraft({ mode, title }));
		this.store.setState(
			(photos) => photos.map((other) => (other.draftId === draftId ? { ...other, draftId: draft.id } : other)),
			true,
		);
		await this.runWithPhotoFile(photoBytes, (sourceUri) => addPhoto(services, draft.id, sourceUri, options));
	}

	private async readPhoto(sourceUri: string | Promise<string>): Promise<Uint8Array> {
		const { files, fileTransfer } = this.device;
		return runWithTemporaryFile(files, "photo", async (path) => {
			await fileTransfer.importFile(await sourceUri, path);
			return files.readBytes(path);
		});
	}

	private runWithPhotoFile(photoBytes: Uint8Array, operation: (uri: string) => Promise<unknown>): Promise<unknown> {
		const { files } = this.device;
		return runWithPlaintextFile(files, async (path) => {
			await files.writeBytes(path, photoBytes);
			return operation(await files.getUri(path));
		});
	}
}
