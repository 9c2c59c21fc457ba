import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { throwIfCancelled } from "@/lib/cancellation";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { ExternalFile } from "@/platform/FilePicker";
import type { AppServices } from "@/services/AppServices";
import type { ImportQueue } from "@/services/import/ImportQueue";
import { startServices } from "@/services/startServices";
import type { DocumentMove } from "./moveDocuments";
import { PhotoBuffer, type PhotoTarget } from "./PhotoBuffer";
import { recoverMoves } from "./recoverMoves";
import { SharedCopies } from "./SharedCopies";
import { VaultKeys } from "./VaultKeys";
import { createVaultSession, type VaultSession } from "./VaultSession";
import { PLAINTEXT_DIRECTORY, VAULT_DIRECTORY } from "./vaultPaths";

export type VaultState = {
	status: "loading" | "absent" | "ready" | "keyUnavailable";
	/** Null while locked. */
	session: VaultSession | null;
	/** A move that the user asked for. It waits here for the unlock, and stays until it has run. */
	pendingMove: DocumentMove | null;
	/** Picked files that wait for the unlock. */
	pendingFiles: readonly ExternalFile[];
	/** True if the camera's permission prompt locked the vault. The camera opens again after the unlock. */
	isScanPending: boolean;
};

const NO_PENDING_ITEMS = { pendingMove: null, pendingFiles: [], isScanPending: false };
const UNFINISHED_IMPORT_STATUSES = ["queued", "needsPassword", "needsSplit"];

/** Locks and unlocks the vault. */
export class Vault {
	readonly keys: VaultKeys;
	readonly photos: PhotoBuffer;
	readonly sharedCopies: SharedCopies;
	readonly store: StoreApi<VaultState> = createStore<VaultState>(() => ({
		status: "loading",
		session: null,
		...NO_PENDING_ITEMS,
	}));
	/** Orders the clean-up of one session before the start of the next. */
	private readonly enqueueTask: SerialQueue = createSerialQueue();
	private lockController = new AbortController();
	private leaveController = new AbortController();

	constructor(readonly library: AppServices) {
		this.keys = new VaultKeys(library.platform);
		this.photos = new PhotoBuffer(library.platform);
		this.sharedCopies = new SharedCopies(library.platform);
		library.platform.lifecycle.addListener((state) => {
			if (state === "background") void this.lockVault();
			// iOS can end the app from the switcher without a background event. A failed write leaves a longer lockout.
			if (state !== "active") this.keys.attempts.saveRemainingLockout().catch(() => undefined);
		});
	}

	/** Reads the status and finishes interrupted moves. The library's services must have started. */
	async loadVault(): Promise<void> {
		if (!(await this.keys.hasVault())) return this.store.setState({ status: "absent" });
		try {
			await this.keys.loadState();
		} catch {
			// Without the key, a library copy of an interrupted move is the only readable one, so it must stay.
			return this.store.setState({ status: "keyUnavailable" });
		}
		await recoverMoves(this.library).finally(() => this.store.setState({ status: "ready" }));
	}

	/** Creates and unlocks the vault. With promptMessage it also turns biometrics on, unless the prompt fails. */
	async createVault(pin: string, promptMessage?: string): Promise<void> {
		const lockSignal = this.lockController.signal;
		const masterKey = await this.keys.createKey(pin);
		if (promptMessage) await Promise.allSettled([this.keys.biometricKey.writeKey(masterKey, promptMessage)]);
		await this.openSession(masterKey, lockSignal).finally(() => this.store.setState({ status: "ready" }));
	}

	async unlockWithPin(pin: string): Promise<void> {
		const lockSignal = this.lockController.signal;
		await this.openSession(await this.keys.releaseKey(pin), lockSignal);
	}

	async unlockWithBiometrics(promptMessage: string): Promise<void> {
		this.keys.attempts.assertNotLockedOut();
		const leaveSignal = this.leaveController.signal;
		const masterKey = await this.keys.biometricKey.readKey(promptMessage);
		// Some Android prompts move the app to the background, so only leaving the vault cancels the prompt's result.
		await this.openSession(masterKey, leaveSignal.aborted ? leaveSignal : this.lockController.signal);
	}

	/** Drops the key and the session synchronously, and cancels an unlock in progress. Resolves after the clean-up. */
	async lockVault(): Promise<void> {
		const { session } = this.store.getState();
		this.lockController.abort();
		this.lockController = new AbortController();
		if (session) {
			this.store.setState({ session: null });
			await this.enqueueTask(() => Promise.all([this.deletePlaintextFiles(), session.services.jobs.cancelAllJobs()]));
		}
		await Promise.allSettled([this.sharedCopies.deleteCopies()]);
	}

