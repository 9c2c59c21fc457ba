import type { ReactNode } from "react";
import type { StackScreenProps } from "@/components/navigation/routes";
import { FullScreenCapture } from "@/components/scan/FullScreenCapture";

/** Adds photos to an existing draft, or retakes one, and returns to the previous screen. */
export function DraftCameraScreen({ route, navigation }: StackScreenProps<"Capture">): ReactNode {
	function closeScreen(): void {
		if (navigation.isFocused()) navigation.goBack();
	}
	return <FullScreenCapture {...route.params} onDone={closeScreen} onClose={closeScreen} />;
}
