import { useSyncExternalStore } from "react";
import { useVault } from "@/stores/vaultHooks";

const POLL_INTERVAL_MS = 250;

/** Returns the remaining lockout, rounded up to whole seconds. */
export function useLockoutSeconds(): number {
	const { attempts } = useVault().keys;
	function subscribeToLockout(onChange: () => void): () => void {
		const timer = setInterval(onChange, POLL_INTERVAL_MS);
		const unsubscribe = attempts.store.subscribe(onChange);
		return () => {
			clearInterval(timer);
			unsubscribe();
		};
	}
	return useSyncExternalStore(subscribeToLockout, () => Math.ceil(attempts.getRemainingLockoutMs() / 1000));
}
