import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { isRetryableError } from "@/components/errors/isRetryableError";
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

type FailureProps = {
	job: JobControls;
	failureTitle?: string;
	/** Replaces Try again, for a job that needs new input after a failure. */
	recoveryAction?: { label: string; onPress: () => void };
};

function JobFailureSheet({ job, error, failureTitle, recoveryAction }: FailureProps & { error: unknown }): ReactNode {
	const { t } = useTranslation();
	const retryAction = isRetryableError(error) ? { label: t("common.retry"), onPress: job.retryJob } : undefined;
	const action = recoveryAction ?? retryAction;
	return (
		<ModalSheet title={failureTitle ?? t("common.jobFailed")} onClose={job.dismissFailure}>
			<Banner tone="error" message={getErrorMessage(t, error)} />
			{action && <ActionButton label={action.label} onPress={action.onPress} />}
			<ActionButton variant={action ? "outlined" : "filled"} label={t("common.close")} onPress={job.dismissFailure} />
		</ModalSheet>
	);
}

type JobSheetProps = FailureProps & { title: string; unit?: ProgressUnit };

/** Shows a job's progress with Cancel, or its failure with the next step. Renders nothing in other states. */
export function JobSheet({ job, title, unit = "percent", ...failureProps }: JobSheetProps): ReactNode {
	const { t } = useTranslation();
	if (job.state?.status === "failed") {
		return <JobFailureSheet job={job} error={job.state.error} {...failureProps} />;
	}
	if (!job.state || !job.isActive) return null;
	return (
		<ModalSheet title={title}>
			<JobProgressCard state={job.state} unit={unit} />
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={job.cancelJob} />
		</ModalSheet>
	);
}
