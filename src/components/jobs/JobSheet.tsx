import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Typography } from "@/components/ui/Typography";
import type { JobState } from "@/services/jobs/JobRunner";
import type { JobControls } from "./useJob";

type ProgressUnit = "page" | "percent";

function JobProgressCard({ state, unit }: { state: JobState; unit: ProgressUnit }): ReactNode {
	const { t } = useTranslation();
	const progress = state.status === "running" ? state.progress : null;
	const fraction = progress ? progress.completedCount / Math.max(progress.totalCount, 1) : 0;

	function getStatusLabel(): string {
		if (state.status === "queued") return t("common.jobQueued");
		if (!progress) return t("common.jobStarting");
		if (unit === "percent") return `${Math.round(fraction * 100)}%`;
		const pageNumber = Math.min(progress.completedCount + 1, progress.totalCount);
		return t("common.pagePosition", { pageNumber, pageCount: progress.totalCount });
	}

	return (
		<Card>
			<Typography variant="metadata" color="textSecondary">
				{getStatusLabel()}
			</Typography>
			<ProgressBar fraction={fraction} />
		</Card>
	);
}

type JobSheetProps = { job: JobControls; title: string; unit?: ProgressUnit };

/** Shows a job's progress with Cancel, or its failure with Try again. Renders nothing in other states. */
export function JobSheet({ job, title, unit = "percent" }: JobSheetProps): ReactNode {
	const { t } = useTranslation();
	if (job.state?.status === "failed") {
		return (
			<ModalSheet key="failure" title={t("common.errorTitle")} onClose={job.dismissFailure}>
				<Banner tone="error" message={getErrorMessage(t, job.state.error)} />
				<ActionButton label={t("common.retry")} onPress={job.retryJob} />
				<ActionButton variant="outlined" label={t("common.close")} onPress={job.dismissFailure} />
			</ModalSheet>
		);
	}
	if (!job.state || !job.isActive) return null;
	return (
		<ModalSheet key="progress" title={title}>
			<JobProgressCard state={job.state} unit={unit} />
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={job.cancelJob} />
		</ModalSheet>
	);
}
