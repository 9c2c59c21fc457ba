import { createContext, useSyncExternalStore } from "react";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { DevicePlatform } from "./DevicePlatform";
import type { LifecycleState } from "./system";

export const PlatformContext = createContext<DevicePlatform | null>(null);

export function usePlatform(): DevicePlatform {
	return useRequiredContext(PlatformContext, "PlatformContext");
}

export function useLifecycleState(): LifecycleState {
	const { lifecycle } = usePlatform();
	return useSyncExternalStore(lifecycle.addListener, lifecycle.getState);
}
