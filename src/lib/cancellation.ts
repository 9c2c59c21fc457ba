export class CancellationError extends Error {
	constructor() {
		super("The operation was cancelled through its AbortSignal");
		this.name = "CancellationError";
	}
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
	if (signal?.aborted) throw new CancellationError();
}

/** Lets pending input and rendering run, then throws CancellationError if signal was aborted meanwhile. */
export async function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
	throwIfCancelled(signal);
	// Android pauses timers in the background, where a cancellation must still take effect.
	await new Promise<void>((resolve) => {
		function resumeTask(): void {
			signal?.removeEventListener("abort", resumeTask);
			resolve();
		}
		signal?.addEventListener("abort", resumeTask);
		setTimeout(resumeTask, 0);
	});
	throwIfCancelled(signal);
}
