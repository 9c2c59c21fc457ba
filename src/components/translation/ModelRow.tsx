import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { StaticRow } from "@/components/ui/MenuRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Language } from "@/domain/translation/languages";
import { useTranslationModels } from "@/stores/translationHooks";
import { SPACING } from "@/theme/metrics";
import { useModelLabels } from "./useModelLabels";

const STATE_BADGES = {
	absent: { icon: Download },
	downloading: { icon: Download, tone: "primary" },
	ready: { icon: Check, tone: "success" },
	failed: { icon: CircleAlert, tone: "warning" },
} as const;

/** A language with its model's state, size and download progress. children appear at the trailing edge. */
export function ModelRow({ language, children }: { language: Language; children?: ReactNode }): ReactNode {
	const { state, progress } = useTranslationModels()[language];
	const getModelLabels = useModelLabels();
	return (
		<View>
			<StaticRow {...getModelLabels(language)} {...STATE_BADGES[state]}>
				{children && <View style={styles.actions}>{children}</View>}
			</StaticRow>
			{state === "downloading" && (
				<View style={styles.progress}>
					<ProgressBar fraction={progress} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { flexDirection: "row", marginVertical: -SPACING.xs, marginRight: -SPACING.md },
	progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
