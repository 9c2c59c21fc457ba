import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { JobControls } from "@/components/jobs/useJob";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { TranslationStage } from "@/services/translation/translateDocument";
import { SPACING } from "@/theme/metrics";

/** Unlike JobSheet it is not modal, so the paragraphs can be read as they arrive. */
export function TranslationProgress({ job, stage }: { job: JobControls; stage: TranslationStage }): ReactNode {
	const { t } = useTranslation();
	const progress = job.state?.status === "running" ? job.state.progress : null;

	function getStatusLabel(): string {
		if (!progress) return t(job.state?.status === "queued" ? "common.jobQueued" : "common.jobStarting");
		const pageNumber = Math.min(Math.floor(progress.completedCount) + 1, progress.totalCount);
		return t(`translate.${stage}`, { pageNumber, pageCount: progress.totalCount });
	}

	useAnnouncement(getStatusLabel());
	return (
		<View style={styles.row}>
			<View style={styles.status}>
				<Typography variant="metadata" color="textSecondary">
					{getStatusLabel()}
				</Typography>
				<ProgressBar fraction={progress ? progress.completedCount / progress.totalCount : 0} />
			</View>
			<RoundButton icon={X} label={t("common.cancel")} onPress={job.cancelJob} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: SPACING.lg, paddingLeft: SPACING.xs },
	status: { flex: 1, gap: SPACING.sm },
});
