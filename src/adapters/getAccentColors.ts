import type { AccentColors } from "@/platform/system";

/** iOS has no dynamic colour. Android resolves getAccentColors.android.ts, whose native module iOS lacks. */
export function getAccentColors(): AccentColors | null {
	return null;
}
