import { useEffect, useState } from "react";
import { useBackButton } from "@/components/ui/useBackButton";

const GUARD_DURATION_MS = 2000;

/**
 * Android can take over a drag that starts near the screen's edge: it cancels the touch and sends Back on release.
 * Returns a function to call on that cancellation, after which Back is ignored for GUARD_DURATION_MS.
 */
export function useBackGestureGuard(): () => void {
	const [isGuarding, setIsGuarding] = useState(false);
	useBackButton(isGuarding, () => setIsGuarding(false));
	useEffect(() => {
		if (!isGuarding) return;
		const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isGuarding]);
	return () => setIsGuarding(true);
}
