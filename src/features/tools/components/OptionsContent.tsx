import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenContent } from "@/components/ui/Screen";
import { SPACING } from "@/theme/metrics";

/** Scrolling options that are spaced closely, so that the preview stays in view while they change. */
export function OptionsContent({ children }: { children: ReactNode }): ReactNode {
	// ToolForm's footer covers the bottom inset that ScreenContent reserves.
	const marginBottom = -(useSafeAreaInsets().bottom + SPACING.md);
	return (
		<ScreenContent>
			<View style={[styles.options, { marginBottom }]}>{children}</View>
		</ScreenContent>
	);
}

const styles = StyleSheet.create({ options: { flexGrow: 1, gap: SPACING.md } });