	/** Locks, discards pending items and allows screenshots. A lock alone keeps them blocked for the app switcher. */
	async leaveVault(): Promise<void> {
		this.leaveController.abort();
		this.leaveController = new AbortController();
		const locking = this.lockVault();
		const hasPendingFiles = this.store.getState().pendingFiles.length > 0;
		this.store.setState(NO_PENDING_ITEMS);
		await this.enqueueTask(async () => {
			if (hasPendingFiles) await this.deletePlaintextFiles();
			await this.library.platform.screenProtection.setProtected(false);
		});
		await locking;
	}

	/** Deletes the keys first, so an interrupted reset leaves nothing that can be decrypted. */
	async resetVault(): Promise<void> {
		await this.lockVault();
		this.photos.clearPhotos();
		await this.keys.deleteKeys();
		await this.library.platform.files.deletePath(VAULT_DIRECTORY);
		this.store.setState({ status: "absent" });
	}

	setPendingMove(pendingMove: DocumentMove | null): void {
		this.store.setState({ pendingMove });
	}

	setScanPending(isScanPending: boolean): void {
		this.store.setState({ isScanPending });
	}

	/** Makes the unfinished files of queue pending at the next lock. Returns a function that cancels this. */
	deferImportOnLock(queue: ImportQueue): () => void {
		const { signal } = this.lockController;
		const deferImport = (): void => {
			const items = queue.store.getState().filter(({ state }) => UNFINISHED_IMPORT_STATUSES.includes(state.status));
			this.addPendingFiles(items.map((item) => item.file));
		};
		signal.addEventListener("abort", deferImport);
		return () => signal.removeEventListener("abort", deferImport);
	}

	/** Returns the picked photos. If the picker locks the vault, it returns none, and they join the scan after the unlock. */
	async pickScanPhotos(getTarget: () => PhotoTarget): Promise<ExternalFile[]> {
		const { signal } = this.lockController;
		const files = await this.library.platform.filePicker.pickPhotos();
		if (!signal.aborted) return files;
		this.addPendingFiles(await this.photos.bufferPickedFiles(files, getTarget()));
		return [];
	}

	takePendingFiles(): readonly ExternalFile[] {
		const { pendingFiles } = this.store.getState();
		this.store.setState({ pendingFiles: [] });
		return pendingFiles;
	}

	private addPendingFiles(files: readonly ExternalFile[]): void {
		this.store.setState(({ pendingFiles }) => ({ pendingFiles: [...pendingFiles, ...files] }));
	}

	/** Rejects with CancellationError if the vault was locked after lockSignal was read. */
	private async openSession(masterKey: Uint8Array, lockSignal: AbortSignal): Promise<void> {
		try {
			await this.enqueueTask(() => this.startSession(masterKey, lockSignal));
		} catch (error) {
			if (!lockSignal.aborted) await this.lockVault();
			masterKey.fill(0);
			throw error;
		}
	}

	private async startSession(masterKey: Uint8Array, lockSignal: AbortSignal): Promise<void> {
		const { lifecycle, screenProtection } = this.library.platform;
		throwIfCancelled(lockSignal);
		// The PIN and a biometric prompt can both succeed. A second session would delete the first one's uncommitted files.
		if (this.store.getState().session) {
			masterKey.fill(0);
			return;
		}
		await screenProtection.setProtected(true).catch((cause) => {
			throw new AppError("vaultScreenUnprotected", "setProtected(true) failed", { cause });
		});
		throwIfCancelled(lockSignal);
		const session = createVaultSession(this.library, masterKey, {
			lockSignal,
			onPickedAfterLock: (files) => this.addPendingFiles(files),
			onCameraAllowedAfterLock: () => this.setScanPending(true),
		});
		await startServices(session.services);
		if (lifecycle.getState() === "background") void this.lockVault();
		throwIfCancelled(lockSignal);
		this.store.setState({ session });
	}

	/** Never rejects: the next launch deletes both locations again. */
	private async deletePlaintextFiles(): Promise<void> {
		const { files, fileTransfer } = this.library.platform;
		const isCacheNeeded = this.store.getState().pendingFiles.length > 0;
		await Promise.allSettled([files.deletePath(PLAINTEXT_DIRECTORY), isCacheNeeded || fileTransfer.clearSystemCache()]);
	}
}
