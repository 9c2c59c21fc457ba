import type { ReactNode } from "react";
import { useAppNavigation } from "@/components/navigation/routes";
import { CaptureView } from "@/components/scan/CaptureView";
import { DraftBanner } from "@/components/scan/DraftBanner";
import { Screen } from "@/components/ui/Screen";
import { useSetting } from "@/stores/settingsStore";

export function ScanScreen(): ReactNode {
	const navigation = useAppNavigation();
	// A new default replaces the mode that was last selected on this tab.
	const [defaultMode] = useSetting("defaultMode");
	return (
		<Screen>
			<CaptureView
				key={defaultMode}
				notice={<DraftBanner />}
				onDone={(draftId) => navigation.navigate("Review", { draftId })}
			/>
		</Screen>
	);
}
