import { useState } from "react";
import { useStore } from "zustand";
import { logUnexpectedError } from "@/components/errors/useShowError";
import type { JobRequest, JobState } from "@/services/jobs/JobRunner";
import { useServices } from "@/stores/ServicesContext";

type JobOptions<Result> = Omit<JobRequest<Result>, "key"> & { onSuccess: (result: Result) => void };

export type JobControls = {
	/** Undefined before the job starts, and after it is cancelled or dismissed. */
	state: JobState | undefined;
	isActive: boolean;
	/** Ignored while the job is active. A failure is reported through state. */
	startJob: <Result>(options: JobOptions<Result>) => void;
	retryJob: () => void;
	cancelJob: () => void;
	dismissFailure: () => void;
};

function isActiveState(state: JobState | undefined): boolean {
	return state?.status === "queued" || state?.status === "running";
}

/** Connects a screen to the job that key identifies. */
export function useJob(key: string): JobControls {
	const { jobs } = useServices();
	const state = useStore(jobs.store, (states) => states[key]);
	const [attempt, setAttempt] = useState<{ restartJob: () => void } | null>(null);

	function startJob<Result>({ onSuccess, ...request }: JobOptions<Result>): void {
		function restartJob(): void {
			if (isActiveState(jobs.store.getState()[key])) return;
			jobs.runJob({ key, ...request }).then(onSuccess, logUnexpectedError);
		}
		setAttempt({ restartJob });
		restartJob();
	}

	return {
		state: attempt || isActiveState(state) ? state : undefined,
		isActive: isActiveState(state),
		startJob,
		retryJob: () => attempt?.restartJob(),
		cancelJob: () => jobs.cancelJob(key),
		dismissFailure: () => setAttempt(null),
	};
}
