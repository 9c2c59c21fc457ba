import { throwIfCancelled, yieldToEventLoop } from "./cancellation";

/** A timer on the phone waits for the next frame, so a shorter slice would spend most of a job waiting. */
const TIME_SLICE_MS = 25;

/** Yields to the event loop if the current time slice has ended. Throws CancellationError after an abort. */
export type YieldIfDue = () => Promise<void>;

export function createTimeSlicer(signal: AbortSignal | undefined): YieldIfDue {
	let sliceStartMs = Date.now();
	return async () => {
		throwIfCancelled(signal);
		if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
		await yieldToEventLoop(signal);
		sliceStartMs = Date.now();
	};
}
