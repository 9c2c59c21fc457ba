import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError } from "@/domain/AppError";
import type { JobContext, JobProgress } from "@/domain/job";
import { CancellationError, throwIfCancelled } from "@/lib/cancellation";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";

export type JobRequest<Result> = {
	/** Identifies the user action. While its job is unfinished, a request with the same key joins that job. */
	key: string;
	/** The documents that the job reads or changes. */
	documentIds: readonly string[];
	runTask: (context: JobContext) => Promise<Result>;
};

/** A cancelled job has no state. */
export type JobState =
	| { status: "queued" }
	| { status: "running"; progress: JobProgress | null }
	| { status: "done" }
	| { status: "failed"; error: unknown };

type ActiveJob = { documentIds: readonly string[]; controller: AbortController; result: Promise<unknown> };

/** Runs long operations one at a time, which bounds memory use. A job must not await another job. */
export class JobRunner {
	readonly store: StoreApi<Record<string, JobState | undefined>> = createStore(() => ({}));
	private readonly activeJobs = new Map<string, ActiveJob>();
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(private readonly platform: Pick<DevicePlatform, "files" | "lifecycle">) {}

	/** Rejects with CancellationError if the job is cancelled. */
	runJob<Result>(request: JobRequest<Result>): Promise<Result> {
		const activeJob = this.activeJobs.get(request.key);
		if (activeJob) return activeJob.result as Promise<Result>;
		const controller = new AbortController();
		const result = this.trackJob(request, controller.signal);
		this.activeJobs.set(request.key, { documentIds: request.documentIds, controller, result });
		return result;
	}

	/** Resolves when the job has stopped. */
	async cancelJob(key: string): Promise<void> {
		const job = this.activeJobs.get(key);
		job?.controller.abort();
		await Promise.allSettled([job?.result]);
	}

	async cancelDocumentJobs(documentId: string): Promise<void> {
		const jobs = [...this.activeJobs].filter(([, job]) => job.documentIds.includes(documentId));
		await Promise.all(jobs.map(([key]) => this.cancelJob(key)));
	}

	async cancelAllJobs(): Promise<void> {
		await Promise.all([...this.activeJobs.keys()].map((key) => this.cancelJob(key)));
	}

	private async trackJob<Result>(request: JobRequest<Result>, signal: AbortSignal): Promise<Result> {
		this.setJobState(request.key, { status: "queued" });
		try {
			const result = await this.enqueueJob(request, signal);
			this.setJobState(request.key, { status: "done" });
			return result;
		} catch (error) {
			this.setJobState(request.key, signal.aborted ? undefined : { status: "failed", error });
			throwIfCancelled(signal);
			throw error;
		} finally {
			this.activeJobs.delete(request.key);
		}
	}

	/** A queued job rejects as soon as it is cancelled. A running job settles only when its task does. */
	private enqueueJob<Result>(request: JobRequest<Result>, signal: AbortSignal): Promise<Result> {
		return new Promise((resolve, reject) => {
			const rejectQueuedJob = (): void => reject(new CancellationError());
			signal.addEventListener("abort", rejectQueuedJob);
			this.enqueueTask(() => {
				signal.removeEventListener("abort", rejectQueuedJob);
				throwIfCancelled(signal);
				return this.executeJob(request, signal);
			}).then(resolve, reject);
		});
	}

	private async executeJob<Result>({ key, runTask }: JobRequest<Result>, signal: AbortSignal): Promise<Result> {
		this.setJobState(key, { status: "running", progress: null });
		await assertFreeSpace(this.platform.files);
		this.platform.lifecycle.setKeepAwake(true);
		try {
			return await runTask({
				signal,
				reportProgress: (completedCount, totalCount) =>
					this.setJobState(key, { status: "running", progress: { completedCount, totalCount } }),
			});
		} catch (error) {
			// Native write errors have no portable code for a full disk, so free space identifies that cause.
			if (!(error instanceof AppError)) await assertFreeSpace(this.platform.files);
			throw error;
		} finally {
			this.platform.lifecycle.setKeepAwake(false);
		}
	}

	private setJobState(key: string, state: JobState | undefined): void {
		this.store.setState({ [key]: state });
	}
}
