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
	await new Promise((resolve) => setTimeout(resolve, 0));
	throwIfCancelled(signal);
}
