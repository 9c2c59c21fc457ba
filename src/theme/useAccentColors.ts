import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { usePlatform } from "@/platform/PlatformContext";
import type { AccentColors } from "@/platform/system";
import { useSetting } from "@/stores/settingsStore";

/** Returns the system palette when dynamic colour is on. It is reread on each lifecycle change, as the wallpaper can change. */
export function useAccentColors(scheme: "light" | "dark"): AccentColors | null {
	const { appearance, lifecycle } = usePlatform();
	const [isEnabled] = useSetting("dynamicColor");
	const getStableColors = useShallow(appearance.getAccentColors);
	return useSyncExternalStore(lifecycle.addListener, () => (isEnabled ? getStableColors(scheme) : null));
}
