import { getMaterialColors, isDynamicColorAvailable } from "@expo/ui/jetpack-compose";
import type { AccentColors } from "@/platform/system";

/** Converts #RRGGBBAA to #RRGGBB. */
function removeAlpha(color: string): string {
	return color.slice(0, "#RRGGBB".length);
}

export function getAccentColors(scheme: "light" | "dark"): AccentColors | null {
	if (!isDynamicColorAvailable) return null;
	const { primary, primaryContainer, onPrimary } = getMaterialColors({ scheme });
	return {
		primary: removeAlpha(primary),
		primaryContainer: removeAlpha(primaryContainer),
		onPrimary: removeAlpha(onPrimary),
	};
}
