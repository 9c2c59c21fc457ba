import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import { countRemainingAttempts, getLockoutDurationMs } from "@/domain/vault/pinPolicy";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { SecureStore } from "@/platform/security";

const ITEM_KEY = "vault-attempts";
const FORMAT_VERSION = 1;

const attemptsSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	failedAttemptCount: z.int().nonnegative(),
	remainingLockoutMs: z.number().nonnegative(),
	/** The value of performance.now() at the write. */
	uptimeMs: z.number().nonnegative().optional(),
});

/** lockoutEndMs is a value of performance.now(), which the device's date and time settings do not affect. */
type AttemptState = { failedAttemptCount: number; lockoutEndMs: number };

/** React Native counts performance.now() from system boot. After a reboot the result is too small, never too large. */
function getElapsedMs(uptimeMs: number | undefined): number {
	return uptimeMs === undefined ? 0 : Math.max(0, performance.now() - uptimeMs);
}

/** Limits PIN guesses. */
export class PinAttempts {
	readonly store: StoreApi<AttemptState> = createStore(() => ({ failedAttemptCount: 0, lockoutEndMs: 0 }));
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(private readonly secureStore: SecureStore) {}

	getRemainingLockoutMs(): number {
		return Math.max(0, this.store.getState().lockoutEndMs - performance.now());
	}

	assertNotLockedOut(): void {
		const remainingMs = this.getRemainingLockoutMs();
		if (remainingMs > 0) throw new AppError("vaultLockedOut", `The lockout has remainingMs ${remainingMs}`);
	}

	loadAttempts(): Promise<void> {
		return this.enqueueTask(async () => {
			const json = await this.secureStore.readItem(ITEM_KEY);
			if (json === null) return this.publishState(0, 0);
			const { failedAttemptCount, remainingLockoutMs, uptimeMs } = attemptsSchema.parse(JSON.parse(json));
			this.publishState(failedAttemptCount, remainingLockoutMs - getElapsedMs(uptimeMs));
		});
	}

	/** Stores the attempt as failed before checkPin runs, so killing the app cannot undo it. Null means a wrong PIN. */
	runAttempt<Result>(checkPin: () => Promise<Result | null>): Promise<Result> {
		return this.enqueueTask(async () => {
			this.assertNotLockedOut();
			const failedAttemptCount = this.store.getState().failedAttemptCount + 1;
			const lockoutMs = getLockoutDurationMs(failedAttemptCount);
			await this.writeState(failedAttemptCount, lockoutMs);
			const result = await checkPin();
			if (result === null) {
				this.publishState(failedAttemptCount, lockoutMs);
				this.assertNotLockedOut();
				throw new AppError("vaultPinWrong", `The PIN is wrong; failedAttemptCount is ${failedAttemptCount}`, {
					values: { attemptCount: countRemainingAttempts(failedAttemptCount) },
				});
			}
			await this.deleteState();
			return result;
		});
	}

	/** Stores how much of the lockout is left, so that a restart does not repeat the part that has passed. */
	saveRemainingLockout(): Promise<void> {
		return this.enqueueTask(async () => {
			const { failedAttemptCount } = this.store.getState();
			if (failedAttemptCount > 0) await this.writeState(failedAttemptCount, this.getRemainingLockoutMs());
		});
	}

	clearAttempts(): Promise<void> {
		return this.enqueueTask(() => this.deleteState());
	}

	private writeState(failedAttemptCount: number, remainingLockoutMs: number): Promise<void> {
		const uptimeMs = performance.now();
		const json = JSON.stringify({ formatVersion: FORMAT_VERSION, failedAttemptCount, remainingLockoutMs, uptimeMs });
		return this.secureStore.writeItem(ITEM_KEY, json);
	}

	private async deleteState(): Promise<void> {
		await this.secureStore.deleteItem(ITEM_KEY);
		this.publishState(0, 0);
	}

	private publishState(failedAttemptCount: number, remainingLockoutMs: number): void {
		this.store.setState({ failedAttemptCount, lockoutEndMs: performance.now() + remainingLockoutMs });
	}
}
