import { AppError } from "@/domain/AppError";
import type { Lifecycle, LifecycleState } from "@/platform/system";

/**
 * Rejects with the "timeout" code if task does not settle within timeoutMs of foreground time.
 * The system suspends native work in the background, so the timer restarts on each return.
 */
export async function runWithTimeout<Result>(
	lifecycle: Lifecycle,
	timeoutMs: number,
	task: () => Promise<Result>,
): Promise<Result> {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let removeListener: (() => void) | undefined;
	const timeout = new Promise<never>((_, reject) => {
		function restartTimer(state: LifecycleState): void {
			clearTimeout(timer);
			if (state !== "active") return;
			timer = setTimeout(() => reject(new AppError("timeout", `task exceeded timeoutMs ${timeoutMs}`)), timeoutMs);
		}
		removeListener = lifecycle.addListener(restartTimer);
		restartTimer(lifecycle.getState());
	});
	try {
		return await Promise.race([task(), timeout]);
	} finally {
		clearTimeout(timer);
		removeListener?.();
	}
}
