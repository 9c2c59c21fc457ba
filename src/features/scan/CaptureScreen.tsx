import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { StackScreenProps } from "@/components/navigation/routes";
import { CaptureView } from "@/components/scan/CaptureView";
import { Screen } from "@/components/ui/Screen";
import { DarkThemeProvider } from "@/theme/ThemeProvider";

/** Adds photos to an existing draft, or retakes one, and returns to the previous screen. */
export function CaptureScreen({ route, navigation }: StackScreenProps<"Capture">): ReactNode {
	const { draftId, replacedCaptureId } = route.params;
	const insets = useSafeAreaInsets();
	function closeScreen(): void {
		if (navigation.isFocused()) navigation.goBack();
	}
	return (
		<DarkThemeProvider>
			<Screen>
				<CaptureView
					draftId={draftId}
					replacedCaptureId={replacedCaptureId}
					onDone={closeScreen}
					onClose={closeScreen}
				/>
				<View style={{ height: insets.bottom }} />
			</Screen>
		</DarkThemeProvider>
	);
}
