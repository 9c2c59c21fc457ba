export type JobProgress = { completedCount: number; totalCount: number };

/** The parameter through which a long operation reports progress and observes cancellation. */
export type JobContext = {
	signal: AbortSignal;
	reportProgress: (completedCount: number, totalCount: number) => void;
};
