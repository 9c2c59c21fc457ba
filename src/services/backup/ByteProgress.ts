import type { JobContext } from "@/domain/job";
import { throwIfCancelled, yieldToEventLoop } from "@/lib/cancellation";

/** A yield can take a whole frame on the phone, which is longer than reading a small file. */
const YIELD_INTERVAL_MS = 100;

/** Reports the progress of a job that reads the same content twice: once to copy it and once to verify it. */
export class ByteProgress {
	private completedBytes = 0;
	private lastYieldMs = 0;

	constructor(
		private readonly contentBytes: number,
		private readonly context: JobContext,
	) {}

	/** Rejects with CancellationError if the job was cancelled. */
	async addBytes(byteCount: number): Promise<void> {
		this.completedBytes += byteCount;
		throwIfCancelled(this.context.signal);
		if (Date.now() - this.lastYieldMs < YIELD_INTERVAL_MS) return;
		const totalBytes = 2 * this.contentBytes;
		this.context.reportProgress(Math.min(this.completedBytes, totalBytes), totalBytes);
		await yieldToEventLoop(this.context.signal);
		this.lastYieldMs = Date.now();
	}
}
