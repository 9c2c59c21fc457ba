import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "@/components/ui/Screen";
import { DarkThemeProvider } from "@/theme/ThemeProvider";
import { CaptureView } from "./CaptureView";

/** A CaptureView as a whole screen without the tab bar. */
export function FullScreenCapture(captureProps: ComponentProps<typeof CaptureView>): ReactNode {
	const insets = useSafeAreaInsets();
	return (
		<DarkThemeProvider>
			<Screen>
				<CaptureView {...captureProps} />
				<View style={{ height: insets.bottom }} />
			</Screen>
		</DarkThemeProvider>
	);
}
